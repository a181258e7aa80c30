import { matchRoutes } from '@floodlit/league/matches';
import { describe, expect, test } from 'vitest';
import { idOf, MATCH } from '../__mocks__';
import { pass, startFeed } from './__mocks__/startFeed';
import { currentMatchday } from './views';

const OTHER = { id: idOf(2), arena: 'B', homeId: idOf(803), awayId: idOf(804) };

describe('the higher rev wins', () => {
  test('over repeated and reordered messages', async () => {
    const { server, feed } = await startFeed();
    const [first, second] = [server.goal().update, server.goal().update];
    for (const update of [second, second, first]) server.socket.deliver(update);
    expect(feed.matches.snapshot(MATCH.id)).toEqual(server.matches.get(MATCH.id));
  });

  test('over an answer that was held back', async () => {
    const { server, api, feed } = await startFeed();
    const release = server.hold(`/matches/${MATCH.id}`);
    const answer = api.call(matchRoutes.one, { params: { id: MATCH.id } });
    await pass(0);
    server.socket.deliver(server.goal().update);
    release();
    expect((await answer).homeGoals).toBe(0);
    expect(feed.matches.snapshot(MATCH.id).homeGoals).toBe(1);
  });

  test('when a list brings it, and the next pong then brings the timeline', async () => {
    const { server, api, feed } = await startFeed();
    server.goal();
    await api.call(matchRoutes.list, { query: {} });
    expect(feed.matches.row(MATCH.id).homeGoals).toBe(1);
    await pass(5_000);
    expect(feed.matches.snapshot(MATCH.id).events).toHaveLength(1);
  });
});

test.each([
  '{"type":"match.update"',
  'null',
  '{"type":"weather"}',
  JSON.stringify({ type: 'match.update', ...MATCH, rev: 99, homeGoals: -1 }),
  new ArrayBuffer(4),
])('the message %s changes nothing', async (data) => {
  const { server, feed } = await startFeed();
  server.socket.emit('message', { data });
  expect(feed.matches.snapshot(MATCH.id)).toEqual(MATCH);
  expect(feed.status()).toBe('online');
});

describe('a pong', () => {
  test('asks for nothing when nothing was lost', async () => {
    const { server, heard } = await startFeed((server) => (server.changedAt = { clubs: Date.now() - 1 }));
    server.socket.deliver(server.goal().update);
    server.changedAt.table = Date.now();
    server.socket.deliver({ type: 'league.changed', stale: ['table'], at: Date.now() });
    await pass(20_000);
    expect(server.requests).toEqual([]);
    expect(heard.stale).toEqual([['table']]);
  });

  test('reports a lost league.changed, once', async () => {
    const { server, heard } = await startFeed();
    server.changedAt = { table: Date.now() + 10 };
    await pass(20_000);
    expect(heard.stale).toEqual([['table']]);
  });

  test('brings Home a kick-off that nothing else announced', async () => {
    const { server, api, feed } = await startFeed();
    const fetched = await api.call(matchRoutes.matchday);
    const moved = server.edit(OTHER);
    await pass(5_000);
    expect(currentMatchday(fetched, feed.matches).live).toEqual([MATCH, moved]);
    expect(server.socket.sent).toContainEqual({
      type: 'subscribe',
      matchIds: [MATCH.id, moved.id],
      heldRevs: [MATCH.rev, 0],
    });
  });

  test('removes a match that a restored backup never had', async () => {
    const { server, feed } = await startFeed();
    server.matches.clear();
    await pass(5_000);
    expect(feed.matches.inPlay()).toEqual([]);
  });
});

test('news is passed on once, and only if no change before it was lost', async () => {
  const { server, feed } = await startFeed();
  const told = [];
  feed.on('stale', (_, { news }) => told.push(news?.going));
  const start = Date.now();
  for (const going of [1, 1, 3, 2, 4]) {
    const news = { about: 'event', id: idOf(9), going, version: going };
    const previousAt = [going > 1 ? start + going - 1 : 0];
    server.socket.deliver({ type: 'league.changed', stale: ['events'], at: start + going, previousAt, news });
  }
  expect(told).toEqual([1, undefined, 4]);
});

test('a match last seen in play weeks ago does not join a newer matchday', async () => {
  const { api, feed } = await startFeed();
  feed.matches.merge([{ ...MATCH, ...OTHER, rev: 0 }]);
  expect(currentMatchday(await api.call(matchRoutes.matchday), feed.matches).live).toEqual([MATCH]);
});

describe('a goal is announced', () => {
  test('once, and not before the score shows it', async () => {
    const { server, heard } = await startFeed();
    const { update, event } = server.goal();
    server.socket.deliver(event);
    expect(heard.event).toEqual([]);
    for (const message of [update, event, update]) server.socket.deliver(message);
    expect(heard.event).toEqual([event.event]);
  });

  test('never when catching up', async () => {
    const { server, feed, heard } = await startFeed();
    server.socket.deliver(server.goal().event);
    server.socket.emit('close');
    server.goal();
    await pass(1_000);
    expect(feed.matches.row(MATCH.id).homeGoals).toBe(2);
    expect(heard.event).toEqual([]);
  });
});

test('many watches make one subscribe, within the limit, with matches in play first and no bad id', async () => {
  const { server, feed } = await startFeed();
  const before = server.socket.sent.length;
  feed.watch('not-an-id');
  for (let number = 2; number < 400; number++) feed.watch(idOf(number));
  await pass(100);
  const matchIds = Array.from({ length: 256 }, (_, index) => idOf(index + 1));
  expect(server.socket.sent.slice(before)).toMatchObject([{ type: 'subscribe', matchIds }]);
});

test.each([600_000, -600_000, 5 * 3_600_000])(
  "the clock is the server's on a phone %d ms behind",
  async (ms) => {
    const { feed } = await startFeed((server) => (server.clockAheadMs = ms));
    expect(feed.clock.now()).toBe(Date.now() + ms);
  },
);
