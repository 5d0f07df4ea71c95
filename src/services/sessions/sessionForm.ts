import type { Sql } from '@/database/connection';
import { selectLastDaySessions, selectLatestLoggedSessions } from '@/database/sessionFormQueries';
import { selectTopSets } from '@/database/topSetRepository';
import { selectLinkedWorkouts, selectUnloggedWorkouts } from '@/database/workoutLinkQueries';
import { isTodaySession } from '@/domain/training/plan';
import { joinTopSets } from '@/domain/training/sessionSets';
import type { HealthWorkout } from '@/models/health';
import type { Session } from '@/models/session';
import type { SessionFormData } from '@/models/sessionForm';
import type { WeightUnit } from '@/models/settings';
import type { ServiceContext } from '@/services/context';
import { loadToday } from '@/services/today';
import { groupByKey } from '@/utils/collections';
import { DAY_MS, toLocalDate } from '@/utils/time';

import { readSession } from './sessionLookup';

/** How many sessions are searched for distinct ones to repeat; about a month of training. */
const RECENT_SESSION_COUNT = 30;
/** Workouts this close to the session can be attached by hand. */
const WORKOUT_WINDOW_MS = 3 * DAY_MS;

/** Keeps the first session of each type and name. */
function listDistinctSessions(sessions: readonly Session[]): Session[] {
  const groups = groupByKey(sessions, ({ activityType, name }) => `${activityType} ${name}`);
  return [...groups.values()].flatMap((group) => group.slice(0, 1));
}

async function readWorkouts(
  sql: Sql,
  stored: Session | null,
  now: number,
): Promise<HealthWorkout[]> {
  const center = stored?.start ?? now;
  const range = { start: center - WORKOUT_WINDOW_MS, end: center + WORKOUT_WINDOW_MS };
  const unlogged = await selectUnloggedWorkouts(sql, range, null);
  if (!stored?.healthWorkoutId) return unlogged;
  const linked = await selectLinkedWorkouts(sql, stored.id);
  return [
    ...linked.filter(({ id }) => id === stored.healthWorkoutId),
    ...unlogged.filter(({ sessionId }) => sessionId !== stored.id),
  ];
}

/** Loads what the log form needs for a new session, or to edit `sessionId`. */
export async function loadSessionForm(
  context: ServiceContext,
  unit: WeightUnit,
  sessionId?: string,
): Promise<SessionFormData> {
  const { now, plan, splitDays, sessions } = await loadToday(context);
  // `plan.isDone` is also true after an imported workout, whose planned day is still to be logged.
  const isDayLogged = sessions.some(
    (session) => session.splitDayId !== null && isTodaySession(session, toLocalDate(now)),
  );
  return context.database.read(async (sql) => {
    const stored = sessionId === undefined ? null : await readSession(sql, sessionId);
    const daySessions = await selectLastDaySessions(sql);
    const latestSessions = await selectLatestLoggedSessions(sql, RECENT_SESSION_COUNT);
    const recentSessions = listDistinctSessions(
      latestSessions.filter(({ id }) => id !== sessionId),
    );

    const sessionIds = [...daySessions, ...recentSessions].map(({ id }) => id);
    const topSets = await selectTopSets(sql, stored ? [stored.id, ...sessionIds] : sessionIds);
    return {
      now,
      unit,
      storedSession: joinTopSets(stored ? [stored] : [], topSets)[0] ?? null,
      splitDays,
      plannedDayId: isDayLogged ? null : (plan.day?.id ?? null),
      lastDaySessions: joinTopSets(daySessions, topSets),
      recentSessions: joinTopSets(recentSessions, topSets),
      workouts: await readWorkouts(sql, stored, now),
    };
  });
}
