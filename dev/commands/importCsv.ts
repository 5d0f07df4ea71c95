import { existsSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { DATE_ORDERS, type ImportAnswers } from '@/models/import';
import { UserError } from '@/models/userError';
import { findMissingAnswer, saveImport } from '@/services/import/importCsv';
import { readWorkoutLog } from '@/services/import/readWorkoutLog';
import { sumValues } from '@/utils/math';

import { resolveArgumentPath, runJsonCommand, withTemporaryContext } from './command';
import { reportSessions } from './sessionReport';

const ANSWER_OPTIONS = { unit: '--unit kg|lb', dateOrder: '--date-order day-first|month-first' };
const USAGE = `Usage: npm run import-csv -- FILE [${ANSWER_OPTIONS.unit}] [${ANSWER_OPTIONS.dateOrder}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.strictObject({
    unit: z.enum(['kg', 'lb']).optional(),
    'date-order': z.enum(DATE_ORDERS).optional(),
  }),
});

function parseArguments(): { filePath: string; answers: ImportAnswers } {
  const options = { unit: { type: 'string' }, 'date-order': { type: 'string' } } as const;
  const { data } = argumentsSchema.safeParse(parseArgs({ options, strict: false }));
  if (!data) throw new UserError(USAGE);
  const filePath = resolveArgumentPath(data.positionals[0]);
  if (!existsSync(filePath)) throw new UserError(`No such file: ${filePath}`);
  return { filePath, answers: { unit: data.values.unit, dateOrder: data.values['date-order'] } };
}

runJsonCommand(async () => {
  const { filePath, answers } = parseArguments();
  return withTemporaryContext(Date.now(), async (context) => {
    const log = await readWorkoutLog(context, {
      name: filePath,
      sizeBytes: statSync(filePath).size,
      readText: () => readFile(filePath, 'utf8'),
    });
    const missingAnswer = findMissingAnswer(log, answers);
    if (missingAnswer) {
      throw new UserError(
        `${missingAnswer.message} Pass ${ANSWER_OPTIONS[missingAnswer.question]}.`,
      );
    }
    const summary = await saveImport(context, log, answers);
    return {
      source: log.source,
      sessionCount: summary.sessionCount,
      setCount: summary.setCount,
      matchedSetCount: summary.matchedSetCount,
      skippedRowCount: sumValues(Object.values(summary.skippedRowCounts)),
      skippedRowCounts: summary.skippedRowCounts,
      firstUnreadableRow: log.unreadableRowMessage,
      adjustmentCounts: summary.adjustmentCounts,
      unmatchedExercises: summary.unmatchedExercises.map(({ name }) => name),
      sessions: await reportSessions(context),
    };
  });
});
