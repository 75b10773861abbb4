import { pickBy } from 'es-toolkit';

import { DEFAULT_ENTITLEMENT } from '@/domain/entitlement';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import type { PreferenceActions } from './preferenceActions';
import { selectHasUnreadableData } from './selectors';
import type { SnapshotActions } from './snapshotActions';
import { INITIAL_STATE, type StoreDependencies } from './state';

/** Keeps the fields that the user changed from `defaults` in memory while `stored` was unreadable. */
function mergeStoredValue<T extends Record<string, unknown>>(
  stored: T | undefined,
  inMemory: T,
  defaults: T,
): T {
  return stored ? { ...stored, ...pickBy(inMemory, (value, key) => value !== defaults[key]) } : inMemory;
}

export function createStorageActions(
  { getState, setState, database, services }: StoreDependencies,
  { refreshEntitlement }: PreferenceActions,
  { loadSnapshotOffer, deleteSnapshot }: SnapshotActions,
) {
  /** Adds the stored values that are not in memory yet to the state. */
  async function loadData(): Promise<void> {
    const loaded = await database.load();
    const { rosters, settings, entitlement } = getState();
    setState({
      rosters: [...rosters, ...loaded.rosters],
      settings: mergeStoredValue(loaded.settings, settings, DEFAULT_SETTINGS),
      entitlement: mergeStoredValue(loaded.entitlement, entitlement, DEFAULT_ENTITLEMENT),
      unreadableData: database.getUnreadableData(),
    });
    await loadSnapshotOffer();
    setState({ isLoaded: true });
    refreshEntitlement();
  }

  /** Saves the changes that stayed in memory while their keys were unreadable. */
  function savePreferences(): void {
    database.saveSettings(getState().settings);
    database.saveEntitlement(getState().entitlement);
  }

  /** Resolves to true when everything is now readable. */
  async function retryUnreadableData(): Promise<boolean> {
    await loadData();
    savePreferences();
    return !selectHasUnreadableData(getState());
  }

  async function discardUnreadableData(): Promise<void> {
    database.removeUnreadableKeys();
    savePreferences();
    setState({ unreadableData: database.getUnreadableData() });
    if (getState().isSnapshotUnreadable) await deleteSnapshot();
  }

  /** Rejects when any key or file remains. */
  async function deleteAllData(): Promise<void> {
    await database.removeAllKeys();
    setState({ ...INITIAL_STATE, isLoaded: true });
    await Promise.all([deleteSnapshot(), services.sharing.deleteFiles(), services.filePicker.deleteFiles()]);
    const isSaved = await database.flushWrites();
    if (!isSaved) throw new Error('deleteAllData: storage failed to remove a key');
  }

  return {
    loadData,
    retryUnreadableData,
    discardUnreadableData,
    deleteAllData,
    flushWrites: database.flushWrites,
  };
}
