import { MAX_NAME_LENGTH } from '@/domain/limits';
import { getNameKey } from '@/domain/names/normalizeName';

import type { Roster } from './types';

export const RESTORE_CHOICES = ['keepExisting', 'replace', 'keepBoth'] as const;
export type RestoreChoice = (typeof RESTORE_CHOICES)[number];

/** A roster from a backup. `choice` is null when this device has no roster with its id. */
export type RestoreItem = { roster: Roster; choice: RestoreChoice | null };

/** Plans a restore that adds the missing rosters and changes none of `existingRosterIds`. */
export function createRestorePlan(backupRosters: Roster[], existingRosterIds: string[]): RestoreItem[] {
  return backupRosters.map((roster) => ({
    roster,
    choice: existingRosterIds.includes(roster.id) ? 'keepExisting' : null,
  }));
}

function getUniqueName(name: string, usedNameKeys: Set<string>): string {
  let uniqueName = name;
  for (let copyNumber = 2; usedNameKeys.has(getNameKey(uniqueName)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const codePoints = Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length);
    uniqueName = codePoints.join('').trimEnd() + suffix;
  }
  return uniqueName;
}

/** Returns the rosters that `plan` writes. A name that another roster has gets a number. */
export function resolveRestorePlan(
  plan: RestoreItem[],
  existingRosters: Roster[],
  createId: () => string,
): Roster[] {
  const restoredRosters = plan
    .filter(({ choice }) => choice !== 'keepExisting')
    .map(({ roster, choice }) => (choice === 'keepBoth' ? { ...roster, id: createId() } : roster));
  const restoredIds = new Set(restoredRosters.map((roster) => roster.id));
  const keptRosters = existingRosters.filter((roster) => !restoredIds.has(roster.id));
  const usedNameKeys = new Set(keptRosters.map((roster) => getNameKey(roster.name)));

  return restoredRosters.map((roster) => {
    const name = getUniqueName(roster.name, usedNameKeys);
    usedNameKeys.add(getNameKey(name));
    return { ...roster, name };
  });
}
