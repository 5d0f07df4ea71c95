import { calculateE1rm, roundE1rm } from '@/domain/training/records';
import type { Exercise } from '@/models/exercise';
import type { DraftSet } from '@/models/sessionDraft';
import type { ExerciseHistory } from '@/models/sessionForm';
import type { WeightUnit } from '@/models/settings';

import { parseDraftSet } from './draftSets';

export interface E1rmPreview {
  /** Kilograms. */
  e1rm: number;
  /** Saving would set a PR. False while `history` is unknown. */
  isRecord: boolean;
}

/** Returns the best e1RM among `sets`, or null when none is eligible. */
export function previewE1rm(
  sets: readonly DraftSet[],
  unit: WeightUnit,
  exercise: Exercise | undefined,
  history: ExerciseHistory | undefined,
): E1rmPreview | null {
  // An incomplete set yields NaN, which counts as 0 like an ineligible one.
  const e1rm = Math.max(
    0,
    ...sets.map((draftSet) => calculateE1rm(parseDraftSet(draftSet, unit), exercise) || 0),
  );
  if (e1rm === 0) return null;
  const isRecord = history !== undefined && roundE1rm(e1rm) > roundE1rm(history.bestE1rm ?? 0);
  return { e1rm, isRecord };
}
