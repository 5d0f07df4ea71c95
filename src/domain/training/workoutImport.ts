import type { HealthWorkout, SourceWorkout } from '@/models/health';
import type { Session } from '@/models/session';
import { compareText } from '@/utils/collections';
import { getUtcOffsetMin } from '@/utils/time';

import { createTimeIndex, type TimeIndex } from './timeIndex';
import {
  findMatchingSession,
  findMatchingWorkout,
  getWorkoutDurationMin,
  getWorkoutType,
} from './workoutMatching';
import {
  buildWorkoutSession,
  updateWorkoutSession,
  type WorkoutSessionOptions,
} from './workoutSession';

interface WorkoutRecords {
  workouts: HealthWorkout[];
  sessions: Session[];
}

/** Of two copies the first defines the session, so the one with heart rate comes first. */
function compareByDetail(left: SourceWorkout, right: SourceWorkout): number {
  return (
    Number(right.avgHr !== null) - Number(left.avgHr !== null) ||
    right.end - right.start - (left.end - left.start) ||
    compareText(left.id, right.id)
  );
}

/** A re-read keeps the stored offset, so travel moves no date, and metrics that it failed to read. */
function mergeWorkout(returned: SourceWorkout, stored: HealthWorkout | undefined): HealthWorkout {
  return {
    ...returned,
    utcOffsetMin: stored?.utcOffsetMin ?? returned.utcOffsetMin ?? getUtcOffsetMin(returned.start),
    avgHr: returned.avgHr ?? stored?.avgHr ?? null,
    energyKcal: returned.energyKcal ?? stored?.energyKcal ?? null,
    sessionId: stored?.sessionId ?? null,
  };
}

function isSameWorkout(left: HealthWorkout, right: HealthWorkout): boolean {
  return (Object.keys(left) as (keyof HealthWorkout)[]).every((key) => left[key] === right[key]);
}

/** Returns the id of the session that counts a new workout, or null if the user deleted it. */
function resolveSessionId(
  workout: HealthWorkout,
  workouts: TimeIndex<HealthWorkout>,
  sessions: TimeIndex<Session>,
  createId: () => string,
): string | null {
  const copy = findMatchingWorkout(
    {
      activityType: getWorkoutType(workout),
      start: workout.start,
      durationMin: getWorkoutDurationMin(workout),
    },
    workouts.listNear(workout.start),
  );
  if (copy?.sessionId) return copy.sessionId;
  // A session without a time stands for one workout; the date's second is a session of its own.
  const candidates = sessions
    .listNear(workout.start)
    .filter((session) => !session.isStartEstimated || session.healthWorkoutId === null);
  return findMatchingSession(workout, candidates)?.id ?? (copy ? null : createId());
}

/** Returns the rows to write so that each of `returnedWorkouts` is counted by exactly one session. */
export function planWorkoutImport(
  returnedWorkouts: readonly SourceWorkout[],
  stored: WorkoutRecords,
  { createId, ...options }: WorkoutSessionOptions & { createId: () => string },
): WorkoutRecords {
  const workouts = createTimeIndex(stored.workouts);
  const sessions = createTimeIndex(stored.sessions);

  for (const returned of [...returnedWorkouts].sort(compareByDetail)) {
    const previous = workouts.findById(returned.id);
    const workout = mergeWorkout(returned, previous);
    if (previous && isSameWorkout(previous, workout)) continue;

    const sessionId = previous
      ? previous.sessionId
      : resolveSessionId(workout, workouts, sessions, createId);
    if (sessionId !== null) {
      const session = sessions.findById(sessionId);
      const linked = workouts
        .listNear(workout.start)
        .filter((other) => other.sessionId === sessionId);
      sessions.upsertItem(
        session
          ? updateWorkoutSession(session, workout, linked, options)
          : buildWorkoutSession(workout, sessionId, options),
      );
    }
    workouts.upsertItem({ ...workout, sessionId });
  }
  return { workouts: workouts.listUpserted(), sessions: sessions.listUpserted() };
}
