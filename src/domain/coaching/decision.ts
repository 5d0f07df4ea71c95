import { RECOVERY_THRESHOLDS } from '@/domain/muscles/fatigue';
import { getBand, NORMAL_SCORE } from '@/domain/readiness/score';
import { isMainSession } from '@/domain/training/plan';
import type { Muscle, MuscleState } from '@/models/muscle';
import type { SessionOverview } from '@/models/session';
import type { SleepSchedule } from '@/models/settings';
import type { SplitDay } from '@/models/split';
import type { TodaySnapshot } from '@/models/today';
import { findMaxBy } from '@/utils/collections';

import { getWakingDay, isNearBedtime, listCurrentSessions, type WakingDay } from './wakingDay';

// The thresholds and effort limits are the app's own estimates.
/** One low day is common and only lightens the session; a score below this calls for rest. */
export const REST_BELOW_SCORE = 25;
const SWAP_BELOW_RECOVERY_PCT = 60;
export const MAX_RPE = { lighter: 6, asPlanned: 8, push: 9 } as const;

/** What limits the planned day. At least one of the two fields has a value. */
export interface MuscleLimit {
  /** The planned muscles that the check-in marks as sore or injured. */
  flaggedMuscles: Muscle[];
  /** The limiting muscle, unless it is ready or flagged. */
  recoveringMuscle: MuscleState | null;
}

export type RestDecision =
  | { kind: 'sick' }
  | { kind: 'protectSleep' }
  | { kind: 'done'; session: SessionOverview }
  | { kind: 'rest'; cause: 'veryLowScore' | 'lowStreak' };

/** `day` is the split day to train; it is null without a split. */
export type TrainingDecision = { maxRpe: number } & (
  | { kind: 'swap'; day: SplitDay; plannedDay: SplitDay; limit: MuscleLimit }
  | { kind: 'restMuscle'; day: null; plannedDay: SplitDay; limit: MuscleLimit }
  | { kind: 'lighter'; day: SplitDay | null; cause: 'muscle'; limit: MuscleLimit }
  | { kind: 'lighter'; day: SplitDay | null; cause: 'lowScore' | 'bedtime' }
  | { kind: 'push' | 'asPlanned'; day: SplitDay | null }
);

export type Decision = RestDecision | TrainingDecision;

export function isTrainingDecision(decision: Decision): decision is TrainingDecision {
  return 'maxRpe' in decision;
}

/** A date without a score is coached as a normal day. */
export function getCoachingScore(snapshot: TodaySnapshot): number {
  return snapshot.day.readiness?.score ?? NORMAL_SCORE;
}

export function isMuscleFlagged(snapshot: TodaySnapshot, muscle: Muscle): boolean {
  return snapshot.day.checkIn?.flaggedMuscles.includes(muscle) ?? false;
}

export function filterFlaggedMuscles(
  snapshot: TodaySnapshot,
  muscles: readonly Muscle[],
): Muscle[] {
  return muscles.filter((muscle) => isMuscleFlagged(snapshot, muscle));
}

/** Whether the muscle is ready and not flagged. */
export function isMuscleAvailable(snapshot: TodaySnapshot, muscle: Muscle): boolean {
  return (
    snapshot.muscles[muscle].recoveryPct >= RECOVERY_THRESHOLDS.ready &&
    !isMuscleFlagged(snapshot, muscle)
  );
}

/** Returns the first day after the planned one, cyclically, whose muscles are all available. */
export function findAlternativeDay(snapshot: TodaySnapshot): SplitDay | undefined {
  const { splitDays, plan } = snapshot;
  const plannedIndex = splitDays.findIndex((day) => day.id === plan.day?.id);
  return [...splitDays.slice(plannedIndex + 1), ...splitDays.slice(0, plannedIndex)].find((day) =>
    day.muscles.every((muscle) => isMuscleAvailable(snapshot, muscle)),
  );
}

export function shouldProtectSleep(snapshot: TodaySnapshot, wakingDay: WakingDay): boolean {
  return isNearBedtime(wakingDay) && snapshot.day.readiness?.band === 'low';
}

/** Returns the session with the highest load among those that count as the day's training. */
export function findCompletedSession(
  snapshot: TodaySnapshot,
  wakingDay: WakingDay,
): SessionOverview | undefined {
  return findMaxBy(
    listCurrentSessions(snapshot, wakingDay).filter(isMainSession),
    (session) => session.load,
  );
}

function decideRest(snapshot: TodaySnapshot, wakingDay: WakingDay): RestDecision | null {
  if (snapshot.day.checkIn?.isSick) return { kind: 'sick' };
  if (shouldProtectSleep(snapshot, wakingDay)) return { kind: 'protectSleep' };
  const session = findCompletedSession(snapshot, wakingDay);
  if (session) return { kind: 'done', session };
  if (getCoachingScore(snapshot) < REST_BELOW_SCORE) return { kind: 'rest', cause: 'veryLowScore' };
  if ([...snapshot.previousDays, snapshot.day].every((day) => day.readiness?.band === 'low')) {
    return { kind: 'rest', cause: 'lowStreak' };
  }
  return null;
}

/** Returns null when every planned muscle is available. */
function findMuscleLimit(snapshot: TodaySnapshot): MuscleLimit | null {
  const { plan, limitingMuscle } = snapshot;
  const flaggedMuscles = filterFlaggedMuscles(snapshot, plan.day?.muscles ?? []);
  const isRecovering =
    limitingMuscle !== null &&
    limitingMuscle.recoveryPct < RECOVERY_THRESHOLDS.ready &&
    !flaggedMuscles.includes(limitingMuscle.muscle);
  if (!isRecovering && flaggedMuscles.length === 0) return null;
  return { flaggedMuscles, recoveringMuscle: isRecovering ? limitingMuscle : null };
}

/** Decides by score and time alone, as if every muscle were available. */
function decideEffort(snapshot: TodaySnapshot, wakingDay: WakingDay): TrainingDecision {
  const { day } = snapshot.plan;
  const band = getBand(getCoachingScore(snapshot));
  if (band === 'low') return { kind: 'lighter', cause: 'lowScore', day, maxRpe: MAX_RPE.lighter };
  // The forecast reads "Keep it light" in this window, and the briefing must agree.
  if (isNearBedtime(wakingDay)) {
    return { kind: 'lighter', cause: 'bedtime', day, maxRpe: MAX_RPE.lighter };
  }
  const kind = band === 'high' ? 'push' : 'asPlanned';
  return { kind, day, maxRpe: MAX_RPE[kind] };
}

function decideTraining(snapshot: TodaySnapshot, wakingDay: WakingDay): TrainingDecision {
  const effortDecision = decideEffort(snapshot, wakingDay);
  const plannedDay = snapshot.plan.day;
  const limit = findMuscleLimit(snapshot);
  if (!plannedDay || !limit || !snapshot.limitingMuscle) return effortDecision;

  const { maxRpe } = effortDecision;
  const { recoveryPct } = snapshot.limitingMuscle;
  const flaggedCount = limit.flaggedMuscles.length;
  const alternativeDay = findAlternativeDay(snapshot);
  if (alternativeDay && (flaggedCount > 0 || recoveryPct < SWAP_BELOW_RECOVERY_PCT)) {
    return { kind: 'swap', day: alternativeDay, plannedDay, limit, maxRpe };
  }

  const isFullyFlagged = flaggedCount === plannedDay.muscles.length;
  if (isFullyFlagged || recoveryPct < RECOVERY_THRESHOLDS.recovering) {
    return { kind: 'restMuscle', day: null, plannedDay, limit, maxRpe };
  }
  return { kind: 'lighter', cause: 'muscle', day: plannedDay, limit, maxRpe: MAX_RPE.lighter };
}

/** Returns the one decision that the briefing, plan card, forecast and guidance all show. */
export function decideToday(snapshot: TodaySnapshot, schedule: SleepSchedule): Decision {
  const wakingDay = getWakingDay(snapshot.now, schedule);
  return decideRest(snapshot, wakingDay) ?? decideTraining(snapshot, wakingDay);
}
