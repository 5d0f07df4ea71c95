import type { SourceWorkout, WorkoutMetric } from '@/models/health';
import { calculateMean } from '@/utils/math';

import { HealthReadError } from './healthSource';

const MIN_HEART_RATE_BPM = 25;
const MAX_HEART_RATE_BPM = 250;

type WorkoutMetricReader = (workout: SourceWorkout) => Promise<number | null>;

interface HeartRateReading {
  source: string;
  bpm: number;
}

/** Both stores report a missing total as 0. */
export function toPositiveOrNull(value: number): number | null {
  return Number.isFinite(value) && value > 0 ? value : null;
}

/** Averages the plausible readings of `preferredSource`, or of all sources if it has none. */
export function calculateAverageHeartRate(
  readings: HeartRateReading[],
  preferredSource: string,
): number | null {
  const plausible = readings.filter(
    ({ bpm }) => bpm >= MIN_HEART_RATE_BPM && bpm <= MAX_HEART_RATE_BPM,
  );
  const preferred = plausible.filter(({ source }) => source === preferredSource);
  const selected = preferred.length > 0 ? preferred : plausible;
  if (selected.length === 0) return null;
  return Math.round(calculateMean(selected.map(({ bpm }) => bpm)));
}

/**
 * Returns `workouts` with each null `metric` filled by `readMetric`. A failed query leaves that
 * value null for a later sync to fill. Only a quota error rejects, because it must stop the sync.
 */
export async function fillWorkoutMetric(
  workouts: SourceWorkout[],
  metric: WorkoutMetric,
  readMetric: WorkoutMetricReader,
): Promise<SourceWorkout[]> {
  const filledWorkouts = workouts.map((workout) => ({ ...workout }));
  for (const workout of filledWorkouts) {
    if (workout[metric] !== null) continue;
    try {
      workout[metric] = await readMetric(workout);
    } catch (error) {
      if (!(error instanceof HealthReadError) || error.failure === 'quota') throw error;
      console.warn(`Reading ${metric} of workout ${workout.id} failed: ${error.message}`);
      // Every remaining query would be refused too, or wait for the same timeout.
      if (error.failure === 'permission' || error.failure === 'timeout') break;
    }
  }
  return filledWorkouts;
}
