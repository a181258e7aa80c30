import { test } from './console/fixtures';
import { button, expect, expectAccessible, sheet } from './support';
import { finishSheet, section } from './support/console';

const POLICY = 'https://league.test/privacy';

test("signed out, the privacy link shows a summary, and then the league's own policy", async ({
  open,
  openConsole,
}) => {
  const page = await open(null);
  await button(page, 'Privacy policy').click();
  await expect(sheet(page)).toContainText('What your league keeps');

  const admin = await openConsole('league');
  await admin.getByRole('button', { name: 'Privacy policy' }).click();
  await finishSheet(admin, 'Save link', { Link: POLICY });
  await page.context().route(POLICY, (route) => route.fulfill({ body: 'Our policy' }));
  const answered = page.waitForEvent('requestfinished', (request) => request.url().endsWith('/privacy'));
  await Promise.all([answered, page.reload()]);
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Privacy policy').click(),
  ]);
  await expect(tab).toHaveURL(POLICY);
});

test("a member's and a pending account's requests to be erased reach the inbox, and one is withdrawn", async ({
  open,
  openConsole,
  link,
  standIn,
}) => {
  const inbox = await openConsole('inbox');
  const requests = section(inbox, 'Asking to be erased').getByRole('listitem');
  const member = await open('member', '/app/settings');
  await button(member, 'Erase my account').click();
  await button(member, 'Ask to be erased').click();
  await expect(sheet(member)).toContainText('Your request is with the league admin.');
  await expectAccessible(member);

  const pending = await open('pending', '/app/', { link });
  await button(pending, 'Erase my account').click();
  await expect(button(pending, 'Ask to be erased')).toBeVisible();
  link.cut();
  await button(pending, 'Ask to be erased').click();
  await expect(sheet(pending).getByRole('alert')).toBeVisible();
  link.restore();
  await button(pending, 'Ask to be erased').click();
  const { accounts } = standIn.league;
  await expect(requests).toContainText([accounts.member.email, accounts.pending.email]);

  await button(member, 'Withdraw my request').click();
  await expect(button(member, 'Ask to be erased')).toBeVisible();
  await expect(requests).toHaveCount(1);
});
