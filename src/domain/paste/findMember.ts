import { getNameKey } from '@/domain/names/normalizeName';
import { removeTrailingNote } from '@/domain/names/removeTrailingNote';
import type { Member } from '@/domain/roster/types';

/** A guest count, a remark after a spaced dash, or a Japanese honorific. */
const NAME_SUFFIX = / ?\+ ?\d+$| [-–—] .*| ?(?:さん|くん|君|ちゃん|様)$/;

export type MemberIndex = {
  byNameKey: Map<string, Member>;
  /** In these two, null marks a key that several members have. */
  byLooseKey: Map<string, Member | null>;
  byBaseKey: Map<string, Member | null>;
};

const getLooseKey = (nameKey: string) => nameKey.replace(/[ '’]/g, '');

const getBaseKey = (nameKey: string) => getLooseKey(removeTrailingNote(nameKey).replace(NAME_SUFFIX, ''));

export function indexMembersByName(members: Member[]): MemberIndex {
  const index: MemberIndex = { byNameKey: new Map(), byLooseKey: new Map(), byBaseKey: new Map() };
  for (const member of members) {
    const nameKey = getNameKey(member.name);
    const looseKey = getLooseKey(nameKey);
    const baseKey = getBaseKey(nameKey);
    index.byNameKey.set(nameKey, member);
    index.byLooseKey.set(looseKey, index.byLooseKey.has(looseKey) ? null : member);
    index.byBaseKey.set(baseKey, index.byBaseKey.has(baseKey) ? null : member);
  }
  return index;
}

/**
 * Finds the member with exactly `name`, or else the only one whose name differs in spaces, apostrophes, or a
 * note or suffix on one side. Two different notes, as in "Sato (K)" and "Sato (T)", mean two people.
 */
export function findMember(name: string, { byNameKey, byLooseKey, byBaseKey }: MemberIndex): Member | null {
  const nameKey = getNameKey(name);
  const baseKey = getBaseKey(nameKey);
  if (!byBaseKey.has(baseKey)) return null;
  const looseKey = getLooseKey(nameKey);
  return (
    byNameKey.get(nameKey) ??
    byLooseKey.get(looseKey) ??
    byLooseKey.get(getLooseKey(removeTrailingNote(nameKey))) ??
    byLooseKey.get(baseKey) ??
    byBaseKey.get(looseKey) ??
    null
  );
}
