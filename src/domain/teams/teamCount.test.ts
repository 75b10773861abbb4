import { buildRoster } from '../../../test/builders';
import { getTeamCount, getTeamSizes, setSplitMode } from './teamCount';

test.each([
  ['teams', 3, 7, 3],
  ['teams', 5, 3, 3],
  ['perTeam', 5, 12, 2],
  ['perTeam', 4, 10, 3],
  ['perTeam', 50, 2, 1],
])(
  '%s mode with value %i and %i present gives team count %i',
  (splitMode, splitValue, presentCount, expectedCount) => {
    expect(getTeamCount(buildRoster([], { splitMode, splitValue }), presentCount)).toBe(expectedCount);
  },
);

test('an uneven split lists the larger size first', () => {
  expect(getTeamSizes(34, 9)).toEqual([
    { size: 4, count: 7 },
    { size: 3, count: 2 },
  ]);
});

test('an even split has one size', () => {
  expect(getTeamSizes(10, 2)).toEqual([{ size: 5, count: 2 }]);
});

test('changing the mode resets the value to the default of that mode', () => {
  expect(setSplitMode(buildRoster([], { splitMode: 'perTeam', splitValue: 50 }), 'teams').splitValue).toBe(2);
});

test('selecting the current mode keeps the value', () => {
  expect(setSplitMode(buildRoster([], { splitValue: 4 }), 'teams').splitValue).toBe(4);
});
