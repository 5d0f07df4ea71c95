import { getWorkoutType } from '@/domain/training/workoutMatching';
import type { ActivityType } from '@/models/activity';
import { createMuscleRoles, hasMuscles } from '@/models/muscle';
import type { SessionWithSets } from '@/models/session';
import type { DraftValues, SessionDraft } from '@/models/sessionDraft';
import type { SessionFormData } from '@/models/sessionForm';
import type { WeightUnit } from '@/models/settings';
import { toNumericText } from '@/utils/numericText';

import { setDraftValues, suggestDraftValues } from './draftChanges';
import { toDraftExercises } from './draftSets';
import { getSportMuscles } from './draftSport';
import { findRecentWorkout, getWorkoutValues, listCompatibleWorkouts } from './draftWorkouts';
import { getFormSections } from './formSections';

/** Typical lengths, used until the user has logged a session of the type. */
const DEFAULT_DURATIONS_MIN: Record<ActivityType, number> = {
  strength: 60,
  functional: 45,
  core: 20,
  cardio: 30,
  hybrid: 45,
  mobility: 20,
  cooldown: 10,
};

export function createEmptyValues(activityType: ActivityType): DraftValues {
  return {
    activityType,
    name: '',
    sport: null,
    start: null,
    durationMin: toNumericText(DEFAULT_DURATIONS_MIN[activityType]),
    rpe: null,
    feel: null,
    notes: '',
    muscles: {},
    patterns: [],
    equipment: [],
    avgHr: '',
    energyKcal: '',
    healthWorkoutId: null,
    splitDayId: null,
    exercises: [],
  };
}

/** Returns what is the same when `session` is done again. */
export function getRepeatedValues(
  { sport, durationMin, rpe, muscles, patterns, equipment, topSets }: SessionWithSets,
  unit: WeightUnit,
): Partial<DraftValues> {
  const exercises = toDraftExercises(topSets, unit);
  return {
    sport,
    durationMin: toNumericText(durationMin),
    rpe,
    muscles,
    patterns,
    equipment,
    exercises,
  };
}

function findLastDaySession(
  data: SessionFormData,
  splitDayId: string | null,
): SessionWithSets | undefined {
  return data.lastDaySessions.find((session) => session.splitDayId === splitDayId);
}

/** Returns the type with which the user last trained `splitDayId`. */
export function getDayType(data: SessionFormData, splitDayId: string | null): ActivityType {
  const activityType = findLastDaySession(data, splitDayId)?.activityType ?? 'strength';
  return getFormSections(activityType, null).hasSplitDay ? activityType : 'strength';
}

/** Sets come only from the split day's own last session, never from an unrelated one. */
function getHistoryValues(
  data: SessionFormData,
  activityType: ActivityType,
  splitDayId: string | null,
): Partial<DraftValues> {
  const day = data.splitDays.find(({ id }) => id === splitDayId);
  const dayMuscles = day && createMuscleRoles(day.muscles);
  const lastDaySession = findLastDaySession(data, splitDayId);
  if (lastDaySession) {
    return {
      ...getRepeatedValues(lastDaySession, data.unit),
      ...(!hasMuscles(lastDaySession.muscles) && { muscles: dayMuscles ?? {} }),
      ...(lastDaySession.activityType !== activityType && { sport: null }),
    };
  }
  const lastOfType = data.recentSessions.find((session) => session.activityType === activityType);
  const sport = lastOfType?.sport ?? null;
  return {
    sport,
    muscles: dayMuscles ?? getSportMuscles(sport),
    ...(lastOfType && { durationMin: toNumericText(lastOfType.durationMin) }),
  };
}

function getRecentWorkoutValues(draft: SessionDraft, data: SessionFormData): Partial<DraftValues> {
  // The user has said when the session was, or which workout it is.
  if (draft.explicitKeys.some((key) => key === 'start' || key === 'healthWorkoutId')) return {};
  const workouts = listCompatibleWorkouts(data.workouts, draft.activityType);
  const workout = findRecentWorkout(workouts, data.now);
  if (!workout) return {};
  const isSameType = getWorkoutType(workout) === draft.activityType;
  return {
    ...getWorkoutValues(workout),
    ...(isSameType && { sport: workout.sport }),
    ...(isSameType &&
      draft.activityType === 'cardio' && { muscles: getSportMuscles(workout.sport) }),
  };
}

/** Fills a new session's values that are not explicit from the plan, history and a recent workout. */
export function applySuggestions(draft: SessionDraft, data: SessionFormData): SessionDraft {
  if (draft.sessionId !== null) return draft;
  const { activityType } = draft;
  const plannedDayId =
    activityType === getDayType(data, data.plannedDayId) ? data.plannedDayId : null;
  const selectedDayId = draft.explicitKeys.includes('splitDayId') ? draft.splitDayId : plannedDayId;
  const splitDayId = getFormSections(activityType, null).hasSplitDay ? selectedDayId : null;
  return suggestDraftValues(draft, {
    ...createEmptyValues(activityType),
    splitDayId,
    ...getHistoryValues(data, activityType, splitDayId),
    ...getRecentWorkoutValues(draft, data),
  });
}

/** Values that the new type does not show stay in the draft, so switching back restores them. */
export function selectActivityType(
  draft: SessionDraft,
  activityType: ActivityType,
  data: SessionFormData,
): SessionDraft {
  if (activityType === draft.activityType) return draft;
  const explicitKeys = draft.explicitKeys.filter((key) => key !== 'sport');
  const sport = data.storedSession?.activityType === activityType ? data.storedSession.sport : null;
  return applySuggestions({ ...draft, activityType, sport, explicitKeys }, data);
}

export function selectSplitDay(
  draft: SessionDraft,
  splitDayId: string | null,
  data: SessionFormData,
): SessionDraft {
  const changed = setDraftValues(draft, { splitDayId });
  if (draft.sessionId === null) return applySuggestions(changed, data);
  // An imported workout has no details, so its day supplies the muscles.
  const day = data.splitDays.find(({ id }) => id === splitDayId);
  const needsMuscles = day && !hasMuscles(draft.muscles);
  return needsMuscles ? { ...changed, muscles: createMuscleRoles(day.muscles) } : changed;
}
