import { parseNameList } from './parseNameList';

test.each([
  ['a lone CR and a line separator', 'Mira\rJonas\u2028Tariq'],
  ['commas with no-break spaces', 'Mira,\u00a0Jonas,\u00a0Tariq'],
  ['commas at line ends', 'Mira,\nJonas,\nTariq'],
  ['a final "and"', 'Mira, Jonas, and Tariq.'],
  ['an ampersand', '1. Mira & Jonas\n2. Tariq'],
  ['slashes', 'Mira/Jonas/Tariq'],
  ['mentions', '@Mira @Jonas @Tariq'],
  ['inline numbers', '1. Mira 2. Jonas 3. Tariq 4.'],
  ['inline bullets', '• Mira • Jonas • Tariq'],
  ['commas in a quoted list', '"Mira, Jonas, Tariq"'],
])('splits at %s', (_separator, text) => {
  expect(parseNameList(text)).toEqual({ names: ['Mira', 'Jonas', 'Tariq'], skippedLines: [] });
});

test.each([
  '①佐藤②伊藤③森',
  '1.佐藤2.伊藤3.森',
  '1、佐藤 2、伊藤 3、森',
  '佐藤・伊藤・森',
  '佐藤、伊藤、森です。',
])('splits %s', (text) => {
  expect(parseNameList(text)).toEqual({ names: ['佐藤', '伊藤', '森'], skippedLines: [] });
});

test.each(['Martin King, Jr.', '田中・マルクス・太郎', 'Mira (ball and bibs)'])(
  'does not split %s',
  (name) => {
    expect(parseNameList(name).names).toEqual([name]);
  },
);

test('does not split a note that an emoji follows', () => {
  expect(parseNameList('Mira (ball and bibs) ✅').names).toEqual(['Mira (ball and bibs)']);
});

test('keeps the numbers that distinguish equal names', () => {
  expect(parseNameList('Sato (1), Sato (2), Mira').names).toEqual(['Sato (1)', 'Sato (2)', 'Mira']);
});
