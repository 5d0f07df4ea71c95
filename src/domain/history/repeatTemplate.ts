import { getCustomName } from '@/domain/training/sessionName';
import type { SessionDetail } from '@/models/history';
import type { SessionTemplate } from '@/models/session';

/** Copies what was trained. Feel, notes and measurements belong to the original session alone. */
export function createRepeatTemplate({
  session,
  exercises,
  splitDays,
}: SessionDetail): SessionTemplate {
  const { activityType, sport, durationMin, rpe, muscles, patterns, equipment, splitDayId } =
    session;
  return {
    activityType,
    name: getCustomName(session, splitDays),
    sport,
    durationMin,
    rpe,
    muscles,
    patterns,
    equipment,
    splitDayId,
    topSets: exercises.flatMap(({ exercise, topSets }) =>
      topSets.map(({ weightKg, reps, setCount }) => ({
        exercise: exercise.name,
        weightKg,
        reps,
        setCount,
      })),
    ),
  };
}
