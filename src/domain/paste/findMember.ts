import { getNameKey } from '@/domain/names/normalizeName';
import { removeTrailingNote } from '@/domain/names/removeTrailingNote';
import type { Member } from '@/domain/roster/types';

/** A guest count, a remark after a spaced dash, or a Japanese honorific. */
const NAME_SUFFIX = / ?\+ ?\d+$| [-–—] .*| ?(?:さん|くん|君|ちゃん|様)$/;

export function indexMembersByName(members: Member[]): Map<string, Member> {
  return new Map(members.map((member) => [getNameKey(member.name), member]));
}

/** Finds the member with exactly `name`, or else the one that it names before a note or suffix. */
export function findMember(name: string, memberByNameKey: Map<string, Member>): Member | null {
  const nameKey = getNameKey(name);
  const keyWithoutNote = removeTrailingNote(nameKey);
  return (
    memberByNameKey.get(nameKey) ??
    memberByNameKey.get(keyWithoutNote) ??
    memberByNameKey.get(keyWithoutNote.replace(NAME_SUFFIX, '')) ??
    null
  );
}
