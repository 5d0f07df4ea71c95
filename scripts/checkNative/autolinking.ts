import assert from 'node:assert/strict';

import { runCommand, type NativePlatform } from './commands';

export interface LinkedPackage {
  name: string;
  /** The package's Gradle project directories; empty on iOS. */
  sourceDirectories: string[];
}

interface ExpoModulesResult {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfigResult {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

const SHARED_PACKAGES = ['expo-sqlite', 'expo-gl', '@react-native-async-storage/async-storage'];
const HEALTH_PACKAGES: Record<NativePlatform, string> = {
  android: 'react-native-health-connect',
  ios: 'react-native-health',
};
const NETWORK_SERVICE_PATTERN =
  /^expo-(updates|insights|observe|notifications)$|firebase|sentry|analytics/;

function runAutolinking<Result>(command: string, platform: string): Result {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(runCommand(process.execPath, args));
}

function listExpoModules(platform: NativePlatform): LinkedPackage[] {
  const { modules } = runAutolinking<ExpoModulesResult>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return modules.map(({ packageName, projects = [] }) => ({
    name: packageName,
    sourceDirectories: projects.map(({ sourceDir }) => sourceDir),
  }));
}

function listReactNativeModules(platform: NativePlatform): LinkedPackage[] {
  const { dependencies } = runAutolinking<ReactNativeConfigResult>('react-native-config', platform);
  return Object.entries(dependencies).map(([name, { platforms }]) => ({
    name,
    sourceDirectories: platforms.android ? [platforms.android.sourceDir] : [],
  }));
}

/** Asserts on the native packages of `platform` and returns them. */
export function checkAutolinking(platform: NativePlatform): LinkedPackage[] {
  const expoModules = listExpoModules(platform);
  const reactNativeModules = listReactNativeModules(platform);
  const packages = [...expoModules, ...reactNativeModules];
  const names = packages.map(({ name }) => name);

  for (const name of SHARED_PACKAGES) assert.ok(names.includes(name), `${name} is not linked`);
  assert.ok(
    reactNativeModules.some(({ name }) => name === HEALTH_PACKAGES[platform]),
    `${HEALTH_PACKAGES[platform]} is not linked`,
  );
  if (platform === 'android') {
    // This Expo module registers the permission launcher; without it the prompt crashes the app.
    assert.ok(
      expoModules.some(({ name }) => name === HEALTH_PACKAGES.android),
      `The Expo module of ${HEALTH_PACKAGES.android} is not linked`,
    );
  }
  assert.deepEqual(
    names.filter((name) => NETWORK_SERVICE_PATTERN.test(name)),
    [],
    'An update or telemetry package is linked',
  );
  return packages;
}
