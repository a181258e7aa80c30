import { randomUUID } from 'node:crypto';
import { members } from '@floodlit/server/accounts/tables';
import { ne } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from './support';

// Found, not listed, so that every new route is held to these rules.
const ROUTES = Object.values(import.meta.glob('../../packages/league/src/*/index.ts', { eager: true }))
  .flatMap((area) => Object.entries(area))
  .flatMap(([name, routes]) => (name.endsWith('Routes') ? Object.values(routes) : []));

const openTo = (...levels) => ROUTES.filter(({ access }) => levels.includes(access));
const nameOf = ({ method, path }) => `${method} ${path}`;
const withEveryParam = (route, value) => ({
  params: Object.fromEntries(Object.keys(route.params?.shape ?? {}).map((name) => [name, value])),
});

async function expectRefusals(caller, routes, refusal) {
  for (const route of routes) {
    expect(await caller.refusal(route, withEveryParam(route, randomUUID())), nameOf(route)).toMatchObject(
      refusal,
    );
  }
}

test('only these routes are open to anyone unapproved', () => {
  expect(openTo('public', 'account').map(nameOf).sort()).toEqual([
    'GET /about',
    'GET /health',
    'GET /me',
    'POST /auth/login',
    'POST /auth/logout',
    'POST /auth/refresh',
    'POST /auth/reset',
    'POST /auth/reset/confirm',
  ]);
});

test('without a token, everything else gets a 401', async ({ server: { anyone } }) => {
  await expectRefusals(anyone, openTo('account', 'member', 'captain', 'admin'), {
    status: 401,
    code: 'signed_out',
  });
  await expect(anyone.watch()).rejects.toThrow('401');
});

test.for(['pending', 'rejected'])(
  'a %s account, of any role, gets a 403 on all league data and on the socket',
  async (status, { server, league }) => {
    const roles = ['member', 'captain', 'admin'].map((role) => ({ role, status, clubId: league.home.id }));
    for (const account of await league.addMembers(...roles)) {
      const caller = await server.as(account);
      await expectRefusals(caller, openTo('member', 'captain', 'admin'), {
        status: 403,
        code: 'not_approved',
      });
      await expect(caller.watch()).rejects.toThrow('403');
    }
  },
);

test("no role can use a higher one's routes", async ({ server, member, league }) => {
  const adminRoutes = ROUTES.filter(({ path, access }) => access === 'admin' || path.startsWith('/admin'));
  const forbidden = { status: 403, code: 'forbidden' };
  await expectRefusals(member, [...adminRoutes, ...openTo('captain')], forbidden);
  await expectRefusals(await server.as(league.captain), adminRoutes, forbidden);
});

test("no read shows another's address, member number or authId, or anyone unapproved", async ({
  server,
  league,
  live,
  db,
}) => {
  await league.addLineup(league.matchB, league.clubs[2]);
  await live.goal('away', { assistId: league.away.squad[1].id });
  const captain = await server.as(league.captain);
  const { matchA, matchB, home, away, rival, pending, rejected } = league;
  const answers = [];
  for (const route of openTo('account', 'member', 'captain').filter(({ method }) => method === 'GET')) {
    for (const { id } of [matchA, matchB, home, away, rival, pending, rejected]) {
      answers.push(await captain.send(route, withEveryParam(route, id)));
    }
  }

  const seen = JSON.stringify(answers);
  const others = await db.select().from(members).where(ne(members.id, league.captain.id));
  const secrets = others.flatMap(({ email, memberNo, authId }) => [email, memberNo, authId]);
  expect(seen).toContain(rival.name);
  expect(seen).toContain(league.clubs[2].squad[0].name);
  expect(
    [...secrets, pending.name, rejected.name, '$argon2'].filter((secret) => seen.includes(secret)),
  ).toEqual([]);
});
