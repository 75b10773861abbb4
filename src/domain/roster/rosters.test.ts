import { buildRoster } from '../../../test/builders';
import { createRoster, sortByLastUsed } from './rosters';

test.each([
  ['teams', 2],
  ['perTeam', 5],
])('a new roster in %s mode has splitValue %i', (splitMode, expectedValue) => {
  const identity = { id: 'futsal', createdAt: '2027-01-05T10:00:00.000Z' };

  expect(createRoster(identity, 'Futsal', splitMode).splitValue).toBe(expectedValue);
});

test('rosters sort by last use, newest first, then by name', () => {
  const rosters = [
    buildRoster([], { name: 'Chess', lastUsedAt: '2027-01-05T10:00:00.000Z' }),
    buildRoster([], { name: 'Basketball', lastUsedAt: '2027-01-05T10:00:00.000Z' }),
    buildRoster([], { name: 'Futsal', lastUsedAt: '2027-01-06T10:00:00.000Z' }),
  ];

  expect(sortByLastUsed(rosters).map((roster) => roster.name)).toEqual(['Futsal', 'Basketball', 'Chess']);
});
