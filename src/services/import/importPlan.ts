import type { Sql } from '@/database/connection';
import {
  selectImportKeys,
  selectSessionIdsWithSets,
  selectSessionsForImport,
} from '@/database/importQueries';
import { summarizeImport } from '@/domain/import/importSummary';
import { mergeWithStoredSessions, type StoredSessions } from '@/domain/import/sessionMerge';
import { normalizeSession, type ImportedSession } from '@/domain/import/sessionNormalizer';
import { resolveSessionStarts, type DatedSession } from '@/domain/import/sessionStarts';
import type { WorkoutLog } from '@/domain/import/workoutLog';
import type { ImportAnswers, ImportSummary } from '@/models/import';
import type { ServiceContext } from '@/services/context';
import { readExerciseIndex } from '@/services/exerciseIndex';
import { storedSettings } from '@/services/storedValues';
import { yieldToEventLoop } from '@/utils/async';
import { sumValues } from '@/utils/math';
import { DAY_MS } from '@/utils/time';

import { createExerciseLookup } from './importedExercises';

/** The sessions handled between two yields to the event loop. A batch costs about 9 SQL calls. */
export const SESSION_BATCH_SIZE = 400;

interface ImportPlan {
  /** By ascending start. */
  sessions: ImportedSession[];
  summary: ImportSummary;
}

/** `newSessions` must be in ascending order. */
async function readStoredSessions(
  sql: Sql,
  newSessions: readonly DatedSession[],
  excludedKeys: readonly string[],
): Promise<StoredSessions> {
  const [first, last] = [newSessions[0], newSessions.at(-1)];
  if (!first || !last) return { sessions: [], idsWithSets: new Set() };
  const range = { start: first.start - DAY_MS, end: last.start + DAY_MS };
  const sessions = await selectSessionsForImport(sql, range, excludedKeys);
  const sessionIds = sessions.map(({ id }) => id);
  return { sessions, idsWithSets: await selectSessionIdsWithSets(sql, sessionIds) };
}

/** Works out what importing `log` writes. An open question reads as kilograms and day-first. */
export async function readImportPlan(
  sql: Sql,
  context: ServiceContext,
  log: WorkoutLog,
  answers: ImportAnswers,
): Promise<ImportPlan> {
  const { createId } = context;
  const now = context.getNow();
  const { birthYear } = await storedSettings.load(context.storage);
  const dateOrder = (log.ambiguousDate && answers.dateOrder) ?? log.dateOrder;
  const storedKeys = await selectImportKeys(sql);
  const datedSessions = resolveSessionStarts(log.sessions, dateOrder, now);
  const unseenSessions = datedSessions.filter(({ importKey }) => !storedKeys.has(importKey));
  const newSessions = unseenSessions.filter(({ isFuture }) => !isFuture);
  const futureSessions = unseenSessions.filter(({ isFuture }) => isFuture);

  const index = await readExerciseIndex(sql);
  const getExercise = createExerciseLookup(
    index,
    log,
    answers.exerciseIdsByName ?? new Map(),
    createId,
  );
  const options = { unit: answers.unit ?? 'kg', dateOrder, now, birthYear, getExercise };
  const importedSessions: ImportedSession[] = [];
  // Sets are clustered by session id, so ascending ids append to the table instead of splitting pages.
  const ids = newSessions.map(() => createId()).sort();
  for (const [sessionIndex, dated] of newSessions.entries()) {
    importedSessions.push(normalizeSession(dated, ids[sessionIndex] ?? createId(), options));
    if (importedSessions.length % SESSION_BATCH_SIZE === 0) await yieldToEventLoop();
  }

  const matchedKeys = datedSessions
    .map(({ importKey }) => importKey)
    .filter((key) => storedKeys.has(key));
  const stored = await readStoredSessions(sql, newSessions, matchedKeys);
  const { sessionsToWrite, mergedSessionCount } = mergeWithStoredSessions(
    importedSessions,
    stored,
    birthYear,
  );
  const future = sumValues(futureSessions.map(({ logged }) => logged.sets.length));
  return {
    sessions: sessionsToWrite,
    summary: summarizeImport(sessionsToWrite, {
      mergedSessionCount,
      duplicateSessionCount: datedSessions.length - futureSessions.length - sessionsToWrite.length,
      skippedRowCounts: { ...log.skippedRowCounts, future },
    }),
  };
}
