import { z } from 'zod';

import { healthAccessSchema } from './health';
import { instantSchema, type LocalDate } from './time';

/** Sleep comes first because its episodes decide which HRV samples count. */
export const SYNC_KINDS = ['sleep', 'hrv', 'rhr', 'workout'] as const;
const syncKindSchema = z.enum(SYNC_KINDS);
export type SyncKind = z.infer<typeof syncKindSchema>;

const healthReadFailureSchema = z.enum(['permission', 'quota', 'timeout', 'unknown']);
export type HealthReadFailure = z.infer<typeof healthReadFailureSchema>;

/** The outcome of the latest sync. It describes this phone, so a backup omits it. */
export const syncRecordSchema = z.object({
  access: healthAccessSchema.nullable().default(null),
  completedAt: instantSchema.nullable().default(null),
  /** When each kind last returned data. An empty read leaves it, so a late grant reads everything. */
  lastDataReadAt: z.partialRecord(syncKindSchema, instantSchema).default({}),
  /** Workouts that start before this instant are unread, because a quota error ended their read. */
  workoutBackfillEnd: instantSchema.nullable().default(null),
  /** The end of the newest record of any kind that this sync returned. */
  newestRecordAt: instantSchema.nullable().default(null),
  failures: z.partialRecord(syncKindSchema, healthReadFailureSchema).default({}),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

export const EMPTY_SYNC_RECORD: SyncRecord = syncRecordSchema.parse({});

export type HealthStatus =
  | 'connected'
  /** Access was skipped or denied. */
  | 'notConnected'
  | 'revoked'
  | 'unavailable'
  /** Nothing recent arrived; on iOS this is also how a denial appears. */
  | 'noData'
  | 'failed';

export interface SyncOutcome {
  status: HealthStatus;
  record: SyncRecord;
}

/** The newest stored value of one health kind. */
export interface LatestReading {
  /** In the kind's own unit; for a workout, its minutes. Null if there has never been one. */
  latest: { date: LocalDate; value: number } | null;
  /** Samples newer than `latest` exist, but none qualifies: time in bed, naps or daytime HRV. */
  hasUnusedSamples: boolean;
}
