import { buildGroup, buildHistoryEntry, buildMembers, buildRoster } from '../../../test/builders';
import { deleteMember, getMemberNames, setAttendance } from './members';

test('deleting a member removes it from its groups', () => {
  const roster = buildRoster(buildMembers(3), { groups: [buildGroup('apart', ['P1', 'P2', 'P3'])] });

  expect(deleteMember(roster, 'P2').groups[0].memberIds).toEqual(['P1', 'P3']);
});

test('deleting a member deletes a group left with one member', () => {
  const roster = buildRoster(buildMembers(3), { groups: [buildGroup('together', ['P1', 'P2'])] });

  expect(deleteMember(roster, 'P2').groups).toEqual([]);
});

test('deleting a member keeps its name in the history', () => {
  const roster = buildRoster(buildMembers(2), { history: [buildHistoryEntry('entry', [['P1'], ['P2']])] });

  expect(deleteMember(roster, 'P2').history[0].teams[1].memberNames).toEqual(['P2']);
});

test('clearing attendance deletes nobody', () => {
  const { members } = setAttendance(buildRoster(buildMembers(2)), () => false);

  expect(members.map((member) => member.present)).toEqual([false, false]);
});

test('member names are in roster order, without unknown ids', () => {
  expect(getMemberNames(buildRoster(buildMembers(3)), ['P3', 'missing', 'P1'])).toEqual(['P1', 'P3']);
});
