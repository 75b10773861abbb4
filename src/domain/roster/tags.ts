import { omitRecord, upsertRecord } from './records';
import { removeDanglingReferences } from './references';
import type { Roster, Tag } from './types';

export function saveTag(roster: Roster, tag: Tag): Roster {
  return { ...roster, tags: upsertRecord(roster.tags, tag) };
}

export function deleteTag(roster: Roster, tagId: string): Roster {
  return removeDanglingReferences({ ...roster, tags: omitRecord(roster.tags, tagId) });
}

export function countTaggedMembers(roster: Roster, tagId: string): number {
  return roster.members.filter((member) => member.tagIds.includes(tagId)).length;
}
