import { isMissingMuscles } from '@/domain/history/missingMuscles';
import { findLastReadyMuscle } from '@/domain/muscles/muscleStates';
import type { Briefing } from '@/models/coaching';
import { listMuscles } from '@/models/muscle';
import type { SessionOverview } from '@/models/session';
import type { TodaySnapshot } from '@/models/today';
import { capitalizeText, formatDuration, formatList, formatNumber } from '@/utils/format';

import { findCompletedSession, getCoachingScore, type RestDecision } from './decision';
import { formatDayPart, formatMuscleSubject } from './phrases';
import { describeScoreReason } from './scoreReason';
import { describeBedtime } from './timingAdvice';
import type { WakingDay } from './wakingDay';

function describeSessionRecovery(
  { muscles, now }: TodaySnapshot,
  session: SessionOverview,
): string {
  const slowestState = findLastReadyMuscle(listMuscles(session.muscles), muscles);
  if (!slowestState?.readyAt) return 'Food and sleep will do the rest.';
  const { muscle, recoveryPct, readyAt } = slowestState;
  return `${capitalizeText(formatMuscleSubject(muscle))} at ${recoveryPct}% and should be ready ${formatDayPart(readyAt, now)}.`;
}

function buildDoneBriefing(snapshot: TodaySnapshot, session: SessionOverview): Briefing {
  const { splitDays, plan } = snapshot;
  const dayName = splitDays.find((day) => day.id === session.splitDayId)?.name ?? 'Training';
  const repetition = plan.day?.id === session.splitDayId ? ' again' : '';
  const effort = session.rpe === null ? '' : ` at RPE ${session.rpe}`;
  const outlook = isMissingMuscles(session)
    ? ['Add its split day or muscles, so that your plan and recovery take it into account.']
    : [
        describeSessionRecovery(snapshot, session),
        ...(plan.day ? [`Next up is ${plan.day.name}${repetition}.`] : []),
      ];
  return {
    headline: `${capitalizeText(dayName)} done, now recover`,
    sentences: [
      `You put in ${formatDuration(session.durationMin)}${effort}, for a load of ${formatNumber(session.load)}.`,
      ...outlook,
    ],
  };
}

function buildLowScoreBriefing(
  snapshot: TodaySnapshot,
  cause: 'veryLowScore' | 'lowStreak',
  wakingDay: WakingDay,
): Briefing {
  const scores = [...snapshot.previousDays, snapshot.day].map((day) => `${day.readiness?.score}`);
  const finding =
    cause === 'lowStreak'
      ? `Your last three scores were all low (${formatList(scores)})`
      : `At ${getCoachingScore(snapshot)} you’re far below your normal`;
  const dayName = capitalizeText(snapshot.plan.day?.name ?? 'training');
  return {
    headline: cause === 'lowStreak' ? 'Time for a rest day' : 'Make today a recovery day',
    sentences: [
      describeScoreReason(snapshot),
      `${finding}, so rest or keep to gentle mobility.`,
      wakingDay.phase === 'beforeWake'
        ? `${dayName} can wait until you’ve recovered.`
        : `${dayName} can wait, and an early night will help.`,
    ],
  };
}

export function buildRestBriefing(
  snapshot: TodaySnapshot,
  decision: RestDecision,
  wakingDay: WakingDay,
): Briefing {
  const dayName = snapshot.plan.day?.name ?? 'your next session';
  switch (decision.kind) {
    case 'sick':
      return {
        headline: 'Rest until you feel better',
        sentences: [
          'You checked in as sick, so skip training whatever the score says.',
          'Sleep and fluids come first, and sick days stay out of your baseline.',
          `${capitalizeText(dayName)} will be waiting when you’re well.`,
        ],
      };
    case 'protectSleep':
      return {
        headline: 'Protect your sleep',
        sentences: [
          describeScoreReason(snapshot),
          `Readiness is ${getCoachingScore(snapshot)} and ${describeBedtime(wakingDay, snapshot.now)}, so wind down now.`,
          findCompletedSession(snapshot, wakingDay)
            ? `Today’s training is done, and next up is ${dayName}.`
            : `${capitalizeText(dayName)} can wait until you’ve slept.`,
        ],
      };
    case 'done':
      return buildDoneBriefing(snapshot, decision.session);
    case 'rest':
      return buildLowScoreBriefing(snapshot, decision.cause, wakingDay);
  }
}
