import fc from 'fast-check';

import { ACTIVITY_TYPES } from '@/models/activity';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { createBackup } from '@/services/backup/createBackup';
import { importCsv } from '@/services/import/importCsv';
import { storedSettings } from '@/services/storedValues';
import { DAY_MS } from '@/utils/time';
import { seedDailySessions, seedOnboarding } from '@dev/sampleData/seed';
import { createTestContext, NOW, saveTestSession } from '@dev/testing/builders';
import {
  createPopulatedContext,
  dumpDatabase,
  failStatement,
  recordStatements,
  restoreText,
} from '@dev/testing/dataBuilders';
import { buildStrongCsv } from '@dev/testing/importFiles';

async function createBackupText(): Promise<string> {
  return (await createBackup(await createPopulatedContext())).text;
}

const sessionArbitrary = fc.record({
  activityType: fc.constantFrom(...ACTIVITY_TYPES),
  name: fc.string({ unit: 'grapheme', maxLength: 12 }),
  start: fc.integer({ min: NOW - 4000 * DAY_MS, max: NOW }),
  utcOffsetMin: fc.integer({ min: -720, max: 840 }),
  durationMin: fc.integer({ min: 1, max: 600 }),
  rpe: fc.option(fc.integer({ min: 1, max: 10 })),
  avgHr: fc.option(fc.integer({ min: 30, max: 240 })),
  notes: fc.string({ unit: 'binary' }),
  topSets: fc.array(
    fc.record({
      exercise: fc.constantFrom('Bench press', 'Squat', 'Тяга "сумо"', 'Assisted dip'),
      weightKg: fc.double({ min: 0, max: 1000, noNaN: true }),
      reps: fc.integer({ min: 1, max: 15 }),
      setCount: fc.integer({ min: 1, max: 100 }),
    }),
    { maxLength: 4 },
  ),
});

test('backup then restore is the identity', async () => {
  const target = await createPopulatedContext();
  await fc.assert(
    fc.asyncProperty(fc.array(sessionArbitrary, { maxLength: 5 }), async (sessions) => {
      const source = await createPopulatedContext();
      for (const session of sessions) await saveTestSession(source, session);

      await restoreText(target, (await createBackup(source)).text);

      expect(await dumpDatabase(target)).toEqual(await dumpDatabase(source));
    }),
    { numRuns: 30 },
  );
});

const quotedTextArbitrary = fc
  .string({ unit: 'binary', maxLength: 260, size: 'max' })
  .map((text) => `"x${text.replaceAll('\ufffd', '').replaceAll('"', '""')}"`);

const strongRowArbitrary = fc.record({
  Date: fc.constantFrom('1970-01-02', '2026-03-29 02:30:00', '2026-08-26T18:00:00+05:45'),
  'Workout Name': quotedTextArbitrary,
  Duration: fc.constantFrom('', '55s', '1h 2m', '234h 29m'),
  'Exercise Name': quotedTextArbitrary,
  Weight: fc.double({ min: -50, max: 2500, noNaN: true }).map((weight) => weight.toFixed(5)),
  Reps: fc.constantFrom(0, 0.5, 1, 7.5, 100, 101),
  Notes: quotedTextArbitrary,
  RPE: fc.constantFrom('', 0, 1, 9.5, 11),
});

test('whatever an import stores is restored from a backup', async () => {
  const target = await createTestContext();
  await fc.assert(
    fc.asyncProperty(fc.array(strongRowArbitrary, { maxLength: 8 }), async (rows) => {
      const source = await createTestContext();
      await importCsv(source, buildStrongCsv({}, ...rows), { unit: 'lb' });

      await restoreText(target, (await createBackup(source)).text);

      expect(await dumpDatabase(target)).toEqual(await dumpDatabase(source));
    }),
    { numRuns: 30 },
  );
});

test('a history that spans several read pages is restored whole', async () => {
  const source = await createTestContext();
  await seedDailySessions(source, await seedOnboarding(source), 2700);
  const target = await createTestContext();

  await restoreText(target, (await createBackup(source)).text);

  const [sourceDump, targetDump] = [await dumpDatabase(source), await dumpDatabase(target)];
  expect(targetDump.top_sets).toHaveLength(40_500);
  expect(JSON.stringify(targetDump) === JSON.stringify(sourceDump)).toBe(true);
});

test('a restore leaves every index in place', async () => {
  const context = await createPopulatedContext();
  const selectSchema = () =>
    context.connection.getAllAsync('SELECT sql FROM sqlite_schema ORDER BY name', []);
  const expectedSchema = await selectSchema();

  await restoreText(context, await createBackupText());

  expect(await selectSchema()).toEqual(expectedSchema);
});

test('a restore applies the preferences and keeps this phone’s authorization flag', async () => {
  const target = await createTestContext(NOW + DAY_MS);

  await restoreText(target, await createBackupText());

  expect(await storedSettings.load(target.storage)).toEqual({
    ...DEFAULT_SETTINGS,
    units: 'lb',
    wakeTime: '06:15',
    birthYear: 1990,
    healthAuthorized: false,
    isOnboarded: true,
    lastBackupAt: NOW,
  });
});

test('a restore clears the draft and the sync record', async () => {
  const target = await createPopulatedContext();
  await target.storage.setItem('tonus.sessionDraft', '{}');

  await restoreText(target, await createBackupText());

  expect(await target.storage.getAllKeys()).toEqual(['tonus.settings']);
});

test('a failure at any statement of a restore leaves rows and settings unchanged', async () => {
  const text = await createBackupText();
  const probe = await createTestContext();
  const statements = await recordStatements(probe, () => restoreText(probe, text));
  const target = await createPopulatedContext();
  await storedSettings.save(target.storage, DEFAULT_SETTINGS);
  const expectedDump = await dumpDatabase(target);

  expect(statements.at(-1)).toBe('COMMIT');
  for (const statementIndex of statements.keys()) {
    failStatement(target, statementIndex);
    await expect(restoreText(target, text)).rejects.toThrow('disk I/O error');
    expect(await dumpDatabase(target)).toEqual(expectedDump);
    expect(await storedSettings.load(target.storage)).toEqual(DEFAULT_SETTINGS);
  }
});

test('a failure to store the settings says that the history was restored', async () => {
  const target = await createTestContext();
  jest.spyOn(target.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(restoreText(target, await createBackupText())).rejects.toThrow(
    /history was restored, but your settings weren’t.*disk full/,
  );
});

test.each<[string, (text: string) => string]>([
  ['a byte order mark and a final line break', (text) => `\uFEFF${text}\r\n`],
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
])('a backup re-saved with %s restores the same rows', async (_change, resaveText) => {
  const source = await createPopulatedContext();
  const target = await createTestContext();

  await restoreText(target, resaveText((await createBackup(source)).text));

  expect(await dumpDatabase(target)).toEqual(await dumpDatabase(source));
});

test('creating a backup reports progress up to 1', async () => {
  const onProgress = jest.fn();

  await createBackup(await createPopulatedContext(), onProgress);

  expect(onProgress.mock.calls.length).toBeGreaterThan(1);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('an empty database is not backed up', async () => {
  await expect(createBackup(await createTestContext())).rejects.toThrow('nothing to back up');
});
