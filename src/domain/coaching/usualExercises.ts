import type { ExerciseIndex } from '@/domain/exercises/exerciseIndex';
import { isResistanceType } from '@/models/activity';
import type { SessionOption, UsualExercise } from '@/models/coaching';
import { listMuscles } from '@/models/muscle';
import type { SessionOverview, TopSet } from '@/models/session';
import type { TodaySnapshot } from '@/models/today';
import { groupByKey } from '@/utils/collections';

import { isMuscleAvailable, isMuscleFlagged } from './decision';

const MAX_EXERCISE_COUNT = 6;

/** Orders exercises by how many sessions had them, then by their position in the latest one. */
export function rankUsualExercises(
  topSets: readonly TopSet[],
  sessions: readonly SessionOverview[],
  index: ExerciseIndex,
): UsualExercise[] {
  const splitDayIdsBySession = new Map(sessions.map(({ id, splitDayId }) => [id, splitDayId]));
  const newestFirst = [...topSets].sort(
    (left, right) => right.sessionStart - left.sessionStart || left.position - right.position,
  );
  return [...groupByKey(newestFirst, (topSet) => topSet.exerciseId)]
    .flatMap(([exerciseId, exerciseSets]) => {
      const exercise = index.findById(exerciseId);
      if (!exercise) return [];
      const sessionIds = [...new Set(exerciseSets.map((topSet) => topSet.sessionId))];
      return {
        exercise,
        sessionCount: sessionIds.length,
        splitDayIds: sessionIds.flatMap((id) => splitDayIdsBySession.get(id) ?? []),
        latestSets: exerciseSets
          .filter((topSet) => topSet.sessionId === sessionIds[0])
          .map(({ exercise: name, weightKg, reps, setCount }) => ({
            exercise: name,
            weightKg,
            reps,
            setCount,
          })),
      };
    })
    .sort((left, right) => right.sessionCount - left.sessionCount);
}

/** Picks the exercises of the option's split day or, without any, those that target its muscles. */
export function selectOptionExercises(
  snapshot: TodaySnapshot,
  option: SessionOption,
  usualExercises: readonly UsualExercise[],
): UsualExercise[] {
  if (!isResistanceType(option.activityType)) return [];
  const allowedExercises = usualExercises.filter(
    ({ exercise }) =>
      !listMuscles(exercise.muscles).some((muscle) => isMuscleFlagged(snapshot, muscle)),
  );
  const dayExercises = allowedExercises.filter(({ splitDayIds }) =>
    splitDayIds.some((id) => id === option.splitDayId),
  );
  if (dayExercises.length > 0) return dayExercises.slice(0, MAX_EXERCISE_COUNT);

  return allowedExercises
    .filter(({ exercise }) => {
      const primaryMuscles = listMuscles(exercise.muscles, 'primary');
      return (
        primaryMuscles.some((muscle) => option.muscles.includes(muscle)) &&
        primaryMuscles.every(
          (muscle) => option.muscles.includes(muscle) || isMuscleAvailable(snapshot, muscle),
        )
      );
    })
    .slice(0, MAX_EXERCISE_COUNT);
}
