import { MATCH } from '@floodlit/client/__mocks__';
import { act } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { launch, pass, server } from './__mocks__/launch';

const WIFI = { type: 'WIFI', isConnected: true };
const NONE = { type: 'NONE', isConnected: false };

async function report(mock, value) {
  await act(async () => mock.mock.lastCall.at(-1)(value));
  await pass();
}

beforeEach(() => getNetworkStateAsync.mockResolvedValue(WIFI));

test.each([
  ['a return to the foreground', () => report(AppState.addEventListener, 'active')],
  ['a change of network', () => report(addNetworkStateListener, { type: 'CELLULAR', isConnected: true })],
])('%s at once shows a goal that a dead socket missed, without announcing it', async (_, hint) => {
  const announce = jest.fn();
  const app = await launch((state) => {
    state.useMatchEvent(announce);
    return state.useNewest(MATCH);
  });
  server.socket.isDead = true;
  server.goal();
  await hint();
  expect(app).toMatchObject({ isOffline: false, shown: { homeGoals: 1 } });

  const { update, event } = server.goal();
  await act(async () => [update, event].forEach((message) => server.socket.deliver(message)));
  expect(announce.mock.calls).toEqual([[event.event]]);
});

test('a report of the same network changes nothing', async () => {
  await launch();
  await report(addNetworkStateListener, WIFI);
  expect(server.sockets).toHaveLength(1);
});

test.each([
  ['up', false],
  ['down', true],
])('when the phone says "offline" and the network is %s, the banner is %s', async (network, isOffline) => {
  const app = await launch();
  server.network = network;
  server.goal();
  await report(addNetworkStateListener, NONE);
  expect(app).toMatchObject({ isOffline, shown: { homeGoals: isOffline ? 0 : 1 } });
});
