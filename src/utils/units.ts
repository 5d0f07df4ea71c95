import type { WeightUnit } from '@/models/settings';

const KG_PER_LB = 0.45359237;

/** Two decimals keep 1.25 kg plates exact. */
export const WEIGHT_FRACTION_DIGITS = 2;
export const E1RM_FRACTION_DIGITS = 1;

export function toKilograms(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? weight : weight * KG_PER_LB;
}

export function fromKilograms(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? weightKg : weightKg / KG_PER_LB;
}
