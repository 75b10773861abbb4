import { MAX_NAME_LENGTH } from '@/domain/limits';

import { countCodePoints } from './normalizeName';

export function exceedsNameLength(text: string): boolean {
  return text.length > MAX_NAME_LENGTH && countCodePoints(text) > MAX_NAME_LENGTH;
}
