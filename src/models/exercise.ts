import { z } from 'zod';

import { muscleRolesSchema } from './muscle';

export const MOVEMENT_PATTERNS = [
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
  'squat',
  'hinge',
  'lunge',
  'carry',
  'rotation',
  'trunk',
  'isolation',
  'locomotion',
] as const;
export const movementPatternSchema = z.enum(MOVEMENT_PATTERNS);
export type MovementPattern = z.infer<typeof movementPatternSchema>;

export const PATTERN_LABELS: Record<MovementPattern, string> = {
  horizontal_push: 'Horizontal push',
  vertical_push: 'Vertical push',
  horizontal_pull: 'Horizontal pull',
  vertical_pull: 'Vertical pull',
  squat: 'Squat',
  hinge: 'Hinge',
  lunge: 'Lunge',
  carry: 'Carry',
  rotation: 'Rotation',
  trunk: 'Core',
  isolation: 'Isolation',
  locomotion: 'Locomotion',
};

export const EQUIPMENT = [
  'barbell',
  'dumbbell',
  'machine',
  'cable',
  'smith_machine',
  'kettlebell',
  'bodyweight',
  'band',
  'other',
] as const;
export const equipmentSchema = z.enum(EQUIPMENT);
export type Equipment = z.infer<typeof equipmentSchema>;

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  machine: 'Machine',
  cable: 'Cable',
  smith_machine: 'Smith machine',
  kettlebell: 'Kettlebell',
  bodyweight: 'Bodyweight',
  band: 'Band',
  other: 'Other',
};

export const MAX_NAME_LENGTH = 200;

export const exerciseNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter an exercise name.')
  .max(MAX_NAME_LENGTH, `An exercise name can have up to ${MAX_NAME_LENGTH} characters.`);

export const exerciseSchema = z.object({
  /** Stored with every top set, so a catalogue id never changes once released. */
  id: z.string().min(1),
  name: exerciseNameSchema,
  muscles: muscleRolesSchema,
  pattern: movementPatternSchema.nullable(),
  equipment: equipmentSchema.nullable(),
  /** The logged weight is assistance, so the exercise has no e1RM. */
  isAssisted: z.boolean(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

/** A name that the user mapped to an exercise, by import mapping, rename or merge. */
export const exerciseAliasSchema = z.object({
  normalizedName: z.string().min(1),
  exerciseId: z.string().min(1),
});
export type ExerciseAlias = z.infer<typeof exerciseAliasSchema>;
