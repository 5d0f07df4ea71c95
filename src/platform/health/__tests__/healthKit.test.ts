import { createDeviceHealthSource } from '@/platform/health/deviceHealthSource.ios';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { FROM, RING, START, TO, WATCH } from './builders';
import { healthKit, resetHealthKit } from './healthKitModule';
import { Linking } from './reactNativeMock';

jest.mock('react-native', () => jest.requireActual('./reactNativeMock'));

const source = createDeviceHealthSource();
const WORKOUT = { start: START, end: START + 90 * MINUTE_MS };

beforeEach(() => {
  resetHealthKit();
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('access', () => {
  it('is unknown without a prompt', async () => {
    expect(await source.getAccess()).toEqual({ status: 'unknown' });
    expect(healthKit.authorizationRequests).toEqual([]);
  });

  it('stays unknown after the prompt, because a denial is undetectable', async () => {
    expect(await source.requestAccess()).toEqual({ status: 'unknown' });
  });

  it('is requested for six read types and no write type', async () => {
    await source.requestAccess();
    const read = [
      'HeartRateVariability',
      'SleepAnalysis',
      'RestingHeartRate',
      'Workout',
      'HeartRate',
      'ActiveEnergyBurned',
    ];
    expect(healthKit.authorizationRequests).toEqual([{ permissions: { read, write: [] } }]);
  });

  it('is changed in the Health app', async () => {
    await source.openSettings();
    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
    expect(Linking.openSettings).not.toHaveBeenCalled();
  });

  it('falls back to Settings without the Health app', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    await source.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('samples', () => {
  it('labels HRV as SDNN', async () => {
    healthKit.records.hrv = [{ start: START, value: 0.05 }];
    expect(await source.readSamples('hrv', FROM, TO)).toMatchObject([
      { value: 50, hrvMetric: 'sdnn' },
    ]);
  });

  it('keeps time in bed distinct from sleep', async () => {
    healthKit.records.sleep = [{ start: START, end: START + HOUR_MS, value: 'INBED' }];
    expect(await source.readSamples('sleep', FROM, TO)).toMatchObject([{ sleepStage: 'inBed' }]);
  });

  it('drops a sleep value that the library does not know', async () => {
    healthKit.records.sleep = [{ start: START, end: START + HOUR_MS, value: 'UNKNOWN' }];
    expect(await source.readSamples('sleep', FROM, TO)).toEqual([]);
  });

  it("gives sleep the offset of its end in the record's zone", async () => {
    const start = Date.parse('2026-03-07T23:00:00-05:00');
    const metadata = { HKTimeZone: 'America/New_York' };
    healthKit.records.sleep = [{ start, end: start + 7 * HOUR_MS, value: 'ASLEEP', metadata }];
    expect(await source.readSamples('sleep', FROM, TO)).toMatchObject([{ utcOffsetMin: -240 }]);
  });

  it('finds the offset at local midnight', async () => {
    const start = Date.parse('2026-03-10T00:00:30+09:00');
    healthKit.records.rhr = [{ start, value: 52, metadata: { HKTimeZone: 'Asia/Tokyo' } }];
    expect(await source.readSamples('rhr', FROM, TO)).toMatchObject([{ utcOffsetMin: 540 }]);
  });

  it('treats an invalid zone name as no zone', async () => {
    healthKit.records.rhr = [{ start: START, value: 52, metadata: { HKTimeZone: 'Invalid/Zone' } }];
    expect(await source.readSamples('rhr', FROM, TO)).toMatchObject([{ utcOffsetMin: null }]);
  });

  it('times out when the query never calls back', async () => {
    healthKit.failures.hrv = 'hang';
    const read = source.readSamples('hrv', FROM, TO).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await read).toMatchObject({ failure: 'timeout' });
  });

  it('leaves no timer running after a read', async () => {
    await source.readSamples('hrv', FROM, TO);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('workouts', () => {
  it("averages the heart rate of the workout's own source", async () => {
    healthKit.records.workout = [WORKOUT];
    healthKit.records.hr = [
      { start: START, value: 140, sourceId: WATCH },
      { start: START + MINUTE_MS, value: 160, sourceId: WATCH },
      { start: START, value: 90, sourceId: RING },
    ];
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ avgHr: 150 }]);
  });

  it("uses another source's heart rate when the workout's source has none", async () => {
    healthKit.records.workout = [WORKOUT];
    healthKit.records.hr = [{ start: START, value: 131, sourceId: RING }];
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ avgHr: 131 }]);
  });

  it('ignores implausible heart rate readings', async () => {
    healthKit.records.workout = [WORKOUT];
    healthKit.records.hr = [0, 150, 255, NaN].map((value) => ({ start: START, value }));
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ avgHr: 150 }]);
  });

  it("never adds active energy to the workout's own total", async () => {
    healthKit.records.workout = [{ ...WORKOUT, calories: 640 }];
    healthKit.records.energy = [{ start: START, value: 600 }];
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ energyKcal: 640 }]);
  });

  it('sums the active energy during a workout that has no total', async () => {
    healthKit.records.workout = [WORKOUT];
    healthKit.records.energy = [
      { start: START, value: 200 },
      { start: START + 80 * MINUTE_MS, value: 100 },
      { start: WORKOUT.end, value: 50 },
    ];
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ energyKcal: 300 }]);
  });

  it('waits for only one heart rate timeout and still returns the workouts', async () => {
    healthKit.records.workout = [WORKOUT, { start: START + DAY_MS, end: WORKOUT.end + DAY_MS }];
    healthKit.failures.hr = 'hang';
    const read = source.readWorkouts(FROM, TO);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(healthKit.queryLog.filter((type) => type === 'hr')).toHaveLength(1);
    expect(await read).toMatchObject([{ avgHr: null }, { avgHr: null }]);
  });
});
