import { sortBy } from 'es-toolkit';

import { type AppStore, createAppStore } from '@/store/createAppStore';

import { createDeferred } from '../createDeferred';
import { createTestServices, type ServiceOptions, type TestServices } from '../testServices';

/** Creates a store on `services` and loads it, as a start of the app does. */
export async function loadStore(services: TestServices) {
  const store = createAppStore(services);
  await store.actions.loadData();
  return store;
}

export async function startStore(options: ServiceOptions = {}) {
  const services = createTestServices(options);
  const store = await loadStore(services);
  return { services, store, actions: store.actions, textByKey: services.storage.textByKey };
}

export function renameRoster(store: AppStore, rosterId: string, name: string) {
  return store.actions.editRoster(rosterId, (roster) => ({ ...roster, name }));
}

export function getRosterNames(store: AppStore) {
  return store
    .getState()
    .rosters.map((roster) => roster.name)
    .sort();
}

export function getPersistentState(store: AppStore) {
  const { rosters, settings, entitlement } = store.getState();
  return { rosters: sortBy(rosters, ['id']), settings, entitlement };
}

export function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Blocks the next call of `mock` until the returned function is called. */
export function blockNextCall(mock: jest.Mock) {
  const implementation = mock.getMockImplementation();
  const { promise, resolve } = createDeferred();
  mock.mockImplementationOnce((...parameters) => promise.then(() => implementation?.(...parameters)));
  return () => resolve(undefined);
}

function interceptNextRead(
  { storage }: TestServices,
  interceptedKey: string,
  onRead: () => Promise<unknown>,
) {
  const readText = storage.getItem.getMockImplementation();
  let hasIntercepted = false;
  storage.getItem.mockImplementation(async (key) => {
    const text = (await readText?.(key)) ?? null;
    if (key === interceptedKey && !hasIntercepted) {
      hasIntercepted = true;
      await onRead();
    }
    return text;
  });
}

export function failNextRead(services: TestServices, key: string) {
  interceptNextRead(services, key, () => Promise.reject(new Error(`getItem failed for key ${key}`)));
}

/** Withholds the result of the next read of `key` until the returned function is called. */
export function blockNextRead(services: TestServices, key: string) {
  const { promise, resolve } = createDeferred();
  interceptNextRead(services, key, () => promise);
  return () => resolve(undefined);
}
