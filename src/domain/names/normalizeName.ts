const INVISIBLE_CHARACTER = /[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800\ufffc]/gu;
const WHITESPACE_CONTROL = /[\t-\r\u0085]/;

// Joiners, variation selectors and emoji tags change how the preceding character is drawn.
const MODIFIER = /[\p{Join_Control}\p{Variation_Selector}\u{e0020}-\u{e007f}]/u;
const MODIFIERS_WITHOUT_EFFECT =
  /(^|[\sA-Za-z])[\p{Join_Control}\p{Variation_Selector}\u{e0020}-\u{e007f}]+/gu;
const TRAILING_JOINER = /\p{Join_Control}(?=[\s\p{Join_Control}]|$)/gu;

// normalize() is quadratic in a run of combining marks. 30 is the limit of Unicode's stream-safe format.
const EXCESS_COMBINING_MARKS = /([\p{M}ﾞﾟ]{30})[\p{M}ﾞﾟ]+/gu;

function removeInvisibleCharacters(text: string): string {
  if (text.search(INVISIBLE_CHARACTER) === -1) return text;
  return text
    .replace(INVISIBLE_CHARACTER, (character) => {
      if (WHITESPACE_CONTROL.test(character)) return ' ';
      return MODIFIER.test(character) ? character : '';
    })
    .replace(MODIFIERS_WITHOUT_EFFECT, '$1')
    .replace(TRAILING_JOINER, '');
}

/**
 * Returns `text` as it is stored: without invisible characters, composed (NFC), trimmed, with inner
 * whitespace as one space.
 */
export function normalizeName(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(EXCESS_COMBINING_MARKS, '$1')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Two names are duplicates when their keys are equal. */
export function getNameKey(name: string): string {
  return normalizeName(name).normalize('NFKC').toLowerCase();
}
