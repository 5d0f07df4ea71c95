import type { SourceWorkout } from '@/models/health';
import type { Interval } from '@/models/time';
import { startsInRange } from '@/platform/health/timeRange';
import {
  calculateAverageHeartRate,
  fillWorkoutMetric,
  toPositiveOrNull,
} from '@/platform/health/workoutMetrics';
import { getOverlapMs, HOUR_MS } from '@/utils/time';

import {
  aggregateActiveEnergy,
  aggregateHeartRate,
  readAllRecords,
  toInterval,
  toUtcOffsetMin,
  type HealthConnectRecords,
} from './client';
import { getGrantedKinds } from './permissions';
import { getHealthConnectSport } from './sports';

function toWorkout(record: HealthConnectRecords['ExerciseSession']): SourceWorkout {
  return {
    id: record.metadata.id,
    sport: getHealthConnectSport(record.exerciseType),
    ...toInterval(record),
    source: record.metadata.dataOrigin,
    utcOffsetMin: toUtcOffsetMin(record.startZoneOffset),
    avgHr: null,
    energyKcal: null,
  };
}

/** The filter tests a record's start, and a record can start before the workout that it covers. */
function getRawRecordRange(workout: Interval): Interval {
  return { start: workout.start - HOUR_MS, end: workout.end };
}

async function readRawHeartRate(workout: SourceWorkout): Promise<number | null> {
  const records = await readAllRecords('HeartRate', getRawRecordRange(workout));
  const readings = records.flatMap(({ metadata, samples }) =>
    samples
      .filter(({ time }) => Date.parse(time) >= workout.start && Date.parse(time) < workout.end)
      .map(({ beatsPerMinute }) => ({ source: metadata.dataOrigin, bpm: beatsPerMinute })),
  );
  return calculateAverageHeartRate(readings, workout.source);
}

/** Raw records are not deduplicated, so the total is one source's, never a sum of sources. */
async function readRawActiveEnergy(workout: SourceWorkout): Promise<number | null> {
  const records = await readAllRecords('ActiveCaloriesBurned', getRawRecordRange(workout));
  const totalsBySource = new Map<string, number>();
  for (const record of records) {
    const { start, end } = toInterval(record);
    const overlapMs = getOverlapMs({ start, end }, workout);
    if (overlapMs <= 0) continue;
    const source = record.metadata.dataOrigin;
    const energyKcal = (record.energy.inKilocalories * overlapMs) / (end - start);
    totalsBySource.set(source, (totalsBySource.get(source) ?? 0) + energyKcal);
  }
  return toPositiveOrNull(
    totalsBySource.get(workout.source) ?? Math.max(0, ...totalsBySource.values()),
  );
}

// An aggregate can be empty although raw records exist, hence the two fallbacks.

async function readAverageHeartRate(workout: SourceWorkout): Promise<number | null> {
  return toPositiveOrNull(await aggregateHeartRate(workout)) ?? readRawHeartRate(workout);
}

async function readActiveEnergy(workout: SourceWorkout): Promise<number | null> {
  return toPositiveOrNull(await aggregateActiveEnergy(workout)) ?? readRawActiveEnergy(workout);
}

export async function readHealthConnectWorkouts(range: Interval): Promise<SourceWorkout[]> {
  const grantedKinds = await getGrantedKinds();
  const records = await readAllRecords('ExerciseSession', range);
  let workouts = records.map(toWorkout).filter((workout) => startsInRange(workout, range));
  if (grantedKinds.includes('hr')) {
    workouts = await fillWorkoutMetric(workouts, 'avgHr', readAverageHeartRate);
  }
  if (grantedKinds.includes('energy')) {
    workouts = await fillWorkoutMetric(workouts, 'energyKcal', readActiveEnergy);
  }
  return workouts;
}
