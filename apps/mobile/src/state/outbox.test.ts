import { idOf, MEMBER, refusal } from '@floodlit/client/__mocks__';
import { eventRoutes } from '@floodlit/league/events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { launch, pass, server } from './__mocks__/launch';

const LOGIN = { email: MEMBER.email, password: 'correct horse' };
const params = { id: idOf(80) };
const PATH = `/events/${params.id}/rsvp`;

const start = () =>
  launch((state) => ({
    queued: state.useQueuedWrites(eventRoutes.rsvp),
    refused: state.useRefusedWrite(),
  }));

const queue = (app, answer) =>
  app.queueWrite(eventRoutes.rsvp, { params, body: { answer } }, { label: 'RSVP', refreshes: ['events'] });

async function answer(app, ...answers) {
  await act(() => Promise.all(answers.map((given) => queue(app, given))));
  await pass();
}

const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('outbox'));

let received;

beforeEach(() => {
  received = [];
  server.scripted.set(PATH, [200, {}]);
  globalThis.fetch = (url, init) => {
    if (url.endsWith(PATH) && server.network !== 'down')
      received.push({ ...JSON.parse(init.body), writeId: init.headers['write-id'] });
    return server.fetch(url, init);
  };
});

test('writes made offline wait through a restart, then go once each, in order', async () => {
  const before = await start();
  server.network = 'down';
  await answer(before, 'going', 'not_going', 'maybe');
  const app = await start();
  expect(app.shown.queued.at(-1)).toMatchObject({
    params,
    body: { answer: 'maybe' },
    progress: 'Waiting to send',
  });

  server.network = 'up';
  await pass(60_000);
  expect(received.map((body) => body.answer)).toEqual(['going', 'not_going', 'maybe']);
  expect(app.shown.queued).toEqual([]);
  expect(await storedKeys()).toEqual([]);
});

test('a write cut off by a restart, or met by a 503, goes again under the same id and holds back the next', async () => {
  const before = await start();
  server.hold(PATH);
  await answer(before, 'going', 'maybe');
  expect(before.shown.queued[0].isWaiting).toBe(false);
  await pass(1_000);
  expect(before.shown.queued[0].isWaiting).toBe(true);

  // The held request never commits.
  server.receipts.clear();
  server.scripted.set(PATH, refusal(503, 'unavailable'));
  const app = await start();
  expect(app.shown.queued[0].progress).toBe('The server is having trouble. Waiting to send');
  server.scripted.set(PATH, [200, {}]);
  await pass(5_000);
  expect(received.pop().answer).toBe('maybe');
  expect(received.length).toBeGreaterThanOrEqual(3);
  expect(new Set(received.map(({ writeId }) => writeId)).size).toBe(1);
});

test('a refusal is reported until dismissed, even after a restart, and is not sent again', async () => {
  server.scripted.set(PATH, refusal(409, 'full'));
  await answer(await start(), 'going');
  const app = await start();
  expect(app.shown).toMatchObject({ queued: [], refused: { label: 'RSVP', reason: 'Refused: full.' } });
  await act(app.shown.refused.dismiss);
  expect(await storedKeys()).toEqual([]);
  expect(received).toHaveLength(1);
});

test('a write outlasts an expired session for its own member only', async () => {
  const app = await start();
  server.scripted.set(PATH, refusal(401, 'signed_out'));
  await answer(app, 'going');
  expect(app).toMatchObject({ phase: 'signedOut', hasExpired: true });
  server.scripted.set(PATH, [200, {}]);
  received = [];

  server.member = { ...MEMBER, id: idOf(81) };
  await act(() => app.account.signIn(LOGIN));
  await pass(30_000);
  expect([received, app.shown.queued]).toEqual([[], []]);
  await act(app.account.signOut);

  server.member = MEMBER;
  await act(() => app.account.signIn(LOGIN));
  await pass(30_000);
  expect(received).toMatchObject([{ answer: 'going' }]);
});

test('signing out discards unsent writes, and a full disk refuses a new one', async () => {
  const app = await start();
  server.network = 'down';
  await answer(app, 'going');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(queue(app, 'maybe')).rejects.toThrow('Not saved');
  expect(app.shown.queued).toHaveLength(1);
  await act(app.account.signOut);
  await pass();
  expect(await storedKeys()).toEqual([]);
});

test('a sign-out made offline ends the session at the next connection', async () => {
  const app = await start();
  server.network = 'down';
  await act(app.account.signOut);
  expect(await SecureStore.getItemAsync('floodlit.tokens.signedOut')).toBe('["refresh-1"]');
  const triesOffline = server.bodiesOf('POST /auth/logout').length;
  server.network = 'up';
  await pass(60_000);
  await start();
  expect(server.bodiesOf('POST /auth/logout').slice(triesOffline)).toEqual([{ refreshToken: 'refresh-1' }]);
});

test('a write stored by the first release is still sent', async () => {
  await AsyncStorage.setItem(
    `floodlit.outbox:${MEMBER.id}:${idOf(82)}`,
    `{"version":1,"id":"${idOf(82)}","memberId":"${MEMBER.id}","order":1,"method":"PUT","path":"/events/:id/rsvp",
      "params":{"id":"${params.id}"},"body":{"answer":"maybe"},"label":"RSVP","refreshes":["events"]}`,
  );
  await start();
  expect(received).toEqual([{ answer: 'maybe', writeId: idOf(82) }]);
});
