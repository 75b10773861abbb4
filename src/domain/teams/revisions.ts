import { uniq, xor } from 'es-toolkit';

import { getPresentMembers, setAttendance } from '@/domain/roster/members';
import { indexRecords } from '@/domain/roster/records';
import type { HistoryEntry, Roster } from '@/domain/roster/types';
import { adjustAttendance } from '@/domain/split/adjustAttendance';
import { evaluateTeams } from '@/domain/split/evaluateTeams';
import { splitTeams } from '@/domain/split/splitTeams';
import type { AttendanceAdjustment } from '@/domain/split/types';

import { getSplitCriteria } from './splitCriteria';
import { getTeamCount, MIN_TEAM_COUNT } from './teamCount';

/** An older entry records another day's game, which today's attendance must not overwrite. */
const MAX_REOPEN_AGE_MS = 12 * 60 * 60 * 1000;

/** One state of the Result screen. A split, Redo, swap or attendance change makes a new one. */
export type Revision = AttendanceAdjustment & {
  /** The id that Confirm saves under. Swaps and attendance changes keep it; Redo does not. */
  historyEntryId: string;
  /** Whether pro was active at the split. It holds for the split's later edits too. */
  usesProRules: boolean;
};

export type SplitParameters = Pick<Revision, 'historyEntryId' | 'usesProRules'> & { seed: number };

/** Splits the present members. With `previousRevision`, this is a Redo. */
export function splitRoster(
  roster: Roster,
  parameters: SplitParameters,
  previousRevision?: Revision,
): Revision {
  const criteria = getSplitCriteria(roster, parameters);
  // Departures after a split can take "People per team" below two teams.
  const teamCount = Math.max(MIN_TEAM_COUNT, getTeamCount(roster, criteria.members.length));
  const previousTeams = previousRevision?.teams;
  const result = splitTeams({ ...criteria, teamCount, seed: parameters.seed, previousTeams });
  return { ...parameters, ...result, arrivals: [], transfers: [] };
}

export function swapMembers(roster: Roster, revision: Revision, firstId: string, secondId: string): Revision {
  const replacementById = new Map([
    [firstId, secondId],
    [secondId, firstId],
  ]);
  const teams = revision.teams.map((memberIds) => memberIds.map((id) => replacementById.get(id) ?? id));
  return {
    ...revision,
    ...evaluateTeams(getSplitCriteria(roster, revision), teams),
    arrivals: [],
    transfers: [],
  };
}

export function hasAttendanceChanged(roster: Roster, revision: Revision): boolean {
  const presentIds = getPresentMembers(roster).map((member) => member.id);
  return xor(presentIds, revision.teams.flat()).length > 0;
}

export function applyAttendance(roster: Roster, revision: Revision): Revision {
  return { ...revision, ...adjustAttendance(getSplitCriteria(roster, revision), revision.teams) };
}

/** True when `entry` is recent, its members still exist, and enough are present to keep each of its teams. */
export function canReopenEntry(roster: Roster, entry: HistoryEntry, nowMs: number): boolean {
  if (nowMs - Date.parse(entry.confirmedAt) > MAX_REOPEN_AGE_MS) return false;
  const memberById = indexRecords(roster.members);
  const memberIds = entry.teams.flatMap((team) => team.memberIds);
  // A hand-edited backup can repeat an id.
  const areIdsValid = uniq(memberIds).filter((id) => memberById.has(id)).length === memberIds.length;
  const teamCount = entry.teams.length;
  return (
    areIdsValid &&
    teamCount >= MIN_TEAM_COUNT &&
    teamCount <= Math.min(memberIds.length, getPresentMembers(roster).length)
  );
}

/** Returns the teams of `entry` as they were confirmed, whoever is present now. */
export function reopenEntry(roster: Roster, entry: HistoryEntry, usesProRules: boolean): Revision {
  const teams = entry.teams.map((team) => team.memberIds);
  const memberIds = new Set(teams.flat());
  const parameters = { historyEntryId: entry.id, usesProRules };
  const criteria = getSplitCriteria(
    setAttendance(roster, (id) => memberIds.has(id)),
    parameters,
  );
  return { ...parameters, ...evaluateTeams(criteria, teams), arrivals: [], transfers: [] };
}
