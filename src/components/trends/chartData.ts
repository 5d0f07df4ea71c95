import type { ChartBand, ChartPoint, Domain } from '@/components/charts/chartGeometry';
import { listRangeRuns } from '@/domain/trends/trendSeries';
import type { TrendMetric, TrendSeries } from '@/models/trend';
import { clampNumber } from '@/utils/math';
import { toDayNumber } from '@/utils/time';

interface TrendChartData {
  /** One per recorded day; `x` is the day number. */
  points: ChartPoint[];
  averagePoints: ChartPoint[];
  bands: ChartBand[];
  xDomain: Domain;
}

/** A day's range extends this far to each side, so that a run of one day has a width. */
const HALF_DAY = 0.5;

/** Sleep is plotted in hours, so that its ticks are round. */
export function toChartValue(metric: TrendMetric, value: number): number {
  return metric === 'sleep' ? value / 60 : value;
}

export function buildChartData({ metric, range, days, recordedDays }: TrendSeries): TrendChartData {
  const xDomain: Domain = [toDayNumber(range.from), toDayNumber(range.to)];
  const bands = listRangeRuns(days).map((run) =>
    run.flatMap(({ date, low, high }, index) => {
      const offsets = [index === 0 ? -HALF_DAY : 0];
      if (index === run.length - 1) offsets.push(HALF_DAY);
      return offsets.map((offset) => ({
        x: clampNumber(toDayNumber(date) + offset, ...xDomain),
        low: toChartValue(metric, low),
        high: toChartValue(metric, high),
      }));
    }),
  );
  return {
    points: recordedDays.map(({ date, value }) => ({
      x: toDayNumber(date),
      y: toChartValue(metric, value),
    })),
    averagePoints: recordedDays.flatMap(({ date, movingAverage }) =>
      movingAverage === null
        ? []
        : { x: toDayNumber(date), y: toChartValue(metric, movingAverage) },
    ),
    bands,
    xDomain,
  };
}
