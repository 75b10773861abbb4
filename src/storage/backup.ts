import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Roster } from '@/domain/roster/types';
import type { FilePicker } from '@/services/types';

import { backupSchema } from './schemas';
import { SCHEMA_VERSION, serializeValue, validateValue } from './serialization';
import { MAX_DATABASE_BYTES } from './sizeLimits';

const BACKUP_FORMAT = 'evensides-backup';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), schemaVersion: z.number().catch(0) });

export type Backup = { exportedAt: string; rosters: Roster[] };

type BackupError = 'unreadable' | 'oversized' | 'empty' | 'truncated' | 'foreign' | 'newer' | 'invalid';

export type BackupResult = { backup: Backup; error?: never } | { backup?: never; error: BackupError };

export function serializeBackup(rosters: Roster[]): string {
  return serializeValue({ format: BACKUP_FORMAT, exportedAt: new Date().toISOString(), rosters });
}

export function parseBackup(fileText: string): BackupResult {
  // `trim` also removes a byte order mark, which JSON.parse rejects.
  const text = fileText.trim();
  if (text === '') return { error: 'empty' };

  const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
  if (syntaxError) return { error: text.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign' };

  const header = headerSchema.safeParse(json);
  if (!header.success) return { error: 'foreign' };
  if (header.data.schemaVersion > SCHEMA_VERSION) return { error: 'newer' };

  const [, backup] = attempt(() => validateValue(json, backupSchema));
  return backup ? { backup } : { error: 'invalid' };
}

/** Resolves to null when the user cancels. An oversized file is never read into memory. */
export async function pickBackup(filePicker: FilePicker): Promise<BackupResult | null> {
  try {
    const file = await filePicker.pickFile();
    if (!file) return null;
    return file.byteCount > MAX_DATABASE_BYTES ? { error: 'oversized' } : parseBackup(await file.readText());
  } catch {
    return { error: 'unreadable' };
  }
}
