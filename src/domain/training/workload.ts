import type { DailyLoad, LoadState } from '@/models/readiness';
import type { SessionOverview } from '@/models/session';
import { groupByKey } from '@/utils/collections';
import { sumValues } from '@/utils/math';
import { toDayNumber } from '@/utils/time';

export const ACUTE_DAYS = 7;
export const CHRONIC_DAYS = 28;
export const MIN_HISTORY_DAYS = 14;
/** After a gap this long the chronic window is empty, so the history restarts. */
const RESTART_GAP_DAYS = CHRONIC_DAYS;
/** The chronic window plus the gap that can precede it decide a date's load state. */
export const LOAD_LOOKBACK_DAYS = CHRONIC_DAYS + RESTART_GAP_DAYS;

/** The usual range of the acute:chronic workload ratio (estimate). */
export const ACWR_RANGE = { min: 0.8, max: 1.3 } as const;
export const ACWR_FRACTION_DIGITS = 2;

/** Loads by day number. A key exists for each date with a session, even one of load 0. */
export type LoadsByDay = ReadonlyMap<number, number>;

export function indexDailyLoads(dailyLoads: readonly DailyLoad[]): LoadsByDay {
  return new Map(dailyLoads.map(({ date, load }) => [toDayNumber(date), load]));
}

export function sumDailyLoads(
  sessions: readonly Pick<SessionOverview, 'localDate' | 'load'>[],
): DailyLoad[] {
  return [...groupByKey(sessions, (session) => session.localDate)].map(([date, dateSessions]) => ({
    date,
    load: sumValues(dateSessions.map((session) => session.load)),
  }));
}

/** Reads only earlier dates, so a date's own training never moves its morning score. */
export function calculateLoadState(loadsByDay: LoadsByDay, dayNumber: number): LoadState {
  let acute = 0;
  let chronicTotal = 0;
  let historyDays = 0;
  for (let daysAgo = 1; daysAgo <= LOAD_LOOKBACK_DAYS; daysAgo += 1) {
    const load = loadsByDay.get(dayNumber - daysAgo);
    if (load === undefined) continue;
    if (historyDays > 0 && daysAgo - historyDays >= RESTART_GAP_DAYS) break;
    historyDays = daysAgo;
    if (daysAgo <= ACUTE_DAYS) acute += load;
    if (daysAgo <= CHRONIC_DAYS) chronicTotal += load;
    if (daysAgo >= CHRONIC_DAYS) break;
  }
  const chronic =
    historyDays === 0 ? 0 : chronicTotal / (Math.min(CHRONIC_DAYS, historyDays) / ACUTE_DAYS);
  const acwr = historyDays >= MIN_HISTORY_DAYS && chronic > 0 ? acute / chronic : null;
  return { acute, chronic, historyDays, acwr };
}
