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
import { paceTaps } from '../../support/taps';

export interface PhoneOptions extends BrowserContextOptions {
  /** Sends this phone's traffic through a fault proxy. */
  link?: Link;
  /** Installs Playwright's clock, running from this time. */
  clock?: Date;
  /** Where the login is signed in. The app, unless given. */
  site?: keyof typeof TOKEN_KEYS;
  /** Cuts the app's random waits before a refetch from seconds to moments. */
  shortWaits?: boolean;
}

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  // A pulsing dot costs a frame every 16 ms, and a tap or a check can catch a control in mid-move.
  reducedMotion: 'reduce',
};

export const WITH_MOTION = { reducedMotion: 'no-preference' } as const;

const TOKEN_KEYS = { app: 'floodlit.tokens', console: 'floodlit.console.tokens' };

/** What each page's open socket has received. */
const heard = new WeakMap<Page, string[]>();

// Playwright's `storageState` would do this through a second page, which costs a process.
async function plantSession(page: Page, baseUrl: string, login: Login, key: string) {
  const tokens = memoryTokens();
  await createApi({ baseUrl, tokens }).signIn(logins[login]);
  await page.addInitScript(
    (stored) => {
      // Only once, so that a reload finds whatever the app has left.
      if (location.protocol !== 'http:' || sessionStorage.getItem('planted')) return;
      sessionStorage.setItem('planted', 'yes');
      localStorage.setItem(stored.key, JSON.stringify(stored.tokens));
    },
    { key, tokens: await tokens.read() },
  );
}

/**
 * A blank page with storage of its own, in which the app will start signed in. It has a service
 * worker only with `serviceWorkers: 'allow'`.
 */
export async function newPhone(
  browser: Browser,
  serverUrl: string,
  login: Login | null,
  { link, clock, site = 'app', shortWaits, ...options }: PhoneOptions = {},
) {
  const baseURL = link?.url ?? serverUrl;
  const context = await browser.newContext({ ...PHONE, baseURL, ...options });
  // Playwright's own 'block' logs a warning, and leaves a page thinking that it can have a worker.
  if (options.serviceWorkers !== 'allow')
    await context.addInitScript('delete Navigator.prototype.serviceWorker');
  await paceTaps(context);
  if (shortWaits)
    await context.addInitScript('{ const { random } = Math; Math.random = () => random() / 30; }');
  if (clock) await context.clock.install({ time: clock });
  const page = await context.newPage();
  if (login) await plantSession(page, serverUrl, login, TOKEN_KEYS[site]);
  page.on('request', (request) => request.isNavigationRequest() && heard.delete(page));
  page.on('websocket', (socket) => {
    const frames: string[] = [];
    heard.set(page, frames);
    socket.on('framereceived', ({ payload }) => frames.push(String(payload)));
    socket.on('close', () => frames.splice(0));
  });
  return page;
}

/** Waits until the page's open socket has received so many messages of a type. */
export const socketHears = (page: Page, type: string, count = 1) =>
  expect
    .poll(
      () => heard.get(page)?.filter((frame) => frame.includes(`"type":"${type}"`)).length ?? 0,
      `${type} messages`,
    )
    .toBeGreaterThanOrEqual(count);

/** Waits until the page's open socket follows a match. A score on screen may have come by HTTP. */
export async function socketIsLive(page: Page) {
  for (const type of ['match.update', 'pong']) await socketHears(page, type);
}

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

/** Waits until the app's files are saved, so that it can start offline. Needs `serviceWorkers: 'allow'`. */
export const appIsSaved = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
