import { parseNameList } from './parseNameList';

test.each(['Tuesday futsal 19:00', 'Lions', 'Sunday', '£5 each', '10 spots left'])(
  'takes "%s" above a numbered list for a title',
  (title) => {
    expect(parseNameList(`${title}\n1. Sato\n2. Hana`)).toEqual({
      names: ['Sato', 'Hana'],
      skippedLines: [{ text: title, reason: 'title' }],
    });
  },
);

test.each([
  'Tuesday futsal 19:00',
  '*5-a-side Thursday 8pm*',
  '📍 Riverside',
  'Venue: Riverside',
  '1/12(火) 19:00〜21:00',
  '場所：北体育館',
])('recognizes the event detail "%s" above unmarked names', (title) => {
  expect(parseNameList(`${title}\nSato\nHana`)).toEqual({
    names: ['Sato', 'Hana'],
    skippedLines: [{ text: title, reason: 'title' }],
  });
});

test('takes the lines around an event detail above a list for titles', () => {
  expect(parseNameList('Lions\nTuesday 19:00\nRiverside\n1. Sato\n2. Hana\n3.').names).toEqual([
    'Sato',
    'Hana',
  ]);
});

test('finds the title of a list in one line', () => {
  expect(parseNameList('Futsal tonight 1. Sato 2. Hana').skippedLines).toEqual([
    { text: 'Futsal tonight', reason: 'title' },
  ]);
});

test.each([
  ['people named after days and months', 'Sunday\nMay\nJune\nWill\nNg'],
  ['people named after venues and sports', 'Sunday Park\nMay Hall\nTom Football'],
  ['a list whose first number was not copied', 'Mira\n2. Jonas\n3. Tariq'],
  ['names above a short bulleted list', 'Sunday\nMira\n- Jonas\n- Tariq\n- Lena'],
  ['a line of names above a numbered list', 'Mira, Jonas, Tariq\n1. Lena\n2. Omar'],
  ['names of which some have a symbol', '佐藤\n○伊藤\n○森\n阿部'],
  ['a name with an arrival time', 'Sunday (19:30) ✅\nMira'],
  ['names between divider lines', 'Mira\n-----\nJonas\n-----'],
  ['a name above a numbered waiting list', 'Mira\nWaiting list:\n1. Jonas\n2. Tariq'],
])('finds no title in %s', (_kind, text) => {
  expect(parseNameList(text).skippedLines.filter(({ reason }) => reason === 'title')).toEqual([]);
});
