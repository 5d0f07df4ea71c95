import type { ActivityType } from '@/models/activity';
import type { Exercise } from '@/models/exercise';
import {
  CORE_MUSCLES,
  createMuscleRoles,
  listMuscles,
  MUSCLE_LABELS,
  MUSCLES,
  type Muscle,
} from '@/models/muscle';

import { foldKeyword } from './cells';
import type { ExerciseHints } from './workoutLog';

/** FitNotes' default categories, and the app's own muscle names. */
const MUSCLES_BY_CATEGORY = new Map<string, readonly Muscle[]>([
  ...MUSCLES.map((muscle) => [foldKeyword(MUSCLE_LABELS[muscle]), [muscle]] as const),
  ['arms', ['biceps', 'triceps']],
  ['back', ['lats', 'upper_back']],
  ['core', ['abs']],
  ['legs', ['quads', 'hamstrings', 'glutes']],
  ['quadriceps', ['quads']],
  ['shoulders', ['front_delts', 'side_delts']],
  ['traps', ['upper_back']],
]);

/** Infers the muscles and pattern of an exercise that the catalogue lacks. */
export function inferExerciseTraits({
  category,
  hasDistance,
  hasWeight,
}: ExerciseHints): Pick<Exercise, 'muscles' | 'pattern'> {
  const categories = category.split(/[,;|/]/).map(foldKeyword);
  const primaryMuscles = categories.flatMap((name) => MUSCLES_BY_CATEGORY.get(name) ?? []);
  // A distance with a weight is a carry or a sled.
  const isCardio = categories.includes('cardio') || (hasDistance && !hasWeight);
  return { muscles: createMuscleRoles(primaryMuscles), pattern: isCardio ? 'locomotion' : null };
}

export function classifyExercise({ muscles, pattern }: Exercise, isCustom: boolean): ActivityType {
  const primaryMuscles = listMuscles(muscles, 'primary');
  if (primaryMuscles.length > 0) {
    const isCore =
      pattern === 'trunk' || primaryMuscles.every((muscle) => CORE_MUSCLES.includes(muscle));
    return isCore ? 'core' : 'strength';
  }
  if (pattern === 'locomotion') return 'cardio';
  // The catalogue's only entries without muscles are stretches; a custom one is just unknown.
  return isCustom ? 'strength' : 'mobility';
}

/** A warm-up jog or a stretch does not change the type of a lifting session. */
export function combineActivityTypes(types: readonly ActivityType[]): ActivityType {
  if (types.includes('strength')) return 'strength';
  if (types.includes('cardio')) return types.includes('core') ? 'hybrid' : 'cardio';
  return types.includes('core') ? 'core' : 'mobility';
}
