const TRAILING_NOTE = /(?:[(（][^()（）]*[)）]|[[［][^[\]［］]*[\]］]|【[^【】]*】)$/;

/** Returns "Sato" for "Sato (GK)". A `name` that has no bracketed note, or is only one, is unchanged. */
export function removeTrailingNote(name: string): string {
  const noteIndex = name.search(TRAILING_NOTE);
  if (noteIndex === -1) return name;
  return name.slice(0, noteIndex).trimEnd() || name;
}
