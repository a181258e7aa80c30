// Babel takes a minute over React Native and the app, so it gets as few files as possible.
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

/** These large libraries need none of Babel's plugins under Jest. */
const PLAIN_JAVASCRIPT = /node_modules.(react-native-(reanimated|worklets)|@react-navigation).+\.js$/;

// Outside a release build, this is all that Expo's preset fills in by platform. Other files are transformed once.
const PLATFORM_SETTING = 'EXPO_OS';

const transformed = new Map();

const toCommonJs = (source) =>
  esbuild.transformSync(source, { format: 'cjs', loader: 'jsx', jsx: 'automatic' });

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  return {
    ...babel,
    process(source, path, options) {
      if (PLAIN_JAVASCRIPT.test(path)) return toCommonJs(source);
      const key = [path, source, source.includes(PLATFORM_SETTING) && platform].join();
      if (!transformed.has(key)) transformed.set(key, babel.process(source, path, options));
      return transformed.get(key);
    },
  };
};
