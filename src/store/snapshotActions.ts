import { createRestorePlan } from '@/domain/roster/restorePlan';
import type { Roster } from '@/domain/roster/types';
import { createSnapshot } from '@/storage/snapshot';

import type { RosterActions } from './rosterActions';
import { selectHasUnreadableData, selectStoredRosterIds } from './selectors';
import type { ExceededLimit, StoreDependencies } from './state';

export type SnapshotActions = ReturnType<typeof createSnapshotActions>;

export function createSnapshotActions(
  { getState, setState, services }: StoreDependencies,
  { restoreRosters }: RosterActions,
) {
  const snapshot = createSnapshot(services.snapshotFile);
  // The rosters at start or at the last snapshot. Any change replaces the array in the state.
  let baselineRosters: Roster[] | null = null;

  /** Offers the snapshot when the database has no roster, readable or not. */
  async function loadSnapshotOffer(): Promise<void> {
    const { rosters, unreadableData, isSnapshotUnreadable } = getState();
    baselineRosters ??= rosters;
    const isDatabaseEmpty =
      rosters.length === 0 && unreadableData.rosterIds.length === 0 && !unreadableData.isKeyListUnreadable;
    if (!isDatabaseEmpty && !isSnapshotUnreadable) return;
    try {
      const backup = await snapshot.readBackup();
      setState({ snapshotOffer: backup?.rosters.length ? backup : null, isSnapshotUnreadable: false });
    } catch {
      setState({ isSnapshotUnreadable: true });
    }
  }

  /** Replaces the snapshot after a change, unless it may hold the only readable copy of a roster. */
  async function saveSnapshot(): Promise<void> {
    const state = getState();
    if (!state.isLoaded || state.rosters === baselineRosters) return;
    if (state.snapshotOffer || selectHasUnreadableData(state)) return;
    try {
      await snapshot.writeRosters(state.rosters);
      baselineRosters = state.rosters;
    } catch {
      // The previous snapshot is intact, and the next call writes again.
    }
  }

  function restoreSnapshot(): ExceededLimit | null {
    const state = getState();
    const exceededLimit = restoreRosters(
      createRestorePlan(state.snapshotOffer?.rosters ?? [], selectStoredRosterIds(state)),
    );
    if (!exceededLimit) setState({ snapshotOffer: null });
    return exceededLimit;
  }

  async function deleteSnapshot(): Promise<void> {
    setState({ snapshotOffer: null, isSnapshotUnreadable: false });
    await snapshot.deleteFiles();
  }

  return { loadSnapshotOffer, saveSnapshot, restoreSnapshot, deleteSnapshot };
}
