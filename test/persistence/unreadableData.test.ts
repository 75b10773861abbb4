import { DEFAULT_ENTITLEMENT } from '@/domain/entitlement';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { ENTITLEMENT_KEY, SETTINGS_KEY } from '@/storage/keys';
import { serializeValue } from '@/storage/serialization';

import { createTestServices } from '../testServices';
import { CHESS, CORRUPT_TEXT, FUTSAL, FUTSAL_KEY, STORAGE_ERROR } from './sampleData';
import { failNextRead, getRosterNames, loadStore, renameRoster, startStore } from './storeHelpers';

describe.each([
  [FUTSAL_KEY, FUTSAL],
  [SETTINGS_KEY, DEFAULT_SETTINGS],
  [ENTITLEMENT_KEY, DEFAULT_ENTITLEMENT],
])('%s', (key, validValue) => {
  test.each([
    ['corrupt', CORRUPT_TEXT],
    ['zero-length', ''],
    ['wrongly shaped', '{"schemaVersion":1,"members":"none"}'],
    ['newer', JSON.stringify({ ...validValue, schemaVersion: 2 })],
  ])('a %s value is byte-identical after other edits and a retry', async (_kind, text) => {
    const { store, actions, textByKey } = await startStore({ rosters: [CHESS], textByKey: { [key]: text } });

    renameRoster(store, 'chess', 'Go');
    actions.updateSettings({ theme: 'dark' });
    actions.updateEntitlement({ purchasedPro: true });
    await actions.retryUnreadableData();
    await actions.flushWrites();

    expect(textByKey.get(key)).toBe(text);
  });
});

test('one corrupt roster hides no other', async () => {
  const { store } = await startStore({ rosters: [CHESS], textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT } });

  expect(getRosterNames(store)).toEqual(['Chess']);
});

test('a roster stored under the key of another is unreadable', async () => {
  const { store } = await startStore({ textByKey: { [FUTSAL_KEY]: serializeValue(CHESS) } });

  expect(store.getState().unreadableData.rosterIds).toEqual(['futsal']);
});

test('a read that fails once recovers on Retry', async () => {
  const services = createTestServices({ rosters: [FUTSAL, CHESS] });
  failNextRead(services, FUTSAL_KEY);
  const store = await loadStore(services);

  const isRecovered = await store.actions.retryUnreadableData();

  expect(isRecovered).toBe(true);
  expect(store.getState().rosters).toEqual([CHESS, FUTSAL]);
});

test('a key list that fails once recovers on Retry', async () => {
  const services = createTestServices({ rosters: [FUTSAL] });
  services.storage.getAllKeys.mockRejectedValueOnce(STORAGE_ERROR);
  const store = await loadStore(services);

  await store.actions.retryUnreadableData();

  expect(getRosterNames(store)).toEqual(['Futsal']);
});

test('Retry keeps an edit that is not saved yet', async () => {
  const { services, store } = await startStore({
    rosters: [CHESS],
    textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT },
  });
  services.storage.setItem.mockRejectedValue(STORAGE_ERROR);
  renameRoster(store, 'chess', 'Go');

  await store.actions.retryUnreadableData();

  expect(getRosterNames(store)).toEqual(['Go']);
});

test('Retry saves a setting changed in memory together with the stored settings', async () => {
  const services = createTestServices({ settings: { language: 'ja' } });
  failNextRead(services, SETTINGS_KEY);
  const { actions } = await loadStore(services);
  actions.updateSettings({ theme: 'dark' });

  await actions.retryUnreadableData();
  await actions.flushWrites();

  expect((await loadStore(services)).getState().settings).toMatchObject({ language: 'ja', theme: 'dark' });
});

test('an ad watched while the entitlement is unreadable does not revoke purchased pro', async () => {
  const services = createTestServices({ entitlement: { purchasedPro: true } });
  failNextRead(services, ENTITLEMENT_KEY);
  const { actions } = await loadStore(services);
  await actions.watchAd(() => false);

  await actions.retryUnreadableData();
  await actions.flushWrites();

  const { entitlement } = (await loadStore(services)).getState();
  expect(entitlement).toEqual({ purchasedPro: true, proUntil: expect.any(String) });
});

test('Discard removes only the unreadable roster', async () => {
  const { actions, textByKey } = await startStore({
    rosters: [CHESS],
    textByKey: { [FUTSAL_KEY]: CORRUPT_TEXT },
  });

  await actions.discardUnreadableData();
  await actions.flushWrites();

  expect([...textByKey.keys()].filter((key) => key.includes('roster'))).toEqual(['evensides:roster:chess']);
});

test('Discard replaces unreadable settings with those in memory', async () => {
  const { services, actions } = await startStore({ textByKey: { [SETTINGS_KEY]: CORRUPT_TEXT } });
  actions.updateSettings({ theme: 'dark' });

  await actions.discardUnreadableData();
  await actions.flushWrites();

  expect((await loadStore(services)).getState().settings.theme).toBe('dark');
});
