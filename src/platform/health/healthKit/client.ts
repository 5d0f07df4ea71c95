import { NativeModules } from 'react-native';

import type { HealthReadFailure } from '@/models/healthSync';
import type { Interval } from '@/models/time';
import {
  createNativeCaller,
  PROMPT_TIMEOUT_MS,
  type NativeError,
} from '@/platform/health/nativeCall';

// The payload types follow RCTAppleHealthKit+Queries.m and list only the fields in use.

export interface HealthKitMetadata {
  /** An IANA zone name. */
  HKTimeZone?: string;
}

export interface HealthKitSample<Value> {
  id: string;
  value: Value;
  startDate: string;
  endDate: string;
  sourceId: string;
  metadata?: HealthKitMetadata;
}

export interface HealthKitWorkout {
  id: string;
  activityId: number;
  /** Kilocalories; 0 when the workout has no total. */
  calories: number;
  start: string;
  end: string;
  sourceId: string;
  metadata: HealthKitMetadata | null;
}

interface QueryResults {
  getHeartRateVariabilitySamples: HealthKitSample<number>[];
  getRestingHeartRateSamples: HealthKitSample<number>[];
  getHeartRateSamples: HealthKitSample<number>[];
  getSleepSamples: HealthKitSample<string>[];
  getActiveEnergyBurned: { value: number; startDate: string }[];
  getSamples: HealthKitWorkout[];
}

type Callback<Result> = (error: NativeError | null, result: Result) => void;

type QueryMethods = {
  [Method in keyof QueryResults]: (
    options: object,
    callback: Callback<QueryResults[Method]>,
  ) => void;
};

interface AuthorizationMethods {
  isAvailable(callback: Callback<boolean>): void;
  initHealthKit(options: object, callback: Callback<boolean>): void;
}

// The package's own export copies this module with Object.assign, which drops every method on the
// New Architecture.
const nativeModule: QueryMethods & AuthorizationMethods = NativeModules.AppleHealthKit;

const READ_PERMISSIONS = [
  'HeartRateVariability',
  'SleepAnalysis',
  'RestingHeartRate',
  'Workout',
  'HeartRate',
  'ActiveEnergyBurned',
];

// HKError 4 is "authorization denied" and 5 is "authorization not determined". Depending on the
// query, the number is in `code` or in the NSError description appended to `message`.
const AUTHORIZATION_ERROR_PATTERN = /com\.apple\.healthkit( Code=)?[45]\b/i;

function classifyError({ code, message }: NativeError): HealthReadFailure {
  return AUTHORIZATION_ERROR_PATTERN.test(`${code} ${message}`) ? 'permission' : 'unknown';
}

const callNative = createNativeCaller(classifyError);

function toPromise<Result>(call: (callback: Callback<Result>) => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    call((error, result) => (error ? reject(error) : resolve(result)));
  });
}

export function isHealthKitAvailable(): Promise<boolean> {
  return callNative('isAvailable', () =>
    toPromise<boolean>((callback) => nativeModule.isAvailable(callback)),
  );
}

/** Resolves when the prompt closes, whatever the user chose. */
export async function requestReadAuthorization(): Promise<void> {
  const options = { permissions: { read: READ_PERMISSIONS, write: [] } };
  await callNative(
    'initHealthKit',
    () => toPromise<boolean>((callback) => nativeModule.initHealthKit(options, callback)),
    PROMPT_TIMEOUT_MS,
  );
}

/** Runs an unlimited query, so no paging is needed. */
export function queryHealthKit<Method extends keyof QueryResults>(
  method: Method,
  range: Interval,
  extraOptions: { type?: 'Workout'; period?: number } = {},
): Promise<QueryResults[Method]> {
  const queries: QueryMethods = nativeModule;
  const options = {
    // The native date parser requires milliseconds.
    startDate: new Date(range.start).toISOString(),
    endDate: new Date(range.end).toISOString(),
    ascending: true,
    ...extraOptions,
  };
  return callNative(method, () =>
    toPromise<QueryResults[Method]>((callback) => queries[method](options, callback)),
  );
}
