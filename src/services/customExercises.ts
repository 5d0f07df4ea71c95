import type { Sql } from '@/database/connection';
import { upsertCustomExercises, upsertExerciseAliases } from '@/database/exerciseRepository';
import {
  deleteUnusedExercise,
  moveExerciseAliases,
  moveTopSets,
  updateE1rms,
} from '@/database/exerciseUsageQueries';
import { findNameError } from '@/domain/exercises/customExercise';
import type { ExerciseIndex } from '@/domain/exercises/exerciseIndex';
import { normalizeExerciseName } from '@/domain/exercises/exerciseName';
import { calculateE1rm } from '@/domain/training/records';
import { exerciseSchema, type Exercise } from '@/models/exercise';
import { UserError } from '@/models/userError';
import { parseUserInput } from '@/utils/validation';

import type { ServiceContext } from './context';
import { readExerciseIndex } from './exerciseIndex';
import { updateRecordFlags } from './sessions/recordFlags';

const MISSING_EXERCISE_MESSAGE = 'This exercise no longer exists.';

function getCustomExercise(index: ExerciseIndex, exerciseId: string): Exercise {
  const exercise = index.isCustom(exerciseId) && index.findById(exerciseId);
  if (!exercise) throw new UserError(MISSING_EXERCISE_MESSAGE);
  return exercise;
}

/** Gives `target` the sets and the name of `source`, and recomputes its e1RMs and PRs. */
async function moveHistory(sql: Sql, source: Exercise, target: Exercise): Promise<void> {
  const normalizedName = normalizeExerciseName(source.name);
  if (normalizedName !== normalizeExerciseName(target.name)) {
    await upsertExerciseAliases(sql, [{ normalizedName, exerciseId: target.id }]);
  }

  const topSets = await moveTopSets(sql, source.id, target);
  if (source.isAssisted !== target.isAssisted) {
    await updateE1rms(
      sql,
      topSets.map((topSet) => ({ ...topSet, e1rm: calculateE1rm(topSet, target) })),
    );
  }
  await updateRecordFlags(sql, [target.id]);
}

/** Creates a custom exercise, or edits `exerciseId`. A previous name stays as an alias. */
export async function saveCustomExercise(
  context: ServiceContext,
  fields: Omit<Exercise, 'id'>,
  exerciseId?: string,
): Promise<Exercise> {
  const exercise = parseUserInput(exerciseSchema, {
    ...fields,
    id: exerciseId ?? context.createId(),
  });
  return context.database.write(async (sql) => {
    const index = await readExerciseIndex(sql);
    const stored = exerciseId === undefined ? undefined : getCustomExercise(index, exerciseId);
    const nameError = findNameError(exercise.name, index, exerciseId);
    if (nameError) throw new UserError(nameError);
    await upsertCustomExercises(sql, [exercise]);
    if (stored) await moveHistory(sql, stored, exercise);
    return exercise;
  });
}

/** Replaces the custom exercise `sourceId` by `targetId`, which takes its sets and its names. */
export function mergeExercises(
  context: ServiceContext,
  sourceId: string,
  targetId: string,
): Promise<void> {
  return context.database.write(async (sql) => {
    const index = await readExerciseIndex(sql);
    const source = getCustomExercise(index, sourceId);
    const target = index.findById(targetId);
    if (!target) throw new UserError(MISSING_EXERCISE_MESSAGE);
    if (target.id === source.id) throw new UserError('Choose a different exercise to merge into.');
    await moveHistory(sql, source, target);
    await moveExerciseAliases(sql, source.id, target.id);
    await deleteUnusedExercise(sql, source.id);
  });
}

/** Refuses an exercise that has sets, so that no history is lost. */
export function deleteCustomExercise(context: ServiceContext, exerciseId: string): Promise<void> {
  return context.database.write(async (sql) => {
    if (!(await deleteUnusedExercise(sql, exerciseId))) {
      throw new UserError('This exercise has logged sets. Merge it into another one instead.');
    }
  });
}
