import { getCustomName } from '@/domain/training/sessionName';
import { getWorkoutType } from '@/domain/training/workoutMatching';
import type { ActivityType } from '@/models/activity';
import type { SessionTemplate, SessionWithSets } from '@/models/session';
import type { DraftValues, SessionDraft } from '@/models/sessionDraft';
import type { SessionFormData } from '@/models/sessionForm';
import type { WeightUnit } from '@/models/settings';
import { toNumericText } from '@/utils/numericText';

import { setDraftValues } from './draftChanges';
import { convertDraftUnit, toDraftExercises } from './draftSets';
import { findRecentWorkout } from './draftWorkouts';
import { applySuggestions, createEmptyValues, getDayType, getRepeatedValues } from './suggestions';

function createEmptyDraft(activityType: ActivityType, unit: WeightUnit): SessionDraft {
  return {
    ...createEmptyValues(activityType),
    sessionId: null,
    unit,
    explicitKeys: [],
    detachedWorkoutIds: [],
    changedAt: null,
  };
}

function createEditDraft(session: SessionWithSets, data: SessionFormData): SessionDraft {
  return {
    ...createEmptyDraft(session.activityType, data.unit),
    ...getRepeatedValues(session, data.unit),
    sessionId: session.id,
    name: getCustomName(session, data.splitDays),
    start: session.start,
    feel: session.feel,
    notes: session.notes,
    avgHr: toNumericText(session.avgHr),
    energyKcal: toNumericText(session.energyKcal),
    healthWorkoutId: session.healthWorkoutId,
    splitDayId: session.splitDayId,
  };
}

function getTemplateValues(template: SessionTemplate, unit: WeightUnit): Partial<DraftValues> {
  const { durationMin, avgHr, energyKcal, topSets, ...sameValues } = template;
  const values: Partial<DraftValues> = {
    ...sameValues,
    durationMin: durationMin === undefined ? undefined : toNumericText(durationMin),
    avgHr: avgHr ? toNumericText(avgHr) : undefined,
    energyKcal: energyKcal ? toNumericText(energyKcal) : undefined,
    exercises: topSets && toDraftExercises(topSets, unit),
    // A template that names muscles but no day is not the planned day, so takes none of its sets.
    splitDayId: template.splitDayId ?? (template.muscles ? null : template.splitDayId),
  };
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}

/** The planned day comes first, because a walk that just ended must not displace it. */
function getInitialType(data: SessionFormData, template: SessionTemplate): ActivityType {
  if (template.activityType) return template.activityType;
  const splitDayId = template.splitDayId ?? data.plannedDayId;
  const workout = findRecentWorkout(data.workouts, data.now);
  const isUnplanned = splitDayId === null && !template.muscles;
  return isUnplanned && workout ? getWorkoutType(workout) : getDayType(data, splitDayId);
}

/** Returns the form's first state: the stored session, or suggestions overridden by `template`. */
export function createDraft(data: SessionFormData, template: SessionTemplate = {}): SessionDraft {
  if (data.storedSession) return createEditDraft(data.storedSession, data);
  const emptyDraft = createEmptyDraft(getInitialType(data, template), data.unit);
  return applySuggestions(setDraftValues(emptyDraft, getTemplateValues(template, data.unit)), data);
}

/** Returns `storedDraft` if it belongs to this form and is newer than the session that it edits. */
export function restoreDraft(
  storedDraft: SessionDraft | null,
  { storedSession, unit }: SessionFormData,
): SessionDraft | null {
  if (storedDraft?.sessionId !== (storedSession?.id ?? null)) return null;
  const isOutdated = storedSession && storedSession.updatedAt > (storedDraft.changedAt ?? 0);
  return isOutdated ? null : convertDraftUnit(storedDraft, unit);
}

/** Copies `session` into `draft`. An attached workout keeps its measured duration. */
export function repeatSession(
  draft: SessionDraft,
  session: SessionWithSets,
  data: SessionFormData,
): SessionDraft {
  const { activityType } = session;
  const retypedDraft = applySuggestions({ ...draft, activityType }, data);
  return setDraftValues(retypedDraft, {
    ...getRepeatedValues(session, data.unit),
    ...(retypedDraft.healthWorkoutId !== null && { durationMin: retypedDraft.durationMin }),
    name: getCustomName(session, data.splitDays),
    // An imported history has no split days, so repeating it still fulfils the planned day.
    splitDayId: session.splitDayId ?? retypedDraft.splitDayId,
  });
}

/** Returns the recent sessions, those of the draft's day and then its type first. */
export function listRepeatableSessions(
  { activityType, splitDayId }: Pick<SessionDraft, 'activityType' | 'splitDayId'>,
  { recentSessions }: SessionFormData,
): SessionWithSets[] {
  const sameType = recentSessions.filter((session) => session.activityType === activityType);
  const sameDay = sameType.filter((session) => session.splitDayId === splitDayId);
  return [...new Set([...sameDay, ...sameType, ...recentSessions])];
}
