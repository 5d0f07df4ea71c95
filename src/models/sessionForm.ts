import type { HealthWorkout } from './health';
import type { SessionWithSets, TopSet } from './session';
import type { WeightUnit } from './settings';
import type { SplitDay } from './split';

/** The stored facts from which the log form takes its suggestions and choices. */
export interface SessionFormData {
  now: number;
  unit: WeightUnit;
  /** The session being edited. */
  storedSession: SessionWithSets | null;
  splitDays: SplitDay[];
  /** Null once a session today has been assigned a split day. */
  plannedDayId: string | null;
  /** The last session of each split day that has one. */
  lastDaySessions: SessionWithSets[];
  /** The latest session of each type and name, newest first. */
  recentSessions: SessionWithSets[];
  /** Workouts whose session has no details yet, and the one attached to `storedSession`. */
  workouts: HealthWorkout[];
}

export interface ExerciseHistory {
  /** The sets of the latest earlier session with the exercise. */
  lastSets: TopSet[];
  /** The best earlier e1RM in kilograms. */
  bestE1rm: number | null;
}
