import { useEffect } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { productionServices } from '@/services/adapters';
import type { Services } from '@/services/types';

import { applyUrlOptions } from './browser/applyUrlOptions';
import { browserServices } from './browser/services';
import { useDevState } from './devState';
import { createFakeBilling } from './fakes/billing';
import { createFakeRewardedAds } from './fakes/rewardedAds';
import { registerDevMenu } from './registerDevMenu';
import { storeSampleRosters } from './sampleRosters';
import { playStandInAd, StandInAd } from './StandInAd';

const isBrowser = Platform.OS === 'web';

if (isBrowser) applyUrlOptions();
else registerDevMenu();

const services: Services = {
  ...productionServices,
  ...(isBrowser && browserServices),
  rewardedAds: createFakeRewardedAds(() => useDevState.getState().adMode, playStandInAd),
  billing: createFakeBilling(() => useDevState.getState().billingMode),
};

export function DevApp() {
  const isStoringSamples = useDevState((state) => state.isStoringSamples);
  useEffect(() => {
    if (!isStoringSamples) return;
    void storeSampleRosters(services.storage).then(() => useDevState.setState({ isStoringSamples: false }));
  }, [isStoringSamples]);

  if (isStoringSamples) return null;
  return (
    <>
      <App services={services} />
      <StandInAd />
    </>
  );
}
