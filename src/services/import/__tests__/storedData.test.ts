import type { SourceWorkout } from '@/models/health';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { importCsv, previewImport } from '@/services/import/importCsv';
import { parseWorkoutLog } from '@/services/import/readWorkoutLog';
import { saveSession } from '@/services/sessions/saveSession';
import * as time from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { loadAllSessions } from '@dev/node/storedSessions';
import {
  buildSessionInput,
  buildTopSet,
  createTestContext,
  parseLocalTime,
  saveTestSession,
} from '@dev/testing/builders';
import { dumpDatabase, failStatement, recordStatements } from '@dev/testing/dataBuilders';
import { buildWorkout, syncStoreState } from '@dev/testing/healthSync';
import { buildFitNotesCsv, buildStrongCsv, type StrongRow } from '@dev/testing/importFiles';

const ROW = { Date: '2027-01-12 18:00:30' };
const START = parseLocalTime('2027-01-12T18:00:30');
const FITNOTES_CSV = buildFitNotesCsv('2027-01-12,Barbell Squat,Legs,100,kgs,5,,,');

let context: NodeContext;
beforeEach(async () => {
  context = await createTestContext();
});
afterEach(() => jest.restoreAllMocks());

function importRows(...rows: StrongRow[]) {
  return importCsv(context, buildStrongCsv(...rows), { unit: 'kg' });
}

/** Makes wall-clock times read as in a zone six hours behind. Jest cannot change its own zone. */
function mockWesternTimeZone(): void {
  const { toInstant } = time;
  jest
    .spyOn(time, 'toInstant')
    .mockImplementation((date, minute) => toInstant(date, minute + 6 * 60));
}

describe('a second import', () => {
  beforeEach(() => importRows(ROW));

  it('changes nothing for the same file', async () => {
    const before = await dumpDatabase(context);
    expect(await importRows(ROW)).toMatchObject({ sessionCount: 0, duplicateSessionCount: 1 });
    expect(await dumpDatabase(context)).toEqual(before);
  });

  it('adds only the new sessions of a later export', async () => {
    expect(await importRows(ROW, { Date: '2027-01-13 18:00:00' })).toMatchObject({
      sessionCount: 1,
      duplicateSessionCount: 1,
    });
  });

  it('recognises a session that was renamed, and re-saved without seconds', async () => {
    const log = buildStrongCsv({ Date: '12/1/2027 18:00', 'Workout Name': 'Chest day' });
    expect(await importCsv(context, log, { unit: 'kg', dateOrder: 'day-first' })).toMatchObject({
      sessionCount: 0,
    });
  });

  it('recognises a session that the user moved to another date', async () => {
    const [session] = await loadAllSessions(context);
    await saveSession(
      context,
      buildSessionInput({ start: START - 30 * time.DAY_MS }),
      DEFAULT_SETTINGS,
      session?.id,
    );
    expect(await importRows(ROW)).toMatchObject({ sessionCount: 0 });
  });

  it('recognises the same file in another zone', async () => {
    mockWesternTimeZone();
    expect(await importRows(ROW)).toMatchObject({ sessionCount: 0 });
  });

  it('recognises an export that another zone wrote with shifted times', async () => {
    mockWesternTimeZone();
    expect(await importRows({ Date: '2027-01-12 12:00:30' })).toMatchObject({ sessionCount: 0 });
  });
});

describe('a health workout', () => {
  function syncWorkout(fields: Partial<SourceWorkout> = {}) {
    const workout = buildWorkout('2027-01-12T18:05', 50, {
      sport: 'strength',
      avgHr: 121,
      ...fields,
    });
    return syncStoreState(context, { workouts: [workout] });
  }

  it('is merged with the imported session that overlaps it', async () => {
    await syncWorkout();
    const [stored] = await loadAllSessions(context);
    expect(await importRows(ROW)).toMatchObject({ sessionCount: 1, mergedSessionCount: 1 });
    expect(await loadAllSessions(context)).toMatchObject([
      {
        id: stored?.id,
        healthWorkoutId: stored?.healthWorkoutId,
        avgHr: 121,
        name: 'Push',
        durationMin: 62,
        muscles: { chest: 'primary' },
        topSets: [{ weightKg: 100, isPR: true }],
      },
    ]);
  });

  it('supplies the times of a session that has only a date', async () => {
    await syncWorkout();
    await importCsv(context, FITNOTES_CSV);
    const start = parseLocalTime('2027-01-12T18:05');
    expect(await loadAllSessions(context)).toMatchObject([
      { start, durationMin: 50, isStartEstimated: false, topSets: [{ sessionStart: start }] },
    ]);
  });

  it('stays separate if its type is not compatible', async () => {
    await syncWorkout({ sport: 'running' });
    await importRows(ROW);
    expect(await loadAllSessions(context)).toHaveLength(2);
  });

  it('keeps the imported details when it is synced again', async () => {
    await syncWorkout();
    await importRows(ROW);
    await syncWorkout({ energyKcal: 300 });
    expect(await loadAllSessions(context)).toMatchObject([{ name: 'Push', energyKcal: 300 }]);
  });
});

describe('a session that the user saved', () => {
  it('gains the sets and keeps its own values', async () => {
    const saved = await saveTestSession(context, { start: START, name: 'Mine', rpe: 4 });
    await importRows({ ...ROW, RPE: 9 });
    expect(await loadAllSessions(context)).toMatchObject([
      { ...saved, importKey: expect.any(String), topSets: [{ weightKg: 100 }] },
    ]);
  });

  it('is left alone if it has sets', async () => {
    await saveTestSession(context, { start: START, topSets: [buildTopSet(80, 5)] });
    const before = await dumpDatabase(context);
    expect(await importRows(ROW)).toMatchObject({ duplicateSessionCount: 1 });
    expect(await dumpDatabase(context)).toEqual(before);
  });

  it('loses its record to a heavier, earlier imported set', async () => {
    await saveTestSession(context, { topSets: [buildTopSet(90, 5)] });
    await importRows(ROW);
    const sessions = await loadAllSessions(context);
    expect(sessions.map(({ topSets }) => topSets[0]?.isPR)).toEqual([true, false]);
  });
});

it('previews what it then writes, without writing', async () => {
  const text = buildStrongCsv(ROW, { 'Exercise Name': 'Yellow Sled' });
  const before = await dumpDatabase(context);
  const preview = await previewImport(context, await parseWorkoutLog(text), { unit: 'kg' });
  expect(await dumpDatabase(context)).toEqual(before);
  expect(await importCsv(context, text, { unit: 'kg' })).toEqual(preview);
});

it('reads every row and flags every record of a file that spans several chunks and batches', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => ({
    Date: `${time.addDays('2020-01-01', Math.floor(index / 3))} 18:00:00`,
    Weight: 20 + Math.floor(index / 300),
    Notes: `"${'A long note,\nover several lines. '.repeat(3)}"`,
  }));
  expect(await importRows(...rows)).toMatchObject({ sessionCount: 1000, setCount: 3000 });
  const sessions = await loadAllSessions(context);
  expect(sessions.filter(({ topSets }) => topSets[0]?.isPR)).toHaveLength(10);
});

it('leaves the database unchanged whichever statement fails', async () => {
  const text = buildStrongCsv(
    ROW,
    { 'Exercise Name': 'Yellow Sled' },
    { 'Exercise Name': 'Atlas Thing' },
  );
  const runImport = (target: NodeContext) =>
    importCsv(target, text, {
      unit: 'kg',
      exerciseIdsByName: new Map([['Atlas Thing', 'running']]),
    });
  const reference = await createTestContext();
  for (const target of [reference, context]) {
    await saveTestSession(target, { topSets: [buildTopSet(90, 5)] });
  }
  const statements = await recordStatements(reference, () => runImport(reference));
  const before = await dumpDatabase(context);

  for (const index of statements.keys()) {
    failStatement(context, index);
    await expect(runImport(context)).rejects.toThrow('disk I/O error');
    expect(await dumpDatabase(context)).toEqual(before);
  }
  expect(statements.at(-1)).toBe('COMMIT');
});
