import type { Insight } from '@/models/trend';
import { formatDuration, formatNumber } from '@/utils/format';

interface InsightText {
  title: string;
  /** Says what the bars measure. */
  measure: string;
  groupLabels: Record<'strained' | 'rested', string>;
}

/** Reports a difference between two sets of mornings and claims no cause. */
export function describeInsight({
  factor,
  outcome,
  strained,
  rested,
  limits,
}: Insight): InsightText {
  const isLower = strained.mean < rested.mean;
  const occasion = factor === 'training' ? 'hard days' : 'short nights';
  const finding =
    outcome === 'feel'
      ? `You felt ${isLower ? 'worse' : 'better'}`
      : `Readiness was ${isLower ? 'lower' : 'higher'}`;
  return {
    title: `${finding} after ${occasion}`,
    measure:
      outcome === 'feel'
        ? 'Your average check-in rating the next morning, from 1 to 5.'
        : 'Average next-morning score, from HRV and resting heart rate alone.',
    groupLabels:
      factor === 'training'
        ? { strained: `Load of ${formatNumber(limits.strained)} or more`, rested: 'Rest day' }
        : {
            strained: `${formatDuration(limits.strained)} or less`,
            rested: `${formatDuration(limits.rested)} or more`,
          },
  };
}
