const TRANSFORMED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  'nanoevents',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/../../dev/app'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/nativewind-env.d.ts', '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.[jt]sx?$': ['<rootDir>/jest/transformer.js', { platform }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

/** The app has almost no code that differs by platform, so only these run on Android too. */
const ALSO_ON_ANDROID = ['**/{App,phone,calendar,ui,Touchable,localPushGateway}.test.tsx'];

// The first test of a file pays for transforming React Native when the cache is cold.
module.exports = {
  projects: [project('ios'), { ...project('android'), testMatch: ALSO_ON_ANDROID }],
  testTimeout: 120_000,
};
