import type { Page, Route } from '@playwright/test';
import type { Desk } from '../../support/desk';

// A screen that another covers stays mounted.
const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export const score = (page: Page) => shown(page, 'match-score');
export const clock = (page: Page) => shown(page, 'match-clock');
export const timeline = (page: Page) => shown(page, 'timeline-event');
export const banner = (page: Page) => shown(page, 'offline-banner');

export const says = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const saysExactly = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const sheet = (page: Page) => page.getByRole('dialog');
export const headings = (page: Page) => page.getByRole('heading', { level: 2 });
export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name }).first();
export const ownTableRow = (page: Page) => page.getByRole('button', { name: ', your club' });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** The card of a match in play, while it shows a score such as `1–0`. */
export function liveCard(page: Page, { home, away }: Desk, goals: string) {
  const [homeGoals, awayGoals] = goals.split('–');
  return page.getByRole('button', { name: `${home.name} ${homeGoals}, ${away.name} ${awayGoals}. Live` });
}

export async function typeLogin(page: Page, { email, password }: { email: string; password: string }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** From Home. */
export async function signOut(page: Page) {
  await button(page, 'Your account').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in').waitFor();
}

/** All that the page keeps on the disk, as text. */
export const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** For `page.route`: the server gets the request, and the page gets no answer. */
export async function loseAnswer(route: Route) {
  await route.fetch();
  await route.abort();
}

export async function relaunchOffline(page: Page, path: string, meanwhile = async () => {}) {
  await page.goto('about:blank');
  await meanwhile();
  // A phone has the app's own files installed, so those still load.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket('/live', (socket) => socket.close());
  await page.goto(path);
}

/** Sends the app to the background, or brings it back. A headless page is otherwise always visible. */
export const setVisibility = (page: Page, state: DocumentVisibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);

/** Records every text that a test id shows from now on, however briefly. Gives the function that lists them. */
export async function recordTexts(page: Page, testId: string) {
  const texts = await page.evaluateHandle((id) => {
    const seen: string[] = [];
    const look = () => {
      const text = document.querySelector(`[data-testid="${id}"]`)?.textContent;
      if (text && text !== seen.at(-1)) seen.push(text);
    };
    look();
    new MutationObserver(look).observe(document, { subtree: true, childList: true, characterData: true });
    return seen;
  }, testId);
  return () => texts.jsonValue();
}
