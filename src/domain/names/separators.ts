import { removeListMarkers } from './markers';
import { removeTrailingNote } from './removeTrailingNote';
import { isSentence } from './sentences';

const SINGLE_WORD = /^\p{L}+$/u;

// Quotes protect one comma, as in "Voss, Mira". With more, they enclose a list.
const ENCLOSED_TEXT = /[(（][^()（）]*[)）]|\[[^[\]]*\]|【[^【】]*】|["“][^"“”,;]+,[^"“”,;]+["”](?![^ ,;<])/;
const DELIMITER = /,(?! ?[JS]r\b)|[，、､;；|｜／]| \/ | (?=[@＠][^ \d]|[•・●])/;
const DELIMITER_OUTSIDE_ENCLOSED_TEXT = new RegExp(`(${ENCLOSED_TEXT.source})|${DELIMITER.source}`, 'g');

const NUMBER_WITH_COMMA = /^([0-9０-９]{1,4})[、,，](?![0-9０-９])/;
const COPULA_AFTER_LIST = /(、[^、]+)です[。！!]?$/;
const CONJUNCTION = /(?:^| )(?:and|&|\+) (?!\d)|＆/;
const MAX_CONJOINED_WORD_COUNT = 3;
const REPEATED_MARK = /[・/]/;
const KATAKANA_NOTE_DATE_OR_URL = /[ァ-ヶ]|[(（]|\d\/|\.[a-z]/;

function splitAtDelimiters(text: string): string[] {
  return text
    .replace(DELIMITER_OUTSIDE_ENCLOSED_TEXT, (_match, enclosedText?: string) => enclosedText ?? '\n')
    .split('\n');
}

function splitAtConjunctions(text: string): string[] {
  if (!CONJUNCTION.test(text.replace(ENCLOSED_TEXT, ''))) return [text];
  const items = text.trim().split(CONJUNCTION);
  return items.every((item) => item.split(' ').length <= MAX_CONJOINED_WORD_COUNT) ? items : [text];
}

/** Splits "佐藤・伊藤・森" and "Mira/Jonas/Tariq". A single middle dot, or one beside katakana, is in a name. */
function splitAtRepeatedMarks(text: string): string[] {
  if (!REPEATED_MARK.test(text) || KATAKANA_NOTE_DATE_OR_URL.test(text)) return [text];
  const items = removeListMarkers(text).split(REPEATED_MARK);
  return items.length > 2 ? items : [text];
}

/** Splits a normalized `line` into the entries of single people. A sentence stays whole. */
export function splitAtSeparators(line: string): string[] {
  if (SINGLE_WORD.test(line)) return [line];
  const items = splitAtDelimiters(line.replace(NUMBER_WITH_COMMA, '$1.').replace(COPULA_AFTER_LIST, '$1'))
    .flatMap(splitAtConjunctions)
    .flatMap(splitAtRepeatedMarks)
    .map((item) => item.trim())
    .filter((item) => item !== '');
  return items.length === 0 || isSentence(removeTrailingNote(items[0])) ? [line] : items;
}
