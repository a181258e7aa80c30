import { eventRoutes } from '@floodlit/league/events';
import { playerRoutes } from '@floodlit/league/players';
import { banner, button, expect, relaunchOffline, says, socketIsLive } from './support';
import { eventCard } from './support/membership';
import { choice, test } from './team/support';

const DAY_MS = 86_400_000;

/** The saved answer of a path, as text. */
const onDisk = (page, path) => () =>
  page.evaluate(
    (end) => Object.entries(localStorage).find(([key]) => key.endsWith(end))?.[1] ?? '',
    `:${path}`,
  );

test('screens that were left have the changes made since, after an offline restart', async ({
  open,
  api,
  editMember,
  next,
}) => {
  const event = (await api('captain')(eventRoutes.list)).events.find(({ title }) => title.includes('mixer'));
  await api('captain')(eventRoutes.rsvp, { params: event, body: { answer: 'going' } });
  const [leader] = (await api('captain')(playerRoutes.leaderboards)).M.goals;
  const [otherLeader] = (await api('captain')(playerRoutes.leaderboards)).F.goals;
  const page = await open('captain', '/app/events', { shortWaits: true });
  await socketIsLive(page);
  await expect(eventCard(page, event.title)).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  for (const path of ['/leaderboards', '/team/duties']) await expect.poll(onDisk(page, path)).not.toBe('');

  await api('admin')(eventRoutes.cancel, { params: event });
  for (const { id } of [leader, otherLeader]) await editMember(id, { name: 'Robin Corrected' });
  await next.mark((await next.dugout()).players, 'injured');
  await expect.poll(onDisk(page, '/events')).toMatch(/"\w*[cC]ancelled\w*":(true|")/);
  await expect
    .poll(onDisk(page, '/leaderboards'))
    .toMatch(new RegExp(`${otherLeader.id}[^}]*Robin Corrected`));
  await expect.poll(onDisk(page, '/team/duties')).toContain('"available":0');

  await relaunchOffline(page, '/app/events');
  await expect(eventCard(page, event.title)).toContainText('Cancelled');
  await expect(banner(page).last()).toHaveText(/^Offline · last synced \d\d:\d\d/);
  await page.goto('/app/leaderboards');
  await expect(page.getByTestId('leader').first()).toContainText('Robin Corrected');
  await page.goto('/app/team');
  await expect(says(page, /^0 can play/)).toBeVisible();
});

test('a captain who opened only Home marks the squad offline, and loses its records with the role', async ({
  open,
  editMember,
  live,
  next,
  arenaA,
  standIn,
}) => {
  await arenaA.award(0, 0);
  await next.mark((await next.dugout()).players, 'not_coming');
  const page = await open('captain', '/app/', { shortWaits: true });
  await socketIsLive(page);
  const captainsPaths = [`/matches/${next.id}/dugout`, '/team/duties', '/team/due'];
  for (const path of [...captainsPaths, `match:${next.id}`])
    await expect.poll(onDisk(page, path)).not.toBe('');

  await page.context().setOffline(true);
  await button(page, 'Mark who can play').click();
  await choice(page, live.man, 'Confirmed').click();
  await button(page, 'Save availability').click();
  await expect(says(page, 'Waiting to send').first()).toBeVisible();

  await editMember(standIn.league.accounts.captain.id, { role: 'member' });
  await page.context().setOffline(false);
  for (const path of captainsPaths) await expect.poll(onDisk(page, path)).toBe('');
});

test('a screen saved days ago shows its own day, and Home does not', async ({ open, standIn }) => {
  const { clubs, accounts } = standIn.league;
  const path = `/clubs/${clubs.find(({ id }) => id !== accounts.member.clubId).id}`;
  const page = await open('member', path.replace('/clubs', '/app/club'));
  await expect.poll(onDisk(page, path)).not.toBe('');
  await expect.poll(onDisk(page, '/matchday')).not.toBe('');
  await page.addInitScript(
    ([end, ageMs]) => {
      const key = Object.keys(localStorage).find((stored) => stored.endsWith(end));
      localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), savedAt: Date.now() - ageMs });
    },
    [path, 3 * DAY_MS],
  );
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await page.reload();

  await expect(banner(page).last()).toHaveText(/^Server trouble · last synced \d\d:\d\d\w{3} \d+ \w+$/);
  const day = (await banner(page).last().textContent()).split(/:\d\d/)[1];
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(banner(page).first()).toContainText('last synced');
  await expect(banner(page).first()).not.toContainText(day);
});

test('Settings copies a report of what failed, with no token or personal data', async ({ open, standIn }) => {
  const { id, name, email } = standIn.league.accounts.member;
  const page = await open('member', 'about:blank', { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.route('**/matchday', async (route) => {
    const matchday = await (await route.fetch()).json();
    matchday.live[0].status = 'abandoned';
    await route.fulfill({ json: matchday });
  });
  await page.goto('/app/settings');
  await expect(banner(page).last()).toHaveText('Update Floodlit to see everything');
  await button(page, 'Copy diagnostic report').click();
  await expect(says(page, 'Copied')).toBeVisible();
  await says(page, 'Copied').scrollIntoViewIfNeeded();

  const report = await page.evaluate(() => navigator.clipboard.readText());
  const tokens = await page.evaluate(() => JSON.parse(localStorage['floodlit.tokens']));
  expect(report).toContain('An unknown value in GET /matchday');
  for (const secret of [id, name, email, ...Object.values(tokens)]) expect(report).not.toContain(secret);
});
