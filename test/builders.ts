import { range } from 'es-toolkit';

import { createMember } from '@/domain/roster/members';
import { createRoster } from '@/domain/roster/rosters';
import type { ConstraintGroup, GroupKind, HistoryEntry, Member, Roster } from '@/domain/roster/types';
import { type DisplayTeam, getHistoryDisplayTeams } from '@/domain/teams/displayTeams';
import { TEAM_COLOR_COUNT } from '@/domain/teams/teamStyles';

const CREATED_AT = '2027-01-05T10:00:00.000Z';

export const PURCHASED_PRO = { purchasedPro: true };

/** The id equals the name, so that groups and expectations can refer to members by name. */
export function buildMember(name: string, overrides: Partial<Member> = {}): Member {
  return { ...createMember({ id: name, createdAt: CREATED_AT }, name), ...overrides };
}

/** Builds P1, P2 and so on, with the given skills. */
export function buildMembersWithSkills(skills: number[]): Member[] {
  return skills.map((skill, index) => buildMember(`P${index + 1}`, { skill }));
}

/** Builds P1, P2 and so on, at skill 3. */
export function buildMembers(memberCount: number): Member[] {
  return buildMembersWithSkills(range(memberCount).map(() => 3));
}

export function buildRoster(members: Member[] = [], overrides: Partial<Roster> = {}): Roster {
  return {
    ...createRoster({ id: 'futsal', createdAt: CREATED_AT }, 'Futsal', 'teams'),
    members,
    ...overrides,
  };
}

export function buildGroup(kind: GroupKind, memberIds: string[]): ConstraintGroup {
  return { id: `${kind}:${memberIds.join()}`, kind, memberIds };
}

/** `teams` holds member names, which are also their ids. */
export function buildHistoryEntry(id: string, teams: string[][], confirmedAt = CREATED_AT): HistoryEntry {
  const historyTeams = teams.map((names, teamIndex) => ({
    name: null,
    colorIndex: teamIndex % TEAM_COLOR_COUNT,
    memberIds: names,
    memberNames: names,
  }));
  return { id, confirmedAt, teams: historyTeams };
}

/** Builds `teamCount` teams of `teamSize` members, who all have `memberName`. */
export function buildDisplayTeams(teamCount: number, teamSize: number, memberName = 'Sato'): DisplayTeam[] {
  const teams = range(teamCount).map(() => range(teamSize).map(() => memberName));
  return getHistoryDisplayTeams(buildHistoryEntry('entry', teams));
}
