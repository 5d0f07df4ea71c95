import { z } from 'zod';

import { muscleSchema } from './muscle';
import { instantSchema, localDateSchema } from './time';

function createRatingSchema(label: string): z.ZodInt {
  const message = `${label} must be a whole number from 1 to 5.`;
  return z.int(message).min(1, message).max(5, message);
}

export const MAX_ENTERED_SLEEP_MIN = 16 * 60;
const SLEEP_MESSAGE = `Hours slept must be from 0 to ${MAX_ENTERED_SLEEP_MIN / 60}.`;

export const checkInInputSchema = z.object({
  feel: createRatingSchema('Feel'),
  soreness: createRatingSchema('Soreness'),
  stress: createRatingSchema('Stress'),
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
