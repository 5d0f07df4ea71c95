import Papa from 'papaparse';

import { detectFileLayout, ENCODING_ADVICE } from '@/domain/import/fileLayout';
import { LogCollector } from '@/domain/import/logCollector';
import type { WorkoutLog } from '@/domain/import/workoutLog';
import { UserError } from '@/models/userError';
import type { PickedFile } from '@/platform/fileAccess';
import type { ServiceContext } from '@/services/context';
import { yieldToEventLoop } from '@/utils/async';
import { describeError } from '@/utils/errors';
import type { ProgressListener } from '@/utils/progress';

const MAX_FILE_MB = 50;
const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
/** About 2,000 rows. The parser yields to the event loop after each chunk. */
const CHUNK_LENGTH = 200_000;

/**
 * Returns the index of the first row whose unclosed quotation mark spans the following rows.
 * One that stays within its line is an inch mark, and the cell is intact.
 */
function findUnclosedQuoteIndex({ data, errors }: Papa.ParseResult<string[]>): number | undefined {
  return errors.find(
    ({ code, row = 0 }) =>
      code === 'MissingQuotes' || data[row]?.some((cell) => cell.includes('\n')),
  )?.row;
}

function collectChunk(collector: LogCollector, chunk: Papa.ParseResult<string[]>): void {
  const rowIndex = findUnclosedQuoteIndex(chunk);
  if (rowIndex !== undefined) {
    throw new UserError(
      `Row ${collector.rowNumber + rowIndex + 1} opens a quotation mark that is never closed, so the file is cut short or damaged. Export it again from the app.`,
    );
  }
  for (const cells of chunk.data) collector.addRow(cells);
}

/** Parses the text of an export, in chunks. A refusal is a `UserError` that names its cause. */
export async function parseWorkoutLog(
  fileText: string,
  onProgress?: ProgressListener,
): Promise<WorkoutLog> {
  // Papaparse takes one kind of line end, and an edited file can have several.
  const text = fileText.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const layout = detectFileLayout(text);
  const body = text.slice(layout.bodyOffset);
  const collector = new LogCollector(layout);

  await new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(body, {
      delimiter: layout.header.delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        // Resuming first delivers an empty chunk.
        if (chunk.data.length === 0) return;
        parser.pause();
        yieldToEventLoop()
          .then(() => {
            collectChunk(collector, chunk);
            onProgress?.(chunk.meta.cursor / body.length);
            parser.resume();
          })
          .catch(reject);
      },
      complete: () => resolve(),
    });
  });
  return collector.buildLog();
}

/** Throws a `UserError` for an oversized file, before reading it, or for one that fails to read. */
async function readLogText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new UserError(
      `This file is larger than ${MAX_FILE_MB} MB. Choose the CSV export of your workouts.`,
    );
  }
  try {
    return await file.readText();
  } catch (error) {
    // iOS refuses to decode what is not UTF-8.
    const summary = `This file couldn’t be read as UTF-8 text. ${ENCODING_ADVICE}`;
    throw new UserError(describeError(error, summary), { cause: error });
  }
}

/** Parses a picked file, and deletes the picker's copy of it whatever the outcome. */
export async function readWorkoutLog(
  context: ServiceContext,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<WorkoutLog> {
  const text = await readLogText(file).finally(() => context.files.deleteTemporaryFiles());
  return parseWorkoutLog(text, onProgress);
}
