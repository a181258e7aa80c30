import { accountRoutes } from '@floodlit/league/accounts';
import {
  button,
  expect,
  expectAccessible,
  field,
  liveCard,
  logins,
  signOut,
  test,
  typeLogin,
} from './support';

test("a stranger's guesses shut out neither a known browser nor the holder of the mailbox", async ({
  open,
  standIn,
  arenaA,
}) => {
  const { email } = logins.member;
  const asStranger = ({ path }, body) =>
    standIn.server.inject({ method: 'POST', url: path, body: { email, ...body } });
  const known = await open(null);
  await typeLogin(known, logins.member);
  await signOut(known);

  for (let guess = 0; guess < 10; guess++) await asStranger(accountRoutes.signIn, { password: 'a guess' });
  expect((await asStranger(accountRoutes.signIn, logins.member)).statusCode).toBe(429);
  await typeLogin(known, logins.member);
  await expect(liveCard(known, arenaA, '0–0')).toBeVisible();

  await asStranger(accountRoutes.requestCode);
  await standIn.mail.nextCode(email);
  const { link } = standIn.mail.emails[0];
  const shared = await open('captain', link);
  await expect(shared.getByText(`This link is for ${email}`)).toBeVisible();
  await button(shared, 'Sign out').click();
  await field(shared, 'New password').fill('seven a side');
  await expectAccessible(shared);
  await button(shared, 'Save and sign in').click();
  await expect(liveCard(shared, arenaA, '0–0')).toBeVisible();
  await expect(shared).toHaveURL('/app/');

  await shared.goto(link);
  await field(shared, 'New password').fill('eleven a side');
  await button(shared, 'Save and sign in').click();
  await expect(shared.getByText('This link has been used')).toBeVisible();
  await button(shared, 'Cancel').click();
  await expect(liveCard(shared, arenaA, '0–0')).toBeVisible();
});
