import { withTimeout } from 'es-toolkit';

import { grantAdReward } from '@/domain/entitlement';

import type { PreferenceActions } from './preferenceActions';
import type { StoreDependencies } from './state';

const AD_LOAD_TIMEOUT_MS = 10_000;

export type AdOutcome = 'rewarded' | 'closedEarly' | 'unavailable' | 'cancelled';
export type PurchaseOutcome = 'restored' | 'nothingPurchased' | 'restoreFailed';

export function createUnlockActions(
  { getState, services: { rewardedAds, billing } }: StoreDependencies,
  { updateSettings, updateEntitlement }: PreferenceActions,
) {
  let pendingAdLoad: Promise<void> | null = null;
  let isAdShowing = false;

  async function loadAd(): Promise<void> {
    try {
      if (!getState().settings.hasRequestedTracking) {
        updateSettings({ hasRequestedTracking: true });
        // After a refusal or a failed prompt, the adapter serves a non-personalized ad.
        await rewardedAds.requestTracking().catch(() => 'denied');
      }
      await withTimeout(() => rewardedAds.load(), AD_LOAD_TIMEOUT_MS);
    } finally {
      pendingAdLoad = null;
    }
  }

  /**
   * Runs one ad request at a time: a call during a load waits for that load. No ad is shown once
   * `isCancelled` returns true, but the reward of an ad that has started is always saved.
   */
  async function watchAd(isCancelled: () => boolean): Promise<AdOutcome> {
    try {
      if (isAdShowing) return 'cancelled';
      pendingAdLoad ??= loadAd();
      await pendingAdLoad;
      return isCancelled() ? 'cancelled' : await showAd();
    } catch {
      return 'unavailable';
    }
  }

  async function showAd(): Promise<AdOutcome> {
    if (isAdShowing) return 'cancelled';
    isAdShowing = true;
    try {
      const { rewarded } = await rewardedAds.show();
      if (!rewarded) return 'closedEarly';
      updateEntitlement(grantAdReward(getState().entitlement, Date.now()));
      return 'rewarded';
    } finally {
      isAdShowing = false;
    }
  }

  async function restorePurchase(): Promise<PurchaseOutcome> {
    try {
      const { purchasedPro } = await billing.restore();
      if (!purchasedPro) return 'nothingPurchased';
      updateEntitlement({ purchasedPro });
      return 'restored';
    } catch {
      return 'restoreFailed';
    }
  }

  return { watchAd, restorePurchase };
}
