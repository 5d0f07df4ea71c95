import { selectCustomExercises } from '@/database/exerciseRepository';
import { findCatalogueExerciseByName } from '@/domain/exercises/catalogueLookup';
import { importCsv } from '@/services/import/importCsv';
import { loadAllSessions } from '@dev/node/storedSessions';
import { createTestContext } from '@dev/testing/builders';
import {
  buildFitNotesCsv,
  buildStrongCsv,
  importIntoEmptyDatabase,
} from '@dev/testing/importFiles';

const LEG_PRESS_ID = findCatalogueExerciseByName('Leg press')!.id;
const LATER_DATE = '2026-09-02 18:00:00';

it('resolves each app’s spelling of a lift to one exercise', async () => {
  const names = ['Bench Press (Barbell)', 'Flat Barbell Bench Press', 'Barbell Bench Press'];
  const { summary, sessions } = await importIntoEmptyDatabase(
    buildStrongCsv(...names.map((name) => ({ 'Exercise Name': name }))),
  );
  expect(summary.matchedSetCount).toBe(3);
  expect(new Set(sessions[0]?.topSets.map(({ exerciseId }) => exerciseId)).size).toBe(1);
});

it('lists unmatched names by use, once per exercise', async () => {
  const { summary } = await importIntoEmptyDatabase(
    buildStrongCsv(
      { 'Exercise Name': 'Atlas Thing' },
      { 'Exercise Name': 'Yellow Sled' },
      { 'Exercise Name': 'yellow-sled', Date: LATER_DATE },
    ),
  );
  expect(summary.unmatchedExercises).toEqual([
    { name: 'Yellow Sled', sessionCount: 2 },
    { name: 'Atlas Thing', sessionCount: 1 },
  ]);
});

it('gives a custom exercise the muscles of its FitNotes category', async () => {
  const context = await createTestContext();
  await importCsv(context, buildFitNotesCsv('2026-08-26,Gironda Pull,Back,40,kgs,8,,,'));
  expect(await context.database.read(selectCustomExercises)).toMatchObject([
    { name: 'Gironda Pull', muscles: { lats: 'primary', upper_back: 'primary' } },
  ]);
});

it('types an unmatched exercise in the Cardio category as cardio', async () => {
  const { sessions } = await importIntoEmptyDatabase(
    buildFitNotesCsv('2026-08-26,Park Loop,Cardio,,,,,,0:40:00'),
  );
  expect(sessions).toMatchObject([{ activityType: 'cardio', durationMin: 40 }]);
});

it('applies a mapping, and remembers it for the next import', async () => {
  const context = await createTestContext();
  const row = { 'Exercise Name': 'Yellow Sled' };
  const exerciseIdsByName = new Map([['Yellow Sled', LEG_PRESS_ID]]);
  await importCsv(context, buildStrongCsv(row), { unit: 'kg', exerciseIdsByName });
  await importCsv(context, buildStrongCsv({ ...row, Date: LATER_DATE }), { unit: 'kg' });

  const expected = { muscles: { quads: 'primary' }, topSets: [{ exerciseId: LEG_PRESS_ID }] };
  expect(await loadAllSessions(context)).toMatchObject([expected, expected]);
  expect(await context.database.read(selectCustomExercises)).toEqual([]);
});
