import { GOOD_SCORE } from '@/domain/readiness/score';
import type { Briefing } from '@/models/coaching';
import type { SleepSchedule } from '@/models/settings';
import type { TodaySnapshot } from '@/models/today';
import { capitalizeText } from '@/utils/format';

import { getCoachingScore, type TrainingDecision } from './decision';
import { describeLimit, describeLimitedEffort, getRestMuscleHeadline } from './muscleAdvice';
import { formatMuscleList } from './phrases';
import { listTrainableMuscles } from './readyMuscles';
import { describeScoreReason } from './scoreReason';
import { describeTiming } from './timingAdvice';
import { findOngoingBreakDays } from './trainingBreak';
import { getWakingDay, type WakingDay } from './wakingDay';

/** From this score the headline's wording changes; the decision does not. */
const PEAK_SCORE = 85;

function wasLowYesterday({ previousDays }: TodaySnapshot): boolean {
  return previousDays.at(-1)?.readiness?.band === 'low';
}

function wasSickYesterday({ previousDays }: TodaySnapshot): boolean {
  return previousDays.at(-1)?.checkIn?.isSick ?? false;
}

/** A check-in lasts one date, so an illness that continues is unknown until the next one. */
function describeRecentSickness({ day }: TodaySnapshot): string {
  return day.checkIn
    ? 'You were sick yesterday, so start gently and stop if you feel worse.'
    : 'You were sick yesterday, so check in first, and rest if you still are.';
}

function getPlannedHeadline(
  snapshot: TodaySnapshot,
  kind: 'push' | 'asPlanned',
  dayName: string,
): string {
  const score = getCoachingScore(snapshot);
  if (findOngoingBreakDays(snapshot) !== null || wasSickYesterday(snapshot)) {
    return `Ease back in with ${dayName}`;
  }
  if (kind === 'push') {
    return score >= PEAK_SCORE ? `In top shape for ${dayName}` : `A strong day for ${dayName}`;
  }
  if (wasLowYesterday(snapshot)) return `Back on track for ${dayName}`;
  return score >= GOOD_SCORE
    ? `A good day for ${dayName}`
    : `${capitalizeText(dayName)}, as planned`;
}

function getHeadline(
  snapshot: TodaySnapshot,
  decision: TrainingDecision,
  wakingDay: WakingDay,
): string {
  const dayName = decision.day?.name ?? 'training';
  switch (decision.kind) {
    case 'swap':
      return `Swap ${decision.plannedDay.name} for ${dayName}`;
    case 'restMuscle':
      return getRestMuscleHeadline(snapshot, decision.plannedDay);
    case 'lighter':
      if (wakingDay.phase === 'pastBedtime') return `Sleep first, or keep ${dayName} light`;
      return decision.cause === 'muscle' ? `Go easy on ${dayName}` : `Keep ${dayName} light`;
    default:
      return getPlannedHeadline(snapshot, decision.kind, dayName);
  }
}

function describePlannedEffort(
  snapshot: TodaySnapshot,
  { kind, maxRpe }: TrainingDecision,
): string {
  const breakDays = findOngoingBreakDays(snapshot);
  if (breakDays !== null) {
    return `After ${breakDays} days without lifting, start below your old weights and treat RPE ${maxRpe} as a ceiling.`;
  }
  const { limitingMuscle } = snapshot;
  const usualInstruction =
    kind === 'push' ? `work up to RPE ${maxRpe}` : `train as usual, up to RPE ${maxRpe}`;
  const instruction = wasSickYesterday(snapshot)
    ? `treat RPE ${maxRpe} as a ceiling`
    : usualInstruction;
  // No planned muscle is flagged here, but the day's exercises may use one that is.
  const flaggedMuscles = snapshot.day.checkIn?.flaggedMuscles ?? [];
  if (flaggedMuscles.length > 0) {
    return `${capitalizeText(instruction)}, but leave out anything that works your ${formatMuscleList(flaggedMuscles)}.`;
  }
  if (!limitingMuscle?.lastTrained) {
    return `${capitalizeText(instruction)}, and log it so that Tonus can follow your recovery.`;
  }
  const recovery =
    limitingMuscle.recoveryPct === 100 ? 'fully' : `at least ${limitingMuscle.recoveryPct}%`;
  return `Today’s muscles are ${recovery} recovered, so ${instruction}.`;
}

function describeLowScore(snapshot: TodaySnapshot): string {
  const score = getCoachingScore(snapshot);
  return wasLowYesterday(snapshot)
    ? `At ${score} this is your second low day running, so`
    : `One low score of ${score} is no reason to skip, but`;
}

/** Returns one sentence on what to train and how hard. */
function describeEffort(
  snapshot: TodaySnapshot,
  decision: TrainingDecision,
  wakingDay: WakingDay,
): string {
  const { now } = snapshot;
  const { maxRpe } = decision;
  switch (decision.kind) {
    case 'swap':
      return `${describeLimit(decision.limit, now)}, so do ${decision.day.name} instead, up to RPE ${maxRpe}.`;
    case 'restMuscle': {
      const muscles = listTrainableMuscles(snapshot);
      const alternative =
        muscles.length > 0
          ? `train ${formatMuscleList(muscles)} instead, up to RPE ${maxRpe}`
          : 'keep to easy cardio or mobility';
      return `${describeLimit(decision.limit, now)}, so ${alternative}.`;
    }
    case 'lighter':
      if (decision.cause === 'muscle') return describeLimitedEffort(snapshot, decision, wakingDay);
      if (decision.cause === 'bedtime') {
        return `Hard training this late costs sleep, so stop at RPE ${maxRpe}.`;
      }
      return `${describeLowScore(snapshot)} take some weight off and stop at RPE ${maxRpe}.`;
    default:
      return describePlannedEffort(snapshot, decision);
  }
}

export function buildTrainingBriefing(
  snapshot: TodaySnapshot,
  decision: TrainingDecision,
  schedule: SleepSchedule,
): Briefing {
  const wakingDay = getWakingDay(snapshot.now, schedule);
  const closingSentence = wasSickYesterday(snapshot)
    ? describeRecentSickness(snapshot)
    : describeTiming(snapshot, schedule);
  return {
    headline: getHeadline(snapshot, decision, wakingDay),
    sentences: [
      describeScoreReason(snapshot),
      describeEffort(snapshot, decision, wakingDay),
      ...(closingSentence ? [closingSentence] : []),
    ],
  };
}
