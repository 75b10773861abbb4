import { dsvFormat, tsvParseRows } from 'd3-dsv';
import { compact } from 'es-toolkit';

import { cleanName } from './cleanName';
import { normalizeName } from './normalizeName';
import { canBeName, getColumns, inferRowReader } from './tableColumns';
import { findGroupHeader, findNameHeader } from './tableHeader';
import { hasSeveralCells, type RowReader } from './tableRows';
import type { ListLine } from './types';

// Word processors and note apps put a tab after the marker of a list item.
const TAB_AFTER_MARKER = /^([\t ]*(?:\(?(?:\d{1,4}|[a-z])[.)]|[-*•◦▪⁃·・●§\uf0a7\uf0b7]))\t(?=[^\t\n]+$)/gm;
const TSV_CELL = /("(?:[^"\t]|"")*"(?=[\t\n]|$))|[^\t\n]+/g;
const CSV_CELL = /("(?:[^"]|"")*"(?=[,;\n]|$))|[^,;\n]+/g;
const CSV_DELIMITERS = [',', ';'];

function normalizeRows(rows: string[][]): string[][] {
  return rows.map((row) => row.map(normalizeName)).filter((row) => row.some((cell) => cell !== ''));
}

/** Pads each cell that is not properly quoted, since an unpaired opening quote consumes the rows below it. */
function escapeStrayQuotes(text: string, cellPattern: RegExp): string {
  return text.replace(cellPattern, (cell, quotedCell?: string) => quotedCell ?? cell.replace(/^"/, ' "'));
}

/** Commas separate names, unless a "Name" header or a column without names shows that they separate cells. */
function isCsvTable(rows: string[][]): boolean {
  const headerIndex = findNameHeader(rows)?.rowIndex ?? -1;
  if (headerIndex !== -1 && rows[headerIndex].some((cell) => /name|名/i.test(cell))) return true;

  const body = rows.slice(headerIndex + 1);
  const isRectangular = body.every((row) => hasSeveralCells(row) && row.length === body[0].length);
  if (rows.length < 2 || !isRectangular || body[0][0].startsWith('【')) return false;
  return getColumns(body).some(({ cells }) => cells.length === body.length && !cells.some(canBeName));
}

function parseRows(text: string): string[][] {
  if (/\S *\t/.test(text)) return normalizeRows(tsvParseRows(escapeStrayQuotes(text, TSV_CELL)));
  for (const delimiter of CSV_DELIMITERS.filter((candidate) => text.includes(candidate))) {
    const rows = normalizeRows(dsvFormat(delimiter).parseRows(escapeStrayQuotes(text, CSV_CELL)));
    if (isCsvTable(rows)) return rows;
  }
  return normalizeRows(text.split('\n').map((line) => [line]));
}

function readEveryCell(row: string[]): ListLine[] {
  return compact(row).map((text) => ({ text, skipReason: null }));
}

function readTableRow(row: string[], readRow: RowReader): ListLine[] {
  const text = compact(row).join(' ');
  // A cell alone in its row may be a title or a heading, but "Voss, Mira" must stay one name.
  if (row.length === 1 || (!hasSeveralCells(row) && !text.includes(','))) return readEveryCell(row);
  const lines = readRow(row).filter((line) => cleanName(line.text) !== '');
  return lines.length > 0 ? lines : [{ text, skipReason: 'noName' }];
}

/** Splits `text` into normalized lines. A table gives one line for each name, without its other columns. */
export function readLines(text: string): ListLine[] {
  const rows = parseRows(text.replace(TAB_AFTER_MARKER, '$1 '));
  const tableRows = rows.filter((row) => row.length > 1);
  if (tableRows.length < 2 || !tableRows.some(hasSeveralCells)) return rows.flatMap(readEveryCell);

  const header = findNameHeader(rows) ?? findGroupHeader(rows);
  const headerIndex = header?.rowIndex ?? -1;
  const readRow = header?.readRow ?? inferRowReader(tableRows);
  return rows.flatMap((row, index): ListLine[] => {
    if (index > headerIndex) return readTableRow(row, readRow);
    return [{ text: compact(row).join(' '), skipReason: index === headerIndex ? 'heading' : 'title' }];
  });
}
