import type { DateRange, LocalDate } from './time';

export const TREND_METRICS = ['readiness', 'hrv', 'sleep', 'rhr', 'load', 'acwr'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

export const DEFAULT_TREND_DAYS = 30;
export const MAX_TREND_DAYS = 180;
export const TREND_DAY_COUNTS = [DEFAULT_TREND_DAYS, 60, 90, MAX_TREND_DAYS] as const;

export interface ValueRange {
  low: number;
  high: number;
}

export interface TrendDay {
  date: LocalDate;
  /** Null on a missing day. Sleep is in minutes. */
  value: number | null;
  /** Values share a personal range only when their series ids are equal. */
  seriesId: string | null;
  /** Null while calibrating. */
  personalRange: ValueRange | null;
  baselineDayCount: number;
}

export interface RecordedDay extends TrendDay {
  value: number;
  /** Null when the 7 days that end on this date have too few values. */
  movingAverage: number | null;
}

export type RangePosition = 'below' | 'within' | 'above' | 'calibrating' | 'restDay';

export interface TrendSeries {
  metric: TrendMetric;
  range: DateRange;
  /** One per date of `range`. */
  days: TrendDay[];
  /** The days that have a value. */
  recordedDays: RecordedDay[];
}

export interface TrendStatistics extends ValueRange {
  mean: number;
}

export interface FeelPoint {
  feel: number;
  scoreBeforeModifiers: number;
}

export type Agreement =
  'tooFewCheckIns' | 'constantFeel' | 'constantScore' | 'close' | 'loose' | 'none' | 'opposite';

interface InsightGroup {
  mean: number;
  dayCount: number;
}

export interface Insight {
  factor: 'training' | 'sleep';
  /** `heartScore` is the score from HRV and resting heart rate alone; `feel` is the 1–5 rating. */
  outcome: 'heartScore' | 'feel';
  /** The mornings after hard days or short nights. */
  strained: InsightGroup;
  /** The mornings after rest days or long nights. */
  rested: InsightGroup;
  /** The load or minutes of sleep that bound each group. */
  limits: { strained: number; rested: number };
}

export interface Trends {
  /** False when no metric has a value in the longest range. */
  hasData: boolean;
  series: TrendSeries[];
  feelPoints: FeelPoint[];
  agreement: Agreement;
  insights: Insight[];
}

export interface TrendDetail {
  series: TrendSeries;
  /** The change of the mean on the previous period; null when the two are not comparable. */
  meanChange: number | null;
}
