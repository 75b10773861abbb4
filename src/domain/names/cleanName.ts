import { removeLeadingSymbols, removeListMarkers, removeTrailingSymbols } from './markers';
import { normalizeName } from './normalizeName';

const LETTER = /\p{L}/u;
const PLAIN_NAME = /^(?!ー)\p{L}+(?: \p{L}+)?$/u;
const ADDRESS_TOKEN = /\w[\w.+@:/?=&%#~-]*/g;
const URL_OR_EMAIL = /^https?:\/\/|^www\.|\w@[\w-]+\.\w/i;
const PHONE_NUMBER = /\+?(?:\(\d{2,4}\)|\d)[\d ()-]{7,18}\d/g;
const EMPTY_BRACKETS = /<>|\(\)|\[\]|（）/g;
const QUOTED_TEXT = /^["“]([^"“”]*)["”]$|^['‘](.*)['’]$|^「([^」]*)」$|^_([^_]+)_$/;
const UNPAIRED_QUOTE = /^["“”]([^"“”]*)$|^([^"“”]*)["“”]$/;
// Initials and abbreviations ("Sato K.", "Jr.") keep their period.
const SENTENCE_PERIOD = /(\p{Ll}{2})\.{1,3}$/u;

function removeContactDetails(text: string): string {
  return text
    .replace(ADDRESS_TOKEN, (token) => (URL_OR_EMAIL.test(token) ? '' : token))
    .replace(PHONE_NUMBER, '')
    .replace(EMPTY_BRACKETS, '');
}

function removeQuotes(text: string): string {
  return text.replace(QUOTED_TEXT, '$1$2$3$4').replace(UNPAIRED_QUOTE, '$1$2');
}

function trimSymbols(text: string): string {
  return removeTrailingSymbols(removeLeadingSymbols(text));
}

/** Returns the name in the normalized `text` without what surrounds it, or '' when it has no letter. */
export function cleanName(text: string): string {
  if (PLAIN_NAME.test(text)) return text;
  if (!LETTER.test(text)) return '';
  const quotedName = trimSymbols(removeContactDetails(removeListMarkers(removeQuotes(text))));
  const name = trimSymbols(removeQuotes(quotedName)).replace(SENTENCE_PERIOD, '$1');
  return LETTER.test(name) ? normalizeName(name) : '';
}
