import { compact, sum } from 'es-toolkit';
import type { z } from 'zod';

import { DEFAULT_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { Roster } from '@/domain/roster/types';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/types';

import { ENTITLEMENT_KEY, getRosterId, getRosterKey, isRosterKey, SETTINGS_KEY } from './keys';
import { entitlementSchema, rosterSchema, settingsSchema } from './schemas';
import { countUtf8Bytes, serializeValue, validateValue } from './serialization';
import { MAX_DATABASE_BYTES, MAX_ROSTER_BYTES, type SizeLimit } from './sizeLimits';
import { createWriteQueue } from './writeQueue';

export type UnreadableData = {
  rosterIds: string[];
  /** The number of unreadable values: rosters, settings and the entitlement. */
  valueCount: number;
  /** True when `getAllKeys` failed, so that it is unknown which rosters exist. */
  isKeyListUnreadable: boolean;
};

/** The values that one `loadValues` call added. An unreadable or already loaded value is left out. */
export type LoadedValues = {
  rosters: Roster[];
  settings?: Settings;
  entitlement?: Entitlement;
  /** True when this call was the first to list the keys, and found no roster from an earlier run. */
  wasEmptyAtStart: boolean;
};

/** `value` is undefined when `key` is absent or unreadable. */
type ReadResult<T> = { key: string; isReadable: boolean; byteCount: number; value?: T };

export type Database = ReturnType<typeof createDatabase>;

/** Reads and writes the app's values. An unreadable value stays intact until a discard or a restore. */
export function createDatabase(storage: KeyValueStorage, onFlush: (isSaved: boolean) => void) {
  const { enqueueWrite, flushWrites } = createWriteQueue(storage, onFlush);
  // Keys whose current value is in memory. `loadValues` skips them, since storage may lag behind.
  const loadedKeys = new Set<string>();
  const unreadableKeys = new Set<string>();
  // Only rosters count towards the limit, so that a full export fits on a phone with any settings.
  const byteCountByKey = new Map<string, number>();
  let hasListedKeys = false;

  function markLoaded(key: string, byteCount: number): void {
    loadedKeys.add(key);
    unreadableKeys.delete(key);
    if (isRosterKey(key)) byteCountByKey.set(key, byteCount);
  }

  /** Resolves to the roster keys that are not loaded yet, or to null when the keys cannot be listed. */
  async function listUnloadedRosterKeys(): Promise<string[] | null> {
    try {
      const keys = hasListedKeys ? [...unreadableKeys] : await storage.getAllKeys();
      return keys.filter((key) => isRosterKey(key) && !loadedKeys.has(key));
    } catch {
      return null;
    }
  }

  async function readValue<T>(key: string, schema: z.ZodType<T>): Promise<ReadResult<T>> {
    try {
      const text = await storage.getItem(key);
      if (text === null) return { key, isReadable: true, byteCount: 0 };
      const value = validateValue(JSON.parse(text), schema);
      return { key, isReadable: true, byteCount: countUtf8Bytes(text), value };
    } catch {
      return { key, isReadable: false, byteCount: 0 };
    }
  }

  function readRoster(key: string): Promise<ReadResult<Roster>> {
    return readValue(
      key,
      rosterSchema.refine((roster) => roster.id === getRosterId(key)),
    );
  }

  /** Records `result` and returns its value, unless its key was loaded, written or removed in the meantime. */
  function commitRead<T>(result: ReadResult<T>, defaultValue?: T): T | undefined {
    if (loadedKeys.has(result.key)) return undefined;
    if (!result.isReadable) {
      unreadableKeys.add(result.key);
      return undefined;
    }
    markLoaded(result.key, result.byteCount);
    return result.value ?? defaultValue;
  }

  /** Reads each key separately, since one oversized row fails a whole `multiGet` on Android. */
  async function loadValues(): Promise<LoadedValues> {
    const rosterKeys = await listUnloadedRosterKeys();
    const [rosterResults, settingsResult, entitlementResult] = await Promise.all([
      Promise.all((rosterKeys ?? []).map(readRoster)),
      readValue(SETTINGS_KEY, settingsSchema),
      readValue(ENTITLEMENT_KEY, entitlementSchema),
    ]);
    // The user can edit, restore and delete during a retry, so results are committed after the last read.
    const wasEmptyAtStart = !hasListedKeys && rosterKeys?.length === 0;
    if (rosterKeys) hasListedKeys = true;
    return {
      wasEmptyAtStart,
      rosters: compact(rosterResults.map((result) => commitRead(result))),
      settings: commitRead(settingsResult, DEFAULT_SETTINGS),
      entitlement: commitRead(entitlementResult, DEFAULT_ENTITLEMENT),
    };
  }

  /** Saves all of `rosters`, or none when that would exceed the returned limit. */
  function saveRosters(rosters: Roster[]): SizeLimit | null {
    const writes = rosters.map((roster) => {
      const text = serializeValue(roster);
      return { key: getRosterKey(roster.id), text, byteCount: countUtf8Bytes(text) };
    });
    if (writes.some(({ byteCount }) => byteCount > MAX_ROSTER_BYTES)) return 'rosterSize';

    const addedByteCount = sum(
      writes.map(({ key, byteCount }) => byteCount - (byteCountByKey.get(key) ?? 0)),
    );
    const totalByteCount = sum([...byteCountByKey.values()]) + addedByteCount;
    if (addedByteCount > 0 && totalByteCount > MAX_DATABASE_BYTES) return 'databaseSize';

    for (const { key, text, byteCount } of writes) {
      markLoaded(key, byteCount);
      enqueueWrite(key, text);
    }
    return null;
  }

  function saveValueIfLoaded(key: string, value: object): void {
    if (loadedKeys.has(key)) enqueueWrite(key, serializeValue(value));
  }

  function removeKeys(keys: Iterable<string>): void {
    for (const key of [...keys]) {
      markLoaded(key, 0);
      enqueueWrite(key, null);
    }
  }

  /** Rejects, removing nothing, when the keys cannot be listed. */
  async function removeAllKeys(): Promise<void> {
    const storedKeys = await storage.getAllKeys();
    hasListedKeys = true;
    removeKeys([...storedKeys, ...loadedKeys, ...unreadableKeys]);
  }

  function getUnreadableData(): UnreadableData {
    const rosterIds = [...unreadableKeys].filter(isRosterKey).map(getRosterId);
    return { rosterIds, valueCount: unreadableKeys.size, isKeyListUnreadable: !hasListedKeys };
  }

  return {
    loadValues,
    getUnreadableData,
    saveRosters,
    saveSettings: (settings: Settings) => saveValueIfLoaded(SETTINGS_KEY, settings),
    saveEntitlement: (entitlement: Entitlement) => saveValueIfLoaded(ENTITLEMENT_KEY, entitlement),
    removeRoster: (rosterId: string) => removeKeys([getRosterKey(rosterId)]),
    removeUnreadableKeys: () => removeKeys(unreadableKeys),
    removeAllKeys,
    flushWrites,
  };
}
