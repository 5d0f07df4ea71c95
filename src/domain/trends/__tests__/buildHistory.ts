import { buildReadinessDays } from '@/domain/readiness/readinessDays';
import { NEUTRAL_CHECK_IN, type CheckInInput } from '@/models/checkIn';
import { getTrailingRange, listDates } from '@/utils/time';
import { NOW, TODAY } from '@dev/testing/builders';

import type { TrendHistory } from '../trendDays';

export interface DayInput {
  hrvMs?: number;
  rhrBpm?: number;
  sleepMin?: number;
  source?: string;
  load?: number;
  checkIn?: Partial<CheckInInput>;
}

/** Scores `dayCount` days that end today; `getDay` receives 0 for the earliest. */
export function buildHistory(dayCount: number, getDay: (index: number) => DayInput): TrendHistory {
  const range = getTrailingRange(TODAY, dayCount);
  const inputs = listDates(range).map((date, index) => ({ date, ...getDay(index) }));
  const signals = inputs.map(({ date, hrvMs, rhrBpm, sleepMin, source = 'watch' }) => ({
    date,
    hrvMs: hrvMs ?? null,
    hrvSeriesId: source,
    rhrBpm: rhrBpm ?? null,
    rhrSeriesId: source,
    sleepMin: sleepMin ?? null,
    sleepSeriesId: source,
  }));
  const checkIns = inputs.flatMap(({ date, checkIn }) =>
    checkIn ? { ...NEUTRAL_CHECK_IN, ...checkIn, date, createdAt: NOW } : [],
  );
  const dailyLoads = inputs.flatMap(({ date, load }) => (load ? { date, load } : []));
  return {
    days: buildReadinessDays({ signals, checkIns, dailyLoads }, range, TODAY),
    firstSessionDate: dailyLoads[0]?.date ?? null,
  };
}
