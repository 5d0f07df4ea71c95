import { z } from 'zod';

import { instantSchema, timeOfDaySchema } from './time';

export const weightUnitSchema = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

// Every field has a default, so settings stored by an earlier release parse without a migration.
export const settingsSchema = z.object({
  units: weightUnitSchema.default('kg'),
  wakeTime: timeOfDaySchema.default('07:00'),
  sleepTime: timeOfDaySchema.default('23:00'),
  birthYear: z.int().min(1900).nullable().default(null),
  includeBiometricsInExport: z.boolean().default(false),
  /** The user answered the health prompt and did not visibly deny it. */
  healthAuthorized: z.boolean().default(false),
  /** The user denied the health prompt, which Android soon stops showing. */
  isHealthAccessDeclined: z.boolean().default(false),
  isOnboarded: z.boolean().default(false),
  lastBackupAt: instantSchema.nullable().default(null),
  backupReminderDismissedAt: instantSchema.nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export type SleepSchedule = Pick<Settings, 'wakeTime' | 'sleepTime'>;
