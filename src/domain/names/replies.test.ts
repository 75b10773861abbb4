import { parseNameList } from './parseNameList';

test.each([
  '2. Sato ❌',
  '×Sato',
  'Sato ×',
  '- ~~Sato~~',
  'Sato :x:',
  'Sato - out',
  "Sato: can't make it",
  'Sato（欠席）',
  '19:05 Sato 欠席です',
])('reads "%s" as not coming', (text) => {
  expect(parseNameList(text).skippedLines).toEqual([{ text: 'Sato', reason: 'notComing' }]);
});

test.each(['Sato (waiting list)', 'Sato：補欠'])('reads "%s" as waiting', (text) => {
  expect(parseNameList(text).skippedLines).toEqual([{ text: 'Sato', reason: 'waitingList' }]);
});

test.each(['Sato ○', 'Sato: yes', 'Sato 参加します！', '~Sato'])('reads "%s" as coming', (text) => {
  expect(parseNameList(text).names).toEqual(['Sato']);
});

test.each(['Jae In', 'Min-sub', 'No Min-woo', 'Jonas (no bib)'])('finds no reply in the name %s', (name) => {
  expect(parseNameList(name).names).toEqual([name]);
});
