import { NORMAL_SCORE } from '@/domain/readiness/score';
import { ACUTE_DAYS, ACWR_RANGE, CHRONIC_DAYS, MIN_HISTORY_DAYS } from '@/domain/training/workload';
import type { ArticleId } from '@/models/article';
import { HEALTH_KIND_LABELS } from '@/models/health';
import type { TrendMetric } from '@/models/trend';
import type { Tone } from '@/theme/tokens';

interface MetricDefinition {
  title: string;
  unit?: string;
  articleId: ArticleId;
  /** In chart units. Keeps ordinary variation from filling the y axis. */
  minYSpan: number;
  /** A position without a tone is neither good nor bad. */
  tones: { below?: Tone; above?: Tone };
  /** What a value in each position means. */
  meanings: Record<'below' | 'within' | 'above', string>;
  /** Says what fills the chart. */
  emptyMessage: string;
  /** The screen that supplies the values. */
  sourceScreen: 'HealthData' | 'LogSession';
}

export const METRIC_DEFINITIONS: Record<TrendMetric, MetricDefinition> = {
  readiness: {
    title: 'Readiness',
    articleId: 'score',
    minYSpan: 40,
    tones: { below: 'amber', above: 'green' },
    meanings: {
      below:
        'That is lower than most of your recent mornings. A run of such days says more than a single one.',
      within: `That is a typical morning for you. The score is built so that ${NORMAL_SCORE} is a normal day.`,
      above: 'That is higher than most of your recent mornings.',
    },
    emptyMessage: 'A check-in, a session or a night with your watch on gives a day its score.',
    sourceScreen: 'LogSession',
  },
  hrv: {
    title: HEALTH_KIND_LABELS.hrv,
    unit: 'ms',
    articleId: 'hrv',
    minYSpan: 30,
    tones: { below: 'amber', above: 'green' },
    meanings: {
      below:
        'That is lower than usual for you, which lowers your score. One low reading is common, so watch whether the average follows.',
      within: 'That is within your ordinary day-to-day variation.',
      above: 'That is higher than usual for you, which raises your score.',
    },
    emptyMessage: 'HRV comes from a watch worn overnight. Some watches never share it.',
    sourceScreen: 'HealthData',
  },
  sleep: {
    title: HEALTH_KIND_LABELS.sleep,
    articleId: 'sleep',
    minYSpan: 3,
    tones: { below: 'amber', above: 'green' },
    meanings: {
      below: 'That is a shorter night than usual for you. An earlier bedtime is the simplest fix.',
      within: 'That is a typical night for you. The average shows whether typical is enough.',
      above: 'That is a longer night than usual for you.',
    },
    emptyMessage: 'Wear your watch to bed, or enter your hours in the morning check-in.',
    sourceScreen: 'HealthData',
  },
  rhr: {
    title: HEALTH_KIND_LABELS.rhr,
    unit: 'bpm',
    articleId: 'rhr',
    minYSpan: 10,
    tones: { below: 'green', above: 'amber' },
    meanings: {
      below: 'That is lower than usual for you, which raises your score.',
      within: 'That is within your ordinary day-to-day variation.',
      above:
        'That is higher than usual for you, which lowers your score. Several high days in a row say more than one.',
    },
    emptyMessage: 'Resting heart rate comes from your watch. Some watches never share it.',
    sourceScreen: 'HealthData',
  },
  load: {
    title: 'Training load',
    articleId: 'load',
    minYSpan: 300,
    tones: {},
    meanings: {
      below: 'That is a light day next to your recent training.',
      within: 'That is in line with your recent days, rest days included.',
      above:
        'That is one of your heavier days. Your range includes rest days, so hard sessions often rise above it.',
    },
    emptyMessage: 'Log a session to see how much you train from day to day.',
    sourceScreen: 'LogSession',
  },
  acwr: {
    title: 'Load ratio (ACWR)',
    articleId: 'acwr',
    minYSpan: 1,
    tones: { above: 'amber' },
    meanings: {
      below: `The previous ${ACUTE_DAYS} days were lighter than your usual week, as in a deload or a break. That costs no points.`,
      within: `The previous ${ACUTE_DAYS} days were in step with your usual week.`,
      above: `The previous ${ACUTE_DAYS} days were well above your usual week. A ratio over ${ACWR_RANGE.max} lowers your score.`,
    },
    emptyMessage: `The ratio needs ${MIN_HISTORY_DAYS} days of training history, with a session in the last ${CHRONIC_DAYS}.`,
    sourceScreen: 'LogSession',
  },
};
