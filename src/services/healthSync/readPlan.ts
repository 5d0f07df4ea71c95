import { BASELINE_DAYS } from '@/domain/signals/baseline';
import type { SyncKind, SyncRecord } from '@/models/healthSync';
import type { Interval } from '@/models/time';
import { MAX_TREND_DAYS } from '@/models/trend';
import { DAY_MS } from '@/utils/time';

const HISTORY_MS = (MAX_TREND_DAYS + BASELINE_DAYS) * DAY_MS;
/** Watches write and rewrite values days late, so each sync re-reads a trailing window. */
const REREAD_MS = 7 * DAY_MS;
/** The unit in which the first sync reports progress and a workout read resumes. */
const WINDOW_MS = 30 * DAY_MS;

function splitIntoWindows(range: Interval): Interval[] {
  const windows: Interval[] = [];
  for (let end = range.end; end > range.start; end -= WINDOW_MS) {
    windows.push({ start: Math.max(range.start, end - WINDOW_MS), end });
  }
  return windows;
}

/** Returns the intervals of `kind` to read after the sync `previous`, newest first. */
export function planReads(kind: SyncKind, previous: SyncRecord, now: number): Interval[] {
  const historyStart = now - HISTORY_MS;
  const resumeAt = Math.min(now, previous.lastDataReadAt[kind] ?? -Infinity) - REREAD_MS;
  const start = Math.max(historyStart, resumeAt);

  if (kind === 'workout') {
    const backfillEnd = Math.min(start, previous.workoutBackfillEnd ?? historyStart);
    return [
      ...splitIntoWindows({ start, end: now }),
      ...splitIntoWindows({ start: historyStart, end: backfillEnd }),
    ];
  }
  // Range filters test a record's start, and a night starts the day before it ends.
  const range = { start: kind === 'sleep' ? start - DAY_MS : start, end: now };
  return previous.completedAt === null ? splitIntoWindows(range) : [range];
}
