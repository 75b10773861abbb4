import { buildDisplayTeams } from '../../../test/builders';
import { getCardSegments, getNameLayout } from './cardLayout';

jest.mock('react-native', () => ({ StyleSheet: { create: (styles) => styles } }));

/** The list area of a 390 × 844 phone. */
const PHONE_VIEWPORT = { width: 390, height: 577 };

test.each([
  [2, 5, 1],
  [3, 4, 2],
  [30, 4, 2],
])('%i teams of %i use %i name columns on a phone', (teamCount, teamSize, expectedColumnCount) => {
  expect(getNameLayout(buildDisplayTeams(teamCount, teamSize), PHONE_VIEWPORT).columnCount).toBe(
    expectedColumnCount,
  );
});

test('long names do not get the large single column', () => {
  expect(getNameLayout(buildDisplayTeams(2, 2, 'x'.repeat(30)), PHONE_VIEWPORT).columnCount).toBe(2);
});

test('rows stay 44 high when the teams overflow the screen', () => {
  expect(getNameLayout(buildDisplayTeams(30, 4), PHONE_VIEWPORT).rowHeight).toBe(44);
});

test('a large team is divided into list items', () => {
  expect(getCardSegments(buildDisplayTeams(1, 60)).map((segment) => segment.members.length)).toEqual([
    24, 24, 12,
  ]);
});
