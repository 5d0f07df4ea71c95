import { isMainSession } from '@/domain/training/plan';
import { ESTIMATED_RPE } from '@/domain/training/sessionLoad';
import { isRestorativeType, type ActivityType } from '@/models/activity';
import type { SimulatedSession } from '@/models/coaching';
import { CORE_MUSCLES, createMuscleRoles, listMuscles, type MuscleRoles } from '@/models/muscle';
import { SESSION_LIMITS, type SessionTemplate } from '@/models/session';
import type { SplitDay } from '@/models/split';
import type { TodaySnapshot } from '@/models/today';
import { clampNumber } from '@/utils/math';

import { filterFlaggedMuscles, isTrainingDecision, type Decision } from './decision';
import { formatMuscleList, formatMuscleName } from './phrases';
import { CARDIO_MUSCLES } from './restorativeOptions';
import { DURATION_STEP_MIN, getUsualDuration, listSessionOptions } from './sessionOptions';

export function selectSplitDay(input: SimulatedSession, day: SplitDay | null): SimulatedSession {
  return { ...input, splitDayId: day?.id ?? null, muscles: createMuscleRoles(day?.muscles ?? []) };
}

/** The session stops counting as its split day once it has none of that day's muscles. */
export function selectMuscles(
  input: SimulatedSession,
  muscles: MuscleRoles,
  splitDays: readonly SplitDay[],
): SimulatedSession {
  const day = splitDays.find(({ id }) => id === input.splitDayId);
  const hasDayMuscle = day?.muscles.some((muscle) => muscles[muscle] !== undefined);
  return { ...input, muscles, splitDayId: hasDayMuscle ? input.splitDayId : null };
}

/** Starts from the advised session or, on a rest day, from the planned one. */
export function createInitialInput(snapshot: TodaySnapshot, decision: Decision): SimulatedSession {
  const [option] = listSessionOptions(snapshot, decision);
  if (isTrainingDecision(decision) && option?.activityType === 'strength') {
    const { activityType, splitDayId, durationMin, maxRpe, muscles } = option;
    return {
      activityType,
      splitDayId,
      durationMin,
      rpe: maxRpe,
      muscles: createMuscleRoles(muscles),
    };
  }
  const { day } = snapshot.plan;
  const durationMin = getUsualDuration(snapshot, day);
  return selectSplitDay(
    {
      activityType: 'strength',
      durationMin,
      rpe: ESTIMATED_RPE.strength,
      muscles: {},
      splitDayId: null,
    },
    day,
  );
}

/** Cardio and restorative types replace the lifting muscles; returning to lifting restores the plan. */
export function selectActivityType(
  input: SimulatedSession,
  activityType: ActivityType,
  plannedDay: SplitDay | null,
): SimulatedSession {
  if (activityType === input.activityType) return input;
  const typeDefaults = {
    ...input,
    activityType,
    rpe: ESTIMATED_RPE[activityType],
    splitDayId: null,
  };
  if (isRestorativeType(activityType)) return { ...typeDefaults, muscles: {} };
  if (activityType === 'cardio') {
    return { ...typeDefaults, muscles: createMuscleRoles([], CARDIO_MUSCLES) };
  }
  if (activityType === 'core') return { ...typeDefaults, muscles: createMuscleRoles(CORE_MUSCLES) };
  return usesSplitDays(input.activityType)
    ? { ...input, activityType }
    : selectSplitDay(typeDefaults, plannedDay);
}

export function usesSplitDays(activityType: ActivityType): boolean {
  return isMainSession({ activityType, splitDayId: null });
}

export function stepDuration(input: SimulatedSession, direction: 1 | -1): SimulatedSession {
  const durationMin = input.durationMin + direction * DURATION_STEP_MIN;
  return {
    ...input,
    durationMin: clampNumber(durationMin, DURATION_STEP_MIN, SESSION_LIMITS.durationMin.max),
  };
}

export function stepRpe(input: SimulatedSession, direction: 1 | -1): SimulatedSession {
  const { min, max } = SESSION_LIMITS.rpe;
  return { ...input, rpe: clampNumber(input.rpe + direction, min, max) };
}

/** Keeps the log form from filling in the day's last exercises, which may use a flagged muscle. */
export function createSimulationTemplate(
  snapshot: TodaySnapshot,
  input: SimulatedSession,
): SessionTemplate {
  return snapshot.day.checkIn?.flaggedMuscles.length ? { ...input, topSets: [] } : input;
}

/** Returns a note if the session goes against today's advice, otherwise null. */
export function describeConflict(
  snapshot: TodaySnapshot,
  decision: Decision,
  input: SimulatedSession,
): string | null {
  if (isRestorativeType(input.activityType)) return null;
  if (decision.kind === 'done') return 'You’ve trained today, so this counts as a second session.';
  if (!isTrainingDecision(decision)) return 'Today’s advice is to rest.';
  const flaggedMuscles = filterFlaggedMuscles(snapshot, listMuscles(input.muscles));
  if (flaggedMuscles.length > 0) {
    return `You marked your ${formatMuscleList(flaggedMuscles)} as sore or injured.`;
  }
  if (decision.kind === 'swap' || decision.kind === 'restMuscle') {
    const muscle = decision.limit.recoveringMuscle?.muscle;
    if (muscle && input.muscles[muscle] === 'primary') {
      return `Today’s advice is to rest your ${formatMuscleName(muscle)}.`;
    }
  }
  return input.rpe > decision.maxRpe
    ? `That’s above today’s limit of RPE ${decision.maxRpe}.`
    : null;
}
