import { validateName } from './validateName';

const RULES = { maxLength: 30, otherNames: ['Sato Ken', 'José'] };

test.each([
  ['only whitespace', ' \u3000\t', 'empty'],
  ['only invisible characters', '\u200B\uFE0F', 'empty'],
  ['31 characters', 'a'.repeat(31), 'tooLong'],
  ['another name in a different case and spacing', ' sato   KEN ', 'duplicate'],
  ['another name in full width', 'Ｓａｔｏ　Ｋｅｎ', 'duplicate'],
  ['another name with a decomposed accent', 'Jose\u0301', 'duplicate'],
])('rejects %s', (_input, text, expectedError) => {
  expect(validateName(text, RULES)).toBe(expectedError);
});

test.each([
  ['30 code points of two UTF-16 units each', '𠮷'.repeat(30)],
  ['30 characters with surrounding spaces', ` ${'a'.repeat(30)} `],
  ['another name without its accent', 'Jose'],
])('accepts %s', (_input, text) => {
  expect(validateName(text, RULES)).toBeNull();
});

test('accepts an empty optional name', () => {
  expect(validateName(' ', { ...RULES, isOptional: true })).toBeNull();
});
