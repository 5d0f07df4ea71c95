import { weightSchema, type TopSetInput } from '@/models/session';
import type { DraftExercise, DraftSet, SessionDraft } from '@/models/sessionDraft';
import type { WeightUnit } from '@/models/settings';
import { groupByKey } from '@/utils/collections';
import { parseNumericText, toNumericText } from '@/utils/numericText';
import { fromKilograms, toKilograms } from '@/utils/units';

type SetValues = Omit<TopSetInput, 'exercise'>;

export function toDraftSet({ weightKg, reps, setCount }: SetValues, unit: WeightUnit): DraftSet {
  return {
    weight: toNumericText(fromKilograms(weightKg, unit)),
    exactWeightKg: weightKg,
    reps: toNumericText(reps),
    setCount: toNumericText(setCount),
  };
}

/** Groups `topSets` by exercise, in order of first appearance. */
export function toDraftExercises(
  topSets: readonly TopSetInput[],
  unit: WeightUnit,
): DraftExercise[] {
  return [...groupByKey(topSets, (topSet) => topSet.exercise)].map(([name, exerciseSets]) => ({
    name,
    sets: exerciseSets.map((topSet) => toDraftSet(topSet, unit)),
  }));
}

/** The weight limit applies in the unit shown, so it is checked before conversion. */
function parseWeightKg({ weight, exactWeightKg }: DraftSet, unit: WeightUnit): number {
  if (exactWeightKg !== null) return exactWeightKg;
  const result = weightSchema.safeParse(parseNumericText(weight));
  return result.success ? toKilograms(result.data, unit) : NaN;
}

/** A missing value, or a weight outside its limits, is NaN. */
export function parseDraftSet(draftSet: DraftSet, unit: WeightUnit): SetValues {
  return {
    weightKg: parseWeightKg(draftSet, unit),
    reps: parseNumericText(draftSet.reps),
    setCount: parseNumericText(draftSet.setCount),
  };
}

/** Shows the same weights in `unit`, for a draft that was stored before the setting changed. */
export function convertDraftUnit(draft: SessionDraft, unit: WeightUnit): SessionDraft {
  if (draft.unit === unit) return draft;
  function convertSet(draftSet: DraftSet): DraftSet {
    if (draftSet.weight === '') return draftSet;
    const weightKg =
      draftSet.exactWeightKg ?? toKilograms(parseNumericText(draftSet.weight), draft.unit);
    const weight = toNumericText(fromKilograms(weightKg, unit));
    return { ...draftSet, weight, exactWeightKg: weightKg };
  }
  const exercises = draft.exercises.map((entry) => ({
    ...entry,
    sets: entry.sets.map(convertSet),
  }));
  return { ...draft, unit, exercises };
}
