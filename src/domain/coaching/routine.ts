import { isMainSession } from '@/domain/training/plan';
import type { SessionOverview } from '@/models/session';
import type { TodaySnapshot } from '@/models/today';
import { findLowerMedian } from '@/utils/math';
import {
  addDays,
  countDaysBetween,
  DAY_MIN,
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
  /** The median start, in minutes since midnight. */
  startMinute: number;
  /** No recent session fell on today's weekday. */
  isUsualDayOff: boolean;
}

function listRoutineSessions({ sessions, day }: TodaySnapshot): SessionOverview[] {
  const firstDate = addDays(day.date, -ROUTINE_DAYS);
  const recentSessions = sessions.filter(
    (session) => session.localDate >= firstDate && !session.isStartEstimated,
  );
  // Walks and stretching would otherwise outvote the times at which the user lifts.
  const mainSessions = recentSessions.filter(isMainSession);
  return mainSessions.length >= MIN_ROUTINE_SESSIONS ? mainSessions : recentSessions;
}

export function findRoutine(snapshot: TodaySnapshot, wakingDay: WakingDay): Routine | null {
  const sessions = listRoutineSessions(snapshot);
  const [firstSession] = sessions;
  if (!firstSession || sessions.length < MIN_ROUTINE_SESSIONS) return null;

  // Counted from mid-sleep, so that 23:50 and 00:10 are neighbours.
  const originMinute = getMinuteOfDay((wakingDay.bedAt + wakingDay.nextWakeAt) / 2);
  const medianOffset = findLowerMedian(
    sessions.map(
      ({ start, utcOffsetMin }) =>
        (getMinuteOfDay(start, utcOffsetMin) - originMinute + DAY_MIN) % DAY_MIN,
    ),
  );

  const { date } = snapshot.day;
  const weekdayIndex = getWeekdayIndex(date);
  return {
    startMinute:
      (Math.round((originMinute + medianOffset) / START_STEP_MIN) * START_STEP_MIN) % DAY_MIN,
    isUsualDayOff:
      countDaysBetween(firstSession.localDate, date) >= MIN_WEEKDAY_HISTORY_DAYS &&
      sessions.every((session) => getWeekdayIndex(session.localDate) !== weekdayIndex),
  };
}

/** Returns the first usual start time at or after `instant`. */
export function getUsualStartAfter(routine: Routine, instant: number): number {
  const date = toLocalDate(instant);
  const start = toInstant(date, routine.startMinute);
  return start >= instant ? start : toInstant(addDays(date, 1), routine.startMinute);
}
