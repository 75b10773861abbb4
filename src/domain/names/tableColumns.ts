import { compact } from 'es-toolkit';

import { cleanName } from './cleanName';
import { getAttendance, isAttributeKeyword, isHeadingKeyword } from './keywords';
import { createGridReader, createPersonReader, type RowReader } from './tableRows';
import type { ListLine } from './types';

/** `cells` holds the non-empty cells. */
type Column = { index: number; cells: string[] };

const KANJI = /[一-鿿]/;
const KANA_ONLY = /^[ぁ-ゖァ-ーｦ-ﾟ ]+$/;
const MIN_NAME_PART_FILL_RATIO = 0.75;

/** Exactly half counts as most. */
function isTrueForMostCells(cells: string[], predicate: (cell: string) => boolean): boolean {
  return cells.length > 0 && cells.filter(predicate).length >= cells.length / 2;
}

export function canBeName(cell: string): boolean {
  const name = cleanName(cell);
  return name !== '' && !isAttributeKeyword(name) && !isHeadingKeyword(name);
}

export function isNameColumn(cells: string[]): boolean {
  return isTrueForMostCells(compact(cells), canBeName);
}

export function getColumns(rows: string[][]): Column[] {
  const columns: Column[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      if (index === columns.length) columns.push({ index, cells: [] });
      if (cell !== '') columns[index].cells.push(cell);
    });
  }
  return columns;
}

function hasFullNames({ cells }: Column): boolean {
  return isTrueForMostCells(cells, (cell) => cleanName(cell).includes(' '));
}

/** Leaves out columns of repeated values, such as a class, and the kana readings of kanji names. */
function findNameColumns(columns: Column[]): Column[] {
  const textColumns = columns.filter(({ cells }) => isNameColumn(cells));
  const distinctColumns = textColumns.filter(({ cells }) => new Set(cells).size > cells.length / 2);
  if (distinctColumns.length === 0) return textColumns.slice(0, 1);
  if (!distinctColumns[0].cells.some((cell) => KANJI.test(cell))) return distinctColumns;
  return distinctColumns.filter(({ cells }) => !cells.every((cell) => KANA_ONLY.test(cell)));
}

export function findAttendanceIndex(columns: Column[]): number {
  const replyColumns = columns.filter(({ cells }) =>
    isTrueForMostCells(cells, (cell) => getAttendance(cell) !== undefined),
  );
  return replyColumns.length === 1 ? replyColumns[0].index : -1;
}

/** Two adjacent columns of single words are the parts of a name, unless the second is sparse or ends early. */
function areNameParts(columns: Column[], lastRow: string[]): boolean {
  if (columns.length !== 2 || columns.some(hasFullNames)) return false;
  const [left, right] = columns;
  const isFilled = right.cells.length >= left.cells.length * MIN_NAME_PART_FILL_RATIO;
  const endsEarly = right.cells.length < left.cells.length && !lastRow.at(right.index);
  return right.index === left.index + 1 && isFilled && !endsEarly;
}

/** Chooses the name columns of a table that has no header. */
export function inferRowReader(rows: string[][]): RowReader {
  const columns = getColumns(rows);
  const nameColumns = findNameColumns(columns);
  if (nameColumns.length < 2 || areNameParts(nameColumns, rows[rows.length - 1])) {
    return createPersonReader(
      nameColumns.map(({ index }) => index),
      findAttendanceIndex(columns),
    );
  }

  // A column unlike the first probably holds notes. Its cells are reported, since they may be names.
  const expectsFullNames = hasFullNames(nameColumns[0]);
  const overridesByColumnIndex = new Map<number, Partial<ListLine>>();
  for (const column of nameColumns) {
    overridesByColumnIndex.set(column.index, {
      skipReason: hasFullNames(column) === expectsFullNames ? null : 'noName',
    });
  }
  return createGridReader(overridesByColumnIndex);
}
