import { accountRoutes } from '@floodlit/league/accounts';
import { expect, expectAccessible, field } from '../support';
import { choose, finishSheet, press, pressInTurn, sheet } from '../support/console';
import { test } from './fixtures';

const accountOf = async (call) => (await call(accountRoutes.me)).member;

test('a form opened before its member was rejected shows that, and keeps the other edits', async ({
  openConsole,
  api,
}) => {
  const { id, name, memberNo } = await accountOf(api('member'));
  const page = await openConsole('league/members');
  await page.getByRole('searchbox').fill(name);
  await pressInTurn(page, name, 'Edit');
  await field(page, 'Member number').fill('NEW-1');
  await api('admin')(accountRoutes.setStatus, { params: { id }, body: { status: 'rejected' } });

  await press(sheet(page), 'Save member');
  await expect(sheet(page).getByRole('alert')).toContainText('Status changed from Approved to Rejected.');
  await expect(sheet(page).getByRole('radio', { name: 'Rejected' })).toBeChecked();
  expect(await accountOf(api('member'))).toMatchObject({ status: 'rejected', memberNo });
  await finishSheet(page, 'Save member');
  expect(await accountOf(api('member'))).toMatchObject({ status: 'rejected', memberNo: 'NEW-1' });
});

test('an admin becomes captain, transfers, leaves and is renewed, and keeps the grant', async ({
  openConsole,
  api,
  arenaA: { home, away },
}) => {
  const member = () => accountOf(api('member'));
  const { name } = await member();
  const captain = await accountOf(api('captain'));
  const page = await openConsole('league/members');
  await page.getByRole('searchbox').fill(name);
  const row = page.getByRole('main').getByRole('listitem').filter({ hasText: name });

  await pressInTurn(page, name, 'Grants');
  await sheet(page).getByRole('checkbox', { name: 'Admin' }).check();
  await expectAccessible(page);
  await finishSheet(page, 'Save grants');
  await expect(row).toContainText('Admin');
  await pressInTurn(page, name, 'Edit');
  await choose(page, 'Captain');
  await expect(sheet(page)).toContainText(`${captain.name} steps down as captain.`);
  await finishSheet(page, 'Save member');
  await expect(row).toContainText('CaptainAdmin');

  await pressInTurn(page, name, 'Transfer');
  await sheet(page).getByLabel('New club').selectOption(away.name);
  await expect(sheet(page)).toContainText(`They step down as captain of ${home.name}.`);
  await expect(sheet(page)).toContainText('Imani Cole wears 9. Left empty, they have no number.');
  await sheet(page).getByLabel('Shirt number').fill('9');
  await press(sheet(page), 'Transfer');
  await expect(sheet(page).getByRole('alert')).toContainText('Imani Cole has number 9');
  await finishSheet(page, 'Transfer', { 'Shirt number': '19' });
  expect(await member()).toMatchObject({ shirtNumber: 19 });
  await expect(row).toContainText(away.name);
  await pressInTurn(page, name, 'Leave the league');
  await expect(sheet(page)).toContainText(`unplayed lineups and availability of ${away.name}`);
  await finishSheet(page, 'End registration');

  await page.getByLabel('Filter by role or status').selectOption('Not registered');
  await pressInTurn(page, name, 'History');
  await expect(sheet(page).getByRole('listitem')).toContainText([
    `ended ${name}’s registration with ${away.name}.`,
    `transferred ${name} from ${home.name} to ${away.name}.Shirt number changed from 9 to 19.Club role changed from Captain to Member.`,
    'Club role changed from Member to Captain.',
    'Admin grant changed from off to on.',
  ]);
  await finishSheet(page, 'Close');
  await pressInTurn(page, name, `Renew for ${captain.season}`);
  await finishSheet(page, 'Register');
  await expect(page.getByRole('heading', { name: 'Nobody found' })).toBeVisible();
  expect(await member()).toMatchObject({ clubId: away.id, role: 'admin', grants: { admin: true } });
});
