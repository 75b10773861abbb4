import { buildDisplayTeams } from '../../../test/builders';
import { getImageLayout } from './imageLayout';

test('2 teams of 5 make an image 1080 px wide', () => {
  expect(getImageLayout(buildDisplayTeams(2, 5))).toMatchObject({ width: 540, pixelsPerUnit: 2 });
});

test.each([
  [2, 1],
  [9, 2],
  [30, 3],
  [120, 6],
])('%i teams of 4 use %i card columns', (teamCount, expectedColumnCount) => {
  expect(getImageLayout(buildDisplayTeams(teamCount, 4))?.cardColumnCount).toBe(expectedColumnCount);
});

test('30 teams of 4 with 30-character Japanese names use more columns', () => {
  expect(getImageLayout(buildDisplayTeams(30, 4, '森'.repeat(30)))?.cardColumnCount).toBe(5);
});

test('500 teams of 2 have no layout', () => {
  expect(getImageLayout(buildDisplayTeams(500, 2))).toBeNull();
});
