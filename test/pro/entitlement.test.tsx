import { screen } from '@testing-library/react-native';

import { buildGroup, PURCHASED_PRO } from '../builders';
import { deferNextCall, mockAppState } from '../deviceEvents';
import { advanceTime, renderApp, restartApp } from '../renderApp';
import {
  AFTER_PRO_EXPIRY,
  buildRatedRoster,
  EVEN_TEAMS,
  EXPIRED_PRO,
  EXPIRING_PRO,
  NEXT_BEST_TEAMS,
  renderResult,
  renderSplitSettings,
} from '../scenarios';
import { getAlertTexts, getButton, getButtonHint, getHeadingTexts, getSortedTeams } from '../screenQueries';
import { pressButton, pressButtons } from '../userActions';

const MINUTE_MS = 60_000;
const RULES_IGNORED = 'Your pro rules are saved, but not used while pro is locked.';
const ROSTER_WITH_RULE = buildRatedRoster({ groups: [buildGroup('apart', ['Abe', 'Ito'])] });

describe('the header', () => {
  test.each([
    ['Unlock pro', 'on a fresh install', undefined],
    ['Unlock pro', 'after expiry', EXPIRED_PRO],
    ['Pro until 19:10', 'during a reward', EXPIRING_PRO],
    ['Pro (purchased)', 'after a purchase', PURCHASED_PRO],
    ['Pro (purchased)', 'after a purchase during a reward', { ...EXPIRING_PRO, ...PURCHASED_PRO }],
  ])('reads "%s" %s', async (expectedLabel, _state, entitlement) => {
    await renderApp({ entitlement });

    expect(getButton(expectedLabel)).toHaveTextContent(expectedLabel);
  });
});

describe('expiry', () => {
  test('updates the header while the app is open', async () => {
    await renderApp({ entitlement: EXPIRING_PRO });

    await advanceTime(5 * MINUTE_MS);

    expect(getButton('Unlock pro')).toBeOnTheScreen();
  });

  test('updates the header when the app returns to the foreground', async () => {
    const suspendAppUntil = mockAppState();
    await renderApp({ entitlement: EXPIRING_PRO });

    await suspendAppUntil(AFTER_PRO_EXPIRY);

    expect(getButton('Unlock pro')).toBeOnTheScreen();
  });

  test('locks an open Split settings sheet', async () => {
    await renderSplitSettings(ROSTER_WITH_RULE, { entitlement: EXPIRING_PRO });

    await advanceTime(5 * MINUTE_MS);

    expect(getButtonHint('Keep apart')).toBe('Locked. Opens the pro unlock.');
  });
});

describe('the clock cap', () => {
  test('is saved at launch, so that a later launch does not extend pro', async () => {
    const services = await renderApp({ entitlement: { proUntil: new Date(2027, 5, 1).toISOString() } });
    jest.setSystemTime(new Date(2027, 0, 13, 19, 6));

    await restartApp(services);

    expect(getButton('Unlock pro')).toBeOnTheScreen();
  });

  test('applies on Redo after the clock has gone backwards', async () => {
    await renderResult(ROSTER_WITH_RULE, { entitlement: EXPIRING_PRO });
    jest.setSystemTime(new Date(2027, 0, 2, 8, 30));

    await pressButton('Redo');

    await pressButtons('Back', 'Back', 'Pro until 08:30');
    expect(screen.getByText('It is yours until tomorrow, 08:30.')).toBeOnTheScreen();
  });
});

test.each(['Keep apart', 'Keep together', 'Tags to spread'])(
  'a locked "%s" opens the Unlock sheet',
  async (name) => {
    await renderSplitSettings(buildRatedRoster());

    await pressButton(name);

    expect(getHeadingTexts()).toEqual(['Unlock pro']);
  },
);

describe('saved rules after expiry', () => {
  test.each([
    ['Split settings', renderSplitSettings],
    ['Result', renderResult],
  ])('%s says that they are ignored and offers Unlock', async (_screenName, renderScreen) => {
    await renderScreen(ROSTER_WITH_RULE, { entitlement: EXPIRED_PRO });

    expect(getAlertTexts()).toEqual([RULES_IGNORED]);
    expect(getButton('Unlock pro')).toBeOnTheScreen();
  });

  test('a roster without rules gets no notice', async () => {
    await renderResult(buildRatedRoster(), { entitlement: EXPIRED_PRO });

    expect(getAlertTexts()).toEqual([]);
  });

  test('an oversized together group does not block Split', async () => {
    const groups = [buildGroup('together', ['Abe', 'Ito', 'Mori'])];

    await renderSplitSettings(buildRatedRoster({ groups }), { entitlement: EXPIRED_PRO });

    expect(getButton('Split')).toBeEnabled();
  });

  test('they apply again after the next ad', async () => {
    await renderSplitSettings(ROSTER_WITH_RULE, { entitlement: EXPIRED_PRO });
    await pressButtons('Unlock pro', 'Watch ad', 'Continue');

    await pressButton('Split');

    expect(getSortedTeams()).toEqual(NEXT_BEST_TEAMS);
  });

  test('an unlock from Result returns to the same teams and suggests Redo', async () => {
    await renderResult(ROSTER_WITH_RULE, { entitlement: EXPIRED_PRO });

    await pressButtons('Unlock pro', 'Watch ad', 'Continue');

    expect(getSortedTeams()).toEqual(EVEN_TEAMS);
    expect(getAlertTexts()).toEqual(['Pro is unlocked. Redo to use your rules.']);
  });

  test('Redo after an unlock from Result warns of an oversized together group', async () => {
    const groups = [buildGroup('together', ['Abe', 'Ito', 'Mori'])];
    await renderResult(buildRatedRoster({ groups }), { entitlement: EXPIRED_PRO });
    await pressButtons('Unlock pro', 'Watch ad', 'Continue');

    await pressButton('Redo');

    expect(getAlertTexts()).toContain('Some people set to stay together are on different teams.');
  });
});

describe('Restore purchase', () => {
  test.each([
    ['purchased', 'Your purchase is restored.'],
    ['nothingPurchased', 'No earlier purchase was found for this store account.'],
    ['failure', 'Could not reach the store. Check your connection and try again.'],
  ])('reports the outcome "%s"', async (billingMode, expectedMessage) => {
    await renderApp({ billingMode });

    await pressButtons('Unlock pro', 'Restore purchase');

    expect(getAlertTexts()).toEqual([expectedMessage]);
  });

  test.each([
    ['purchased', 'Unlock pro', 'Pro (purchased)', undefined],
    ['nothingPurchased', 'Unlock pro', 'Unlock pro', undefined],
    ['nothingPurchased', 'Pro until 19:10', 'Pro until 19:10', EXPIRING_PRO],
    ['failure', 'Pro until 19:10', 'Pro until 19:10', EXPIRING_PRO],
  ])(
    'with the outcome "%s", "%s" is "%s" after a restart',
    async (billingMode, label, expectedLabel, entitlement) => {
      const services = await renderApp({ billingMode, entitlement });
      await pressButtons(label, 'Restore purchase');

      await restartApp(services);

      expect(getButton(expectedLabel)).toBeOnTheScreen();
    },
  );

  test('a late "nothing purchased" does not revoke a restored purchase', async () => {
    const { billing } = await renderApp({ billingMode: 'purchased' });
    const finishFirstRestore = deferNextCall(billing.restore);
    await pressButtons('Unlock pro', 'Restore purchase', 'Close', 'Unlock pro', 'Restore purchase', 'Close');

    await finishFirstRestore({ purchasedPro: false });

    expect(getButton('Pro (purchased)')).toBeOnTheScreen();
  });
});
