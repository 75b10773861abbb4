import { buildMember } from '../../../test/builders';
import { findPerson, indexPeople } from './personIndex';

const findName = (pastedName, memberNames) =>
  findPerson(pastedName, indexPeople(memberNames.map((name) => buildMember(name))))?.name;

test.each([
  ['Sato (GK)', 'Sato'],
  ['Sato +1', 'Sato'],
  ['sato - paid', 'Sato'],
  ['佐藤さん（遅刻）', '佐藤'],
  ['佐藤さん（遅刻）', '佐藤さん'],
  ['Marco', 'Marco (GK)'],
  ['O’Neill', "O'Neill - paid"],
  ['青木陽翔', '青木 陽翔'],
])('matches %s to the member %s', (pastedName, expectedName) => {
  expect(findName(pastedName, ['Ito', expectedName])).toBe(expectedName);
});

test.each(['Sato', 'Sato (K)'])('prefers the member who is named exactly %s', (pastedName) => {
  expect(findName(pastedName, ['Sato', 'Sato (K)'])).toBe(pastedName);
});

test.each([
  ['Sato K', ['Sato']],
  ['Sato 2', ['Sato']],
  ['Jean-Luc', ['Jean']],
  ['Sato (T)', ['Sato (K)']],
  ['Sato', ['Sato (K)', 'Sato (T)']],
])('matches %s to none of %j', (pastedName, memberNames) => {
  expect(findName(pastedName, memberNames)).toBeUndefined();
});
