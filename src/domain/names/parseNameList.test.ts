import pasteCases from '../../../test/fixtures/paste-cases.json';
import { parseNameList } from './parseNameList';

test.each(pasteCases)('finds the names in: $name', ({ text, expectedNames }) => {
  expect(parseNameList(text).names).toEqual(expectedNames);
});

test('returns nothing for blank text', () => {
  expect(parseNameList(' \n\t\u200b\n')).toEqual({ names: [], skippedLines: [] });
});

test('does not report empty numbered slots', () => {
  expect(parseNameList('1. Mira\n2.\n3. ___').skippedLines).toEqual([]);
});

test('reports a duplicate by its cleaned name', () => {
  expect(parseNameList('1. Sato\n2. SATO ✅').skippedLines).toEqual([{ text: 'SATO', reason: 'duplicate' }]);
});

test('keeps a name whose earlier duplicate is not coming', () => {
  expect(parseNameList('1. Sato ❌\n2. Sato').names).toEqual(['Sato']);
});

test('accepts a name of 30 code points after its marker', () => {
  expect(parseNameList(`1. ${'𠮷'.repeat(30)}`).names).toEqual(['𠮷'.repeat(30)]);
});

test('reports the line of a name of 31 code points', () => {
  const text = `1. ${'a'.repeat(31)}`;

  expect(parseNameList(text).skippedLines).toEqual([{ text, reason: 'tooLong' }]);
});

test.each([
  '⚽⚽',
  '-----',
  '12345',
  '+44 7700 900123',
  'https://example.org/?q=1,2',
  'mira@example.org',
  'See you there!',
  'Bring water, shoes and bibs',
  'よろしくお願いします',
  'なし',
])('reports that "%s" has no name', (text) => {
  expect(parseNameList(`Mira\n${text}`).skippedLines).toEqual([{ text, reason: 'noName' }]);
});
