import type { SessionOption } from '@/models/coaching';
import type { Muscle } from '@/models/muscle';
import type { SplitDay } from '@/models/split';
import type { TodaySnapshot } from '@/models/today';
import { findLowerMedian } from '@/utils/math';

import {
  filterFlaggedMuscles,
  findAlternativeDay,
  isMuscleFlagged,
  isTrainingDecision,
  MAX_RPE,
  type Decision,
  type TrainingDecision,
} from './decision';
import { formatMuscleList } from './phrases';
import { listTrainableMuscles } from './readyMuscles';
import { MOBILITY_OPTION, REST_OPTIONS, selectCardioOption } from './restorativeOptions';

const MAX_OPTION_COUNT = 3;
const DEFAULT_DURATION_MIN = 60;
export const DURATION_STEP_MIN = 5;
/** A lighter or improvised session is shorter than a usual one (estimate). */
const SHORT_SESSION_SHARE = 0.75;

/** Returns `share` of the median duration of the day's sessions, or of all strength sessions. */
export function getUsualDuration(
  { sessions }: TodaySnapshot,
  day: SplitDay | null,
  share = 1,
): number {
  const durations = sessions
    .filter((session) =>
      day ? session.splitDayId === day.id : session.activityType === 'strength',
    )
    .map((session) => session.durationMin);
  const usualMin = durations.length > 0 ? findLowerMedian(durations) : DEFAULT_DURATION_MIN;
  return Math.max(1, Math.round((usualMin * share) / DURATION_STEP_MIN)) * DURATION_STEP_MIN;
}

function createDayOption(
  snapshot: TodaySnapshot,
  { maxRpe }: TrainingDecision,
  day: SplitDay,
  reason: string,
): SessionOption {
  return {
    title: day.name,
    reason,
    activityType: 'strength',
    sport: null,
    splitDayId: day.id,
    muscles: day.muscles.filter((muscle) => !isMuscleFlagged(snapshot, muscle)),
    durationMin: getUsualDuration(
      snapshot,
      day,
      maxRpe === MAX_RPE.lighter ? SHORT_SESSION_SHARE : 1,
    ),
    maxRpe,
  };
}

function createReadyMusclesOption(
  snapshot: TodaySnapshot,
  { maxRpe }: TrainingDecision,
  excludedMuscles: readonly Muscle[],
): SessionOption | undefined {
  const muscles = listTrainableMuscles(snapshot, excludedMuscles);
  if (muscles.length === 0) return undefined;
  return {
    title: 'Ready muscles',
    reason: 'A shorter session from the parts of your split that have recovered.',
    activityType: 'strength',
    sport: null,
    splitDayId: null,
    muscles,
    durationMin: getUsualDuration(snapshot, null, SHORT_SESSION_SHARE),
    maxRpe,
  };
}

function describeDayReason(
  snapshot: TodaySnapshot,
  decision: TrainingDecision,
  day: SplitDay,
): string {
  if (decision.kind === 'swap') {
    return `All of it is ready, and ${decision.plannedDay.name} gets more time.`;
  }
  const flaggedMuscles = filterFlaggedMuscles(snapshot, day.muscles);
  if (flaggedMuscles.length > 0) {
    return `Your planned day, without ${formatMuscleList(flaggedMuscles)}.`;
  }
  return decision.kind === 'lighter'
    ? 'Your planned day, shorter and lighter.'
    : 'Your planned day, and all of it is ready.';
}

function listTrainingOptions(snapshot: TodaySnapshot, decision: TrainingDecision): SessionOption[] {
  const { day } = decision;
  const alternativeDay = findAlternativeDay(snapshot);
  // After a swap the planned day is promised more time, so its ready muscles are excluded too.
  const dayMuscles = day ? [...day.muscles, ...(snapshot.plan.day?.muscles ?? [])] : [];
  const options = [
    day && createDayOption(snapshot, decision, day, describeDayReason(snapshot, decision, day)),
    alternativeDay && alternativeDay.id !== day?.id
      ? createDayOption(
          snapshot,
          decision,
          alternativeDay,
          'Fully ready, if you’d rather change the order.',
        )
      : createReadyMusclesOption(snapshot, decision, dayMuscles),
    selectCardioOption(snapshot),
    MOBILITY_OPTION,
  ];
  return options.flatMap((option) => option ?? []).slice(0, MAX_OPTION_COUNT);
}

/** Returns two or three options. On a training day the first is the briefing's advice. */
export function listSessionOptions(
  snapshot: TodaySnapshot,
  decision: Decision,
): readonly SessionOption[] {
  return isTrainingDecision(decision)
    ? listTrainingOptions(snapshot, decision)
    : REST_OPTIONS[decision.kind];
}
