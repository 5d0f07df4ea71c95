import { getCalibrationDayCount } from '@/domain/readiness/calibration';
import { NORMAL_SCORE } from '@/domain/readiness/score';
import { MIN_BASELINE_DAYS } from '@/domain/signals/baseline';
import type { Readiness, ReadinessDay } from '@/models/readiness';
import type { TodaySnapshot } from '@/models/today';
import { capitalizeText, formatList } from '@/utils/format';

import { listScoreFactors, NOTABLE_POINTS, type ScoreFactor } from './scoreFactors';

const MAX_FACTOR_COUNT = 2;

function joinClauses(factors: readonly ScoreFactor[]): string {
  return formatList(factors.slice(0, MAX_FACTOR_COUNT).map((factor) => factor.clause));
}

/** Names the factors on the score's side of 50 and, where it matters, one on the other side. */
function describeFactors(
  notableFactors: readonly ScoreFactor[],
  { score, band }: Readiness,
): string {
  const sign = score >= NORMAL_SCORE ? 1 : -1;
  const leadingFactors = notableFactors.filter((factor) => Math.sign(factor.points) === sign);
  const [leadingFactor] = leadingFactors;
  if (!leadingFactor) return joinClauses(notableFactors);

  const opposingFactor = notableFactors.find(
    (factor) => Math.sign(factor.points) !== sign && (band === 'moderate' || factor.key === 'load'),
  );
  if (!opposingFactor) return joinClauses(leadingFactors);
  // The side that decides the score comes after "but".
  return `${opposingFactor.clause}, but ${leadingFactor.clause}`;
}

function listNotableFactors(factors: readonly ScoreFactor[]): ScoreFactor[] {
  return (
    factors
      .filter((factor) => Math.abs(factor.points) >= NOTABLE_POINTS)
      // Load is the one factor that today's training can change, so it is never left out.
      .sort((left, right) => Number(right.key === 'load') - Number(left.key === 'load'))
  );
}

/** Returns what limits the score's inputs, or null when they are complete enough to stand alone. */
function describeDataLimit(day: ReadinessDay, score: number): string | null {
  const calibrationDayCount = getCalibrationDayCount(day);
  if (calibrationDayCount !== null) {
    return `Tonus is still learning your normal (${calibrationDayCount} of ${MIN_BASELINE_DAYS} days), so ${score} is an early reading`;
  }

  const { hrv, rhr, yesterdayRhr, sleep, checkIn } = day;
  const hasHeartSignal = (hrv.value ?? rhr.value ?? yesterdayRhr) !== null;
  const hasRecordedSleep = sleep.value !== null && (checkIn?.sleepMin ?? null) === null;
  if (hasHeartSignal || hasRecordedSleep) return null;
  if (checkIn) {
    return `With no watch data today, your ${score} comes from your check-in and training`;
  }
  return score === NORMAL_SCORE
    ? `With no watch data or check-in today, your score stays at a neutral ${score}`
    : `With no watch data or check-in today, your ${score} comes from training load alone`;
}

/** Returns one sentence that explains today's score. */
export function describeScoreReason(snapshot: TodaySnapshot): string {
  const { readiness } = snapshot.day;
  if (!readiness) return 'There’s no score yet, so this goes by your plan and your muscles.';

  const { score, band } = readiness;
  const factors = listScoreFactors(snapshot, readiness);
  const notableFactors = listNotableFactors(factors);
  const clauses =
    notableFactors.length > 0 ? describeFactors(notableFactors, readiness) : joinClauses(factors);
  const dataLimit = describeDataLimit(snapshot.day, score);
  if (dataLimit) return clauses ? `${dataLimit}: ${clauses}.` : `${dataLimit}.`;
  if (!clauses) {
    return `Today’s data is thin, but nothing in it moves you far from a normal ${NORMAL_SCORE}.`;
  }

  const needsReassurance =
    band === 'moderate' &&
    notableFactors.length > 0 &&
    notableFactors.every((factor) => factor.points < 0);
  return `${capitalizeText(clauses)}${needsReassurance ? `, but ${score} is still a normal day` : ''}.`;
}
