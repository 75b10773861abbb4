import { getNameKey, normalizeName } from './normalizeName';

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

test.each([
  ['direction marks', '\u200eMira\u200f'],
  ['direction isolates', '\u2068Mira\u2069'],
  ['a word joiner', '\u2060 Mira'],
  ['a byte order mark', 'Mi\ufeffra'],
  ['control characters', 'Mi\u0000ra\u007f'],
  ['a soft hyphen', 'Mi\u00adra'],
  ['a joiner between Latin letters', 'Mi\u200dra'],
])('removes %s', (_kind, text) => {
  expect(normalizeName(text)).toBe('Mira');
});

test.each([
  ['zero-width spaces', '\u200b \u200b'],
  ['joiners', '\u200d\u200c'],
  ['a variation selector', ' \ufe0f'],
  ['blank fillers', '\u3164\u2800'],
])('leaves nothing of a name that is only %s', (_kind, text) => {
  expect(normalizeName(text)).toBe('');
});

test.each([
  ['an emoji sequence', 'Mira 🏃\u200d♀\ufe0f'],
  ['an emoji tag sequence', '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}'],
  ['the non-joiner in a Persian name', 'علی\u200cرضا'],
  ['an ideographic variation selector', '葛\u{e0100}城'],
])('keeps %s', (_kind, name) => {
  expect(normalizeName(name)).toBe(name);
});

test('limits a run of combining marks to 30', () => {
  expect(normalizeName(`x${'\u0316'.repeat(100)}`)).toBe(`x${'\u0316'.repeat(30)}`);
});
