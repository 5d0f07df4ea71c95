import type { ReadinessDay } from '@/models/readiness';
import type { Agreement, FeelPoint } from '@/models/trend';
import { calculateMean, calculateSampleSd, sumValues } from '@/utils/math';

export const MIN_AGREEMENT_CHECK_INS = 10;
/** The conventional limits of a medium and a large correlation. */
const MIN_CORRELATIONS = { loose: 0.3, close: 0.5 } as const;

/** Uses the score before modifiers, because feel is itself a modifier. */
export function listFeelPoints(days: readonly ReadinessDay[]): FeelPoint[] {
  return days.flatMap(({ checkIn, readiness }) =>
    checkIn && readiness
      ? { feel: checkIn.feel, scoreBeforeModifiers: readiness.scoreBeforeModifiers }
      : [],
  );
}

/** Classifies the Pearson correlation of feel and score. */
export function classifyAgreement(points: readonly FeelPoint[]): Agreement {
  if (points.length < MIN_AGREEMENT_CHECK_INS) return 'tooFewCheckIns';
  const feels = points.map((point) => point.feel);
  const scores = points.map((point) => point.scoreBeforeModifiers);
  const feelSd = calculateSampleSd(feels);
  const scoreSd = calculateSampleSd(scores);
  if (scoreSd === 0) return 'constantScore';
  if (feelSd === 0) return 'constantFeel';

  const meanFeel = calculateMean(feels);
  const meanScore = calculateMean(scores);
  const products = points.map(
    (point) => (point.feel - meanFeel) * (point.scoreBeforeModifiers - meanScore),
  );
  const correlation = sumValues(products) / ((points.length - 1) * feelSd * scoreSd);
  if (correlation >= MIN_CORRELATIONS.close) return 'close';
  if (correlation >= MIN_CORRELATIONS.loose) return 'loose';
  return correlation <= -MIN_CORRELATIONS.loose ? 'opposite' : 'none';
}
