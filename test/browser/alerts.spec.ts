import { alertRoutes } from '@floodlit/league/alerts';
import { pushTokens } from '@floodlit/server/features/alerts/tables';
import { banner, button, expect, score, setVisibility, socketHears, socketIsLive, test } from './support';
import { alertBanners, toggle } from './support/membership';

test('denied permission greys the toggles; once allowed, the token is saved until sign-out', async ({
  open,
  standIn,
}) => {
  const tokens = () => standIn.store.db.select().from(pushTokens);
  const page = await open('member', '/app/settings', { permissions: [] });
  await expect(page.getByRole('switch', { disabled: true })).toHaveCount(6);
  await button(page, 'Open system settings').click();
  await expect(page.getByText('allow notifications from the icon beside the address')).toBeVisible();

  await page.context().grantPermissions(['notifications']);
  await button(page, 'Open system settings').click();
  await expect(toggle(page, 'Kick-off')).toBeEnabled();
  await expect.poll(tokens).toMatchObject([{ token: expect.stringContaining('fake-push-token') }]);

  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(tokens).toEqual([]);
});

test('an alert is a notification in the background, or a banner after a gap, and never both', async ({
  open,
  api,
  link,
  arenaA,
  standIn,
}) => {
  await api('member')(alertRoutes.setPrefs, { body: { goalFor: true, goalAgainst: true } });
  const page = await open('member', '/app/', { link, permissions: ['notifications'] });
  await expect.poll(() => standIn.store.db.$count(pushTokens)).toBe(1);
  await socketIsLive(page);
  const tray = await page.evaluateHandle(() => {
    const shown: Notification[] = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        shown.push(this);
      }
    };
    return shown;
  });
  const titlesInTray = () => tray.evaluate((shown) => shown.map(({ title }) => title));

  await setVisibility(page, 'hidden');
  await arenaA.record({ type: 'own_goal', clubId: arenaA.away.id, playerId: arenaA.home.starters[0].id });
  await expect.poll(titlesInTray).toEqual(['Goal conceded']);
  await setVisibility(page, 'visible');
  expect(await alertBanners(page).count()).toBe(0);
  await tray.evaluate(([notification]) => notification.dispatchEvent(new Event('click')));
  await expect(score(page)).toHaveText('0–1');

  link.cut();
  await expect(banner(page)).toBeVisible();
  await arenaA.goal('home');
  link.restore();
  await expect(alertBanners(page)).toHaveText([/Goal scored/]);
  expect(await titlesInTray()).toEqual(['Goal conceded']);
});

test('no banner comes while notifications are denied, nor for an alert switched off offline', async ({
  open,
  api,
  link,
  arenaA,
}) => {
  await api('member')(alertRoutes.setPrefs, { body: { goalFor: true, goalAgainst: true, fullTime: true } });
  const page = await open('member', `/app/match/${arenaA.id}`, { link, permissions: [] });
  await socketIsLive(page);
  await page.getByRole('button', { name: /alerts/i }).click();
  await expect(page.getByRole('switch', { disabled: true })).toHaveCount(6);
  await arenaA.goal('away');
  await arenaA.goal('away');
  await socketHears(page, 'alert', 2);
  expect(await alertBanners(page).count()).toBe(0);

  await page.context().grantPermissions(['notifications']);
  await button(page, 'Open system settings').click();
  await expect(toggle(page, 'Goal scored')).toBeEnabled();
  link.cut();
  await expect(banner(page)).toBeVisible();
  await toggle(page, 'Goal scored').click();
  await arenaA.goal('home');
  await arenaA.whistle('fulltime');
  link.restore();
  await expect(alertBanners(page).last()).toHaveText(/Full time/);
  expect(await alertBanners(page).count()).toBe(1);
});
