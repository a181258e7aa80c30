/* oxlint-disable typescript/no-require-imports -- Expo loads a config plugin as CommonJS. */
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** On an Arabic or Hebrew phone Android would mirror the clubs, but not a score written as "2–1". */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });
