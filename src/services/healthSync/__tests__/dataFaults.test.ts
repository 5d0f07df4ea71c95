import { readReadinessDay } from '@/services/readinessDays';
import { addDays, HOUR_MS } from '@/utils/time';
import type { NodeContext } from '@dev/node/nodeContext';
import {
  buildNight,
  buildReading,
  buildSleep,
  createTestContext,
  TODAY,
} from '@dev/testing/builders';
import { syncSamples, syncStoreState } from '@dev/testing/healthSync';

// Shapes of data that watches and phones really write. Workout faults are in the workout suites.

const BEDTIME = '2027-01-13T23:00';

let context: NodeContext;
beforeEach(async () => {
  context = await createTestContext();
});

describe('sleep', () => {
  it('recorded by two apps counts once, from the one with stages', async () => {
    expect(
      await syncSamples(
        context,
        buildSleep(BEDTIME, `${TODAY}T05:20`, 'asleep', 'phone'),
        buildSleep(BEDTIME, `${TODAY}T05:00`, 'light', 'watch'),
      ),
    ).toMatchObject([{ sleepMin: 360, sleepSeriesId: 'watch' }]);
  });

  it('recorded as a whole and as stages counts once', async () => {
    expect(
      await syncSamples(
        context,
        buildSleep(BEDTIME, `${TODAY}T05:49`),
        buildSleep(BEDTIME, `${TODAY}T02:00`, 'deep'),
        buildSleep(`${TODAY}T02:00`, `${TODAY}T05:48`, 'rem'),
      ),
    ).toMatchObject([{ sleepMin: 409 }]);
  });

  it('is a gap when only time in bed was recorded', async () => {
    expect(
      await syncSamples(
        context,
        buildSleep(BEDTIME, `${TODAY}T07:00`, 'inBed', 'phone'),
        buildSleep(BEDTIME, `${TODAY}T06:30`, 'inBed', 'watch'),
      ),
    ).toEqual([]);
  });

  it('written as six growing sessions is the longest of them', async () => {
    const sessions = [1, 2, 3, 4, 5, 6].map((hour) => buildSleep(BEDTIME, `${TODAY}T0${hour}:00`));
    expect(await syncSamples(context, ...sessions)).toMatchObject([{ sleepMin: 420 }]);
  });

  it('split in two is joined, without the gap', async () => {
    expect(
      await syncSamples(
        context,
        buildSleep('2027-01-13T20:30', `${TODAY}T01:01`),
        buildSleep(`${TODAY}T02:30`, `${TODAY}T07:37`),
      ),
    ).toMatchObject([{ sleepMin: 578 }]);
  });

  it('excludes awake stages', async () => {
    expect(
      await syncSamples(
        context,
        buildSleep(BEDTIME, `${TODAY}T07:00`),
        buildSleep(`${TODAY}T03:00`, `${TODAY}T03:40`, 'awake'),
      ),
    ).toMatchObject([{ sleepMin: 440 }]);
  });

  it('excludes a nap', async () => {
    expect(
      await syncSamples(
        context,
        buildSleep('2027-01-12T23:00', '2027-01-13T06:00'),
        buildSleep('2027-01-13T14:00', '2027-01-13T15:30'),
      ),
    ).toMatchObject([{ sleepMin: 420 }]);
  });

  it('belongs to the wake date, including its stages before midnight', async () => {
    expect(
      await syncSamples(
        context,
        buildSleep('2027-01-13T22:00', '2027-01-13T23:30', 'deep'),
        buildSleep('2027-01-13T23:30', `${TODAY}T06:00`, 'light'),
      ),
    ).toMatchObject([{ date: TODAY, sleepMin: 480 }]);
  });
});

describe('resting heart rate', () => {
  it('written 11 hours after its timestamp arrives in the next sync', async () => {
    const recent = buildReading('rhr', `${TODAY}T07:00`, 50, 'ring');
    await syncSamples(context, recent);
    context.clock.now += 3 * HOUR_MS;
    expect(
      await syncSamples(context, recent, buildReading('rhr', '2027-01-13T23:59', 54)),
    ).toMatchObject([{ rhrBpm: 54 }, { rhrBpm: 50 }]);
  });

  it('deleted and rewritten by the watch replaces the cached value', async () => {
    const older = buildReading('rhr', '2027-01-12T07:00', 51);
    await syncSamples(context, older, buildReading('rhr', '2027-01-13T09:00', 58));
    expect(
      await syncSamples(context, older, buildReading('rhr', '2027-01-13T07:00', 53)),
    ).toMatchObject([{ rhrBpm: 51 }, { rhrBpm: 53 }]);
  });

  it('that a watch never shares gives a partial score, not a failure', async () => {
    const samples = buildNight(TODAY).filter(({ kind }) => kind !== 'rhr');
    const { failures } = await syncStoreState(context, { samples });

    const day = await context.database.read((sql) => readReadinessDay(sql, TODAY, TODAY));
    expect(failures).toEqual({});
    expect(day?.readiness).toMatchObject({ isPartial: true, components: { rhr: 0 } });
  });
});

describe('HRV', () => {
  const night = buildSleep('2027-01-12T23:00', '2027-01-13T06:30');

  it('is the mean of the night, without daytime readings', async () => {
    expect(
      await syncSamples(
        context,
        night,
        buildReading('hrv', '2027-01-12T23:40', 70),
        buildReading('hrv', '2027-01-13T04:10', 90),
        buildReading('hrv', '2027-01-13T10:00', 30),
      ),
    ).toMatchObject([{ date: '2027-01-13', hrvMs: 80 }]);
  });

  it('stamped once, just after waking, counts as asleep', async () => {
    expect(
      await syncSamples(context, night, buildReading('hrv', '2027-01-13T06:31', 64)),
    ).toMatchObject([{ hrvMs: 64, hrvSeriesId: 'watch|rmssd|asleep' }]);
  });

  it.each([{ source: 'ring' }, { hrvMetric: 'sdnn' }] as const)(
    'with %j starts its own baseline',
    async (changes) => {
      const history = Array.from({ length: 10 }, (_, index) =>
        buildReading('hrv', `${addDays(TODAY, -1 - index)}T03:00`, 60),
      );
      await syncSamples(context, ...history, {
        ...buildReading('hrv', `${TODAY}T03:00`, 95),
        ...changes,
      });

      const day = await context.database.read((sql) => readReadinessDay(sql, TODAY, TODAY));
      expect(day?.hrv).toMatchObject({ value: 95, baseline: null, baselineDayCount: 0 });
    },
  );
});

it('drops future, non-finite and implausible samples', async () => {
  // The range filter of a faulty store is no protection.
  jest
    .spyOn(context.healthSource, 'readSamples')
    .mockResolvedValue([
      buildReading('rhr', '2105-01-13T07:00', 55),
      buildReading('rhr', '2027-01-13T07:00', NaN),
      buildReading('rhr', '2027-01-12T07:00', 0),
      buildReading('hrv', '2027-01-12T03:00', 900),
    ]);
  expect(await syncSamples(context)).toEqual([]);
});
