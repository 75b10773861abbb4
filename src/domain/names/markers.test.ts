import { parseNameList } from './parseNameList';

test.each([
  ['keycap numbers', '9️⃣ Mira\n1️⃣0️⃣Jonas'],
  ['list letters', 'a) Mira\nb. Jonas'],
  ['shirt numbers', '#10 Mira\n#1 Jonas'],
  ['consecutive numbers without punctuation', '1Mira\n2Jonas'],
  ['tab-indented bullets', '\t•\tMira\n\t\t◦\tJonas'],
  ['numbers followed by a tab', '1.\tMira\n2.\tJonas'],
  ['e-mail quoting', '> 1. Mira\n> 2. Jonas'],
  ['Markdown emphasis', '- **Mira**\n- _Jonas_'],
  ['stray quotes', '"Mira\nJonas”'],
  ['emoji shortcodes', 'Mira :white_check_mark:\n:soccer: Jonas :+1::skin-tone-2:'],
  ['emoticons', 'Mira :)\nJonas ;-)'],
  ['contact details', 'Mira +44 7700 900123\nJonas (jonas@example.org)'],
  ['message timestamps', '[08/01/2027, 19:02:11] Mira: in\n08/01/2027, 19:03 - Jonas: 👍'],
])('removes %s', (_kind, text) => {
  expect(parseNameList(text)).toEqual({ names: ['Mira', 'Jonas'], skippedLines: [] });
});

test('removes a number that touches a Japanese name', () => {
  expect(parseNameList('1佐藤\n2名取\n3時田').names).toEqual(['佐藤', '名取', '時田']);
});

test.each(['Tariq "Ace"', 'Sato K.', 'Mira +1', 'Mira (4)', 'Jonas (late, 19:30)', 'अंकिता', '葛\u{e0100}'])(
  'keeps all of "%s" after a number',
  (name) => {
    expect(parseNameList(`1) ${name}`).names).toEqual([name]);
  },
);
