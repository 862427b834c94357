const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Copies `fileName` from plugins/android/ to `targetPath`, which is relative to android/app/src/. */
module.exports = function withAndroidFile(config, { fileName, targetPath }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const target = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', targetPath);
      await fs.cp(path.join(__dirname, 'android', fileName), target);
      return modConfig;
    },
  ]);
};
