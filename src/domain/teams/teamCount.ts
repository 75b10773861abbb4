import type { Roster, SplitMode } from '@/domain/roster/types';

export const MIN_TEAM_COUNT = 2;

export const SPLIT_VALUE_RANGES = {
  teams: { min: MIN_TEAM_COUNT, max: 20, defaultValue: 2 },
  perTeam: { min: 1, max: 50, defaultValue: 5 },
};

export function setSplitMode(
  roster: Roster,
  splitMode: SplitMode,
  splitValue = SPLIT_VALUE_RANGES[splitMode].defaultValue,
): Roster {
  if (splitMode === roster.splitMode) return roster;
  return { ...roster, splitMode, splitValue };
}

export function getTeamCount({ splitMode, splitValue }: Roster, presentCount: number): number {
  return splitMode === 'teams'
    ? Math.min(splitValue, presentCount)
    : Math.max(1, Math.round(presentCount / splitValue));
}

/** Returns the one or two team sizes of a split, the larger first, each with its number of teams. */
export function getTeamSizes(presentCount: number, teamCount: number): { size: number; count: number }[] {
  const smallerSize = Math.floor(presentCount / teamCount);
  const largerTeamCount = presentCount % teamCount;
  return [
    { size: smallerSize + 1, count: largerTeamCount },
    { size: smallerSize, count: teamCount - largerTeamCount },
  ].filter(({ count }) => count > 0);
}
