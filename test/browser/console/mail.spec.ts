import { button, expect, expectAccessible, field, logins } from '../support';
import { finishSheet, goTo, press, section } from '../support/console';
import { test } from './fixtures';

test.use({ standInOptions: { mode: 'empty' } });

test("an admin gives the league's address, comes in by link, and sees why an e-mail failed", async ({
  openConsole,
  standIn,
}) => {
  const page = await openConsole();
  await press(page, 'Set it');
  await finishSheet(page, 'Save address');
  await expect(button(page, 'Set it')).toBeHidden();

  await goTo(page, 'League');
  await press(page, 'Sign out');
  await press(page, 'Set or reset your password');
  await field(page, 'E-mail').fill(logins.admin.email);
  await press(page, 'Send code');
  await expect(page.getByText('No e-mail after a few minutes?')).toBeVisible();
  await standIn.mail.nextCode(logins.admin.email);
  await page.goto(standIn.mail.emails[0].link);
  await field(page, 'New password').fill('seven a side');
  await press(page, 'Save and sign in');
  await expect(page).toHaveURL('/console/');

  await standIn.mail.close();
  await goTo(page, 'League', 'E-mail');
  await expect(section(page, 'Recent')).toContainText('Password code');
  await press(page, 'Send a test');
  await expect(section(page, 'Not sent')).toContainText("The mail server couldn't be reached.");
  await expectAccessible(page);
});
