import { serializeBackup } from '@/storage/backup';

import { CHESS, CORRUPT_TEXT, FUTSAL, FUTSAL_KEY, STORAGE_ERROR } from './sampleData';
import {
  blockNextCall,
  flushMicrotasks,
  getRosterNames,
  loadStore,
  renameRoster,
  startStore,
} from './storeHelpers';

/** Starts a store whose write of the Futsal roster is in progress until `finishWrites` is called. */
async function startWithPendingWrite() {
  const context = await startStore({ rosters: [FUTSAL] });
  const unblockWrite = blockNextCall(context.services.storage.setItem);
  renameRoster(context.store, 'futsal', 'First');
  await flushMicrotasks();
  async function finishWrites() {
    await flushMicrotasks();
    unblockWrite();
    await flushMicrotasks();
  }
  return { ...context, finishWrites };
}

describe('a slow write', () => {
  test('does not overwrite a later change', async () => {
    const { services, store, finishWrites } = await startWithPendingWrite();

    renameRoster(store, 'futsal', 'Second');
    await finishWrites();

    expect(getRosterNames(await loadStore(services))).toEqual(['Second']);
  });

  test('does not recreate a deleted roster', async () => {
    const { actions, textByKey, finishWrites } = await startWithPendingWrite();

    actions.deleteRoster('futsal');
    await finishWrites();

    expect([...textByKey.keys()]).toEqual([]);
  });

  test('recreates no key after Delete all data', async () => {
    const { actions, textByKey, finishWrites } = await startWithPendingWrite();
    actions.saveRosters([CHESS]);
    actions.updateSettings({ theme: 'dark' });

    await Promise.all([actions.deleteAllData(), finishWrites()]);

    expect([...textByKey.keys()]).toEqual([]);
  });
});

describe('a failed write', () => {
  async function startWithFailedWrite() {
    const context = await startStore({ rosters: [FUTSAL, CHESS] });
    context.services.storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);
    renameRoster(context.store, 'futsal', 'Renamed');
    await flushMicrotasks();
    return context;
  }

  test('is reported', async () => {
    const { store } = await startWithFailedWrite();

    expect(store.getState().hasFailedSave).toBe(true);
  });

  test('is saved by a retry', async () => {
    const { services, actions } = await startWithFailedWrite();

    await actions.flushWrites();

    expect(getRosterNames(await loadStore(services))).toEqual(['Chess', 'Renamed']);
  });

  test('is retried by the next change to any key', async () => {
    const { services, actions } = await startWithFailedWrite();

    actions.updateSettings({ theme: 'dark' });
    await flushMicrotasks();

    expect(getRosterNames(await loadStore(services))).toEqual(['Chess', 'Renamed']);
  });

  test('stays reported when another key saves', async () => {
    const { services, store } = await startWithFailedWrite();
    services.storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    renameRoster(store, 'chess', 'Go');
    await flushMicrotasks();

    expect(getRosterNames(await loadStore(services))).toEqual(['Futsal', 'Go']);
    expect(store.getState().hasFailedSave).toBe(true);
  });

  test('does not recreate a deleted roster', async () => {
    const { services, actions } = await startWithFailedWrite();

    actions.deleteRoster('futsal');
    await actions.flushWrites();

    expect(getRosterNames(await loadStore(services))).toEqual(['Chess']);
  });
});

describe('Delete all data', () => {
  test('removes every key, unreadable ones too', async () => {
    const { actions, textByKey } = await startStore({
      rosters: [CHESS],
      settings: { theme: 'dark' },
      entitlement: { purchasedPro: true },
      textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT },
    });

    await actions.deleteAllData();

    expect([...textByKey.keys()]).toEqual([]);
  });

  test('deletes the snapshot, shared files and picked files', async () => {
    const { services, actions } = await startStore({
      rosters: [FUTSAL],
      snapshotText: serializeBackup([FUTSAL]),
    });

    await actions.deleteAllData();

    expect(await services.snapshotFile.readText()).toBeNull();
    expect(services.sharing.deleteFiles).toHaveBeenCalledTimes(1);
    expect(services.filePicker.deleteFiles).toHaveBeenCalledTimes(1);
  });

  test('rejects when a key remains', async () => {
    const { services, actions } = await startStore({ rosters: [FUTSAL] });
    services.storage.removeItem.mockRejectedValue(STORAGE_ERROR);

    await expect(actions.deleteAllData()).rejects.toThrow('storage failed to remove a key');
  });
});
