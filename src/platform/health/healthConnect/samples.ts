import type { SignalKind, SleepStage, SourceSample } from '@/models/health';
import type { Interval } from '@/models/time';
import { startsInRange } from '@/platform/health/timeRange';
import { DAY_MS, MINUTE_MS } from '@/utils/time';

import {
  readAllRecords,
  toInterval,
  toUtcOffsetMin,
  type HealthConnectRecords,
  type InstantRecord,
} from './client';

/** Keyed by `SleepSessionRecord.STAGE_TYPE_*`; 0 (unknown) is omitted. */
const SLEEP_STAGES: Record<number, SleepStage> = {
  1: 'awake',
  2: 'asleep',
  3: 'awake', // Out of bed
  4: 'light',
  5: 'deep',
  6: 'rem',
  7: 'awake', // Awake in bed, which the library's constants lack
};

function toInstantSample(kind: SignalKind, record: InstantRecord, value: number): SourceSample {
  const time = Date.parse(record.time);
  return {
    id: record.metadata.id,
    kind,
    start: time,
    end: time,
    value,
    source: record.metadata.dataOrigin,
    sleepStage: null,
    hrvMetric: kind === 'hrv' ? 'rmssd' : null,
    utcOffsetMin: toUtcOffsetMin(record.zoneOffset),
  };
}

function toSleepSamples(session: HealthConnectRecords['SleepSession']): SourceSample[] {
  const createSample = (id: string, interval: Interval, sleepStage: SleepStage): SourceSample => ({
    id,
    kind: 'sleep',
    ...interval,
    value: (interval.end - interval.start) / MINUTE_MS,
    source: session.metadata.dataOrigin,
    sleepStage,
    hrvMetric: null,
    utcOffsetMin: toUtcOffsetMin(session.endZoneOffset),
  });

  const stageSamples = session.stages.flatMap((stage) => {
    const sleepStage = SLEEP_STAGES[stage.stage];
    if (!sleepStage) return [];
    const interval = toInterval(stage);
    // Stages have no id. Their start is unique, and stable when the writer inserts another stage.
    return createSample(`${session.metadata.id}:${interval.start}`, interval, sleepStage);
  });
  if (stageSamples.some(({ sleepStage }) => sleepStage !== 'awake')) return stageSamples;

  // Without an asleep stage the whole session is sleep; sleep assembly subtracts the awake samples.
  return [createSample(session.metadata.id, toInterval(session), 'asleep'), ...stageSamples];
}

const SAMPLE_READERS: Record<SignalKind, (range: Interval) => Promise<SourceSample[]>> = {
  async hrv(range) {
    const records = await readAllRecords('HeartRateVariabilityRmssd', range);
    return records.map((record) =>
      toInstantSample('hrv', record, record.heartRateVariabilityMillis),
    );
  },

  async rhr(range) {
    const records = await readAllRecords('RestingHeartRate', range);
    return records.map((record) => toInstantSample('rhr', record, record.beatsPerMinute));
  },

  async sleep({ start, end }) {
    // The filter tests the session's start, and a stage in the range can belong to an earlier one.
    const sessions = await readAllRecords('SleepSession', { start: start - DAY_MS, end });
    return sessions.flatMap(toSleepSamples);
  },
};

export async function readHealthConnectSamples(
  kind: SignalKind,
  range: Interval,
): Promise<SourceSample[]> {
  const samples = await SAMPLE_READERS[kind](range);
  return samples.filter((sample) => startsInRange(sample, range));
}
