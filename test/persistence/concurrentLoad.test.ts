import { serializeBackup } from '@/storage/backup';
import { ENTITLEMENT_KEY } from '@/storage/keys';
import { createAppStore } from '@/store/createAppStore';

import { createDeferred } from '../createDeferred';
import { createTestServices } from '../testServices';
import { CHESS, FUTSAL, FUTSAL_KEY, STORAGE_ERROR } from './sampleData';
import { blockNextRead, failNextRead, flushMicrotasks, getRosterNames, loadStore } from './storeHelpers';

/** Calls `startLoad`, and blocks only the read of the entitlement. Returns a function that ends the load. */
async function beginLoad(services, startLoad) {
  const unblockRead = blockNextRead(services, ENTITLEMENT_KEY);
  const pendingLoad = startLoad();
  await flushMicrotasks();
  return async () => {
    unblockRead();
    await pendingLoad;
    await flushMicrotasks();
  };
}

async function beginFirstLoad(options) {
  const services = createTestServices(options);
  const store = createAppStore(services);
  return { services, store, finishLoad: await beginLoad(services, store.actions.loadData) };
}

async function beginRetry() {
  const services = createTestServices({ rosters: [FUTSAL] });
  failNextRead(services, FUTSAL_KEY);
  const store = await loadStore(services);
  return { services, store, finishRetry: await beginLoad(services, store.actions.retryUnreadableData) };
}

test('loading writes nothing', async () => {
  const { services, finishLoad } = await beginFirstLoad({ rosters: [FUTSAL], settings: { theme: 'dark' } });

  await finishLoad();

  expect(services.storage.setItem).not.toHaveBeenCalled();
  expect(services.storage.removeItem).not.toHaveBeenCalled();
});

test('a setting is not written before loading ends', async () => {
  const { services, store } = await beginFirstLoad({ settings: { language: 'ja' } });

  store.actions.updateSettings({ theme: 'dark' });
  await store.actions.flushWrites();

  expect(services.storage.setItem).not.toHaveBeenCalled();
});

test('a roster cannot be saved before loading ends', async () => {
  const { store } = await beginFirstLoad({});

  expect(() => store.actions.saveRosters([CHESS])).toThrow('saveRosters requires loadData to have finished');
});

test('the snapshot is not written before loading ends', async () => {
  const { services, store } = await beginFirstLoad({ rosters: [FUTSAL] });

  await store.actions.saveSnapshot();

  expect(services.snapshotFile.writeText).not.toHaveBeenCalled();
});

test('a pending Retry restores nothing after Delete all data', async () => {
  const { services, store, finishRetry } = await beginRetry();
  await store.actions.deleteAllData();

  await finishRetry();

  expect(getRosterNames(store)).toEqual([]);
  expect([...services.storage.textByKey.keys()]).toEqual([]);
});

test('a pending Retry does not restore a discarded roster', async () => {
  const { store, finishRetry } = await beginRetry();
  await store.actions.discardUnreadableData();

  await finishRetry();

  expect(getRosterNames(store)).toEqual([]);
});

test('a pending Retry does not duplicate a roster that a restore replaced', async () => {
  const { store, finishRetry } = await beginRetry();
  store.actions.restoreRosters([{ roster: { ...FUTSAL, name: 'Restored' }, choice: 'replace' }]);

  await finishRetry();

  expect(getRosterNames(store)).toEqual(['Restored']);
});

test('a pending snapshot read makes no offer after Delete all data', async () => {
  const services = createTestServices();
  const snapshotRead = createDeferred();
  services.snapshotFile.readText
    .mockRejectedValueOnce(STORAGE_ERROR)
    .mockReturnValueOnce(snapshotRead.promise);
  const store = await loadStore(services);
  const pendingRetry = store.actions.retryUnreadableData();
  await flushMicrotasks();
  await store.actions.deleteAllData();

  snapshotRead.resolve(serializeBackup([FUTSAL]));
  await pendingRetry;

  expect(store.getState().snapshotOffer).toBeNull();
});
