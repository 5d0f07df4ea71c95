import { RECOVERY_THRESHOLDS } from '@/domain/muscles/fatigue';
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

/** Lists the planned day's muscles that are flagged or fatigued. */
export function listMusclesToRest(snapshot: TodaySnapshot): Muscle[] {
  return (snapshot.plan.day?.muscles ?? []).filter(
    (muscle) =>
      isMuscleFlagged(snapshot, muscle) ||
      snapshot.muscles[muscle].recoveryPct < RECOVERY_THRESHOLDS.recovering,
  );
}

/** Lists the unflagged muscles that are not ready, soonest ready first. */
export function listRecoveringMuscles(snapshot: TodaySnapshot): MuscleState[] {
  return MUSCLES.filter(
    (muscle) => !isMuscleAvailable(snapshot, muscle) && !isMuscleFlagged(snapshot, muscle),
  )
    .map((muscle) => snapshot.muscles[muscle])
    .sort((left, right) => (left.readyAt ?? 0) - (right.readyAt ?? 0));
}
