import { createApi, memoryTokens } from '@floodlit/client/http';
import logins from '@floodlit/dev/logins.json' with { type: 'json' };
import type { Login } from '@floodlit/dev/sign-in';
import {
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { Link } from '../../support/link';

export interface PhoneOptions extends BrowserContextOptions {
  /** Sends this phone's traffic through a fault proxy. */
  link?: Link;
  /** Installs Playwright's clock, running from this time. */
  clock?: Date;
}

const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true, locale: 'en-GB' };

const following = new WeakSet<Page>();

/** A blank page with storage of its own, in which the app will start signed in. */
export async function newPhone(
  browser: Browser,
  serverUrl: string,
  login: Login | null,
  { link, clock, ...options }: PhoneOptions = {},
) {
  const origin = link?.url ?? serverUrl;
  const tokens = memoryTokens();
  if (login) await createApi({ baseUrl: serverUrl, tokens }).signIn(logins[login]);
  const localStorage = login ? [{ name: 'floodlit.tokens', value: JSON.stringify(await tokens.read()) }] : [];
  const storageState = { cookies: [], origins: [{ origin, localStorage }] };
  const context = await browser.newContext({ ...PHONE, baseURL: origin, storageState, ...options });
  if (clock) await context.clock.install({ time: clock });
  const page = await context.newPage();
  page.on('websocket', (socket) => {
    following.delete(page);
    socket.on('framereceived', ({ payload }) => payload.includes('"match.update"') && following.add(page));
  });
  return page;
}

/** Waits until the page's newest socket follows a match. A score on screen may have come by HTTP. */
export const socketIsLive = (page: Page) => expect.poll(() => following.has(page)).toBe(true);

// Chromium itself logs each refused or broken request, however well the app deals with it.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

/** Reports console warnings, uncaught errors, missing files and server errors. */
export function watchForFaults(context: BrowserContext, report: (fault: string) => void) {
  context.on('weberror', (thrown) => report(thrown.error().stack || String(thrown.error())));
  context.on('console', (message) => {
    const isComplaint = message.type() === 'warning' || message.type() === 'error';
    if (isComplaint && !NETWORK_LOG.test(message.text()))
      report(`console.${message.type()}: ${message.text()}`);
  });
  context.on('response', (response) => {
    const isMissingFile = response.status() === 404 && response.request().resourceType() !== 'fetch';
    if (isMissingFile || response.status() === 500) report(`${response.status()} from ${response.url()}`);
  });
}
