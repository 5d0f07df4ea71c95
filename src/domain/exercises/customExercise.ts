import { exerciseNameSchema } from '@/models/exercise';

import type { ExerciseIndex } from './exerciseIndex';

/** Returns why `name` cannot name the exercise `exerciseId`, or a new one without that id. */
export function findNameError(
  name: string,
  index: ExerciseIndex,
  exerciseId?: string,
): string | undefined {
  const result = exerciseNameSchema.safeParse(name);
  if (!result.success) return result.error.issues[0]?.message;
  const existing = index.findByName(result.data);
  if (!existing || existing.id === exerciseId) return undefined;
  const advice = exerciseId === undefined ? 'log that exercise' : 'merge the two';
  return `That name already belongs to “${existing.name}”. Choose another, or ${advice}.`;
}
