import { range } from 'es-toolkit';

import { packGroups } from './packGroups';

const buildGroups = (sizes) =>
  sizes.map((size, groupIndex) => range(size).map((index) => `g${groupIndex}m${index}`));
const getTeamSizes = ({ groupsByTeam }) => groupsByTeam.map((groups) => groups.flat().length);

test('spreads groups over the teams that have spare capacity', () => {
  expect(getTeamSizes(packGroups(buildGroups([2, 2, 2]), [6, 6, 6]))).toEqual([2, 2, 2]);
});

test('fills every slot where spreading the groups fails', () => {
  expect(getTeamSizes(packGroups(buildGroups([5, 5, 4, 4, 3, 3, 3, 3]), [10, 10, 10]))).toEqual([10, 10, 10]);
});

test('puts the largest group in the smaller team when only that fits', () => {
  expect(getTeamSizes(packGroups(buildGroups([3, 2, 2]), [4, 3]))).toEqual([4, 3]);
});

test('keeps the smallest groups when not all fit', () => {
  expect(getTeamSizes(packGroups(buildGroups([4, 3, 3]), [5, 5]))).toEqual([3, 3]);
});

test('reports 100 pairs in teams of 5 as incomplete', () => {
  expect(packGroups(buildGroups(Array(100).fill(2)), Array(40).fill(5)).isComplete).toBe(false);
});
