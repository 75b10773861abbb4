import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/**
 * Excludes the app's data from Android's cloud backup and device-to-device transfer. From Android 12,
 * `allowBackup="false"` alone does not disable the transfer.
 */
const withDataExtractionRules: ConfigPlugin = (config) => withRulesAttribute(withRulesResource(config));

export default withDataExtractionRules;
