import {
  HEALTH_KINDS,
  type HealthKind,
  type SignalKind,
  type SourceSample,
  type SourceWorkout,
} from '@/models/health';
import { createDeviceHealthSource as createAndroidSource } from '@/platform/health/deviceHealthSource.android';
import { createDeviceHealthSource as createIosSource } from '@/platform/health/deviceHealthSource.ios';
import type { HealthSource } from '@/platform/health/healthSource';
import { createFakeHealthSource } from '@dev/fakes/fakeHealthSource';

import {
  buildInstantRecord,
  buildIntervalRecord,
  buildStage,
  createNativeError,
  healthConnect,
  RECORD_TYPES,
  resetHealthConnect,
} from './healthConnectModule';
import { healthKit, resetHealthKit } from './healthKitModule';

/** The contents of a health store, which each harness converts to its platform's records. */
interface Store {
  samples?: SourceSample[];
  workouts?: SourceWorkout[];
  unauthorizedKind?: HealthKind;
  failingKind?: SignalKind | 'workout';
  isUnsupported?: boolean;
}

type Harness = (store: Store) => HealthSource;

const HEALTH_KIT_STAGES: Record<string, string> = {
  awake: 'AWAKE',
  asleep: 'ASLEEP',
  light: 'CORE',
  deep: 'DEEP',
  rem: 'REM',
};
const HEALTH_CONNECT_STAGES: Record<string, number> = {
  awake: 1,
  asleep: 2,
  light: 4,
  deep: 5,
  rem: 6,
};
const HEALTH_KIT_SPORTS: Record<string, number> = {
  running: 37,
  strength: 50,
  yoga: 57,
  other: 3000,
};
const HEALTH_CONNECT_SPORTS: Record<string, number> = {
  running: 56,
  strength: 70,
  yoga: 83,
  other: 0,
};
const ZONES_BY_OFFSET: Record<number, string> = { 0: 'UTC', 330: 'Asia/Kolkata' };

function selectSamples({ samples = [] }: Store, kind: SignalKind): SourceSample[] {
  return samples.filter((sample) => sample.kind === kind);
}

function listGrantedKinds({ unauthorizedKind }: Store): HealthKind[] {
  return HEALTH_KINDS.filter((kind) => kind !== unauthorizedKind);
}

function toHealthKitRecord({ id, start, end, source, utcOffsetMin }: SourceSample | SourceWorkout) {
  const metadata =
    utcOffsetMin === null ? undefined : { HKTimeZone: ZONES_BY_OFFSET[utcOffsetMin] };
  return { id, start, end, sourceId: source, metadata };
}

const createIosHarness: Harness = (store) => {
  const { workouts = [], unauthorizedKind, failingKind } = store;
  const convertSamples = (
    kind: SignalKind,
    getValue: (sample: SourceSample) => number | string | undefined,
  ) =>
    selectSamples(store, kind).map((sample) => ({
      ...toHealthKitRecord(sample),
      value: getValue(sample),
    }));

  resetHealthKit();
  healthKit.isAvailable = !store.isUnsupported;
  healthKit.records = {
    hrv: convertSamples('hrv', ({ value }) => value / 1000),
    rhr: convertSamples('rhr', ({ value }) => value),
    sleep: convertSamples('sleep', ({ sleepStage }) => HEALTH_KIT_STAGES[`${sleepStage}`]),
    workout: workouts.map((workout) => ({
      ...toHealthKitRecord(workout),
      activityId: HEALTH_KIT_SPORTS[workout.sport],
      calories: workout.energyKcal ?? 0,
    })),
    hr: workouts.flatMap(({ start, avgHr }) => (avgHr ? [{ start, value: avgHr }] : [])),
  };
  // HKErrorAuthorizationNotDetermined and HKErrorDatabaseInaccessible.
  if (unauthorizedKind) healthKit.failures[unauthorizedKind] = 5;
  if (failingKind) healthKit.failures[failingKind] = 6;
  return createIosSource();
};

const createAndroidHarness: Harness = (store) => {
  const { workouts = [], failingKind } = store;
  resetHealthConnect();
  healthConnect.sdkStatus = store.isUnsupported ? 1 : 3;
  healthConnect.grantedTypes = listGrantedKinds(store).map((kind) => RECORD_TYPES[kind]);
  healthConnect.records = {
    HeartRateVariabilityRmssd: selectSamples(store, 'hrv').map((sample) =>
      buildInstantRecord(sample, { heartRateVariabilityMillis: sample.value }),
    ),
    RestingHeartRate: selectSamples(store, 'rhr').map((sample) =>
      buildInstantRecord(sample, { beatsPerMinute: sample.value }),
    ),
    SleepSession: selectSamples(store, 'sleep').map((sample) => {
      const stage = HEALTH_CONNECT_STAGES[`${sample.sleepStage}`] ?? 0;
      return buildIntervalRecord(sample, { stages: [buildStage(stage, sample.start, sample.end)] });
    }),
    ExerciseSession: workouts.map((workout) =>
      buildIntervalRecord(workout, { exerciseType: HEALTH_CONNECT_SPORTS[workout.sport] }),
    ),
  };
  for (const { start, avgHr, energyKcal } of workouts) {
    healthConnect.aggregates.set(start, { bpm: avgHr, kcal: energyKcal });
  }
  if (failingKind) {
    healthConnect.getFailure = ({ recordType }) =>
      recordType === RECORD_TYPES[failingKind] &&
      createNativeError('ARGUMENT_VALIDATION_ERROR', 'startTime must be before endTime.');
  }
  return createAndroidSource();
};

const createFakeHarness: Harness = (store) =>
  createFakeHealthSource({
    samples: store.samples,
    workouts: store.workouts,
    access: store.isUnsupported
      ? { status: 'unavailable', reason: 'unsupported' }
      : { status: 'granted', kinds: listGrantedKinds(store) },
    failures: store.failingKind && { [store.failingKind]: 'unknown' },
  });

export const HARNESSES: [string, Harness][] = [
  ['Apple Health', createIosHarness],
  ['Health Connect', createAndroidHarness],
  ['the fake', createFakeHarness],
];
