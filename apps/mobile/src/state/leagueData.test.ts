import { MATCH, refusal } from '@floodlit/client/__mocks__';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { launch, pass, server } from './__mocks__/launch';

const LAUNCH_PATHS = ['/clubs', '/matchday', '/me'];
const DAY_MS = 86_400_000;

test('a launch sends three requests side by side, and paints the cache before any answer', async () => {
  await launch();
  server.requests.length = 0;
  const releases = LAUNCH_PATHS.map((path) => server.hold(path));
  expect((await launch()).shown).toEqual(MATCH);
  expect(server.requests.toSorted()).toEqual(LAUNCH_PATHS);

  releases.forEach((release) => release());
  await pass(30_000);
  expect(server.requests).toHaveLength(3);
});

test("30 days later and offline, it has the socket's last score, the sync time and the server's clock", async () => {
  server.clockAheadMs = 600_000;
  const syncedAt = Date.now() + server.clockAheadMs;
  await launch();
  await act(async () => server.socket.deliver(server.goal().update));

  server.network = 'down';
  jest.setSystemTime(Date.now() + 30 * DAY_MS);
  await launch();
  await pass(600_000);
  const app = await launch();
  expect(app).toMatchObject({ isOffline: true, lastSynced: syncedAt, shown: server.matches.get(MATCH.id) });
  expect(app.serverNow()).toBe(Date.now() + server.clockAheadMs);
});

test('a 5xx leaves cached data under the banner, until a later try succeeds', async () => {
  await launch();
  server.scripted.set('/matchday', refusal(503, 'unavailable'));
  const app = await launch();
  await pass(2_000);
  expect(app).toMatchObject({ isOffline: true, shown: MATCH });
  server.scripted.clear();
  await pass(5_000);
  expect(app.isOffline).toBe(false);
});

test.each([
  '{"savedAt":',
  JSON.stringify({ savedAt: 1, bytes: 1, data: { rev: 99, live: [{ id: MATCH.id }] } }),
])('a disk whose every row is %s starts as an empty one', async (text) => {
  await launch();
  await AsyncStorage.multiSet((await AsyncStorage.getAllKeys()).map((key) => [key, text]));
  expect(await launch()).toMatchObject({ phase: 'approved', shown: MATCH });
});

test('a cached match that the server no longer has gives way to its 404', async () => {
  await launch();
  server.matches.clear();
  const { shown } = await launch((state) => state.useMatch(MATCH.id));
  expect(shown).toMatchObject({ data: undefined, listed: undefined, error: { status: 404 } });
});

test('pongs redraw no screen, and a goal redraws it once', async () => {
  const app = await launch((state) => [
    state.useMatchday(),
    state.useMatch(MATCH.id),
    state.useMember(),
    state.useClockOffset(),
    state.useIsOffline(),
  ]);
  const { renders } = app;
  await pass(120_000);
  expect(app.renders).toBe(renders);
  await act(async () => server.socket.deliver(server.goal().update));
  await pass(20);
  expect(app.renders).toBe(renders + 1);
});
