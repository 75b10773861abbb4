import { array, assert, constantFrom, property, shuffledSubarray } from 'fast-check';

import { MAX_NAME_LENGTH } from '@/domain/limits';

import { getNameKey, normalizeName } from './normalizeName';
import { parseNameList } from './parseNameList';

const RUN_OPTIONS = { seed: 1, numRuns: 300 };
const NAMES = [
  'May',
  'June',
  'Sunday',
  'Will',
  'Ng',
  'Park',
  'Jae In',
  "O'Neil",
  'A. Sato',
  'Sato K.',
  'Tom Football',
  'Ito (GK)',
  '森',
  '森川 葵',
  'ジョン・スミス',
];
const FRAGMENTS = [
  ...NAMES,
  ...Array.from('\n\n\t ,;、:"()【】~@-・❌①\u200d\u200e'),
  '1.',
  '2.',
  '19:00',
  'Name',
  'Out',
  ' and ',
];

const nameLists = shuffledSubarray(NAMES, { minLength: 1 });
const noisyTexts = array(constantFrom(...FRAGMENTS), { maxLength: 30, size: 'max' }).map((parts) =>
  parts.join(''),
);

test.each([
  ['one a line', (names) => names.join('\n')],
  ['separated by commas', (names) => names.join(', ')],
  ['with bullets', (names) => names.map((name) => `- ${name}`).join('\n')],
  ['with numbers', (names) => names.map((name, index) => `${index + 1} ${name}`).join('\n')],
  ['numbered in one line', (names) => names.map((name, index) => `${index + 1}. ${name}`).join(' ')],
  ['as a table', (names) => ['Name\tSkill', ...names.map((name) => `${name}\t3`)].join('\n')],
  ['as a shared team', (names) => `【Team A】${names.join(', ')}`],
])('reads back any names written %s', (_format, formatNames) => {
  assert(
    property(nameLists, (names) => {
      expect(parseNameList(formatNames(names)).names).toEqual(names);
    }),
    RUN_OPTIONS,
  );
});

test('returns only normalized, non-empty names within the length limit', () => {
  const isStorable = (name) =>
    name !== '' && name === normalizeName(name) && Array.from(name).length <= MAX_NAME_LENGTH;

  assert(
    property(noisyTexts, (text) => {
      expect(parseNameList(text).names.filter((name) => !isStorable(name))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('never returns a name twice', () => {
  assert(
    property(noisyTexts, (text) => {
      const keys = parseNameList(`${text}\n${text}`).names.map(getNameKey);

      expect(keys).toEqual([...new Set(keys)]);
    }),
    RUN_OPTIONS,
  );
});

test('returns at least one row for each line that has a letter', () => {
  // A quoted table cell may span lines.
  const unquotedTexts = noisyTexts.map((text) => text.replaceAll('"', ''));

  assert(
    property(unquotedTexts, (text) => {
      const { names, skippedLines } = parseNameList(text);
      const lineCount = text.split('\n').filter((line) => /\p{L}/u.test(line)).length;

      expect(names.length + skippedLines.length).toBeGreaterThanOrEqual(lineCount);
    }),
    RUN_OPTIONS,
  );
});
