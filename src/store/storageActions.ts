import { isEqual, pickBy } from 'es-toolkit';

import { DEFAULT_ENTITLEMENT } from '@/domain/entitlement';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { LoadedValues } from '@/storage/database';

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
  { initializeSnapshotBaseline, loadSnapshotOffer, deleteSnapshot }: SnapshotActions,
) {
  /** Adds `loaded` to the state, and saves the changes that stayed in memory while their keys were unread. */
  function applyLoadedValues(loaded: LoadedValues): void {
    const state = getState();
    const settings = mergeStoredValue(loaded.settings, state.settings, DEFAULT_SETTINGS);
    const entitlement = mergeStoredValue(loaded.entitlement, state.entitlement, DEFAULT_ENTITLEMENT);
    if (loaded.settings && !isEqual(settings, loaded.settings)) database.saveSettings(settings);
    if (loaded.entitlement && !isEqual(entitlement, loaded.entitlement))
      database.saveEntitlement(entitlement);
    // A new array counts as a change for the snapshot.
    const rosters = loaded.rosters.length > 0 ? [...state.rosters, ...loaded.rosters] : state.rosters;
    setState({ rosters, settings, entitlement, unreadableData: database.getUnreadableData() });
  }

  /** Loads the stored values that are not in memory yet, and offers the snapshot if there is no roster. */
  async function loadData(): Promise<void> {
    const loaded = await database.loadValues();
    applyLoadedValues(loaded);
    initializeSnapshotBaseline();
    if (loaded.wasEmptyAtStart || getState().isSnapshotUnreadable) await loadSnapshotOffer();
    setState({ isLoaded: true });
    refreshEntitlement();
  }

  /** Resolves to true when everything is now readable. */
  async function retryUnreadableData(): Promise<boolean> {
    await loadData();
    return !selectHasUnreadableData(getState());
  }

  async function discardUnreadableData(): Promise<void> {
    const { settings, entitlement, unreadableData, isSnapshotUnreadable } = getState();
    database.removeUnreadableKeys();
    database.saveSettings(settings);
    database.saveEntitlement(entitlement);
    setState({ unreadableData: database.getUnreadableData() });

    if (isSnapshotUnreadable) await deleteSnapshot();
    else if (unreadableData.rosterIds.length > 0) await loadSnapshotOffer(unreadableData.rosterIds);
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
