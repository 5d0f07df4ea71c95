import { Linking } from 'react-native';

import type { HealthAccess } from '@/models/health';

import { isHealthKitAvailable, requestReadAuthorization } from './healthKit/client';
import { readHealthKitSamples } from './healthKit/samples';
import { readHealthKitWorkouts } from './healthKit/workouts';
import type { HealthSource } from './healthSource';

const HEALTH_APP_URL = 'x-apple-health://';

/** HealthKit never reveals whether a read permission was granted. */
async function getAccess(): Promise<HealthAccess> {
  return (await isHealthKitAvailable())
    ? { status: 'unknown' }
    : { status: 'unavailable', reason: 'unsupported' };
}

export function createDeviceHealthSource(): HealthSource {
  return {
    displayName: 'Apple Health',
    getAccess,

    async requestAccess() {
      const access = await getAccess();
      if (access.status !== 'unavailable') await requestReadAuthorization();
      return access;
    },

    readSamples: (kind, from, to) => readHealthKitSamples(kind, { start: from, end: to }),
    readWorkouts: (from, to) => readHealthKitWorkouts({ start: from, end: to }),

    // The permission switches are in the Health app, which the user can uninstall.
    openSettings: () => Linking.openURL(HEALTH_APP_URL).catch(() => Linking.openSettings()),
  };
}
