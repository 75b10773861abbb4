import { xor } from 'es-toolkit';

import { getPresentMembers } from '@/domain/roster/members';
import type { Roster } from '@/domain/roster/types';
import { adjustAttendance } from '@/domain/split/adjustAttendance';
import { evaluateTeams } from '@/domain/split/evaluateTeams';
import { splitTeams } from '@/domain/split/splitTeams';
import type { AttendanceAdjustment } from '@/domain/split/types';

import { getSplitCriteria } from './splitCriteria';
import { getTeamCount, MIN_TEAM_COUNT } from './teamCount';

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
  const previousTeams = previousRevision?.teams.length === teamCount ? previousRevision.teams : undefined;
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
