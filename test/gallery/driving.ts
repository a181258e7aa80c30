import logins from '@floodlit/dev/logins.json' with { type: 'json' };
import type { Page, Route } from '@playwright/test';
import type { Tap } from './screens';
import { untilStill } from './waiting';

/** Sets the browser's own text size to 130%. */
export async function enlargeText(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: Math.ceil(16 * 1.3) } });
}

/** Moves within the running app, as the browser's Forward button would. */
export const visit = (page: Page, address: string) =>
  page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);

/** Presses controls in turn. A text field is given the member's e-mail address. */
export async function tapThrough(page: Page, taps: Tap[]) {
  for (const name of taps) {
    if (typeof name === 'object' && 'csv' in name) {
      const file = { name: 'Sign-ups.csv', mimeType: 'text/csv', buffer: Buffer.from(name.csv.join('\n')) };
      await page.locator('input[type=file]').setInputFiles(file);
      await page.getByText(name.until).waitFor();
      await untilStill(page);
      continue;
    }
    const roles = ['button', 'tab', 'radio', 'switch', 'textbox'] as const;
    const dialog = page.getByRole('dialog');
    const within = (await dialog.count()) > 0 ? dialog : page;
    const control = roles
      .map((role) => within.getByRole(role, { name, exact: true, disabled: false }))
      .reduce((either, other) => either.or(other))
      .first();
    const isField = await control.evaluate((element) => element instanceof HTMLInputElement);
    await (isField ? control.fill(logins.member.email) : control.click());
    await untilStill(page);
  }
}

export async function closeSheet(page: Page) {
  const dialog = page.getByRole('dialog');
  if ((await dialog.count()) === 0) return;
  await page.keyboard.press('Escape');
  await dialog.waitFor({ state: 'hidden' });
}

const isLeagueData = ({ pathname }: URL) => !/^\/(app|console|auth)\/|^\/me$/.test(pathname);

/** Leaves reads of league data unanswered. After `refuse`, they and all later ones get a 503. */
export async function holdReads(page: Page) {
  const held: Route[] = [];
  let isRefusing = false;
  const turnAway = (route: Route) => route.fulfill({ status: 503 });
  await page.route(isLeagueData, (route) => (isRefusing ? turnAway(route) : held.push(route)));
  return {
    async refuse() {
      isRefusing = true;
      await Promise.all(held.map(turnAway));
    },
  };
}
