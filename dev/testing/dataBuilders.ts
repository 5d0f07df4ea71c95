import { upsertExerciseAliases } from '@/database/exerciseRepository';
import { NEUTRAL_CHECK_IN } from '@/models/checkIn';
import { inspectBackup, restoreBackup } from '@/services/backup/restoreBackup';
import { saveCheckIn } from '@/services/checkIns';
import { syncHealth } from '@/services/healthSync/syncHealth';
import { chooseDayForToday } from '@/services/split';
import { storedSettings } from '@/services/storedValues';
import { createPickedFile } from '@dev/fakes/fakeFileAccess';
import type { NodeContext } from '@dev/node/nodeContext';
import { loadSession } from '@dev/node/storedSessions';
import { seedOnboarding } from '@dev/sampleData/seed';

import {
  buildNight,
  buildTopSet,
  createTestContext,
  parseLocalTime,
  saveTestSession,
  TODAY,
} from './builders';

const SPECIAL_CHARACTER_NOTES = '=SUM(A1) "heavy", then\nl’épaule 💪';

/** Fills every table: a logged lift, a run from the health store, a night and a check-in. */
export async function seedEveryTable(context: NodeContext): Promise<void> {
  const [pushDay, , legDay] = await seedOnboarding(context, {
    units: 'lb',
    wakeTime: '06:15',
    birthYear: 1990,
  });
  const { id } = await saveTestSession(context, {
    name: 'Push',
    start: parseLocalTime('2027-01-13T18:00'),
    notes: SPECIAL_CHARACTER_NOTES,
    splitDayId: pushDay!.id,
    patterns: ['horizontal_push'],
    equipment: ['barbell'],
    topSets: [buildTopSet(100, 5), buildTopSet(20, 12, 'Sandbag toss')],
  });
  const { exerciseId } = (await loadSession(context, id)).topSets[0]!;
  await context.database.write((sql) =>
    upsertExerciseAliases(sql, [{ normalizedName: 'bankdrücken', exerciseId }]),
  );
  await chooseDayForToday(context, legDay!.id);
  await saveCheckIn(context, TODAY, {
    ...NEUTRAL_CHECK_IN,
    sleepMin: 435,
    flaggedMuscles: ['neck'],
  });

  context.healthSource.state.samples = buildNight(TODAY, { hrvMs: 61.5 });
  context.healthSource.state.workouts = [
    {
      id: 'run-1',
      sport: 'running',
      start: parseLocalTime('2027-01-12T09:00'),
      end: parseLocalTime('2027-01-12T10:00'),
      source: 'watch',
      utcOffsetMin: 60,
      avgHr: 152,
      energyKcal: 640,
    },
  ];
  await syncHealth(context, await storedSettings.load(context.storage));
}

export async function createPopulatedContext(): Promise<NodeContext> {
  const context = await createTestContext();
  await seedEveryTable(context);
  return context;
}

/** Returns the stored rows of every table that SQLite lists, independent of the app's mapping. */
export async function dumpDatabase({ connection }: NodeContext): Promise<Record<string, object[]>> {
  const tables = await connection.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    [],
  );
  const dump: Record<string, object[]> = {};
  for (const { name } of tables) {
    dump[name] = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY 1, 2`, []);
  }
  return dump;
}

export async function restoreText(context: NodeContext, text: string): Promise<void> {
  await restoreBackup(context, await inspectBackup(context, createPickedFile('backup.json', text)));
}

/** Fails the next statement with index `failingIndex`, counted from this call. */
export function failStatement({ connection }: NodeContext, failingIndex: number): void {
  let statementIndex = -1;
  connection.onStatement = () => {
    statementIndex += 1;
    if (statementIndex === failingIndex) throw new Error('disk I/O error');
  };
}

export async function recordStatements(
  { connection }: NodeContext,
  task: () => Promise<unknown>,
): Promise<string[]> {
  const statements: string[] = [];
  connection.onStatement = (source) => statements.push(source);
  await task();
  connection.onStatement = null;
  return statements;
}
