import { isMainSession } from '@/domain/training/plan';
import type { SessionOverview } from '@/models/session';
import type { TodaySnapshot } from '@/models/today';
import { findLowerMedian } from '@/utils/math';
import {
  addDays,
  countDaysBetween,
  countMinutesUntil,
  DAY_MIN,
  DAY_MS,
  getMinuteOfDay,
  getWeekdayIndex,
  toInstant,
  toLocalDate,
} from '@/utils/time';

import type { WakingDay } from './wakingDay';

const ROUTINE_DAYS = 28;
const MIN_ROUTINE_SESSIONS = 4;
/** A weekday must have passed twice without training before it counts as a usual day off. */
const MIN_WEEKDAY_HISTORY_DAYS = 14;
const START_STEP_MIN = 5;

export interface Routine {
  /** The median start time, as an instant of the current day. It may be in the past. */
  usualStart: number;
  /** The same time on the following day. */
  nextUsualStart: number;
  /** No recent session fell on today's weekday. */
  isUsualDayOff: boolean;
}

function listRoutineSessions({ sessions, day }: TodaySnapshot): SessionOverview[] {
  const firstDate = addDays(day.date, -ROUTINE_DAYS);
  const recentSessions = sessions.filter(
    (session) => session.localDate >= firstDate && !session.isStartEstimated,
  );
  // Walks and stretching would otherwise skew the median start of the lifting sessions.
  const mainSessions = recentSessions.filter(isMainSession);
  return mainSessions.length >= MIN_ROUTINE_SESSIONS ? mainSessions : recentSessions;
}

/** Returns the first instant at or after `earliest` whose local time is `minuteOfDay`. */
function findNextInstant(minuteOfDay: number, earliest: number): number {
  const date = toLocalDate(earliest);
  const instant = toInstant(date, minuteOfDay);
  return instant >= earliest ? instant : toInstant(addDays(date, 1), minuteOfDay);
}

export function findRoutine(snapshot: TodaySnapshot, wakingDay: WakingDay): Routine | null {
  const sessions = listRoutineSessions(snapshot);
  const [firstSession] = sessions;
  if (!firstSession || sessions.length < MIN_ROUTINE_SESSIONS) return null;

  // A day runs from mid-sleep to mid-sleep: 00:10 follows 23:50, and a start before the usual
  // wake time belongs to the day that it precedes.
  const { midSleepAt, phase } = wakingDay;
  const dayStart = phase === 'beforeWake' ? midSleepAt : midSleepAt - DAY_MS;
  const originMinute = getMinuteOfDay(midSleepAt);
  const medianOffset = findLowerMedian(
    sessions.map(({ start, utcOffsetMin }) =>
      countMinutesUntil(originMinute, getMinuteOfDay(start, utcOffsetMin)),
    ),
  );
  const startMinute =
    (Math.round((originMinute + medianOffset) / START_STEP_MIN) * START_STEP_MIN) % DAY_MIN;

  const { date } = snapshot.day;
  const weekdayIndex = getWeekdayIndex(date);
  return {
    usualStart: findNextInstant(startMinute, dayStart),
    nextUsualStart: findNextInstant(startMinute, dayStart + DAY_MS),
    isUsualDayOff:
      countDaysBetween(firstSession.localDate, date) >= MIN_WEEKDAY_HISTORY_DAYS &&
      sessions.every((session) => getWeekdayIndex(session.localDate) !== weekdayIndex),
  };
}
