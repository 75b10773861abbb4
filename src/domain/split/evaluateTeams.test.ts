import { buildRequest } from '../../../bench/split/requests';
import { evaluateTeams } from './evaluateTeams';

const teams = [
  ['m5', 'm3', 'm4'],
  ['m2', 'm0', 'm1'],
];

const evaluateWithRules = (rules) => evaluateTeams(buildRequest([1, 2, 3, 4, 5, 5], rules), teams);

test('puts each team in roster order and keeps the team order', () => {
  expect(evaluateWithRules({}).teams).toEqual([
    ['m3', 'm4', 'm5'],
    ['m0', 'm1', 'm2'],
  ]);
});

test('totals the skill of each team', () => {
  expect(evaluateWithRules({}).teamSkillTotals).toEqual([14, 6]);
});

test('drops ids that are not members', () => {
  expect(evaluateTeams(buildRequest([3, 3]), [['m0', 'absent'], ['m1']]).teams).toEqual([['m0'], ['m1']]);
});

test('names the present members of a split together group', () => {
  const { warnings } = evaluateWithRules({ togetherGroups: [['m0', 'm3', 'absent']] });

  expect(warnings).toEqual([{ kind: 'togetherUnmet', memberIds: ['m0', 'm3'] }]);
});

test('names only the members of an apart group who share a team', () => {
  const { warnings } = evaluateWithRules({ apartGroups: [['m0', 'm1', 'm3']] });

  expect(warnings).toEqual([{ kind: 'apartUnmet', memberIds: ['m0', 'm1'] }]);
});

test('warns of a tag only when its counts differ by more than one', () => {
  const { warnings } = evaluateWithRules({
    memberIdsByTag: { keeper: ['m0', 'm1'], junior: ['m0', 'm1', 'm3'] },
  });

  expect(warnings).toEqual([{ kind: 'tagUneven', tagId: 'keeper' }]);
});

test('does not warn of repeated pairs', () => {
  expect(evaluateWithRules({ recentSplits: [teams] }).warnings).toEqual([]);
});
