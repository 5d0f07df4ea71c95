import type { ImportAnswers } from '@/models/import';
import { importCsv } from '@/services/import/importCsv';
import { loadAllSessions } from '@dev/node/storedSessions';

import { createTestContext } from './builders';

const STRONG_DEFAULTS = {
  Date: '2026-08-26 18:00:00',
  'Workout Name': 'Push',
  Duration: '1h 2m',
  'Exercise Name': 'Bench Press (Barbell)',
  'Set Order': '1',
  Weight: '100',
  Reps: '5',
  Distance: '0',
  Seconds: '0',
  Notes: '',
  'Workout Notes': '',
  RPE: '',
};

export type StrongRow = Partial<Record<keyof typeof STRONG_DEFAULTS, string | number>>;

/** Builds a Strong for iOS export. Values are written unquoted, so a test supplies its own quotes. */
export function buildStrongCsv(...rows: StrongRow[]): string {
  const lines = rows.map((row) => Object.values({ ...STRONG_DEFAULTS, ...row }).join(','));
  return [Object.keys(STRONG_DEFAULTS).join(','), ...lines].join('\n');
}

/** Builds a FitNotes for Android export from `rows` of its nine columns. */
export function buildFitNotesCsv(...rows: string[]): string {
  const header = 'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time';
  return [header, ...rows].join('\n');
}

/** Imports `text` into an empty database, by default in kilograms. */
export async function importIntoEmptyDatabase(
  text: string,
  answers: ImportAnswers = { unit: 'kg' },
) {
  const context = await createTestContext();
  const summary = await importCsv(context, text, answers);
  return { summary, sessions: await loadAllSessions(context) };
}
