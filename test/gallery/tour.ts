import logins from '@floodlit/dev/logins.json' with { type: 'json' };
import type { Browser } from '@playwright/test';
import { banner, typeLogin } from '../browser/support/page';
import { newPhone, watchForFaults } from '../browser/support/phone';
import { startLink } from '../support/link';
import { report, takePicture, type Sizes } from './album';
import { closeSheet, enlargeText, holdReads, tapThrough, visit } from './driving';
import { addressIn, type League } from './leagues';
import { isConsole, type Entry, type Group } from './screens';
import { skeletonOn, untilStill, watchRequests } from './waiting';

/** Each is one launch. `loaded` ends by going offline, and `loading` goes on to the error. */
export const TOURS = ['loaded', 'long', 'loading', 'empty'] as const;
export type Tour = (typeof TOURS)[number];

/** Longer than the app waits before it downloads the rest of itself. */
const LAUNCH_IS_OVER_MS = 1000;

interface Plan {
  tour: Tour;
  groupName: string;
  group: Group;
  league: League;
  sizes: Sizes;
}

/** Takes one page through a group's screens. */
export async function takeTour(browser: Browser, { tour, groupName, group, league, sizes }: Plan) {
  const link = await startLink(league.standIn.url);
  const page = await newPhone(browser, league.standIn.url, isConsole(group) ? null : group.login, {
    link,
    viewport: { width: sizes.widths[0] ?? 0, height: sizes.height },
    reducedMotion: 'reduce',
    permissions: tour === 'empty' ? [] : ['notifications'],
  });
  watchForFaults(page.context(), (fault) => report(page.url(), fault));
  const requests = watchRequests(page);
  const heldReads = tour === 'loading' && (await holdReads(page));

  async function launch(address: string) {
    if (tour === 'long') await enlargeText(page);
    await page.goto(address);
    await page.getByRole('button').first().waitFor();
    if (isConsole(group) && group.login) {
      await typeLogin(page, logins[group.login]);
      await page.getByRole('navigation').waitFor();
    }
    if (!heldReads) await requests.untilQuietFor(LAUNCH_IS_OVER_MS);
  }

  /** A held read times out in the end, and a reload clears its error. */
  async function untilLoading() {
    if ((await page.getByText(/^(Try again$|Offline)/).count()) > 0) await page.reload();
    await skeletonOn(page).waitFor();
    await untilStill(page);
  }

  async function picture(name: string, state: string) {
    const untilReady = state === 'loading' ? untilLoading : requests.untilLoaded;
    await takePicture(page, `${groupName}/${name}.${state}`, sizes, untilReady);
  }

  async function pictureScreen(
    name: string,
    { path, views = {}, leave = [], relaunches }: Entry,
    state: string,
  ) {
    const address = addressIn(league, path);
    await (relaunches ? launch(address) : visit(page, address));
    await untilStill(page);
    await picture(name, state);
    if (state !== 'loaded' && state !== 'long') return;
    for (const [view, taps] of Object.entries(views)) {
      await tapThrough(page, taps);
      await picture(`${name}-${view}`, state);
      await closeSheet(page);
    }
    await tapThrough(page, leave);
  }

  async function pictureEachScreen(state: Tour | 'error' | 'offline') {
    for (const [name, entry] of Object.entries(group.screens))
      await pictureScreen(name, entry, state).catch((error: unknown) =>
        report(`${groupName}/${name}.${state}`, error),
      );
  }

  try {
    await launch(isConsole(group) ? '/console/' : '/app/');
    await pictureEachScreen(tour);
    if (heldReads) {
      await heldReads.refuse();
      await pictureEachScreen('error');
    }
    if (tour === 'loaded' && Object.values(group.screens).some(({ isStatic }) => !isStatic)) {
      link.cut();
      await banner(page).waitFor();
      await pictureEachScreen('offline');
    }
  } finally {
    await page.context().close();
    await link.close();
  }
}
