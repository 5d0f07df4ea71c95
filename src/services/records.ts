import type { Sql } from '@/database/connection';
import {
  selectBestSets,
  selectDailyBests,
  selectLoggedExerciseIds,
  selectRecentSets,
  selectRecordSets,
  type SetRanking,
} from '@/database/recordQueries';
import { searchExercises } from '@/domain/exercises/exerciseSearch';
import type { Exercise } from '@/models/exercise';
import type {
  ExerciseBest,
  ExerciseDetail,
  ExerciseProgress,
  RecordMetric,
} from '@/models/records';
import { toLocalDate } from '@/utils/time';

import type { ServiceContext } from './context';
import { readExerciseIndex } from './exerciseIndex';

const RECENT_SESSION_COUNT = 5;

const RANKING_METRICS: Record<SetRanking, RecordMetric> = {
  e1rm: 'e1rm',
  bodyweightReps: 'reps',
  assistedReps: 'reps',
  weight: 'weight',
};

type RankedBest = ExerciseBest & { ranking: SetRanking };

async function readRankedBests(
  sql: Sql,
  ranking: SetRanking,
  exercises: readonly Exercise[],
): Promise<RankedBest[]> {
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const topSets = await selectBestSets(sql, ranking, [...exercisesById.keys()]);
  return topSets.flatMap((topSet) => {
    const exercise = exercisesById.get(topSet.exerciseId);
    return exercise ? [{ exercise, topSet, ranking, metric: RANKING_METRICS[ranking] }] : [];
  });
}

async function readBests(sql: Sql, exercises: readonly Exercise[]): Promise<RankedBest[]> {
  const assisted = exercises.filter((exercise) => exercise.isAssisted);
  const unassisted = exercises.filter((exercise) => !exercise.isAssisted);
  const e1rmBests = await readRankedBests(sql, 'e1rm', unassisted);
  const exercisesWithE1rm = new Set(e1rmBests.map((best) => best.exercise));
  const exercisesWithoutE1rm = unassisted.filter((exercise) => !exercisesWithE1rm.has(exercise));
  return [
    ...e1rmBests,
    ...(await readRankedBests(sql, 'bodyweightReps', unassisted)),
    ...(await readRankedBests(sql, 'assistedReps', assisted)),
    ...(await readRankedBests(sql, 'weight', exercisesWithoutE1rm)),
  ];
}

/** Returns the current bests of every logged exercise, most recently achieved first. */
export function loadExerciseBests(context: ServiceContext, query = ''): Promise<ExerciseBest[]> {
  return context.database.read(async (sql) => {
    const index = await readExerciseIndex(sql);
    const loggedIds = new Set(await selectLoggedExerciseIds(sql));
    const exercises = searchExercises(index, query, []).filter(({ id }) => loggedIds.has(id));
    const bests = await readBests(sql, exercises);
    return bests.sort(
      ({ topSet: left }, { topSet: right }) =>
        right.sessionStart - left.sessionStart || left.position - right.position,
    );
  });
}

/** Returns null for an exercise that no longer exists, as after a merge. */
export function loadExerciseDetail(
  context: ServiceContext,
  exerciseId: string,
): Promise<ExerciseDetail | null> {
  return context.database.read(async (sql) => {
    const exercise = (await readExerciseIndex(sql)).findById(exerciseId);
    if (!exercise) return null;
    const progress: ExerciseProgress[] = [];
    for (const { ranking, ...best } of await readBests(sql, [exercise])) {
      progress.push({ ...best, dailyBests: await selectDailyBests(sql, ranking, exerciseId) });
    }
    return {
      exercise,
      today: toLocalDate(context.getNow()),
      progress,
      records: await selectRecordSets(sql, 'exerciseId', exerciseId),
      recentSets: await selectRecentSets(sql, exerciseId, RECENT_SESSION_COUNT),
    };
  });
}
