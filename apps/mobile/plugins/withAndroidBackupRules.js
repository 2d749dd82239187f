const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Android backs up only what is included. That leaves out the shared preferences, where
 * expo-secure-store keeps the token. expo-sqlite stores its databases in files/SQLite.
 */
const INCLUDE_DATABASE = '<include domain="file" path="SQLite" />';

const RULE_FILES = [
  {
    // Android 11 and earlier
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_DATABASE}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_DATABASE}</cloud-backup>
  <device-transfer>${INCLUDE_DATABASE}</device-transfer>
</data-extraction-rules>`,
  },
];

function writeRuleFiles(config) {
  const directory = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(directory, { recursive: true });
  for (const { resourceName, xml } of RULE_FILES) {
    const content = `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`;
    writeFileSync(join(directory, `${resourceName}.xml`), content);
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, resourceName } of RULE_FILES) {
    application.$[attribute] = `@xml/${resourceName}`;
  }
  return config;
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = config =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRuleFiles]), referenceRuleFiles);
