// Babel takes a minute over React Native and the app, so the second platform reuses the first one's work.
const babelJest = require('babel-jest');

// Outside a release build, this is all that Expo's preset fills in by platform.
const PLATFORM_SETTING = 'EXPO_OS';

const transformed = new Map();

exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
  return {
    ...babel,
    process(source, path, options) {
      const key = [path, source, source.includes(PLATFORM_SETTING) && platform].join();
      if (!transformed.has(key)) transformed.set(key, babel.process(source, path, options));
      return transformed.get(key);
    },
  };
};
