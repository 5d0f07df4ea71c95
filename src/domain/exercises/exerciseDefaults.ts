import {
  EQUIPMENT,
  type Equipment,
  type Exercise,
  MOVEMENT_PATTERNS,
  type MovementPattern,
} from '@/models/exercise';
import { createMuscleRoles, listMuscles, type MuscleRoles } from '@/models/muscle';

export interface ExerciseDefaults {
  muscles: MuscleRoles;
  patterns: MovementPattern[];
  equipment: Equipment[];
}

/** Unites the defaults of `exercises` in canonical order. Primary overrides supporting. */
export function combineExerciseDefaults(exercises: readonly Exercise[]): ExerciseDefaults {
  return {
    muscles: createMuscleRoles(
      exercises.flatMap(({ muscles }) => listMuscles(muscles, 'primary')),
      exercises.flatMap(({ muscles }) => listMuscles(muscles, 'supporting')),
    ),
    patterns: MOVEMENT_PATTERNS.filter((pattern) =>
      exercises.some((exercise) => exercise.pattern === pattern),
    ),
    equipment: EQUIPMENT.filter((equipment) =>
      exercises.some((exercise) => exercise.equipment === equipment),
    ),
  };
}
