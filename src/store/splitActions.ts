import { createHistoryTeams, deleteHistoryEntry, saveHistoryEntry } from '@/domain/roster/history';
import { setAttendance } from '@/domain/roster/members';
import type { HistoryEntry, Roster } from '@/domain/roster/types';
import {
  applyAttendance,
  hasAttendanceChanged,
  reopenEntry,
  type Revision,
  type SplitParameters,
  splitRoster,
  swapMembers,
} from '@/domain/teams/revisions';
import { findExcessHistoryIds } from '@/storage/sizeLimits';

import type { PreferenceActions } from './preferenceActions';
import type { RosterActions } from './rosterActions';
import { selectCurrentRevision, selectRoster } from './selectors';
import type { ExceededLimit, StoreDependencies } from './state';

export function createSplitActions(
  { getState, setState, services: { random } }: StoreDependencies,
  { editRoster }: RosterActions,
  { refreshEntitlement }: PreferenceActions,
) {
  const getRoster = (rosterId: string) => selectRoster(getState(), rosterId);
  const getCurrentRevision = () => selectCurrentRevision(getState());
  const pushRevision = (revision: Revision) => setState({ revisions: [...getState().revisions, revision] });

  /** Rechecks the entitlement, marks the roster as used and draws the seed. */
  function prepareSplit(rosterId: string): SplitParameters {
    refreshEntitlement();
    editRoster(rosterId, (roster) => roster);
    return {
      seed: random.createSeed(),
      historyEntryId: random.createId(),
      usesProRules: getState().isProActive,
    };
  }

  function startSplit(rosterId: string): void {
    setState({ revisions: [splitRoster(getRoster(rosterId), prepareSplit(rosterId))] });
  }

  function reopenSplit(rosterId: string, entry: HistoryEntry): void {
    setState({ revisions: [reopenEntry(getRoster(rosterId), entry, getState().isProActive)] });
  }

  function redoSplit(rosterId: string): void {
    const previousRevision = getCurrentRevision();
    const revision = splitRoster(getRoster(rosterId), prepareSplit(rosterId), previousRevision);
    if (revision.warnings.some((warning) => warning.kind === 'redoUnchanged')) {
      // The teams are the same split as before: there is nothing to undo and no second history entry.
      const { historyEntryId } = previousRevision;
      setState({ revisions: [...getState().revisions.slice(0, -1), { ...revision, historyEntryId }] });
    } else {
      pushRevision(revision);
    }
  }

  function swapTeamMembers(rosterId: string, firstMemberId: string, secondMemberId: string): void {
    pushRevision(swapMembers(getRoster(rosterId), getCurrentRevision(), firstMemberId, secondMemberId));
  }

  /** Updates the teams to the roster's attendance, if that has changed. */
  function syncTeamAttendance(rosterId: string): void {
    const roster = getRoster(rosterId);
    const revision = getCurrentRevision();
    if (hasAttendanceChanged(roster, revision)) pushRevision(applyAttendance(roster, revision));
  }

  /** Returns to the previous revision and to the attendance that it had. */
  function undoRevision(rosterId: string): ExceededLimit | null {
    const revisions = getState().revisions.slice(0, -1);
    const previousRevision = revisions.at(-1);
    if (!previousRevision) return null;
    const presentIds = new Set(previousRevision.teams.flat());
    const exceededLimit = editRoster(rosterId, (roster) => setAttendance(roster, (id) => presentIds.has(id)));
    if (!exceededLimit) setState({ revisions });
    return exceededLimit;
  }

  function addSplitToHistory(roster: Roster): Roster {
    const { historyEntryId, teams } = getCurrentRevision();
    return saveHistoryEntry(roster, {
      id: historyEntryId,
      confirmedAt: new Date().toISOString(),
      teams: createHistoryTeams(roster, teams),
    });
  }

  /** Returns the ids of the oldest history entries that must be deleted for the current teams to fit. */
  function findHistoryOverflow(rosterId: string): string[] {
    return findExcessHistoryIds(addSplitToHistory(getRoster(rosterId)), getCurrentRevision().historyEntryId);
  }

  function confirmSplit(rosterId: string, entryIdsToDelete: string[] = []): ExceededLimit | null {
    return editRoster(rosterId, (roster) =>
      entryIdsToDelete.reduce(deleteHistoryEntry, addSplitToHistory(roster)),
    );
  }

  return {
    startSplit,
    reopenSplit,
    redoSplit,
    swapTeamMembers,
    syncTeamAttendance,
    undoRevision,
    findHistoryOverflow,
    confirmSplit,
  };
}
