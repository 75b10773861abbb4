import { countCodePoints, getNameKey, normalizeName } from './normalizeName';

test('trims a name and collapses its inner whitespace', () => {
  expect(normalizeName(' 森川\u3000 葵\t')).toBe('森川 葵');
});

test.each([
  ['case', 'Sato', 'SATO'],
  ['width', 'サトウ', 'ｻﾄｳ'],
  ['composition', 'José', 'Jose\u0301'],
])('gives one key to names that differ only in %s', (_difference, firstName, secondName) => {
  expect(getNameKey(firstName)).toBe(getNameKey(secondName));
});

test('keeps accents in a key', () => {
  expect(getNameKey('René')).toBe('rené');
});

test('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('𠮷田')).toBe(2);
});
