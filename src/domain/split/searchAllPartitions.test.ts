import { buildRequest } from '../../../bench/split/requests';
import { scoreSplit } from '../../../bench/split/scoreSplit';
import { splitTeams } from './splitTeams';

test('a small roster whose together groups cannot all be met gets the best possible split', () => {
  // With this seed, the tabu search alone ends at a skill gap of 6.
  const request = buildRequest([4, 2, 1, 4, 5, 1, 5, 2, 1, 4], {
    teamCount: 4,
    togetherGroups: [
      ['m1', 'm2'],
      ['m0', 'm3', 'm2'],
    ],
    apartGroups: [
      ['m9', 'm6', 'm7', 'm8'],
      ['m1', 'm2', 'm9', 'm0'],
      ['m5', 'm3', 'm8', 'm9'],
    ],
    seed: 276,
  });

  expect(scoreSplit(request, splitTeams(request).teams)).toMatchObject({
    togetherViolationCount: 1,
    apartViolationCount: 1,
    skillGap: 5,
  });
});
