import { MAX_SCORE } from '@/domain/readiness/score';
import { getSessionInterval } from '@/domain/training/sessionLoad';
import type { SessionOverview } from '@/models/session';
import type { SleepSchedule } from '@/models/settings';
import type { TodaySnapshot } from '@/models/today';
import { findMaxBy } from '@/utils/collections';
import { clampNumber, roundNumber, sumValues } from '@/utils/math';
import { getMinuteOfDay, HOUR_MS, MINUTE_MS } from '@/utils/time';

import {
  decideToday,
  findCompletedSession,
  isTrainingDecision,
  shouldProtectSleep,
} from './decision';
import { findRoutine } from './routine';
import {
  getWakingDay,
  isAwakePhase,
  LATE_WINDOW_MS,
  listCurrentSessions,
  type WakingDay,
} from './wakingDay';

// All values are the app's own estimates.
/** The plateau's ends are shares of the waking day. */
const TIME_OF_DAY = {
  plateauStart: 0.55,
  plateauEnd: 0.7,
  plateauPoints: 3,
  bedtimePoints: -6,
} as const;
const SESSION_COST = { loadPerPoint: 50, halfLifeMs: 6 * HOUR_MS } as const;
const LATE_COST_AT_BEDTIME = 9;
const NEAR_BEST_POINTS = 2;

export type ForecastMarker =
  'protectSleep' | 'done' | 'rest' | 'keepLight' | 'trainNow' | 'trainLater';

export interface ForecastHour {
  /** The instant at which the local hour begins. */
  start: number;
  score: number;
}

export interface Forecast {
  /** From the current hour to bedtime. */
  hours: ForecastHour[];
  currentHour: ForecastHour;
  bestHour: ForecastHour;
  marker: ForecastMarker;
}

function calculateTimeOfDayTerm(instant: number, { wakeAt, bedAt }: WakingDay): number {
  const { plateauStart, plateauEnd, plateauPoints, bedtimePoints } = TIME_OF_DAY;
  const dayShare = clampNumber((instant - wakeAt) / (bedAt - wakeAt), 0, 1);
  if (dayShare <= plateauEnd) return plateauPoints * Math.min(1, dayShare / plateauStart);
  const declineShare = (dayShare - plateauEnd) / (1 - plateauEnd);
  return plateauPoints + (bedtimePoints - plateauPoints) * declineShare;
}

function calculateSessionCost(instant: number, session: SessionOverview): number {
  const elapsedMs = Math.max(0, instant - getSessionInterval(session).end);
  return (session.load / SESSION_COST.loadPerPoint) * 0.5 ** (elapsedMs / SESSION_COST.halfLifeMs);
}

function calculateLateCost(instant: number, { bedAt }: WakingDay): number {
  return LATE_COST_AT_BEDTIME * clampNumber(1 - (bedAt - instant) / LATE_WINDOW_MS, 0, 1);
}

function listHours(snapshot: TodaySnapshot, score: number, wakingDay: WakingDay): ForecastHour[] {
  const { now } = snapshot;
  const sessions = listCurrentSessions(snapshot, wakingDay);
  // Local minutes, because some zones are not a whole number of hours from UTC.
  const firstStart = now - (now % MINUTE_MS) - (getMinuteOfDay(now) % 60) * MINUTE_MS;
  const hours: ForecastHour[] = [];
  for (let start = firstStart; start <= wakingDay.bedAt; start += HOUR_MS) {
    const value =
      score +
      calculateTimeOfDayTerm(start, wakingDay) -
      sumValues(sessions.map((session) => calculateSessionCost(start, session))) -
      calculateLateCost(start, wakingDay);
    hours.push({ start, score: roundNumber(clampNumber(value, 0, MAX_SCORE)) });
  }
  return hours;
}

/** Breaks a tie by closeness to the usual start or, without a routine, to the plateau's middle. */
function findBestHour(
  hours: readonly ForecastHour[],
  snapshot: TodaySnapshot,
  wakingDay: WakingDay,
): ForecastHour | undefined {
  const { wakeAt, bedAt } = wakingDay;
  const preferredStart =
    findRoutine(snapshot, wakingDay)?.usualStart ??
    wakeAt + ((bedAt - wakeAt) * (TIME_OF_DAY.plateauStart + TIME_OF_DAY.plateauEnd)) / 2;
  const bestScore = Math.max(...hours.map((hour) => hour.score));
  return findMaxBy(
    hours.filter((hour) => hour.score === bestScore),
    (hour) => -Math.abs(hour.start - preferredStart),
  );
}

export function isNearBest(hour: ForecastHour, bestHour: ForecastHour): boolean {
  return bestHour.score - hour.score <= NEAR_BEST_POINTS;
}

/** Returns null without a score, and between bedtime and wake time. */
export function buildForecast(snapshot: TodaySnapshot, schedule: SleepSchedule): Forecast | null {
  const wakingDay = getWakingDay(snapshot.now, schedule);
  const { readiness } = snapshot.day;
  if (!readiness || !isAwakePhase(wakingDay)) return null;

  const hours = listHours(snapshot, readiness.score, wakingDay);
  const [currentHour] = hours;
  const bestHour = findBestHour(hours, snapshot, wakingDay);
  if (!currentHour || !bestHour) {
    throw new Error(`No forecast hour between now=${snapshot.now} and bedAt=${wakingDay.bedAt}`);
  }

  function selectMarker(isCurrentNearBest: boolean): ForecastMarker {
    if (shouldProtectSleep(snapshot, wakingDay)) return 'protectSleep';
    if (findCompletedSession(snapshot, wakingDay)) return 'done';
    if (!isTrainingDecision(decideToday(snapshot, schedule))) return 'rest';
    if (wakingDay.phase === 'late') return 'keepLight';
    return isCurrentNearBest ? 'trainNow' : 'trainLater';
  }

  return { hours, currentHour, bestHour, marker: selectMarker(isNearBest(currentHour, bestHour)) };
}
