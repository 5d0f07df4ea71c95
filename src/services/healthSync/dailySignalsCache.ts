import type { Sql } from '@/database/connection';
import { replaceDailySignalsSince } from '@/database/dailySignalsRepository';
import { selectSamplesSince } from '@/database/sampleRepository';
import { BASELINE_DAYS } from '@/domain/signals/baseline';
import { buildDailySignals } from '@/domain/signals/dailySignals';
import type { SleepSchedule } from '@/models/settings';
import { DAY_MS, toLocalDate } from '@/utils/time';

/** A sample can affect the previous date, in any zone. */
const DATE_MARGIN_MS = 2 * DAY_MS;
/** The choice between HRV sources counts their days in the preceding baseline window. */
const SAMPLE_LOOKBACK_MS = BASELINE_DAYS * DAY_MS + DATE_MARGIN_MS;

/** Rewrites the dates that samples starting at `changedSince` or later affect; by default all. */
export async function rebuildDailySignals(
  sql: Sql,
  schedule: SleepSchedule,
  changedSince = 0,
): Promise<void> {
  const rebuildStart = changedSince - DATE_MARGIN_MS;
  const firstDate = toLocalDate(rebuildStart, 0);
  const samples = await selectSamplesSince(sql, rebuildStart - SAMPLE_LOOKBACK_MS);
  const signals = buildDailySignals(samples, schedule).filter(({ date }) => date >= firstDate);
  await replaceDailySignalsSince(sql, firstDate, signals);
}
