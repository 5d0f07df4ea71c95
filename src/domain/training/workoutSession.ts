import type { HealthWorkout, WorkoutMetric } from '@/models/health';
import { createSessionInput, type Session } from '@/models/session';
import { SPORT_DEFINITIONS } from '@/models/sport';
import { mapToRecord } from '@/utils/collections';

import { buildSession } from './sessionBuilder';
import { attachWorkout, getWorkoutDurationMin, getWorkoutType } from './workoutMatching';

export interface WorkoutSessionOptions {
  now: number;
  birthYear: number | null;
}

export function buildWorkoutSession(
  workout: HealthWorkout,
  id: string,
  options: WorkoutSessionOptions,
): Session {
  const { supportingMuscles = [] } = SPORT_DEFINITIONS[workout.sport];
  const { topSets: _topSets, ...fields } = createSessionInput({
    activityType: getWorkoutType(workout),
    sport: workout.sport,
    start: workout.start,
    durationMin: getWorkoutDurationMin(workout),
    muscles: mapToRecord(supportingMuscles, () => 'supporting' as const),
    avgHr: workout.avgHr,
    energyKcal: workout.energyKcal,
    healthWorkoutId: workout.id,
  });
  return buildSession(fields, {
    ...options,
    id,
    origin: 'health',
    utcOffsetMin: workout.utcOffsetMin,
  });
}

/** True if `workout` is the session's own, or the first of its copies that has a heart rate. */
function isDefinedByWorkout(session: Session, workout: HealthWorkout): boolean {
  if (session.origin !== 'health' || session.isUserEdited || session.importKey !== null) {
    return false;
  }
  return (
    session.healthWorkoutId === workout.id || (session.avgHr === null && workout.avgHr !== null)
  );
}

/**
 * Returns `session` after `workout` arrived or changed. `linkedWorkouts` are the workouts that
 * the session counted before: a metric that they supplied and the session lacks was cleared by
 * the user, and stays empty.
 */
export function updateWorkoutSession(
  session: Session,
  workout: HealthWorkout,
  linkedWorkouts: readonly HealthWorkout[],
  options: WorkoutSessionOptions,
): Session {
  if (isDefinedByWorkout(session, workout)) {
    const avgHr = workout.avgHr ?? session.avgHr;
    const energyKcal = workout.energyKcal ?? session.energyKcal;
    return {
      ...buildWorkoutSession({ ...workout, avgHr, energyKcal }, session.id, options),
      splitDayId: session.splitDayId,
      splitAssignedAt: session.splitAssignedAt,
      createdAt: session.createdAt,
    };
  }

  function getNewMetric(metric: WorkoutMetric): number | null {
    return linkedWorkouts.some((linked) => linked[metric] !== null) ? null : workout[metric];
  }
  const metrics = { avgHr: getNewMetric('avgHr'), energyKcal: getNewMetric('energyKcal') };
  return {
    ...attachWorkout(session, { ...workout, ...metrics }, options.birthYear),
    updatedAt: options.now,
  };
}
