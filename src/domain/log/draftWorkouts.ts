import {
  areTypesCompatible,
  findMatchingWorkout,
  getWorkoutDurationMin,
  getWorkoutType,
} from '@/domain/training/workoutMatching';
import type { ActivityType } from '@/models/activity';
import type { HealthWorkout } from '@/models/health';
import type { DraftValues, SessionDraft } from '@/models/sessionDraft';
import type { SessionFormData } from '@/models/sessionForm';
import { findMaxBy } from '@/utils/collections';
import { parseNumericText, toNumericText } from '@/utils/numericText';

import { setDraftValues } from './draftChanges';
import { selectSport } from './draftSport';
import { LOGGING_DELAY_MS, resolveDraftStart } from './draftTime';

export function listCompatibleWorkouts(
  workouts: readonly HealthWorkout[],
  activityType: ActivityType,
): HealthWorkout[] {
  return workouts.filter((workout) => areTypesCompatible(activityType, getWorkoutType(workout)));
}

/** Returns the latest of `workouts` that ended recently enough to be the one being logged. */
export function findRecentWorkout(
  workouts: readonly HealthWorkout[],
  now: number,
): HealthWorkout | undefined {
  const recentWorkouts = workouts.filter((workout) => now - workout.end <= LOGGING_DELAY_MS);
  return findMaxBy(recentWorkouts, (workout) => workout.end);
}

/** Returns the values that the watch measured. */
export function getWorkoutValues(workout: HealthWorkout): Partial<DraftValues> {
  return {
    healthWorkoutId: workout.id,
    start: workout.start,
    durationMin: toNumericText(getWorkoutDurationMin(workout)),
    avgHr: toNumericText(workout.avgHr),
    energyKcal: toNumericText(workout.energyKcal),
  };
}

/** Takes the workout's times and sport, and its heart rate and energy where the draft has none. */
export function attachDraftWorkout(draft: SessionDraft, workout: HealthWorkout): SessionDraft {
  const detachedWorkoutIds = draft.detachedWorkoutIds.filter((id) => id !== workout.id);
  const isNewSport =
    workout.sport !== draft.sport && getWorkoutType(workout) === draft.activityType;
  return setDraftValues(
    { ...(isNewSport ? selectSport(draft, workout.sport) : draft), detachedWorkoutIds },
    {
      ...getWorkoutValues(workout),
      avgHr: draft.avgHr || toNumericText(workout.avgHr),
      energyKcal: draft.energyKcal || toNumericText(workout.energyKcal),
    },
  );
}

/** Removes the link, and the heart rate and energy that came from `workout`. */
export function detachDraftWorkout(draft: SessionDraft, workout: HealthWorkout): SessionDraft {
  const measured = getWorkoutValues(workout);
  return setDraftValues(
    { ...draft, detachedWorkoutIds: [...draft.detachedWorkoutIds, workout.id] },
    {
      healthWorkoutId: null,
      avgHr: draft.avgHr === measured.avgHr ? '' : draft.avgHr,
      energyKcal: draft.energyKcal === measured.energyKcal ? '' : draft.energyKcal,
    },
  );
}

function findOverlappingWorkout(
  draft: SessionDraft,
  { workouts, now }: SessionFormData,
): HealthWorkout | undefined {
  const session = {
    activityType: draft.activityType,
    start: resolveDraftStart(draft, now),
    durationMin: parseNumericText(draft.durationMin),
  };
  const candidates = workouts.filter(({ id }) => !draft.detachedWorkoutIds.includes(id));
  return findMatchingWorkout(session, candidates);
}

/** Returns the workout that saving links: the chosen one if compatible, else one that overlaps. */
export function findAttachedWorkout(
  draft: SessionDraft,
  data: SessionFormData,
): HealthWorkout | undefined {
  const isStoredLink = draft.healthWorkoutId === data.storedSession?.healthWorkoutId;
  const workouts = isStoredLink
    ? data.workouts
    : listCompatibleWorkouts(data.workouts, draft.activityType);
  const chosenWorkout = workouts.find(({ id }) => id === draft.healthWorkoutId);
  return chosenWorkout ?? (data.storedSession ? undefined : findOverlappingWorkout(draft, data));
}

/** Moving a new session away from a merely suggested workout also withdraws that suggestion. */
export function selectStart(
  draft: SessionDraft,
  start: number,
  data: SessionFormData,
): SessionDraft {
  const moved = setDraftValues(draft, { start });
  const workout = data.workouts.find(({ id }) => id === draft.healthWorkoutId);
  const isSuggested = draft.sessionId === null && !draft.explicitKeys.includes('healthWorkoutId');
  if (!workout || !isSuggested || findOverlappingWorkout(moved, data) === workout) return moved;
  return { ...detachDraftWorkout(moved, workout), detachedWorkoutIds: draft.detachedWorkoutIds };
}
