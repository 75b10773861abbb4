import { getGroupMemberIds } from '@/domain/roster/groups';
import { getPresentMembers } from '@/domain/roster/members';
import type { Roster } from '@/domain/roster/types';
import { mergeGroups } from '@/domain/split/mergeGroups';

import { getTeamCount, MIN_TEAM_COUNT } from './teamCount';

export type SplitError =
  | { kind: 'tooFewPresent' }
  | { kind: 'singleTeam' }
  | { kind: 'togetherTooLarge'; memberIds: string[]; maxTeamSize: number };

/** Returns the reason that `roster` cannot be split with its current settings, or null. */
export function validateSplit(roster: Roster, usesProRules: boolean): SplitError | null {
  const presentIds = new Set(getPresentMembers(roster).map((member) => member.id));
  if (presentIds.size < MIN_TEAM_COUNT) return { kind: 'tooFewPresent' };

  const teamCount = getTeamCount(roster, presentIds.size);
  if (teamCount < MIN_TEAM_COUNT) return { kind: 'singleTeam' };
  if (!usesProRules) return null;

  const maxTeamSize = Math.ceil(presentIds.size / teamCount);
  const presentGroups = getGroupMemberIds(roster, 'together').map((memberIds) =>
    memberIds.filter((memberId) => presentIds.has(memberId)),
  );
  const oversizedBlock = mergeGroups(presentGroups).find((block) => block.length > maxTeamSize);
  return oversizedBlock ? { kind: 'togetherTooLarge', memberIds: oversizedBlock, maxTeamSize } : null;
}
