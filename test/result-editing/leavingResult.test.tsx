import { buildRatedRoster, NEXT_BEST_TEAMS, renderResult } from '../scenarios';
import { getHeadingTexts, getSortedTeams } from '../screenQueries';
import { pressButtons } from '../userActions';

test.each([
  ['an untouched split', []],
  ['a Redo', ['Redo']],
  ['a confirmed swap', ['Ito', 'Sato', 'Confirm']],
])('Back leaves %s without a dialog', async (_state, buttonNames) => {
  await renderResult(buildRatedRoster());

  await pressButtons(...buttonNames, 'Back');

  expect(getHeadingTexts()).toEqual(['Futsal']);
});

test('Back asks before it discards an unconfirmed swap', async () => {
  await renderResult(buildRatedRoster());

  await pressButtons('Ito', 'Sato', 'Back');

  expect(getHeadingTexts()).toEqual(['Discard changes?']);
});

test('Cancel keeps the unconfirmed swap', async () => {
  await renderResult(buildRatedRoster());

  await pressButtons('Ito', 'Sato', 'Back', 'Cancel');

  expect(getSortedTeams()).toEqual(NEXT_BEST_TEAMS);
});
