import { accountRoutes } from '@floodlit/league/accounts';
import { button, expect, field, sheet, socketIsLive } from '../support';
import { test } from './support';

test('two check-ins in turn both count on a slow link', async ({ open, link, live }) => {
  const page = await open('captain', `/app/team/${live.id}/bench`, { link });
  await socketIsLive(page);
  await button(page, 'Check in').click();
  await expect(button(page, 'Done')).toBeVisible();
  link.delay(750);
  const checkIn = page.getByRole('button', { name: /^Check in /, disabled: false }).first();
  await checkIn.click();
  await checkIn.click();
  await expect(page.getByRole('button', { name: /^Undo check-in/ })).toHaveCount(2);
  await expect.poll(async () => (await live.dugout()).checkIns).toHaveLength(2);
});

test('a dispute that never arrived comes back with its reason after a restart', async ({
  open,
  arenaA,
  live,
}) => {
  await arenaA.whistle('fulltime');
  const page = await open('captain', `/app/team/${live.id}/signoff`);
  await page.route(/\/(matches\/.*\/signoff|me\/receipts)/, (route) => route.abort());
  await button(page, 'Dispute result').click();
  await field(page, 'Reason').fill('We scored twice');
  await button(page, 'Send dispute').click();
  await expect(sheet(page)).toContainText('Checking whether it was saved');

  page.on('dialog', (dialog) => dialog.accept());
  await page.goto('/app/');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Dispute not saved' }).click();
  await expect(field(page, 'Reason')).toHaveValue('We scored twice');
  await button(page, 'Send dispute').click();
  await expect(page.getByTestId('refusal-banner')).toBeHidden();
  await expect.poll(arenaA.snapshot).toMatchObject({ status: 'disputed' });
});

test('a sign-out made offline ends the session at the next connection', async ({ open, standIn }) => {
  const page = await open('captain', '/app/settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  const { accessToken } = await page.evaluate(() => JSON.parse(localStorage.getItem('floodlit.tokens')));
  const headers = { authorization: `Bearer ${accessToken}` };
  const sessionStatus = async () => (await fetch(standIn.url + accountRoutes.me.path, { headers })).status;
  await page.route('**/auth/logout', (route) => route.abort());
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await sessionStatus()).toBe(200);
  await page.unrouteAll();
  await expect.poll(sessionStatus).toBe(401);
});
