const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

function withXmlFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await cp(path.join(__dirname, 'android-xml'), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

function withManifestReferences(config) {
  return withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:localeConfig': '@xml/locale_config',
    });
    return modConfig;
  });
}

/**
 * Declares Japanese as the only locale, and backup rules that keep the notebook in Android's backup.
 * expo-secure-store's own rules include only shared preferences, which would leave the notebook out.
 */
module.exports = function withAndroidResources(config) {
  return withManifestReferences(withXmlFiles(config));
};
