import { calculateReading, type Observation } from '@/domain/signals/baseline';
import { ACWR_RANGE } from '@/domain/training/workload';
import type { ReadinessDay, SignalReading } from '@/models/readiness';
import type { LocalDate } from '@/models/time';
import type { TrendDay, TrendMetric } from '@/models/trend';

export interface TrendHistory {
  /** Consecutive dates that end today. */
  days: readonly ReadinessDay[];
  firstSessionDate: LocalDate | null;
}

/**
 * A rest day is load 0. A date before the first session is not data, and today is not a rest day
 * until it is over.
 */
export function getDayLoad(history: TrendHistory, day: ReadinessDay): number | null {
  if (history.firstSessionDate === null || day.date < history.firstSessionDate) return null;
  return day === history.days.at(-1) && day.dayLoad === 0 ? null : day.dayLoad;
}

function toTrendDay(date: LocalDate, reading: SignalReading): TrendDay {
  const { value, seriesId, baseline, baselineDayCount } = reading;
  const personalRange = baseline && {
    low: Math.max(0, baseline.mean - baseline.sd),
    high: baseline.mean + baseline.sd,
  };
  return { date, value, seriesId, personalRange, baselineDayCount };
}

/** Gives a metric that has no baseline of its own the rolling baseline of the health signals. */
function listDerivedDays(
  metric: TrendMetric,
  days: readonly ReadinessDay[],
  getValue: (day: ReadinessDay) => number | null,
): TrendDay[] {
  const observations = days.map((day): Observation | undefined => {
    const value = getValue(day);
    if (value === null) return undefined;
    return { value, seriesId: null, isSick: day.checkIn?.isSick ?? false };
  });
  return days.map((day, index) =>
    toTrendDay(day.date, calculateReading(metric, observations, index)),
  );
}

/** Returns one entry per date of `history`. */
export function listTrendDays(metric: TrendMetric, history: TrendHistory): TrendDay[] {
  switch (metric) {
    case 'readiness':
      return listDerivedDays(metric, history.days, (day) => day.readiness?.score ?? null);
    case 'load':
      return listDerivedDays(metric, history.days, (day) => getDayLoad(history, day));
    case 'acwr':
      return history.days.map(({ date, load }) => ({
        date,
        value: load.acwr,
        seriesId: null,
        personalRange: { low: ACWR_RANGE.min, high: ACWR_RANGE.max },
        baselineDayCount: 0,
      }));
    default:
      return history.days.map((day) => toTrendDay(day.date, day[metric]));
  }
}
