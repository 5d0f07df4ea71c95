import type { DateOrder, ImportSource, SkipReason } from '@/models/import';
import type { WeightUnit } from '@/models/settings';

import type { Timestamp } from './timestamps';

/** A working set with 1 to 100 reps, as the file states it. */
export interface LoggedSet {
  exercise: string;
  weight: number;
  /** Undefined when the file does not say. */
  unit: WeightUnit | undefined;
  reps: number;
}

export interface LoggedSession {
  start: Timestamp;
  end: Timestamp | null;
  /** 0 when the file has none. */
  durationSec: number;
  title: string;
  /** Distinct, in file order. */
  notes: Set<string>;
  sets: LoggedSet[];
  /** The time of each timed or distance row; 0 if it has none. */
  timedRowSeconds: number[];
  setRpes: number[];
  /** The exercises with a row other than a warm-up. */
  exercises: Set<string>;
  warmUpExercises: Set<string>;
}

/** What the file says about an exercise, for names that the catalogue lacks. */
export interface ExerciseHints {
  category: string;
  hasDistance: boolean;
  hasWeight: boolean;
}

/** A parsed file, independent of its app, the database and the user's answers. */
export interface WorkoutLog {
  source: ImportSource;
  sessions: LoggedSession[];
  hintsByExercise: Map<string, ExerciseHints>;
  skippedRowCounts: Record<SkipReason, number>;
  /** Names the first unreadable row and its value, for the user. */
  unreadableRowMessage: string | null;
  /** The order that the dates prove, or that changes none of them. */
  dateOrder: DateOrder;
  /** Set when both orders fit: a date cell that they read differently. */
  ambiguousDate: { text: string; dates: Timestamp['dates'] } | null;
  /** Set when the unit is unknown: the heaviest set without one. */
  unitlessSet: LoggedSet | null;
}
