import { buildHistoryEntry, buildMember, buildMembers, buildRoster } from '../../../test/builders';
import { createHistoryTeams, isSplitConfirmed, saveHistoryEntry } from './history';

const TEAMS = [['P1'], ['P2']];
const SWAPPED_TEAMS = [['P2'], ['P1']];
const CONFIRMED_AT = '2027-01-05T10:00:00.000Z';
const roster = buildRoster(buildMembers(2), { history: [buildHistoryEntry('first', TEAMS, CONFIRMED_AT)] });

test('a history team copies its style and the names of its members', () => {
  const styledRoster = buildRoster([buildMember('Sato', { id: 'member-1' })], {
    teamStyles: [{ name: 'Lions', colorIndex: 5 }],
  });

  expect(createHistoryTeams(styledRoster, [['member-1']])).toEqual([
    { name: 'Lions', colorIndex: 5, memberIds: ['member-1'], memberNames: ['Sato'] },
  ]);
});

test('a new entry comes first, even when the clock went backwards', () => {
  const { history } = saveHistoryEntry(
    roster,
    buildHistoryEntry('second', TEAMS, '2020-01-01T00:00:00.000Z'),
  );

  expect(history.map((entry) => entry.id)).toEqual(['second', 'first']);
});

test('saving an entry again replaces its teams and keeps its time', () => {
  const { history } = saveHistoryEntry(
    roster,
    buildHistoryEntry('first', SWAPPED_TEAMS, '2027-02-01T00:00:00.000Z'),
  );

  expect(history).toEqual([buildHistoryEntry('first', SWAPPED_TEAMS, CONFIRMED_AT)]);
});

test('a split is confirmed while its entry holds the same teams', () => {
  expect(isSplitConfirmed(roster, 'first', TEAMS)).toBe(true);
});

test('a swap makes a split unconfirmed', () => {
  expect(isSplitConfirmed(roster, 'first', SWAPPED_TEAMS)).toBe(false);
});

test('renaming a team makes a split unconfirmed', () => {
  expect(
    isSplitConfirmed({ ...roster, teamStyles: [{ name: 'Lions', colorIndex: 0 }] }, 'first', TEAMS),
  ).toBe(false);
});
