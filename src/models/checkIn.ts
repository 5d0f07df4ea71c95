import { z } from 'zod';

import { createIntegerSchema, type Limits } from './limits';
import { muscleSchema } from './muscle';
import { instantSchema, localDateSchema } from './time';

export const RATING_LIMITS: Limits = { min: 1, max: 5 };
export const MAX_ENTERED_SLEEP_MIN = 16 * 60;
const SLEEP_MESSAGE = `Hours slept must be from 0 to ${MAX_ENTERED_SLEEP_MIN / 60}.`;

export const checkInInputSchema = z.object({
  feel: createIntegerSchema('Feel', RATING_LIMITS),
  soreness: createIntegerSchema('Soreness', RATING_LIMITS),
  stress: createIntegerSchema('Stress', RATING_LIMITS),
  /** Overrides the recorded sleep. */
  sleepMin: z
    .int(SLEEP_MESSAGE)
    .min(0, SLEEP_MESSAGE)
    .max(MAX_ENTERED_SLEEP_MIN, SLEEP_MESSAGE)
    .nullable(),
  isSick: z.boolean(),
  /** Sore or injured muscles. They change guidance, not the score. */
  flaggedMuscles: z.array(muscleSchema),
});
export type CheckInInput = z.infer<typeof checkInInputSchema>;

/** There is one check-in per date, so `date` is its identifier. */
export const checkInSchema = checkInInputSchema.extend({
  date: localDateSchema,
  createdAt: instantSchema,
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** The ratings that leave the score unchanged. */
export const NEUTRAL_CHECK_IN: CheckInInput = {
  feel: 3,
  soreness: 1,
  stress: 3,
  sleepMin: null,
  isSick: false,
  flaggedMuscles: [],
};

/** Indexed by rating − 1. */
export const RATING_LABELS = {
  feel: ['Drained', 'Tired', 'Okay', 'Good', 'Great'],
  soreness: ['None', 'Slight', 'Moderate', 'High', 'Severe'],
  stress: ['Calm', 'Low', 'Usual', 'High', 'Very high'],
} as const;
