import type { WeightUnit } from '@/models/settings';

const KG_PER_LB = 0.45359237;

export function toKilograms(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? weight : weight * KG_PER_LB;
}

export function fromKilograms(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? weightKg : weightKg / KG_PER_LB;
}
