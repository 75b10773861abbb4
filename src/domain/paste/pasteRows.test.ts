import { indexPeople } from '@/domain/names/personIndex';

import { buildMember } from '../../../test/builders';
import { applyPasteEdits, createPasteRows, isPasteTooLong } from './pasteRows';

const sato = buildMember('Sato');
const LONG_NOTE = '(at the office until about nine tonight)';
const LONG_NAME = 'x'.repeat(31);

/** Returns the rows for a roster whose only member is Sato. */
function previewPaste(text, editByRowId = {}) {
  const memberIndex = indexPeople([sato]);
  return applyPasteEdits(
    createPasteRows(text, memberIndex),
    new Map(Object.entries(editByRowId)),
    memberIndex,
  );
}

test.each([
  ['x', 100_000, false],
  ['x', 100_001, true],
  ['𠮷', 100_000, false],
  ['𠮷', 100_001, true],
])('isPasteTooLong for %s repeated %i times is %s', (character, count, expectedResult) => {
  expect(isPasteTooLong(character.repeat(count))).toBe(expectedResult);
});

test('rows list new names, then members, then skipped lines', () => {
  expect(previewPaste('Sato\nIto\nito')).toMatchObject([
    { name: 'Ito', member: null, isSelected: true },
    { name: 'Sato', member: sato, isSelected: true },
    { name: 'ito', skipReason: 'duplicate', isSelected: false },
  ]);
});

test.each(['ＳＡＴＯ', 'Sato (GK)'])('"%s" selects the member Sato', (text) => {
  expect(previewPaste(text)).toMatchObject([{ member: sato, isSelected: true }]);
});

test('a member under a "Not coming" heading is not selected', () => {
  const rows = previewPaste('Ito\nKato\nNot coming:\nSato (ill)');

  expect(rows.at(-1)).toMatchObject({ member: sato, isSelected: false });
});

test('a member with a long note under a "Not coming" heading is not selected', () => {
  const rows = previewPaste(`Ito\nKato\nNot coming:\nSato ${LONG_NOTE}`);

  expect(rows.at(-1)).toMatchObject({ member: sato, isSelected: false });
});

test('a name that signed up and then withdrew shows the withdrawal', () => {
  expect(previewPaste('Sato\nIto\nNot coming:\nSato').at(-1)?.skipReason).toBe('notComing');
});

test('a member with an overlong note is matched but not selected', () => {
  expect(previewPaste(`Sato ${LONG_NOTE}`)).toMatchObject([{ member: sato, isSelected: false }]);
});

test('a second line that refers to the same member is a duplicate', () => {
  expect(previewPaste('Sato\nSato (GK)')[1]).toMatchObject({ skipReason: 'duplicate', isSelected: false });
});

test('a skipped item of only invisible characters has no row', () => {
  expect(previewPaste('Ito,\uFE0F,Kato').map((row) => row.name)).toEqual(['Ito', 'Kato']);
});

test('a corrected name keeps its note and is a new person', () => {
  const rows = previewPaste('Sato (B)', { '1:Sato (B)': { isSelected: true, correctedName: 'Sato (B)' } });

  expect(rows).toMatchObject([{ name: 'Sato (B)', member: null, isSelected: true }]);
});

test('an overlong name cannot be selected', () => {
  const rows = previewPaste(LONG_NAME, { [`1:${LONG_NAME}`]: { isSelected: true } });

  expect(rows).toMatchObject([{ skipReason: 'tooLong', isSelected: false }]);
});

test('a duplicate can be selected once its first occurrence is deselected', () => {
  const rows = previewPaste('Ito\nIto', { '1:Ito': { isSelected: false }, '2:Ito': { isSelected: true } });

  expect(rows.map((row) => row.isSelected)).toEqual([false, true]);
});

test('a row keeps its id when a line is inserted above it', () => {
  expect(previewPaste('Kato\nIto')[1].id).toBe(previewPaste('Ito')[0].id);
});
