import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { getRosterKey } from '@/storage/keys';

import backupFixture from '../fixtures/v1/backup.json';
import { actionsArbitrary, performAction } from './randomActions';
import { STORAGE_ERROR } from './sampleData';
import { flushMicrotasks, getPersistentState, loadStore, startStore } from './storeHelpers';

const RUN_PARAMETERS = { seed: 20270112, numRuns: 40 };
const SERVICE_OPTIONS = { rosters: backupFixture.rosters, billingMode: 'purchased' };

const failuresArbitrary = fc.array(fc.boolean(), { minLength: 1 });

/**
 * Makes writes and removals fail in the repeating pattern `failures`. Returns a map that holds each roster as it
 * was in memory at its key's last successful write.
 */
function injectWriteFailures({ storage }, store, failures) {
  const indexRosters = () =>
    new Map(store.getState().rosters.map((roster) => [getRosterKey(roster.id), roster]));
  const savedRosterByKey = indexRosters();
  let callCount = 0;
  for (const mock of [storage.setItem, storage.removeItem]) {
    const implementation = mock.getMockImplementation();
    mock.mockImplementation((key, text) => {
      if (failures[callCount++ % failures.length]) return Promise.reject(STORAGE_ERROR);
      const roster = mock === storage.setItem && indexRosters().get(key);
      if (roster) savedRosterByKey.set(key, roster);
      else savedRosterByKey.delete(key);
      return implementation(key, text);
    });
  }
  return savedRosterByKey;
}

async function performActions(store, actions) {
  for (const action of actions) await performAction(store, action);
  await flushMicrotasks();
}

test('after any actions, a restart gives the same rosters, history, settings and entitlement', async () => {
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const { services, store } = await startStore(SERVICE_OPTIONS);

    await performActions(store, actions);

    expect(getPersistentState(await loadStore(services))).toEqual(getPersistentState(store));
  });
  await fc.assert(property, RUN_PARAMETERS);
});

test('with writes failing at random, a restart gives each roster as it was last saved', async () => {
  const property = fc.asyncProperty(actionsArbitrary, failuresArbitrary, async (actions, failures) => {
    const { services, store } = await startStore(SERVICE_OPTIONS);
    const savedRosterByKey = injectWriteFailures(services, store, failures);

    await performActions(store, actions);

    const { rosters } = getPersistentState(await loadStore(services));
    expect(rosters).toEqual(sortBy([...savedRosterByKey.values()], ['id']));
  });
  await fc.assert(property, RUN_PARAMETERS);
});

test('with writes failing at random, a restart loses nothing unless a failed save is reported', async () => {
  const property = fc.asyncProperty(actionsArbitrary, failuresArbitrary, async (actions, failures) => {
    const { services, store } = await startStore(SERVICE_OPTIONS);
    injectWriteFailures(services, store, failures);

    await performActions(store, actions);

    fc.pre(!store.getState().hasFailedSave);
    expect(getPersistentState(await loadStore(services))).toEqual(getPersistentState(store));
  });
  await fc.assert(property, RUN_PARAMETERS);
});
