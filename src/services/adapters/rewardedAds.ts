import { requestTrackingPermissionsAsync } from 'expo-tracking-transparency';

import type { RewardedAds } from '@/services/types';

/** No ad network is integrated, so no ad loads and no reward is granted. See docs/release.md. */
export const rewardedAds: RewardedAds = {
  load: () => Promise.reject(new Error('RewardedAds.load: no ad network is configured')),
  show: () => Promise.reject(new Error('RewardedAds.show: no ad is loaded')),
  requestTracking: async () => ((await requestTrackingPermissionsAsync()).granted ? 'granted' : 'denied'),
};
