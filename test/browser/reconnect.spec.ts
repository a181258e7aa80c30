import { backUpTables } from '../support/database';
import {
  banner,
  clock,
  expect,
  liveCard,
  recordTexts,
  score,
  setVisibility,
  socketIsLive,
  test as base,
  timeline,
} from './support';

const test = base.extend({
  async page({ open, link, arenaA }, use) {
    const page = await open('member', arenaA.path, { link, clock: new Date() });
    await expect(score(page)).toHaveText('0–0');
    await socketIsLive(page);
    await use(page);
  },
});

test('a silently dead link shows the banner within 10 s, and the score catches up after', async ({
  page,
  link,
  arenaA,
}) => {
  await expect(banner(page)).toBeHidden();
  link.stall();
  await arenaA.goal('home');

  await page.clock.runFor(10_000);
  await expect(banner(page)).toHaveText(/^Offline · last synced \d\d:\d\d/, { timeout: 1_000 });
  await expect(score(page)).toHaveText('0–0');

  link.restore();
  await page.clock.runFor(15_000);
  await expect(score(page)).toHaveText('1–0');
  await expect(banner(page)).toBeHidden();
});

test('however the socket dies, what was missed shows on reconnect', async ({ page, link, arenaA }) => {
  await test.step('in a pocket: within 5 s of coming back', async () => {
    await setVisibility(page, 'hidden');
    link.stall();
    link.restore();
    await arenaA.goal('away');
    await setVisibility(page, 'visible');
    await expect(score(page)).toHaveText('0–1', { timeout: 5_000 });
    await arenaA.goal('home');
    await expect(score(page)).toHaveText('1–1', { timeout: 5_000 });
  });

  await test.step('in a change of network, though it still looks open', async () => {
    link.stall();
    await page.context().setOffline(true);
    await arenaA.goal('home');
    link.restore();
    await page.context().setOffline(false);
    await expect(score(page)).toHaveText('2–1', { timeout: 5_000 });
    await expect(banner(page)).toBeHidden();
  });

  await test.step('cut off until after full time', async () => {
    link.cut();
    await expect(banner(page)).toBeVisible();
    await arenaA.goal('away');
    await arenaA.whistle('fulltime');
    link.restore();
    await expect(clock(page)).toHaveText('Full time');
    await expect(score(page)).toHaveText('2–2');
    await expect(banner(page)).toBeHidden();
  });
});

test('a late answer that says 0–0 does not undo a pushed 1–0', async ({ page, link, arenaA }) => {
  const held = link.hold(new RegExp(`^GET /(matchday|matches/${arenaA.id})$`));
  await page.reload();
  await expect.poll(held.answered).toHaveLength(2);
  await arenaA.goal('home');
  await expect(score(page)).toHaveText('1–0');
  const scores = await recordTexts(page, 'match-score');

  const answers = ['/matchday', `/matches/${arenaA.id}`].map((path) => page.waitForResponse(path));
  held.release();
  for (const answer of await Promise.all(answers)) {
    expect(await answer.text()).not.toContain('"type":"goal"');
  }
  await arenaA.goal('home');
  await expect.poll(scores).toEqual(['1–0', '2–0']);
});

test('a slow link brings every goal and never shows the banner', async ({ page, link, arenaA }) => {
  const banners = await recordTexts(page, 'offline-banner');
  link.delay(400);
  await setVisibility(page, 'visible');
  for (const side of ['home', 'away', 'home']) await arenaA.goal(side);

  await expect(score(page)).toHaveText('2–1');
  await socketIsLive(page);
  await expect(timeline(page)).toHaveCount(3);
  expect(await banners()).toEqual([]);
});

test('two members carry on through a server restart', async ({ page, open, standIn, arenaA }) => {
  const home = await open('rival');
  await socketIsLive(home);

  await standIn.restart(async () => {
    for (const phone of [page, home]) await expect(banner(phone)).toBeVisible();
  });
  await arenaA.goal('home');

  await expect(score(page)).toHaveText('1–0');
  await expect(liveCard(home, arenaA, '1–0')).toBeVisible();
  for (const phone of [page, home]) await expect(banner(phone)).toBeHidden();
});

test('a restored backup outranks the later result that the phone holds', async ({
  page,
  standIn,
  arenaA,
}) => {
  await arenaA.goal('home');
  const restore = await backUpTables(standIn.store.db);
  await arenaA.goal('away');
  await arenaA.whistle('fulltime');
  await expect(clock(page)).toHaveText('Full time');
  await expect(score(page)).toHaveText('1–1');

  await standIn.restart(restore);
  await expect(score(page)).toHaveText('1–0');
  await expect(timeline(page)).toHaveCount(1);

  await page.goto('/app/');
  await expect(liveCard(page, arenaA, '1–0')).toBeVisible();
});
