import { Linking } from 'react-native';
import {
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthAccess } from '@/models/health';

import { callHealthConnect } from './healthConnect/client';
import { getGrantedKinds, requestReadPermissions } from './healthConnect/permissions';
import { readHealthConnectSamples } from './healthConnect/samples';
import { readHealthConnectWorkouts } from './healthConnect/workouts';
import { HealthReadError, type HealthSource } from './healthSource';

const PROVIDER_PACKAGE = 'com.google.android.apps.healthdata';
const STORE_APP_URL = `market://details?id=${PROVIDER_PACKAGE}&url=healthconnect%3A%2F%2Fonboarding`;
const STORE_WEB_URL = `https://play.google.com/store/apps/details?id=${PROVIDER_PACKAGE}`;

type Availability = 'available' | 'updateRequired' | 'unsupported';

async function getAvailability(): Promise<Availability> {
  switch (await callHealthConnect('getSdkStatus', () => getSdkStatus())) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return 'available';
    // This status also means "not installed".
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'updateRequired';
    default:
      return 'unsupported';
  }
}

async function openSettings(): Promise<void> {
  switch (await getAvailability()) {
    case 'available':
      return openHealthConnectSettings();
    case 'updateRequired':
      return Linking.openURL(STORE_APP_URL).catch(() => Linking.openURL(STORE_WEB_URL));
    case 'unsupported':
      return Linking.openSettings();
  }
}

export function createDeviceHealthSource(): HealthSource {
  let isInitialized = false;
  let pendingRequest: Promise<HealthAccess> | null = null;

  /** Availability is never cached: the user can install Health Connect while the app runs. */
  async function connectClient(): Promise<Availability> {
    const availability = await getAvailability();
    if (availability === 'available' && !isInitialized) {
      isInitialized = await callHealthConnect('initialize', () => initialize());
    }
    return availability;
  }

  async function requireClient(): Promise<void> {
    const availability = await connectClient();
    if (availability !== 'available') {
      throw new HealthReadError('permission', `Health Connect is unavailable: ${availability}`);
    }
  }

  async function getAccess(): Promise<HealthAccess> {
    const availability = await connectClient();
    if (availability !== 'available') return { status: 'unavailable', reason: availability };
    const kinds = await getGrantedKinds();
    return kinds.length > 0 ? { status: 'granted', kinds } : { status: 'denied' };
  }

  async function promptForAccess(): Promise<HealthAccess> {
    if ((await connectClient()) === 'available') await requestReadPermissions();
    return getAccess();
  }

  return {
    displayName: 'Health Connect',
    getAccess,
    openSettings,

    requestAccess() {
      // The library delivers prompt results through one channel, so concurrent calls share a prompt.
      pendingRequest ??= promptForAccess().finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },

    async readSamples(kind, from, to) {
      await requireClient();
      return readHealthConnectSamples(kind, { start: from, end: to });
    },

    async readWorkouts(from, to) {
      await requireClient();
      return readHealthConnectWorkouts({ start: from, end: to });
    },
  };
}
