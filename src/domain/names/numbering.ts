import type { ListLine } from './types';

// A bracketed note is matched whole, so that the "12)" of "(U12)" is not captured as a number.
const NUMBER_OR_NOTE =
  /([(（]?[0-9０-９]{1,4}[.．)）、](?![0-9０-９])|(?:\d\ufe0f?\u20e3){1,3}|[①-⑳])|[(（][^()（）]*[)）]/g;
const NUMBER_BEFORE_NAME = /^\d{1,4}(?=\p{Lu}\p{Ll})/u;
const LETTER = /\p{L}/u;

function parseNumber(marker: string): number {
  return Number(marker.normalize('NFKC').replace(/\D/g, ''));
}

function getPunctuation(marker: string): string {
  return marker.normalize('NFKC').replace(/\d/g, '').slice(0, 1);
}

/** Finds the numbers that are punctuated like the first, which leaves out the rating in "1. Mira (4)". */
function findNumberMarkers(text: string): RegExpExecArray[] {
  if (text.search(NUMBER_OR_NOTE) === -1) return [];
  const markers = Array.from(text.matchAll(NUMBER_OR_NOTE)).filter((match) => match[1]);
  return markers.filter(([marker]) => getPunctuation(marker) === getPunctuation(markers[0][0]));
}

/** Splits "Futsal 1. Mira 2. Jonas" before each number. "Sato (1), Sato (2)" is not a numbered list. */
function splitAtNumbers(text: string): string[] {
  const markers = findNumberMarkers(text);
  const numbers = markers.map(([marker]) => parseNumber(marker));
  const isAscending = numbers.every((number, index) => index === 0 || number > numbers[index - 1]);
  if (markers.length < 2 || !isAscending) return [text];

  const items = markers.map((marker, index) => text.slice(marker.index, markers.at(index + 1)?.index).trim());
  const prefix = text.slice(0, markers[0].index);
  if (!LETTER.test(prefix)) return [prefix + items[0], ...items.slice(1)];
  const startsList = numbers[0] === 1 && !/^[(（]|^.、/.test(items[0]) && LETTER.test(items[1]);
  return startsList ? [prefix.trim(), ...items] : [text];
}

/** "2Jonas" is numbered next to line 1 or 3. Elsewhere, as in "2Face", the digit is part of the name. */
function punctuateNumber(line: ListLine, index: number, lines: ListLine[]): ListLine {
  if (!NUMBER_BEFORE_NAME.test(line.text)) return line;
  const number = parseInt(line.text, 10);
  const neighbors = lines.slice(Math.max(0, index - 1), index + 2);
  const isInSequence = neighbors.some(({ text }) => Math.abs(parseInt(text, 10) - number) === 1);
  return isInSequence ? { ...line, text: line.text.replace(NUMBER_BEFORE_NAME, '$&. ') } : line;
}

/** Rewrites numbering that only its sequence reveals as one "1. Name" item a line. */
export function normalizeNumbering(lines: ListLine[]): ListLine[] {
  return lines
    .flatMap((line) =>
      line.skipReason || line.isTableCell
        ? line
        : splitAtNumbers(line.text).map((text) => ({ ...line, text })),
    )
    .map(punctuateNumber);
}
