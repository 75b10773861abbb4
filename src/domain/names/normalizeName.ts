/** Returns `text` as it is stored: composed (NFC), trimmed, with inner whitespace as one space. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two names are duplicates when their keys are equal. */
export function getNameKey(name: string): string {
  return normalizeName(name).normalize('NFKC').toLowerCase();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
