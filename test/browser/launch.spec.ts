import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import {
  ago,
  banner,
  button,
  clock,
  expect,
  liveCard,
  relaunchOffline,
  score,
  socketIsLive,
  test,
  timeline,
} from './support';

const API_CALL = /^\w+ \/(?!app\/|live$|crests\/)/;
const LAUNCH_CALLS = ['GET /clubs', 'GET /matchday', 'GET /me'];

async function backToTable(page) {
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Table' }).click();
}

test('a launch reaches both scores with three requests, none waiting on another or on the screens', async ({
  open,
  link,
  arenaA,
  arenaB,
}) => {
  const held = link.hold(API_CALL);
  const screens = link.hold(/^GET \/app\/assets\/mount-/);
  const page = await open('member', 'about:blank', { link });
  await page.goto('/app/', { waitUntil: 'commit' });
  await expect.poll(held.answered).toEqual(LAUNCH_CALLS);
  await expect.poll(screens.answered).toHaveLength(1);
  screens.release();

  const later = link.hold(API_CALL);
  held.release();
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();
  await expect(liveCard(page, arenaB, '0–0')).toBeVisible();
  await socketIsLive(page);
  await expect.poll(later.answered).toEqual(expect.arrayContaining(['GET /matches', 'GET /table']));
  expect(link.requests.filter((request) => LAUNCH_CALLS.includes(request))).toHaveLength(3);
});

test('with a cache, the last score is painted before any answer', async ({ open, link, arenaA }) => {
  const page = await open('member', '/app/', { link });
  await socketIsLive(page);
  await arenaA.goal('home');
  await expect(liveCard(page, arenaA, '1–0')).toBeVisible();
  await page.goto('about:blank');
  await arenaA.goal('home');

  link.hold(/^GET \/live$/);
  const held = link.hold(API_CALL);
  await page.goto('/app/');
  await expect(liveCard(page, arenaA, '1–0')).toBeVisible();
  await expect.poll(held.answered).toEqual(expect.arrayContaining(LAUNCH_CALLS));

  held.release();
  await expect(liveCard(page, arenaA, '2–0')).toBeVisible();
});

test('a launch with no server, 30 days on, shows the last score, timeline and table under the banner', async ({
  open,
  arenaA,
}) => {
  await arenaA.goal('away');
  const page = await open('member');
  await expect(liveCard(page, arenaA, '0–1')).toBeVisible();
  await expect(page.getByText('of 16')).toBeVisible();

  await relaunchOffline(page, '/app/', () => page.clock.install({ time: addDays(new Date(), 30) }));
  await expect(banner(page)).toHaveText(/^Offline · last synced \d\d:\d\d/);
  await page.getByRole('button', { name: `${arenaA.away.name} 1. Awaiting result` }).click();
  await expect(score(page)).toHaveText('0–1');
  await expect(timeline(page)).toHaveCount(1);
  await backToTable(page);
  await expect(page.getByTestId('table-row')).toHaveCount(16);
});

test('an offline launch remembers that the phone is 10 minutes fast', async ({ open, arenaA }) => {
  await arenaA.kickedOff(ago({ minutes: 12 }));
  const page = await open('member', arenaA.path, { clock: addMinutes(new Date(), 10) });
  await socketIsLive(page);
  await expect(clock(page)).toHaveText("13'");

  await relaunchOffline(page, arenaA.path);
  await expect(banner(page)).toBeVisible();
  await expect(clock(page)).toHaveText("13'");
});

test('neither missing fonts nor a network flag stuck at "offline" stop anything', async ({
  open,
  arenaA,
}) => {
  const page = await open('member', 'about:blank');
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(/\.(ttf|woff2)$/, (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), page.goto('/app/')]);
  await page.evaluate(() => dispatchEvent(new Event('offline')));

  await liveCard(page, arenaA, '0–0').click();
  await arenaA.goal('home');
  await expect(score(page)).toHaveText('1–0');
  await backToTable(page);
  await expect(page.getByTestId('table-row')).toHaveCount(16);
  await expect(banner(page)).toBeHidden();
});
