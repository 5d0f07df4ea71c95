import Papa from 'papaparse';

import type { ImportAnswers } from '@/models/import';
import { parseWorkoutLog, readWorkoutLog } from '@/services/import/readWorkoutLog';
import { createPickedFile } from '@dev/fakes/fakeFileAccess';
import { createTestContext } from '@dev/testing/builders';
import { buildStrongCsv, importIntoEmptyDatabase } from '@dev/testing/importFiles';

const CLEAN = buildStrongCsv(
  { Weight: 82.5, 'Workout Name': '"Épaules, bras"', Notes: '"Slow\nreps"' },
  { Date: '2026-09-03 07:30:00', Weight: 85, RPE: 8.5 },
);
const TABLE = Papa.parse<string[]>(CLEAN).data;

function replaceInCells(pattern: RegExp, replacement: string): string[][] {
  return TABLE.map((cells) => cells.map((cell) => cell.replace(pattern, replacement)));
}

/** Returns the stored sessions without their random ids. */
async function importComparable(text: string) {
  const { summary, sessions } = await importIntoEmptyDatabase(text);
  return {
    summary,
    sessions: sessions.map(({ id: _id, topSets, ...session }) => ({
      ...session,
      topSets: topSets.map(({ sessionId: _sessionId, ...topSet }) => topSet),
    })),
  };
}

it.each([
  ['a BOM', `\ufeff${CLEAN}`],
  ['CRLF', CLEAN.replace(/\n/g, '\r\n')],
  ['CR', CLEAN.replace(/\n/g, '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['a title above the header', `My training, 2026\n\n${CLEAN}`],
  ['a separator line', `sep=,\n${CLEAN}`],
  ['empty rows', `${CLEAN.replace('\n', '\n\n  \n')}\n,,,,,,,,,,,\n`],
  ['a space before each unquoted cell', CLEAN.replace(/,(?![" ])/g, ', ')],
  ['tabs', Papa.unparse(TABLE, { delimiter: '\t' })],
  ['a space after each separator', Papa.unparse(TABLE, { delimiter: ', ', quotes: true })],
  [
    'semicolons and decimal commas',
    Papa.unparse(replaceInCells(/^(\d+)\.(\d)$/, '$1,$2'), { delimiter: ';' }),
  ],
  ['quoted decimal commas', Papa.unparse(replaceInCells(/^(\d+)\.(\d)$/, '$1,$2'))],
  [
    'upper-case, padded column names',
    CLEAN.replace(/^.*/, (header) => header.toUpperCase().replace(/,/g, ' ,')),
  ],
  ['reversed columns', Papa.unparse(TABLE.map((cells) => [...cells].reverse()))],
  ['an extra column', Papa.unparse(TABLE.map((cells) => [...cells, 'x']))],
  ['decomposed accents', CLEAN.normalize('NFD')],
  [
    'day-first dates',
    Papa.unparse(replaceInCells(/^(\d+)-(\d+)-(\d+) (\d+:\d+):00$/, '$3/$2/$1 $4')),
  ],
  [
    'month-first dates',
    Papa.unparse(replaceInCells(/^(\d+)-(\d+)-(\d+) (\d+:\d+):00$/, '$2/$3/$1 $4')),
  ],
])('gives the same result with %s', async (_change, text) => {
  expect(await importComparable(text)).toEqual(await importComparable(CLEAN));
});

it.each([
  ['day-first', '2026-04-03'],
  ['month-first', '2026-03-04'],
] as const)('reads an ambiguous date as %s when told to', async (dateOrder, localDate) => {
  const { sessions } = await importIntoEmptyDatabase(buildStrongCsv({ Date: '3/4/2026 18:00' }), {
    unit: 'kg',
    dateOrder,
  });
  expect(sessions).toMatchObject([{ localDate }]);
});

it('keeps an unescaped inch mark inside a quoted name', async () => {
  const { sessions } = await importIntoEmptyDatabase(
    buildStrongCsv({ 'Exercise Name': '"24" Box Jump"' }),
  );
  expect(sessions[0]?.topSets).toMatchObject([{ exercise: '24" Box Jump' }]);
});

it.each([
  [{ Weight: '#REF!' }, 'Row 3 has “#REF!” in the Weight column.'],
  [{ Weight: '27,5' }, 'Row 3 has more cells than the header has columns.'],
  [{ Date: 'Total' }, 'Row 3 has “Total” in the Date column.'],
  [{ 'Set Order': 'Top set' }, 'Row 3 has “Top set” in the Set Order column.'],
])('skips and names the unreadable row %j', async (row, message) => {
  const log = await parseWorkoutLog(buildStrongCsv({}, row));
  expect([log.skippedRowCounts.unreadable, log.unreadableRowMessage]).toEqual([1, message]);
});

describe('a refusal', () => {
  const answers: ImportAnswers = { unit: 'kg' };

  it.each([
    ['an empty file', ' \n', 'This file is empty'],
    ['a header alone', buildStrongCsv(), 'has no workouts in it'],
    ['a missing header', CLEAN.replace(/^.*\n/, ''), 'no header row'],
    ['a missing column', CLEAN.replace('Reps', 'Count'), 'no “Reps” column'],
    ['a backup', '{"formatVersion":1}', 'JSON file'],
    ['a workbook', 'PK\u0003\u0004\ufffd', 'spreadsheet'],
    ['Latin-1', Buffer.from(CLEAN, 'latin1').toString(), 'isn’t UTF-8'],
    ['UTF-16', Buffer.from(buildStrongCsv({}), 'utf16le').toString(), 'isn’t UTF-8'],
    [
      'an unclosed quote',
      buildStrongCsv({}, { Notes: '"cut' }, {}),
      'Row 3 opens a quotation mark',
    ],
    [
      'a quote that swallows rows',
      buildStrongCsv({ Notes: '"cut' }, { Notes: '"ok"' }),
      'Row 2 opens a quotation mark',
    ],
    [
      'only unreadable rows',
      buildStrongCsv({ Weight: '80 kg' }),
      'Row 2 has “80 kg” in the Weight column',
    ],
    [
      'an ambiguous date',
      buildStrongCsv({ Date: '3/4/2026' }),
      '“3/4/2026” could be day-first or month-first',
    ],
    [
      'mixed date orders',
      buildStrongCsv({ Date: '13/4/2026' }, { Date: '4/14/2026' }),
      'mixes day-first dates',
    ],
  ])('names the cause for %s', async (_cause, text, message) => {
    await expect(importIntoEmptyDatabase(text, answers)).rejects.toThrow(message);
  });

  it('names a missing unit', async () => {
    await expect(importIntoEmptyDatabase(CLEAN, {})).rejects.toThrow('in kg or lb');
  });

  it('comes before reading for a file over 50 MB', async () => {
    const file = { name: 'huge.csv', sizeBytes: 50 * 1024 * 1024 + 1, readText: jest.fn() };
    await expect(readWorkoutLog(await createTestContext(), file)).rejects.toThrow(
      'larger than 50 MB',
    );
    expect(file.readText).not.toHaveBeenCalled();
  });
});

it.each([
  ['read', CLEAN],
  ['refused', ''],
])('deletes the picker’s copy of a file that is %s', async (_outcome, text) => {
  const context = await createTestContext();
  const deleteTemporaryFiles = jest.spyOn(context.files, 'deleteTemporaryFiles');
  await Promise.allSettled([readWorkoutLog(context, createPickedFile('log.csv', text))]);
  expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
