import { filterUsableSamples } from '@/domain/signals/sampleFilter';
import { filterUsableWorkouts } from '@/domain/training/workoutFilter';
import type { HealthAccess } from '@/models/health';
import { SYNC_KINDS, type SyncKind, type SyncRecord } from '@/models/healthSync';
import type { Settings } from '@/models/settings';
import type { Interval } from '@/models/time';
import { HealthReadError } from '@/platform/health/healthSource';
import type { ServiceContext } from '@/services/context';
import { storedSyncRecord } from '@/services/storedValues';
import type { ProgressListener } from '@/utils/progress';

import { planReads } from './readPlan';
import { replaceCachedSamples } from './sampleCache';
import { storeWorkouts } from './workoutCache';

interface ReadResult<Item> {
  items: Item[];
  /** The end of the first window that a quota error left unread, or null if all were read. */
  unreadEnd: number | null;
}

/** iOS reports no access state, so there the answered prompt stands in for it. */
function isReadable(access: HealthAccess, { healthAuthorized }: Settings): boolean {
  return access.status === 'granted' || (access.status === 'unknown' && healthAuthorized);
}

function listReadableKinds(access: HealthAccess, settings: Settings): SyncKind[] {
  if (!isReadable(access, settings)) return [];
  return SYNC_KINDS.filter((kind) => access.status !== 'granted' || access.kinds.includes(kind));
}

/** Reads `windows` in order, until a quota error. Any other failure rejects. */
async function readWindows<Item>(
  windows: readonly Interval[],
  readWindow: (window: Interval) => Promise<Item[]>,
  onProgress: ProgressListener,
): Promise<ReadResult<Item>> {
  const pages: Item[][] = [];
  for (const window of windows) {
    try {
      pages.push(await readWindow(window));
    } catch (error) {
      if (!(error instanceof HealthReadError && error.failure === 'quota')) throw error;
      return { items: pages.flat(), unreadEnd: window.end };
    }
    onProgress(pages.length / windows.length);
  }
  return { items: pages.flat(), unreadEnd: null };
}

/** Reads one kind, then stores it in one transaction. The result lists the stored records. */
async function syncKind(
  context: ServiceContext,
  settings: Settings,
  kind: SyncKind,
  windows: readonly Interval[],
  onProgress: ProgressListener,
): Promise<ReadResult<Interval>> {
  const { healthSource, database } = context;
  if (kind === 'workout') {
    const { items, unreadEnd } = await readWindows(
      windows,
      ({ start, end }) => healthSource.readWorkouts(start, end),
      onProgress,
    );
    // Each workout costs several queries, so a long history can exceed every quota period. Storing
    // workouts deletes nothing, so the complete windows are kept and a later sync reads the rest.
    const workouts = filterUsableWorkouts(items, context.getNow());
    if (workouts.length > 0) {
      await database.write((sql) => storeWorkouts(sql, context, workouts, settings.birthYear));
    }
    return { items: workouts, unreadEnd };
  }
  const { items, unreadEnd } = await readWindows(
    windows,
    ({ start, end }) => healthSource.readSamples(kind, start, end),
    onProgress,
  );
  const samples = unreadEnd === null ? filterUsableSamples(items, context.getNow()) : [];
  if (samples.length > 0) {
    await database.write((sql) => replaceCachedSamples(sql, kind, samples, settings));
  }
  return { items: samples, unreadEnd };
}

/**
 * Copies the health store into the cache, one kind per transaction. A failed read is recorded in
 * the result and removes nothing from the cache; a failed write rejects.
 */
export async function syncHealth(
  context: ServiceContext,
  settings: Settings,
  onProgress?: ProgressListener,
): Promise<SyncRecord> {
  const now = context.getNow();
  const previous = await storedSyncRecord.load(context.storage);
  const access = await context.healthSource.getAccess();
  const kinds = listReadableKinds(access, settings);
  const record: SyncRecord = {
    access,
    completedAt: isReadable(access, settings) ? now : previous.completedAt,
    lastDataReadAt: { ...previous.lastDataReadAt },
    workoutBackfillEnd: previous.workoutBackfillEnd,
    newestRecordAt: null,
    failures: {},
  };

  for (const [kindIndex, kind] of kinds.entries()) {
    try {
      const { items, unreadEnd } = await syncKind(
        context,
        settings,
        kind,
        planReads(kind, previous, now),
        (share) => onProgress?.((kindIndex + share) / kinds.length),
      );
      if (items.length > 0) record.lastDataReadAt[kind] = now;
      if (kind === 'workout' && (items.length > 0 || unreadEnd === null)) {
        record.workoutBackfillEnd = unreadEnd;
      }
      for (const { end } of items) {
        record.newestRecordAt = Math.max(record.newestRecordAt ?? 0, Math.min(end, now));
      }
      if (unreadEnd !== null) {
        // Further reads would extend the rate limit.
        for (const unreadKind of kinds.slice(kindIndex)) record.failures[unreadKind] = 'quota';
        break;
      }
    } catch (error) {
      if (!(error instanceof HealthReadError)) throw error;
      record.failures[kind] = error.failure;
    }
  }
  await storedSyncRecord.save(context.storage, record);
  return record;
}
