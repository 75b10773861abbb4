import { buildHistoryEntry, buildMembersWithSkills, buildRoster } from '../../../test/builders';
import { formatShareText, getHistoryDisplayTeams, getResultDisplayTeams } from './displayTeams';

const roster = buildRoster(buildMembersWithSkills([1, 4, 5]));
const result = { teams: [['P1', 'P2'], ['P3']], teamSkillTotals: [5, 5], warnings: [] };

test('visible skill has levels and totals', () => {
  const [team] = getResultDisplayTeams(roster, result, true);

  expect(team).toMatchObject({ skillTotal: 5, members: [{ skill: 1 }, { skill: 4 }] });
});

test('hidden skill is absent from the display data', () => {
  const [team] = getResultDisplayTeams(roster, result, false);

  expect(team).toMatchObject({ skillTotal: null, members: [{ skill: null }, { skill: null }] });
});

test('a history team has its stored names and no skill', () => {
  const [team] = getHistoryDisplayTeams(buildHistoryEntry('entry', [['Sato']]));

  expect(team).toMatchObject({ skillTotal: null, members: [{ name: 'Sato', skill: null }] });
});

test('share text has one line for each team and no skill, even when skill is visible', () => {
  const teams = getResultDisplayTeams(roster, result, true);

  expect(formatShareText(teams, (team) => ['Team A', 'Lions'][team.teamIndex])).toBe(
    '【Team A】P1, P2\n【Lions】P3',
  );
});
