import type { Sql } from '@/database/connection';
import { upsertCustomExercises } from '@/database/exerciseRepository';
import { deleteDayChoice } from '@/database/splitRepository';
import { deleteTopSets, insertTopSets } from '@/database/topSetRepository';
import { applySessionEdit, buildSession, buildTopSets } from '@/domain/training/sessionBuilder';
import {
  createSessionInputSchema,
  type Session,
  type SessionInput,
  type TopSetInput,
} from '@/models/session';
import type { Settings } from '@/models/settings';
import type { ServiceContext } from '@/services/context';
import { readExerciseIndex } from '@/services/exerciseIndex';
import { parseUserInput } from '@/utils/validation';

import { createExerciseResolver } from './exerciseResolver';
import { updateRecordFlags } from './recordFlags';
import { readSession } from './sessionLookup';
import { upsertSessionWithWorkouts } from './sessionWorkouts';

async function replaceTopSets(
  sql: Sql,
  context: ServiceContext,
  session: Session,
  inputs: readonly TopSetInput[],
  stored: Session | undefined,
): Promise<void> {
  const exerciseIds = stored ? await deleteTopSets(sql, stored.id) : [];
  if (inputs.length > 0) {
    const resolver = createExerciseResolver(await readExerciseIndex(sql), context.createId);
    const topSets = buildTopSets(session, inputs, resolver.resolveExercise);
    await upsertCustomExercises(sql, resolver.listCreatedExercises());
    await insertTopSets(sql, topSets);
    exerciseIds.push(...topSets.map((topSet) => topSet.exerciseId));
  }
  const starts = [session.start, stored?.start ?? session.start];
  await updateRecordFlags(sql, exerciseIds, {
    start: Math.min(...starts),
    end: Math.max(...starts),
  });
}

/** Creates a session, or edits `sessionId`, with its load, PRs and workout links in one transaction. */
export async function saveSession(
  context: ServiceContext,
  input: SessionInput,
  { birthYear }: Pick<Settings, 'birthYear'>,
  sessionId?: string,
): Promise<Session> {
  const now = context.getNow();
  const {
    topSets,
    utcOffsetMin,
    detachedWorkoutIds = [],
    ...fields
  } = parseUserInput(createSessionInputSchema(now), input);

  return context.database.write(async (sql) => {
    const stored = sessionId === undefined ? undefined : await readSession(sql, sessionId);
    const edited = stored
      ? applySessionEdit(stored, fields, { now, birthYear })
      : buildSession(fields, {
          id: context.createId(),
          origin: 'form',
          now,
          birthYear,
          utcOffsetMin,
        });
    const options = { stored, detachedWorkoutIds, now, birthYear, createId: context.createId };
    const session = await upsertSessionWithWorkouts(sql, edited, options);
    await replaceTopSets(sql, context, session, topSets, stored);
    // People log after training, so the start can precede the choice that this session fulfils.
    if (!stored && session.splitDayId !== null) await deleteDayChoice(sql, session.localDate);
    return session;
  });
}
