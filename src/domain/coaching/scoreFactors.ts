import { RATING_LABELS, type CheckInInput } from '@/models/checkIn';
import type { ComponentKey, Modifier, Readiness, SignalReading } from '@/models/readiness';
import type { TodaySnapshot } from '@/models/today';
import { formatDuration, formatNumber } from '@/utils/format';

import { findEndedBreakDays } from './trainingBreak';

/** A signal that moves the score by less than this is described as usual. */
export const NOTABLE_POINTS = 3;

/** One input of the score, as a clause in the user's own numbers. */
export interface ScoreFactor {
  key: ComponentKey;
  points: number;
  clause: string;
}

/** Each wording says whether the change is good, since a low heart rate is and a low HRV is not. */
const SIGNAL_WORDING = {
  hrv: { unit: 'ms', positive: 'up', negative: 'down', neutral: 'near your usual' },
  rhr: { unit: 'bpm', positive: 'low', negative: 'raised', neutral: 'steady' },
} as const;

function describeReading(
  subject: string,
  key: keyof typeof SIGNAL_WORDING,
  { value, baseline }: SignalReading,
  points: number,
): string | null {
  if (value === null || !baseline) return null;
  const { unit, positive, negative, neutral } = SIGNAL_WORDING[key];
  if (Math.abs(points) < NOTABLE_POINTS) {
    return `${subject} ${neutral} at ${formatNumber(value)} ${unit}`;
  }
  // A steady signal can move the score by less than one whole unit.
  const digits = Math.round(value) === Math.round(baseline.mean) ? 1 : 0;
  return `${subject} ${points > 0 ? positive : negative} at ${formatNumber(value, digits)} ${unit} (usual ${formatNumber(baseline.mean, digits)})`;
}

function describeSleep(sleepMin: number | null, points: number): string | null {
  if (sleepMin === null) return null;
  if (sleepMin === 0) return 'you had no sleep';
  if (points >= NOTABLE_POINTS) return `you slept a full ${formatDuration(sleepMin)}`;
  return `you slept ${points <= -NOTABLE_POINTS ? 'only ' : ''}${formatDuration(sleepMin)}`;
}

function describeLoad(snapshot: TodaySnapshot, points: number): string | null {
  const { acwr } = snapshot.day.load;
  if (acwr === null || points === 0) return null;
  const ratio = formatNumber(acwr, 1);
  const breakDays = findEndedBreakDays(snapshot);
  return breakDays === null
    ? `your last 7 days held ${ratio} times your usual load`
    : `your return to training after ${breakDays} days off has lifted your load to ${ratio} times its recent average`;
}

function describeModifier({ key, points }: Modifier, checkIn: CheckInInput): string {
  if (key === 'soreness') return 'you’re very sore';
  if (key === 'stress') return `your stress is ${points > 0 ? 'low' : 'high'}`;
  return `you feel ${RATING_LABELS.feel[checkIn.feel - 1]?.toLowerCase()}`;
}

/** Lists the inputs that have a value to quote, by descending effect on the score. */
export function listScoreFactors(snapshot: TodaySnapshot, readiness: Readiness): ScoreFactor[] {
  const { hrv, rhr, yesterdayRhr, sleep, checkIn } = snapshot.day;
  const { components, activeModifiers } = readiness;
  const rhrSubject =
    rhr.value === null ? 'yesterday’s resting heart rate was' : 'resting heart rate is';
  const clauses = [
    ['hrv', describeReading('HRV is', 'hrv', hrv, components.hrv)],
    ['sleep', describeSleep(sleep.value, components.sleep)],
    [
      'rhr',
      describeReading(
        rhrSubject,
        'rhr',
        { ...rhr, value: rhr.value ?? yesterdayRhr },
        components.rhr,
      ),
    ],
    ['load', describeLoad(snapshot, components.load)],
  ] as const;

  const factors: ScoreFactor[] = clauses.flatMap(([key, clause]) =>
    clause === null ? [] : { key, points: components[key], clause },
  );
  if (checkIn) {
    for (const modifier of activeModifiers) {
      factors.push({
        key: 'modifiers',
        points: modifier.points,
        clause: describeModifier(modifier, checkIn),
      });
    }
  }
  return factors.sort((left, right) => Math.abs(right.points) - Math.abs(left.points));
}
