import { WATCH } from './builders';

// A stand-in for NativeModules.HealthConnect. Payloads follow the library's React*Record.kt.

export const RECORD_TYPES = {
  hrv: 'HeartRateVariabilityRmssd',
  sleep: 'SleepSession',
  rhr: 'RestingHeartRate',
  workout: 'ExerciseSession',
  hr: 'HeartRate',
  energy: 'ActiveCaloriesBurned',
} as const;

type RecordType = (typeof RECORD_TYPES)[keyof typeof RECORD_TYPES];

interface NativeRecord {
  time?: string;
  startTime?: string;
}

interface TimeRangeFilter {
  startTime: string;
  endTime: string;
}

interface RecordOptions {
  start: number;
  id?: string;
  source?: string;
  utcOffsetMin?: number | null;
}

interface Call {
  method: 'readRecords' | 'aggregateRecord';
  recordType: RecordType;
  start: number;
  pageToken?: string;
}

function createState() {
  return {
    sdkStatus: 3,
    initializeCount: 0,
    grantedTypes: Object.values(RECORD_TYPES) as RecordType[],
    typesGrantedByPrompt: [] as RecordType[],
    permissionRequests: [] as object[][],
    settingsOpenCount: 0,
    records: {} as Partial<Record<RecordType, NativeRecord[]>>,
    /** Keyed by the start of the aggregated range. */
    aggregates: new Map<number, { bpm?: number | null; kcal?: number | null }>(),
    lastPageToken: null as string | null,
    /** Returns the error that `call` rejects with, or `hang` if it never settles. */
    getFailure: (_call: Call): Error | 'hang' | false => false,
    calls: [] as Call[],
  };
}

export const healthConnect = createState();

export function resetHealthConnect(): void {
  Object.assign(healthConnect, createState());
}

export function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** Formats as `Instant.toString()`, which omits a zero fraction. */
export function formatInstant(instant: number): string {
  return new Date(instant).toISOString().replace('.000', '');
}

export function buildZoneOffset(utcOffsetMin?: number | null) {
  return typeof utcOffsetMin === 'number' ? { id: 'Z', totalSeconds: utcOffsetMin * 60 } : null;
}

function buildMetadata({ start, id = `record-${start}`, source = WATCH }: RecordOptions) {
  return {
    id,
    dataOrigin: source,
    lastModifiedTime: formatInstant(start),
    clientRecordId: null,
    clientRecordVersion: 0,
    device: null,
    recordingMethod: 2,
  };
}

export function buildInstantRecord(options: RecordOptions, fields: object): NativeRecord {
  const zoneOffset = buildZoneOffset(options.utcOffsetMin);
  const metadata = buildMetadata(options);
  return { time: formatInstant(options.start), ...{ zoneOffset, metadata }, ...fields };
}

export function buildIntervalRecord(
  options: RecordOptions & { end: number },
  fields: object,
): NativeRecord {
  const record = {
    startTime: formatInstant(options.start),
    endTime: formatInstant(options.end),
    startZoneOffset: buildZoneOffset(options.utcOffsetMin),
    endZoneOffset: buildZoneOffset(options.utcOffsetMin),
    metadata: buildMetadata(options),
  };
  return { ...record, ...fields };
}

export function buildStage(stage: number, start: number, end: number) {
  return { stage, startTime: formatInstant(start), endTime: formatInstant(end) };
}

export function buildEnergy(kcal: number) {
  return {
    inCalories: kcal * 1000,
    inKilocalories: kcal,
    inJoules: kcal * 4184,
    inKilojoules: kcal * 4.184,
  };
}

function requireInitialized(): void {
  if (healthConnect.initializeCount === 0) {
    throw createNativeError('CLIENT_NOT_INITIALIZED', 'Health Connect client is not initialized');
  }
}

async function simulateCall(call: Call, filter: TimeRangeFilter): Promise<void> {
  requireInitialized();
  healthConnect.calls.push(call);
  if (Date.parse(filter.endTime) <= call.start) {
    throw createNativeError('ARGUMENT_VALIDATION_ERROR', 'end time needs be after start time');
  }
  if (!healthConnect.grantedTypes.includes(call.recordType)) {
    throw createNativeError('PERMISSION_ERROR', "Caller doesn't have the read permission");
  }
  const failure = healthConnect.getFailure(call);
  if (failure === 'hang') await new Promise(() => undefined);
  if (failure) throw failure;
}

async function getGrantedPermissions() {
  requireInitialized();
  return healthConnect.grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
}

export const healthConnectModule = {
  getGrantedPermissions,
  getSdkStatus: async () => healthConnect.sdkStatus,

  async initialize() {
    if (healthConnect.sdkStatus !== 3) {
      throw createNativeError('SERVICE_UNAVAILABLE', 'Service not available');
    }
    healthConnect.initializeCount += 1;
    return true;
  },

  async requestPermission(permissions: object[]) {
    requireInitialized();
    healthConnect.permissionRequests.push(permissions);
    healthConnect.grantedTypes.push(...healthConnect.typesGrantedByPrompt);
    return getGrantedPermissions();
  },

  openHealthConnectSettings() {
    healthConnect.settingsOpenCount += 1;
  },

  async readRecords(
    recordType: RecordType,
    options: { timeRangeFilter: TimeRangeFilter; pageSize?: number; pageToken?: string },
  ) {
    const { timeRangeFilter, pageSize = 1000, pageToken } = options;
    const start = Date.parse(timeRangeFilter.startTime);
    await simulateCall({ method: 'readRecords', recordType, start, pageToken }, timeRangeFilter);

    const records = (healthConnect.records[recordType] ?? []).filter((record) => {
      const recordStart = Date.parse(record.time ?? record.startTime ?? '');
      return recordStart >= start && recordStart < Date.parse(timeRangeFilter.endTime);
    });
    const pageEnd = Number(pageToken ?? 0) + pageSize;
    return {
      records: records.slice(pageEnd - pageSize, pageEnd),
      pageToken: pageEnd < records.length ? String(pageEnd) : healthConnect.lastPageToken,
    };
  },

  async aggregateRecord(request: { recordType: RecordType; timeRangeFilter: TimeRangeFilter }) {
    const { recordType, timeRangeFilter } = request;
    const start = Date.parse(timeRangeFilter.startTime);
    await simulateCall({ method: 'aggregateRecord', recordType, start }, timeRangeFilter);

    const { bpm, kcal } = healthConnect.aggregates.get(start) ?? {};
    return recordType === 'HeartRate'
      ? { BPM_AVG: bpm ?? 0, MEASUREMENTS_COUNT: bpm ? 600 : 0, dataOrigins: [] }
      : { ACTIVE_CALORIES_TOTAL: buildEnergy(kcal ?? 0), dataOrigins: [] };
  },
};
