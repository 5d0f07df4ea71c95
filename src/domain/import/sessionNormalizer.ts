import { combineExerciseDefaults } from '@/domain/exercises/exerciseDefaults';
import { buildSession } from '@/domain/training/sessionBuilder';
import type { ActivityType } from '@/models/activity';
import { MAX_NAME_LENGTH, type Exercise } from '@/models/exercise';
import type { Adjustment, DateOrder } from '@/models/import';
import {
  MAX_NOTES_LENGTH,
  SESSION_LIMITS,
  type Session,
  type SessionFields,
  type TopSetInput,
} from '@/models/session';
import type { WeightUnit } from '@/models/settings';
import { calculateMean, clampNumber, sumValues } from '@/utils/math';
import { MINUTE_MS } from '@/utils/time';
import { toKilograms } from '@/utils/units';

import { truncateText } from './cells';
import { combineActivityTypes } from './exerciseTraits';
import type { DatedSession } from './sessionStarts';
import { resolveInstant } from './timestamps';
import type { LoggedSession } from './workoutLog';

/** Outside this range the workout was entered afterwards, or its timer was left running. */
const PLAUSIBLE_DURATION_MIN = { min: 5, max: 240 };
/** A set with its rest (estimate). */
export const MINUTES_PER_SET = 3;
const ESTIMATED_DURATION_MIN = { min: 10, max: 180 };

/** What a name in the file stands for. */
export interface ImportedExercise {
  /** The file's name, within the length limit. */
  name: string;
  exercise: Exercise;
  activityType: ActivityType;
  /** `known` and `mapped` exercises exist; a `new` one is created by the import. */
  status: 'known' | 'mapped' | 'new';
  isInCatalogue: boolean;
}

export interface ImportedSession {
  session: Session;
  topSets: TopSetInput[];
  exercises: ImportedExercise[];
  /** The sets whose exercise is in the catalogue. */
  matchedSetCount: number;
  tooHeavySetCount: number;
  /** One entry per changed value. The session's own flags tell what is estimated. */
  adjustments: Adjustment[];
}

interface NormalizerOptions {
  /** For the sets whose unit the file does not state. */
  unit: WeightUnit;
  dateOrder: DateOrder;
  now: number;
  birthYear: number | null;
  getExercise: (name: string) => ImportedExercise;
}

function normalizeSets(
  { sets }: LoggedSession,
  { unit, getExercise }: NormalizerOptions,
): Omit<ImportedSession, 'session' | 'exercises'> {
  const topSets: TopSetInput[] = [];
  const adjustments: Adjustment[] = [];
  let matchedSetCount = 0;
  let tooHeavySetCount = 0;
  for (const set of sets) {
    const { name, exercise, isInCatalogue } = getExercise(set.exercise);
    // A negative weight is assistance, which only an assisted exercise can store.
    const weight = exercise.isAssisted ? Math.abs(set.weight) : Math.max(0, set.weight);
    const weightKg = toKilograms(weight, set.unit ?? unit);
    if (weightKg > SESSION_LIMITS.weight.max) {
      tooHeavySetCount++;
      continue;
    }
    const reps = Math.floor(set.reps);
    if (set.weight < 0 && !exercise.isAssisted) adjustments.push('negativeWeight');
    if (reps !== set.reps) adjustments.push('partialReps');
    if (isInCatalogue) matchedSetCount++;

    const previous = topSets[topSets.length - 1];
    const isRepeat =
      previous?.exercise === name && previous.weightKg === weightKg && previous.reps === reps;
    if (isRepeat && previous.setCount < SESSION_LIMITS.setCount.max) previous.setCount++;
    else topSets.push({ exercise: name, weightKg, reps, setCount: 1 });
  }
  return { topSets, adjustments, matchedSetCount, tooHeavySetCount };
}

/** Returns null if the file has no plausible duration. */
function getLoggedDurationMin(
  { logged, start, isStartEstimated }: DatedSession,
  order: DateOrder,
): number | null {
  const end = logged.end && !isStartEstimated ? resolveInstant(logged.end, order) : null;
  const durationMin = Math.round(
    end === null ? logged.durationSec / 60 : (end - start) / MINUTE_MS,
  );
  const { min, max } = PLAUSIBLE_DURATION_MIN;
  return durationMin >= min && durationMin <= max ? durationMin : null;
}

/** A timed row longer than a set, such as a run, counts with its own time. */
function estimateDurationMin({ sets, timedRowSeconds }: LoggedSession): number {
  const timedMin = timedRowSeconds.map((seconds) => Math.max(MINUTES_PER_SET, seconds / 60));
  const totalMin = Math.round(sets.length * MINUTES_PER_SET + sumValues(timedMin));
  return clampNumber(totalMin, ESTIMATED_DURATION_MIN.min, ESTIMATED_DURATION_MIN.max);
}

/** Converts a session of any format to the stored form, within the limits of its schema. */
export function normalizeSession(
  dated: DatedSession,
  id: string,
  options: NormalizerOptions,
): ImportedSession {
  const { logged, start, isStartEstimated, importKey } = dated;
  const names = [...(logged.exercises.size > 0 ? logged.exercises : logged.warmUpExercises)];
  const exercises = names.map(options.getExercise);
  const loggedDurationMin = getLoggedDurationMin(dated, options.dateOrder);
  const notes = [...logged.notes].join('\n');
  const { muscles, patterns, equipment } = combineExerciseDefaults(
    exercises.map(({ exercise }) => exercise),
  );
  const fields: SessionFields = {
    activityType: combineActivityTypes(exercises.map(({ activityType }) => activityType)),
    name: truncateText(logged.title, MAX_NAME_LENGTH),
    start,
    durationMin: loggedDurationMin ?? estimateDurationMin(logged),
    rpe: logged.setRpes.length > 0 ? Math.round(calculateMean(logged.setRpes)) : null,
    notes: truncateText(notes, MAX_NOTES_LENGTH),
    muscles,
    patterns,
    equipment,
    sport: null,
    feel: null,
    avgHr: null,
    energyKcal: null,
    healthWorkoutId: null,
    splitDayId: null,
  };
  const { now, birthYear } = options;
  const session = buildSession(fields, { id, origin: 'import', now, birthYear });
  session.isStartEstimated = isStartEstimated;
  session.isDurationEstimated = loggedDurationMin === null;
  session.importKey = importKey;

  const normalizedSets = normalizeSets(logged, options);
  const hasLongName = [logged.title, ...names].some((name) => name.length > MAX_NAME_LENGTH);
  if (hasLongName || notes.length > MAX_NOTES_LENGTH) {
    normalizedSets.adjustments.push('shortenedText');
  }
  return { session, exercises, ...normalizedSets };
}
