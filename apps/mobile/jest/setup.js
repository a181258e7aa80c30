process.env.EXPO_PUBLIC_SERVER_URL = 'https://league.test';

// React takes a stack for every element, and Jest would make each a hundred frames deep.
Error.stackTraceLimit = 10;

require('react-native-gesture-handler/jestSetup');
const { configure, fireEvent } = require('@testing-library/react-native');

// A lazy screen is transformed while a test waits for it.
configure({ asyncUtilTimeout: 30_000 });

// Tests press faster than people, so a press has no place unless it is given one, and is never a double tap.
fireEvent.press = (control, event = { nativeEvent: {} }) => fireEvent(control, 'press', event);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A pulsing dot would cost a frame for every 16 ms that a test lets pass.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true, isInternetReachable: true })),
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

jest.mock('expo-linking', () => ({
  createURL: (path) => `floodlit://${path}`,
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));

// Fonts count as loaded, so that icons draw in their first render.
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// A cached query is collected minutes later, and that timer would keep Jest running.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => {
    const timer = setTimeout(callback, ms);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, ms) => setInterval(callback, ms),
  clearInterval: (timer) => clearInterval(timer),
});
