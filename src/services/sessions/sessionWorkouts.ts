import type { Sql } from '@/database/connection';
import { upsertHealthWorkouts } from '@/database/healthWorkoutRepository';
import { upsertSessions } from '@/database/sessionRepository';
import {
  replaceWorkoutSessions,
  selectLinkedWorkouts,
  selectUnloggedWorkouts,
  type LinkedWorkout,
} from '@/database/workoutLinkQueries';
import { getSessionInterval } from '@/domain/training/sessionLoad';
import {
  attachWorkout,
  findMatchingSession,
  findMatchingWorkout,
} from '@/domain/training/workoutMatching';
import { buildWorkoutSession, type WorkoutSessionOptions } from '@/domain/training/workoutSession';
import type { HealthWorkout } from '@/models/health';
import { SESSION_LIMITS, type Session } from '@/models/session';
import { MINUTE_MS } from '@/utils/time';

interface LinkOptions extends WorkoutSessionOptions {
  /** The session before the edit. */
  stored: Session | undefined;
  detachedWorkoutIds: readonly string[];
  createId: () => string;
}

const MAX_WORKOUT_MS = SESSION_LIMITS.durationMin.max * MINUTE_MS;

/** Returns the workouts to merge into `session`: the chosen one first, then those it overlaps. */
async function readWorkoutsToMerge(
  sql: Sql,
  session: Session,
  { stored, detachedWorkoutIds }: LinkOptions,
): Promise<LinkedWorkout[]> {
  const { start, end } = getSessionInterval(session);
  const range = { start: start - MAX_WORKOUT_MS, end };
  const workouts = (await selectUnloggedWorkouts(sql, range, session.healthWorkoutId)).filter(
    ({ id, sessionId }) => sessionId !== session.id && !detachedWorkoutIds.includes(id),
  );
  // An overlap that predates this edit is one that the user chose to keep separate.
  const isNewOverlap = (workout: HealthWorkout): boolean =>
    Boolean(findMatchingWorkout(session, [workout])) &&
    !(stored && findMatchingWorkout(stored, [workout]));
  return [
    ...workouts.filter(({ id }) => id === session.healthWorkoutId),
    ...workouts.filter(
      (workout) => workout.id !== session.healthWorkoutId && isNewOverlap(workout),
    ),
  ];
}

/** Makes the workouts of `sessionId` sessions of their own again; copies share one. */
async function detachWorkouts(sql: Sql, sessionId: string, options: LinkOptions): Promise<void> {
  const { now, birthYear, createId } = options;
  const sessions = new Map<string, Session>();
  const workouts = (await selectLinkedWorkouts(sql, sessionId)).map((workout) => {
    const session =
      findMatchingSession(workout, [...sessions.values()]) ??
      buildWorkoutSession(workout, createId(), { now, birthYear });
    sessions.set(session.id, attachWorkout(session, workout, birthYear));
    return { ...workout, sessionId: session.id };
  });
  await upsertSessions(sql, [...sessions.values()]);
  await upsertHealthWorkouts(sql, workouts);
}

/**
 * Writes `session` so that every workout still counts exactly once: the session replaces the
 * imported sessions of its merged workouts, and a detached workout gets a new session.
 */
export async function upsertSessionWithWorkouts(
  sql: Sql,
  session: Session,
  options: LinkOptions,
): Promise<Session> {
  const storedWorkoutId = options.stored?.healthWorkoutId ?? null;
  const isLinkKept = session.healthWorkoutId === storedWorkoutId;
  const mergedWorkouts = await readWorkoutsToMerge(sql, session, options);
  if (storedWorkoutId !== null && !isLinkKept) await detachWorkouts(sql, session.id, options);

  // A new link comes only from a merge, so it never names a workout of another session.
  let linked: Session = { ...session, healthWorkoutId: isLinkKept ? storedWorkoutId : null };
  for (const workout of mergedWorkouts) linked = attachWorkout(linked, workout, options.birthYear);

  await upsertSessions(sql, [linked]);
  const mergedSessionIds = mergedWorkouts.map(({ sessionId }) => sessionId);
  await replaceWorkoutSessions(sql, mergedSessionIds, linked.id);
  return linked;
}
