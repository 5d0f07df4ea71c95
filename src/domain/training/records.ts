import type { Exercise } from '@/models/exercise';
import type { RankedSet } from '@/models/records';
import type { TopSetInput } from '@/models/session';
import { compareText, groupByKey } from '@/utils/collections';
import { roundNumber } from '@/utils/math';
import { E1RM_FRACTION_DIGITS } from '@/utils/units';

/** Linear formulas lose accuracy above ten repetitions. */
export const MAX_E1RM_REPS = 10;
export const EPLEY_DIVISOR = 30;

/** Returns the Epley estimate in kilograms, unrounded, or null when the set is not eligible. */
export function calculateE1rm(
  { weightKg, reps }: Pick<TopSetInput, 'weightKg' | 'reps'>,
  exercise?: Pick<Exercise, 'isAssisted'>,
): number | null {
  if (exercise?.isAssisted || weightKg <= 0 || reps < 1 || reps > MAX_E1RM_REPS) return null;
  return (weightKg * (EPLEY_DIVISOR + reps)) / EPLEY_DIVISOR;
}

/** Records compare at the displayed 0.1 kg, so 80 × 5 ties with 70 × 10. */
export function roundE1rm(e1rm: number): number {
  return roundNumber(e1rm, E1RM_FRACTION_DIGITS);
}

/** Best first within one start, so that only a session's best set can be a PR. */
function compareSets(left: RankedSet, right: RankedSet): number {
  return (
    left.sessionStart - right.sessionStart ||
    roundE1rm(right.e1rm ?? 0) - roundE1rm(left.e1rm ?? 0) ||
    compareText(left.sessionId, right.sessionId) ||
    left.position - right.position
  );
}

/** Returns the sets whose e1RM beats every earlier one of the same exercise. */
export function findRecordSets<Candidate extends RankedSet>(
  topSets: readonly Candidate[],
): Set<Candidate> {
  const recordSets = new Set<Candidate>();
  for (const exerciseSets of groupByKey(topSets, (topSet) => topSet.exerciseId).values()) {
    let bestE1rm = 0;
    for (const topSet of exerciseSets.sort(compareSets)) {
      const e1rm = roundE1rm(topSet.e1rm ?? 0);
      if (e1rm <= bestE1rm) continue;
      bestE1rm = e1rm;
      recordSets.add(topSet);
    }
  }
  return recordSets;
}
