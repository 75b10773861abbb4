import { range } from 'es-toolkit';

import { getPartitionKey } from '../../../bench/split/partitions';
import { buildRequest } from '../../../bench/split/requests';
import { splitTeams } from './splitTeams';

const previousTeams = [
  ['m0', 'm1'],
  ['m2', 'm3'],
];

test('never returns the previous teams relabelled', () => {
  const keys = range(50).map((seed) =>
    getPartitionKey(splitTeams(buildRequest([3, 3, 3, 3], { previousTeams, seed })).teams),
  );

  expect(new Set(keys)).toEqual(new Set(['m0,m2|m1,m3', 'm0,m3|m1,m2']));
});

test('does not warn when another split is as even', () => {
  expect(splitTeams(buildRequest([5, 1, 5, 1], { previousTeams })).warnings).toEqual([]);
});

test('returns the next best split when no other is as even', () => {
  expect(getPartitionKey(splitTeams(buildRequest([5, 1, 4, 2], { previousTeams })).teams)).toBe(
    'm0,m3|m1,m2',
  );
});

test('warns when no other split is as even', () => {
  expect(splitTeams(buildRequest([5, 1, 4, 2], { previousTeams })).warnings).toEqual([
    { kind: 'redoLessEven' },
  ]);
});

test('keeps the teams when every other split breaks a met rule', () => {
  const request = buildRequest([3, 3, 3, 3], { previousTeams, togetherGroups: [['m0', 'm1']] });

  expect(splitTeams(request)).toMatchObject({ teams: previousTeams, warnings: [{ kind: 'redoUnchanged' }] });
});

test('keeps the teams when each has one member', () => {
  const request = buildRequest([5, 1], { previousTeams: [['m1'], ['m0']] });

  expect(splitTeams(request)).toMatchObject({
    teams: [['m1'], ['m0']],
    warnings: [{ kind: 'redoUnchanged' }],
  });
});

test('meets a rule that a manual swap broke, without calling the larger gap less even', () => {
  const request = buildRequest([5, 1, 5, 1], { previousTeams, togetherGroups: [['m0', 'm2']] });

  expect(splitTeams(request).warnings).toEqual([]);
});

test('keeps an apart pair apart after a manual swap put it above a together group', () => {
  const request = buildRequest([3, 3, 3, 3], {
    previousTeams,
    togetherGroups: [['m0', 'm2']],
    apartGroups: [['m0', 'm2']],
  });

  expect(getPartitionKey(splitTeams(request).teams)).toBe('m0,m3|m1,m2');
});

test('ignores previous teams that lack a present member', () => {
  const request = buildRequest([5, 4, 3, 2, 1]);

  expect(splitTeams({ ...request, previousTeams })).toEqual(splitTeams(request));
});
