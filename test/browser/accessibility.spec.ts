import {
  banner,
  button,
  expect,
  expectAccessible,
  liveCard,
  logins,
  test,
  timeline,
  typeLogin,
} from './support';

test('Sign-in, with its errors, and Pending pass the automatic WCAG AA checks', async ({ open }) => {
  const page = await open(null, '/app/', { reducedMotion: 'reduce' });
  await button(page, 'Sign in').click();
  await expect(page.getByText('Enter your password.')).toBeVisible();
  await expectAccessible(page);

  await typeLogin(page, logins.pending);
  await expect(button(page, 'Refresh')).toBeVisible();
  await expectAccessible(page);
});

test('Home, and Match under the offline banner, pass the automatic WCAG AA checks', async ({
  open,
  link,
  arenaA,
}) => {
  await arenaA.goal('home');
  await arenaA.record({ type: 'red', clubId: arenaA.away.id, playerId: arenaA.away.starters[1].id });
  const page = await open('member', '/app/', { link, reducedMotion: 'reduce' });
  await expect(liveCard(page, arenaA, '1–0')).toBeVisible();
  await expectAccessible(page);

  await liveCard(page, arenaA, '1–0').click();
  await expect(timeline(page)).toHaveCount(2);
  link.cut();
  await expect(banner(page)).toBeVisible();
  await expectAccessible(page);
});
