import { exceedsLength } from './length';

test.each([
  ['ab', 2, false],
  ['abc', 2, true],
  ['𠮷田', 2, false],
  ['𠮷田', 1, true],
  ['𠮷𠮷', 2, false],
])('exceedsLength("%s", %i) is %s', (text, maxLength, expectedResult) => {
  expect(exceedsLength(text, maxLength)).toBe(expectedResult);
});
