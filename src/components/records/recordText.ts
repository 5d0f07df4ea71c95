import type { ExerciseBest, RecordMetric } from '@/models/records';
import type { WeightUnit } from '@/models/settings';
import { formatCount, formatNumber, formatWeight } from '@/utils/format';
import { formatE1rmValue, formatSingleSet } from '@/utils/formatSets';
import { fromKilograms, WEIGHT_FRACTION_DIGITS } from '@/utils/units';

export const METRIC_LABELS: Record<RecordMetric, string> = {
  e1rm: 'Estimated 1RM',
  reps: 'Best reps',
  weight: 'Heaviest high-rep set',
};

interface MetricFigure {
  value: string;
  unit: string;
}

/** `value` is a number of repetitions for the `reps` metric, otherwise kilograms. */
export function formatMetric(metric: RecordMetric, value: number, unit: WeightUnit): MetricFigure {
  if (metric === 'reps') return { value: formatNumber(value), unit: value === 1 ? 'rep' : 'reps' };
  if (metric === 'e1rm') return { value: formatE1rmValue(value, unit), unit };
  return { value: formatNumber(fromKilograms(value, unit), WEIGHT_FRACTION_DIGITS, 0), unit };
}

export function getBestValue({ metric, topSet }: ExerciseBest): number {
  return { e1rm: topSet.e1rm ?? 0, reps: topSet.reps, weight: topSet.weightKg }[metric];
}

/** Describes what the best's figure leaves out: the set, its assistance, or its repetitions. */
export function describeBestSet({ metric, topSet }: ExerciseBest, unit: WeightUnit): string {
  if (metric === 'e1rm') return formatSingleSet(topSet, unit);
  if (metric === 'weight') return formatCount(topSet.reps, 'rep');
  return topSet.weightKg === 0 ? 'Bodyweight' : `${formatWeight(topSet.weightKg, unit)} assistance`;
}
