import { parseNameList } from './parseNameList';

test.each([
  ['Subs:', 'waitingList'],
  ['*Reserves*', 'waitingList'],
  ['(waiting list)', 'waitingList'],
  ['Waiting list for Tuesday:', 'waitingList'],
  ['■キャンセル待ち（1名）', 'waitingList'],
  ['【補欠】', 'waitingList'],
  ['Out:', 'notComing'],
  ['❌ Not going (1)', 'notComing'],
  ['＜欠席＞', 'notComing'],
  ['不参加', 'notComing'],
])('skips a name under "%s" as %s', (heading, reason) => {
  expect(parseNameList(`1. Mira\n${heading}\n1. Jonas`).skippedLines).toEqual([
    { text: heading, reason: 'heading' },
    { text: 'Jonas', reason },
  ]);
});

test('ends a waiting list at the next heading', () => {
  expect(parseNameList('Waiting list\n1. Tariq\nKeepers:\n1. Jonas').names).toEqual(['Jonas']);
});

test.each(['Keepers:', 'Lions:', 'To:', '【Red, White】', '【チームA】', '【🔥】', '2班：'])(
  'separates the label "%s" from the names beside it',
  (label) => {
    expect(parseNameList(`${label} Mira, Jonas`)).toEqual({
      names: ['Mira', 'Jonas'],
      skippedLines: [{ text: label, reason: 'heading' }],
    });
  },
);

test.each(['Out:', 'Out -', '欠席', '❌'])('applies "%s" to the names in its own line only', (label) => {
  expect(parseNameList(`${label} Mira, Jonas\nTariq`).names).toEqual(['Tariq']);
});

test('applies a label to the whole numbered list that starts beside it', () => {
  expect(parseNameList('1. Mira\nSubs: 1. Jonas\n2. Tariq').names).toEqual(['Mira']);
});

test('does not take a name before a colon for a label', () => {
  expect(parseNameList('Mira: late').names).toEqual(['Mira: late']);
});

test('does not take a numbered name for a heading', () => {
  expect(parseNameList('1. No\n2. Mira').names).toEqual(['No', 'Mira']);
});
