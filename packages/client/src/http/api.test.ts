import { accountRoutes } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { describe, expect, test, vi } from 'vitest';
import { FakeServer, refusal } from '../__mocks__';
import { createApi, memoryTokens, NoAnswer } from '.';

const CLUBS = { clubs: [] };
const LOGIN = { email: 'noor@example.com', password: 'correct horse' };

function signedIn() {
  const server = new FakeServer();
  const store = { ...memoryTokens(server.tokens), watch: vi.fn() };
  const fetch = vi.fn(server.fetch);
  const api = createApi({ baseUrl: 'https://league.test/', fetch, tokens: store });
  const ended = vi.fn();
  api.on('ended', ended);
  const bodiesSentTo = (path) =>
    fetch.mock.calls.filter(([url]) => url.endsWith(path)).map(([, { body }]) => JSON.parse(body));
  return { server, store, api, ended, bodiesSentTo, read: () => api.call(clubRoutes.list) };
}

describe('refreshing', () => {
  test('five calls that get a 401 together share one refresh', async () => {
    const { server, store, read, bodiesSentTo } = signedIn();
    server.expireAccessToken();
    expect(await Promise.all(Array.from({ length: 5 }, read))).toEqual(Array(5).fill(CLUBS));
    expect(bodiesSentTo('/auth/refresh')).toEqual([{ refreshToken: 'refresh-1' }]);
    expect(await store.read()).toEqual(server.tokens);
  });

  test('a 401 that arrives after the refresh starts no other', async () => {
    const { server, read, bodiesSentTo } = signedIn();
    server.expireAccessToken();
    const release = server.hold('/clubs');
    const slow = read();
    await read();
    release();
    expect(await slow).toEqual(CLUBS);
    expect(bodiesSentTo('/auth/refresh')).toHaveLength(1);
  });

  test.each(['/auth/refresh', '/clubs'])('the session ends when %s is still refused', async (path) => {
    const { server, store, read, ended, bodiesSentTo } = signedIn();
    server.expireAccessToken();
    server.scripted.set(path, refusal(401, 'signed_out'));
    const outcomes = await Promise.allSettled([read(), read()]);
    expect(outcomes.map(({ reason }) => reason.status)).toEqual([401, 401]);
    expect(ended.mock.calls).toEqual([['expired']]);
    expect(bodiesSentTo('/auth/refresh')).toHaveLength(1);
    expect(await store.read()).toBeNull();
  });

  test.each([
    ['no answer', [502, '<html>']],
    ['a 503', refusal(503, 'unavailable')],
    ['a 429', refusal(429, 'too_many')],
  ])('a refresh that gets %s is tried again with the same token', async (_, reply) => {
    const { server, read, ended, bodiesSentTo } = signedIn();
    server.expireAccessToken();
    server.scripted.set('/auth/refresh', reply);
    await expect(read()).rejects.toThrow();
    server.scripted.clear();
    expect(await read()).toEqual(CLUBS);
    expect(bodiesSentTo('/auth/refresh')).toEqual(Array(2).fill({ refreshToken: 'refresh-1' }));
    expect(ended).not.toHaveBeenCalled();
  });

  test('a wrong password is not an expired session', async () => {
    const { server, api } = signedIn();
    server.scripted.set('/auth/login', refusal(401, 'wrong_credentials'));
    await expect(api.signIn(LOGIN)).rejects.toMatchObject({ code: 'wrong_credentials' });
    expect(server.requests).toEqual(['/auth/login']);
  });
});

describe('the token store', () => {
  test('one read that throws costs that call only', async () => {
    const { store, read, ended } = signedIn();
    vi.spyOn(store, 'read').mockRejectedValueOnce(new Error('User interaction is not allowed.'));
    await expect(read()).rejects.toThrow(NoAnswer);
    expect(await read()).toEqual(CLUBS);
    expect(ended).not.toHaveBeenCalled();
  });

  test('new tokens that could not be written are used, and written later', async () => {
    const { server, store, read } = signedIn();
    server.expireAccessToken();
    vi.spyOn(store, 'write').mockRejectedValueOnce(new Error('Locked'));
    expect(await read()).toEqual(CLUBS);
    await read();
    expect(await store.read()).toEqual(server.tokens);
  });

  test('a refresh presents the token that another tab left, not its own spent one', async () => {
    const { server, store, read, bodiesSentTo } = signedIn();
    await read();
    server.expireAccessToken();
    await store.write(server.tokens);
    server.expireAccessToken();
    expect(await read()).toEqual(CLUBS);
    expect(bodiesSentTo('/auth/refresh')).toEqual([{ refreshToken: 'refresh-2' }]);
  });

  test("another tab's sign-out is reported, and its refresh is not", async () => {
    const { server, store, api, read } = signedIn();
    const switched = vi.fn();
    api.on('switched', switched);
    const [[otherTabWrites]] = store.watch.mock.calls;
    await read();
    otherTabWrites(server.tokens);
    expect(switched).not.toHaveBeenCalled();
    otherTabWrites(null);
    expect(switched).toHaveBeenCalledOnce();
    await expect(read()).rejects.toMatchObject({ code: 'signed_out' });
  });
});

describe('signing out', () => {
  test('works with no connection', async () => {
    const { server, store, api, ended, bodiesSentTo } = signedIn();
    server.network = 'down';
    await api.signOut();
    expect(await store.read()).toBeNull();
    expect(ended.mock.calls).toEqual([['signedOut']]);
    expect(bodiesSentTo('/auth/logout')).toEqual([{ refreshToken: 'refresh-1' }]);
  });

  test('is not undone by a refresh that was under way', async () => {
    const { server, store, api, read } = signedIn();
    server.expireAccessToken();
    const release = server.hold('/auth/refresh');
    const reading = read();
    await vi.waitUntil(() => server.requests.includes('/auth/refresh'));
    await api.signOut();
    release();
    await expect(reading).rejects.toMatchObject({ code: 'signed_out' });
    expect(await store.read()).toBeNull();
  });

  test("keeps one member's late answer from the next member", async () => {
    const { server, api, read, ended } = signedIn();
    const release = server.hold('/me');
    const asking = api.call(accountRoutes.me);
    await vi.waitUntil(() => server.requests.includes('/me'));
    await api.signOut();
    await api.signIn(LOGIN);
    release();
    await expect(asking).rejects.toMatchObject({ code: 'signed_out' });
    expect(await read()).toEqual(CLUBS);
    expect(ended).toHaveBeenCalledOnce();
  });
});
