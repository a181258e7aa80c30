import type { Api } from '@floodlit/client/http';
import { openPglite } from '@floodlit/dev/pglite';
import { theOne } from '@floodlit/dev/sample/season';
import { signInAs, type Login } from '@floodlit/dev/sign-in';
import { startStandIn, type StandIn, type StandInOptions } from '@floodlit/dev/stand-in';
import type { Member } from '@floodlit/league/accounts';
import { officeRoutes } from '@floodlit/league/office';
import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { test as base, expect, type Page } from '@playwright/test';
import { openDesk, type Desk } from '../../support/desk';
import { startLink, type Link } from '../../support/link';
import { findPostgres, QUICK_CLUSTER, startPostgres } from '../../support/postgres';
import { reusable } from '../../support/store';
import { waitOutMidnight } from '../../support/time';
import { newPhone, watchForFaults, type PhoneOptions } from './phone';
import { storeSample } from './sample';

interface Fixtures {
  /** For `test.use`: another mode, or server settings in `env`. */
  standInOptions: StandInOptions;
  /** A fresh league and server. */
  standIn: StandIn;
  /** Opens the app on a phone of its own, signed in unless `login` is null. */
  open: (login: Login | null, path?: string, options?: PhoneOptions) => Promise<Page>;
  api: (login: Login) => Api['call'];
  deskFor: (matchId: string) => Promise<Desk>;
  /** As the admin. */
  editMember: (id: string, changes: Partial<Member>) => Promise<unknown>;
  arenaA: Desk;
  arenaB: Desk;
  link: Link;
  withinOneDay: void;
}

export const test = base.extend<Fixtures, { store: ReturnType<typeof reusable> }>({
  store: [
    async ({}, use) => {
      // PostgreSQL is several times quicker than PGlite.
      const cluster = findPostgres() ? await startPostgres(QUICK_CLUSTER) : undefined;
      const store = reusable(await (cluster ? openPostgres(cluster.url) : openPglite()));
      await use(store);
      await store.close();
      await cluster?.stop();
    },
    { scope: 'worker' },
  ],

  withinOneDay: [async ({}, use) => use(await waitOutMidnight(60)), { auto: true, timeout: 0 }],

  standInOptions: [{}, { option: true }],

  async standIn({ store, standInOptions }, use) {
    await store.reset();
    const now = new Date();
    if (!standInOptions.mode) await storeSample(store.db, now);
    const standIn = await startStandIn({ ...standInOptions, store, now });
    await use(standIn);
    await standIn.close();
  },

  async open({ browser, standIn }, use) {
    const pages: Page[] = [];
    const faults: string[] = [];
    await use(async (login, path = '/app/', options) => {
      const page = await newPhone(browser, standIn.url, login, options);
      pages.push(page);
      watchForFaults(page.context(), (fault) => faults.push(fault));
      await page.goto(path);
      return page;
    });
    for (const context of pages.map((page) => page.context())) {
      // A route's handler that is cut short would fail the test.
      for (const tab of context.pages()) await tab.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(faults, 'warnings and errors in the browser').toEqual([]);
  },

  async api({ standIn }, use) {
    const sessions: Partial<Record<Login, ReturnType<typeof signInAs>>> = {};
    await use((login) => async (route, ...input) => {
      const { call } = await (sessions[login] ??= signInAs(login, standIn.url));
      return call(route, ...input);
    });
  },

  editMember: ({ api }, use) =>
    use(async (id, changes) => {
      const { members } = await api('admin')(officeRoutes.members);
      const member = theOne(members, (listed) => listed.id === id, 'such member');
      return api('admin')(officeRoutes.saveMember, { params: { id }, body: { ...member, ...changes } });
    }),

  deskFor: ({ api }, use) => use((matchId) => openDesk(api('admin'), matchId)),
  arenaA: async ({ standIn, deskFor }, use) => use(await deskFor(standIn.league.live.A.id)),
  arenaB: async ({ standIn, deskFor }, use) => use(await deskFor(standIn.league.live.B.id)),

  async link({ standIn }, use) {
    const link = await startLink(standIn.url);
    await use(link);
    await link.close();
  },
});
