import { z } from 'zod';

import { activityTypeSchema } from './activity';
import { equipmentSchema, movementPatternSchema } from './exercise';
import { muscleRolesSchema } from './muscle';
import { settingsSchema } from './settings';
import { sportSchema } from './sport';
import { instantSchema } from './time';

// Numeric fields hold their text, so that invalid input stays as it was typed.

const draftSetSchema = z.object({
  weight: z.string(),
  /** The stored weight that `weight` shows rounded; null once the user changes the text. */
  exactWeightKg: z.number().nullable(),
  reps: z.string(),
  setCount: z.string(),
});
export type DraftSet = z.infer<typeof draftSetSchema>;

const draftExerciseSchema = z.object({ name: z.string(), sets: z.array(draftSetSchema) });
export type DraftExercise = z.infer<typeof draftExerciseSchema>;

const draftValuesSchema = z.object({
  activityType: activityTypeSchema,
  name: z.string(),
  sport: sportSchema.nullable(),
  /** Null means the session has just ended, so the start follows the duration. */
  start: instantSchema.nullable(),
  durationMin: z.string(),
  rpe: z.int().nullable(),
  feel: z.int().nullable(),
  notes: z.string(),
  muscles: muscleRolesSchema,
  patterns: z.array(movementPatternSchema),
  equipment: z.array(equipmentSchema),
  avgHr: z.string(),
  energyKcal: z.string(),
  healthWorkoutId: z.string().nullable(),
  splitDayId: z.string().nullable(),
  exercises: z.array(draftExerciseSchema),
});
export type DraftValues = z.infer<typeof draftValuesSchema>;

const sessionDraftSchema = draftValuesSchema.extend({
  /** The session being edited; null for a new one. */
  sessionId: z.string().nullable(),
  /** The unit of every `weight` text. */
  unit: settingsSchema.shape.units,
  /** Set by the user or a template. The other values are suggestions that follow type and day. */
  explicitKeys: z.array(draftValuesSchema.keyof()),
  detachedWorkoutIds: z.array(z.string()),
  /** Null until the user changes something. */
  changedAt: instantSchema.nullable(),
});
export type SessionDraft = z.infer<typeof sessionDraftSchema>;

// A draft in another release's format is dropped, because it must not prevent the launch.
const storedDraftSchema = sessionDraftSchema.nullable().catch(null);

/** Two slots, so that editing a past session does not replace the draft of a new one. */
export const sessionDraftsSchema = z.object({
  newSession: storedDraftSchema,
  editedSession: storedDraftSchema,
});
export type SessionDrafts = z.infer<typeof sessionDraftsSchema>;
