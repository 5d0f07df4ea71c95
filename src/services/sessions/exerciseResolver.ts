import type { ExerciseIndex } from '@/domain/exercises/exerciseIndex';
import { normalizeExerciseName } from '@/domain/exercises/exerciseName';
import type { Exercise } from '@/models/exercise';

interface ExerciseResolver {
  /** Returns the exercise that `name` identifies, creating a custom one if there is none. */
  resolveExercise(name: string): Exercise;
  /** The custom exercises created so far, which the caller must store. */
  listCreatedExercises(): Exercise[];
}

export function createExerciseResolver(
  index: ExerciseIndex,
  createId: () => string,
): ExerciseResolver {
  const createdByName = new Map<string, Exercise>();
  return {
    resolveExercise(name) {
      const normalizedName = normalizeExerciseName(name);
      const known = index.findByName(name) ?? createdByName.get(normalizedName);
      if (known) return known;
      const isAssisted = normalizedName.split(' ').includes('assisted');
      const created: Exercise = {
        id: createId(),
        name,
        muscles: {},
        pattern: null,
        equipment: null,
        isAssisted,
      };
      createdByName.set(normalizedName, created);
      return created;
    },
    listCreatedExercises: () => [...createdByName.values()],
  };
}
