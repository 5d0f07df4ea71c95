import { SIGNAL_KINDS } from '@/models/health';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import {
  buildSample,
  buildSleepSample,
  buildWorkout,
  FROM,
  RING,
  START,
  TO,
  WATCH,
} from './builders';
import { HARNESSES } from './contractHarnesses';

jest.mock('react-native', () => jest.requireActual('./reactNativeMock'));

afterEach(() => jest.restoreAllMocks());

describe.each(HARNESSES)('HealthSource contract: %s', (_name, createSource) => {
  it('reports an unsupported phone as unavailable, with or without a prompt', async () => {
    const source = createSource({ isUnsupported: true });
    const expected = { status: 'unavailable', reason: 'unsupported' };
    expect(await source.getAccess()).toEqual(expected);
    expect(await source.requestAccess()).toEqual(expected);
  });

  it.each(SIGNAL_KINDS)('resolves with no %s samples from an empty store', async (kind) => {
    expect(await createSource({}).readSamples(kind, FROM, TO)).toEqual([]);
  });

  it('resolves with no samples for an empty range', async () => {
    const source = createSource({ samples: [buildSample()] });
    expect(await source.readSamples('hrv', START, START)).toEqual([]);
  });

  it('returns HRV in milliseconds', async () => {
    const source = createSource({ samples: [buildSample({ value: 62.5 })] });
    expect(await source.readSamples('hrv', FROM, TO)).toMatchObject([
      { kind: 'hrv', value: 62.5, start: START, end: START, sleepStage: null },
    ]);
  });

  it('returns resting heart rate in beats per minute, without samples of other kinds', async () => {
    const sample = buildSample({ kind: 'rhr', value: 52 });
    const source = createSource({ samples: [sample, buildSample()] });
    expect(await source.readSamples('rhr', FROM, TO)).toEqual([sample]);
  });

  it.each(['awake', 'asleep', 'light', 'deep', 'rem'] as const)(
    'returns the %s stage in minutes',
    async (sleepStage) => {
      const source = createSource({ samples: [buildSleepSample(sleepStage)] });
      expect(await source.readSamples('sleep', FROM, TO)).toContainEqual(
        buildSleepSample(sleepStage, { id: expect.any(String) }),
      );
    },
  );

  it('measures sleep across a daylight saving change in elapsed time', async () => {
    const start = Date.parse('2026-03-29T01:30:00+01:00');
    const source = createSource({ samples: [buildSleepSample('deep', { start })] });
    expect(await source.readSamples('sleep', FROM, TO)).toMatchObject([
      { start, end: Date.parse('2026-03-29T04:00:00+02:00'), value: 90 },
    ]);
  });

  it('keeps overlapping sleep of two apps apart by source id', async () => {
    const samples = [WATCH, RING].map((id) => buildSleepSample('light', { id, source: id }));
    const result = await createSource({ samples }).readSamples('sleep', FROM, TO);
    expect(result.map(({ source }) => source)).toEqual([WATCH, RING]);
  });

  it('gives samples that start together distinct ids', async () => {
    const samples = ['first', 'second'].map((id) => buildSleepSample('light', { id }));
    const result = await createSource({ samples }).readSamples('sleep', FROM, TO);
    expect(new Set(result.map(({ id }) => id)).size).toBe(2);
  });

  it('gives a sample the same id in any range', async () => {
    const source = createSource({ samples: [buildSleepSample('rem')] });
    const [sample] = await source.readSamples('sleep', FROM, TO);
    expect(await source.readSamples('sleep', START, START + 1)).toEqual([sample]);
  });

  it('includes a sample at the start of the range and excludes one at its end', async () => {
    const samples = [FROM - 1, FROM, TO - 1, TO].map((start) => buildSample({ start }));
    const result = await createSource({ samples }).readSamples('hrv', FROM, TO);
    expect(result.map(({ start }) => start)).toEqual([FROM, TO - 1]);
  });

  it('excludes a sample dated years ahead', async () => {
    const source = createSource({ samples: [buildSample({ start: Date.UTC(2105, 0) })] });
    expect(await source.readSamples('hrv', FROM, TO)).toEqual([]);
  });

  it('returns every sample of a dense range', async () => {
    const samples = Array.from({ length: 5001 }, (_, index) =>
      buildSample({ start: FROM + index * MINUTE_MS }),
    );
    expect(await createSource({ samples }).readSamples('hrv', FROM, TO)).toHaveLength(5001);
  });

  it.each([330, 0, null])(
    "returns the record's own offset %s, not the phone's",
    async (utcOffsetMin) => {
      const source = createSource({
        samples: [buildSample({ utcOffsetMin }), buildSleepSample('light', { utcOffsetMin })],
        workouts: [buildWorkout({ utcOffsetMin })],
      });
      expect(await source.readSamples('hrv', FROM, TO)).toMatchObject([{ utcOffsetMin }]);
      expect(await source.readSamples('sleep', FROM, TO)).toMatchObject([{ utcOffsetMin }]);
      expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ utcOffsetMin }]);
    },
  );

  it.each(['running', 'strength', 'yoga', 'other'] as const)(
    'returns a %s workout with its heart rate and energy',
    async (sport) => {
      const workouts = [buildWorkout({ sport, avgHr: 152, energyKcal: 640 })];
      expect(await createSource({ workouts }).readWorkouts(FROM, TO)).toEqual(workouts);
    },
  );

  it('returns missing heart rate and energy as null', async () => {
    const source = createSource({ workouts: [buildWorkout()] });
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ avgHr: null, energyKcal: null }]);
  });

  it('selects workouts by their start', async () => {
    const starts = [FROM - HOUR_MS / 2, FROM + DAY_MS, TO - 1, TO];
    const source = createSource({ workouts: starts.map((start) => buildWorkout({ start })) });
    const workouts = await source.readWorkouts(FROM, TO);
    expect(workouts.map(({ start }) => start)).toEqual([FROM + DAY_MS, TO - 1]);
  });

  it('returns workouts without heart rate when it is not authorized', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const workouts = [buildWorkout({ avgHr: 152, energyKcal: 640 })];
    const source = createSource({ workouts, unauthorizedKind: 'hr' });
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ avgHr: null, energyKcal: 640 }]);
  });

  it.each(SIGNAL_KINDS)('rejects an unauthorized %s read as a permission failure', async (kind) => {
    const source = createSource({ unauthorizedKind: kind });
    await expect(source.readSamples(kind, FROM, TO)).rejects.toMatchObject({
      name: 'HealthReadError',
      failure: 'permission',
    });
  });

  it('rejects an unauthorized workout read as a permission failure', async () => {
    const source = createSource({ unauthorizedKind: 'workout' });
    await expect(source.readWorkouts(FROM, TO)).rejects.toMatchObject({ failure: 'permission' });
  });

  it('reads one kind after another has failed', async () => {
    const source = createSource({ samples: [buildSample()], failingKind: 'sleep' });
    await expect(source.readSamples('sleep', FROM, TO)).rejects.toMatchObject({
      name: 'HealthReadError',
      failure: 'unknown',
    });
    expect(await source.readSamples('hrv', FROM, TO)).toHaveLength(1);
  });
});
