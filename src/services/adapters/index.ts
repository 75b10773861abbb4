import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/types';

import { billing } from './billing';
import { device } from './device';
import { filePicker } from './filePicker';
import { random } from './random';
import { rewardedAds } from './rewardedAds';
import { sharing } from './sharing';
import { snapshotFile } from './snapshotFile';

export const productionServices: Services = {
  storage: AsyncStorage,
  rewardedAds,
  billing,
  sharing,
  filePicker,
  snapshotFile,
  random,
  device,
};
