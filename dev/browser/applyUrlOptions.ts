import { useDevState } from '../devState';
import { BILLING_MODES } from '../fakes/billing';
import { AD_MODES } from '../fakes/rewardedAds';

/** Reads the options from a query such as `?samples&ad=failToLoad&billing=purchased`. */
export function applyUrlOptions(): void {
  const query = new URLSearchParams(window.location.search);
  useDevState.setState((defaults) => ({
    adMode: AD_MODES.find((mode) => mode === query.get('ad')) ?? defaults.adMode,
    billingMode: BILLING_MODES.find((mode) => mode === query.get('billing')) ?? defaults.billingMode,
    isStoringSamples: query.has('samples'),
  }));
}
