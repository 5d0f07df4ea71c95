import { z } from 'zod';

import { activityTypeSchema } from '@/models/activity';
import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import {
  hrvMetricSchema,
  SIGNAL_KINDS,
  sleepStageSchema,
  type SourceSample,
  type SourceWorkout,
} from '@/models/health';
import { muscleRolesSchema, muscleSchema } from '@/models/muscle';
import { createSessionInput } from '@/models/session';
import { sportSchema } from '@/models/sport';
import { localDateSchema } from '@/models/time';
import { UserError } from '@/models/userError';
import type { PickedFile } from '@/platform/fileAccess';
import { describeError } from '@/utils/errors';
import { MINUTE_MS, parseTimeOfDay } from '@/utils/time';

/** An ISO date-time whose offset is the record's own. */
const timestampSchema = z.iso
  .datetime({ offset: true })
  .or(z.iso.datetime({ offset: true, precision: -1 }))
  .transform((text) => {
    const [, sign, offset] = /([+-])(\d\d:\d\d)$/.exec(text) ?? [];
    const offsetMin = offset ? parseTimeOfDay(offset) : 0;
    return { instant: Date.parse(text), utcOffsetMin: sign === '-' ? 0 - offsetMin : offsetMin };
  });

const optionalNumberSchema = z.number().nullable().default(null);
const sourceSchema = z.string().default('watch');

const samplesSchema = z
  .array(
    z.object({
      kind: z.enum(SIGNAL_KINDS),
      start: timestampSchema,
      end: timestampSchema.optional(),
      value: optionalNumberSchema,
      sleepStage: sleepStageSchema.default('asleep'),
      hrvMetric: hrvMetricSchema.default('rmssd'),
      source: sourceSchema,
    }),
  )
  .transform((samples) =>
    samples.map(
      ({ kind, start, end = start, value, sleepStage, hrvMetric, source }, index): SourceSample => {
        const common = {
          id: `sample-${index}`,
          kind,
          start: start.instant,
          end: end.instant,
          source,
        };
        if (kind === 'sleep') {
          return {
            ...common,
            value: (end.instant - start.instant) / MINUTE_MS,
            sleepStage,
            hrvMetric: null,
            utcOffsetMin: end.utcOffsetMin,
          };
        }
        return {
          ...common,
          value: value ?? NaN,
          sleepStage: null,
          hrvMetric: kind === 'hrv' ? hrvMetric : null,
          utcOffsetMin: start.utcOffsetMin,
        };
      },
    ),
  );

const workoutSchema = z
  .object({
    id: z.string(),
    sport: sportSchema,
    start: timestampSchema,
    end: timestampSchema,
    avgHr: optionalNumberSchema,
    energyKcal: optionalNumberSchema,
    source: sourceSchema,
  })
  .transform(({ start, end, ...workout }): SourceWorkout => ({
    ...workout,
    start: start.instant,
    end: end.instant,
    utcOffsetMin: start.utcOffsetMin,
  }));

// Ranges are left to the app's services, so that a scenario reproduces their messages.
const sessionSchema = z
  .object({
    activityType: activityTypeSchema,
    name: z.string().default(''),
    sport: sportSchema.nullable().default(null),
    start: timestampSchema,
    durationMin: z.number(),
    rpe: optionalNumberSchema,
    feel: optionalNumberSchema,
    avgHr: optionalNumberSchema,
    energyKcal: optionalNumberSchema,
    notes: z.string().default(''),
    muscles: muscleRolesSchema.default({}),
    topSets: z
      .array(
        z.object({
          exercise: z.string(),
          weightKg: z.number(),
          reps: z.number(),
          setCount: z.number().default(1),
        }),
      )
      .default([]),
  })
  .transform(({ start, ...session }) =>
    createSessionInput({ ...session, start: start.instant, utcOffsetMin: start.utcOffsetMin }),
  );

const checkInSchema = z.object({
  date: localDateSchema,
  feel: z.number().default(NEUTRAL_CHECK_IN.feel),
  soreness: z.number().default(NEUTRAL_CHECK_IN.soreness),
  stress: z.number().default(NEUTRAL_CHECK_IN.stress),
  sleepMin: optionalNumberSchema,
  isSick: z.boolean().default(false),
  flaggedMuscles: z.array(muscleSchema).default([]),
});

/** Node reads an unknown `TZ` as UTC without an error, but `Intl` rejects it. */
function isKnownTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const scenarioSchema = z.object({
  now: timestampSchema.transform(({ instant }) => instant),
  timeZone: z.string().refine(isKnownTimeZone, 'Expected an IANA time zone').optional(),
  samples: samplesSchema.default([]),
  workouts: z.array(workoutSchema).default([]),
  sessions: z.array(sessionSchema).default([]),
  checkIns: z.array(checkInSchema).default([]),
  simulation: z
    .object({
      activityType: activityTypeSchema,
      durationMin: z.number(),
      rpe: z.number(),
      muscles: muscleRolesSchema.default({}),
    })
    .optional(),
});
export type Scenario = z.infer<typeof scenarioSchema>;

/** Throws a `UserError` that names the JSON syntax error or each invalid field. */
export async function readScenario(file: PickedFile): Promise<Scenario> {
  const document = await file
    .readText()
    .then((text): unknown => JSON.parse(text))
    .catch((error: unknown) => {
      const summary = `Cannot read ${file.name} as UTF-8 JSON`;
      throw new UserError(describeError(error, summary), { cause: error });
    });
  const result = scenarioSchema.safeParse(document);
  if (!result.success) {
    throw new UserError(`Invalid scenario ${file.name}:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
