import type { TopSetInput } from '@/models/session';
import type { WeightUnit } from '@/models/settings';

import { formatCount, formatNumber, formatSigned, formatWeight } from './format';
import { roundNumber } from './math';
import { E1RM_FRACTION_DIGITS, fromKilograms } from './units';

function toDisplayedE1rm(e1rmKg: number, unit: WeightUnit): number {
  return roundNumber(fromKilograms(e1rmKg, unit), E1RM_FRACTION_DIGITS);
}

/** Returns, for example, "116.7", for a layout that shows the unit separately. */
export function formatE1rmValue(e1rmKg: number, unit: WeightUnit): string {
  return formatNumber(toDisplayedE1rm(e1rmKg, unit), E1RM_FRACTION_DIGITS);
}

/** Returns, for example, "116.7 kg". */
export function formatE1rm(e1rmKg: number, unit: WeightUnit): string {
  return `${formatE1rmValue(e1rmKg, unit)} ${unit}`;
}

/** Returns, for example, "+2.9 kg". It subtracts the rounded values, so the screen adds up. */
export function formatE1rmGain(e1rmKg: number, previousE1rmKg: number, unit: WeightUnit): string {
  const gain = toDisplayedE1rm(e1rmKg, unit) - toDisplayedE1rm(previousE1rmKg, unit);
  return `${formatSigned(gain, E1RM_FRACTION_DIGITS)} ${unit}`;
}

/** Returns "80 kg × 6", "12 reps" at weight 0, or "3 × 80 kg × 6" for a `setCount` above 1. */
export function formatSet(
  { weightKg, reps, setCount = 1 }: Pick<TopSetInput, 'weightKg' | 'reps'> & { setCount?: number },
  unit: WeightUnit,
): string {
  const singleSet =
    weightKg === 0 ? formatCount(reps, 'rep') : `${formatWeight(weightKg, unit)} × ${reps}`;
  return setCount > 1 ? `${setCount} × ${singleSet}` : singleSet;
}

/** Like `formatSet`, but ignores any `setCount`. */
export function formatSingleSet(
  { weightKg, reps }: Pick<TopSetInput, 'weightKg' | 'reps'>,
  unit: WeightUnit,
): string {
  return formatSet({ weightKg, reps }, unit);
}
