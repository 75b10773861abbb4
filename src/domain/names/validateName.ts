import { exceedsLength } from './length';
import { getNameKey, normalizeName } from './normalizeName';

type NameError = 'empty' | 'tooLong' | 'duplicate';

export type NameRules = {
  maxLength: number;
  /** The names that `text` must not duplicate. */
  otherNames: string[];
  isOptional?: boolean;
};

/** Validates the name of a roster, member, tag or team. Returns null when `text` can be saved. */
export function validateName(
  text: string,
  { maxLength, otherNames, isOptional }: NameRules,
): NameError | null {
  const name = normalizeName(text);
  if (name === '') return isOptional ? null : 'empty';
  if (exceedsLength(name, maxLength)) return 'tooLong';
  const nameKey = getNameKey(name);
  return otherNames.some((otherName) => getNameKey(otherName) === nameKey) ? 'duplicate' : null;
}
