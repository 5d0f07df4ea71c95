import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import type { RegionalFormat } from '@/utils/format';

import type { AppDependencies } from './dependencies';

type CommonDependencies = Pick<
  AppDependencies,
  'storage' | 'appVersion' | 'getNow' | 'createId' | 'hashText' | 'getRegionalFormat'
>;

function getRegionalFormat(): RegionalFormat {
  const locale = getLocales()[0].languageTag;
  // Null means that the system has no preference, so the locale's convention applies.
  const uses24HourClock =
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
  return { locale, uses24HourClock };
}

/** Returns the adapters that have one implementation on every platform. */
export function createDeviceDependencies(): CommonDependencies {
  const appVersion = Constants.expoConfig?.version;
  if (!appVersion) {
    throw new Error('Constants.expoConfig.version is missing; set it in app.config.ts');
  }
  return {
    storage: AsyncStorage,
    appVersion,
    getNow: Date.now,
    createId: randomUUID,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    getRegionalFormat,
  };
}
