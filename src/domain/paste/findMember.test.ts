import { buildMember } from '../../../test/builders';
import { findMember, indexMembersByName } from './findMember';

const memberByNameKey = indexMembersByName(
  ['Sato', 'Sato (K)', '佐藤', 'Jean'].map((name) => buildMember(name)),
);

test.each([
  ['Sato (GK)', 'Sato'],
  ['Sato +1', 'Sato'],
  ['sato - paid', 'Sato'],
  ['佐藤さん（遅刻）', '佐藤'],
])('matches %s to the member %s', (pastedName, expectedName) => {
  expect(findMember(pastedName, memberByNameKey)?.name).toBe(expectedName);
});

test('prefers a member whose own name has the note', () => {
  expect(findMember('Sato (K)', memberByNameKey)?.name).toBe('Sato (K)');
});

test.each(['Sato K', 'Sato 2', 'Jean-Luc'])('matches %s to no member', (pastedName) => {
  expect(findMember(pastedName, memberByNameKey)).toBeNull();
});
