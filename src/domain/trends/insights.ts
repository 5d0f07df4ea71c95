import { NORMAL_SCORE } from '@/domain/readiness/score';
import type { ReadinessDay, SignalReading } from '@/models/readiness';
import type { Insight } from '@/models/trend';
import { calculateMean, calculateSampleSd, sortAscending } from '@/utils/math';

import { getDayLoad, type TrendHistory } from './trendDays';

export const MIN_INSIGHT_GROUP_DAYS = 8;

/**
 * Two-sided critical values of Student's t at p = 0.005, for `dayCount` − 1 degrees of freedom.
 * A history has two comparisons, so its false positive rate is at most about 1% (Bonferroni).
 */
const CRITICAL_VALUES = [
  { dayCount: 61, standardErrors: 2.91 },
  { dayCount: 31, standardErrors: 3.03 },
  { dayCount: 21, standardErrors: 3.15 },
  { dayCount: 16, standardErrors: 3.29 },
  { dayCount: 11, standardErrors: 3.58 },
  { dayCount: 8, standardErrors: 4.03 },
];

interface Comparison extends Pick<Insight, 'factor' | 'limits'> {
  strainedMornings: ReadinessDay[];
  restedMornings: ReadinessDay[];
}

function isScored(reading: SignalReading): boolean {
  return reading.value !== null && reading.baseline !== null;
}

/** The full score has sleep and load terms, so it would differ between the groups by formula. */
function getHeartScore({ hrv, rhr, readiness }: ReadinessDay): number | null {
  if (!readiness || !(isScored(hrv) || isScored(rhr))) return null;
  return NORMAL_SCORE + readiness.components.hrv + readiness.components.rhr;
}

function listOutcomes(mornings: readonly ReadinessDay[], outcome: Insight['outcome']): number[] {
  return mornings
    .filter((morning) => !morning.checkIn?.isSick)
    .flatMap(
      (morning) => (outcome === 'feel' ? morning.checkIn?.feel : getHeartScore(morning)) ?? [],
    );
}

/** A hard day has at least the median load of the training days. */
function compareTraining(history: TrendHistory): Comparison {
  const loads = history.days.map((day) => getDayLoad(history, day));
  const trainingLoads = loads.filter((load): load is number => load !== null && load > 0);
  const hardLoad = sortAscending(trainingLoads)[Math.floor(trainingLoads.length / 2)] ?? 0;
  function listMorningsAfter(isMatch: (load: number) => boolean): ReadinessDay[] {
    return history.days.filter((_, index) => {
      const previousLoad = loads[index - 1] ?? null;
      return previousLoad !== null && isMatch(previousLoad);
    });
  }
  return {
    factor: 'training',
    limits: { strained: hardLoad, rested: 0 },
    strainedMornings: listMorningsAfter((load) => load > 0 && load >= hardLoad),
    restedMornings: listMorningsAfter((load) => load === 0),
  };
}

/** Short and long are the user's own lowest and highest thirds. */
function compareSleep({ days }: TrendHistory): Comparison {
  const durationsMin = sortAscending(days.flatMap((day) => day.sleep.value ?? []));
  const thirdCount = Math.floor(durationsMin.length / 3);
  const shortMin = durationsMin[thirdCount - 1] ?? 0;
  // Entered hours often tie across both thirds, and no night may be in both groups.
  const longMin = durationsMin.slice(-thirdCount).find((value) => value > shortMin) ?? Infinity;
  return {
    factor: 'sleep',
    limits: { strained: shortMin, rested: longMin },
    strainedMornings: days.filter(({ sleep }) => sleep.value !== null && sleep.value <= shortMin),
    restedMornings: days.filter(({ sleep }) => sleep.value !== null && sleep.value >= longMin),
  };
}

/** Welch's t-test, with the degrees of freedom of the smaller group as a conservative bound. */
function isSignificantDifference(left: readonly number[], right: readonly number[]): boolean {
  const smallerCount = Math.min(left.length, right.length);
  const criticalValue = CRITICAL_VALUES.find(({ dayCount }) => smallerCount >= dayCount);
  if (!criticalValue) return false;
  const standardError = Math.sqrt(
    calculateSampleSd(left) ** 2 / left.length + calculateSampleSd(right) ** 2 / right.length,
  );
  const difference = Math.abs(calculateMean(left) - calculateMean(right));
  return difference > criticalValue.standardErrors * standardError;
}

/** Tests only the first outcome with enough days, because each test adds false positives. */
function testComparison(comparison: Comparison): Insight | null {
  for (const outcome of ['heartScore', 'feel'] as const) {
    const strained = listOutcomes(comparison.strainedMornings, outcome);
    const rested = listOutcomes(comparison.restedMornings, outcome);
    if (Math.min(strained.length, rested.length) < MIN_INSIGHT_GROUP_DAYS) continue;
    if (!isSignificantDifference(strained, rested)) return null;
    return {
      factor: comparison.factor,
      limits: comparison.limits,
      outcome,
      strained: { mean: calculateMean(strained), dayCount: strained.length },
      rested: { mean: calculateMean(rested), dayCount: rested.length },
    };
  }
  return null;
}

export function findInsights(history: TrendHistory): Insight[] {
  return [compareTraining(history), compareSleep(history)].flatMap(
    (comparison) => testComparison(comparison) ?? [],
  );
}
