import type { CheckIn } from './checkIn';
import type { DailySignals } from './health';
import type { LocalDate } from './time';

export type Band = 'low' | 'moderate' | 'high';

export const BAND_LABELS: Record<Band, string> = { low: 'Low', moderate: 'Moderate', high: 'High' };

export const COMPONENT_KEYS = ['hrv', 'rhr', 'sleep', 'load', 'modifiers'] as const;
export type ComponentKey = (typeof COMPONENT_KEYS)[number];
export type Components = Record<ComponentKey, number>;

export interface Baseline {
  mean: number;
  /** Sample standard deviation, raised to the signal's floor. */
  sd: number;
}

export interface SignalReading {
  value: number | null;
  /** The series of `value` or, without one, of the latest earlier value. */
  seriesId: string | null;
  /** Null while calibrating. */
  baseline: Baseline | null;
  baselineDayCount: number;
}

export interface LoadState {
  acute: number;
  chronic: number;
  /** Days since training (re)started. Exact up to 28; larger values are lower bounds. */
  historyDays: number;
  acwr: number | null;
}

export interface Modifier {
  key: 'feel' | 'stress' | 'soreness';
  points: number;
}

export interface Readiness {
  score: number;
  band: Band;
  /** Integers that sum to `score` − 50. */
  components: Components;
  scoreBeforeModifiers: number;
  activeModifiers: Modifier[];
  /** HRV, resting heart rate or sleep is missing. */
  isPartial: boolean;
}

/** Everything known about one date's morning, with the score derived from it. */
export interface ReadinessDay {
  date: LocalDate;
  hrv: SignalReading;
  /** `value` is always this date's own reading. */
  rhr: SignalReading;
  /** Stands in for today's missing resting heart rate; null on every other date. */
  yesterdayRhr: number | null;
  /** Minutes; entered in the check-in when `checkIn.sleepMin` is set. */
  sleep: SignalReading;
  load: LoadState;
  /** The load of this date's own sessions. */
  dayLoad: number;
  checkIn: CheckIn | null;
  readiness: Readiness | null;
}

/** One entry per date that has a session. */
export interface DailyLoad {
  date: LocalDate;
  load: number;
}

export interface ReadinessHistory {
  signals: readonly DailySignals[];
  checkIns: readonly CheckIn[];
  dailyLoads: readonly DailyLoad[];
}
