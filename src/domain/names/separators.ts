import { isNumbered, removeListMarkers } from './markers';
import { removeTrailingNote } from './removeTrailingNote';
import { isSentence } from './sentences';

// Quotes protect one comma, as in "Voss, Mira". With more, they enclose a list.
const ENCLOSED_TEXT = /[(（][^()（）]*[)）]|\[[^[\]]*\]|【[^【】]*】|["“][^"“”,;]+,[^"“”,;]+["”](?![^ ,;<])/;
const DELIMITER = /,(?! ?[JS]r\b)|[，、､;；|｜／]| \/ | (?=[@＠][^ \d]|[•・●])/;
const DELIMITER_OUTSIDE_ENCLOSED_TEXT = new RegExp(`(${ENCLOSED_TEXT.source})|${DELIMITER.source}`, 'g');

const NUMBER_WITH_COMMA = /^([0-9０-９]{1,4})[、,，](?![0-9０-９])/;
const INLINE_NUMBER =
  / (?=[(（]?[0-9０-９]{1,3}[.．)）] ?[^\s0-9０-９])| (?=\d\ufe0f?\u20e3)|(?=[①-⑳] ?[^\s,、])/g;
const CONJUNCTION = /(?:^| )(?:and|&|\+) (?!\d)|＆/;
const MAX_CONJOINED_WORD_COUNT = 3;
const MIN_MIDDLE_DOT_ITEM_COUNT = 3;

function splitAtNumbers(text: string): string[] {
  return isNumbered(text) ? text.replace(NUMBER_WITH_COMMA, '$1.').split(INLINE_NUMBER) : [text];
}

function splitAtDelimiters(text: string): string[] {
  return text
    .replace(DELIMITER_OUTSIDE_ENCLOSED_TEXT, (_match, enclosedText?: string) => enclosedText ?? '\n')
    .split('\n');
}

function splitAtConjunctions(text: string): string[] {
  if (!CONJUNCTION.test(removeTrailingNote(text))) return [text];
  const items = text.trim().split(CONJUNCTION);
  return items.every((item) => item.split(' ').length <= MAX_CONJOINED_WORD_COUNT) ? items : [text];
}

/** A middle dot separates "佐藤・伊藤・森", but joins the parts of a name that has katakana. */
function splitAtMiddleDots(text: string): string[] {
  if (!text.includes('・') || /[ァ-ヶ(（]/.test(text)) return [text];
  const items = removeListMarkers(text).split('・');
  return items.length >= MIN_MIDDLE_DOT_ITEM_COUNT ? items : [text];
}

/** Splits a normalized `line` into the entries of single people. A sentence stays whole. */
export function splitAtSeparators(line: string): string[] {
  const items = splitAtNumbers(line)
    .flatMap(splitAtDelimiters)
    .flatMap(splitAtConjunctions)
    .flatMap(splitAtMiddleDots)
    .map((item) => item.trim())
    .filter((item) => item !== '');
  return items.length === 0 || isSentence(removeTrailingNote(items[0])) ? [line] : items;
}
