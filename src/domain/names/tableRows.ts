import { getAttendance } from './keywords';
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
      attendance: attendanceIndex === -1 ? undefined : getAttendance(row.at(attendanceIndex) ?? ''),
    },
  ];
}

/** Reads one person a cell. `columns` maps the index of each column to read to what holds for its cells. */
export function createGridReader(columns: Map<number, Partial<ListLine>>): RowReader {
  return (row) =>
    row.flatMap((text, index) =>
      columns.has(index) ? { text, skipReason: null, isTableCell: true, ...columns.get(index) } : [],
    );
}
