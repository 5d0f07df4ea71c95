import type { WorkoutLog } from '@/domain/import/workoutLog';
import type { ImportAnswers, ImportSummary } from '@/models/import';
import { UserError } from '@/models/userError';
import type { ServiceContext } from '@/services/context';
import { insertSessions } from '@/services/sessions/insertSessions';
import { createProgressCounter, type ProgressListener } from '@/utils/progress';

import { readImportPlan, SESSION_BATCH_SIZE } from './importPlan';
import { storeImportedExercises } from './importedExercises';
import { parseWorkoutLog } from './readWorkoutLog';

/** Returns the first question of `log` that `answers` leaves open, with a message for the user. */
export function findMissingAnswer(
  log: WorkoutLog,
  answers: ImportAnswers,
): { question: 'unit' | 'dateOrder'; message: string } | null {
  if (log.ambiguousDate && !answers.dateOrder) {
    const message = `The date “${log.ambiguousDate.text}” could be day-first or month-first.`;
    return { question: 'dateOrder', message };
  }
  if (log.unitlessSet && !answers.unit) {
    const message = `This ${log.source} export doesn’t say whether its weights are in kg or lb.`;
    return { question: 'unit', message };
  }
  return null;
}

/** Returns what `saveImport` would write, and writes nothing. */
export function previewImport(
  context: ServiceContext,
  log: WorkoutLog,
  answers: ImportAnswers,
): Promise<ImportSummary> {
  return context.database.read(
    async (sql) => (await readImportPlan(sql, context, log, answers)).summary,
  );
}

/** Writes the sessions, exercises, mappings and PR flags of `log` in one transaction. */
export async function saveImport(
  context: ServiceContext,
  log: WorkoutLog,
  answers: ImportAnswers,
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  const missingAnswer = findMissingAnswer(log, answers);
  if (missingAnswer) throw new UserError(missingAnswer.message);
  return context.database.write(async (sql) => {
    // Planned again inside the transaction, because a health sync may have run since the preview.
    const { sessions, summary } = await readImportPlan(sql, context, log, answers);
    await storeImportedExercises(sql, sessions);
    const addProgress = createProgressCounter(sessions.length, onProgress);
    for (let offset = 0; offset < sessions.length; offset += SESSION_BATCH_SIZE) {
      const batch = sessions.slice(offset, offset + SESSION_BATCH_SIZE);
      await insertSessions(sql, batch, context.createId);
      await addProgress(batch.length);
    }
    return summary;
  });
}

/** Parses and imports the `text` of a Strong, Hevy or FitNotes export. */
export async function importCsv(
  context: ServiceContext,
  text: string,
  options: ImportAnswers = {},
): Promise<ImportSummary> {
  return saveImport(context, await parseWorkoutLog(text), options);
}
