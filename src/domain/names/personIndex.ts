import { getNameKey } from './normalizeName';
import { removeTrailingNote } from './removeTrailingNote';

/** A guest count, a remark after a spaced dash, or a Japanese honorific. */
const NAME_SUFFIX = / ?\+ ?\d+$| [-–—] .*| ?(?:さん|くん|君|ちゃん|様)$/;

export type PersonIndex<Person> = {
  byNameKey: Map<string, Person>;
  /** In these two, null marks a key that several people have. */
  byLooseKey: Map<string, Person | null>;
  byBaseKey: Map<string, Person | null>;
};

const getLooseKey = (nameKey: string) => nameKey.replace(/[ '’]/g, '');

const getBaseKey = (nameKey: string) => getLooseKey(removeTrailingNote(nameKey).replace(NAME_SUFFIX, ''));

export function indexPeople<Person extends { name: string }>(people: Person[]): PersonIndex<Person> {
  const index: PersonIndex<Person> = { byNameKey: new Map(), byLooseKey: new Map(), byBaseKey: new Map() };
  for (const person of people) {
    const nameKey = getNameKey(person.name);
    const looseKey = getLooseKey(nameKey);
    const baseKey = getBaseKey(nameKey);
    index.byNameKey.set(nameKey, person);
    index.byLooseKey.set(looseKey, index.byLooseKey.has(looseKey) ? null : person);
    index.byBaseKey.set(baseKey, index.byBaseKey.has(baseKey) ? null : person);
  }
  return index;
}

/**
 * Finds the person with exactly `name`, or else the only one whose name differs in spaces, apostrophes, or a
 * note or suffix on one side. Two different notes, as in "Sato (K)" and "Sato (T)", mean two people.
 */
export function findPerson<Person>(
  name: string,
  { byNameKey, byLooseKey, byBaseKey }: PersonIndex<Person>,
): Person | null {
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
