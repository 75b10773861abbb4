import { dsvFormat, tsvFormatValue, tsvParseRows } from 'd3-dsv';

import { cleanName } from './cleanName';
import { getAttendance } from './keywords';
import { normalizeName } from './normalizeName';
import { canBeName, getColumns, inferLayout, parseHeader, type TableLayout } from './tableColumns';
import type { ListLine } from './types';

// Word processors and note apps put a tab after the marker of a list item.
const TAB_AFTER_MARKER = /^([\t ]*(?:\(?\w{1,3}[.)]|[-*•◦▪⁃·・●o§\uf0a7\uf0b7]))\t(?=[^\t\n]+$)/gm;
const TSV_CELL = /("(?:[^"\t]|"")*"(?=[\t\n]|$))|[^\t\n]+/g;
const CSV_DELIMITERS = [',', ';'];

function normalizeRows(rows: string[][]): string[][] {
  return rows.map((row) => row.map(normalizeName)).filter((row) => row.some((cell) => cell !== ''));
}

function parseTsv(text: string): string[][] {
  // An unpaired quote at the start of a cell would otherwise consume the rows below it.
  const escapedText = text.replace(
    TSV_CELL,
    (cell, quotedCell?: string) => quotedCell ?? tsvFormatValue(cell),
  );
  return normalizeRows(tsvParseRows(escapedText));
}

/** Commas separate names, unless a header or a column without names shows that they separate cells. */
function isCsvTable(rows: string[][]): boolean {
  if (rows.length < 2) return false;
  if (rows.slice(0, -1).some(parseHeader)) return true;
  if (rows.some((row) => row.length < 2 || row.length !== rows[0].length)) return false;
  return getColumns(rows).some(({ cells }) => cells.length === rows.length && !cells.some(canBeName));
}

function parseRows(text: string): string[][] {
  if (/\S *\t/.test(text)) return parseTsv(text);
  const lines = text.split('\n');
  for (const delimiter of CSV_DELIMITERS.filter((candidate) => text.includes(candidate))) {
    const format = dsvFormat(delimiter);
    const rows = normalizeRows(lines.flatMap((line) => format.parseRows(line)));
    if (isCsvTable(rows)) return rows;
  }
  return normalizeRows(lines.map((line) => [line]));
}

function getFilledCells(row: string[]): string[] {
  return row.filter((cell) => cell !== '');
}

function readPlainRow(row: string[]): ListLine {
  const cells = getFilledCells(row);
  return { text: cells.join(' '), skipReason: null, nameCells: cells.length > 1 ? cells : undefined };
}

function readTableRow(row: string[], { nameIndexes, joinsNames, attendanceIndex }: TableLayout): ListLine {
  const line = readPlainRow(row);
  if (!line.nameCells) return line;
  const cells = joinsNames
    ? [
        Array.from(nameIndexes, (index) => row.at(index) ?? '')
          .join(' ')
          .trim(),
      ]
    : row.filter((_cell, index) => nameIndexes.has(index));
  const attendance = attendanceIndex === undefined ? undefined : getAttendance(row.at(attendanceIndex) ?? '');
  return { ...line, nameCells: cells.filter((cell) => cleanName(cell) !== ''), attendance };
}

/** Splits `text` into normalized lines, and finds the name cells of those that are table rows. */
export function readLines(text: string): ListLine[] {
  const rows = parseRows(text.replace(TAB_AFTER_MARKER, '$1 '));
  const tableRows = rows.filter((row) => row.length > 1);
  if (tableRows.length < 2) return rows.map(readPlainRow);

  let layout = inferLayout(tableRows);
  return rows.map((row) => {
    const declaredLayout = parseHeader(row);
    if (!declaredLayout) return readTableRow(row, layout);
    layout = declaredLayout;
    return { text: getFilledCells(row).join(' '), skipReason: 'heading' };
  });
}
