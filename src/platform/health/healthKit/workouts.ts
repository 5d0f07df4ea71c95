import type { SourceWorkout } from '@/models/health';
import type { Interval } from '@/models/time';
import { startsInRange } from '@/platform/health/timeRange';
import {
  calculateAverageHeartRate,
  fillWorkoutMetric,
  toPositiveOrNull,
} from '@/platform/health/workoutMetrics';
import { MINUTE_MS } from '@/utils/time';

import { queryHealthKit, type HealthKitWorkout } from './client';
import { getRecordUtcOffsetMin, parseHealthKitDate } from './dates';
import { getHealthKitSport } from './sports';

function toWorkout(record: HealthKitWorkout): SourceWorkout {
  const start = parseHealthKitDate(record.start);
  return {
    id: record.id,
    sport: getHealthKitSport(record.activityId),
    start,
    end: parseHealthKitDate(record.end),
    source: record.sourceId,
    utcOffsetMin: getRecordUtcOffsetMin(record.metadata, start),
    avgHr: null,
    energyKcal: toPositiveOrNull(record.calories),
  };
}

async function readAverageHeartRate(workout: SourceWorkout): Promise<number | null> {
  const records = await queryHealthKit('getHeartRateSamples', workout);
  const readings = records.map(({ sourceId, value }) => ({ source: sourceId, bpm: value }));
  return calculateAverageHeartRate(readings, workout.source);
}

async function readActiveEnergy(workout: SourceWorkout): Promise<number | null> {
  // Buckets are `period` minutes long from the start date, so the first spans the workout.
  const period = Math.max(1, Math.ceil((workout.end - workout.start) / MINUTE_MS));
  const buckets = await queryHealthKit('getActiveEnergyBurned', workout, { period });
  const bucket = buckets.find(({ startDate }) => parseHealthKitDate(startDate) <= workout.start);
  return toPositiveOrNull(bucket?.value ?? 0);
}

export async function readHealthKitWorkouts(range: Interval): Promise<SourceWorkout[]> {
  // getAnchoredWorkouts is unsuitable: it drops workouts that have no metadata.
  const records = await queryHealthKit('getSamples', range, { type: 'Workout' });
  const workouts = records.map(toWorkout).filter((workout) => startsInRange(workout, range));
  const workoutsWithHeartRate = await fillWorkoutMetric(workouts, 'avgHr', readAverageHeartRate);
  return fillWorkoutMetric(workoutsWithHeartRate, 'energyKcal', readActiveEnergy);
}
