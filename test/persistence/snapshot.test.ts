import { parseBackup, serializeBackup } from '@/storage/backup';
import { SETTINGS_KEY } from '@/storage/keys';

import { createTestServices } from '../testServices';
import { CHESS, CORRUPT_TEXT, FUTSAL, FUTSAL_KEY, STORAGE_ERROR } from './sampleData';
import { blockNextCall, flushMicrotasks, loadStore, renameRoster, startStore } from './storeHelpers';

const snapshotText = serializeBackup([FUTSAL]);
const ONE_OF_TWO_ROSTERS_CORRUPT = {
  snapshotText: serializeBackup([FUTSAL, CHESS]),
  rosters: [CHESS],
  textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT },
};

async function readSnapshotNames({ snapshotFile }) {
  return parseBackup(await snapshotFile.readText()).backup?.rosters.map((roster) => roster.name);
}

describe('the snapshot', () => {
  test('is not written without a change', async () => {
    const { services, actions } = await startStore({ rosters: [FUTSAL] });

    await actions.saveSnapshot();

    expect(services.snapshotFile.writeText).not.toHaveBeenCalled();
  });

  test('is written once for one change', async () => {
    const { services, store, actions } = await startStore({ rosters: [FUTSAL] });
    renameRoster(store, 'futsal', 'Renamed');
    await actions.saveSnapshot();

    await actions.saveSnapshot();

    expect(services.snapshotFile.writeText).toHaveBeenCalledTimes(1);
  });

  test('is written again after a failed write', async () => {
    const { services, store, actions } = await startStore({ rosters: [FUTSAL], snapshotText });
    services.snapshotFile.writeText.mockRejectedValueOnce(STORAGE_ERROR);
    renameRoster(store, 'futsal', 'Renamed');
    await actions.saveSnapshot();

    await actions.saveSnapshot();

    expect(await readSnapshotNames(services)).toEqual(['Renamed']);
  });

  test.each([
    ['a roster is unreadable', { snapshotText, textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT } }],
    ['it is on offer', { snapshotText }],
    ['it is unreadable', { snapshotText: CORRUPT_TEXT }],
  ])('is not replaced while %s', async (_condition, options) => {
    const { services, actions } = await startStore(options);
    actions.saveRosters([CHESS]);

    await actions.saveSnapshot();

    expect(services.snapshotFile.writeText).not.toHaveBeenCalled();
  });

  test('is not recreated by a pending write after Delete all data', async () => {
    const { services, store, actions } = await startStore({ rosters: [FUTSAL] });
    const unblockWrite = blockNextCall(services.snapshotFile.writeText);
    renameRoster(store, 'futsal', 'Renamed');
    const pendingWrite = actions.saveSnapshot();

    await Promise.all([actions.deleteAllData(), flushMicrotasks().then(unblockWrite), pendingWrite]);

    expect(await services.snapshotFile.readText()).toBeNull();
  });

  test('is deleted by Discard when it is unreadable', async () => {
    const { services, actions } = await startStore({ snapshotText: CORRUPT_TEXT });

    await actions.discardUnreadableData();

    expect(await services.snapshotFile.readText()).toBeNull();
  });
});

describe('the snapshot is offered', () => {
  test('when storage has settings but no roster', async () => {
    const { store } = await startStore({ snapshotText, settings: { theme: 'dark' } });

    expect(store.getState().snapshotOffer?.rosters).toEqual([FUTSAL]);
  });

  test('on Retry, after its read failed once', async () => {
    const services = createTestServices({ snapshotText });
    services.snapshotFile.readText.mockRejectedValueOnce(STORAGE_ERROR);
    const store = await loadStore(services);

    await store.actions.retryUnreadableData();

    expect(store.getState().snapshotOffer?.rosters).toEqual([FUTSAL]);
  });

  test('on Retry, when the only roster was created while the keys could not be listed', async () => {
    const services = createTestServices({ snapshotText });
    services.storage.getAllKeys.mockRejectedValueOnce(STORAGE_ERROR);
    const store = await loadStore(services);
    store.actions.saveRosters([CHESS]);
    await store.actions.flushWrites();

    await store.actions.retryUnreadableData();

    expect(store.getState().snapshotOffer?.rosters).toEqual([FUTSAL]);
  });

  test('when Discard removes the last roster', async () => {
    const { store } = await startStore({ snapshotText, textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT } });

    await store.actions.discardUnreadableData();

    expect(store.getState().snapshotOffer?.rosters).toEqual([FUTSAL]);
  });

  test('with only the discarded roster when others are readable', async () => {
    const { store } = await startStore(ONE_OF_TWO_ROSTERS_CORRUPT);

    await store.actions.discardUnreadableData();

    expect(store.getState().snapshotOffer?.rosters).toEqual([FUTSAL]);
  });
});

test('the remaining rosters get a new snapshot after an offer is declined', async () => {
  const { services, actions } = await startStore(ONE_OF_TWO_ROSTERS_CORRUPT);
  await actions.discardUnreadableData();
  await actions.deleteSnapshot();

  await actions.saveSnapshot();

  expect(await readSnapshotNames(services)).toEqual([CHESS.name]);
});

describe('the snapshot is not offered', () => {
  test.each([
    ['storage has a roster', { snapshotText, rosters: [CHESS] }],
    ['storage has an unreadable roster', { snapshotText, textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT } }],
    ['it has no roster', { snapshotText: serializeBackup([]) }],
  ])('when %s', async (_condition, options) => {
    const { store } = await startStore(options);

    expect(store.getState().snapshotOffer).toBeNull();
  });

  test('on Retry, after the user deleted the last roster', async () => {
    const { store, actions } = await startStore({
      snapshotText,
      rosters: [FUTSAL],
      textByKey: { [SETTINGS_KEY]: CORRUPT_TEXT },
    });
    actions.deleteRoster('futsal');

    await actions.retryUnreadableData();

    expect(store.getState().snapshotOffer).toBeNull();
  });
});
