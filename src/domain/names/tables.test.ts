import { parseNameList } from './parseNameList';

test.each([
  ['trailing tabs', 'Mira\t\nJonas\t\t'],
  ['a stray quote', '1\t"Mira\tU12\n2\tJonas\tU14'],
  ['a line break in a quoted cell', 'Name\tNote\nMira\t"late\nagain"\nJonas\tball'],
  ['a column of roles', 'Mira\tPlayer\nJonas\tCoach'],
  ['a column of teams', 'Name\tTeam\nMira\tLions\nJonas\tTigers'],
  ['commas and a header', 'Name,Note\nMira,"late,\nagain"\nJonas,ball'],
  ['semicolons and a header', 'Team;Name\nA;Mira\nB;Jonas'],
  ['commas and no header', '1,Mira,U12\n2,Jonas,U14'],
])('reads the name column of a table with %s', (_kind, text) => {
  expect(parseNameList(text).names).toEqual(['Mira', 'Jonas']);
});

test.each([
  ['with a header', '名\t姓\n葵\t森川\n蓮\t早瀬'],
  ['beside their readings', '森川\t葵\tもりかわ\tあおい\n早瀬\t蓮\tはやせ\tれん'],
])('joins Japanese family and given names %s', (_kind, text) => {
  expect(parseNameList(text).names).toEqual(['森川 葵', '早瀬 蓮']);
});

test.each([
  ['team headers', 'Team A\tTeam B\nMira\tJonas\nTariq\tLena'],
  ['a repeated header', 'No\t氏名\tNo\t氏名\n1\tMira\t3\tJonas\n2\tTariq\t4\tLena'],
  ['three columns of names', 'Mira\tJonas\tTariq\nLena\t\t'],
  ['commas between names', 'Mira, Jonas\nTariq, Lena'],
])('reads every name in rows with %s', (_kind, text) => {
  expect(parseNameList(text).names).toEqual(['Mira', 'Jonas', 'Tariq', 'Lena']);
});

test('does not split a cell at its comma', () => {
  expect(parseNameList('Name\tAge\nVoss, Mira\t12\nBerg, Jonas\t').names).toEqual([
    'Voss, Mira',
    'Berg, Jonas',
  ]);
});

test('does not read shared teams as CSV', () => {
  expect(parseNameList('【Team A】Sato, J\n【Team B】Mori, K').names).toEqual(['Sato', 'J', 'Mori', 'K']);
});

test.each([
  ['a column of replies', 'Your name\tAre you coming?\nMira\tYes\nJonas\tNo'],
  ['replies without a header', 'Mira\t○\nJonas\t×'],
  ['a column of absent people', 'Players\tOut\nMira\tJonas'],
])('takes attendance from %s', (_kind, text) => {
  expect(parseNameList(text).skippedLines).toContainEqual({ text: 'Jonas', reason: 'notComing' });
});

test('reports the rows that hold no person', () => {
  expect(parseNameList('Class 3B\t\nNo.\tName\n1\tMira\nTotal\t1').skippedLines).toEqual([
    { text: 'Class 3B', reason: 'title' },
    { text: 'No. Name', reason: 'heading' },
    { text: 'Total 1', reason: 'noName' },
  ]);
});

test('reports the cells of a column that may hold either notes or names', () => {
  expect(parseNameList('Mira Voss\tParis\nJonas Berg\tSofia').skippedLines).toEqual([
    { text: 'Paris', reason: 'noName' },
    { text: 'Sofia', reason: 'noName' },
  ]);
});

test.each([
  ['initials', 'Name\tPlaying?\nMira\tY\nJonas\tN'],
  ['checkboxes', 'Name\tAttending\nMira\tTRUE\nJonas\tFALSE'],
  ['marks under a date', '名前\t1/12\nMira\t○\nJonas\t×'],
])('reads attendance from a column of %s', (_kind, text) => {
  expect(parseNameList(text).names).toEqual(['Mira']);
});

test('does not read attendance from a yes/no column about something else', () => {
  expect(parseNameList('Name\tPaid\nMira\tyes\nJonas\tno').names).toEqual(['Mira', 'Jonas']);
});
