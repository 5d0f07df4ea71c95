import { z } from 'zod';

import { sportSchema } from './sport';
import { instantSchema, localDateSchema, utcOffsetSchema, type LocalDate } from './time';

/** The kinds that are cached as samples. Heart rate and energy are read per workout only. */
export const SIGNAL_KINDS = ['hrv', 'sleep', 'rhr'] as const;
const signalKindSchema = z.enum(SIGNAL_KINDS);
export type SignalKind = z.infer<typeof signalKindSchema>;

export const HEALTH_KINDS = [...SIGNAL_KINDS, 'workout', 'hr', 'energy'] as const;
const healthKindSchema = z.enum(HEALTH_KINDS);
export type HealthKind = z.infer<typeof healthKindSchema>;

export const HEALTH_KIND_LABELS: Record<HealthKind, string> = {
  hrv: 'HRV',
  sleep: 'Sleep',
  rhr: 'Resting heart rate',
  workout: 'Workouts',
  hr: 'Heart rate',
  energy: 'Active energy',
};

export const sleepStageSchema = z.enum(['inBed', 'awake', 'asleep', 'light', 'deep', 'rem']);
export type SleepStage = z.infer<typeof sleepStageSchema>;

export const hrvMetricSchema = z.enum(['sdnn', 'rmssd']);

export const sampleSchema = z.object({
  /** Unique within its kind. */
  id: z.string().min(1),
  kind: signalKindSchema,
  start: instantSchema,
  end: instantSchema,
  /** Milliseconds for `hrv`, beats per minute for `rhr`, minutes for `sleep`. */
  value: z.number(),
  /** The bundle or package id of the writing app; its display name can contain the owner's name. */
  source: z.string(),
  sleepStage: sleepStageSchema.nullable(),
  hrvMetric: hrvMetricSchema.nullable(),
  utcOffsetMin: utcOffsetSchema,
  /** The date of `end` for sleep, otherwise of `start`. Fixed at first write. */
  localDate: localDateSchema,
});
export type Sample = z.infer<typeof sampleSchema>;

/** A sample as the health store returns it. `utcOffsetMin` is null when the record has no zone. */
export type SourceSample = Omit<Sample, 'localDate' | 'utcOffsetMin'> & {
  utcOffsetMin: number | null;
};

export const healthWorkoutSchema = z.object({
  id: z.string().min(1),
  sport: sportSchema,
  start: instantSchema,
  end: instantSchema,
  source: z.string(),
  utcOffsetMin: utcOffsetSchema,
  avgHr: z.number().positive().nullable(),
  energyKcal: z.number().positive().nullable(),
  /** The session that counts this workout. Null after its deletion, which prevents a re-import. */
  sessionId: z.string().nullable(),
});
export type HealthWorkout = z.infer<typeof healthWorkoutSchema>;
export type WorkoutMetric = 'avgHr' | 'energyKcal';

/** A workout as the health store returns it. `utcOffsetMin` is null when the record has no zone. */
export type SourceWorkout = Omit<HealthWorkout, 'sessionId' | 'utcOffsetMin'> & {
  utcOffsetMin: number | null;
};

/** One date's health values. Two values share a baseline only when their series ids are equal. */
export interface DailySignals {
  date: LocalDate;
  hrvMs: number | null;
  /** Source, metric and context (asleep or awake). */
  hrvSeriesId: string | null;
  sleepMin: number | null;
  sleepSeriesId: string | null;
  rhrBpm: number | null;
  rhrSeriesId: string | null;
}

/** `unknown` is iOS, where a denied read is indistinguishable from an empty store. */
export const healthAccessSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('granted'), kinds: z.array(healthKindSchema) }),
  z.object({ status: z.literal('denied') }),
  z.object({ status: z.literal('unavailable'), reason: z.enum(['unsupported', 'updateRequired']) }),
  z.object({ status: z.literal('unknown') }),
]);
export type HealthAccess = z.infer<typeof healthAccessSchema>;
