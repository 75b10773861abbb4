import { partition } from 'es-toolkit';

import { MAX_NAME_LENGTH } from '@/domain/limits';

import { cleanName } from './cleanName';
import { exceedsLength } from './length';
import { canStartList, isEmptySlot, isListItem, isNumbered, removeTrailingSymbols } from './markers';
import { removeTrailingNote } from './removeTrailingNote';
import { isSentence } from './sentences';
import { splitAtSeparators } from './separators';
import type { ListLine } from './types';

const WEEKDAY =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|tues?|wed|thu(?:rs)?|fri|sat|today|tonight|tomorrow|this week)\b|[月火水木金土日]曜日?|\([月火水木金土日]\)|[今本明]日の|[今来]週/i;
const DATE_WITH_MONTH_NAME =
  /\b\d{1,2}(?:st|nd|rd|th)? (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|(?:t?em|o)ber)?\b|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6} \d{1,2}(?![\d:])/i;
const NUMERIC_DATE = /\d{1,4}\/\d{1,2}|\d{1,2}月\d{1,2}日|\b\d{1,4}[.-]\d{1,2}[.-]\d/;
const TIME = /\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\d{1,2}[:h]\d\d|\d{1,2}時半?(?:集合|開始)?/i;
const PRICE_OR_CAPACITY = /[$£€¥]\d|\d(?:[円名人€]| (?:players|spots|places)(?: left| max| needed)?)/i;
const ACTIVITY =
  /\b(?:futsal|soccer|footy|(?:foot|basket|volley|hand|net)ball|badminton|tennis|hockey|practice|training|sign[ -]?up|\d[ -]a[ -]side|\dv\d)\b|フットサル|サッカー|(?:バスケ(?:ット)?|バレー)(?:ボール)?|バドミントン|テニス|練習|試合|大会/i;
// Case-sensitive, because Hall, Park, Court and Field are family names.
const VENUE = /\b(?:hall|park|court|field|[Gg]ym|[Pp]itch)\b|体育館|コート|公園|グラウンド/;
const LIST_WORD = /\b(?:list|roster|players|attendance|game|match)\b|参加者|メンバー|名簿|出欠/i;

const UNAMBIGUOUS_DETAILS = [NUMERIC_DATE, TIME, PRICE_OR_CAPACITY, ACTIVITY];
const TITLE_DETAILS = [...UNAMBIGUOUS_DETAILS, VENUE, LIST_WORD];
// Sunday, May and June are also names, so a day counts only beside another detail.
const EVENT_DETAILS = [...TITLE_DETAILS, WEEKDAY, DATE_WITH_MONTH_NAME];
const EVENT_LINE = /^[📍📅📆🗓🏟]|体育館$/u;
const NUMBERED_ITEM_OR_LABEL = /^\d{1,4}[.)](?!\d)|[:：]$/;

// How far the items of a list must outnumber unmarked lines before those stop counting as names.
const MIN_ITEMS_PER_POSSIBLE_NAME = 3;

/** Tests for a line that cannot be a name, at any position in the list. */
function describesEvent(line: string): boolean {
  if (NUMBERED_ITEM_OR_LABEL.test(line)) return false;
  if (EVENT_LINE.test(line)) return true;
  const text = removeTrailingNote(removeTrailingSymbols(line)).normalize('NFKC');
  const details = EVENT_DETAILS.filter((detail) => detail.test(text));
  if (details.length === 0) return false;
  if (details.length === 1) {
    return UNAMBIGUOUS_DETAILS.includes(details[0]) && cleanName(text.replace(details[0], '')) === '';
  }
  return splitAtSeparators(text).every((item) => details.some((detail) => detail.test(item)));
}

function resemblesTitle(text: string): boolean {
  if (exceedsLength(text, MAX_NAME_LENGTH) || isSentence(text)) return true;
  return TITLE_DETAILS.some((detail) => detail.test(text.normalize('NFKC')));
}

function countPossibleNames(lines: ListLine[]): number {
  return lines
    .flatMap((line) => (line.skipReason ? [] : splitAtSeparators(line.text)))
    .filter((item) => cleanName(item) !== '' && !resemblesTitle(item)).length;
}

/** "-----" and "£5 each" start with a bullet and a number, but are not items. */
function isNameItem({ text, skipReason }: ListLine): boolean {
  if (skipReason || !isListItem(text)) return false;
  if (cleanName(text) === '') return isEmptySlot(text);
  return canStartList(text) || !PRICE_OR_CAPACITY.test(text);
}

/** Counts the lines that introduce a numbered or bulleted list; 0 when they may be names. */
function countIntroductionLines(lines: ListLine[]): number {
  const [items, otherLines] = partition(lines, isNameItem);
  const firstItem = items.at(0);
  if (!firstItem || !canStartList(firstItem.text) || (firstItem.attendance ?? 'coming') !== 'coming')
    return 0;

  // Symbols before only some of the names are annotations, not bullets.
  if (!isNumbered(firstItem.text)) {
    const laterLines = otherLines.slice(lines.indexOf(firstItem));
    if (items.length < countPossibleNames(laterLines) * MIN_ITEMS_PER_POSSIBLE_NAME) return 0;
  }

  const lineCount = lines.findIndex((line) => line === firstItem || line.skipReason === 'heading');
  const introduction = lines.slice(0, lineCount);
  const nameCount = countPossibleNames(introduction);
  const hasTitle = introduction.some((line) => line.skipReason === 'title' || resemblesTitle(line.text));
  const minItemCount = hasTitle || nameCount === 1 ? nameCount + 1 : nameCount * MIN_ITEMS_PER_POSSIBLE_NAME;
  return items.length >= Math.max(2, minItemCount) ? lineCount : 0;
}

function markTitle(line: ListLine): ListLine {
  return cleanName(line.text) === '' ? line : { text: line.text, skipReason: 'title' };
}

/** Marks the lines that describe the event, and those that introduce the list. */
export function markTitles(lines: ListLine[]): ListLine[] {
  const markedLines = lines.map((line) =>
    !line.isTableCell && describesEvent(line.text) ? markTitle(line) : line,
  );
  const introductionLineCount = countIntroductionLines(markedLines);
  return markedLines.map((line, index) => (index < introductionLineCount ? markTitle(line) : line));
}
