import { z } from 'zod';

import { sleepScheduleSchema } from './profile';
import { settingsSchema } from './settings';
import { TABLE_KEYS, type RowCounts, type Snapshot } from './snapshot';
import { instantSchema, type LocalDate } from './time';

export const BACKUP_FORMAT = 'tonus-backup';
/** Increase it when a column or setting changes, and convert earlier formats while reading. */
export const BACKUP_FORMAT_VERSION = 1;

/** A restore holds the text and its rows in memory at once. */
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** The members that every format version has, so that any release can name a newer file. */
export const backupHeaderSchema = z.object({
  formatVersion: z.int().positive(),
  appVersion: z.string().regex(/^\d+\.\d+\.\d+/),
});

/** The user's preferences. The other settings describe one phone. */
export const backupSettingsSchema = settingsSchema.pick({
  units: true,
  wakeTime: true,
  sleepTime: true,
  birthYear: true,
  includeBiometricsInExport: true,
});

/** Names the columns once and holds each row as an array, which halves the size of a backup. */
const encodedTableSchema = z.object({
  columns: z.array(z.string()),
  // Rows are validated later and in chunks, so that the UI stays responsive.
  rows: z.custom<unknown[]>(Array.isArray),
});
export type EncodedTable = z.infer<typeof encodedTableSchema>;

export const backupPayloadSchema = backupHeaderSchema.extend({
  format: z.literal(BACKUP_FORMAT),
  createdAt: instantSchema,
  rowCounts: z.record(z.enum(TABLE_KEYS), z.int().nonnegative()),
  settings: backupSettingsSchema.refine(
    (settings) => sleepScheduleSchema.safeParse(settings).success,
  ),
  tables: z.record(z.enum(TABLE_KEYS), encodedTableSchema),
});
export type BackupPayload = z.infer<typeof backupPayloadSchema>;

/** What a phone or a file holds, for the confirmation before a restore or a deletion. */
export interface DataSummary {
  rowCounts: RowCounts;
  latestSessionDate: LocalDate | null;
}

/** A backup that passed every check. */
export interface Backup extends Pick<BackupPayload, 'createdAt' | 'settings'> {
  snapshot: Snapshot;
  summary: DataSummary;
}
