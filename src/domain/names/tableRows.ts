import { getCellAttendance } from './keywords';
import type { ListLine } from './types';

export type RowReader = (row: string[]) => ListLine[];

export function hasSeveralCells(row: string[]): boolean {
  return row.filter((cell) => cell !== '').length > 1;
}

/** Reads one person a row, joining the cells at `nameIndexes`. An `attendanceIndex` of -1 means none. */
export function createPersonReader(nameIndexes: number[], attendanceIndex: number): RowReader {
  return (row) => [
    {
      text: nameIndexes
        .map((index) => row.at(index) ?? '')
        .join(' ')
        .trim(),
      skipReason: null,
      isTableCell: true,
      attendance: attendanceIndex === -1 ? undefined : getCellAttendance(row.at(attendanceIndex) ?? ''),
    },
  ];
}

/** Reads one person a cell. Only columns in `overridesByColumnIndex` are read. */
export function createGridReader(overridesByColumnIndex: Map<number, Partial<ListLine>>): RowReader {
  return (row) =>
    row.flatMap((text, index) =>
      overridesByColumnIndex.has(index)
        ? { text, skipReason: null, isTableCell: true, ...overridesByColumnIndex.get(index) }
        : [],
    );
}
