import { cleanName } from './cleanName';
import {
  getAttendance,
  isAttendanceHeader,
  isFamilyNameHeader,
  isFullNameHeader,
  isGivenNameHeader,
  isHeadingKeyword,
  isPersonHeader,
  isRoleKeyword,
} from './keywords';
import { removeTrailingNote } from './removeTrailingNote';
import { findAttendanceIndex, getColumns, isNameColumn } from './tableColumns';
import { createGridReader, createPersonReader, hasSeveralCells, type RowReader } from './tableRows';

type TableHeader = { rowIndex: number; readRow: RowReader };

const HEADER_SEARCH_ROW_COUNT = 20;

function cleanHeader(cell: string): string {
  return cleanName(removeTrailingNote(cell));
}

function findNameIndexes(headers: string[]): number[] {
  // Alone, "First" or "Last" is more likely a value than a header.
  const firstNameIndex = headers.findIndex((header) => /^first$/i.test(header));
  const lastNameIndex = headers.findIndex((header) => /^last$/i.test(header));
  if (firstNameIndex !== -1 && lastNameIndex !== -1) return [firstNameIndex, lastNameIndex];

  const familyIndex = headers.findIndex(isFamilyNameHeader);
  const givenIndex = headers.findIndex(isGivenNameHeader);
  const fullIndex = headers.findIndex(isFullNameHeader);
  if (familyIndex !== -1 && givenIndex !== -1) {
    const isJapanese = /[一-鿿]/.test(headers[familyIndex]);
    return isJapanese ? [familyIndex, givenIndex] : [givenIndex, familyIndex];
  }
  // Beside a family name column, "Name" is the given name.
  if (familyIndex !== -1 && fullIndex !== -1 && /^name$/i.test(headers[fullIndex]))
    return [fullIndex, familyIndex];
  return [fullIndex, givenIndex, familyIndex, headers.findIndex(isPersonHeader)]
    .filter((index) => index !== -1)
    .slice(0, 1);
}

/** A header that repeats, or one such as "Waiting list" above names, starts another list beside the first. */
function createRowReader(headers: string[], nameIndexes: number[], body: string[][]): RowReader {
  const columns = getColumns(body);
  const listIndexes = columns
    .filter(({ index, cells }) => {
      const header = headers.at(index) ?? '';
      return (
        (header === headers[nameIndexes[0]] || getAttendance(header) !== undefined) && isNameColumn(cells)
      );
    })
    .map(({ index }) => index);
  if (nameIndexes.length === 1 && listIndexes.length > 1) return createListReader(headers, listIndexes);

  const attendanceIndex = headers.findIndex(isAttendanceHeader);
  if (attendanceIndex !== -1) return createPersonReader(nameIndexes, attendanceIndex);
  // A header without letters, such as a date, can head the replies. One such as "Paid" cannot.
  const unnamedColumns = columns.filter(({ index }) => !headers.at(index));
  return createPersonReader(nameIndexes, findAttendanceIndex(unnamedColumns));
}

function createListReader(headers: string[], indexes: number[]): RowReader {
  return createGridReader(
    new Map(indexes.map((index) => [index, { attendance: getAttendance(headers[index]) }])),
  );
}

/** Finds a row such as "No., Name, Age" above a column of names. */
export function findNameHeader(rows: string[][]): TableHeader | undefined {
  for (const [rowIndex, row] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    if (!hasSeveralCells(row)) continue;
    const headers = row.map(cleanHeader);
    const nameIndexes = findNameIndexes(headers);
    if (nameIndexes.length === 0) continue;
    const body = rows.slice(rowIndex + 1);
    const nameCells = body.map((cells) => cells.at(nameIndexes[0]) ?? '');
    if (isNameColumn(nameCells)) return { rowIndex, readRow: createRowReader(headers, nameIndexes, body) };
  }
  return undefined;
}

/** Finds a first row such as "Team A, Team B" or "In, Out", where every column lists people. */
export function findGroupHeader(rows: string[][]): TableHeader | undefined {
  const rowIndex = rows.findIndex(hasSeveralCells);
  if (rowIndex === -1) return undefined;
  const headers = rows[rowIndex].map(cleanHeader);
  const isGroup = (header: string) => header === '' || isHeadingKeyword(header) || isRoleKeyword(header);
  if (!hasSeveralCells(headers) || !headers.every(isGroup)) return undefined;
  return { rowIndex, readRow: createListReader(headers, Array.from(headers.keys())) };
}
