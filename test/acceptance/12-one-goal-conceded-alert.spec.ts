import { alertRoutes } from '@floodlit/league/alerts';
import { expect, expectAccessible, score, socketIsLive, test } from '../browser/support';
import { alertBanners, toggle } from '../browser/support/membership';

test('Acceptance 12: with goalAgainst on, an opponent\'s goal gives one "goal conceded" alert', async ({
  open,
  api,
  arenaA,
  standIn,
}) => {
  const page = await open('member', '/app/settings', { permissions: ['notifications'] });
  await toggle(page, 'Goal conceded').click();
  await expect
    .poll(() => api('member')(alertRoutes.prefs))
    .toMatchObject({ goalAgainst: true, goalFor: false });
  await socketIsLive(page);
  await expectAccessible(page);

  await arenaA.goal('home');
  await arenaA.goal('away', { playerId: standIn.league.accounts.rival.id, minute: 29 });

  await expect(alertBanners(page)).toHaveCount(1);
  await page
    .getByRole('button', { name: "Goal conceded · Larkhill Rovers 1–1 Ferry Road · Cole 29'" })
    .click();
  await expect(score(page)).toHaveText('1–1');
  await page.reload();
  await socketIsLive(page);
  await arenaA.goal('home');
  await expect(score(page)).toHaveText('2–1');
  expect(await alertBanners(page).count()).toBe(0);
});
