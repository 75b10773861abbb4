import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { buildRatedRoster, renderResult, renderRoster, renderSplitSettings } from '../scenarios';
import { getButton } from '../screenQueries';
import { pressButton, pressButtons, pressCheckbox } from '../userActions';

test('"Share text" stays usable when the share promise never settles', async () => {
  const { sharing } = await renderResult(buildRatedRoster());
  sharing.shareText.mockReturnValue(new Promise(() => undefined));

  await pressButton('Share text');

  expect(getButton('Share text')).toBeEnabled();
});

test('opening a sheet from the search hides the keyboard', async () => {
  await renderRoster(buildRatedRoster());
  await pressButton('Search');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton('Edit Sato');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('a screen reader', () => {
  test.each([
    ['sheet', [], 'Edit Sato'],
    ['dialog', ['Edit Sato'], 'Delete'],
  ])('moves its focus into a %s that opens', async (_kind, earlierButtonNames, buttonName) => {
    const { device } = await renderRoster(buildRatedRoster());
    await pressButtons(...earlierButtonNames);
    device.setAccessibilityFocus.mockClear();

    await pressButton(buttonName);

    expect(device.setAccessibilityFocus).toHaveBeenCalledTimes(1);
  });

  test('cannot reach the screen under a sheet', async () => {
    await renderSplitSettings(buildRatedRoster());

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test.each([
    ['a result', ['Split teams', 'Split'], 'Teams are ready: 4 people · 2 teams'],
    ['a field error', ['Add', 'Save'], 'Enter a name.'],
  ])('announces %s', async (_event, buttonNames, expectedAnnouncement) => {
    const announceMessage = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await renderRoster(buildRatedRoster());

    await pressButtons(...buttonNames);

    expect(announceMessage).toHaveBeenLastCalledWith(expectedAnnouncement);
  });
});

test.each([
  ['an attendance toggle', 'selection', renderRoster, () => pressCheckbox('Ueda is here')],
  ['a split', 'impact', renderSplitSettings, () => pressButton('Split')],
])('%s plays the %s haptic', async (_action, expectedEffect, renderScreen, performAction) => {
  const { device } = await renderScreen(buildRatedRoster());

  await performAction();

  expect(device.playHaptic.mock.calls.flat()).toEqual([expectedEffect]);
});

test("Confirm plays the success haptic after the split's", async () => {
  const { device } = await renderResult(buildRatedRoster());

  await pressButton('Confirm');

  expect(device.playHaptic.mock.calls.flat()).toEqual(['impact', 'success']);
});
