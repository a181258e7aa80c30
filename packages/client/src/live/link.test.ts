import { CLOSE_CODES } from '@floodlit/league/live';
import { describe, expect, test, vi } from 'vitest';
import { MATCH, MEMBER, refusal } from '../__mocks__';
import { pass, startFeed } from './__mocks__/startFeed';

async function expectAttemptAfter(server, ms) {
  const attempts = server.sockets.length;
  await pass(ms - 1);
  expect(server.sockets).toHaveLength(attempts);
  await pass(1);
  expect(server.sockets).toHaveLength(attempts + 1);
}

describe('reconnecting', () => {
  test.each([
    [0, [1, 2, 4, 8, 16, 30, 30]],
    [1, [0.25, 1.5, 3, 6, 12, 22.5, 22.5]],
  ])('with a jitter of %d, waits %j seconds', async (jitter, waits) => {
    vi.spyOn(Math, 'random').mockReturnValue(jitter);
    const { server, feed } = await startFeed();
    server.network = 'down';
    server.socket.emit('close');
    expect(feed.status()).toBe('offline');
    for (const seconds of waits) await expectAttemptAfter(server, seconds * 1000);
  });

  test('the wait resets on the first pong, not on open', async () => {
    vi.spyOn(Math, 'random').mockReturnValue(0);
    const { server } = await startFeed((server) => vi.spyOn(server, 'converse').mockReturnValue());
    for (const ms of [1000, 2000, 4000]) {
      server.socket.emit('close');
      await expectAttemptAfter(server, ms);
    }
    server.socket.deliver({ type: 'pong', serverTime: Date.now(), revs: {} });
    server.socket.emit('close');
    await expectAttemptAfter(server, 1000);
  });

  test('full time recorded while cut off shows on return, and only what changed meanwhile goes stale', async () => {
    const { server, feed, heard } = await startFeed();
    server.changedAt = { clubs: Date.now(), fixtures: Date.now() + 1 };
    server.socket.deliver({ type: 'league.changed', stale: ['clubs'], at: Date.now() });
    server.socket.emit('close');
    const ended = server.edit({ status: 'fulltime' });
    await pass(1000);
    expect(feed.matches.snapshot(MATCH.id)).toEqual(ended);
    expect(heard).toMatchObject({
      status: ['connecting', 'online', 'offline', 'online'],
      stale: [['clubs'], ['fixtures']],
    });
  });

  test('every read goes stale after a gap of over two minutes', async () => {
    const { server, heard } = await startFeed();
    server.network = 'down';
    server.socket.emit('close');
    await pass(120_000);
    server.network = 'up';
    await pass(30_000);
    expect(heard.stale).toEqual(['all']);
  });

  test('a wake replaces a socket that looks open, at once and with no banner', async () => {
    const { server, feed, heard } = await startFeed();
    server.socket.isDead = true;
    server.goal();
    feed.wake();
    await pass(0);
    expect(feed.matches.row(MATCH.id).homeGoals).toBe(1);
    expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
    expect(heard.status).not.toContain('offline');
    expect(heard).toMatchObject({ stale: ['all'], event: [] });
  });

  test('a stopped feed leaves no timer, and ignores its old socket', async () => {
    const { server, feed } = await startFeed();
    feed.stop();
    server.socket.deliver(server.goal().update);
    server.socket.emit('close');
    feed.wake();
    await pass(0);
    expect(vi.getTimerCount()).toBe(0);
    expect(server.sockets).toHaveLength(1);
    expect(feed.matches.row(MATCH.id).homeGoals).toBe(0);
  });
});

describe('silence', () => {
  test.each([
    ['live', 11],
    ['fulltime', 3],
  ])('with a match that is %s, 50 s see %d pings', async (status, pings) => {
    const { server } = await startFeed((server) => server.edit({ status }));
    await pass(50_000);
    expect(server.socket.sent.filter(({ type }) => type === 'ping')).toHaveLength(pings);
  });

  test('a link that dies just after a pong counts as offline 9 s later', async () => {
    const { server, feed } = await startFeed();
    server.socket.isDead = true;
    await pass(8_999);
    expect(feed.status()).toBe('online');
    await pass(1);
    expect(feed.status()).toBe('offline');
    expect(server.socket.isClosed).toBe(true);
  });

  test('a stalled handshake counts as offline after 4 s, and is given up after 10 s', async () => {
    const { server, feed } = await startFeed((server) => (server.network = 'stalled'));
    await pass(4_000);
    expect(feed.status()).toBe('offline');
    server.network = 'up';
    await pass(7_000);
    expect(feed.status()).toBe('online');
  });

  test("a handshake that is only slow doesn't restart the launch's reads", async () => {
    const { server, heard } = await startFeed((server) => (server.network = 'stalled'));
    await pass(6_000);
    server.socket.isDead = false;
    server.socket.emit('open');
    await pass(0);
    expect(heard).toMatchObject({ status: ['connecting', 'offline', 'online'], stale: [] });
  });
});

describe('the session', () => {
  test('a token that has expired by the next handshake is renewed with no wait and no banner', async () => {
    const { server, feed, heard } = await startFeed();
    server.expireAccessToken();
    feed.wake();
    await pass(0);
    expect(heard.status).toEqual(['connecting', 'online', 'connecting', 'online']);
  });

  test('a renewal that outlasts the first wait still shows no banner', async () => {
    const { server, feed, heard } = await startFeed();
    server.expireAccessToken();
    setTimeout(server.hold('/auth/refresh'), 2_000);
    feed.wake();
    await pass(2_000);
    expect(heard.status).toEqual(['connecting', 'online', 'connecting', 'online']);
  });

  test.each([
    [
      'ended',
      CLOSE_CODES.sessionEnded,
      (server) => server.scripted.set('/matchday', refusal(401, 'signed_out')),
    ],
    ['notApproved', CLOSE_CODES.notApproved, (server) => (server.member = { ...MEMBER, status: 'rejected' })],
  ])('"%s" is reported as soon as the socket is closed with %d', async (name, code, change) => {
    const { server, api } = await startFeed();
    const reported = vi.fn();
    api.on(name, reported);
    change(server);
    server.socket.emit('close', { code });
    await pass(0);
    expect(reported).toHaveBeenCalledOnce();
  });
});
