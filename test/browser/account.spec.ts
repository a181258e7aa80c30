import { accountRoutes } from '@floodlit/league/accounts';
import {
  button,
  expect,
  expectAccessible,
  field,
  liveCard,
  logins,
  score,
  socketIsLive,
  stored,
  test,
  typeLogin,
} from './support';

test('a link waits through a failed sign-in, and the session lasts until a sign-out, which leaves nothing', async ({
  open,
  link,
  arenaA,
}) => {
  const page = await open(null, arenaA.path, { link });
  await button(page, 'Sign in').click();
  await expect(page.getByText('Enter your password.')).toBeVisible();
  await expectAccessible(page);

  const before = await stored(page);
  link.cut();
  await typeLogin(page, { ...logins.member, email: ` ${logins.member.email.toUpperCase()} ` });
  await expect(page.getByText("Can't connect")).toBeVisible();
  expect(await stored(page)).toBe(before);

  link.restore();
  await button(page, 'Sign in').click();
  await expect(score(page)).toHaveText('0–0');

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(page)).toBe('{}');

  await typeLogin(page, logins.captain);
  await expect(liveCard(page, arenaA, '0–0'), 'the next sign-in opens Home').toBeVisible();
});

test('a second tab follows a sign-out and a sign-in as someone else', async ({ open, arenaA }) => {
  const first = await open('member', '/app/settings');
  const second = await first.context().newPage();
  await second.goto('/app/');
  await expect(liveCard(second, arenaA, '0–0')).toBeVisible();

  await button(first, 'Sign out').click();
  await expect(button(second, 'Sign in')).toBeVisible();
  await expect.poll(() => stored(second)).toBe('{}');

  await typeLogin(second, logins.pending);
  for (const page of [first, second])
    await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  await expectAccessible(first);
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
