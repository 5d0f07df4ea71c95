import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
        },
      });
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup="false"` no longer prevents device-to-device transfer. */
const withoutAndroidDataTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });

export default withoutAndroidDataTransfer;
