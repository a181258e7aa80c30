import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import NativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';
import { launch, pass, server } from './__mocks__/launch';

const { connect, send } = NativeModules.WebSocketModule;

async function fromNative(name, details = {}) {
  await act(async () => DeviceEventEmitter.emit(name, { id: connect.mock.lastCall[3], ...details }));
  await pass();
}

const handshakeWith = (token) => [
  'wss://league.test/live',
  null,
  { headers: { Authorization: `Bearer ${token}` } },
  expect.any(Number),
];

test("React Native's own WebSocket sends the bearer header, brings a goal, and returns with a new token", async () => {
  // Jest leaves out the global that a phone has.
  globalThis.WebSocket = NativeWebSocket;
  const app = await launch();
  expect(connect.mock.calls).toEqual([handshakeWith('access-1')]);

  await fromNative('websocketOpen');
  expect(send.mock.calls.map(([text]) => JSON.parse(text).type)).toEqual(['subscribe', 'ping']);
  await fromNative('websocketMessage', { type: 'text', data: JSON.stringify(server.goal().update) });
  expect(app.shown.homeGoals).toBe(1);

  server.expireAccessToken();
  await fromNative('websocketFailed', { message: 'Software caused connection abort' });
  expect(app.isOffline).toBe(true);
  await pass(1_000);
  await fromNative('websocketFailed', { message: "Expected HTTP 101 response but was '401 Unauthorized'" });
  expect(connect.mock.lastCall).toEqual(handshakeWith('access-2'));
});
