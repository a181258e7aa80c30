import { button, expect, liveCard, logins, test, typeLogin } from './support';

test('a second tab follows a sign-out, and a sign-in as someone else', async ({ open, arenaA }) => {
  const first = await open('member');
  const second = await first.context().newPage();
  await second.goto('/app/');
  await expect(liveCard(second, arenaA, '0–0')).toBeVisible();

  await button(first, 'Your account').click();
  await button(first, 'Sign out').click();
  await expect(button(second, 'Sign in')).toBeVisible();
  await expect.poll(() => second.evaluate(() => localStorage.length)).toBe(0);

  await typeLogin(second, logins.pending);
  for (const tab of [first, second]) {
    await expect(tab.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  }
});
