import { DEFAULT_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import type { CountLimit } from '@/domain/roster/countLimits';
import type { Roster } from '@/domain/roster/types';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Revision } from '@/domain/teams/revisions';
import type { Services } from '@/services/types';
import type { Backup } from '@/storage/backup';
import type { Database, UnreadableData } from '@/storage/database';
import type { SizeLimit } from '@/storage/sizeLimits';

export type AppState = {
  isLoaded: boolean;
  rosters: Roster[];
  settings: Settings;
  entitlement: Entitlement;
  /** Derived from `entitlement` and the clock by `refreshEntitlement`. */
  isProActive: boolean;
  /** The undo stack of the Result screen. The last revision is the current one. */
  revisions: Revision[];
  hasFailedSave: boolean;
  unreadableData: UnreadableData;
  /** Set after a start with an empty database, or after a discard of unreadable rosters. */
  snapshotOffer: Backup | null;
  isSnapshotUnreadable: boolean;
};

export const INITIAL_STATE: AppState = {
  isLoaded: false,
  rosters: [],
  settings: DEFAULT_SETTINGS,
  entitlement: DEFAULT_ENTITLEMENT,
  isProActive: false,
  revisions: [],
  hasFailedSave: false,
  unreadableData: { rosterIds: [], valueCount: 0, isKeyListUnreadable: false },
  snapshotOffer: null,
  isSnapshotUnreadable: false,
};

/** The limit that refused a change. A refused change alters nothing. */
export type ExceededLimit = CountLimit | SizeLimit;

export type StoreDependencies = {
  getState: () => AppState;
  setState: (changes: Partial<AppState>) => void;
  database: Database;
  services: Services;
};
