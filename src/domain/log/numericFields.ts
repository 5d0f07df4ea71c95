import type { WorkoutMetric } from '@/models/health';
import { SESSION_LIMITS } from '@/models/session';
import type { SessionDraft } from '@/models/sessionDraft';
import type { WeightUnit } from '@/models/settings';
import { clampNumber } from '@/utils/math';
import { parseNumericText, toNumericText } from '@/utils/numericText';

import { setDraftValues } from './draftChanges';
import { updateSets } from './draftExercises';
import type { FormSections } from './formSections';

export const SET_KEYS = ['weight', 'reps', 'setCount'] as const;

export type MeasurementKey = 'durationMin' | WorkoutMetric;

export interface SetField {
  key: (typeof SET_KEYS)[number];
  exerciseIndex: number;
  setIndex: number;
}

/** Identifies a value that the keypad edits. */
export type NumericField = SetField | { key: MeasurementKey };

/** One pair of the smallest common plates. */
const WEIGHT_STEPS: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };
const STEPS = { durationMin: 5, avgHr: 1, energyKcal: 10, reps: 1, setCount: 1 };

export function isSetField(field: NumericField): field is SetField {
  return 'setIndex' in field;
}

export function getFieldId(field: NumericField): string {
  return isSetField(field) ? `${field.exerciseIndex}.${field.setIndex}.${field.key}` : field.key;
}

export function getFieldStep({ key }: NumericField, unit: WeightUnit): number {
  return key === 'weight' ? WEIGHT_STEPS[unit] : STEPS[key];
}

export function getFieldText(draft: SessionDraft, field: NumericField): string {
  if (!isSetField(field)) return draft[field.key];
  return draft.exercises[field.exerciseIndex]?.sets[field.setIndex]?.[field.key] ?? '';
}

export function setFieldText(draft: SessionDraft, field: NumericField, text: string): SessionDraft {
  if (!isSetField(field)) return setDraftValues(draft, { [field.key]: text });
  const changes =
    field.key === 'weight' ? { weight: text, exactWeightKg: null } : { [field.key]: text };
  return updateSets(draft, field.exerciseIndex, (sets) =>
    sets.map((draftSet, index) =>
      index === field.setIndex ? { ...draftSet, ...changes } : draftSet,
    ),
  );
}

/** Moves the value one step within its limits. An empty value counts as 0. */
export function stepField(
  draft: SessionDraft,
  field: NumericField,
  direction: 1 | -1,
): SessionDraft {
  const { min, max } = SESSION_LIMITS[field.key];
  const value = parseNumericText(getFieldText(draft, field)) || 0;
  const stepped = clampNumber(value + direction * getFieldStep(field, draft.unit), min, max);
  return setFieldText(draft, field, toNumericText(stepped));
}

/** Lists the visible fields in screen order. */
export function listNumericFields(draft: SessionDraft, sections: FormSections): NumericField[] {
  const fields: NumericField[] = [{ key: 'durationMin' }];
  if (sections.hasHeartRate) fields.push({ key: 'avgHr' }, { key: 'energyKcal' });
  if (!sections.hasExercises) return fields;
  const setFields = draft.exercises.flatMap(({ sets }, exerciseIndex) =>
    sets.flatMap((_, setIndex) => SET_KEYS.map((key) => ({ key, exerciseIndex, setIndex }))),
  );
  return [...fields, ...setFields];
}

/** Returns the field after `field`, or null after the last one. */
export function getNextField(
  draft: SessionDraft,
  sections: FormSections,
  field: NumericField,
): NumericField | null {
  const fields = listNumericFields(draft, sections);
  return fields[fields.map(getFieldId).indexOf(getFieldId(field)) + 1] ?? null;
}
