import { buildRoster } from '../../../test/builders';
import { getTeamLetter, getTeamStyle, setTeamStyle } from './teamStyles';

const getColorIndexes = (roster, teamIndexes) =>
  teamIndexes.map((index) => getTeamStyle(roster, index).colorIndex);

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [27, 'AB'],
  [701, 'ZZ'],
  [702, 'AAA'],
])('team index %i has the letter %s', (teamIndex, expectedLetter) => {
  expect(getTeamLetter(teamIndex)).toBe(expectedLetter);
});

test('default colours repeat after eight teams', () => {
  expect(getColorIndexes(buildRoster(), [0, 7, 8])).toEqual([0, 7, 0]);
});

test('taking the colour of another team exchanges the two colours', () => {
  const roster = setTeamStyle(buildRoster(), 0, { name: null, colorIndex: 2 });

  expect(getColorIndexes(roster, [0, 1, 2])).toEqual([2, 1, 0]);
});

test('a colour exchange stays within its cycle of eight teams', () => {
  const roster = setTeamStyle(buildRoster(), 8, { name: null, colorIndex: 2 });

  expect(getColorIndexes(roster, [0, 2, 8, 10])).toEqual([0, 2, 2, 0]);
});

test('a colour exchange keeps the name of the other team', () => {
  const roster = buildRoster([], { teamStyles: [{ name: 'Lions', colorIndex: 0 }] });

  expect(setTeamStyle(roster, 1, { name: null, colorIndex: 0 }).teamStyles[0]).toEqual({
    name: 'Lions',
    colorIndex: 1,
  });
});
