import assert from 'node:assert/strict';
import path from 'node:path';

import { PROJECT_ROOT } from './commands';
import { readText } from './readText';

const HEALTH_KIT_SOURCES = path.join(
  PROJECT_ROOT,
  'node_modules/react-native-health/RCTAppleHealthKit',
);

function checkInfoPlist(infoPlist: string): void {
  assert.match(infoPlist, /<key>NSHealthShareUsageDescription<\/key>\s*<string>Tonus /);
  assert.match(infoPlist, /<key>NSHealthUpdateUsageDescription<\/key>\s*<string>Tonus /);
  assert.match(infoPlist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>tonus</);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  // File sharing would expose the database, and the last key would let iCloud copy the settings.
  assert.doesNotMatch(
    infoPlist,
    /UIBackgroundModes|NSUserTrackingUsageDescription|UIFileSharingEnabled|RCTAsyncStorageExcludeFromBackup/,
  );
}

function checkEntitlements(entitlements: string): void {
  const keys = [...entitlements.matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
  assert.deepEqual(keys, ['com.apple.developer.healthkit', 'com.apple.developer.healthkit.access']);
  assert.match(entitlements, /healthkit<\/key>\s*<true\/>/);
  assert.match(entitlements, /healthkit\.access<\/key>\s*<array\/>/);
}

export function checkIosProject(directory: string): void {
  assert.match(
    readText(directory, 'Tonus.xcodeproj/project.pbxproj'),
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.tonus\.coach"?;/,
  );
  checkInfoPlist(readText(directory, 'Tonus/Info.plist'));
  checkEntitlements(readText(directory, 'Tonus/Tonus.entitlements'));
  assert.match(
    readText(directory, 'Tonus/Supporting/Expo.plist'),
    /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
  );
  assert.match(
    readText(directory, 'Tonus/AppDelegate.swift'),
    /"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
  );
}

export function checkHealthKitPatch(): void {
  const message = 'react-native-health is not patched; run `npx patch-package`';
  const queries = readText(HEALTH_KIT_SOURCES, 'RCTAppleHealthKit+Queries.m');
  assert.doesNotMatch(readText(HEALTH_KIT_SOURCES, 'RCTAppleHealthKit.m'), /setBridge:/, message);
  assert.ok(queries.includes('productType] ?: @""'), message);
  assert.ok(queries.includes('[sample metadata] ?: @{}'), message);
}
