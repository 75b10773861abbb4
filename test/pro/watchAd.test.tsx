import { screen } from '@testing-library/react-native';

import { deferNextCall } from '../deviceEvents';
import { advanceTime, renderApp, restartApp } from '../renderApp';
import { getAlertTexts, getButton } from '../screenQueries';
import { pressButton, pressButtons } from '../userActions';

const AD_LOAD_TIMEOUT_MS = 10_000;

async function renderUnlockSheet(options = {}) {
  const services = await renderApp(options);
  await pressButton('Unlock pro');
  return services;
}

async function renderLoadingAd() {
  const { rewardedAds } = await renderUnlockSheet();
  const finishLoad = deferNextCall(rewardedAds.load);
  await pressButton('Watch ad');
  return { rewardedAds, finishLoad };
}

async function renderPlayingAd() {
  const { rewardedAds } = await renderUnlockSheet();
  const finishAd = deferNextCall(rewardedAds.show);
  await pressButton('Watch ad');
  return { rewardedAds, finishAd };
}

test('nothing calls the ad service before "Watch ad"', async () => {
  const { rewardedAds } = await renderUnlockSheet();

  for (const method of Object.values(rewardedAds)) expect(method).not.toHaveBeenCalled();
});

describe('loading', () => {
  test('shows a busy button until the timeout', async () => {
    await renderLoadingAd();

    await advanceTime(AD_LOAD_TIMEOUT_MS - 1000);

    expect(getButton('Loading ad…')).toBeBusy();
  });

  test('times out after 10 seconds', async () => {
    await renderLoadingAd();

    await advanceTime(AD_LOAD_TIMEOUT_MS);

    expect(getAlertTexts()).toEqual(['Ad unavailable, try later']);
  });

  test.each([
    ['the timeout', () => advanceTime(AD_LOAD_TIMEOUT_MS)],
    ['the sheet has closed', () => pressButton('Close')],
  ])('shows no ad that loads after %s', async (_event, abandonLoad) => {
    const { rewardedAds, finishLoad } = await renderLoadingAd();
    await abandonLoad();

    await finishLoad();

    expect(rewardedAds.show).not.toHaveBeenCalled();
  });

  test('can be tried again after a timeout', async () => {
    await renderLoadingAd();
    await advanceTime(AD_LOAD_TIMEOUT_MS);

    await pressButton('Watch ad');

    expect(screen.getByText('It is yours until tomorrow, 19:05.')).toBeOnTheScreen();
    expect(getAlertTexts()).toEqual([]);
  });
});

describe('one request at a time', () => {
  test('a reopened sheet waits for the load that is running', async () => {
    const { rewardedAds, finishLoad } = await renderLoadingAd();
    await pressButtons('Close', 'Unlock pro', 'Watch ad');

    await finishLoad();

    expect(rewardedAds.load).toHaveBeenCalledTimes(1);
    expect(rewardedAds.show).toHaveBeenCalledTimes(1);
  });

  test('a reopened sheet loads nothing while an ad plays', async () => {
    const { rewardedAds } = await renderPlayingAd();

    await pressButtons('Close', 'Unlock pro', 'Watch ad');

    expect(rewardedAds.load).toHaveBeenCalledTimes(1);
  });
});

describe('the reward', () => {
  test('lasts 24 hours from the end of the ad', async () => {
    const { finishAd } = await renderPlayingAd();
    await advanceTime(60_000);

    await finishAd({ rewarded: true });

    expect(screen.getByText('It is yours until tomorrow, 19:06.')).toBeOnTheScreen();
  });

  test('is saved when the sheet closed during the ad', async () => {
    const { finishAd } = await renderPlayingAd();
    await pressButton('Close');

    await finishAd({ rewarded: true });

    expect(getButton('Pro until 19:05')).toBeOnTheScreen();
  });

  test('survives a restart', async () => {
    const services = await renderUnlockSheet();
    await pressButton('Watch ad');

    await restartApp(services);

    expect(getButton('Pro until 19:05')).toBeOnTheScreen();
  });

  test('is not given for an ad that was closed early', async () => {
    await renderUnlockSheet({ adMode: 'closedEarly' });

    await pressButton('Watch ad');

    expect(screen.getByText(/^The ad was closed early, so pro is still locked/)).toBeOnTheScreen();
    expect(getButton('Watch ad')).toBeEnabled();
  });

  test('is not given for an ad that fails to play', async () => {
    const { rewardedAds } = await renderUnlockSheet();
    rewardedAds.show.mockRejectedValue(new Error('Playback failed'));

    await pressButton('Watch ad');

    expect(getAlertTexts()).toEqual(['Ad unavailable, try later']);
    expect(getButton('Watch ad')).toBeEnabled();
  });
});

describe('the tracking prompt', () => {
  test('appears once, across restarts', async () => {
    const services = await renderUnlockSheet({ adMode: 'closedEarly' });
    await pressButtons('Watch ad', 'Watch ad');
    await restartApp(services);

    await pressButtons('Unlock pro', 'Watch ad');

    expect(services.rewardedAds.requestTracking).toHaveBeenCalledTimes(1);
  });

  test('is answered before the load and its timeout start', async () => {
    const { rewardedAds } = await renderUnlockSheet();
    deferNextCall(rewardedAds.requestTracking);
    await pressButton('Watch ad');

    await advanceTime(AD_LOAD_TIMEOUT_MS);

    expect(rewardedAds.load).not.toHaveBeenCalled();
    expect(getAlertTexts()).toEqual([]);
  });

  test.each([
    ['a refusal', () => Promise.resolve('denied')],
    ['a failure', () => Promise.reject(new Error('Prompt failed'))],
  ])('still serves the ad after %s', async (_outcome, requestTracking) => {
    const { rewardedAds } = await renderUnlockSheet();
    rewardedAds.requestTracking.mockImplementation(requestTracking);

    await pressButton('Watch ad');

    expect(screen.getByText('It is yours until tomorrow, 19:05.')).toBeOnTheScreen();
  });
});
