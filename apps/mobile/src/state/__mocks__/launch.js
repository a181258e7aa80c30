import { FakeServer } from '@floodlit/client/__mocks__';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, render } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

export const TOKENS_KEY = 'floodlit.tokens';

// The phone outlasts a launch; every other module starts anew.
for (const name of [
  'react',
  'react-native',
  'zod',
  // Loading it again would replace the fake server's `fetch`.
  'expo',
  'expo-network',
  'expo-secure-store',
  '@react-native-async-storage/async-storage',
]) {
  const shared = require(name);
  jest.doMock(name, () => shared);
}

export let server;

export const pass = (ms = 1) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app's state afresh on the same disk and secure store, with `useScreen` as an approved screen. */
export async function launch(useScreen = (state) => state.useMatchday().data?.live[0]) {
  await cleanupAsync();
  let state;
  jest.isolateModules(() => (state = require('..')));
  const app = { ...state, renders: 0 };
  const onRoot = (seen) => Object.assign(app, seen);
  const onScreen = (shown) => Object.assign(app, { shown, renders: app.renders + 1 });

  function Screen() {
    onScreen(useScreen(state));
    return null;
  }
  const screen = <Screen />;

  function Root() {
    const phase = state.useAccountPhase();
    onRoot({
      phase,
      isOffline: state.useIsOffline(),
      lastSynced: state.useLastSynced(),
      hasExpired: state.useSessionExpired(),
    });
    return phase === 'approved' && screen;
  }

  render(
    <state.DataProvider>
      <Root />
    </state.DataProvider>,
  );
  await pass();
  await pass();
  return app;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2026-10-22T18:12:00Z') });
  server = new FakeServer();
  globalThis.fetch = server.fetch;
  globalThis.WebSocket = function (url, _protocols, { headers }) {
    return server.openSocket(url, headers.Authorization.replace('Bearer ', ''));
  };
  await AsyncStorage.clear();
  await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(server.tokens));
});

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
});
