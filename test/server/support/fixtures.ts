import { startMailCatcher } from '@floodlit/dev/mail-catcher';
import { hashPassword } from '@floodlit/server/features/accounts/passwords';
import { createServer } from '@floodlit/server/server';
import { readSettings } from '@floodlit/server/platform/settings';
import { test as base, inject } from 'vitest';
import { ago, openDesk } from '../../support/desk';
import { waitOutMidnight } from '../../support/time';
import { serverAt } from './caller';
import { workerStore } from './engine';
import { ENVIRONMENT } from './environment';
import { PASSWORD, seedSmallLeague } from './league';

export const withMail = base.extend('mail', async ({}, { onCleanup }) => {
  const mail = await startMailCatcher();
  onCleanup(mail.close);
  return mail;
});

/** Each test gets its own small league and its own server, on a loopback port. */
export const test = withMail
  .extend('store', async ({}, { onCleanup }) => {
    const store = await workerStore();
    await waitOutMidnight(30);
    await store.reset();
    // Cancels PGlite's timer for its statistics, which would fire without end if a test put the clock back.
    onCleanup(async () => void (await store.runScript('select pg_stat_force_next_flush()')));
    return store;
  })
  .extend('db', ({ store }) => store.db)
  .extend('league', ({ db }) => seedSmallLeague(db))
  // A server keeps reads in memory, so a test that writes rows itself does so before it reads them.
  .extend('startServer', ({ store, mail, league: _seeded }, { onCleanup }) => {
    const apps: Awaited<ReturnType<typeof createServer>>[] = [];
    onCleanup(async () => {
      for (const app of apps) await app.close();
    });
    return async (env: Record<string, string> = {}) => {
      const settings = readSettings({ ...ENVIRONMENT, SMTP_URL: mail.url, LOG_LEVEL: 'error', ...env });
      const app = await createServer({ store, settings });
      apps.push(app);
      return { app, ...serverAt(await app.listen({ host: '127.0.0.1', port: 0 })) };
    };
  })
  .extend('server', ({ startServer }) => startServer())
  .extend('admin', ({ server, league }) => server.as(league.admin))
  .extend('member', ({ server, league }) => server.as(league.member))
  // The admin's desks: Arena A's match is in its 13th minute, and Arena B's is still to come.
  .extend('live', async ({ admin, league }) => {
    const desk = await openDesk(admin.call, league.matchA.id);
    await desk.whistle('live', ago({ minutes: 12 }));
    return desk;
  })
  .extend('scheduled', ({ admin, league }) => openDesk(admin.call, league.matchB.id))
  .skipIf(!inject('engine'));

/** For tests in which sign-ins must overlap: a password takes as long to check as a real one. */
export const withRealHashes = test.extend('league', async ({ db }) =>
  seedSmallLeague(db, await hashPassword(PASSWORD)),
);
