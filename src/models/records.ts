import type { Exercise } from './exercise';
import type { TopSet } from './session';
import type { LocalDate } from './time';

/** `current` is the exercise's latest PR; a later one has superseded each `former` PR. */
export type RecordStatus = 'current' | 'former';

/** The fields that decide whether a set is a PR. */
export type RankedSet = Pick<
  TopSet,
  'sessionId' | 'position' | 'sessionStart' | 'exerciseId' | 'e1rm'
>;

export interface DatedSet extends Omit<TopSet, 'isPR'> {
  /** The session's local date. */
  date: LocalDate;
}

/** A set that beat every earlier e1RM of its exercise. */
export interface RecordSet extends DatedSet {
  e1rm: number;
  status: RecordStatus;
  /** The best e1RM before this set, in kilograms; null for the exercise's first record. */
  previousE1rm: number | null;
}

/**
 * What ranks an exercise's sets: the e1RM; repetitions, for weight 0 and assisted sets; or the
 * weight, when every set has too many repetitions for an e1RM.
 */
export const RECORD_METRICS = ['e1rm', 'reps', 'weight'] as const;
export type RecordMetric = (typeof RECORD_METRICS)[number];

export interface ExerciseBest {
  exercise: Exercise;
  metric: RecordMetric;
  topSet: DatedSet;
}

/** The best value of one date: repetitions for the `reps` metric, otherwise kilograms. */
export interface DailyBest {
  date: LocalDate;
  value: number;
}

export interface ExerciseProgress extends ExerciseBest {
  /** Ascending by date. */
  dailyBests: DailyBest[];
}

export interface ExerciseDetail {
  exercise: Exercise;
  today: LocalDate;
  /** One entry per metric; a pull-up can have both an e1RM and a bodyweight best. */
  progress: ExerciseProgress[];
  /** Newest first. */
  records: RecordSet[];
  /** The sets of the latest sessions, newest session first. */
  recentSets: DatedSet[];
}
