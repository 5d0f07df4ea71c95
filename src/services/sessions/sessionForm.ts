import type { Sql } from '@/database/connection';
import {
  selectBestE1rms,
  selectLastDaySessions,
  selectLastSets,
  selectLatestLoggedSessions,
  type HistoryCutoff,
} from '@/database/sessionFormQueries';
import { selectTopSets } from '@/database/topSetRepository';
import { selectLinkedWorkouts, selectUnloggedWorkouts } from '@/database/workoutLinkQueries';
import type { ExerciseIndex } from '@/domain/exercises/exerciseIndex';
import { isTodaySession } from '@/domain/training/plan';
import type { HealthWorkout } from '@/models/health';
import type { Session, SessionWithSets } from '@/models/session';
import type { ExerciseHistory, SessionFormData } from '@/models/sessionForm';
import type { WeightUnit } from '@/models/settings';
import type { ServiceContext } from '@/services/context';
import { readExerciseIndex } from '@/services/exerciseIndex';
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
    const setsBySession = groupByKey(topSets, (topSet) => topSet.sessionId);
    const addTopSets = (session: Session): SessionWithSets => ({
      ...session,
      topSets: setsBySession.get(session.id) ?? [],
    });
    return {
      now,
      unit,
      storedSession: stored && addTopSets(stored),
      splitDays,
      plannedDayId: isDayLogged ? null : (plan.day?.id ?? null),
      lastDaySessions: daySessions.map(addTopSets),
      recentSessions: recentSessions.map(addTopSets),
      workouts: await readWorkouts(sql, stored, now),
    };
  });
}

export interface ExerciseHistories {
  index: ExerciseIndex;
  /** By each of the requested names. */
  histories: Map<string, ExerciseHistory>;
}

/** Loads last time's sets and the best e1RM of the exercises that `names` resolve to. */
export function loadExerciseHistories(
  context: ServiceContext,
  names: readonly string[],
  cutoff: HistoryCutoff,
): Promise<ExerciseHistories> {
  return context.database.read(async (sql) => {
    const index = await readExerciseIndex(sql);
    const exerciseIds = names.flatMap((name) => index.findByName(name)?.id ?? []);
    const lastSets = await selectLastSets(sql, exerciseIds, cutoff);
    const bestE1rms = await selectBestE1rms(sql, exerciseIds, cutoff);

    function getHistory(name: string): ExerciseHistory {
      const exercise = index.findByName(name);
      return {
        lastSets: lastSets.filter(({ exerciseId }) => exerciseId === exercise?.id),
        bestE1rm: (exercise && bestE1rms.get(exercise.id)) ?? null,
      };
    }
    return { index, histories: new Map(names.map((name) => [name, getHistory(name)])) };
  });
}
