import type { z } from 'zod';

import { calculateSessionLoad } from '@/domain/training/sessionLoad';
import { getDefaultSessionName } from '@/domain/training/sessionName';
import { createSessionInputSchema, type Session, type SessionInput } from '@/models/session';
import type { SessionDraft } from '@/models/sessionDraft';
import type { SessionFormData } from '@/models/sessionForm';
import { parseNumericText } from '@/utils/numericText';

import { parseDraftSet } from './draftSets';
import { resolveDraftStart } from './draftTime';
import { findAttachedWorkout } from './draftWorkouts';
import { getFormSections } from './formSections';
import { getFieldId, isSetField, listNumericFields } from './numericFields';

/** Messages by field id, in screen order. */
export type DraftErrors = ReadonlyMap<string, string>;

const LOAD_FIELD_IDS = ['durationMin', 'avgHr', 'energyKcal'];

function parseOptionalNumber(text: string): number | null {
  return text === '' ? null : parseNumericText(text);
}

/** Returns what the form shows as a session input, which may be invalid. */
export function toSessionInput(draft: SessionDraft, data: SessionFormData): SessionInput {
  const { activityType, sport } = draft;
  const { hasExercises, hasHeartRate, hasSplitDay } = getFormSections(
    activityType,
    data.storedSession,
  );
  const isDayValid = hasSplitDay && data.splitDays.some(({ id }) => id === draft.splitDayId);
  const splitDayId = isDayValid ? draft.splitDayId : null;
  const topSets = draft.exercises.flatMap(({ name, sets }) =>
    sets.map((draftSet) => ({ exercise: name, ...parseDraftSet(draftSet, draft.unit) })),
  );
  return {
    activityType,
    name:
      draft.name.trim() ||
      getDefaultSessionName({ activityType, sport, splitDayId }, data.splitDays),
    sport,
    start: resolveDraftStart(draft, data.now),
    durationMin: parseNumericText(draft.durationMin),
    rpe: draft.rpe,
    feel: draft.feel,
    notes: draft.notes,
    muscles: draft.muscles,
    patterns: hasExercises ? draft.patterns : [],
    equipment: hasExercises ? draft.equipment : [],
    avgHr: hasHeartRate ? parseOptionalNumber(draft.avgHr) : null,
    energyKcal: hasHeartRate ? parseOptionalNumber(draft.energyKcal) : null,
    healthWorkoutId: findAttachedWorkout(draft, data)?.id ?? null,
    detachedWorkoutIds: draft.detachedWorkoutIds,
    splitDayId,
    topSets: hasExercises ? topSets : [],
  };
}

/** Validates the draft with the service's schema and assigns each message to its field. */
export function validateDraft(draft: SessionDraft, data: SessionFormData): DraftErrors {
  const now = Math.max(data.now, draft.changedAt ?? data.now);
  const result = createSessionInputSchema(now).safeParse(toSessionInput(draft, data));
  if (result.success) return new Map();

  const fields = listNumericFields(draft, getFormSections(draft.activityType, data.storedSession));
  const weightFields = fields.filter(isSetField).filter(({ key }) => key === 'weight');
  function getIssueFieldId({ path: [key, topSetIndex, setKey] }: z.core.$ZodIssue): string {
    const weightField = key === 'topSets' ? weightFields[Number(topSetIndex)] : undefined;
    if (!weightField) return String(key);
    const isOtherKey = setKey === 'reps' || setKey === 'setCount';
    return getFieldId(isOtherKey ? { ...weightField, key: setKey } : weightField);
  }

  const fieldIds = ['start', ...fields.map(getFieldId), 'muscles', 'name', 'notes'];
  return new Map(
    result.error.issues
      .map((issue) => [getIssueFieldId(issue), issue.message] as const)
      .sort(([leftId], [rightId]) => fieldIds.indexOf(leftId) - fieldIds.indexOf(rightId)),
  );
}

/** Returns the load that saving would store, or null while a value that it needs is invalid. */
export function calculateDraftLoad(
  draft: SessionDraft,
  data: SessionFormData,
  errors: DraftErrors,
  birthYear: number | null,
): Pick<Session, 'load' | 'loadMethod'> | null {
  if (LOAD_FIELD_IDS.some((fieldId) => errors.has(fieldId))) return null;
  const input = toSessionInput(draft, data);
  const isNewLink = input.healthWorkoutId !== data.storedSession?.healthWorkoutId;
  const workout = isNewLink ? findAttachedWorkout(draft, data) : undefined;
  const avgHr = input.avgHr ?? workout?.avgHr ?? null;
  const energyKcal = input.energyKcal ?? workout?.energyKcal ?? null;
  return calculateSessionLoad({ ...input, avgHr, energyKcal }, birthYear);
}
