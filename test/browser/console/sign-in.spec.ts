import { officeRoutes } from '@floodlit/league/office';
import { button, expect, expectAccessible, logins, typeLogin } from '../support';
import { goTo, press } from '../support/console';
import { test } from './fixtures';

test('only an admin gets in, for as long as they are one', async ({ open, api }) => {
  // The app's session in the same browser is not the console's.
  const page = await open('admin', '/console/');
  await typeLogin(page, { ...logins.member, password: 'not-the-password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expectAccessible(page);

  await typeLogin(page, logins.member);
  const refusal = page.getByRole('heading', { name: 'For admins and scorers only' });
  await expect(refusal).toBeVisible();

  const { members } = await api('admin')(officeRoutes.members);
  const member = members.find(({ email }) => email === logins.member.email);
  const change = (fields) =>
    api('admin')(officeRoutes.saveMember, { params: { id: member.id }, body: { ...member, ...fields } });
  for (const loss of [{ role: 'member' }, { role: 'admin', status: 'rejected' }]) {
    await change({ role: 'admin' });
    await page.reload();
    await goTo(page, 'League');
    await change(loss);
    await expect(refusal).toBeVisible();
  }

  await press(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['floodlit.tokens']);
});
