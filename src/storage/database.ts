import { compact, sum } from 'es-toolkit';
import type { z } from 'zod';

import type { Entitlement } from '@/domain/entitlement';
import type { Roster } from '@/domain/roster/types';
import type { Settings } from '@/domain/settings';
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

/** The values that one `load` call read. A missing, unreadable or already loaded value is left out. */
type LoadedValues = { rosters: Roster[]; settings?: Settings; entitlement?: Entitlement };

export type Database = ReturnType<typeof createDatabase>;

/** Reads and writes the app's values. It never overwrites a value that it has failed to read. */
export function createDatabase(storage: KeyValueStorage, onFlush: (isSaved: boolean) => void) {
  const { enqueueWrite, flushWrites } = createWriteQueue(storage, onFlush);
  // Keys whose current value is in memory. `load` skips them, since storage may lag behind.
  const loadedKeys = new Set<string>();
  const unreadableKeys = new Set<string>();
  const byteCountByKey = new Map<string, number>();
  let isKeyListUnreadable = false;

  function markLoaded(key: string, byteCount: number): void {
    loadedKeys.add(key);
    unreadableKeys.delete(key);
    byteCountByKey.set(key, byteCount);
  }

  async function listRosterKeys(): Promise<string[]> {
    try {
      const keys = await storage.getAllKeys();
      isKeyListUnreadable = false;
      return [...new Set([...keys, ...unreadableKeys])].filter(isRosterKey);
    } catch {
      isKeyListUnreadable = true;
      return [];
    }
  }

  async function readValue<T>(key: string, schema: z.ZodType<T>): Promise<T | undefined> {
    try {
      const text = await storage.getItem(key);
      if (loadedKeys.has(key)) return undefined;
      const value = text === null ? undefined : validateValue(JSON.parse(text), schema);
      markLoaded(key, countUtf8Bytes(text ?? ''));
      return value;
    } catch {
      if (!loadedKeys.has(key)) unreadableKeys.add(key);
      return undefined;
    }
  }

  function readRoster(key: string): Promise<Roster | undefined> {
    return readValue(
      key,
      rosterSchema.refine((roster) => roster.id === getRosterId(key)),
    );
  }

  /** Reads each key separately, since one oversized row fails a whole `multiGet` on Android. */
  async function load(): Promise<LoadedValues> {
    const rosterKeys = await listRosterKeys();
    const [rosters, settings, entitlement] = await Promise.all([
      Promise.all(rosterKeys.map(readRoster)),
      readValue(SETTINGS_KEY, settingsSchema),
      readValue(ENTITLEMENT_KEY, entitlementSchema),
    ]);
    return { rosters: compact(rosters), settings, entitlement };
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

  function saveIfLoaded(key: string, value: object): void {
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
    isKeyListUnreadable = false;
    removeKeys([...storedKeys, ...loadedKeys, ...unreadableKeys]);
  }

  function getUnreadableData(): UnreadableData {
    const rosterIds = [...unreadableKeys].filter(isRosterKey).map(getRosterId);
    return { rosterIds, valueCount: unreadableKeys.size, isKeyListUnreadable };
  }

  return {
    load,
    getUnreadableData,
    saveRosters,
    saveSettings: (settings: Settings) => saveIfLoaded(SETTINGS_KEY, settings),
    saveEntitlement: (entitlement: Entitlement) => saveIfLoaded(ENTITLEMENT_KEY, entitlement),
    removeRoster: (rosterId: string) => removeKeys([getRosterKey(rosterId)]),
    removeUnreadableKeys: () => removeKeys(unreadableKeys),
    removeAllKeys,
    flushWrites,
  };
}
