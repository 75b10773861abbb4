import type { HistoryEntry, Roster, TeamStyle } from '@/domain/roster/types';
import type { ScoredTeams } from '@/domain/split/types';

import { getTeamMembers } from './teamMembers';
import { getTeamStyle } from './teamStyles';

/** `skill` is null while it is hidden, so that no view can leak it. */
export type DisplayMember = { id: string; name: string; skill: number | null };

/** A team as participants see it: on Result, in History, and in shared text and images. */
export type DisplayTeam = TeamStyle & {
  teamIndex: number;
  members: DisplayMember[];
  skillTotal: number | null;
};

export function getResultDisplayTeams(
  roster: Roster,
  result: ScoredTeams,
  isSkillVisible: boolean,
): DisplayTeam[] {
  return getTeamMembers(roster, result.teams).map((members, teamIndex) => ({
    ...getTeamStyle(roster, teamIndex),
    teamIndex,
    members: members.map(({ id, name, skill }) => ({ id, name, skill: isSkillVisible ? skill : null })),
    skillTotal: isSkillVisible ? result.teamSkillTotals[teamIndex] : null,
  }));
}

export function getHistoryDisplayTeams(entry: HistoryEntry): DisplayTeam[] {
  return entry.teams.map(({ name, colorIndex, memberIds, memberNames }, teamIndex) => ({
    name,
    colorIndex,
    teamIndex,
    members: memberIds.map((id, memberIndex) => ({ id, name: memberNames[memberIndex], skill: null })),
    skillTotal: null,
  }));
}

export function countMembers(teams: DisplayTeam[]): number {
  return teams.reduce((memberCount, team) => memberCount + team.members.length, 0);
}

export function formatShareText(teams: DisplayTeam[], getTeamName: (team: DisplayTeam) => string): string {
  return teams
    .map((team) => `【${getTeamName(team)}】${team.members.map((member) => member.name).join(', ')}`)
    .join('\n');
}
