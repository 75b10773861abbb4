import { cleanName } from './cleanName';
import {
  getAttendance,
  isAttendanceHeader,
  isAttributeKeyword,
  isFamilyNameHeader,
  isFullNameHeader,
  isGivenNameHeader,
  isGroupKeyword,
  isPersonHeader,
} from './keywords';
import { removeTrailingNote } from './removeTrailingNote';

export type TableLayout = {
  nameIndexes: Set<number>;
  /** Whether the name columns are the parts of one name, in the order of `nameIndexes`. */
  joinsNames: boolean;
  attendanceIndex?: number;
};

type Column = { index: number; cells: string[] };

const KANJI = /[一-鿿]/;
const KANA_ONLY = /^[ぁ-ゖァ-ーｦ-ﾟ ]+$/;

function holdsForMost(cells: string[], predicate: (cell: string) => boolean): boolean {
  return cells.filter(predicate).length > cells.length / 2;
}

export function canBeName(cell: string): boolean {
  const name = cleanName(cell);
  return name !== '' && !isAttributeKeyword(name) && getAttendance(name) === undefined;
}

/** Returns the non-empty cells of each column that has any. */
export function getColumns(rows: string[][]): Column[] {
  const columns: Column[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      if (index === columns.length) columns.push({ index, cells: [] });
      if (cell !== '') columns[index].cells.push(cell);
    });
  }
  return columns.filter((column) => column.cells.length > 0);
}

function findNameIndexes(headers: string[]): number[] {
  const familyIndex = headers.findIndex(isFamilyNameHeader);
  const givenIndex = headers.findIndex(isGivenNameHeader);
  const fullIndex = headers.findIndex(isFullNameHeader);
  if (familyIndex !== -1 && givenIndex !== -1) {
    return KANJI.test(headers[familyIndex]) ? [familyIndex, givenIndex] : [givenIndex, familyIndex];
  }
  if (familyIndex !== -1 && /^name$/i.test(headers[fullIndex])) return [fullIndex, familyIndex];

  // After a name, as in "Mira, Player", the word is a role.
  const personIndex = headers.findIndex(isPersonHeader);
  const isRole = headers.slice(0, personIndex).some(canBeName);
  return [fullIndex, givenIndex, familyIndex, isRole ? -1 : personIndex]
    .filter((index) => index !== -1)
    .slice(0, 1);
}

/** Returns the layout that `row` declares, or undefined when it is not a header row. */
export function parseHeader(row: string[]): TableLayout | undefined {
  if (row.filter((cell) => cell !== '').length < 2) return undefined;
  const headers = row.map((cell) => cleanName(removeTrailingNote(cell)));

  const nameIndexes = findNameIndexes(headers);
  if (nameIndexes.length > 0) {
    const attendanceIndex = headers.findIndex(isAttendanceHeader);
    return {
      nameIndexes: new Set(nameIndexes),
      joinsNames: true,
      attendanceIndex: attendanceIndex === -1 ? undefined : attendanceIndex,
    };
  }
  const hasColumnPerGroup = row.every((cell) => cell === '' || isGroupKeyword(cell));
  return hasColumnPerGroup ? { nameIndexes: new Set(row.keys()), joinsNames: false } : undefined;
}

function hasFullNames({ cells }: Column): boolean {
  return holdsForMost(cells, (cell) => cleanName(cell).includes(' '));
}

function hasDistinctCells({ cells }: Column): boolean {
  return new Set(cells).size > cells.length / 2;
}

function isReadingOf(column: Column, nameColumn: Column): boolean {
  return (
    column.cells.every((cell) => KANA_ONLY.test(cell)) && nameColumn.cells.some((cell) => KANJI.test(cell))
  );
}

/**
 * Finds the name columns of a table without a header: the first column of names, and those that resemble
 * it. Two adjacent columns of single words are the two parts of a name.
 */
export function inferLayout(rows: string[][]): TableLayout {
  const nameColumns = getColumns(rows).filter(
    (column) => holdsForMost(column.cells, canBeName) && hasDistinctCells(column),
  );
  if (nameColumns.length === 0) return { nameIndexes: new Set(), joinsNames: false };

  const [firstColumn] = nameColumns;
  const expectsFullNames = hasFullNames(firstColumn);
  const columns = nameColumns.filter(
    (column) => hasFullNames(column) === expectsFullNames && !isReadingOf(column, firstColumn),
  );
  const joinsNames =
    !expectsFullNames &&
    columns.length === 2 &&
    columns[1].index === firstColumn.index + 1 &&
    columns[1].cells.length === firstColumn.cells.length;
  return { nameIndexes: new Set(columns.map((column) => column.index)), joinsNames };
}
