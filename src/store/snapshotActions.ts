import { attemptAsync } from 'es-toolkit';

import { pickRecords } from '@/domain/roster/records';
import { createRestorePlan } from '@/domain/roster/restorePlan';
import type { Roster } from '@/domain/roster/types';
import { createSnapshotStorage } from '@/storage/snapshot';

import type { RosterActions } from './rosterActions';
import { selectHasUnreadableData, selectStoredRosterIds } from './selectors';
import type { ExceededLimit, StoreDependencies } from './state';

export type SnapshotActions = ReturnType<typeof createSnapshotActions>;

export function createSnapshotActions(
  { getState, setState, services }: StoreDependencies,
  { restoreRosters }: RosterActions,
) {
  const snapshotStorage = createSnapshotStorage(services.snapshotFile);
  // The rosters at start or at the last snapshot. Any change replaces the array in the state.
  let baselineRosters: Roster[] | null = null;
  let deleteCount = 0;

  function initializeSnapshotBaseline(): void {
    baselineRosters ??= getState().rosters;
  }

  /** Offers the snapshot's rosters, or those of them in `rosterIds`, unless it is deleted during the read. */
  async function loadSnapshotOffer(rosterIds?: string[]): Promise<void> {
    const initialDeleteCount = deleteCount;
    const [readError, backup] = await attemptAsync(snapshotStorage.readBackup);
    if (deleteCount !== initialDeleteCount) return;
    const allRosters = backup?.rosters ?? [];
    const rosters = rosterIds ? pickRecords(allRosters, rosterIds) : allRosters;
    setState({
      snapshotOffer: backup && rosters.length > 0 ? { ...backup, rosters } : null,
      isSnapshotUnreadable: readError !== null,
    });
  }

  /** Replaces the snapshot after a change, unless it may hold the only readable copy of a roster. */
  async function saveSnapshot(): Promise<void> {
    const state = getState();
    if (!state.isLoaded || state.rosters === baselineRosters) return;
    if (state.snapshotOffer || selectHasUnreadableData(state)) return;
    try {
      await snapshotStorage.writeRosters(state.rosters);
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
    deleteCount++;
    // Rosters that remain need a new snapshot, even without a change.
    if (getState().rosters.length > 0) baselineRosters = [];
    setState({ snapshotOffer: null, isSnapshotUnreadable: false });
    await snapshotStorage.deleteFiles();
  }

  return { initializeSnapshotBaseline, loadSnapshotOffer, saveSnapshot, restoreSnapshot, deleteSnapshot };
}
