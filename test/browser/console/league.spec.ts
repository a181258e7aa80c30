import { clubRoutes } from '@floodlit/league/clubs';
import { eventRoutes } from '@floodlit/league/events';
import { officeRoutes } from '@floodlit/league/office';
import { expect, expectAccessible, field } from '../support';
import { choose, finishSheet, goTo, press, pressInTurn, sheet } from '../support/console';
import { test } from './fixtures';

test.use({ standInOptions: { mode: 'empty' } });

test('clubs and members are added and edited, a club is deleted, and nothing typed is lost', async ({
  openConsole,
  api,
}) => {
  const page = await openConsole('league/clubs');
  await press(page, 'Add a club');
  await field(page, 'Name').fill('Harbour Town');
  await page.keyboard.press('Escape');
  await press(sheet(page), 'Keep editing');
  await field(page, 'Short name').fill('hbr');
  await choose(page, 'hoops');
  await page.route('**/admin/clubs/*', (route) => route.abort(), { times: 1 });
  await press(sheet(page), 'Save club');
  await expect(sheet(page).getByRole('alert')).toHaveText('No connection — not saved');
  await expectAccessible(page);
  await page.route('**/admin/clubs/*', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await press(sheet(page), 'Save club');
  await expect(sheet(page).getByRole('alert')).toHaveText('The server is having trouble — not saved');
  await finishSheet(page, 'Save club');
  await pressInTurn(page, 'Harbour Town', 'Edit');
  await finishSheet(page, 'Save club', { Name: 'Harbour City' });
  const { clubs } = await api('admin')(clubRoutes.list);
  expect(clubs).toMatchObject([{ name: 'Harbour City', shortName: 'HBR', kit: { pattern: 'hoops' } }]);
  await expectAccessible(page);

  await goTo(page, 'League', 'Members');
  await press(page, 'Add a member');
  await press(sheet(page), 'Save member');
  await expect(sheet(page).getByLabel('Club', { exact: true })).toHaveAccessibleDescription(/needs a club/);
  await expectAccessible(page);
  await sheet(page).getByLabel('Club', { exact: true }).selectOption('Harbour City');
  for (const name of ['Woman', 'MID']) await choose(page, name);
  await finishSheet(page, 'Save member', { Name: 'Åsa Berg', 'E-mail': 'Asa@Example.com' });
  await pressInTurn(page, 'Åsa Berg', 'Edit');
  await choose(page, 'Captain');
  await finishSheet(page, 'Save member');
  await page.getByLabel('Filter by role or status').selectOption('Captains');
  await expect(page.getByRole('listitem')).toHaveText([/Åsa Berg.*Harbour City · MID.*asa@example.com/]);
  await expectAccessible(page);

  await goTo(page, 'League', 'Clubs');
  const { season } = await api('admin')(officeRoutes.rules);
  await pressInTurn(page, 'Harbour City', `Delete from ${season}`);
  await expect(sheet(page)).toContainText('Leaves its 1 member with an account');
  await finishSheet(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'No clubs yet' })).toBeVisible();
});

test('events are planned and called off, and the rules change', async ({ openConsole, api }) => {
  const page = await openConsole('league/events');
  await press(page, 'Add an event');
  await finishSheet(page, 'Save event', {
    Title: 'Summer mixer',
    Starts: '2040-07-05T18:30',
    Venue: 'Clubhouse',
  });
  const { events } = await api('admin')(eventRoutes.all);
  expect(events).toMatchObject([{ startsAt: '2040-07-05T17:30:00.000Z', capacity: null }]);
  await api('admin')(eventRoutes.rsvp, { params: { id: events[0].id }, body: { answer: 'going' } });
  await press(page, 'Edit Summer mixer');
  await finishSheet(page, 'Save event', { Capacity: '40' });
  await expectAccessible(page);
  await press(page, '1 of 40 going');
  await expect(sheet(page).getByRole('listitem')).toHaveCount(1);
  await finishSheet(page, 'Close');
  await press(page, 'Edit Summer mixer');
  await press(sheet(page), 'Call off this event');
  await finishSheet(page, 'Call it off');
  await expect(page.getByRole('listitem')).toContainText('Cancelled');

  await goTo(page, 'League');
  await press(page, 'Rules');
  await finishSheet(page, 'Save rules', {
    'Season’s name': 'Spring',
    Women: '3',
    Budget: '120,5',
    'Red card': '-5',
  });
  await expect(page.getByText('at least 3 women')).toBeVisible();
  await expectAccessible(page);
  await expect(page.getByText('Season Spring')).toBeVisible();
  expect(await api('admin')(officeRoutes.rules)).toMatchObject({
    season: 'Spring',
    scoring: { red: -5, yellow: -1 },
    minWomenOnPitch: 3,
    fantasyBudget: 120.5,
  });
});
