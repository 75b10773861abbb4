import { parseNameList } from './parseNameList';

test.each([
  '2. Sato ❌',
  '×Sato',
  'Sato ×',
  '- ~~Sato~~',
  'Sato :x:',
  'Sato - out',
  "Sato: can't make it",
  "Sato - can't come, injured",
  'Sato: Sorry, out',
  'Sato (pulled out)',
  'Sato - not this week',
  'Sato（病欠）',
  'Sato（欠席）',
  '19:05 Sato 欠席です',
])('reads "%s" as not coming', (text) => {
  expect(parseNameList(text).skippedLines).toEqual([{ text: 'Sato', reason: 'notComing' }]);
});

test.each(['Sato (waiting list)', 'Sato：補欠'])('reads "%s" as waiting', (text) => {
  expect(parseNameList(text).skippedLines).toEqual([{ text: 'Sato', reason: 'waitingList' }]);
});

test.each([
  'Sato ○',
  'Sato: yes',
  'Sato: count me in',
  '19:07 Sato 参加で',
  'Sato 行きます',
  'Sato 参加します！',
  '~Sato',
])('reads "%s" as coming', (text) => {
  expect(parseNameList(text).names).toEqual(['Sato']);
});

test.each(['Jae In', 'Min-sub', 'No Min-woo', 'Jonas (no bib)'])('finds no reply in the name %s', (name) => {
  expect(parseNameList(name).names).toEqual([name]);
});

test('a later withdrawal cancels a sign-up', () => {
  expect(parseNameList('1. Mira\n2. Dave (GK)\nOut: Dave').names).toEqual(['Mira']);
});

test('a later sign-up overrides a withdrawal', () => {
  expect(parseNameList('Dave - out\nDave - in').names).toEqual(['Dave']);
});

test('a reply does not absorb the names after it', () => {
  expect(parseNameList('Sato - out, Mira, Jonas').names).toEqual(['Mira', 'Jonas']);
});

test('a withdrawal does not cancel a namesake with a different note', () => {
  expect(parseNameList('1. Sato (K)\n2. Sato (T) ❌').names).toEqual(['Sato (K)']);
});

test('a withdrawal with an honorific cancels the sign-up', () => {
  expect(parseNameList('1. 佐藤\n2. 伊藤\n欠席：佐藤さん').names).toEqual(['伊藤']);
});
