import { omitRecord } from '@/domain/roster/records';
import type { Roster } from '@/domain/roster/types';

import { countUtf8Bytes, serializeValue } from './serialization';

export type SizeLimit = 'rosterSize' | 'databaseSize';

export const BYTES_PER_MEGABYTE = 1_000_000;

/** Android cannot read back a row over about 2 MB. */
export const MAX_ROSTER_BYTES = 1_800_000;

/** Also the limit of a backup file, so that every export restores. */
export const MAX_DATABASE_BYTES = 64_000_000;

/** History stops growing at this size, which leaves room under `MAX_ROSTER_BYTES` for edits. */
const HISTORY_THRESHOLD_BYTES = 1_500_000;

/** Returns the oldest history entries to delete to bring `roster` under the threshold, except `keptEntryId`. */
export function findExcessHistoryIds(roster: Roster, keptEntryId: string): string[] {
  const excessIds: string[] = [];
  let byteCount = countUtf8Bytes(serializeValue(roster));
  for (const entry of omitRecord(roster.history, keptEntryId).reverse()) {
    if (byteCount <= HISTORY_THRESHOLD_BYTES) break;
    excessIds.push(entry.id);
    byteCount -= countUtf8Bytes(`${JSON.stringify(entry)},`);
  }
  return excessIds;
}
