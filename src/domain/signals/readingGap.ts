import type { HealthKind } from '@/models/health';
import type { HealthStatus, LatestReading, SyncOutcome } from '@/models/healthSync';
import type { LocalDate } from '@/models/time';
import { countDaysBetween } from '@/utils/time';

/** Why a kind has no current value. */
export type ReadingGap =
  | 'noAccess'
  | 'notGranted'
  | 'failed'
  | 'unusable'
  | 'stale'
  | 'missing'
  /** iOS does not reveal which. */
  | 'missingOrDenied';

/** Watches write resting heart rate late in the day. Workouts have no schedule. */
const MAX_AGE_DAYS: Partial<Record<HealthKind, number>> = { hrv: 0, sleep: 0, rhr: 1 };

export function isHealthReadable(status: HealthStatus): boolean {
  return status === 'connected' || status === 'noData' || status === 'failed';
}

/** Returns why the latest sync did not read `kind`, or null if it did. */
export function getSyncGap(kind: HealthKind, { status, record }: SyncOutcome): ReadingGap | null {
  const { access, failures } = record;
  if (!isHealthReadable(status)) return 'noAccess';
  if (access?.status === 'granted' && !access.kinds.includes(kind)) return 'notGranted';
  // Heart rate and energy are read with their workout.
  if (failures[kind === 'hr' || kind === 'energy' ? 'workout' : kind]) return 'failed';
  // A sync that rejected records no failure per kind.
  return status === 'failed' && Object.keys(failures).length === 0 ? 'failed' : null;
}

export function getReadingGap(
  kind: HealthKind,
  { latest, hasUnusedSamples }: LatestReading,
  sync: SyncOutcome,
  today: LocalDate,
): ReadingGap | null {
  const syncGap = getSyncGap(kind, sync);
  if (syncGap) return syncGap;
  if (latest && countDaysBetween(latest.date, today) <= (MAX_AGE_DAYS[kind] ?? Infinity)) {
    return null;
  }
  if (hasUnusedSamples) return 'unusable';
  if (latest) return 'stale';
  return sync.record.access?.status === 'unknown' ? 'missingOrDenied' : 'missing';
}
