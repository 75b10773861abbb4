import { fireEvent } from '@testing-library/react-native';

import { advanceTime } from '../renderApp';
import { buildRatedRoster, EVEN_TEAMS, renderResult, renderRoster, renderSplitSettings } from '../scenarios';
import { getButton, getHeadingTexts, getSortedTeams, getTeamSizes } from '../screenQueries';
import { pressButton } from '../userActions';

const TAP_EVENT = { nativeEvent: { pageX: 200, pageY: 760 } };

/** Taps one position twice. The second tap lands on the button that has appeared there. */
async function doubleTapButtons(firstName, secondName) {
  await fireEvent.press(getButton(firstName), TAP_EVENT);
  await advanceTime(150);
  await fireEvent.press(getButton(secondName), TAP_EVENT);
  await advanceTime();
}

test('a double tap on Delete does not answer its confirmation', async () => {
  await renderRoster(buildRatedRoster());
  await pressButton('Edit Sato');

  await doubleTapButtons('Delete', 'Delete');

  expect(getHeadingTexts()).toEqual(['Delete “Sato”?']);
});

test('a double tap on Split does not confirm the teams', async () => {
  await renderSplitSettings(buildRatedRoster());

  await doubleTapButtons('Split', 'Confirm');

  expect(getButton('Confirm')).toBeEnabled();
});

test('a double tap that closes a sheet over Result does not redo the teams', async () => {
  await renderResult(buildRatedRoster());
  await pressButton('Who is here');

  await doubleTapButtons('Done', 'Redo');

  expect(getSortedTeams()).toEqual(EVEN_TEAMS);
});

test('a double tap on the stepper counts twice', async () => {
  await renderSplitSettings(buildRatedRoster());

  await doubleTapButtons('More', 'More');

  await pressButton('Split');
  expect(getTeamSizes()).toEqual([1, 1, 1, 1]);
});
