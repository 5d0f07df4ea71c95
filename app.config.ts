// Lets Expo's config loader import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { palette } from './src/theme/palette';

const APP_ID = 'app.tonus.coach';
const SCHEME = 'tonus';

const HEALTH_CONNECT_PERMISSIONS = [
  'READ_HEART_RATE_VARIABILITY',
  'READ_SLEEP',
  'READ_RESTING_HEART_RATE',
  'READ_EXERCISE',
  'READ_HEART_RATE',
  'READ_ACTIVE_CALORIES_BURNED',
  'READ_HEALTH_DATA_HISTORY',
].map((name) => `android.permission.health.${name}`);

const config: ExpoConfig = {
  name: 'Tonus',
  slug: 'tonus',
  description: 'Strength Recovery Coach',
  version,
  scheme: SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.page,
  primaryColor: palette.accent,
  icon: './assets/branding/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: HEALTH_CONNECT_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/branding/adaptive-icon.png',
      monochromeImage: './assets/branding/monochrome-icon.png',
      backgroundColor: palette.page,
    },
  },
  plugins: [
    // Health Connect's client library requires API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-splash-screen',
      { image: './assets/branding/splash.png', imageWidth: 160, backgroundColor: palette.page },
    ],
    ['expo-status-bar', { style: 'light' }],
    [
      'react-native-health',
      {
        healthSharePermission:
          'Tonus reads your HRV, sleep, heart rate, active energy and workouts to work out how ready you are to train. Everything is calculated and stored on this iPhone.',
        // App Store validation requires this string although no write access is requested.
        healthUpdatePermission:
          'Tonus only reads your health data. It never adds to or changes it.',
      },
    ],
    'react-native-health-connect',
    ['./plugins/withHealthRationaleLink', { url: `${SCHEME}://privacy` }],
    ['./plugins/withAndroidAccentColor', { color: palette.accent }],
    './plugins/withOfflineRelease',
    './plugins/withoutAndroidDataTransfer',
    './plugins/withoutICloudDatabaseBackup',
  ],
};

export default config;
