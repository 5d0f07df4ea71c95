import type { WeightUnit } from './settings';
import type { DateRange } from './time';

export const IMPORT_SOURCES = ['Strong', 'Hevy', 'FitNotes'] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Why a row of the file does not become a top set, in display order. */
export const SKIP_REASONS = [
  'unreadable',
  'future',
  'tooHeavy',
  'tooManyReps',
  'warmUp',
  'timed',
  'noReps',
  'notStarted',
  'rest',
  'note',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** How a stored value differs from the file, in display order. */
export const ADJUSTMENTS = [
  'estimatedStart',
  'estimatedDuration',
  'estimatedRpe',
  'negativeWeight',
  'partialReps',
  'shortenedText',
] as const;
export type Adjustment = (typeof ADJUSTMENTS)[number];

/** The user's answers to what a file leaves open. An answer that the file makes moot is ignored. */
export interface ImportAnswers {
  unit?: WeightUnit | undefined;
  dateOrder?: DateOrder | undefined;
  /** Exercise ids by unmatched name. A name without an entry becomes a custom exercise. */
  exerciseIdsByName?: ReadonlyMap<string, string>;
}

export interface UnmatchedExercise {
  name: string;
  sessionCount: number;
}

/** What an import will write, or has written. */
export interface ImportSummary {
  /** The sessions written, `mergedSessionCount` included. */
  sessionCount: number;
  /** Sessions that complete a stored one, such as a watch workout. */
  mergedSessionCount: number;
  /** Sessions left out because they were imported or logged before. */
  duplicateSessionCount: number;
  /** Null when no session is written. */
  dateRange: DateRange | null;
  setCount: number;
  /** The sets whose exercise is in the catalogue. */
  matchedSetCount: number;
  /** Over the whole file. */
  skippedRowCounts: Record<SkipReason, number>;
  adjustmentCounts: Record<Adjustment, number>;
  /** Most used first. */
  unmatchedExercises: UnmatchedExercise[];
}
