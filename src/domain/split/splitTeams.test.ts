import { countBy, meanBy, range } from 'es-toolkit';

import { buildRequest, generateRequest } from '../../../bench/split/requests';
import { isValidPartition, scoreSplit } from '../../../bench/split/scoreSplit';
import { getPartitionKey } from '../../../bench/split/partitions';
import { splitTeams } from './splitTeams';

const EIGHT_SKILLS = [5, 4, 4, 3, 3, 2, 2, 1];

const splitWithSeeds = (request, seedCount) =>
  range(seedCount).map((seed) => splitTeams({ ...request, seed }).teams);

describe('skill', () => {
  test('evens totals that the snake draft leaves uneven', () => {
    expect(splitTeams(buildRequest([5, 5, 4, 3, 2, 1])).teamSkillTotals).toEqual([10, 10]);
  });

  test('gives the smaller team the stronger members', () => {
    const { teams } = splitTeams(buildRequest([3, 3, 2, 2, 2]));

    expect(getPartitionKey(teams)).toBe('m0,m1|m2,m3,m4');
  });
});

describe('priorities', () => {
  test('together wins over apart', () => {
    const request = buildRequest([3, 3, 3, 3], {
      togetherGroups: [['m0', 'm1']],
      apartGroups: [['m0', 'm1']],
    });

    expect(splitTeams(request).warnings).toEqual([{ kind: 'apartUnmet', memberIds: ['m0', 'm1'] }]);
  });

  test('apart wins over tag spread', () => {
    const request = buildRequest([3, 3, 3, 3], {
      apartGroups: [
        ['m0', 'm2'],
        ['m1', 'm2'],
      ],
      memberIdsByTag: { keeper: ['m0', 'm1'] },
    });

    expect(splitTeams(request).warnings).toEqual([{ kind: 'tagUneven', tagId: 'keeper' }]);
  });

  test('tag spread wins over skill', () => {
    const request = buildRequest([5, 1, 4, 2], { memberIdsByTag: { keeper: ['m0', 'm1'] } });

    expect(getPartitionKey(splitTeams(request).teams)).toBe('m0,m3|m1,m2');
  });

  test('skill wins over repeated pairs', () => {
    const evenTeams = [
      ['m0', 'm1'],
      ['m2', 'm3'],
    ];
    const request = buildRequest([5, 1, 4, 2], { recentSplits: [evenTeams, evenTeams, evenTeams] });

    expect(getPartitionKey(splitTeams(request).teams)).toBe('m0,m1|m2,m3');
  });

  test('recent splits lower the mean count of repeated pairs', () => {
    const request = generateRequest(20, { teamCount: 4, recentSplitCount: 3 });
    const getMeanRepeatCount = (recentSplits) =>
      meanBy(
        splitWithSeeds({ ...request, recentSplits }, 20),
        (teams) => scoreSplit(request, teams).repeatedPairCount,
      );

    expect(getMeanRepeatCount(request.recentSplits)).toBeLessThan(getMeanRepeatCount([]));
  });
});

describe('together groups', () => {
  test('packs groups that fit only one way', () => {
    const togetherGroups = [
      ['m0', 'm1', 'm2'],
      ['m3', 'm4', 'm5'],
      ['m6', 'm7'],
      ['m8', 'm9'],
      ['m10', 'm11'],
    ];

    const { teams } = splitTeams(buildRequest(Array(12).fill(3), { togetherGroups }));

    expect(teams).toContainEqual(['m0', 'm1', 'm2', 'm3', 'm4', 'm5']);
  });

  test('does not count absent members', () => {
    const request = buildRequest([5, 5, 1, 1], { togetherGroups: [['m0', 'm1', 'absent']] });

    expect(getPartitionKey(splitTeams(request).teams)).toBe('m0,m1|m2,m3');
  });

  test('does not merge groups through an absent member', () => {
    const request = buildRequest([5, 5, 1, 1], {
      togetherGroups: [
        ['m0', 'absent'],
        ['absent', 'm1'],
      ],
    });

    expect(splitTeams(request).teamSkillTotals).toEqual([6, 6]);
  });

  test('splits the group that evens skill when not all can be packed', () => {
    const togetherGroups = [
      ['m0', 'm1'],
      ['m2', 'm3'],
      ['m4', 'm5'],
    ];

    const { warnings } = splitTeams(buildRequest([1, 1, 5, 5, 1, 1], { togetherGroups }));

    expect(warnings).toEqual([{ kind: 'togetherUnmet', memberIds: ['m2', 'm3'] }]);
  });

  test('warns of a group larger than a team', () => {
    const request = buildRequest([3, 3, 3, 3], { togetherGroups: [['m0', 'm1', 'm2']] });

    expect(splitTeams(request).warnings).toEqual([{ kind: 'togetherUnmet', memberIds: ['m0', 'm1', 'm2'] }]);
  });
});

describe('variety', () => {
  test('200 seeds reach all seven even splits', () => {
    const keys = splitWithSeeds(buildRequest(EIGHT_SKILLS), 200).map(getPartitionKey);

    expect(new Set(keys).size).toBe(7);
  });

  test.each([
    ['the top member', (team) => team.includes('m0')],
    ['the extra member', (team) => team.length === 3],
  ])('each of three team letters gets %s in at least a quarter of seeds', (_subject, hasSubject) => {
    const splits = splitWithSeeds(buildRequest([5, 4, 4, 3, 2, 2, 1], { teamCount: 3 }), 400);

    const counts = countBy(splits, (teams) => teams.findIndex(hasSubject));

    expect(Math.min(counts[0], counts[1], counts[2])).toBeGreaterThanOrEqual(100);
  });
});

describe('limits', () => {
  test.each([
    ['2 teams with history', { teamCount: 2, recentSplitCount: 3 }],
    ['500 teams with history', { teamCount: 500, recentSplitCount: 3 }],
    ['1,000 teams', { teamCount: 1000 }],
  ])('splits 1,000 members into %s', (_description, shape) => {
    const request = generateRequest(1000, shape);

    expect(isValidPartition(request, splitTeams(request).teams)).toBe(true);
  });

  test('meets 100 groups of 10 beside 50 spread tags', () => {
    const request = generateRequest(1000, { teamCount: 50, tagCount: 50, groupCount: 50, groupSize: 10 });

    expect(scoreSplit(request, splitTeams(request).teams)).toMatchObject({
      togetherViolationCount: 0,
      apartViolationCount: 0,
    });
  });

  test('rejects more teams than members', () => {
    expect(() => splitTeams(buildRequest([3, 3], { teamCount: 3 }))).toThrow(
      'teamCount must be an integer from 1 to 2, received 3',
    );
  });
});
