import { z } from 'zod';

import { timeOfDaySchema } from './time';

/** The ages, in the current year, for which a birth year can be entered. */
export const AGE_LIMITS = { min: 10, max: 100 } as const;

export function createBirthYearSchema(currentYear: number): z.ZodType<number | null> {
  const [min, max] = [currentYear - AGE_LIMITS.max, currentYear - AGE_LIMITS.min];
  const message = `Birth year must be from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message).nullable();
}

export const sleepScheduleSchema = z
  .object({ wakeTime: timeOfDaySchema, sleepTime: timeOfDaySchema })
  .refine(
    ({ wakeTime, sleepTime }) => wakeTime !== sleepTime,
    'Wake time and bedtime can’t be the same.',
  );
