import { findFirstSessionDate } from '@/database/sessionRepository';
import { BASELINE_DAYS } from '@/domain/signals/baseline';
import { classifyAgreement, listFeelPoints } from '@/domain/trends/agreement';
import { findInsights } from '@/domain/trends/insights';
import { listTrendDays, type TrendHistory } from '@/domain/trends/trendDays';
import { buildTrendSeries, calculateMeanChange } from '@/domain/trends/trendSeries';
import type { LocalDate } from '@/models/time';
import {
  MAX_TREND_DAYS,
  TREND_METRICS,
  type TrendDetail,
  type TrendMetric,
  type Trends,
} from '@/models/trend';
import { addDays, getTrailingRange, toLocalDate } from '@/utils/time';

import type { ServiceContext } from './context';
import { readReadinessDays } from './readinessDays';

function loadTrendHistory(
  context: ServiceContext,
  today: LocalDate,
  dayCount: number,
): Promise<TrendHistory> {
  return context.database.read(async (sql) => ({
    days: await readReadinessDays(sql, getTrailingRange(today, dayCount), today),
    firstSessionDate: await findFirstSessionDate(sql),
  }));
}

/** Charts cover `dayCount` days. Insights always use the longest range, for the largest groups. */
export async function loadTrends(context: ServiceContext, dayCount: number): Promise<Trends> {
  const today = toLocalDate(context.getNow());
  // The extra days give the first charted date its readiness and load ranges.
  const history = await loadTrendHistory(context, today, MAX_TREND_DAYS + BASELINE_DAYS);
  const range = getTrailingRange(today, dayCount);
  const longestRangeDays = history.days.slice(-MAX_TREND_DAYS);
  const feelPoints = listFeelPoints(history.days.slice(-dayCount));
  return {
    hasData: longestRangeDays.some((day) => day.readiness !== null),
    series: TREND_METRICS.map((metric) =>
      buildTrendSeries(metric, listTrendDays(metric, history), range),
    ),
    feelPoints,
    agreement: classifyAgreement(feelPoints),
    insights: findInsights({ ...history, days: longestRangeDays }),
  };
}

export async function loadTrendDetail(
  context: ServiceContext,
  metric: TrendMetric,
  dayCount: number,
): Promise<TrendDetail> {
  const today = toLocalDate(context.getNow());
  // The previous period also covers the baseline of the first charted date.
  const days = listTrendDays(metric, await loadTrendHistory(context, today, 2 * dayCount));
  const series = buildTrendSeries(metric, days, getTrailingRange(today, dayCount));
  const previousRange = getTrailingRange(addDays(today, -dayCount), dayCount);
  return {
    series,
    meanChange: calculateMeanChange(series, buildTrendSeries(metric, days, previousRange)),
  };
}
