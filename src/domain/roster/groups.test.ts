import { buildGroup, buildMembers, buildRoster } from '../../../test/builders';
import { findGroupConflicts } from './groups';

const findConflicts = (...groups) => findGroupConflicts(buildRoster(buildMembers(4), { groups }));

test('a pair that is both together and apart is a conflict', () => {
  expect(
    findConflicts(buildGroup('together', ['P1', 'P2']), buildGroup('apart', ['P1', 'P2', 'P3'])),
  ).toEqual([['P1', 'P2']]);
});

test('an apart pair joined by overlapping together groups is a conflict', () => {
  const conflicts = findConflicts(
    buildGroup('together', ['P1', 'P2']),
    buildGroup('together', ['P2', 'P3']),
    buildGroup('apart', ['P1', 'P3']),
  );

  expect(conflicts).toEqual([['P1', 'P3']]);
});

test('groups that share only one member do not conflict', () => {
  expect(findConflicts(buildGroup('together', ['P1', 'P2']), buildGroup('apart', ['P2', 'P3']))).toEqual([]);
});
