import { filterUsableSamples } from '@/domain/signals/sampleFilter';
import { filterUsableWorkouts } from '@/domain/training/workoutFilter';
import type { HealthAccess } from '@/models/health';
import { SYNC_KINDS, type SyncKind, type SyncRecord } from '@/models/healthSync';
import type { Settings } from '@/models/settings';
import type { Interval } from '@/models/time';
import { HealthReadError } from '@/platform/health/healthSource';
import type { ServiceContext } from '@/services/context';
import { storedSyncRecord } from '@/services/storedValues';
import { DAY_MS } from '@/utils/time';

import { replaceCachedSamples } from './sampleCache';
import { storeWorkouts } from './workoutCache';

/** The longest trend range plus a baseline. */
const HISTORY_MS = 208 * DAY_MS;
/** Watches write and rewrite values days late, so each sync re-reads a trailing window. */
const REREAD_MS = 7 * DAY_MS;
/** The first sync reads in windows, so that it can report progress. */
const FIRST_SYNC_WINDOW_MS = 30 * DAY_MS;

/** iOS reports no access state, so there the answered prompt stands in for it. */
function isReadable(access: HealthAccess, { healthAuthorized }: Settings): boolean {
  return access.status === 'granted' || (access.status === 'unknown' && healthAuthorized);
}

function listReadableKinds(access: HealthAccess, settings: Settings): SyncKind[] {
  if (!isReadable(access, settings)) return [];
  return SYNC_KINDS.filter((kind) => access.status !== 'granted' || access.kinds.includes(kind));
}

/** Returns the intervals to read, newest first. */
function planReads(kind: SyncKind, record: SyncRecord, now: number): Interval[] {
  const resumeAt = Math.min(now, record.lastDataReadAt[kind] ?? -Infinity) - REREAD_MS;
  // Range filters test a record's start, and a night starts the day before it ends.
  const from = Math.max(now - HISTORY_MS, resumeAt) - (kind === 'sleep' ? DAY_MS : 0);
  if (record.completedAt !== null) return [{ start: from, end: now }];

  const windows: Interval[] = [];
  for (let end = now; end > from; end -= FIRST_SYNC_WINDOW_MS) {
    windows.push({ start: Math.max(from, end - FIRST_SYNC_WINDOW_MS), end });
  }
  return windows;
}

async function readWindows<Item>(
  windows: readonly Interval[],
  readWindow: (window: Interval) => Promise<Item[]>,
  onProgress: (share: number) => void,
): Promise<Item[]> {
  const pages: Item[][] = [];
  for (const window of windows) {
    pages.push(await readWindow(window));
    onProgress(pages.length / windows.length);
  }
  return pages.flat();
}

/** Reads one kind completely, then stores it. Returns the intervals of the stored records. */
async function syncKind(
  context: ServiceContext,
  settings: Settings,
  kind: SyncKind,
  windows: readonly Interval[],
  onProgress: (share: number) => void,
): Promise<Interval[]> {
  const { healthSource, database } = context;
  if (kind === 'workout') {
    const returned = await readWindows(
      windows,
      ({ start, end }) => healthSource.readWorkouts(start, end),
      onProgress,
    );
    const workouts = filterUsableWorkouts(returned, context.getNow());
    if (workouts.length > 0)
      await database.write((sql) => storeWorkouts(sql, context, workouts, settings.birthYear));
    return workouts;
  }
  const returned = await readWindows(
    windows,
    ({ start, end }) => healthSource.readSamples(kind, start, end),
    onProgress,
  );
  const samples = filterUsableSamples(returned, context.getNow());
  if (samples.length > 0)
    await database.write((sql) => replaceCachedSamples(sql, kind, samples, settings));
  return samples;
}

/**
 * Copies the health store into the cache, one kind per transaction. A failed read is recorded in
 * the result and leaves that kind's cache untouched; a failed write rejects.
 */
export async function syncHealth(
  context: ServiceContext,
  settings: Settings,
  onProgress?: (share: number) => void,
): Promise<SyncRecord> {
  const now = context.getNow();
  const previous = await storedSyncRecord.load(context.storage);
  const access = await context.healthSource.getAccess();
  const kinds = listReadableKinds(access, settings);
  const record: SyncRecord = {
    access,
    completedAt: isReadable(access, settings) ? now : previous.completedAt,
    lastDataReadAt: { ...previous.lastDataReadAt },
    newestRecordAt: null,
    failures: {},
  };

  for (const [kindIndex, kind] of kinds.entries()) {
    try {
      const stored = await syncKind(
        context,
        settings,
        kind,
        planReads(kind, previous, now),
        (share) => onProgress?.((kindIndex + share) / kinds.length),
      );
      if (stored.length > 0) record.lastDataReadAt[kind] = now;
      for (const { end } of stored)
        record.newestRecordAt = Math.max(record.newestRecordAt ?? 0, Math.min(end, now));
    } catch (error) {
      if (!(error instanceof HealthReadError)) throw error;
      record.failures[kind] = error.failure;
      if (error.failure !== 'quota') continue;
      // Further reads would extend the rate limit.
      for (const skippedKind of kinds.slice(kindIndex + 1)) record.failures[skippedKind] = 'quota';
      break;
    }
  }
  await storedSyncRecord.save(context.storage, record);
  return record;
}
