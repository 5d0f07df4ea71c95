import type { Sql } from '@/database/connection';
import { selectCustomExercises, selectExerciseAliases } from '@/database/exerciseRepository';
import { createExerciseIndex, type ExerciseIndex } from '@/domain/exercises/exerciseIndex';

/** Reads the user's exercises and aliases and combines them with the catalogue. */
export async function readExerciseIndex(sql: Sql): Promise<ExerciseIndex> {
  return createExerciseIndex(await selectCustomExercises(sql), await selectExerciseAliases(sql));
}
