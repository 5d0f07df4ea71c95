import { replaceAllRows } from '@/database/snapshotRepository';
import { MAX_BACKUP_BYTES, type Backup } from '@/models/backup';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { hasRows } from '@/models/snapshot';
import { UserError } from '@/models/userError';
import type { PickedFile } from '@/platform/fileAccess';
import type { ServiceContext } from '@/services/context';
import { removeStoredValues, SETTINGS_KEY, storedSettings } from '@/services/storedValues';
import { findMaxBy } from '@/utils/collections';
import { describeError } from '@/utils/errors';
import type { ProgressListener } from '@/utils/progress';

import { decodeTables } from './backupTables';
import { parseBackup } from './backupText';
import { REFUSALS } from './refusals';

/** Reads and validates `file` without writing. A refusal is a `UserError` that names its cause. */
export async function inspectBackup(
  context: ServiceContext,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new UserError(REFUSALS.oversized);
  const payload = await parseBackup(context, await file.readText());
  const snapshot = await decodeTables(payload, onProgress);
  const { createdAt, settings, rowCounts } = payload;
  if (!hasRows(rowCounts)) throw new UserError(REFUSALS.noRows);

  const latestSession = findMaxBy(snapshot.sessions, (session) => session.start);
  const summary = { rowCounts, latestSessionDate: latestSession?.localDate ?? null };
  return { createdAt, settings, snapshot, summary };
}

/** Drops the draft and the sync record, so that the next sync reads the whole health history. */
async function replaceStoredValues({ storage }: ServiceContext, backup: Backup): Promise<void> {
  const { healthAuthorized } = await storedSettings.load(storage);
  await removeStoredValues(storage, SETTINGS_KEY);
  await storedSettings.save(storage, {
    ...DEFAULT_SETTINGS,
    ...backup.settings,
    healthAuthorized,
    isOnboarded: true,
    lastBackupAt: backup.createdAt,
  });
}

/** Replaces every row in one transaction, then the settings. No health sync may run meanwhile. */
export async function restoreBackup(
  context: ServiceContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  await context.database.write((sql) => replaceAllRows(sql, backup.snapshot, onProgress));
  try {
    await replaceStoredValues(context, backup);
  } catch (error) {
    const summary = 'Your history was restored, but your settings weren’t. Restore the file again.';
    throw new UserError(describeError(error, summary), { cause: error });
  }
}
