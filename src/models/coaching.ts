import type { ActivityType } from './activity';
import type { Exercise } from './exercise';
import type { Muscle, MuscleRoles } from './muscle';
import type { TopSetInput } from './session';
import type { Sport } from './sport';

export interface Briefing {
  headline: string;
  /** At most three: why, what to do, and when. */
  sentences: string[];
}

/** A session that Guidance suggests. */
export interface SessionOption {
  title: string;
  reason: string;
  activityType: ActivityType;
  sport: Sport | null;
  splitDayId: string | null;
  muscles: Muscle[];
  durationMin: number;
  maxRpe: number;
}

/** An exercise from the user's recent sessions. */
export interface UsualExercise {
  exercise: Exercise;
  sessionCount: number;
  splitDayIds: string[];
  /** The sets of the latest session that had the exercise. */
  latestSets: TopSetInput[];
}

export interface SimulatedSession {
  activityType: ActivityType;
  durationMin: number;
  rpe: number;
  muscles: MuscleRoles;
  splitDayId: string | null;
}
