import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import type { AppDependencies } from './dependencies';

type CommonDependencies = Pick<
  AppDependencies,
  'storage' | 'appVersion' | 'getNow' | 'createId' | 'hashText' | 'getRegionalFormat'
>;

/** Returns the adapters that have one implementation on every platform. */
export function createDeviceDependencies(): CommonDependencies {
  const appVersion = Constants.expoConfig?.version;
  if (!appVersion)
    throw new Error('Constants.expoConfig.version is missing; set it in app.config.ts');
  return {
    storage: AsyncStorage,
    appVersion,
    getNow: Date.now,
    createId: randomUUID,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    getRegionalFormat: () => ({
      locale: getLocales()[0].languageTag,
      uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    }),
  };
}
