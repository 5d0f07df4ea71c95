import type { SourceWorkout } from '@/models/health';
import type { Limits } from '@/models/limits';
import { SESSION_LIMITS } from '@/models/session';
import { MINUTE_MS } from '@/utils/time';

function toPlausibleInteger(value: number | null, { min, max }: Limits): number | null {
  if (value === null) return null;
  const rounded = Math.round(value);
  return rounded >= min && rounded <= max ? rounded : null;
}

function hasPlausibleTimes({ start, end }: SourceWorkout, now: number): boolean {
  const isLongEnough = end - start >= SESSION_LIMITS.durationMin.min * MINUTE_MS;
  return Number.isInteger(start) && Number.isInteger(end) && isLongEnough && end <= now;
}

/** Drops future and very short workouts, and nulls metrics that a session could not hold. */
export function filterUsableWorkouts(
  workouts: readonly SourceWorkout[],
  now: number,
): SourceWorkout[] {
  return workouts
    .filter((workout) => hasPlausibleTimes(workout, now))
    .map((workout) => ({
      ...workout,
      avgHr: toPlausibleInteger(workout.avgHr, SESSION_LIMITS.avgHr),
      energyKcal: toPlausibleInteger(workout.energyKcal, SESSION_LIMITS.energyKcal),
    }));
}
