const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

/** From Android 12, `allowBackup="false"` no longer stops a device-to-device transfer. */
function withDataExtractionRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** Keeps the app's data out of system transfers, and INTERNET out of every release build. */
module.exports = function withAndroidPrivacy(config) {
  return withPlugins(config, [
    withDataExtractionRules,
    [
      withAndroidFile,
      {
        fileName: 'data_extraction_rules.xml',
        targetPath: 'main/res/xml/data_extraction_rules.xml',
      },
    ],
    [
      withAndroidFile,
      { fileName: 'release_manifest.xml', targetPath: 'release/AndroidManifest.xml' },
    ],
  ]);
};
