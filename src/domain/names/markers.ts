import { dropRightWhile } from 'es-toolkit';

// Opening brackets, quotes and underscores can start a name. 〇 and ー are typed as bullets.
const LEADING_SYMBOLS = /^(?:[^\p{L}\p{N}_([（［【「<＜〈《"“'‘]|[〇ー])+/u;
const TRAILING_SYMBOL = /[\p{S}\p{Pd} *:：!！?？。…・•\u{e0020}-\u{e007f}]|\u200d|\ufe0e|\ufe0f/u;
const BULLET = /^[-–—−－ー*＊+•◦‣⁃·・･●○〇◯■□▪◆◇▶►☐☑\uf0b7]/;
const BOLD_TEXT = /^\*+[^\s*][^*]*\*/;
const CHECKBOX_OR_TIME = /^\[[ xX✓✔]?\]|^\d{1,2}:\d\d (?![AaPp][Mm]\b)/;

// The lookaheads leave times, dates and counters ("19:00", "1-12", "3年") intact.
const NUMBER_PATTERNS = [
  /[(（[][0-9０-９]{1,4}[)）\]]/,
  /(?:[Nn][Oo]\.? ?)?[0-9０-９]{1,4} ?[.．)）\]:：、,，/番–—-](?![0-9０-９])/,
  /(?:[Nn][Oo]\.? ?)?[0-9０-９]{1,4}(?: |(?=[ぁ-ヶ一-鿿])(?![年組班]|[月時人名円](?![一-鿿])))/,
  /\(?[a-z]\)|[a-z]\. (?=[A-Z])/,
  /[①-⒛⓫-⓾❶-➓㉑-㉟㊱-㊿]/,
  /(?:\d\ufe0f?\u20e3){1,3}/,
];
const LIST_NUMBER = new RegExp(`^(?:${NUMBER_PATTERNS.map((pattern) => pattern.source).join('|')})`);
const NUMBER_ONE = /^\D*0*[1❶➀➊]\D*$|^\(?a/;

export function removeLeadingSymbols(text: string): string {
  return text.replace(LEADING_SYMBOLS, '');
}

export function removeTrailingSymbols(text: string): string {
  if (!TRAILING_SYMBOL.test(text)) return text;
  return dropRightWhile(Array.from(text), (character) => TRAILING_SYMBOL.test(character)).join('');
}

/** Removes the emoji, bullet, number, checkbox, message time and mention sign that precede a name. */
export function removeListMarkers(text: string): string {
  const unnumberedText = removeLeadingSymbols(text).replace(LIST_NUMBER, '');
  return removeLeadingSymbols(removeLeadingSymbols(unnumberedText).replace(CHECKBOX_OR_TIME, ''));
}

function getListNumber(text: string): string | undefined {
  return LIST_NUMBER.exec(removeLeadingSymbols(text))?.[0];
}

export function isNumbered(text: string): boolean {
  return getListNumber(text) !== undefined;
}

function isBulleted(text: string): boolean {
  return BULLET.test(text) && !BOLD_TEXT.test(text);
}

export function isListItem(text: string): boolean {
  return isNumbered(text) || isBulleted(text);
}

export function canStartList(text: string): boolean {
  const listNumber = getListNumber(text);
  return listNumber === undefined ? isBulleted(text) : NUMBER_ONE.test(listNumber.normalize('NFKC'));
}

/** Tests for a number that nobody has signed up beside, such as "3." or "4. ___". */
export function isEmptySlot(text: string): boolean {
  return LIST_NUMBER.test(text) && /^[ ._…-]*$/.test(text.replace(LIST_NUMBER, ''));
}
