import {
  buildGroup,
  buildMember,
  buildMembers,
  buildMembersWithSkills,
  buildRoster,
} from '../../../test/builders';
import { applyAttendance, hasAttendanceChanged, splitRoster, swapMembers } from './revisions';

const PARAMETERS = { seed: 1, historyEntryId: 'entry', usesProRules: true };

const revision = {
  ...PARAMETERS,
  teams: [['P1', 'P2'], ['P3']],
  teamSkillTotals: [6, 3],
  warnings: [],
  arrivals: [],
  transfers: [],
};

test('a split has two teams when departures take "People per team" down to one', () => {
  const roster = buildRoster(buildMembers(3), { splitMode: 'perTeam', splitValue: 5 });

  expect(splitRoster(roster, PARAMETERS).teams).toHaveLength(2);
});

test('Redo uses the current team count when it differs from the previous one', () => {
  const roster = buildRoster(buildMembers(3), { splitValue: 3 });

  expect(splitRoster(roster, PARAMETERS, revision).teams).toHaveLength(3);
});

test('a swap keeps each team in roster order', () => {
  expect(swapMembers(buildRoster(buildMembers(3)), revision, 'P1', 'P3').teams).toEqual([
    ['P2', 'P3'],
    ['P1'],
  ]);
});

test('a swap recalculates the skill totals', () => {
  const roster = buildRoster(buildMembersWithSkills([5, 1, 3]));

  expect(swapMembers(roster, revision, 'P1', 'P3').teamSkillTotals).toEqual([4, 5]);
});

test('a swap that breaks a rule adds a warning', () => {
  const roster = buildRoster(buildMembers(3), { groups: [buildGroup('apart', ['P2', 'P3'])] });

  expect(swapMembers(roster, revision, 'P1', 'P3').warnings).toEqual([
    { kind: 'apartUnmet', memberIds: ['P2', 'P3'] },
  ]);
});

test('one arrival and one departure are an attendance change', () => {
  const roster = buildRoster([...buildMembers(2), buildMember('P3', { present: false }), buildMember('P4')]);

  expect(hasAttendanceChanged(roster, revision)).toBe(true);
});

test('a late arrival joins the smaller team of the same split', () => {
  expect(applyAttendance(buildRoster(buildMembers(4)), revision)).toMatchObject({
    historyEntryId: 'entry',
    teams: [
      ['P1', 'P2'],
      ['P3', 'P4'],
    ],
  });
});
