import type { SkipReason } from '@/models/import';
import { SESSION_LIMITS } from '@/models/session';
import type { WeightUnit } from '@/models/settings';

import { parseDurationSec, parseNumber, parseWeight, parseWeightUnit } from './cells';
import type { CellReader, Field } from './logFormat';

export interface SetValues {
  weight: number;
  unit: WeightUnit | undefined;
  reps: number;
  /** Null when missing or outside the scale. */
  rpe: number | null;
  seconds: number;
  hasDistance: boolean;
}

interface InvalidCell {
  invalidField: Field;
}

const UNIT_COLUMNS = [
  { field: 'weightKg', unit: 'kg' },
  { field: 'weightLb', unit: 'lb' },
] as const;

/** A file with a column for each unit fills one or both. */
function parseWeightCells(
  getCell: CellReader,
  delimiter: string,
): Pick<SetValues, 'weight' | 'unit'> | InvalidCell {
  for (const { field, unit } of UNIT_COLUMNS) {
    const text = getCell(field);
    if (text === '') continue;
    const weight = parseWeight(text, delimiter);
    if (weight === null) return { invalidField: field };
    if (weight !== 0) return { weight, unit };
  }
  const weight = parseWeight(getCell('weight'), delimiter);
  if (weight === null) return { invalidField: 'weight' };
  const unitText = getCell('weightUnit');
  if (unitText === '') return { weight, unit: undefined };
  const unit = parseWeightUnit(unitText);
  if (weight !== 0 && !unit) return { invalidField: 'weightUnit' };
  return { weight, unit };
}

/** Parses the numbers of one set. Strong writes 0 for a missing value, so the two are equal. */
export function parseSetValues(getCell: CellReader, delimiter: string): SetValues | InvalidCell {
  const load = parseWeightCells(getCell, delimiter);
  if ('invalidField' in load) return load;
  const reps = parseNumber(getCell('reps'));
  if (reps === null || reps < 0) return { invalidField: 'reps' };
  const rpe = parseNumber(getCell('rpe')) ?? 0;
  const hasReps = reps >= SESSION_LIMITS.reps.min;
  return {
    weight: load.weight,
    unit: load.unit,
    reps,
    rpe: rpe >= SESSION_LIMITS.rpe.min && rpe <= SESSION_LIMITS.rpe.max ? rpe : null,
    seconds: hasReps ? 0 : Math.max(0, parseDurationSec(getCell('time'))),
    hasDistance: !hasReps && parseNumber(getCell('distance')) !== 0,
  };
}

/** Returns why a working row is not stored as a set, or null if it is. */
export function findSkipReason({ reps, seconds, hasDistance }: SetValues): SkipReason | null {
  if (reps > SESSION_LIMITS.reps.max) return 'tooManyReps';
  if (reps >= SESSION_LIMITS.reps.min) return null;
  return seconds > 0 || hasDistance ? 'timed' : 'noReps';
}
