import type { MuscleState, MuscleStates } from './muscle';
import type { ReadinessDay } from './readiness';
import type { SessionOverview } from './session';
import type { Plan, SplitDay } from './split';

/** The facts behind Today. Coaching, guidance and the simulator derive from one snapshot. */
export interface TodaySnapshot {
  now: number;
  day: ReadinessDay;
  /** The two preceding dates, oldest first. */
  previousDays: ReadinessDay[];
  /** About the last eight weeks, by ascending start. */
  sessions: SessionOverview[];
  muscles: MuscleStates;
  splitDays: SplitDay[];
  plan: Plan;
  limitingMuscle: MuscleState | null;
}
