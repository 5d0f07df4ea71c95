import type { SessionDetail } from '@/models/history';
import type { SessionTemplate } from '@/models/session';

/** Copies what was trained. Feel, notes and measurements belong to the original session alone. */
export function createRepeatTemplate({ session, exercises }: SessionDetail): SessionTemplate {
  const { activityType, name, sport, durationMin, rpe, muscles, patterns, equipment, splitDayId } =
    session;
  return {
    activityType,
    name,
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
