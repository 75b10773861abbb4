import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/types';
import { createDatabase } from '@/storage/database';

import { createPreferenceActions } from './preferenceActions';
import { createRosterActions } from './rosterActions';
import { createSnapshotActions } from './snapshotActions';
import { createSplitActions } from './splitActions';
import { INITIAL_STATE, type StoreDependencies } from './state';
import { createStorageActions } from './storageActions';
import { createUnlockActions } from './unlockActions';

export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(services: Services) {
  const store = createStore(() => INITIAL_STATE);
  const database = createDatabase(services.storage, (isSaved) => store.setState({ hasFailedSave: !isSaved }));
  const dependencies: StoreDependencies = {
    getState: store.getState,
    setState: store.setState,
    database,
    services,
  };

  const rosterActions = createRosterActions(dependencies);
  const preferenceActions = createPreferenceActions(dependencies);
  const snapshotActions = createSnapshotActions(dependencies, rosterActions);
  const actions = {
    ...rosterActions,
    ...preferenceActions,
    ...snapshotActions,
    ...createSplitActions(dependencies, rosterActions, preferenceActions),
    ...createUnlockActions(dependencies, preferenceActions),
    ...createStorageActions(dependencies, preferenceActions, snapshotActions),
  };
  return { ...store, actions };
}
