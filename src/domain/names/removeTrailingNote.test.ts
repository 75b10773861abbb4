import { removeTrailingNote } from './removeTrailingNote';

test.each([
  ['Sato (GK)', 'Sato'],
  ['佐藤（GK）', '佐藤'],
  ['佐藤(GK）', '佐藤'],
  ['Sato [late]', 'Sato'],
  ['佐藤【遅刻】', '佐藤'],
])('removes the note from %s', (name, expectedName) => {
  expect(removeTrailingNote(name)).toBe(expectedName);
});

test('removes only the last of two notes', () => {
  expect(removeTrailingNote('Sato (K) (late)')).toBe('Sato (K)');
});

test.each(['Sato', '(GK)', 'Sato (GK', 'Ken (K) Sato'])('leaves %s unchanged', (name) => {
  expect(removeTrailingNote(name)).toBe(name);
});
