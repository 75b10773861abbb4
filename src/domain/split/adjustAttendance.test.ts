import { range } from 'es-toolkit';

import { buildRequest } from '../../../bench/split/requests';
import { adjustAttendance } from './adjustAttendance';

const twoPairs = [
  ['m0', 'm1'],
  ['m2', 'm3'],
];

describe('an arrival', () => {
  test('joins the smaller team even when it is the stronger', () => {
    const { teams } = adjustAttendance(buildRequest([1, 1, 5, 5]), [['m0', 'm1'], ['m2']]);

    expect(teams).toEqual(twoPairs);
  });

  test('joins the weaker of two teams of one size', () => {
    const { arrivals } = adjustAttendance(buildRequest([5, 5, 1, 1, 3]), twoPairs);

    expect(arrivals).toEqual([{ memberId: 'm4', teamIndex: 1 }]);
  });

  test('joins a together partner before evening skill', () => {
    const criteria = buildRequest([5, 5, 1, 1, 3], { togetherGroups: [['m0', 'm4']] });

    expect(adjustAttendance(criteria, twoPairs).arrivals).toEqual([{ memberId: 'm4', teamIndex: 0 }]);
  });

  test('avoids a recent teammate when skill ties', () => {
    const criteria = buildRequest([3, 3, 3, 3, 3], { recentSplits: [[['m0', 'm4']]] });

    expect(adjustAttendance(criteria, twoPairs).arrivals).toEqual([{ memberId: 'm4', teamIndex: 1 }]);
  });

  test('raises a warning instead of moving someone to meet a rule', () => {
    const criteria = buildRequest([3, 3, 3, 3], { apartGroups: [['m2', 'm3']] });

    expect(adjustAttendance(criteria, [['m0', 'm1'], ['m2']])).toMatchObject({
      transfers: [],
      warnings: [{ kind: 'apartUnmet', memberIds: ['m2', 'm3'] }],
    });
  });
});

describe('a departure', () => {
  test('moves nobody while sizes stay within one', () => {
    const { teams } = adjustAttendance(buildRequest([5, 5, 1]), twoPairs);

    expect(teams).toEqual([['m0', 'm1'], ['m2']]);
  });

  test('transfers the one member who evens skill best', () => {
    const { transfers } = adjustAttendance(buildRequest([5, 3, 1, 3]), [
      ['m0', 'm1', 'm2'],
      ['m3', 'departed'],
    ]);

    expect(transfers).toEqual([{ memberId: 'm1', teamIndex: 1 }]);
  });

  test('is offset by an arrival before any transfer', () => {
    const adjustment = adjustAttendance(buildRequest([3, 3, 3, 3, 3]), [
      ['m0', 'm1', 'm2'],
      ['m3', 'departed'],
    ]);

    expect(adjustment).toMatchObject({ arrivals: [{ memberId: 'm4', teamIndex: 1 }], transfers: [] });
  });

  test('of a whole team leaves the totals even', () => {
    const criteria = buildRequest(range(100).map((index) => 1 + (index % 5)));
    const teams = [criteria.members.map(({ id }) => id), ['departed']];

    expect(adjustAttendance(criteria, teams).teamSkillTotals).toEqual([150, 150]);
  });

  test('of a whole team of 500 transfers half of the other', () => {
    const teams = [range(500), range(500, 1000)].map((indexes) => indexes.map((index) => `m${index}`));

    expect(adjustAttendance(buildRequest(Array(500).fill(3)), teams).transfers).toHaveLength(250);
  });
});
