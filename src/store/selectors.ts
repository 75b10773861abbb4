import { indexRecords } from '@/domain/roster/records';
import type { Member, Roster } from '@/domain/roster/types';
import type { Revision } from '@/domain/teams/revisions';

import type { AppState } from './state';

/** Throws for an unknown `rosterId`. A roster can be deleted only while none of its routes is mounted. */
export function selectRoster(state: AppState, rosterId: string): Roster {
  const roster = state.rosters.find(({ id }) => id === rosterId);
  if (!roster) throw new Error(`rosterId must name a loaded roster, received ${rosterId}`);
  return roster;
}

// Every mounted member row runs `selectMember` on each change, so the index is built once for each list.
const memberIndexCache = new WeakMap<Member[], Map<string, Member>>();

export function selectMember(state: AppState, rosterId: string, memberId: string): Member | undefined {
  const { members } = selectRoster(state, rosterId);
  const memberById = memberIndexCache.get(members) ?? indexRecords(members);
  memberIndexCache.set(members, memberById);
  return memberById.get(memberId);
}

export function selectCurrentRevision(state: AppState): Revision {
  const revision = state.revisions.at(-1);
  if (!revision) throw new Error('revisions must not be empty: call startSplit first');
  return revision;
}

export function selectCanDiscardUnreadableData(state: AppState): boolean {
  return state.unreadableData.valueCount > 0 || state.isSnapshotUnreadable;
}

export function selectHasUnreadableData(state: AppState): boolean {
  return selectCanDiscardUnreadableData(state) || state.unreadableData.isKeyListUnreadable;
}

/** Returns the id of every roster on this device, readable or not. */
export function selectStoredRosterIds(state: AppState): string[] {
  return [...state.rosters.map((roster) => roster.id), ...state.unreadableData.rosterIds];
}
