import type { Exercise, ExerciseAlias } from '@/models/exercise';

import {
  CATALOGUE_EXERCISES,
  findCatalogueExerciseById,
  findCatalogueExerciseByName,
} from './catalogueLookup';
import { normalizeExerciseName } from './exerciseName';

export interface ExerciseIndex {
  /** The custom exercises, then the catalogue. */
  exercises: readonly Exercise[];
  findById(id: string): Exercise | undefined;
  /** Tries the custom names, then the user's aliases, then the catalogue. */
  findByName(name: string): Exercise | undefined;
  isCustom(id: string): boolean;
}

/** Layers the user's exercises over the catalogue in O(`customExercises` + `aliases`). */
export function createExerciseIndex(
  customExercises: readonly Exercise[],
  aliases: readonly ExerciseAlias[],
): ExerciseIndex {
  const customById = new Map(customExercises.map((exercise) => [exercise.id, exercise]));
  const idsByName = new Map(aliases.map((alias) => [alias.normalizedName, alias.exerciseId]));
  for (const { id, name } of customExercises) idsByName.set(normalizeExerciseName(name), id);
  let allExercises: readonly Exercise[] | undefined;

  function findById(id: string): Exercise | undefined {
    return customById.get(id) ?? findCatalogueExerciseById(id);
  }

  function findByName(name: string): Exercise | undefined {
    const id = idsByName.get(normalizeExerciseName(name));
    const userExercise = id === undefined ? undefined : findById(id);
    return userExercise ?? findCatalogueExerciseByName(name);
  }

  return {
    get exercises() {
      allExercises ??= [...customExercises, ...CATALOGUE_EXERCISES];
      return allExercises;
    },
    findById,
    findByName,
    isCustom: (id) => customById.has(id),
  };
}
