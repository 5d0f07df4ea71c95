import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import type { LinkedPackage } from './autolinking';
import { readText } from './readText';

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } =
  AndroidConfig.Manifest;

const MAIN_MANIFEST = 'app/src/main/AndroidManifest.xml';

const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.VIBRATE',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_EXERCISE',
  'android.permission.health.READ_HEALTH_DATA_HISTORY',
  'android.permission.health.READ_HEART_RATE',
  'android.permission.health.READ_HEART_RATE_VARIABILITY',
  'android.permission.health.READ_RESTING_HEART_RATE',
  'android.permission.health.READ_SLEEP',
];

const RATIONALE_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];

/** Applies manifests in ascending priority, as Gradle's merger does for `uses-permission`. */
async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

async function checkPermissions(directory: string, packages: LinkedPackage[]): Promise<void> {
  const libraryManifests = packages
    .flatMap(({ sourceDirectories }) => sourceDirectories)
    .map((sourceDirectory) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const mergeBuildType = (buildType: string): Promise<string[]> =>
    mergePermissions([
      ...libraryManifests,
      path.join(directory, MAIN_MANIFEST),
      path.join(directory, `app/src/${buildType}/AndroidManifest.xml`),
    ]);

  assert.deepEqual(await mergeBuildType('release'), EXPECTED_RELEASE_PERMISSIONS);
  assert.ok(
    (await mergeBuildType('debug')).includes('android.permission.INTERNET'),
    'A debug build needs INTERNET to reach Metro',
  );
}

async function checkBackupRules(directory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(path.join(directory, MAIN_MANIFEST));
  const attributes = getMainApplicationOrThrow(manifest).$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rules = readText(directory, 'app/src/main/res/xml/data_extraction_rules.xml');
  for (const section of ['cloud-backup', 'device-transfer']) {
    // expo-sqlite stores in the `file` domain and AsyncStorage in `database`.
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      assert.match(
        rules,
        new RegExp(`<${section}>.*<exclude domain="${domain}".*</${section}>`, 's'),
      );
    }
  }
}

async function checkIntents(directory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(path.join(directory, MAIN_MANIFEST));
  const schemes = (getMainActivityOrThrow(manifest)['intent-filter'] ?? [])
    .flatMap(({ data = [] }) => data)
    .map(({ $: attributes }) => attributes['android:scheme']);
  assert.ok(schemes.includes('tonus'), 'MainActivity does not handle the tonus scheme');

  const manifestText = readText(directory, MAIN_MANIFEST);
  const activity = readText(directory, 'app/src/main/java/app/tonus/coach/MainActivity.kt');
  for (const action of RATIONALE_ACTIONS) {
    assert.ok(manifestText.includes(`"${action}"`), `The manifest does not declare ${action}`);
    assert.ok(activity.includes(`"${action}"`), `MainActivity does not route ${action}`);
  }
  assert.match(activity, /Uri\.parse\("tonus:\/\/privacy"\)/);
  assert.match(activity, /fun onCreate\([^}]*routeHealthRationale\(intent\)[^}]*super\.onCreate/);
  assert.match(activity, /fun onNewIntent\([^}]*routeHealthRationale\(intent\)/);
}

export async function checkAndroidProject(
  directory: string,
  packages: LinkedPackage[],
): Promise<void> {
  assert.match(readText(directory, 'app/build.gradle'), /applicationId 'app\.tonus\.coach'/);
  assert.match(readText(directory, 'gradle.properties'), /^android\.minSdkVersion=26$/m);
  assert.match(readText(directory, MAIN_MANIFEST), /updates\.ENABLED" android:value="false"/);
  await checkPermissions(directory, packages);
  await checkBackupRules(directory);
  await checkIntents(directory);
}
