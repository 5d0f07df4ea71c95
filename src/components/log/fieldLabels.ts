import type { NumericField } from '@/domain/log/numericFields';
import type { WeightUnit } from '@/models/settings';

/** Stands in for a number that has not been typed. */
export const EMPTY_VALUE = '–';

export const FIELD_LABELS: Record<NumericField['key'], string> = {
  durationMin: 'Duration',
  avgHr: 'Avg heart rate',
  energyKcal: 'Energy',
  weight: 'Weight',
  reps: 'Reps',
  setCount: 'Sets',
};

const FIXED_UNITS = { durationMin: 'min', avgHr: 'bpm', energyKcal: 'kcal' };

export function getFieldUnit(key: NumericField['key'], text: string, unit: WeightUnit): string {
  if (key === 'weight') return unit;
  if (key === 'reps') return text === '1' ? 'rep' : 'reps';
  if (key === 'setCount') return text === '1' ? 'set' : 'sets';
  return FIXED_UNITS[key];
}
