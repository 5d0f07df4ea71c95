import { z } from 'zod';

import { muscleSchema } from './muscle';
import { instantSchema, localDateSchema } from './time';

const MAX_DAY_NAME_LENGTH = 40;

export const splitDaySchema = z.object({
  id: z.string().min(1),
  name: z
    .string()
    .trim()
    .min(1, 'Give this day a name.')
    .max(MAX_DAY_NAME_LENGTH, `A day’s name can have up to ${MAX_DAY_NAME_LENGTH} characters.`),
  muscles: z.array(muscleSchema).min(1, 'Choose at least one muscle for this day.'),
});
export type SplitDay = z.infer<typeof splitDaySchema>;

/** The array order is the training order. */
export const splitSchema = z.array(splitDaySchema).min(1, 'A split needs at least one day.');

/** The user's choice of a split day in place of the planned one, valid on `date` only. */
export const dayChoiceSchema = z.object({
  date: localDateSchema,
  splitDayId: z.string().min(1),
  chosenAt: instantSchema,
});
export type DayChoice = z.infer<typeof dayChoiceSchema>;

export interface ScheduledDay extends SplitDay {
  /** The latest `splitAssignedAt` among the day's sessions. */
  lastAssignedAt: number | null;
}

export interface Plan {
  /** Today's day or, once `isDone`, the next one. Null without a split. */
  day: SplitDay | null;
  isDone: boolean;
}
