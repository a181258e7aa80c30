import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@floodlit/league/accounts';
import { CLOSE_CODES } from '@floodlit/league/live';
import { sessions } from '@floodlit/server/records/members/loginTables';
import { expect } from 'vitest';
import { ago, callerAt, skipAhead, statusCounts, test, together } from '../support';

const SIGNED_OUT = { status: 401, body: { code: 'signed_out' } };

const refresh = ({ anyone }, { refreshToken }) =>
  anyone.send(accountRoutes.refresh, { body: { refreshToken } });
const me = ({ url }, accessToken) => callerAt(url, accessToken).send(accountRoutes.me);

test('a refresh gives new tokens that work', async ({ server, member, league }) => {
  const { body: fresh } = await refresh(server, member);
  expect(fresh.member).toEqual(league.member);
  expect(fresh.refreshToken).not.toBe(member.refreshToken);
  expect(await me(server, fresh.accessToken)).toMatchObject({ status: 200 });
});

test('a refresh token can be retried until its successor is used', async ({ server, member }) => {
  const retries = await together(5, () => refresh(server, member));
  expect(statusCounts(retries)).toEqual({ 200: 5 });
  const { body: latest } = await refresh(server, retries[2].body);
  expect(await refresh(server, member)).toMatchObject(SIGNED_OUT);
  expect(await refresh(server, latest)).toMatchObject({ status: 200 });
});

test('an access token expires, and a refresh replaces it', async ({ server, member }) => {
  expect(await member.send(accountRoutes.me)).toMatchObject({ status: 200 });
  skipAhead({ minutes: 16 });
  expect(await member.send(accountRoutes.me)).toMatchObject(SIGNED_OUT);
  const { body: fresh } = await refresh(server, member);
  expect(await me(server, fresh.accessToken)).toMatchObject({ status: 200 });
});

test('neither kind of token does for the other', async ({ server, member }) => {
  expect(await me(server, member.refreshToken)).toMatchObject(SIGNED_OUT);
  expect(await refresh(server, { refreshToken: member.accessToken })).toMatchObject(SIGNED_OUT);
});

test("a token that is garbled or another server's is refused", async ({ server, startServer, league }) => {
  const other = await startServer({ TOKEN_SECRET: randomUUID() });
  const foreign = await other.as(league.member);
  for (const tokens of [foreign, { accessToken: 'a.b.c', refreshToken: '' }]) {
    expect(await me(server, tokens.accessToken)).toMatchObject(SIGNED_OUT);
    expect(await refresh(server, tokens)).toMatchObject(SIGNED_OUT);
  }
});

test("signing out ends that device's tokens and socket, and no other's", async ({
  server,
  member,
  league,
}) => {
  const tablet = await server.as(league.member);
  const [phoneSocket, tabletSocket] = await Promise.all([member.watch(), tablet.watch()]);
  const signOut = () =>
    server.anyone.call(accountRoutes.signOut, { body: { refreshToken: member.refreshToken } });

  await signOut();
  expect(await member.send(accountRoutes.me)).toMatchObject(SIGNED_OUT);
  expect(await refresh(server, member)).toMatchObject(SIGNED_OUT);
  expect(await phoneSocket.closed).toBe(CLOSE_CODES.sessionEnded);
  await expect(member.watch()).rejects.toThrow('401');

  expect(await signOut()).toEqual({ ok: true });
  expect(await tablet.send(accountRoutes.me)).toMatchObject({ status: 200 });
  expect(await tabletSocket.drain()).toEqual([]);
});

test('a session survives an off-season, and is cleared away after a year', async ({
  server,
  member,
  league,
  db,
}) => {
  await db.update(sessions).set({ refreshedAt: ago({ days: 200 }) });
  await server.as(league.member);
  expect(await refresh(server, member)).toMatchObject({ status: 200 });

  await db.update(sessions).set({ refreshedAt: ago({ days: 366 }) });
  await server.as(league.member);
  expect(await db.$count(sessions)).toBe(1);
});
