import path from 'node:path';

import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

/** Declared by the Expo template and by expo-file-system. */
const REMOVED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/**
 * Removes the network and storage permissions from Android release builds. Unlike
 * `android.blockedPermissions`, a release manifest leaves debug builds able to reach Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': REMOVED_PERMISSIONS.map((name) => ({
              $: { 'android:name': name, 'tools:node': 'remove' },
            })),
          },
        },
      });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
