import { getUtcOffsetMin, MINUTE_MS } from '@/utils/time';

import { WATCH } from './builders';

// A stand-in for NativeModules.AppleHealthKit. Payloads follow RCTAppleHealthKit+Queries.m.

type Callback = (error: object | null, result?: unknown) => void;

interface QueryOptions {
  startDate: string;
  endDate: string;
  type?: string;
  period?: number;
}

type HealthKitType = 'hrv' | 'rhr' | 'sleep' | 'hr' | 'energy' | 'workout';

interface StoredRecord {
  start: number;
  end?: number;
  id?: string;
  value?: number | string;
  sourceId?: string;
  metadata?: object;
  activityId?: number;
  calories?: number;
}

function createState() {
  return {
    isAvailable: true,
    records: {} as Partial<Record<HealthKitType, StoredRecord[]>>,
    /** An HKError code, or `hang` for a query that never calls back. */
    failures: {} as Partial<Record<HealthKitType, number | 'hang'>>,
    authorizationRequests: [] as object[],
    queryLog: [] as HealthKitType[],
  };
}

export const healthKit = createState();

export function resetHealthKit(): void {
  Object.assign(healthKit, createState());
}

/** Formats as `yyyy-MM-dd'T'HH:mm:ss.SSSZ` in the phone's zone, which is Berlin under Jest. */
function formatDate(instant: number): string {
  const offsetMin = getUtcOffsetMin(instant);
  return new Date(instant + offsetMin * MINUTE_MS)
    .toISOString()
    .replace('Z', `+0${offsetMin / 60}00`);
}

/** Sleep and resting heart rate use RCTJSErrorFromNSError; the other queries use RCTMakeError. */
function createError(type: HealthKitType, code: number): object {
  return type === 'sleep' || type === 'rhr'
    ? { code: `ECOM.APPLE.HEALTHKIT${code}`, domain: 'com.apple.healthkit', message: 'Failed' }
    : { message: `error getting samples:Error Domain=com.apple.healthkit Code=${code} "Failed"` };
}

function toSample({ start, end = start, id, value, sourceId = WATCH, metadata }: StoredRecord) {
  return {
    id: id ?? `uuid-${start}`,
    value,
    startDate: formatDate(start),
    endDate: formatDate(end),
    sourceId,
    sourceName: 'Alex’s Apple Watch',
    ...(metadata && { metadata }),
  };
}

function toWorkout(record: StoredRecord) {
  const { id, startDate, endDate, sourceId, sourceName } = toSample(record);
  return {
    id,
    activityId: record.activityId ?? 37,
    activityName: 'Running',
    calories: record.calories ?? 0,
    distance: 0,
    tracked: true,
    device: '',
    metadata: record.metadata ?? null,
    start: startDate,
    end: endDate,
    sourceId,
    sourceName,
  };
}

function toBuckets(records: StoredRecord[], { startDate, period = 60 }: QueryOptions) {
  const anchor = Date.parse(startDate);
  const periodMs = period * MINUTE_MS;
  const totals = new Map<number, number>();
  for (const { start, value } of records) {
    const bucketStart = start - ((start - anchor) % periodMs);
    totals.set(bucketStart, (totals.get(bucketStart) ?? 0) + Number(value));
  }
  return [...totals].map(([start, value]) => ({
    value,
    startDate: formatDate(start),
    endDate: formatDate(start + periodMs),
    metadata: [],
  }));
}

function runQuery(type: HealthKitType, options: QueryOptions, callback: Callback): void {
  healthKit.queryLog.push(type);
  const failure = healthKit.failures[type];
  if (failure === 'hang') return;
  if (failure !== undefined) return callback(createError(type, failure));
  if (!/\.\d{3}Z$/.test(options.startDate)) {
    return callback({ message: 'startDate is required in options' });
  }

  // The end is inclusive so that the adapter, not this filter, makes ranges half-open.
  const records = (healthKit.records[type] ?? []).filter(
    ({ start }) => start >= Date.parse(options.startDate) && start <= Date.parse(options.endDate),
  );
  if (type === 'energy') return callback(null, toBuckets(records, options));
  callback(null, type === 'workout' ? records.map(toWorkout) : records.map(toSample));
}

function createQuery(type: HealthKitType) {
  return (options: QueryOptions, callback: Callback) => runQuery(type, options, callback);
}

// The methods are inherited, as on the New Architecture.
export const healthKitModule: object = Object.create({
  isAvailable: (callback: Callback) => callback(null, healthKit.isAvailable),
  initHealthKit(options: object, callback: Callback) {
    healthKit.authorizationRequests.push(options);
    callback(null, true);
  },
  getHeartRateVariabilitySamples: createQuery('hrv'),
  getRestingHeartRateSamples: createQuery('rhr'),
  getHeartRateSamples: createQuery('hr'),
  getSleepSamples: createQuery('sleep'),
  getActiveEnergyBurned: createQuery('energy'),
  getSamples(options: QueryOptions, callback: Callback) {
    // Without `type`, the native method returns step counts.
    if (options.type !== 'Workout') return callback(null, []);
    runQuery('workout', options, callback);
  },
});
