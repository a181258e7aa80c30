import { json } from 'node:stream/consumers';
import { accountRoutes } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { erasureRoutes } from '@floodlit/league/erasure';
import { teamRoutes } from '@floodlit/league/team';
import { expect, expectAccessible, field } from '../support';
import { choose, finishSheet, goTo, press, pressInTurn, section, sheet } from '../support/console';
import { test } from './fixtures';

const LAPTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

test('at a laptop, members are sorted, invited and moved together, one is banned, and one is erased', async ({
  open,
  openConsole,
  api,
  arenaA: { home, away },
}) => {
  const { member } = await api('member')(accountRoutes.me);
  const page = await openConsole('league/members', LAPTOP);
  const rows = page.locator('tbody').getByRole('row');
  await press(page, 'Standing');
  await expect(rows.first()).toContainText('Pending');
  await rows.first().getByRole('checkbox').check();
  await press(page, 'Approve');
  await finishSheet(page, 'Approve');
  expect((await api('pending')(accountRoutes.me)).member.status).toBe('approved');

  await page.getByLabel('Filter by club').selectOption(home.name);
  await page.getByLabel('Filter by role or status').selectOption('Never signed in');
  await expect(rows.filter({ hasText: member.name })).toHaveCount(0);
  for (const index of [0, 1]) await rows.nth(index).getByRole('checkbox').check();
  await expectAccessible(page);
  await press(page, 'Invite');
  await finishSheet(page, 'Send 2 invitations');
  await expect(rows.filter({ hasText: /Invited \d/ })).toHaveCount(2);
  await press(page, 'Move');
  await sheet(page).getByLabel('New club').selectOption(away.name);
  await finishSheet(page, 'Move');
  const { squad } = await api('admin')(clubRoutes.one, { params: { id: away.id } });
  expect(squad.filter(({ id }) => home.squad.some((player) => player.id === id))).toHaveLength(2);

  await page.getByLabel('Filter by role or status').selectOption('Everyone');
  await pressInTurn(page, member.name, 'Bans', 'Add a ban');
  await finishSheet(page, 'Save ban', { Matches: '2', Reason: 'Abused the referee' });
  const captain = await open('captain', `/app/player/${member.id}`);
  await expect(captain.getByText('Banned: 2 matches to serve.')).toBeVisible();
  const { match } = (await api('captain')(teamRoutes.duties)).fixtures[1];
  await captain.goto(`/app/team/${match.id}/availability`);
  await expect(captain.getByText('Banned', { exact: true })).toBeVisible();
  await goTo(page, 'League', 'Bans');
  await press(section(page, 'Being served'), member.name);
  await choose(page, 'Lifted');
  await finishSheet(page, 'Save ban');
  await expect(captain.getByText('Banned', { exact: true })).toBeHidden();

  await api('member')(erasureRoutes.request);
  await goTo(page, 'Inbox');
  await press(page, `Download the data of ${member.name}`);
  const [download] = await Promise.all([page.waitForEvent('download'), finishSheet(page, 'Download')]);
  expect(await json(await download.createReadStream())).toMatchObject({ member });
  await press(page, `Erase ${member.name}`);
  await finishSheet(page, 'Erase for good');
  await expect(section(page, 'Asking to be erased')).toBeHidden();
  await expect(captain.getByText(member.name)).toBeHidden();

  await goTo(page, 'League', 'Events');
  await press(page, 'Add an event');
  for (const [label, text] of Object.entries({ Title: 'Quiz', Starts: '2020-01-09T19:00', Venue: 'The bar' }))
    await field(page, label).fill(text);
  await press(sheet(page), 'Save event');
  await expect(sheet(page).getByRole('alert')).toContainText('Is the date right?');
  await finishSheet(page, 'Save event');
});
