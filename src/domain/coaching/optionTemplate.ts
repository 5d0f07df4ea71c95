import { combineExerciseDefaults } from '@/domain/exercises/exerciseDefaults';
import { isResistanceType } from '@/models/activity';
import type { SessionOption, UsualExercise } from '@/models/coaching';
import { createMuscleRoles } from '@/models/muscle';
import type { SessionTemplate } from '@/models/session';

/** Sets every field that the log form would otherwise fill from the planned day. */
export function createOptionTemplate(
  option: SessionOption,
  exercises: readonly UsualExercise[],
): SessionTemplate {
  const { activityType, sport, splitDayId, durationMin, maxRpe } = option;
  const defaults = combineExerciseDefaults(exercises.map(({ exercise }) => exercise));
  const optionRoles = isResistanceType(activityType)
    ? createMuscleRoles(option.muscles)
    : createMuscleRoles([], option.muscles);
  return {
    ...defaults,
    activityType,
    sport,
    splitDayId,
    durationMin,
    rpe: maxRpe,
    muscles: { ...defaults.muscles, ...optionRoles },
    topSets: exercises.flatMap(({ latestSets }) => latestSets),
  };
}
