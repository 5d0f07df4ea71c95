import { ACWR_FRACTION_DIGITS } from '@/domain/training/workload';
import type { DateRange, LocalDate } from '@/models/time';
import type {
  RecordedDay,
  RangePosition,
  TrendDay,
  TrendMetric,
  TrendSeries,
  TrendStatistics,
  ValueRange,
} from '@/models/trend';
import { findMaxBy, groupByKey } from '@/utils/collections';
import { calculateMean, roundNumber } from '@/utils/math';

export const MOVING_AVERAGE_DAYS = 7;
/** With fewer than most of its days, the average would follow single readings. */
const MIN_MOVING_AVERAGE_VALUES = 4;
/** The mean of a smaller share of a period's days does not represent that period. */
const MIN_PERIOD_COVERAGE = 0.25;

export function getFractionDigits(metric: TrendMetric): number {
  return metric === 'acwr' ? ACWR_FRACTION_DIGITS : 0;
}

/** Days are averaged together only within one key. Minutes asleep compare across sources. */
function getAveragingKey(metric: TrendMetric, day: TrendDay): string | null {
  return metric === 'sleep' ? null : day.seriesId;
}

function calculateMovingAverage(
  metric: TrendMetric,
  days: readonly TrendDay[],
  day: TrendDay,
  dayIndex: number,
): number | null {
  const key = getAveragingKey(metric, day);
  const values: number[] = [];
  for (const other of days.slice(Math.max(0, dayIndex + 1 - MOVING_AVERAGE_DAYS), dayIndex + 1)) {
    if (other.value !== null && getAveragingKey(metric, other) === key) values.push(other.value);
  }
  return values.length >= MIN_MOVING_AVERAGE_VALUES ? calculateMean(values) : null;
}

/** Selects `range` from `allDays`, whose earlier dates feed the first moving averages. */
export function buildTrendSeries(
  metric: TrendMetric,
  allDays: readonly TrendDay[],
  range: DateRange,
): TrendSeries {
  const series: TrendSeries = { metric, range, days: [], recordedDays: [] };
  for (const [dayIndex, day] of allDays.entries()) {
    if (day.date < range.from || day.date > range.to) continue;
    series.days.push(day);
    if (day.value === null) continue;
    const movingAverage = calculateMovingAverage(metric, allDays, day, dayIndex);
    series.recordedDays.push({ ...day, value: day.value, movingAverage });
  }
  return series;
}

/** Compares the values as they are displayed. */
export function getRangePosition(
  metric: TrendMetric,
  { value, personalRange }: RecordedDay,
): RangePosition {
  if (metric === 'load' && value === 0) return 'restDay';
  if (!personalRange) return 'calibrating';
  const digits = getFractionDigits(metric);
  const displayedValue = roundNumber(value, digits);
  if (displayedValue < roundNumber(personalRange.low, digits)) return 'below';
  return displayedValue > roundNumber(personalRange.high, digits) ? 'above' : 'within';
}

type RangeRun = (ValueRange & { date: LocalDate })[];

/** Returns the runs of consecutive days that have a personal range from one series. */
export function listRangeRuns(days: readonly TrendDay[]): RangeRun[] {
  const runs: RangeRun[] = [];
  for (const [index, { date, seriesId, personalRange }] of days.entries()) {
    if (!personalRange) continue;
    const previous = days[index - 1];
    if (!previous?.personalRange || previous.seriesId !== seriesId) runs.push([]);
    runs.at(-1)?.push({ date, ...personalRange });
  }
  return runs;
}

export function hasSourceChange({ recordedDays }: TrendSeries): boolean {
  return recordedDays.some((day) => day.seriesId !== recordedDays[0]?.seriesId);
}

/** `days` must not be empty. */
export function calculateStatistics(days: readonly RecordedDay[]): TrendStatistics {
  const values = days.map((day) => day.value);
  return { mean: calculateMean(values), low: Math.min(...values), high: Math.max(...values) };
}

/**
 * Compares the days of the current period's main source, so that a new watch does not read as a
 * change in the user. Returns null when either period has too few of them.
 */
export function calculateMeanChange(current: TrendSeries, previous: TrendSeries): number | null {
  const getKey = (day: TrendDay): string | null => getAveragingKey(current.metric, day);
  const mainGroup = findMaxBy(groupByKey(current.recordedDays, getKey), ([, days]) => days.length);
  if (!mainGroup) return null;
  const [mainKey, currentDays] = mainGroup;
  const previousDays = previous.recordedDays.filter((day) => getKey(day) === mainKey);
  const minDayCount = MIN_PERIOD_COVERAGE * current.days.length;
  if (Math.min(currentDays.length, previousDays.length) < minDayCount) return null;
  return calculateStatistics(currentDays).mean - calculateStatistics(previousDays).mean;
}
