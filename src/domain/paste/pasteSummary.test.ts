import { indexPeople } from '@/domain/names/personIndex';

import { buildMember, buildRoster } from '../../../test/builders';
import { createPasteRows } from './pasteRows';
import { applyPaste, getUnlistedNames, summarizePaste } from './pasteSummary';

const roster = buildRoster([
  buildMember('Sato', { present: false, skill: 5 }),
  buildMember('Ito'),
  buildMember('Mori', { present: false }),
]);
const summary = summarizePaste(createPasteRows('Sato\nKato\nKato', indexPeople(roster.members)));

function pasteMembers(takesAttendance) {
  const createIdentity = () => ({ id: 'new-id', createdAt: '2027-01-12T10:00:00.000Z' });
  return applyPaste(roster, summary, takesAttendance, createIdentity).members;
}

const getPresentNames = (members) => members.filter((member) => member.present).map((member) => member.name);

test('a paste appends each new name once, present and at skill 3', () => {
  expect(pasteMembers(false).slice(3)).toMatchObject([{ name: 'Kato', skill: 3, present: true }]);
});

test('a paste without attendance changes no existing member', () => {
  expect(pasteMembers(false).slice(0, 3)).toEqual(roster.members);
});

test('taking attendance makes the pasted people the only ones present', () => {
  expect(getPresentNames(pasteMembers(true))).toEqual(['Sato', 'Kato']);
});

test('the unlisted names leave out members who are already absent', () => {
  expect(getUnlistedNames(roster, summary)).toEqual(['Ito']);
});
