import { intersection, uniq } from 'es-toolkit';

import { MIN_GROUP_SIZE } from '@/domain/limits';

import type { Roster } from './types';

/**
 * Removes repeated references, references to members and tags that do not exist, and the groups that this
 * leaves too small. History is a snapshot and keeps its ids.
 */
export function removeDanglingReferences(roster: Roster): Roster {
  const memberIds = roster.members.map((member) => member.id);
  const tagIds = roster.tags.map((tag) => tag.id);
  return {
    ...roster,
    members: roster.members.map((member) => ({
      ...member,
      tagIds: intersection(uniq(member.tagIds), tagIds),
    })),
    groups: roster.groups
      .map((group) => ({ ...group, memberIds: intersection(uniq(group.memberIds), memberIds) }))
      .filter((group) => group.memberIds.length >= MIN_GROUP_SIZE),
    splitOptions: {
      ...roster.splitOptions,
      spreadTagIds: intersection(uniq(roster.splitOptions.spreadTagIds), tagIds),
    },
  };
}
