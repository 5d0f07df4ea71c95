import type { Exercise } from '@/models/exercise';
import type { Session, SessionFields, TopSet, TopSetInput } from '@/models/session';
import { getUtcOffsetMin, toLocalDate } from '@/utils/time';

import { calculateE1rm } from './records';
import { calculateSessionLoad } from './sessionLoad';
import { getDefaultSessionName } from './sessionName';

interface NewSessionOptions {
  id: string;
  origin: Session['origin'];
  now: number;
  birthYear: number | null;
  /** Defaults to the offset of the phone's zone at the start. */
  utcOffsetMin?: number | undefined;
}

/** Derives the stored form of a new session: its date, load and split assignment. */
export function buildSession(fields: SessionFields, options: NewSessionOptions): Session {
  const utcOffsetMin = options.utcOffsetMin ?? getUtcOffsetMin(fields.start);
  return {
    id: options.id,
    ...fields,
    ...calculateSessionLoad(fields, options.birthYear),
    name: fields.name || getDefaultSessionName(fields, []),
    localDate: toLocalDate(fields.start, utcOffsetMin),
    utcOffsetMin,
    splitAssignedAt: fields.splitDayId === null ? null : fields.start,
    origin: options.origin,
    isUserEdited: options.origin === 'form',
    isDurationEstimated: false,
    isStartEstimated: false,
    importKey: null,
    createdAt: options.now,
    updatedAt: options.now,
  };
}

function getEditedAssignmentTime(
  stored: Session,
  fields: SessionFields,
  now: number,
): number | null {
  if (fields.splitDayId === null) return null;
  if (fields.splitDayId !== stored.splitDayId) return now;
  const wasReassigned = stored.splitAssignedAt !== stored.start;
  return wasReassigned ? stored.splitAssignedAt : fields.start;
}

/** Applies the user's edit. The session keeps its zone, so editing after travel keeps its date. */
export function applySessionEdit(
  stored: Session,
  fields: SessionFields,
  { now, birthYear }: Pick<NewSessionOptions, 'now' | 'birthYear'>,
): Session {
  const isStartUnchanged = fields.start === stored.start;
  const utcOffsetMin = isStartUnchanged ? stored.utcOffsetMin : undefined;
  return {
    ...buildSession(fields, { id: stored.id, origin: stored.origin, now, birthYear, utcOffsetMin }),
    splitAssignedAt: getEditedAssignmentTime(stored, fields, now),
    isUserEdited: true,
    isDurationEstimated: stored.isDurationEstimated && fields.durationMin === stored.durationMin,
    isStartEstimated: stored.isStartEstimated && isStartUnchanged,
    importKey: stored.importKey,
    createdAt: stored.createdAt,
  };
}

/** Derives the stored form of a session's sets. PR flags are set by a later recomputation. */
export function buildTopSets(
  session: Pick<Session, 'id' | 'start'>,
  inputs: readonly TopSetInput[],
  resolveExercise: (name: string) => Exercise,
): TopSet[] {
  return inputs.map((input, position) => {
    const exercise = resolveExercise(input.exercise);
    return {
      sessionId: session.id,
      position,
      sessionStart: session.start,
      exerciseId: exercise.id,
      exercise: input.exercise,
      weightKg: input.weightKg,
      reps: input.reps,
      setCount: input.setCount,
      e1rm: calculateE1rm(input, exercise),
      isPR: false,
    };
  });
}
