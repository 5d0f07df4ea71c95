import type { SignalKind, SleepStage, SourceSample } from '@/models/health';
import type { Interval } from '@/models/time';
import { startsInRange } from '@/platform/health/timeRange';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

import { queryHealthKit, type HealthKitSample } from './client';
import { getRecordUtcOffsetMin, parseHealthKitDate } from './dates';

// UNKNOWN is omitted: it is a category value newer than the library, and may not be sleep.
const SLEEP_STAGES: Record<string, SleepStage> = {
  INBED: 'inBed',
  AWAKE: 'awake',
  ASLEEP: 'asleep',
  CORE: 'light',
  DEEP: 'deep',
  REM: 'rem',
};

function toBaseSample(
  kind: SignalKind,
  record: HealthKitSample<unknown>,
): Omit<SourceSample, 'value'> {
  const start = parseHealthKitDate(record.startDate);
  const end = parseHealthKitDate(record.endDate);
  return {
    id: record.id,
    kind,
    start,
    end,
    source: record.sourceId,
    sleepStage: null,
    hrvMetric: null,
    utcOffsetMin: getRecordUtcOffsetMin(record.metadata, kind === 'sleep' ? end : start),
  };
}

const SAMPLE_READERS: Record<SignalKind, (range: Interval) => Promise<SourceSample[]>> = {
  async hrv(range) {
    const records = await queryHealthKit('getHeartRateVariabilitySamples', range);
    // The native query returns seconds and ignores the `unit` option.
    return records.map((record) => ({
      ...toBaseSample('hrv', record),
      value: record.value * SECOND_MS,
      hrvMetric: 'sdnn',
    }));
  },

  async rhr(range) {
    const records = await queryHealthKit('getRestingHeartRateSamples', range);
    return records.map((record) => ({ ...toBaseSample('rhr', record), value: record.value }));
  },

  async sleep(range) {
    const records = await queryHealthKit('getSleepSamples', range);
    return records.flatMap((record) => {
      const sleepStage = SLEEP_STAGES[record.value];
      if (!sleepStage) return [];
      const sample = toBaseSample('sleep', record);
      return { ...sample, value: (sample.end - sample.start) / MINUTE_MS, sleepStage };
    });
  },
};

export async function readHealthKitSamples(
  kind: SignalKind,
  range: Interval,
): Promise<SourceSample[]> {
  const samples = await SAMPLE_READERS[kind](range);
  return samples.filter((sample) => startsInRange(sample, range));
}
