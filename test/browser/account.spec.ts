import { accountRoutes } from '@floodlit/league/accounts';
import { button, expect, field, liveCard, logins, score, socketIsLive, test, typeLogin } from './support';

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('a member signs in, stays signed in, and leaves nothing behind on signing out', async ({
  open,
  arenaA,
}) => {
  const page = await open(null);
  await typeLogin(page, { ...logins.member, email: ` ${logins.member.email.toUpperCase()} ` });
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();

  await page.reload();
  await button(page, 'Your account').click();
  await button(page, 'Sign out').click();

  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(page)).toBe('{}');
});

test('a link to a match leads there after sign-in', async ({ open, arenaA }) => {
  const page = await open(null, arenaA.path);
  await typeLogin(page, logins.member);
  await expect(score(page)).toHaveText('0–0');
});

test(`sign-in says "Can't connect" and changes nothing while the server is out of reach`, async ({
  open,
  link,
  arenaA,
}) => {
  const page = await open(null, '/app/', { link });
  await expect(button(page, 'Sign in')).toBeVisible();
  const before = await stored(page);
  link.cut();

  await typeLogin(page, logins.member);
  await expect(page.getByText("Can't connect")).toBeVisible();
  expect(await stored(page)).toBe(before);

  link.restore();
  await button(page, 'Sign in').click();
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();
});

test('a code sent over SMTP sets a new password and signs out other phones', async ({
  open,
  standIn,
  arenaA,
}) => {
  const { email } = logins.member;
  const password = 'seven a side';
  const [page, otherPhone] = await Promise.all([open(null), open('member')]);
  await socketIsLive(otherPhone);

  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  const code = await standIn.mail.nextCode(email);

  await field(page, 'Code').fill(code.replace(/^./, (digit) => String(9 - Number(digit))));
  await field(page, 'New password').fill(password);
  await button(page, 'Save and sign in').click();
  await expect(page.getByText(/code is wrong/)).toBeVisible();

  await field(page, 'Code').fill(code);
  await button(page, 'Save and sign in').click();
  await expect(liveCard(page, arenaA, '0–0')).toBeVisible();

  await expect(otherPhone.getByText('Your session has ended')).toBeVisible();
  await typeLogin(otherPhone, logins.member);
  await expect(otherPhone.getByText('Wrong e-mail address or password.')).toBeVisible();
  await typeLogin(otherPhone, { email, password });
  await expect(liveCard(otherPhone, arenaA, '0–0')).toBeVisible();
});

test('losing approval mid-match opens Pending and erases the league from the phone', async ({
  open,
  api,
  standIn,
  arenaA,
}) => {
  const params = { id: standIn.league.accounts.member.id };
  const page = await open('member', arenaA.path);
  await socketIsLive(page);
  await expect.poll(() => stored(page)).toContain(arenaA.away.name);

  await api('admin')(accountRoutes.setStatus, { params, body: { status: 'rejected' } });
  await expect(page.getByRole('heading', { name: 'Account not approved' })).toBeVisible();
  await arenaA.goal('away');
  await expect(page.getByText(arenaA.away.name)).toHaveCount(0);
  await expect.poll(() => stored(page)).not.toContain(arenaA.away.id);

  await api('admin')(accountRoutes.setStatus, { params, body: { status: 'approved' } });
  await button(page, 'Refresh').click();
  await expect(score(page)).toHaveText('0–1');
});
