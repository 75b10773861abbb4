import { DEFAULT_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { Roster } from '@/domain/roster/types';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { ENTITLEMENT_KEY, getRosterKey, SETTINGS_KEY } from '@/storage/keys';
import { serializeValue } from '@/storage/serialization';

import { type BillingMode, createFakeBilling } from '../dev/fakes/billing';
import { type AdMode, createFakeRewardedAds } from '../dev/fakes/rewardedAds';
import { createInMemoryStorage } from './inMemoryStorage';

export type ServiceOptions = {
  rosters?: Roster[];
  settings?: Partial<Settings>;
  entitlement?: Partial<Entitlement>;
  /** Raw stored values, for fixtures and damaged data. */
  textByKey?: Record<string, string>;
  snapshotText?: string;
  adMode?: AdMode;
  billingMode?: BillingMode;
};

/** Each method is a mock, so that a test can make it slow or fail. */
function createStorage({ rosters = [], settings, entitlement, textByKey }: ServiceOptions) {
  const storage = createInMemoryStorage({
    ...Object.fromEntries(rosters.map((roster) => [getRosterKey(roster.id), serializeValue(roster)])),
    ...(settings && { [SETTINGS_KEY]: serializeValue({ ...DEFAULT_SETTINGS, ...settings }) }),
    ...(entitlement && { [ENTITLEMENT_KEY]: serializeValue({ ...DEFAULT_ENTITLEMENT, ...entitlement }) }),
    ...textByKey,
  });
  return {
    textByKey: storage.textByKey,
    getItem: jest.fn(storage.getItem),
    getAllKeys: jest.fn(storage.getAllKeys),
    setItem: jest.fn(storage.setItem),
    removeItem: jest.fn(storage.removeItem),
  };
}

function createSnapshotFile(initialText: string | null) {
  let text = initialText;
  function replaceText(newText: string | null) {
    text = newText;
    return Promise.resolve();
  }
  return {
    readText: jest.fn(() => Promise.resolve(text)),
    writeText: jest.fn(replaceText),
    deleteFiles: jest.fn(() => replaceText(null)),
  };
}

const createAsyncMock = () => jest.fn().mockResolvedValue(undefined);

export type TestServices = ReturnType<typeof createTestServices>;

/** Ids and seeds are counters, so every run of a test gives the same teams. */
export function createTestServices(options: ServiceOptions = {}) {
  const { load, show, requestTracking } = createFakeRewardedAds(() => options.adMode ?? 'reward');
  const { restore } = createFakeBilling(() => options.billingMode ?? 'nothingPurchased');
  let idCount = 0;
  let seedCount = 0;
  return {
    storage: createStorage(options),
    rewardedAds: { load: jest.fn(load), show: jest.fn(show), requestTracking: jest.fn(requestTracking) },
    billing: { restore: jest.fn(restore) },
    sharing: {
      shareText: createAsyncMock(),
      shareImage: createAsyncMock(),
      shareJson: createAsyncMock(),
      deleteFiles: createAsyncMock(),
    },
    filePicker: { pickFile: jest.fn().mockResolvedValue(null), deleteFiles: createAsyncMock() },
    snapshotFile: createSnapshotFile(options.snapshotText ?? null),
    random: { createId: () => `id-${++idCount}`, createSeed: jest.fn(() => ++seedCount) },
    device: {
      playHaptic: jest.fn(),
      acquireWakeLock: jest.fn(() => jest.fn()),
      readClipboardText: jest.fn().mockResolvedValue(''),
      setColorScheme: jest.fn(),
      setAccessibilityFocus: jest.fn(),
    },
  };
}
