import type { RewardedAds } from '@/services/types';

export const AD_MODES = ['reward', 'failToLoad', 'closedEarly'] as const;
export type AdMode = (typeof AD_MODES)[number];

/** `playAd` resolves when the ad closes. */
export function createFakeRewardedAds(getMode: () => AdMode, playAd = () => Promise.resolve()): RewardedAds {
  return {
    requestTracking: () => Promise.resolve('denied'),
    load: () =>
      getMode() === 'failToLoad' ? Promise.reject(new Error('Ad mode is failToLoad')) : Promise.resolve(),
    async show() {
      await playAd();
      return { rewarded: getMode() === 'reward' };
    },
  };
}
