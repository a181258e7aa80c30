import { accountRoutes } from '@floodlit/league/accounts';
import { BEARER_PROTOCOL, LIVE_PATH } from '@floodlit/league/live';
import { expect } from 'vitest';
import { openDesk, openSocket, skipAhead, test } from '../support';

test("a browser's token travels as a subprotocol, which the answer doesn't echo", async ({
  server,
  member,
  league,
}) => {
  const open = (token) => openSocket(server.url, { protocols: [BEARER_PROTOCOL, token] });
  const socket = await open(member.accessToken);
  expect(socket.ws.protocol).toBe(BEARER_PROTOCOL);
  expect(await socket.ping()).toMatchObject({ revs: {} });
  await expect(open(member.refreshToken)).rejects.toThrow('401');
  await expect(open((await server.as(league.pending)).accessToken)).rejects.toThrow('403');
});

test('a token in the URL is not accepted', async ({ server, member }) => {
  for (const name of ['token', 'access_token', 'accessToken']) {
    await expect(openSocket(server.url, { search: `?${name}=${member.accessToken}` })).rejects.toThrow('401');
  }
});

test('a plain request is told to upgrade', async ({ member }) => {
  expect(await member.refusal({ method: 'GET', path: LIVE_PATH })).toMatchObject({ status: 426 });
});

test('a socket outlives its access token', async ({ server, member, live, league }) => {
  const socket = await member.watch(live.id);
  skipAhead({ minutes: 16 });
  expect(await member.refusal(accountRoutes.me)).toMatchObject({ status: 401 });
  await expect(member.watch()).rejects.toThrow('401');

  const desk = await openDesk((await server.as(league.admin)).call, live.id);
  await desk.goal('home');
  expect(await socket.next('match.update')).toMatchObject({ homeGoals: 1 });
});
