import { buildGroup, buildMember, buildMembers, buildRoster } from '../../../test/builders';
import { validateSplit } from './validateSplit';

const groups = [buildGroup('together', ['P1', 'P2']), buildGroup('together', ['P2', 'P3'])];
const absentMember = buildMember('Ito', { present: false });

test('one present member is too few', () => {
  expect(validateSplit(buildRoster([buildMember('Sato'), absentMember]), false)).toEqual({
    kind: 'tooFewPresent',
  });
});

test('a team size that gives one team is refused', () => {
  const roster = buildRoster(buildMembers(7), { splitMode: 'perTeam', splitValue: 5 });

  expect(validateSplit(roster, false)).toEqual({ kind: 'singleTeam' });
});

test('overlapping together groups larger than a team are refused', () => {
  expect(validateSplit(buildRoster(buildMembers(4), { groups }), true)).toEqual({
    kind: 'togetherTooLarge',
    memberIds: ['P1', 'P2', 'P3'],
    maxTeamSize: 2,
  });
});

test('a together block may fill the larger team', () => {
  expect(validateSplit(buildRoster(buildMembers(5), { groups }), true)).toBeNull();
});

test('absent members do not count towards a together block', () => {
  const roster = buildRoster([...buildMembers(4), absentMember], {
    groups: [buildGroup('together', ['P1', 'P2', 'Ito'])],
  });

  expect(validateSplit(roster, true)).toBeNull();
});

test('groups are ignored without pro', () => {
  expect(validateSplit(buildRoster(buildMembers(4), { groups }), false)).toBeNull();
});
