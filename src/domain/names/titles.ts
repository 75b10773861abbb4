import { cleanName } from './cleanName';
import { exceedsNameLength } from './length';
import { canStartList, isListItem } from './markers';
import { removeTrailingNote } from './removeTrailingNote';
import { isSentence } from './sentences';
import { splitAtSeparators } from './separators';
import type { ListLine } from './types';

const WEEKDAY =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|tues?|wed|thu(?:rs)?|fri|sat|today|tonight|tomorrow|this week)\b|[月火水木金土日]曜日?|\([月火水木金土日]\)|[今本明]日の|[今来]週/i;
const DATE_WITH_MONTH_NAME =
  /\b\d{1,2}(?:st|nd|rd|th)? (?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:r?uary|ch|il|e|y|ust|t|(?:t?em|o)ber)?\b|\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6} \d{1,2}(?![\d:])/i;
const NUMERIC_DATE = /\d{1,4}\/\d{1,2}|\d{1,2}月\d{1,2}日|\b\d{1,4}[.-]\d{1,2}[.-]\d/;
const TIME = /\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\d{1,2}[:h]\d\d|\d{1,2}時/i;
const PRICE_OR_CAPACITY = /[$£€¥]\d|\d(?:[円名人€]| (?:players|spots|places)(?: left| max| needed)?)/i;
const ACTIVITY =
  /\b(?:futsal|soccer|footy|(?:foot|basket|volley|hand|net)ball|badminton|tennis|hockey|practice|training|game|match|sign[ -]?up|\d[ -]a[ -]side|\dv\d)\b|フットサル|サッカー|(?:バスケ(?:ット)?|バレー)(?:ボール)?|バドミントン|テニス|練習|試合|大会/i;
// Case-sensitive, because Hall, Park, Court and Field are family names.
const VENUE = /\b(?:hall|park|court|field|[Gg]ym|[Pp]itch)\b|体育館|コート|公園|グラウンド/;
const LIST_WORD = /\b(?:list|roster|players|attendance)\b|参加者|メンバー|名簿|出欠/;

// Sunday, May and June are also names, so a day needs a second detail to make a title.
const DAY_DETAILS = [WEEKDAY, DATE_WITH_MONTH_NAME];
const UNAMBIGUOUS_DETAILS = [NUMERIC_DATE, TIME, PRICE_OR_CAPACITY, ACTIVITY];
const EVENT_DETAILS = [...DAY_DETAILS, ...UNAMBIGUOUS_DETAILS, VENUE, LIST_WORD];
const EVENT_EMOJI = /^[📍📅📆🗓⏰🕐-🕧🏟💰💵💶💷]/u;

const MAX_UNRECOGNIZED_TITLE_COUNT = 2;

/** Tests for a line that cannot be a name, wherever it stands. */
function describesEvent(line: string): boolean {
  if (EVENT_EMOJI.test(line)) return true;
  const text = removeTrailingNote(line).normalize('NFKC');
  const details = EVENT_DETAILS.filter((detail) => detail.test(text));
  if (details.length === 0) return false;
  if (details.length === 1) {
    return UNAMBIGUOUS_DETAILS.includes(details[0]) && cleanName(text.replace(details[0], '')) === '';
  }
  return splitAtSeparators(text).every((item) => details.some((detail) => detail.test(item)));
}

function resemblesTitle({ text, skipReason }: ListLine): boolean {
  if (skipReason === 'title' || exceedsNameLength(text) || isSentence(text)) return true;
  return EVENT_DETAILS.some((detail) => detail.test(text.normalize('NFKC')));
}

/** Counts the lines that introduce a numbered or bulleted list or a table; 0 when they may be names. */
function countIntroductionLines(lines: ListLine[]): number {
  const items = lines.filter((line) => !line.skipReason && (line.nameCells ?? isListItem(line.text)));
  if (items.length === 0) return 0;
  const [firstItem] = items;
  if (firstItem.attendance === 'waitingList' || firstItem.attendance === 'notComing') return 0;

  const lineCount = lines.findIndex((line) => line === firstItem || line.skipReason === 'heading');
  const isTableWithHeader = firstItem.nameCells !== undefined && lines[lineCount] !== firstItem;
  if (!isTableWithHeader && !canStartList(firstItem.text)) return 0;

  const introduction = lines.slice(0, lineCount).filter((line) => cleanName(line.text) !== '');
  const unrecognizedCount = introduction.filter((line) => !resemblesTitle(line)).length;
  const maxCount = unrecognizedCount < introduction.length ? MAX_UNRECOGNIZED_TITLE_COUNT : 1;
  return unrecognizedCount <= maxCount && unrecognizedCount < items.length ? lineCount : 0;
}

function markTitle(line: ListLine): ListLine {
  return cleanName(line.text) === '' ? line : { text: line.text, skipReason: 'title' };
}

/** Marks the lines that describe the event, and those that introduce the list. */
export function markTitles(lines: ListLine[]): ListLine[] {
  const markedLines = lines.map((line) =>
    !line.nameCells && describesEvent(line.text) ? markTitle(line) : line,
  );
  const introductionLineCount = countIntroductionLines(markedLines);
  return markedLines.map((line, index) => (index < introductionLineCount ? markTitle(line) : line));
}
