import { z } from 'zod';

import { activityTypeSchema, isResistanceType } from './activity';
import { RATING_LIMITS } from './checkIn';
import {
  equipmentSchema,
  exerciseNameSchema,
  MAX_NAME_LENGTH,
  movementPatternSchema,
} from './exercise';
import { createIntegerSchema } from './limits';
import { hasMuscles, muscleRolesSchema } from './muscle';
import { sportSchema } from './sport';
import { instantSchema, localDateSchema, utcOffsetSchema } from './time';

export const SESSION_LIMITS = {
  durationMin: { min: 1, max: 600 },
  rpe: { min: 1, max: 10 },
  feel: RATING_LIMITS,
  /** Applies to the typed value in either unit, so it also bounds kilograms. */
  weight: { min: 0, max: 1000 },
  reps: { min: 1, max: 100 },
  setCount: { min: 1, max: 100 },
  avgHr: { min: 30, max: 240 },
  energyKcal: { min: 1, max: 20_000 },
} as const;

export const MAX_NOTES_LENGTH = 5000;

const WEIGHT_MESSAGE = `Weight must be a number from ${SESSION_LIMITS.weight.min} to ${SESSION_LIMITS.weight.max}.`;
export const weightSchema = z
  .number(WEIGHT_MESSAGE)
  .min(SESSION_LIMITS.weight.min, WEIGHT_MESSAGE)
  .max(SESSION_LIMITS.weight.max, WEIGHT_MESSAGE);

const topSetInputSchema = z.object({
  /** The name as the user logged it. */
  exercise: exerciseNameSchema,
  weightKg: weightSchema,
  reps: createIntegerSchema('Reps', SESSION_LIMITS.reps),
  setCount: createIntegerSchema('Sets', SESSION_LIMITS.setCount),
});
export type TopSetInput = z.infer<typeof topSetInputSchema>;

export const topSetSchema = topSetInputSchema.extend({
  sessionId: z.string().min(1),
  /** The index within the session; with `sessionId` it identifies the set. */
  position: z.int().nonnegative(),
  /** A copy of the session's start, so that one index orders an exercise's history. */
  sessionStart: instantSchema,
  exerciseId: z.string().min(1),
  /** Kilograms, unrounded. */
  e1rm: z.number().positive().nullable(),
  /** The set beat every earlier one. The latest such set is the current record. */
  isPR: z.boolean(),
});
export type TopSet = z.infer<typeof topSetSchema>;

const sessionFieldsSchema = z.object({
  activityType: activityTypeSchema,
  name: z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, `A name can have up to ${MAX_NAME_LENGTH} characters.`),
  sport: sportSchema.nullable(),
  start: instantSchema,
  durationMin: createIntegerSchema('Duration', SESSION_LIMITS.durationMin, ' minutes'),
  rpe: createIntegerSchema('RPE', SESSION_LIMITS.rpe).nullable(),
  feel: createIntegerSchema('Feel', SESSION_LIMITS.feel).nullable(),
  notes: z.string().max(MAX_NOTES_LENGTH, `Notes can have up to ${MAX_NOTES_LENGTH} characters.`),
  muscles: muscleRolesSchema,
  patterns: z.array(movementPatternSchema),
  equipment: z.array(equipmentSchema),
  avgHr: createIntegerSchema('Average heart rate', SESSION_LIMITS.avgHr, ' bpm').nullable(),
  energyKcal: createIntegerSchema('Energy', SESSION_LIMITS.energyKcal, ' kcal').nullable(),
  healthWorkoutId: z.string().nullable(),
  splitDayId: z.string().nullable(),
});
export type SessionFields = z.infer<typeof sessionFieldsSchema>;

const sessionInputSchema = sessionFieldsSchema.extend({
  topSets: z.array(topSetInputSchema),
  /** Defaults to the offset of the phone's zone at `start`. */
  utcOffsetMin: utcOffsetSchema.optional(),
  /** Health workouts that the user detached, which stay separate sessions despite an overlap. */
  detachedWorkoutIds: z.array(z.string()).optional(),
});
export type SessionInput = z.infer<typeof sessionInputSchema>;

/** Returns the rules for a session that the user saves at `now`, shared by the form and service. */
export function createSessionInputSchema(now: number): z.ZodType<SessionInput> {
  return sessionInputSchema
    .extend({ start: instantSchema.max(now, 'Start time can’t be in the future.') })
    .refine((input) => !isResistanceType(input.activityType) || hasMuscles(input.muscles), {
      path: ['muscles'],
      message: 'Choose at least one muscle.',
      // Runs despite errors in other fields, so that the form shows all errors at once.
      when: () => true,
    });
}

export const sessionSchema = sessionFieldsSchema.extend({
  id: z.string().min(1),
  localDate: localDateSchema,
  utcOffsetMin: utcOffsetSchema,
  load: z.int().nonnegative(),
  loadMethod: z.enum(['rpe', 'estimatedRpe', 'heartRate', 'energy']),
  /** When `splitDayId` took effect: the start, or the moment of a reassignment. */
  splitAssignedAt: instantSchema.nullable(),
  origin: z.enum(['form', 'health', 'import']),
  /** The user saved the session through the form, so a sync or import must not overwrite it. */
  isUserEdited: z.boolean(),
  isDurationEstimated: z.boolean(),
  /** The imported file had a date but no time. */
  isStartEstimated: z.boolean(),
  /** Identifies the session in its source file, so that a repeated import skips it. */
  importKey: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Session = z.infer<typeof sessionSchema>;
export type LoadMethod = Session['loadMethod'];

export interface SessionWithSets extends Session {
  topSets: TopSet[];
}

/** The fields that readiness, muscle and plan calculations read. */
export const SESSION_OVERVIEW_KEYS = [
  'id',
  'activityType',
  'name',
  'start',
  'durationMin',
  'localDate',
  'utcOffsetMin',
  'rpe',
  'load',
  'muscles',
  'splitDayId',
  'isStartEstimated',
] as const;
export type SessionOverview = Pick<Session, (typeof SESSION_OVERVIEW_KEYS)[number]>;

/** Values that another screen passes to the log form; the form supplies the rest. */
export type SessionTemplate = Partial<
  Omit<SessionInput, 'start' | 'utcOffsetMin' | 'detachedWorkoutIds'>
>;

/** Returns a session input whose unspecified fields are empty. */
export function createSessionInput(
  fields: Pick<SessionInput, 'activityType' | 'start' | 'durationMin'> & Partial<SessionInput>,
): SessionInput {
  return {
    name: '',
    sport: null,
    rpe: null,
    feel: null,
    notes: '',
    muscles: {},
    patterns: [],
    equipment: [],
    avgHr: null,
    energyKcal: null,
    healthWorkoutId: null,
    splitDayId: null,
    topSets: [],
    ...fields,
  };
}
