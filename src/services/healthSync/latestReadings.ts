import type { Sql } from '@/database/connection';
import {
  findLatestSampleDate,
  findLatestSignals,
  findLatestWorkout,
} from '@/database/latestReadingQueries';
import { getWorkoutDurationMin } from '@/domain/training/workoutMatching';
import type { HealthKind, SignalKind, WorkoutMetric } from '@/models/health';
import type { LatestReading } from '@/models/healthSync';
import type { ServiceContext } from '@/services/context';
import { toLocalDate } from '@/utils/time';

const SIGNAL_COLUMNS = { hrv: 'hrvMs', sleep: 'sleepMin', rhr: 'rhrBpm' } as const;

async function readSignal(sql: Sql, kind: SignalKind): Promise<LatestReading> {
  const signals = await findLatestSignals(sql, SIGNAL_COLUMNS[kind]);
  const value = signals?.[SIGNAL_COLUMNS[kind]] ?? null;
  const sampleDate = await findLatestSampleDate(sql, kind);
  return {
    latest: signals && value !== null ? { date: signals.date, value } : null,
    hasUnusedSamples: sampleDate !== undefined && (!signals || sampleDate > signals.date),
  };
}

/** Without `metric`, the value is the workout's duration. */
async function readWorkout(sql: Sql, metric?: WorkoutMetric): Promise<LatestReading> {
  const workout = await findLatestWorkout(sql, metric ?? 'start');
  const value = workout && (metric ? workout[metric] : getWorkoutDurationMin(workout));
  return {
    latest: value ? { date: toLocalDate(workout.start, workout.utcOffsetMin), value } : null,
    hasUnusedSamples: false,
  };
}

export function loadLatestReadings(
  context: ServiceContext,
): Promise<Record<HealthKind, LatestReading>> {
  return context.database.read(async (sql) => ({
    hrv: await readSignal(sql, 'hrv'),
    sleep: await readSignal(sql, 'sleep'),
    rhr: await readSignal(sql, 'rhr'),
    workout: await readWorkout(sql),
    hr: await readWorkout(sql, 'avgHr'),
    energy: await readWorkout(sql, 'energyKcal'),
  }));
}
