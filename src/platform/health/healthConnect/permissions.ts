import {
  getGrantedPermissions,
  requestPermission,
  type RecordType,
} from 'react-native-health-connect';

import { HEALTH_KINDS, type HealthKind } from '@/models/health';
import { PROMPT_TIMEOUT_MS } from '@/platform/health/nativeCall';

import { callHealthConnect } from './client';

const RECORD_TYPES: Record<HealthKind, RecordType> = {
  hrv: 'HeartRateVariabilityRmssd',
  sleep: 'SleepSession',
  rhr: 'RestingHeartRate',
  workout: 'ExerciseSession',
  hr: 'HeartRate',
  energy: 'ActiveCaloriesBurned',
};

export async function getGrantedKinds(): Promise<HealthKind[]> {
  const permissions = await callHealthConnect('getGrantedPermissions', getGrantedPermissions);
  return HEALTH_KINDS.filter((kind) =>
    permissions.some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[kind],
    ),
  );
}

/** Resolves when the prompt closes, whatever the user chose. */
export async function requestReadPermissions(): Promise<void> {
  await callHealthConnect(
    'requestPermission',
    () =>
      requestPermission([
        ...Object.values(RECORD_TYPES).map((recordType) => ({
          accessType: 'read' as const,
          recordType,
        })),
        // Without it, reads omit data older than 30 days before the first grant.
        { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      ]),
    PROMPT_TIMEOUT_MS,
  );
}
