import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
};

export type RewardedAds = {
  load: () => Promise<void>;
  show: () => Promise<{ rewarded: boolean }>;
  requestTracking: () => Promise<'granted' | 'denied'>;
};

export type Billing = { restore: () => Promise<{ purchasedPro: boolean }> };

export type HostView = ComponentRef<typeof View>;

/** Each `share` method opens the system share sheet. It also resolves on cancel, and rejects on a failure. */
export type Sharing = {
  shareText: (text: string) => Promise<void>;
  /** Captures `view` as a PNG at the device's pixel ratio. */
  shareImage: (fileName: string, view: HostView) => Promise<void>;
  shareJson: (fileName: string, json: string) => Promise<void>;
  /** Deletes the files that sharing wrote. */
  deleteFiles: () => Promise<void>;
};

type PickedFile = { byteCount: number; readText: () => Promise<string> };

export type FilePicker = {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the app's copies of picked files. */
  deleteFiles: () => Promise<void>;
};

/** One private file, outside the database and cloud backups. */
export type SnapshotFile = {
  /** Resolves to null when there is no snapshot. */
  readText: () => Promise<string | null>;
  /** Replaces the snapshot atomically. */
  writeText: (text: string) => Promise<void>;
  deleteFiles: () => Promise<void>;
};

export type RandomSource = {
  createId: () => string;
  /** Returns an unsigned 32-bit integer. */
  createSeed: () => number;
};

export type HapticEffect = 'selection' | 'impact' | 'success';

export type Device = {
  playHaptic: (effect: HapticEffect) => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  setAccessibilityFocus: (view: HostView) => void;
  readClipboardText: () => Promise<string>;
  /** Sets the appearance of system UI: the keyboard, the share sheet and the navigation bar. */
  setColorScheme: (colorScheme: 'system' | 'light' | 'dark') => void;
};

export type Services = {
  storage: KeyValueStorage;
  rewardedAds: RewardedAds;
  billing: Billing;
  sharing: Sharing;
  filePicker: FilePicker;
  snapshotFile: SnapshotFile;
  random: RandomSource;
  device: Device;
};
