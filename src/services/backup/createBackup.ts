import { selectAllValues, TABLES } from '@/database/snapshotRepository';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupSettingsSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  type BackupPayload,
} from '@/models/backup';
import { hasRows, TABLE_KEYS } from '@/models/snapshot';
import { UserError } from '@/models/userError';
import type { SharedFile } from '@/platform/fileAccess';
import type { ServiceContext } from '@/services/context';
import { storedSettings } from '@/services/storedValues';
import { mapToRecord } from '@/utils/collections';
import type { ProgressListener } from '@/utils/progress';
import { toLocalDate } from '@/utils/time';

import { serializeBackup } from './backupText';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Encodes `text`, which copies it, only when its length leaves the answer open. */
function exceedsSizeLimit(text: string): boolean {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_BACKUP_BYTES) return false;
  return new TextEncoder().encode(text).length > MAX_BACKUP_BYTES;
}

async function loadPayload(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<BackupPayload> {
  const settings = await storedSettings.load(context.storage);
  const rowsByTable = await context.database.read((sql) => selectAllValues(sql, onProgress));
  return {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    appVersion: context.appVersion,
    createdAt: context.getNow(),
    rowCounts: mapToRecord(TABLE_KEYS, (key) => rowsByTable[key].length),
    settings: backupSettingsSchema.parse(settings),
    tables: mapToRecord(TABLE_KEYS, (key) => ({
      columns: Object.keys(TABLES[key].columns),
      rows: rowsByTable[key],
    })),
  };
}

/** Returns the backup file. Refuses an empty or oversized one, as a restore does. */
export async function createBackup(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<SharedFile> {
  const payload = await loadPayload(context, onProgress);
  if (!hasRows(payload.rowCounts)) {
    throw new UserError('There’s nothing to back up yet. Log a session or check in first.');
  }

  const text = await serializeBackup(context, payload);
  if (exceedsSizeLimit(text)) {
    throw new UserError(
      `Your data is over the ${MAX_BACKUP_MEGABYTES} MB limit for a backup. Export it as JSON instead.`,
    );
  }
  return { name: `${BACKUP_FORMAT}-${toLocalDate(payload.createdAt)}.json`, type: 'json', text };
}
