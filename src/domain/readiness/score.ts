import { ACWR_RANGE } from '@/domain/training/workload';
import type { CheckInInput } from '@/models/checkIn';
import {
  COMPONENT_KEYS,
  type Band,
  type Baseline,
  type Components,
  type Modifier,
  type Readiness,
  type ReadinessDay,
} from '@/models/readiness';
import { clampNumber, roundNumber, sumValues } from '@/utils/math';

export const NORMAL_SCORE = 50;
export const MAX_SCORE = 100;
export const BAND_THRESHOLDS = { moderate: 40, high: 70 } as const;
/** From this score a moderate day is described as above normal. */
export const GOOD_SCORE = 60;

// The weights below are the app's own estimates.
export const HRV_POINTS_PER_SD = 12;
export const RHR_POINTS_PER_SD = 8;
/** Limits the effect of one outlier. */
export const MAX_Z_SCORE = 3;
export const SLEEP_TERM = { targetMin: 450, pointsPerHour: 4, maxPoints: 12 } as const;
export const LOAD_TERM = { startAcwr: ACWR_RANGE.max, fullAcwr: 1.8, maxPenalty: 20 } as const;
/** Indexed by rating − 1. Stress uses the negated values. */
export const FEEL_POINTS = [-5, -2, 0, 2, 5] as const;
export const SORENESS_TERM = { minRating: 4, points: -5 } as const;

export function getBand(score: number): Band {
  if (score >= BAND_THRESHOLDS.high) return 'high';
  return score >= BAND_THRESHOLDS.moderate ? 'moderate' : 'low';
}

function calculateZScore(value: number | null, baseline: Baseline | null): number {
  if (value === null || !baseline) return 0;
  return clampNumber((value - baseline.mean) / baseline.sd, -MAX_Z_SCORE, MAX_Z_SCORE);
}

function calculateSleepTerm(sleepMin: number | null): number {
  if (sleepMin === null) return 0;
  const points = ((sleepMin - SLEEP_TERM.targetMin) / 60) * SLEEP_TERM.pointsPerHour;
  return clampNumber(points, -SLEEP_TERM.maxPoints, SLEEP_TERM.maxPoints);
}

/** Returns unrounded points from −20 to 0. */
export function calculateLoadTerm(acwr: number | null): number {
  if (acwr === null) return 0;
  const excessShare = (acwr - LOAD_TERM.startAcwr) / (LOAD_TERM.fullAcwr - LOAD_TERM.startAcwr);
  return 0 - LOAD_TERM.maxPenalty * clampNumber(excessShare, 0, 1);
}

function listActiveModifiers(checkIn: CheckInInput | null): Modifier[] {
  if (!checkIn) return [];
  const modifiers: Modifier[] = [
    { key: 'feel', points: FEEL_POINTS[checkIn.feel - 1] ?? 0 },
    {
      key: 'soreness',
      points: checkIn.soreness >= SORENESS_TERM.minRating ? SORENESS_TERM.points : 0,
    },
    { key: 'stress', points: -(FEEL_POINTS[checkIn.stress - 1] ?? 0) },
  ];
  return modifiers.filter((modifier) => modifier.points !== 0);
}

/** Shrinks the components on the side of `overshoot` by that total, by largest remainder. */
function removeOvershoot(components: Components, overshoot: number): Components {
  const sign = Math.sign(overshoot);
  const keys = COMPONENT_KEYS.filter((key) => Math.sign(components[key]) === sign);
  const sideTotal = sumValues(keys.map((key) => Math.abs(components[key])));
  const targetTotal = sideTotal - Math.abs(overshoot);

  const shares = keys
    .map((key) => {
      const scaled = Math.abs(components[key]) * targetTotal;
      return { key, points: Math.floor(scaled / sideTotal), remainder: scaled % sideTotal };
    })
    .sort((left, right) => right.remainder - left.remainder);
  const unassignedPoints = targetTotal - sumValues(shares.map((share) => share.points));

  const result = { ...components };
  for (const [rank, { key, points }] of shares.entries()) {
    result[key] = roundNumber(sign * (rank < unassignedPoints ? points + 1 : points));
  }
  return result;
}

export type ScoreInputs = Pick<
  ReadinessDay,
  'hrv' | 'rhr' | 'yesterdayRhr' | 'sleep' | 'load' | 'checkIn'
>;

export function calculateReadiness(inputs: ScoreInputs): Readiness {
  const rhrBpm = inputs.rhr.value ?? inputs.yesterdayRhr;
  const activeModifiers = listActiveModifiers(inputs.checkIn);
  const components: Components = {
    hrv: roundNumber(HRV_POINTS_PER_SD * calculateZScore(inputs.hrv.value, inputs.hrv.baseline)),
    rhr: roundNumber(-RHR_POINTS_PER_SD * calculateZScore(rhrBpm, inputs.rhr.baseline)),
    sleep: roundNumber(calculateSleepTerm(inputs.sleep.value)),
    load: roundNumber(calculateLoadTerm(inputs.load.acwr)),
    modifiers: sumValues(activeModifiers.map((modifier) => modifier.points)),
  };
  const unclampedScore = NORMAL_SCORE + sumValues(Object.values(components));
  const score = clampNumber(unclampedScore, 0, MAX_SCORE);
  return {
    score,
    band: getBand(score),
    components:
      score === unclampedScore ? components : removeOvershoot(components, unclampedScore - score),
    scoreBeforeModifiers: clampNumber(unclampedScore - components.modifiers, 0, MAX_SCORE),
    activeModifiers,
    isPartial: inputs.hrv.value === null || rhrBpm === null || inputs.sleep.value === null,
  };
}
