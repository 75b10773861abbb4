import { create } from 'zustand';

import { BILLING_MODES, type BillingMode } from './fakes/billing';
import { AD_MODES, type AdMode } from './fakes/rewardedAds';

type DevState = {
  adMode: AdMode;
  billingMode: BillingMode;
  /** While true, the app is unmounted and the sample rosters are being stored. */
  isStoringSamples: boolean;
  /** Set while the stand-in ad is on screen. */
  closeAd: (() => void) | null;
};

export const useDevState = create<DevState>(() => ({
  adMode: AD_MODES[0],
  billingMode: BILLING_MODES[0],
  isStoringSamples: false,
  closeAd: null,
}));
