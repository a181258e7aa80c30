import { accountRoutes } from '@floodlit/league/accounts';
import { matchRoutes, involves } from '@floodlit/league/matches';
import { teamRoutes } from '@floodlit/league/team';
import { button, expect, expectAccessible, field } from '../support';
import { choose, finishSheet, press, section } from '../support/console';
import { test } from './fixtures';

test('accounts, results and notes arrive in the inbox, and leave it once decided', async ({
  open,
  openConsole,
  api,
  arenaA,
}) => {
  const account = async (login) => (await api(login)(accountRoutes.me)).member;
  const [welcome, unwelcome] = [await account('pending'), await account('rejected')];
  await api('admin')(accountRoutes.setStatus, { params: { id: unwelcome.id }, body: { status: 'pending' } });
  const page = await openConsole('inbox');

  const { matches } = await api('captain')(matchRoutes.list, { query: { week: 9 } });
  await api('captain')(teamRoutes.saveAvailability, {
    params: { id: matches.find((match) => involves(match, arenaA.home.id)).id },
    body: { players: [{ memberId: arenaA.home.squad[0].id, state: 'injured', note: 'Broke a <b>toe</b>' }] },
  });
  await expect(section(page, 'Private notes').getByRole('listitem').first()).toContainText(
    'Broke a <b>toe</b>',
  );

  await expect(section(page, 'Private notes').getByRole('listitem').first()).toContainText('Unread');
  const markRead = page.getByRole('button', { name: /^Mark \d+ as read/ });
  const unread = Number((await markRead.innerText()).split(' ')[1]);
  await expect(page.getByRole('link', { name: `Inbox ${2 + unread} waiting` })).toBeVisible();
  await markRead.click();
  await expect(page.getByText('Unread')).toHaveCount(0);

  const provider = arenaA.home.starters[1];
  await arenaA.goal('home', { assistId: provider.id });
  await arenaA.whistle('fulltime');
  await expect(section(page, 'Unsigned results')).toContainText('1–0');

  const captain = await open('captain', `/app/team/${arenaA.id}/signoff`);
  await button(captain, 'Confirm with a note').click();
  await field(captain, 'Note to the admin').fill('The scorer is wrong');
  await button(captain, 'Confirm and send').click();
  await expect(captain.getByTestId('our-signature')).toContainText('Confirmed');
  await expect(captain.getByRole('button', { name: /^Withdraw your note/ })).toBeVisible();
  await captain.getByRole('group', { name: 'Assists' }).getByRole('button', { name: provider.name }).click();
  await expect(captain).toHaveURL(new RegExp(`/player/${provider.id}`));
  await section(page, 'Private notes').getByRole('link', { name: 'Open match' }).click();
  await expect(section(page, 'Notes on the result')).toContainText('The scorer is wrong');
  await page.goBack();
  await markRead.click();

  await api('rival')(teamRoutes.signOff, {
    params: { id: arenaA.id },
    body: { decision: 'disputed', reason: 'We equalised.', homeGoals: 1, awayGoals: 0 },
  });
  await expect(section(page, 'Disputes to settle')).toContainText('We equalised.');
  await expect(page.getByRole('link', { name: 'Inbox 3 waiting' })).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Settle');
  await choose(page, 'They stand');
  await finishSheet(page, 'Award and sign', {
    [`${arenaA.away.shortName} goals`]: '1',
    Reason: 'The referee agrees',
  });
  await press(page, `Approve ${welcome.name}`);
  await expect(section(page, 'Accounts to approve').getByRole('listitem')).toHaveCount(1);
  await press(page, `Reject ${unwelcome.name}`);
  await finishSheet(page, 'Reject');
  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
  expect(await arenaA.snapshot()).toMatchObject({ status: 'signed', homeGoals: 1, awayGoals: 1 });
  expect([await account('pending'), await account('rejected')]).toMatchObject([
    { status: 'approved' },
    { status: 'rejected' },
  ]);
});
