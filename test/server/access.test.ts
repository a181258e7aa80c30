import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { members } from '@floodlit/server/records/members/tables';
import { ne } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from './support';
import { nameOf, ROUTES } from './support/routes';

const openTo = (...levels) => ROUTES.filter(({ access }) => levels.includes(access));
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
    'DELETE /me/erasure',
    'GET /about',
    'GET /calendar/:secret/floodlit.ics',
    'GET /health',
    'GET /me',
    'GET /me/erasure',
    'GET /pictures/:id',
    'GET /privacy',
    'POST /auth/login',
    'POST /auth/logout',
    'POST /auth/refresh',
    'POST /auth/reset',
    'POST /auth/reset/confirm',
    'PUT /me/erasure',
  ]);
});

test('only these routes are open to a scorer, beyond those of a member', () => {
  expect(openTo('scorer').map(nameOf).sort()).toEqual([
    'DELETE /admin/matches/:id/events/:eventId',
    'DELETE /admin/matches/:id/stoppages/:stoppageId',
    'DELETE /admin/matches/:id/whistles/:whistle',
    'GET /admin/matches/:id/squads',
    'PATCH /admin/matches/:id/events/:eventId',
    'PATCH /admin/matches/:id/stoppages/:stoppageId',
    'PATCH /admin/matches/:id/whistles/:whistle',
    'POST /admin/matches/:id/status',
    'PUT /admin/matches/:id/events/:eventId',
    'PUT /admin/matches/:id/stoppages/:stoppageId',
  ]);
});

test('without a token, everything else gets a 401', async ({ server: { anyone } }) => {
  await expectRefusals(anyone, openTo('account', 'member', 'captain', 'scorer', 'admin'), {
    status: 401,
    code: 'signed_out',
  });
  await expect(anyone.watch()).rejects.toThrow('401');
});

test.for(['pending', 'rejected'])(
  'a %s account, of any role, gets a 403 on all league data and on the socket',
  async (status, { server, league }) => {
    const roles = ['member', 'captain', 'admin'].map((role) => ({ role, status, clubId: league.home.id }));
    for (const account of await league.addMembers(...roles, { status, isScorer: true })) {
      const caller = await server.as(account);
      await expectRefusals(caller, openTo('member', 'captain', 'scorer', 'admin'), {
        status: 403,
        code: 'not_approved',
      });
      await expect(caller.watch()).rejects.toThrow('403');
    }
  },
);

test('every route that the server registers states its access, as the contract does', async ({
  startServer,
}) => {
  const registered = [];
  const listRoutes = ({ fastify }) => fastify.addHook('onRoute', (route) => void registered.push(route));
  subscribe('fastify.initialization', listRoutes);
  await startServer().finally(() => unsubscribe('fastify.initialization', listRoutes));

  const stated = registered
    .filter(({ method }) => method !== 'HEAD')
    .map((route) => `${nameOf(route)}: ${route.config?.access}`);
  const beyondTheContract = [
    'GET /: public',
    'GET /openapi.json: public',
    'GET /live: member',
    'GET,POST /unsubscribe: public',
  ];
  expect(stated.sort()).toEqual(
    [...ROUTES.map((route) => `${nameOf(route)}: ${route.access}`), ...beyondTheContract].sort(),
  );
});

test('every route lets in the roles that it states, and a captain only for their own match', async ({
  server,
  league,
}) => {
  const isForCaptains = ({ access }) => access === 'captain';
  const [scorer] = await league.addMembers({ isScorer: true });
  const roles = {
    member: [league.member, () => false],
    'own captain': [league.captain, isForCaptains],
    'own vice': [league.vice, isForCaptains],
    "the opponents' captain": [league.rival, isForCaptains],
    "another club's captain": [league.clubs[2].squad[0], (route) => isForCaptains(route) && !route.params],
    scorer: [scorer, ({ access }) => access === 'scorer'],
    admin: [league.admin, ({ access }) => access === 'scorer' || access === 'admin'],
  };
  const { id } = await league.addMatch({ scheduledKickoff: new Date().toISOString() });
  // Fit for every captain's write, since a body is checked before whose match it is.
  const fitting = {
    players: [],
    starters: [],
    bench: [],
    offId: id,
    onId: id,
    decision: 'confirmed',
    homeGoals: 0,
    awayGoals: 0,
  };

  expect(
    openTo('public', 'account', 'member', 'captain').filter(({ path }) => path.startsWith('/admin')),
  ).toEqual([]);
  for (const [role, [account, mayAlsoCall]] of Object.entries(roles)) {
    const caller = await server.as(account);
    for (const route of openTo('member', 'captain', 'scorer', 'admin')) {
      const body = route.body && isForCaptains(route) ? fitting : undefined;
      const { status } = await caller.send(route, { ...withEveryParam(route, id), body });
      const expected = route.access === 'member' || mayAlsoCall(route) ? [200, 400, 404, 409, 415] : [403];
      expect(expected, `${nameOf(route)} as ${role}`).toContain(status);
    }
  }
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
