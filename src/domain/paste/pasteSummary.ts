import { addMembers, createMember, setAttendance } from '@/domain/roster/members';
import type { RecordIdentity, Roster } from '@/domain/roster/types';

import type { PasteRow } from './pasteRows';

type PasteSummary = {
  newNames: string[];
  /** The existing members among the selected rows. */
  listedMemberIds: Set<string>;
};

export function summarizePaste(rows: PasteRow[]): PasteSummary {
  const selectedRows = rows.filter((row) => row.isSelected);
  return {
    newNames: selectedRows.filter((row) => row.member === null).map((row) => row.name),
    listedMemberIds: new Set(selectedRows.flatMap((row) => row.member?.id ?? [])),
  };
}

/** Returns the names of the present members whom taking attendance would mark absent. */
export function getUnlistedNames(roster: Roster, { listedMemberIds }: PasteSummary): string[] {
  return roster.members
    .filter((member) => member.present && !listedMemberIds.has(member.id))
    .map((member) => member.name);
}

/** Adds the new names. With `takesAttendance`, the pasted people become the only ones present. */
export function applyPaste(
  roster: Roster,
  { newNames, listedMemberIds }: PasteSummary,
  takesAttendance: boolean,
  createIdentity: () => RecordIdentity,
): Roster {
  const newMembers = newNames.map((name) => createMember(createIdentity(), name));
  const baseRoster = takesAttendance ? setAttendance(roster, (id) => listedMemberIds.has(id)) : roster;
  return addMembers(baseRoster, newMembers);
}
