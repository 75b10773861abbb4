import { registerDevMenuItems } from 'expo-dev-client';

import { useDevState } from './devState';
import { BILLING_MODES } from './fakes/billing';
import { AD_MODES } from './fakes/rewardedAds';

/** Adds the options to the development build's menu, which opens when the phone is shaken. */
export function registerDevMenu(): void {
  const items = [
    { name: 'Add sample rosters', callback: () => useDevState.setState({ isStoringSamples: true }) },
    ...AD_MODES.map((adMode) => ({
      name: `Ad: ${adMode}`,
      callback: () => useDevState.setState({ adMode }),
    })),
    ...BILLING_MODES.map((billingMode) => ({
      name: `Billing: ${billingMode}`,
      callback: () => useDevState.setState({ billingMode }),
    })),
  ];
  void registerDevMenuItems(items.map((item) => ({ ...item, shouldCollapse: true })));
}
