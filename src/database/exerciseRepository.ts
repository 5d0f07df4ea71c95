import type { Exercise, ExerciseAlias } from '@/models/exercise';

import type { Sql } from './connection';
import { selectRows, upsertRows, type Table } from './table';

export const CUSTOM_EXERCISES_TABLE: Table<Exercise> = {
  name: 'custom_exercises',
  primaryKey: ['id'],
  columns: {
    id: 'plain',
    name: 'plain',
    muscles: 'json',
    pattern: 'plain',
    equipment: 'plain',
    isAssisted: 'boolean',
  },
};

export const EXERCISE_ALIASES_TABLE: Table<ExerciseAlias> = {
  name: 'exercise_aliases',
  primaryKey: ['normalizedName'],
  columns: { normalizedName: 'plain', exerciseId: 'plain' },
};

export function selectCustomExercises(sql: Sql): Promise<Exercise[]> {
  return selectRows(sql, CUSTOM_EXERCISES_TABLE);
}

export function upsertCustomExercises(sql: Sql, exercises: readonly Exercise[]): Promise<void> {
  return upsertRows(sql, CUSTOM_EXERCISES_TABLE, exercises);
}

export function selectExerciseAliases(sql: Sql): Promise<ExerciseAlias[]> {
  return selectRows(sql, EXERCISE_ALIASES_TABLE);
}

export function upsertExerciseAliases(sql: Sql, aliases: readonly ExerciseAlias[]): Promise<void> {
  return upsertRows(sql, EXERCISE_ALIASES_TABLE, aliases);
}
