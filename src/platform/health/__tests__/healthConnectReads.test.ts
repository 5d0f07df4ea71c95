import { createDeviceHealthSource } from '@/platform/health/deviceHealthSource.android';
import type { HealthSource } from '@/platform/health/healthSource';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/time';

import { FROM, RING, START, TO, WATCH } from './builders';
import {
  buildEnergy,
  buildInstantRecord,
  buildIntervalRecord,
  buildStage,
  buildZoneOffset,
  createNativeError,
  formatInstant,
  healthConnect,
  resetHealthConnect,
} from './healthConnectModule';

jest.mock('react-native', () => jest.requireActual('./reactNativeMock'));

const QUOTA_ERROR = createNativeError('SERVICE_UNAVAILABLE', 'API call quota exceeded');

let source: HealthSource;

beforeEach(() => {
  resetHealthConnect();
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  source = createDeviceHealthSource();
});

describe('paging and errors', () => {
  function storeHrv(recordCount: number): void {
    healthConnect.records.HeartRateVariabilityRmssd = Array.from(
      { length: recordCount },
      (_, index) =>
        buildInstantRecord({ start: FROM + index * MINUTE_MS }, { heartRateVariabilityMillis: 48 }),
    );
  }

  it('labels HRV as RMSSD', async () => {
    storeHrv(1);
    expect(await source.readSamples('hrv', FROM, TO)).toMatchObject([{ hrvMetric: 'rmssd' }]);
  });

  it('stops at an empty page token', async () => {
    storeHrv(3);
    healthConnect.lastPageToken = '';
    expect(await source.readSamples('hrv', FROM, TO)).toHaveLength(3);
  });

  it('rejects when the page tokens never end', async () => {
    healthConnect.lastPageToken = '0';
    await expect(source.readSamples('hrv', FROM, TO)).rejects.toThrow('exceeded 100 pages');
  });

  it('rejects instead of returning the pages before a failed one', async () => {
    storeHrv(5001);
    healthConnect.getFailure = ({ pageToken }) =>
      pageToken !== undefined && createNativeError('IO_EXCEPTION', 'Read failed');
    await expect(source.readSamples('hrv', FROM, TO)).rejects.toMatchObject({ failure: 'unknown' });
  });

  it('recognizes a quota error by its message and does not retry', async () => {
    healthConnect.getFailure = () => QUOTA_ERROR;
    await expect(source.readSamples('hrv', FROM, TO)).rejects.toMatchObject({ failure: 'quota' });
    expect(healthConnect.calls).toHaveLength(1);
  });

  it('times out when a call never settles', async () => {
    healthConnect.getFailure = () => 'hang';
    const read = source.readSamples('hrv', FROM, TO).catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await read).toMatchObject({ failure: 'timeout' });
  });
});

describe('sleep', () => {
  /** Stores an eight-hour session that begins with one hour of each of `stageCodes`. */
  function storeSession(stageCodes: number[], fields: object = {}): void {
    const stages = stageCodes.map((code, index) =>
      buildStage(code, START + index * HOUR_MS, START + (index + 1) * HOUR_MS),
    );
    healthConnect.records.SleepSession = [
      buildIntervalRecord({ start: START, end: START + 8 * HOUR_MS }, { stages, ...fields }),
    ];
  }

  async function readStages(from = FROM): Promise<unknown[]> {
    const samples = await source.readSamples('sleep', from, TO);
    return samples.map(({ sleepStage, value }) => [sleepStage, value]);
  }

  it.each([1, 3, 7])('treats stage %i as awake', async (code) => {
    storeSession([4, code]);
    expect(await readStages()).toEqual([
      ['light', 60],
      ['awake', 60],
    ]);
  });

  it('drops unknown stages from a staged session', async () => {
    storeSession([0, 5]);
    expect(await readStages()).toEqual([['deep', 60]]);
  });

  it.each([[[]], [[0, 0]]])('uses the session length when its stages are %j', async (codes) => {
    storeSession(codes);
    expect(await readStages()).toEqual([['asleep', 480]]);
  });

  it('returns the session and its interruptions when only awake stages are recorded', async () => {
    storeSession([1]);
    expect(await readStages()).toEqual([
      ['asleep', 480],
      ['awake', 60],
    ]);
  });

  it('returns the stages in the range of a session that started before it', async () => {
    storeSession([4, 6]);
    expect(await readStages(START + HOUR_MS)).toEqual([['rem', 60]]);
  });

  it('gives each stage its own id', async () => {
    storeSession([4, 5, 4]);
    const samples = await source.readSamples('sleep', FROM, TO);
    expect(new Set(samples.map(({ id }) => id)).size).toBe(3);
  });

  it("uses the offset of the session's end", async () => {
    storeSession([4], {
      startZoneOffset: buildZoneOffset(60),
      endZoneOffset: buildZoneOffset(120),
    });
    expect(await source.readSamples('sleep', FROM, TO)).toMatchObject([{ utcOffsetMin: 120 }]);
  });
});

describe('workouts', () => {
  const END = START + HOUR_MS;

  function storeWorkouts(starts: number[]): void {
    healthConnect.records.ExerciseSession = starts.map((start) =>
      buildIntervalRecord({ start, end: start + HOUR_MS }, { exerciseType: 56 }),
    );
  }

  function buildEnergyRecord(recordSource: string, kcal: number, start = START) {
    return buildIntervalRecord(
      { start, end: END, source: recordSource },
      { energy: buildEnergy(kcal) },
    );
  }

  it('loses only the value whose aggregate fails', async () => {
    storeWorkouts([START, START + DAY_MS]);
    healthConnect.aggregates.set(START, { bpm: 150, kcal: 500 });
    healthConnect.aggregates.set(START + DAY_MS, { bpm: 140, kcal: 400 });
    healthConnect.getFailure = ({ recordType, start }) =>
      recordType === 'HeartRate' &&
      start === START &&
      createNativeError('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.');
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([
      { avgHr: null, energyKcal: 500 },
      { avgHr: 140, energyKcal: 400 },
    ]);
  });

  it('rejects when an aggregate exceeds the quota', async () => {
    storeWorkouts([START]);
    healthConnect.getFailure = ({ method }) => method === 'aggregateRecord' && QUOTA_ERROR;
    await expect(source.readWorkouts(FROM, TO)).rejects.toMatchObject({ failure: 'quota' });
  });

  it('spends no quota on types that are not granted', async () => {
    storeWorkouts([START]);
    healthConnect.grantedTypes = ['ExerciseSession'];
    await source.readWorkouts(FROM, TO);
    expect(healthConnect.calls).toMatchObject([{ recordType: 'ExerciseSession' }]);
  });

  it('averages the raw readings inside the workout when the aggregate is empty', async () => {
    storeWorkouts([START]);
    const samples = [
      { time: formatInstant(START - MINUTE_MS), beatsPerMinute: 70 },
      { time: formatInstant(START), beatsPerMinute: 140 },
      { time: formatInstant(START + MINUTE_MS), beatsPerMinute: 160 },
      { time: '2105-01-01T00:00:00Z', beatsPerMinute: 80 },
    ];
    healthConnect.records.HeartRate = [
      buildIntervalRecord({ start: START - MINUTE_MS, end: END }, { samples }),
    ];
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ avgHr: 150 }]);
  });

  it("takes raw energy from the workout's source alone when the aggregate is empty", async () => {
    storeWorkouts([START]);
    healthConnect.records.ActiveCaloriesBurned = [
      buildEnergyRecord(WATCH, 500),
      buildEnergyRecord(RING, 550),
    ];
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ energyKcal: 500 }]);
  });

  it('prorates a raw energy record that extends beyond the workout', async () => {
    storeWorkouts([START]);
    healthConnect.records.ActiveCaloriesBurned = [buildEnergyRecord(RING, 600, START - HOUR_MS)];
    expect(await source.readWorkouts(FROM, TO)).toMatchObject([{ energyKcal: 300 }]);
  });
});
