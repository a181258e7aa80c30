const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { withServerCheck } = require('./withServerCheck');

const config = getDefaultConfig(__dirname);

// Metro inlines EXPO_PUBLIC_ values, and would otherwise reuse those of an earlier build.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = withServerCheck(
  withNativeWind(config, { input: require.resolve('./src/global.css'), inlineRem: 16 }),
);
