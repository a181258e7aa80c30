import logins from '@floodlit/dev/logins.json' with { type: 'json' };
import type { Browser } from '@playwright/test';
import { banner, typeLogin } from '../browser/support/page';
import { newPhone, watchForFaults } from '../browser/support/phone';
import { startLink } from '../support/link';
import type { Album } from './album';
import { closeSheet, enlargeText, holdReads, tapThrough, untilStill, visit } from './driving';
import type { League } from './leagues';
import type { Entry, Group } from './screens';

/** Each is one launch. `loaded` ends by going offline, and `loading` goes on to the error. */
export const TOURS = ['loaded', 'long', 'loading', 'empty'] as const;
export type Tour = (typeof TOURS)[number];

export const isConsole = ({ screens }: Group) =>
  Object.values(screens).some(({ path }) => path.startsWith('/console'));

/** Takes one page through a group's screens. */
export async function takeTour(browser: Browser, tour: Tour, group: Group, league: League, album: Album) {
  const link = await startLink(league.standIn.url);
  const page = await newPhone(browser, league.standIn.url, isConsole(group) ? null : group.login, {
    link,
    reducedMotion: 'reduce',
    permissions: tour === 'empty' ? [] : ['notifications'],
  });
  page.setDefaultTimeout(10_000);
  watchForFaults(page.context(), (fault) => album.report(page.url(), fault));

  const reads = tour === 'loading' && (await holdReads(page));

  async function onEachScreen(look: (name: string, entry: Entry) => Promise<void>) {
    for (const [name, entry] of Object.entries(group.screens)) {
      await visit(page, league.addressOf(entry.path));
      await untilStill(page);
      await look(name, entry).catch((error: unknown) => album.report(`${name}.${tour}`, String(error)));
    }
  }

  async function shootWithViews(name: string, { views = {}, leave = [] }: Entry) {
    await album.shoot(page, name, tour);
    for (const [view, taps] of Object.entries(views)) {
      await tapThrough(page, taps);
      await album.shoot(page, `${name}-${view}`, tour);
      await closeSheet(page);
    }
    await tapThrough(page, leave);
  }

  try {
    if (tour === 'long') await enlargeText(page);
    await page.goto(isConsole(group) ? '/console/' : '/app/more', { timeout: 60_000 });
    await page.getByRole('button').first().waitFor({ timeout: 60_000 });
    if (isConsole(group) && group.login) {
      await typeLogin(page, logins[group.login]);
      await page.getByRole('navigation').waitFor();
    }

    if (tour === 'empty') await onEachScreen((name) => album.shoot(page, name, tour));
    else if (reads) {
      await onEachScreen(async (name) => {
        await album.shoot(page, name, tour);
        await reads.refuse(() => album.shoot(page, name, 'error'));
      });
    } else await onEachScreen(shootWithViews);

    if (tour === 'loaded' && Object.values(group.screens).some(({ isStatic }) => !isStatic)) {
      link.cut();
      await banner(page).waitFor();
      await onEachScreen((name) => album.shoot(page, name, 'offline'));
    }
  } finally {
    await page.context().close();
    await link.close();
  }
}
