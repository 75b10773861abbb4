import { buildHistoryEntry } from '../builders';
import { buildRatedRoster, NEXT_BEST_TEAMS, renderRoster } from '../scenarios';
import { getHistoryTeams, getResultTeams, queryButton } from '../screenQueries';
import { pressButtons, pressCheckbox } from '../userActions';

const REOPEN_LABEL = 'Open the latest teams';

const renderConfirmedRoster = (teams = NEXT_BEST_TEAMS, confirmedAt = new Date()) =>
  renderRoster(
    buildRatedRoster({ history: [buildHistoryEntry('latest', teams, confirmedAt.toISOString())] }),
  );

test('the latest split reopens with its confirmed teams', async () => {
  await renderConfirmedRoster();

  await pressButtons('History', REOPEN_LABEL);

  expect(getResultTeams()).toEqual(NEXT_BEST_TEAMS);
});

test('confirming a reopened split adds a late arrival to its entry', async () => {
  await renderConfirmedRoster();
  await pressCheckbox('Ueda is here');

  await pressButtons('History', REOPEN_LABEL, 'Confirm');

  await pressButtons('Back', 'History');
  expect(getHistoryTeams()).toEqual(['Abe, Sato', 'Ito, Mori, Ueda']);
});

test.each([
  ['one of its members was deleted', [['Abe'], ['Deleted']], []],
  ['a member repeats in it', [['Abe'], ['Abe']], []],
  ['too few are present for its teams', NEXT_BEST_TEAMS, ['Clear all']],
])('a split cannot be reopened when %s', async (_condition, teams, buttonNames) => {
  await renderConfirmedRoster(teams);

  await pressButtons(...buttonNames, 'History');

  expect(queryButton(REOPEN_LABEL)).toBeNull();
});

test('a split from the day before cannot be reopened', async () => {
  await renderConfirmedRoster(NEXT_BEST_TEAMS, new Date(2027, 0, 11, 20));

  await pressButtons('History');

  expect(queryButton(REOPEN_LABEL)).toBeNull();
});
