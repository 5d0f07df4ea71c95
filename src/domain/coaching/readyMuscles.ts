import { MUSCLES, type Muscle, type MuscleState } from '@/models/muscle';
import type { TodaySnapshot } from '@/models/today';

import { isMuscleAvailable, isMuscleFlagged } from './decision';

/** As many as a preset's day holds. */
const MAX_SESSION_MUSCLES = 4;

/** Lists the ready, unflagged muscles: the planned day's first, then by lowest 28-day load. */
export function rankReadyMuscles(snapshot: TodaySnapshot): Muscle[] {
  const { plan, muscles } = snapshot;
  const plannedMuscles = new Set(plan.day?.muscles);
  return MUSCLES.filter((muscle) => isMuscleAvailable(snapshot, muscle)).sort(
    (left, right) =>
      Number(plannedMuscles.has(right)) - Number(plannedMuscles.has(left)) ||
      muscles[left].load28d - muscles[right].load28d,
  );
}

/** Picks one session's worth of ready muscles, from those that the user's split contains. */
export function listTrainableMuscles(
  snapshot: TodaySnapshot,
  excludedMuscles: readonly Muscle[] = [],
): Muscle[] {
  const splitMuscles = new Set(snapshot.splitDays.flatMap((day) => day.muscles));
  return rankReadyMuscles(snapshot)
    .filter((muscle) => splitMuscles.has(muscle) && !excludedMuscles.includes(muscle))
    .slice(0, MAX_SESSION_MUSCLES);
}

/** Lists the recovering muscles, soonest ready first, and then the flagged ones. */
export function listUnavailableMuscles(snapshot: TodaySnapshot): MuscleState[] {
  return MUSCLES.filter((muscle) => !isMuscleAvailable(snapshot, muscle))
    .map((muscle) => snapshot.muscles[muscle])
    .sort(
      (left, right) =>
        Number(isMuscleFlagged(snapshot, left.muscle)) -
          Number(isMuscleFlagged(snapshot, right.muscle)) ||
        (left.readyAt ?? 0) - (right.readyAt ?? 0),
    );
}
