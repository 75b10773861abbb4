import { MAX_GROUP_COUNT, MAX_MEMBER_COUNT, MAX_TAG_COUNT } from '@/domain/limits';

import type { Roster } from './types';

export type CountLimit = 'memberCount' | 'tagCount' | 'groupCount';

export function findExceededCountLimit(roster: Roster): CountLimit | null {
  if (roster.members.length > MAX_MEMBER_COUNT) return 'memberCount';
  if (roster.tags.length > MAX_TAG_COUNT) return 'tagCount';
  if (roster.groups.length > MAX_GROUP_COUNT) return 'groupCount';
  return null;
}
