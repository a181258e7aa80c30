/* oxlint-disable typescript/no-require-imports -- Metro loads its config as CommonJS. */
require('tsx/cjs');
const { checkServerAddress } = require('./src/state/serverAddress');

/** Stops a phone bundle whose server address the app would refuse. This is where Metro names the platform. */
exports.withServerCheck = (config) => ({
  ...config,
  transformer: {
    ...config.transformer,
    getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (options.platform === 'android' || options.platform === 'ios') {
        checkServerAddress(process.env.EXPO_PUBLIC_SERVER_URL, { isRelease: !options.dev });
      }
      return config.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
});
