/** True when `text` has more than `maxLength` code points. */
export function exceedsLength(text: string, maxLength: number): boolean {
  // A code point is one or two UTF-16 units, so code points are counted only between those bounds.
  if (text.length <= maxLength) return false;
  return text.length > 2 * maxLength || Array.from(text).length > maxLength;
}
