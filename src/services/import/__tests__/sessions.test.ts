import { sessionSchema, topSetSchema } from '@/models/session';
import { NOW, parseLocalTime, TODAY } from '@dev/testing/builders';
import {
  buildFitNotesCsv,
  buildStrongCsv,
  importIntoEmptyDatabase,
  type StrongRow,
} from '@dev/testing/importFiles';

function importRows(...rows: StrongRow[]) {
  return importIntoEmptyDatabase(buildStrongCsv(...rows));
}

function repeatRow(rowCount: number, row: StrongRow = {}): StrongRow[] {
  return Array.from({ length: rowCount }, () => row);
}

const REST_ROW = { 'Set Order': 'Rest Timer', Weight: 0, Reps: 0, Seconds: 120 };
const RUN_ROW = { 'Exercise Name': 'Running', Weight: 0, Reps: 0, Distance: 5, Seconds: 1800 };

describe('sets', () => {
  it('joins consecutive identical sets, across rest rows', async () => {
    const { sessions } = await importRows({}, REST_ROW, {}, { Weight: 90 }, {});
    expect(sessions[0]?.topSets.map(({ weightKg, setCount }) => [weightKg, setCount])).toEqual([
      [100, 2],
      [90, 1],
      [100, 1],
    ]);
  });

  it('gives a warm-up no set and no record', async () => {
    const { sessions } = await importRows({ 'Set Order': 'W', Weight: 200 }, {});
    expect(sessions[0]?.topSets).toMatchObject([{ weightKg: 100, isPR: true }]);
  });

  it('counts every skipped row under its reason', async () => {
    const { summary } = await importRows(
      {},
      REST_ROW,
      RUN_ROW,
      { 'Set Order': 'W' },
      { ...REST_ROW, 'Set Order': 'Note' },
      { Reps: 0 },
      { Reps: 101 },
      { Weight: 1001 },
      { Weight: 'n/a' },
      { Date: '2027-01-14 09:00:00' },
    );
    expect(summary.setCount).toBe(1);
    expect(summary.skippedRowCounts).toEqual({
      rest: 1,
      timed: 1,
      warmUp: 1,
      note: 1,
      noReps: 1,
      tooManyReps: 1,
      tooHeavy: 1,
      unreadable: 1,
      future: 1,
      notStarted: 0,
    });
  });

  it('keeps more than 1,000 lb, which is within the stored limit', async () => {
    const { summary } = await importIntoEmptyDatabase(buildStrongCsv({ Weight: 1100 }), {
      unit: 'lb',
    });
    expect(summary.setCount).toBe(1);
  });

  it('stores a negative weight as the assistance of an assisted exercise', async () => {
    const { sessions } = await importRows({ 'Exercise Name': 'Pull Up (Assisted)', Weight: -20 });
    expect(sessions[0]?.topSets).toMatchObject([{ weightKg: 20, e1rm: null }]);
  });

  it('flags records by date, whatever the order of the file', async () => {
    const { sessions } = await importRows(
      { Date: '2026-08-28 18:00:00', Weight: 105 },
      { Date: '2026-08-24 18:00:00', Weight: 100 },
      { Date: '2026-08-26 18:00:00', Weight: 95 },
    );
    expect(sessions.map(({ topSets }) => topSets[0]?.isPR)).toEqual([true, false, true]);
  });
});

describe('sessions', () => {
  it('keeps two workouts of one day apart', async () => {
    const { summary } = await importRows({ Date: '2026-08-26 07:00:00' }, {});
    expect(summary.sessionCount).toBe(2);
  });

  it('keeps two titles with one start apart', async () => {
    const { summary } = await importRows({}, { 'Workout Name': 'Abs' });
    expect(summary.sessionCount).toBe(2);
  });

  it('joins rows whose titles differ only in letter case', async () => {
    const { summary } = await importRows({}, { 'Workout Name': 'PUSH' });
    expect(summary.sessionCount).toBe(1);
  });

  it('makes no session of rest rows alone', async () => {
    const { summary } = await importRows({}, { ...REST_ROW, Date: '2026-08-27 18:00:00' });
    expect(summary.sessionCount).toBe(1);
  });

  it('dates a workout that crosses midnight by its start', async () => {
    const { sessions } = await importIntoEmptyDatabase(
      'start_time,end_time,exercise_title,set_type,weight_kg,reps\n"31 Dec 2025, 23:30","1 Jan 2026, 00:40",Squat,normal,100,5',
    );
    expect(sessions).toMatchObject([{ localDate: '2025-12-31', durationMin: 70 }]);
  });

  it.each([
    ['5m', 6, 5, false],
    ['4h', 6, 240, false],
    ['4m', 6, 18, true],
    ['4h 1m', 6, 18, true],
    ['', 2, 10, true],
    ['234h 29m', 70, 180, true],
  ])(
    'turns a duration of %j with %d sets into %d min',
    async (Duration, setCount, durationMin, isDurationEstimated) => {
      const { sessions } = await importRows(...repeatRow(setCount, { Duration }));
      expect(sessions).toMatchObject([{ durationMin, isDurationEstimated }]);
    },
  );

  it('estimates the duration of a run from its own time', async () => {
    const { sessions } = await importRows({ ...RUN_ROW, Duration: '' });
    expect(sessions).toMatchObject([{ durationMin: 30 }]);
  });

  it('starts a date without a time at noon, or now if that is earlier', async () => {
    const { sessions } = await importIntoEmptyDatabase(
      buildFitNotesCsv('2027-01-13,Squat,Legs,100,kgs,5,,,', `${TODAY},Squat,Legs,100,kgs,5,,,`),
    );
    expect(sessions).toMatchObject([
      { start: parseLocalTime('2027-01-13T12:00'), isStartEstimated: true },
      { start: NOW, isStartEstimated: true },
    ]);
  });

  it('takes the mean RPE of the working sets that have one', async () => {
    const { sessions } = await importRows(
      { 'Set Order': 'W', RPE: 3 },
      { RPE: 8.5 },
      { RPE: 9.5 },
      {},
    );
    expect(sessions).toMatchObject([{ rpe: 9, load: 62 * 9, loadMethod: 'rpe' }]);
  });

  it('estimates the load without any RPE', async () => {
    const { sessions } = await importRows({});
    expect(sessions).toMatchObject([{ rpe: null, load: 62 * 7, loadMethod: 'estimatedRpe' }]);
  });

  it.each([
    [['Running'], 'cardio'],
    [['Plank'], 'core'],
    [['Stretching'], 'mobility'],
    [['Running', 'Plank'], 'hybrid'],
    [['Running', 'Squat'], 'strength'],
  ])('types a session of %j as %s', async (names, activityType) => {
    const { sessions } = await importRows(
      ...names.map((name) => ({ ...RUN_ROW, 'Exercise Name': name })),
    );
    expect(sessions).toMatchObject([{ activityType }]);
  });

  it('takes muscles from a timed row', async () => {
    const { sessions } = await importRows({ 'Exercise Name': 'Plank', Reps: 0, Seconds: 60 });
    expect(sessions).toMatchObject([{ muscles: { abs: 'primary' }, topSets: [] }]);
  });

  it('keeps each note once', async () => {
    const row = { 'Workout Notes': '"Tired,\nbut fine"', Notes: 'Paused' };
    const { sessions } = await importRows(row, row);
    expect(sessions[0]?.notes).toBe('Tired,\nbut fine\nBench Press (Barbell): Paused');
  });
});

describe('values beyond the limits', () => {
  const rows = [
    { 'Workout Name': 'x'.repeat(300), 'Exercise Name': 'y'.repeat(300), Notes: 'z'.repeat(6000) },
    { Weight: -20, Reps: 7.5, RPE: 85 },
    ...repeatRow(150),
  ];

  it('are stored within the schemas that a backup validates', async () => {
    const { sessions } = await importRows(...rows);
    expect(sessions).toHaveLength(2);
    for (const { topSets, ...session } of sessions) {
      expect(sessionSchema.parse(session)).toEqual(session);
      expect(topSetSchema.array().parse(topSets)).toEqual(topSets);
    }
  });

  it('are reported', async () => {
    const { summary } = await importRows(...rows);
    expect(summary).toMatchObject({
      setCount: 152,
      adjustmentCounts: { shortenedText: 1, negativeWeight: 1, partialReps: 1 },
    });
  });
});
