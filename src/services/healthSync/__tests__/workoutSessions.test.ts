import { healthWorkoutSchema } from '@/models/health';
import { sessionSchema } from '@/models/session';
import { SPORTS } from '@/models/sport';
import { deleteSession } from '@/services/sessions/deleteSession';
import { DAY_MS, HOUR_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import { createTestContext, NOW } from '@dev/testing/builders';
import { buildWorkout, loadSyncedRows, syncWorkouts } from '@dev/testing/healthSync';

const EVENING = '2027-01-13T18:00';
const run = buildWorkout(EVENING, 60);
const phoneCopy = buildWorkout('2027-01-13T18:02', 55, { source: 'phone' });

let context: NodeContext;
beforeEach(async () => {
  context = await createTestContext();
});

describe('a new workout', () => {
  it("becomes a session with its sport's name, muscles and heart rate load", async () => {
    expect(await syncWorkouts(context, { ...run, avgHr: 152, energyKcal: 640 })).toMatchObject([
      {
        name: 'Running',
        activityType: 'cardio',
        origin: 'health',
        healthWorkoutId: run.id,
        localDate: '2027-01-13',
        muscles: {
          quads: 'supporting',
          hamstrings: 'supporting',
          glutes: 'supporting',
          calves: 'supporting',
        },
        load: 480,
        loadMethod: 'heartRate',
      },
    ]);
  });

  it('has no muscles and an estimated RPE if it is strength training', async () => {
    const [session] = await syncWorkouts(context, { ...run, sport: 'strength', avgHr: 120 });
    expect(session).toMatchObject({ rpe: null, load: 420, loadMethod: 'estimatedRpe' });
    expect(session?.muscles).toEqual({});
  });

  it("takes its date from the record's own zone", async () => {
    const tokyoRun = { ...run, utcOffsetMin: 540 };
    expect(await syncWorkouts(context, tokyoRun)).toMatchObject([{ localDate: '2027-01-14' }]);
  });

  it('lasts its elapsed time across a daylight saving change', async () => {
    const nightRide = buildWorkout('2026-10-25T01:30', 180);
    expect(await syncWorkouts(context, nightRide)).toMatchObject([
      { durationMin: 180, utcOffsetMin: 120 },
    ]);
  });

  it('is capped at 600 minutes', async () => {
    const overnight = buildWorkout('2027-01-12T18:00', 900);
    expect(await syncWorkouts(context, overnight)).toMatchObject([{ durationMin: 600 }]);
  });

  it.each([
    ['is under a minute', { end: run.start + 59_000 }],
    ['ends before it starts', { end: run.start - HOUR_MS }],
    ['ends in the future', { end: NOW + HOUR_MS }],
    ['has no valid end', { end: NaN }],
  ])('is skipped if it %s', async (_case, fields) => {
    expect(await syncWorkouts(context, { ...run, ...fields })).toEqual([]);
  });

  it.each([0, -5, 0.2, 90_000, NaN, Infinity])(
    'loses a heart rate or energy of %d',
    async (value) => {
      expect(
        await syncWorkouts(context, { ...run, avgHr: value, energyKcal: value }),
      ).toMatchObject([{ avgHr: null, energyKcal: null, loadMethod: 'estimatedRpe' }]);
    },
  );

  it('is stored as rows that a backup accepts, in every sport', async () => {
    const workouts = SPORTS.map((sport, index) => {
      const start = run.start - index * DAY_MS;
      const end = start + 2_345_678;
      return { ...run, id: sport, sport, start, end, avgHr: 141.6, energyKcal: 410.27 };
    });
    await syncWorkouts(context, ...workouts);

    const rows = await loadSyncedRows(context);
    expect(sessionSchema.array().parse(rows.sessions)).toHaveLength(SPORTS.length);
    expect(healthWorkoutSchema.array().parse(rows.workouts)).toHaveLength(SPORTS.length);
  });
});

describe('a re-read workout', () => {
  it('changes nothing', async () => {
    const sessions = await syncWorkouts(context, run);
    context.clock.now += HOUR_MS;
    expect(await syncWorkouts(context, run)).toEqual(sessions);
  });

  it('supplies heart rate and energy that arrived late', async () => {
    await syncWorkouts(context, run);
    expect(await syncWorkouts(context, { ...run, avgHr: 152, energyKcal: 640 })).toMatchObject([
      { avgHr: 152, energyKcal: 640, load: 480 },
    ]);
  });

  it('keeps a heart rate that could not be read this time', async () => {
    await syncWorkouts(context, { ...run, avgHr: 152 });
    expect(await syncWorkouts(context, run)).toMatchObject([{ avgHr: 152 }]);
  });

  it('follows a correction made in the recording app', async () => {
    await syncWorkouts(context, run);
    const corrected = buildWorkout('2027-01-10T09:00', 30, { id: run.id, sport: 'cycling' });
    expect(await syncWorkouts(context, corrected)).toMatchObject([
      { name: 'Cycling', durationMin: 30, localDate: '2027-01-10' },
    ]);
  });

  it('keeps its date when it arrives with another offset', async () => {
    await syncWorkouts(context, run);
    expect(await syncWorkouts(context, { ...run, utcOffsetMin: 540, avgHr: 150 })).toMatchObject([
      { localDate: '2027-01-13', avgHr: 150 },
    ]);
  });
});

describe("two apps' copies of one workout", () => {
  it('count once when they differ only in energy, which is never summed', async () => {
    const copies = [400, 520].map((energyKcal) => ({ ...run, id: `${energyKcal}`, energyKcal }));
    expect(await syncWorkouts(context, ...copies)).toMatchObject([{ energyKcal: 400, load: 40 }]);
  });

  it('keep the one with heart rate, and the energy of the other', async () => {
    expect(
      await syncWorkouts(context, { ...run, energyKcal: 600 }, { ...phoneCopy, avgHr: 150 }),
    ).toMatchObject([{ healthWorkoutId: phoneCopy.id, durationMin: 55, energyKcal: 600 }]);
  });

  it('keep the one with heart rate when it arrives in a later sync', async () => {
    const [first] = await syncWorkouts(context, run);
    expect(await syncWorkouts(context, run, { ...phoneCopy, avgHr: 150 })).toMatchObject([
      { id: first?.id, healthWorkoutId: phoneCopy.id, durationMin: 55, avgHr: 150 },
    ]);
  });

  it('are told apart from consecutive workouts', async () => {
    expect(await syncWorkouts(context, run, buildWorkout('2027-01-13T19:00', 60))).toHaveLength(2);
  });
});

describe('a deleted import', () => {
  beforeEach(async () => {
    const [session] = await syncWorkouts(context, run);
    await deleteSession(context, session!.id);
  });

  it.each([
    ['unchanged', [run]],
    ['with a late heart rate', [{ ...run, avgHr: 150 }]],
    ['under a new id', [{ ...run, id: 'rewritten' }]],
    ["as a second app's copy", [run, { ...phoneCopy, avgHr: 150 }]],
  ])('does not return %s', async (_case, workouts) => {
    expect(await syncWorkouts(context, ...workouts)).toEqual([]);
  });
});

it('keeps the session of a workout that left the health store', async () => {
  await syncWorkouts(context, run);
  expect(await syncWorkouts(context, buildWorkout('2027-01-12T07:00', 30))).toHaveLength(2);
});

it('stores no session when writing its workout fails', async () => {
  await context.connection.execAsync(
    "CREATE TRIGGER refuse BEFORE INSERT ON health_workouts BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await expect(syncWorkouts(context, run)).rejects.toMatchObject({ message: 'disk full' });
  expect((await loadSyncedRows(context)).sessions).toEqual([]);
});
