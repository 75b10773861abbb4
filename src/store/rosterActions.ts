import { findExceededCountLimit } from '@/domain/roster/countLimits';
import { omitRecord, upsertRecord } from '@/domain/roster/records';
import { resolveRestorePlan, type RestoreItem } from '@/domain/roster/restorePlan';
import type { RecordIdentity, Roster } from '@/domain/roster/types';

import { selectRoster, selectStoredRosterIds } from './selectors';
import type { ExceededLimit, StoreDependencies } from './state';

export type RosterActions = ReturnType<typeof createRosterActions>;

export function createRosterActions({ getState, setState, database, services }: StoreDependencies) {
  function createIdentity(): RecordIdentity {
    return { id: services.random.createId(), createdAt: new Date().toISOString() };
  }

  /** Adds or replaces all of `rosters`, or none when that would exceed the returned limit. */
  function saveRosters(rosters: Roster[]): ExceededLimit | null {
    if (!getState().isLoaded) throw new Error('saveRosters requires loadData to have finished');
    const countLimit = rosters.map(findExceededCountLimit).find((limit) => limit !== null);
    if (countLimit) return countLimit;
    const sizeLimit = database.saveRosters(rosters);
    if (sizeLimit) return sizeLimit;
    setState({ rosters: rosters.reduce(upsertRecord<Roster>, getState().rosters) });
    return null;
  }

  function editRoster(rosterId: string, applyEdit: (roster: Roster) => Roster): ExceededLimit | null {
    const editedRoster = applyEdit(selectRoster(getState(), rosterId));
    return saveRosters([{ ...editedRoster, lastUsedAt: new Date().toISOString() }]);
  }

  function deleteRoster(rosterId: string): void {
    database.removeRoster(rosterId);
    setState({ rosters: omitRecord(getState().rosters, rosterId) });
  }

  /** A roster previewed as new overwrites nothing: if its id may be in use, it is added as a copy. */
  function preventOverwrite(item: RestoreItem): RestoreItem {
    const state = getState();
    const mayExist =
      state.unreadableData.isKeyListUnreadable || selectStoredRosterIds(state).includes(item.roster.id);
    return item.choice === null && mayExist ? { ...item, choice: 'keepBoth' } : item;
  }

  function restoreRosters(plan: RestoreItem[]): ExceededLimit | null {
    const exceededLimit = saveRosters(
      resolveRestorePlan(plan.map(preventOverwrite), getState().rosters, services.random.createId),
    );
    setState({ unreadableData: database.getUnreadableData() });
    return exceededLimit;
  }

  return { createIdentity, saveRosters, editRoster, deleteRoster, restoreRosters };
}
