import type { Sql } from '@/database/connection';
import { upsertCustomExercises, upsertExerciseAliases } from '@/database/exerciseRepository';
import type { ExerciseIndex } from '@/domain/exercises/exerciseIndex';
import { normalizeExerciseName } from '@/domain/exercises/exerciseName';
import { truncateText } from '@/domain/import/cells';
import { classifyExercise, inferExerciseTraits } from '@/domain/import/exerciseTraits';
import type { ImportedExercise, ImportedSession } from '@/domain/import/sessionNormalizer';
import type { WorkoutLog } from '@/domain/import/workoutLog';
import { MAX_NAME_LENGTH, type Exercise } from '@/models/exercise';
import { createExerciseResolver } from '@/services/sessions/exerciseResolver';
import { memoizeByKey } from '@/utils/memoize';

/** Returns a function that resolves a name in `log`: by the index, by the user's mapping, or as new. */
export function createExerciseLookup(
  index: ExerciseIndex,
  log: WorkoutLog,
  exerciseIdsByName: ReadonlyMap<string, string>,
  createId: () => string,
): (fileName: string) => ImportedExercise {
  const resolver = createExerciseResolver(index, createId);
  const mappedExercises = new Map(
    [...exerciseIdsByName].map(([name, id]) => [normalizeExerciseName(name), index.findById(id)]),
  );

  function createExercise(name: string, fileName: string): Exercise {
    const hints = log.hintsByExercise.get(fileName);
    return { ...resolver.resolveExercise(name), ...(hints && inferExerciseTraits(hints)) };
  }

  return memoizeByKey((fileName: string): ImportedExercise => {
    const name = truncateText(fileName, MAX_NAME_LENGTH);
    const known = index.findByName(name);
    const existing = known ?? mappedExercises.get(normalizeExerciseName(name));
    const exercise = existing ?? createExercise(name, fileName);
    const isCustom = !existing || index.isCustom(existing.id);
    const unknownStatus = existing ? 'mapped' : 'new';
    return {
      name,
      exercise,
      activityType: classifyExercise(exercise, isCustom),
      status: known ? 'known' : unknownStatus,
      isInCatalogue: !isCustom,
    };
  });
}

/** Stores the new exercises and the mappings that `sessions` use, so that later imports know them. */
export async function storeImportedExercises(
  sql: Sql,
  sessions: readonly ImportedSession[],
): Promise<void> {
  const exercises = [...new Set(sessions.flatMap((session) => session.exercises))];
  await upsertCustomExercises(
    sql,
    exercises.filter(({ status }) => status === 'new').map(({ exercise }) => exercise),
  );
  await upsertExerciseAliases(
    sql,
    exercises
      .filter(({ status }) => status === 'mapped')
      .map(({ name, exercise }) => ({
        normalizedName: normalizeExerciseName(name),
        exerciseId: exercise.id,
      })),
  );
}
