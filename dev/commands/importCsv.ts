import { parseArgs } from 'node:util';

import { z } from 'zod';

import { DATE_ORDERS, type ImportAnswers } from '@/models/import';
import { weightUnitSchema } from '@/models/settings';
import { UserError } from '@/models/userError';
import type { PickedFile } from '@/platform/fileAccess';
import { findMissingAnswer, saveImport } from '@/services/import/importCsv';
import { readWorkoutLog } from '@/services/import/readWorkoutLog';
import { sumValues } from '@/utils/math';

import { openFileArgument, runJsonCommand, withTemporaryContext } from './command';
import { reportSessions } from './sessionReport';

const ANSWER_OPTIONS = { unit: '--unit kg|lb', dateOrder: '--date-order day-first|month-first' };
const USAGE = `Usage: npm run import-csv -- FILE [${ANSWER_OPTIONS.unit}] [${ANSWER_OPTIONS.dateOrder}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.strictObject({
    unit: weightUnitSchema.optional(),
    'date-order': z.enum(DATE_ORDERS).optional(),
  }),
});

function parseArguments(): { file: PickedFile; answers: ImportAnswers } {
  const options = { unit: { type: 'string' }, 'date-order': { type: 'string' } } as const;
  const { data } = argumentsSchema.safeParse(parseArgs({ options, strict: false }));
  if (!data) throw new UserError(USAGE);
  return {
    file: openFileArgument(data.positionals[0]),
    answers: { unit: data.values.unit, dateOrder: data.values['date-order'] },
  };
}

runJsonCommand(async () => {
  const { file, answers } = parseArguments();
  return withTemporaryContext(Date.now(), async (context) => {
    const log = await readWorkoutLog(context, file);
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
