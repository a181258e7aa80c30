import { alertRoutes } from '@floodlit/league/alerts';
import { TOPICS } from '@floodlit/league/api';
import { followChanges } from '@floodlit/server/platform/changes/changes';
import { matches } from '@floodlit/server/records/matches/tables';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { backUpTables } from '../../support/database';
import { ago, openSocket, test as base } from '../support';

/** `restart` gives the topics and matches on which the new server's pong differs from the old one's last. */
const test = base.extend('restart', ({ server, startServer, member }) => async (meanwhile?, env?) => {
  const before = await (await member.watch()).ping();
  await server.app.close();
  await meanwhile?.();
  const socket = await openSocket((await startServer(env)).url, { headers: member.headers });
  return async () => {
    const after = await socket.ping();
    return ['changedAt', 'revs']
      .flatMap((part) =>
        Object.keys({ ...before[part], ...after[part] }).filter(
          (key) => after[part][key] !== before[part][key],
        ),
      )
      .sort();
  };
});

test('a restart keeps each rev and each time of change, whoever it was told to', async ({
  member,
  live,
  restart,
}) => {
  await live.goal('home');
  await member.call(alertRoutes.setPrefs, { body: { goalFor: true } });
  const differences = await restart();
  expect(await differences()).toEqual([]);
});

test('a command run while no server is up reaches those whom it concerns', async ({
  store,
  league,
  restart,
}) => {
  const differences = await restart(async () =>
    (await followChanges(store)).write(async ({ announce }) => {
      announce('stale', { topics: ['members'] });
      announce('stale', { topics: ['team'], clubIds: [league.member.clubId] });
      announce('stale', { topics: ['alerts'], memberIds: [league.captain.id] });
    }),
  );
  expect(await differences()).toEqual(['members', 'team']);
});

test('so does a match that became overdue meanwhile', async ({ db, league, restart }) => {
  const differences = await restart(() =>
    db
      .update(matches)
      .set({ scheduledKickoff: ago({ hours: 3 }) })
      .where(eq(matches.id, league.matchB.id)),
  );
  await expect.poll(differences).toEqual(['fixtures']);
});

test.for([
  ['a restored backup', backUpTables],
  ['an upgrade', (db) => () => db.execute(sql`update served_from set source = '0.0.1 ' || source`)],
  ['a new time zone', () => undefined, { TIME_ZONE: 'Asia/Tokyo' }],
])('%s outdates every topic and match', async ([, prepare, env], { db, live, restart }) => {
  const differences = await restart(await prepare(db), env);
  expect(await differences()).toEqual([...TOPICS, live.id].sort());
});

test("a second instance's start tells the first one's sockets nothing", async ({
  member,
  live,
  startServer,
}) => {
  const socket = await member.watch(live.id);
  await startServer();
  expect(await socket.drain()).toEqual([]);
});
