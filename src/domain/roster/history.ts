import { isEqual } from 'es-toolkit';

import { getTeamMembers } from '@/domain/teams/teamMembers';
import { getTeamStyle } from '@/domain/teams/teamStyles';

import { omitRecord, upsertRecord } from './records';
import type { HistoryEntry, HistoryTeam, Roster } from './types';

export function createHistoryTeams(roster: Roster, teams: string[][]): HistoryTeam[] {
  return getTeamMembers(roster, teams).map((members, teamIndex) => ({
    ...getTeamStyle(roster, teamIndex),
    memberIds: members.map((member) => member.id),
    memberNames: members.map((member) => member.name),
  }));
}

/** Adds `entry` as the newest. If its id is in the history, replaces that entry's teams and keeps its time. */
export function saveHistoryEntry(roster: Roster, entry: HistoryEntry): Roster {
  const savedEntry = roster.history.find(({ id }) => id === entry.id);
  const history = savedEntry
    ? upsertRecord(roster.history, { ...savedEntry, teams: entry.teams })
    : [entry, ...roster.history];
  return { ...roster, history };
}

export function deleteHistoryEntry(roster: Roster, entryId: string): Roster {
  return { ...roster, history: omitRecord(roster.history, entryId) };
}

/** True when the entry `entryId` holds exactly `teams`, with their current names and colours. */
export function isSplitConfirmed(roster: Roster, entryId: string, teams: string[][]): boolean {
  const savedEntry = roster.history.find(({ id }) => id === entryId);
  return savedEntry !== undefined && isEqual(savedEntry.teams, createHistoryTeams(roster, teams));
}
