import { eventRoutes } from '@floodlit/league/events';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { FakeServer, idOf, MEMBER, refusal } from '../__mocks__';
import { createApi, memoryTokens } from '../http';
import { createLiveFeed } from '../live';
import { createWrites, failures, memoryStorage, progressText } from '.';

const ROUTE = { ...eventRoutes.rsvp, answer: z.unknown() };
const [QUIZ, GALA] = [idOf(80), idOf(81)];
const pathOf = (id) => `/events/${id}/rsvp`;
const pass = (ms = 1) => vi.advanceTimersByTimeAsync(ms);

let server, rows, watchers, applied, fault, lastId;

/** `fault` is what happens to the next write: its request or its answer is lost, and the network goes down. */
async function fetch(url, init) {
  if (!init.headers['write-id']) return server.fetch(url, init);
  const lost = fault;
  fault = undefined;
  if (lost === 'request') server.network = 'down';
  const response = await server.fetch(url, init);
  if (response.ok) applied.push(JSON.parse(init.body));
  if (lost !== 'answer') return response;
  server.network = 'down';
  throw new TypeError('Network request failed');
}

function tabStorage() {
  const storage = memoryStorage(rows);
  let own;
  const tell = (key, text) =>
    watchers.forEach((watcher) => watcher !== own && setTimeout(watcher, 0, key, text));
  return {
    ...storage,
    set: (key, text) => storage.set(key, text).then(() => tell(key, text)),
    remove: (key) => storage.remove(key).then(() => tell(key, null)),
    watch(listener) {
      watchers.add((own = listener));
      return () => watchers.delete(listener);
    },
  };
}

async function openTab() {
  const api = createApi({ baseUrl: 'http://league.test', tokens: memoryTokens(server.tokens), fetch });
  const feed = createLiveFeed({ api, openSocket: server.openSocket });
  const writes = createWrites({
    api,
    feed,
    storage: tabStorage(),
    newId: () => idOf(++lastId),
    renew: async () => {},
  });
  feed.start();
  await writes.open(MEMBER.id);
  await pass();
  return {
    ...writes,
    states: () => writes.list().map(({ state }) => state),
    async queue(body, { id = QUIZ, ...about } = {}) {
      await writes.queue(ROUTE, { params: { id }, body }, { label: 'RSVP', ...about });
      await pass();
    },
    async send(body) {
      const outcome = {};
      writes.send(ROUTE, { params: { id: QUIZ }, body }, { label: 'RSVP', form: '/events' }).then(
        () => (outcome.isSaved = true),
        (error) => (outcome.error = error),
      );
      await pass();
      return outcome;
    },
  };
}

function restart() {
  vi.clearAllTimers();
  watchers.clear();
  return openTab();
}

function reconnect() {
  server.network = 'up';
  return pass(60_000);
}

beforeEach(() => {
  vi.useFakeTimers();
  [server, rows, watchers, applied, fault, lastId] = [
    new FakeServer(),
    new Map(),
    new Set(),
    [],
    undefined,
    100,
  ];
  server.answer({ [pathOf(QUIZ)]: {}, [pathOf(GALA)]: {} });
});
afterEach(() => vi.useRealTimers());

describe('a queued write', () => {
  test.for([
    ['request', [{ answer: 'going', seen: 'going' }]],
    [
      'answer',
      [
        { answer: 'maybe', seen: 'going' },
        { answer: 'going', seen: 'maybe' },
      ],
    ],
  ])('replaces only what the server never had, after a lost %s', async ([lost, expected]) => {
    const app = await openTab();
    fault = lost;
    await app.queue({ answer: 'maybe', seen: 'going' }, { replaces: true });
    await app.queue({ answer: 'not_going', seen: 'maybe' }, { replaces: true });
    await app.queue({ answer: 'going', seen: 'not_going' }, { replaces: true });
    const restarted = await restart();
    await reconnect();
    expect([applied, restarted.states(), rows.size]).toEqual([expected, [], 0]);
  });

  test('replaces more writes than can be asked about at once', async () => {
    server.network = 'down';
    const app = await openTab();
    for (let tap = 0; tap < 150; tap++) await app.queue({ answer: tap + 1, seen: tap }, { replaces: true });
    await reconnect();
    expect(applied).toEqual([{ answer: 150, seen: 0 }]);
  });

  test('that keeps failing says why, and holds back only its own record', async () => {
    const app = await openTab();
    server.scripted.set(pathOf(QUIZ), refusal(503, 'unavailable'));
    await app.queue({ answer: 'going' });
    await app.queue({ answer: 'maybe' });
    await app.queue({ answer: 'not_going' }, { id: GALA });
    await pass(60_000);
    expect(applied).toEqual([{ answer: 'not_going' }]);
    expect(app.list().map(progressText)).toEqual(
      Array(2).fill('The server is having trouble. Waiting to send'),
    );
    expect(server.bodiesOf(`PUT ${pathOf(QUIZ)}`).length).toBeLessThan(25);
  });

  test('is not called refused when an earlier try was saved', async () => {
    const app = await openTab();
    fault = 'answer';
    await app.queue({ answer: 'going' });
    server.scripted.set(pathOf(QUIZ), refusal(403, 'forbidden'));
    await reconnect();
    expect([applied.length, app.states()]).toEqual([1, []]);
  });

  test('that was saved in part names the rest, even if its answer was lost', async () => {
    const skipped = [{ memberId: idOf(7), message: 'Cal has left the club.' }];
    server.answer({ [pathOf(QUIZ)]: { skipped } });
    const app = await openTab();
    fault = 'answer';
    await app.queue({ note: 'Bruised heel' });
    await reconnect();
    expect((await restart()).list()).toMatchObject([
      {
        state: 'refused',
        body: { note: 'Bruised heel' },
        refusal: { message: 'Cal has left the club.', skipped },
      },
    ]);
  });

  test('that was refused is forgotten once the same thing is saved', async () => {
    const app = await openTab();
    server.scripted.set(pathOf(QUIZ), refusal(409, 'full'));
    await app.queue({ answer: 'going' });
    server.answer({ [pathOf(QUIZ)]: {} });
    await app.queue({ note: 'Something else' });
    expect(app.states()).toEqual(['refused']);
    await app.queue({ answer: 'going' });
    expect([app.states(), rows.size]).toEqual([[], 0]);
  });

  test('that was refused outlasts a like write to another path, and can be sent again with changes', async () => {
    const app = await openTab();
    server.scripted.set(pathOf(QUIZ), refusal(409, 'full'));
    for (const id of [QUIZ, GALA]) await app.queue({ answer: 'going' }, { id, record: 'both' });
    const refused = app.list();
    expect(refused).toMatchObject([{ state: 'refused', params: { id: QUIZ } }]);
    server.answer({ [pathOf(QUIZ)]: {} });
    await app.resend(refused[0], { note: 'Again' });
    await pass();
    expect([applied.at(-1), rows.size]).toEqual([{ answer: 'going', note: 'Again' }, 0]);
  });

  test('shows in both tabs, which send each once and in order', async () => {
    server.network = 'down';
    const tabs = [await openTab(), await openTab()];
    for (const minute of [1, 2, 3, 4]) await tabs[minute % 2].queue({ minute });
    expect(tabs.map((tab) => tab.list().length)).toEqual([4, 4]);
    server.network = 'up';
    tabs.forEach((tab) => tab.retry());
    await pass();
    expect(applied.map(({ minute }) => minute)).toEqual([1, 2, 3, 4]);
    expect([tabs.flatMap((tab) => tab.states()), rows.size]).toEqual([[], 0]);
  });

  test('of version 1 is sent under its own id, or keeps its refusal', async () => {
    for (const [id, answer, refused] of [
      [idOf(1), 'going'],
      [idOf(2), 'maybe'],
      [idOf(3), 'not_going', 'Full'],
    ]) {
      const row = { version: 1, id, memberId: MEMBER.id, order: rows.size, method: 'PUT', path: ROUTE.path };
      const rest = { params: { id: QUIZ }, body: { answer }, label: 'RSVP', refreshes: [], refusal: refused };
      rows.set(`floodlit.outbox:${MEMBER.id}:${id}`, JSON.stringify({ ...row, ...rest }));
    }
    server.receipts.set(idOf(1), { writeId: idOf(1), isSaved: true, skipped: [] });
    const app = await openTab();
    expect(applied).toEqual([{ answer: 'maybe' }]);
    expect(app.list()).toMatchObject([{ state: 'refused', refusal: { message: 'Full' } }]);
  });
});

describe('a write that is sent once', () => {
  test('never leaves with no connection, and its error goes once it is saved', async () => {
    server.network = 'down';
    const app = await openTab();
    const { error } = await app.send({ answer: 'going' });
    expect(error.message).toBe('No connection — not saved');
    expect(server.requests).not.toContain(pathOf(QUIZ));
    const madeGood = vi.fn();
    void failures.get(error).madeGood.then(madeGood);
    await reconnect();
    expect([applied, madeGood.mock.calls]).toEqual([[], []]);
    expect(await app.send({ answer: 'going' })).toEqual({ isSaved: true });
    expect(madeGood).toHaveBeenCalled();
  });

  test.for([
    ['answer', { isSaved: true }, 1],
    ['request', { error: { message: 'No connection — not saved' } }, 0],
  ])('is not known after a lost %s, until the server says', async ([lost, expected, times]) => {
    const app = await openTab();
    fault = lost;
    const outcome = await app.send({ answer: 'going' });
    await pass(120_000);
    expect([outcome, app.states()]).toEqual([{}, ['unknown']]);
    await reconnect();
    expect(outcome).toMatchObject(expected);
    expect([applied.length, app.states(), rows.size]).toEqual([times, [], 0]);
  });

  test('is asked about after a kill, and keeps its text if it never arrived', async () => {
    fault = 'request';
    await (await openTab()).send({ reason: 'We scored twice' });
    const app = await restart();
    expect(app.states()).toEqual(['unknown']);
    await reconnect();
    expect(app.list()).toMatchObject([
      { state: 'refused', form: '/events', body: { reason: 'We scored twice' } },
    ]);
    expect(applied).toEqual([]);
  });

  test('says that the server is in trouble after a 503', async () => {
    server.scripted.set(pathOf(QUIZ), refusal(503, 'unavailable'));
    const { error } = await (await openTab()).send({ answer: 'going' });
    expect(error.message).toBe('The server is having trouble — not saved');
  });
});
