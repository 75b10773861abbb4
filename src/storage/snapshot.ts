import { Mutex } from 'es-toolkit';

import type { Roster } from '@/domain/roster/types';
import type { SnapshotFile } from '@/services/types';

import { type Backup, parseBackup, serializeBackup } from './backup';

/** The copy of all rosters that survives the loss of the database. Writes and deletes run in call order. */
export function createSnapshotStorage(file: SnapshotFile) {
  const mutex = new Mutex();

  async function runWithMutex(operation: () => Promise<void>): Promise<void> {
    await mutex.acquire();
    try {
      await operation();
    } finally {
      mutex.release();
    }
  }

  /** Resolves to null when there is no snapshot, and rejects when it is unreadable. */
  async function readBackup(): Promise<Backup | null> {
    const text = await file.readText();
    if (text === null) return null;
    const { backup, error } = parseBackup(text);
    if (error) throw new Error(`Snapshot is not a valid backup: ${error}`);
    return backup;
  }

  return {
    readBackup,
    writeRosters: (rosters: Roster[]) => runWithMutex(() => file.writeText(serializeBackup(rosters))),
    deleteFiles: () => runWithMutex(file.deleteFiles),
  };
}
