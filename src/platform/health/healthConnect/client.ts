import { aggregateRecord, readRecords } from 'react-native-health-connect';

import type { HealthReadFailure } from '@/models/healthSync';
import type { Interval } from '@/models/time';
import { HealthReadError } from '@/platform/health/healthSource';
import { createNativeCaller, type NativeError } from '@/platform/health/nativeCall';

// The payload types follow the library's React*Record.kt and list only the fields in use. Its
// TypeScript types omit the interval offsets and mark `metadata` as optional.

type ZoneOffset = { totalSeconds: number } | null;

interface BaseRecord {
  metadata: { id: string; dataOrigin: string };
}

export interface InstantRecord extends BaseRecord {
  time: string;
  zoneOffset: ZoneOffset;
}

interface IntervalRecord extends BaseRecord {
  startTime: string;
  endTime: string;
  startZoneOffset: ZoneOffset;
  endZoneOffset: ZoneOffset;
}

export interface HealthConnectRecords {
  HeartRateVariabilityRmssd: InstantRecord & { heartRateVariabilityMillis: number };
  RestingHeartRate: InstantRecord & { beatsPerMinute: number };
  SleepSession: IntervalRecord & {
    stages: { startTime: string; endTime: string; stage: number }[];
  };
  ExerciseSession: IntervalRecord & { exerciseType: number };
  HeartRate: IntervalRecord & { samples: { time: string; beatsPerMinute: number }[] };
  ActiveCaloriesBurned: IntervalRecord & { energy: { inKilocalories: number } };
}

interface TimeRangeFilter {
  operator: 'between';
  startTime: string;
  endTime: string;
}

const PAGE_SIZE = 2000;
const MAX_PAGE_COUNT = 100;

function classifyError({ code, message = '' }: NativeError): HealthReadFailure {
  // A rate limit has no code of its own.
  if (/quota|rate limit/i.test(message)) return 'quota';
  return code === 'PERMISSION_ERROR' ? 'permission' : 'unknown';
}

export const callHealthConnect = createNativeCaller(classifyError);

function toTimeRangeFilter({ start, end }: Interval): TimeRangeFilter {
  return {
    operator: 'between',
    startTime: new Date(start).toISOString(),
    endTime: new Date(end).toISOString(),
  };
}

export function toInterval(record: { startTime: string; endTime: string }): Interval {
  return { start: Date.parse(record.startTime), end: Date.parse(record.endTime) };
}

export function toUtcOffsetMin(zoneOffset: ZoneOffset): number | null {
  return zoneOffset ? Math.round(zoneOffset.totalSeconds / 60) : null;
}

/** Resolves with the records of every page, or rejects if any page fails. */
export async function readAllRecords<Type extends keyof HealthConnectRecords>(
  recordType: Type,
  range: Interval,
): Promise<HealthConnectRecords[Type][]> {
  // The native filter throws on an empty range.
  if (range.start >= range.end) return [];

  const options = { timeRangeFilter: toTimeRangeFilter(range), pageSize: PAGE_SIZE };
  const records: unknown[] = [];
  let pageToken: string | undefined;
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const pageOptions = pageToken ? { ...options, pageToken } : options;
    const page = await callHealthConnect(`readRecords(${recordType})`, () =>
      readRecords(recordType, pageOptions),
    );
    records.push(...page.records);
    pageToken = page.pageToken;
    // The last token is null, or "" up to Android 13.
    if (!pageToken) return records as HealthConnectRecords[Type][];
  }
  throw new HealthReadError(
    'unknown',
    `readRecords(${recordType}) exceeded ${MAX_PAGE_COUNT} pages`,
  );
}

/** Returns the mean in beats per minute, or 0 without data. */
export async function aggregateHeartRate(range: Interval): Promise<number> {
  const result = await callHealthConnect('aggregateRecord(HeartRate)', () =>
    aggregateRecord({ recordType: 'HeartRate', timeRangeFilter: toTimeRangeFilter(range) }),
  );
  return result.BPM_AVG;
}

/** Returns kilocalories, deduplicated by the user's app priority, or 0 without data. */
export async function aggregateActiveEnergy(range: Interval): Promise<number> {
  const result = await callHealthConnect('aggregateRecord(ActiveCaloriesBurned)', () =>
    aggregateRecord({
      recordType: 'ActiveCaloriesBurned',
      timeRangeFilter: toTimeRangeFilter(range),
    }),
  );
  return result.ACTIVE_CALORIES_TOTAL.inKilocalories;
}
