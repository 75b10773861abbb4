import { xor } from 'es-toolkit';

import { getGroupMemberIds } from '@/domain/roster/groups';
import { getPresentMembers } from '@/domain/roster/members';
import { omitRecord } from '@/domain/roster/records';
import type { Roster, SplitOptions } from '@/domain/roster/types';
import type { SplitCriteria } from '@/domain/split/types';

const RECENT_SPLIT_COUNT = 3;

export function updateSplitOptions(roster: Roster, changes: Partial<SplitOptions>): Roster {
  return { ...roster, splitOptions: { ...roster.splitOptions, ...changes } };
}

export function toggleSpreadTag(roster: Roster, tagId: string): Roster {
  return updateSplitOptions(roster, { spreadTagIds: xor(roster.splitOptions.spreadTagIds, [tagId]) });
}

export function hasProRules({ groups, splitOptions }: Roster): boolean {
  return groups.length > 0 || splitOptions.avoidRecent || splitOptions.spreadTagIds.length > 0;
}

/** `historyEntryId` is the split being scored, which does not count as its own recent split. */
export function getSplitCriteria(
  roster: Roster,
  { usesProRules, historyEntryId }: { usesProRules: boolean; historyEntryId: string },
): SplitCriteria {
  const members = getPresentMembers(roster);
  if (!usesProRules)
    return { members, togetherGroups: [], apartGroups: [], spreadTagIds: [], recentSplits: [] };

  const { avoidRecent, spreadTagIds } = roster.splitOptions;
  const recentEntries = avoidRecent
    ? omitRecord(roster.history, historyEntryId).slice(0, RECENT_SPLIT_COUNT)
    : [];
  return {
    members,
    togetherGroups: getGroupMemberIds(roster, 'together'),
    apartGroups: getGroupMemberIds(roster, 'apart'),
    spreadTagIds,
    recentSplits: recentEntries.map((entry) => entry.teams.map((team) => team.memberIds)),
  };
}
