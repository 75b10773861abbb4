import { mergeGroups } from './mergeGroups';

test('leaves disjoint groups separate', () => {
  expect(
    mergeGroups([
      ['a', 'b'],
      ['c', 'd'],
    ]),
  ).toEqual([
    ['a', 'b'],
    ['c', 'd'],
  ]);
});

test('merges two groups that a later group links', () => {
  expect(
    mergeGroups([
      ['a', 'b'],
      ['c', 'd'],
      ['b', 'c'],
    ]),
  ).toEqual([['a', 'b', 'c', 'd']]);
});
