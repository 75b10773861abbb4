import { partition } from 'es-toolkit';

import { MAX_NAME_LENGTH, MAX_PASTE_LENGTH } from '@/domain/limits';
import { exceedsLength } from '@/domain/names/length';
import { getNameKey, normalizeName } from '@/domain/names/normalizeName';
import { parseNameList } from '@/domain/names/parseNameList';
import { findPerson, type PersonIndex } from '@/domain/names/personIndex';
import type { SkipReason } from '@/domain/names/types';
import type { Member } from '@/domain/roster/types';

/** One row of the paste preview. */
export type PasteRow = {
  /** Stays the same while other lines of the text change. */
  id: string;
  name: string;
  /** The member that `name` refers to, or null for a new person. */
  member: Member | null;
  skipReason: SkipReason | null;
  isSelected: boolean;
};

/** The user's changes to one row. A corrected name is taken literally, with any bracketed note. */
export type PasteRowEdit = { isSelected: boolean; correctedName?: string };

export function isPasteTooLong(text: string): boolean {
  return exceedsLength(text, MAX_PASTE_LENGTH);
}

/** Parses `text` into rows: new names first, then existing members, then skipped lines. */
export function createPasteRows(text: string, memberIndex: PersonIndex<Member>): PasteRow[] {
  const occurrenceCountByName = new Map<string, number>();

  function createRow(name: string, skipReason: SkipReason | null): PasteRow {
    const occurrenceCount = (occurrenceCountByName.get(name) ?? 0) + 1;
    occurrenceCountByName.set(name, occurrenceCount);
    const member = findPerson(name, memberIndex);
    return { id: `${occurrenceCount}:${name}`, name, member, skipReason, isSelected: skipReason === null };
  }

  const { names, skippedLines } = parseNameList(text);
  const nameRows = names.map((name) => createRow(name, null));
  const [newRows, memberRows] = partition(nameRows, (row) => row.member === null);
  // The user can select a skipped line, which stores its text as a name.
  const skippedRows = skippedLines
    .map((line) => createRow(normalizeName(line.text), line.reason))
    .filter((row) => row.name !== '');
  return [...newRows, ...memberRows, ...skippedRows];
}

/** True when the row cannot be selected until its name is corrected. */
export function requiresCorrection({ skipReason }: PasteRow): boolean {
  return skipReason === 'tooLong' || skipReason === 'duplicate';
}

/** Applies the edits, then checks length and duplicates again, since an edit can cause or resolve either. */
export function applyPasteEdits(
  rows: PasteRow[],
  editByRowId: ReadonlyMap<string, PasteRowEdit>,
  memberIndex: PersonIndex<Member>,
): PasteRow[] {
  const selectedNameKeys = new Set<string>();

  function applyEdit(row: PasteRow): PasteRow {
    const edit = editByRowId.get(row.id);
    if (!edit) return row;
    const { isSelected, correctedName } = edit;
    if (correctedName === undefined) return { ...row, isSelected };
    const member = memberIndex.byNameKey.get(getNameKey(correctedName)) ?? null;
    return { id: row.id, name: correctedName, member, skipReason: null, isSelected };
  }

  function validateRow(row: PasteRow): PasteRow {
    const storedName = row.member?.name ?? row.name;
    if (exceedsLength(storedName, MAX_NAME_LENGTH))
      return { ...row, skipReason: 'tooLong', isSelected: false };
    // A skipped row keeps its reason, also when an earlier row has the same name.
    if (!row.isSelected && row.skipReason !== null && !requiresCorrection(row)) return row;
    const nameKey = getNameKey(storedName);
    if (selectedNameKeys.has(nameKey)) return { ...row, skipReason: 'duplicate', isSelected: false };
    if (row.isSelected) selectedNameKeys.add(nameKey);
    return requiresCorrection(row) ? { ...row, skipReason: null } : row;
  }

  return rows.map(applyEdit).map(validateRow);
}
