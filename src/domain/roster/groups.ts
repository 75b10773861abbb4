import { intersection } from 'es-toolkit';

import { mergeGroups } from '@/domain/split/mergeGroups';

import { omitRecord, upsertRecord } from './records';
import type { ConstraintGroup, GroupKind, Roster } from './types';

export function saveGroup(roster: Roster, group: ConstraintGroup): Roster {
  return { ...roster, groups: upsertRecord(roster.groups, group) };
}

export function deleteGroup(roster: Roster, groupId: string): Roster {
  return { ...roster, groups: omitRecord(roster.groups, groupId) };
}

export function getGroups(roster: Roster, kind: GroupKind): ConstraintGroup[] {
  return roster.groups.filter((group) => group.kind === kind);
}

export function getGroupMemberIds(roster: Roster, kind: GroupKind): string[][] {
  return getGroups(roster, kind).map((group) => group.memberIds);
}

/** Returns each set of member ids that is kept together, directly or through overlaps, and also apart. */
export function findGroupConflicts(roster: Roster): string[][] {
  const apartGroups = getGroupMemberIds(roster, 'apart');
  return mergeGroups(getGroupMemberIds(roster, 'together'))
    .flatMap((block) => apartGroups.map((apartIds) => intersection(block, apartIds)))
    .filter((memberIds) => memberIds.length > 1);
}
