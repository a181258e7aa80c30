import { join } from 'node:path';
import { builtSites } from '@floodlit/dev/environment';
import { inboxRoutes } from '@floodlit/league/team';
import { mergeTests } from '@playwright/test';
import {
  appIsSaved,
  banner,
  button,
  expect,
  field,
  liveCard,
  logins,
  score,
  setVisibility,
  socketIsLive,
  timeline,
  typeLogin,
} from '../browser/support';
import { test as withReleases } from '../browser/support/releases';
import { choice, test as withTeam } from '../browser/team/support';
import { installLastRelease } from '../support/lastRelease';

const test = mergeTests(withTeam, withReleases).extend({
  // Installing it takes minutes, once on each machine.
  oldApp: [async ({}, use) => use(join(await installLastRelease(), 'dev/app/dist/web')), { timeout: 0 }],
});

test("the last release's web app works with today's server, and leaves today's app all that it stored", async ({
  oldApp,
  releases,
  link,
  open,
  api,
  arenaA,
  live,
  next,
}) => {
  await releases.replaceWith(oldApp);
  const page = await open(null, '/app/', { link, serviceWorkers: 'allow' });
  const oldScripts = page.locator('script[src*="/_expo/"]');
  const marks = async () => (await api('admin')(inboxRoutes.availability, { params: next.params })).players;

  async function markInjuredOffline(player, note) {
    link.cut();
    await choice(page, player, 'Injured').click();
    await button(page, `${player.name}: Add note`).click();
    await field(page, `Private note about ${player.name}`).fill(note);
    await button(page, 'Save availability').click();
    await expect(button(page, `${player.name}: Waiting to send`)).toBeVisible();
  }

  async function expectSentOnceOnline(player, note) {
    const mark = expect.objectContaining({ memberId: player.id, state: 'injured', note });
    expect(await marks()).not.toContainEqual(mark);
    link.restore();
    await setVisibility(page, 'visible');
    await expect(button(page, `${player.name}: Note sent`)).toBeVisible();
    expect(await marks()).toContainEqual(mark);
  }

  await test.step('the old app signs in and follows a match', async () => {
    await expect(oldScripts.first()).toBeAttached();
    await typeLogin(page, logins.captain);
    await liveCard(page, arenaA, '0–0').click();
    await socketIsLive(page);
    await arenaA.goal('home');
    await expect(score(page)).toHaveText('1–0');
    link.cut();
    await expect(banner(page).last()).toBeVisible();
    await arenaA.goal('away');
    link.restore();
    await expect(score(page)).toHaveText('1–1');
    await expect(timeline(page)).toHaveCount(2);
  });

  await test.step('it saves the table, and sends a queued write', async () => {
    await page.goto('/app/table');
    await expect(page.getByTestId('table-row')).toHaveCount(16);
    await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain(':/table');
    await page.goto(`/app/team/${next.id}/availability`);
    await expect(choice(page, live.man, 'Confirmed')).toBeChecked();
    await appIsSaved(page);
    await markInjuredOffline(live.man, 'Bruised heel');
    await expectSentOnceOnline(live.man, 'Bruised heel');
  });

  await test.step("it fetches today's app, and then queues another write", async () => {
    await page.evaluate(() =>
      navigator.serviceWorker.addEventListener('controllerchange', () => (window.swapped = true)),
    );
    await releases.replaceWith(builtSites().app);
    await setVisibility(page, 'visible');
    await expect.poll(() => page.evaluate(() => window.swapped)).toBe(true);
    await appIsSaved(page);
    await markInjuredOffline(live.woman, 'Sore knee');
  });

  await test.step("today's app starts offline, signed in, with the table and the write", async () => {
    await page.goto('/app/table');
    await expect(page.getByTestId('table-row')).toHaveCount(16);
    await expect(oldScripts).toHaveCount(0);
    await expect(banner(page).last()).toHaveText(/^Offline · last synced/);
    await page.goto(arenaA.path);
    await expect(score(page)).toHaveText('1–1');
    await page.goto(`/app/team/${next.id}/availability`);
    await expect(button(page, `${live.woman.name}: Waiting to send`)).toBeVisible();
    await expect(choice(page, live.man, 'Injured')).toBeChecked();
    await expectSentOnceOnline(live.woman, 'Sore knee');
  });
});
