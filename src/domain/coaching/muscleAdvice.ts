import { getBand } from '@/domain/readiness/score';
import type { MuscleState } from '@/models/muscle';
import type { SplitDay } from '@/models/split';
import type { TodaySnapshot } from '@/models/today';
import { capitalizeText, formatList } from '@/utils/format';

import { getCoachingScore, type MuscleLimit } from './decision';
import { formatDayPart, formatMuscleList, formatMuscleSubject } from './phrases';
import { listMusclesToRest } from './readyMuscles';
import { LATE_WINDOW_MS, type WakingDay } from './wakingDay';

const MAX_HEADLINE_MUSCLE_COUNT = 2;

export function getRestMuscleHeadline(snapshot: TodaySnapshot, plannedDay: SplitDay): string {
  const muscles = listMusclesToRest(snapshot);
  return muscles.length > MAX_HEADLINE_MUSCLE_COUNT
    ? `Leave ${plannedDay.name} for another day`
    : `Rest your ${formatMuscleList(muscles)} today`;
}

function describeRecovery({ muscle, recoveryPct }: MuscleState): string {
  return `${formatMuscleSubject(muscle)} ${recoveryPct}% recovered`;
}

/** Returns the capitalised clause that opens the sentence on what to train. */
export function describeLimit(
  { flaggedMuscles, recoveringMuscle }: MuscleLimit,
  now: number,
): string {
  const clauses = recoveringMuscle ? [describeRecovery(recoveringMuscle)] : [];
  if (flaggedMuscles.length > 0) {
    clauses.push(`you marked your ${formatMuscleList(flaggedMuscles)} as sore or injured`);
  }
  const readyAt = flaggedMuscles.length === 0 && recoveringMuscle?.readyAt;
  const readyTime = readyAt ? ` (ready ${formatDayPart(readyAt, now)})` : '';
  return `${capitalizeText(formatList(clauses))}${readyTime}`;
}

/** Returns one sentence on training the planned day lightly because of `limit`. */
export function describeLimitedEffort(
  snapshot: TodaySnapshot,
  { limit, maxRpe }: { limit: MuscleLimit; maxRpe: number },
  { bedAt }: WakingDay,
): string {
  const reason = describeLimit(limit, snapshot.now);
  if (limit.flaggedMuscles.length > 0) {
    return `${reason}, so train around that and stop at RPE ${maxRpe}.`;
  }
  // The forecast's best hour may come after the decision has changed to a full session.
  const readyAt = limit.recoveringMuscle?.readyAt ?? Infinity;
  const isLimitTemporary =
    readyAt < bedAt - LATE_WINDOW_MS && getBand(getCoachingScore(snapshot)) !== 'low';
  return `${reason}, so ${isLimitTemporary ? 'until then ' : ''}take some weight off and stop at RPE ${maxRpe}.`;
}
