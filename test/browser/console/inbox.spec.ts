import { accountRoutes } from '@floodlit/league/accounts';
import { matchRoutes, involves } from '@floodlit/league/matches';
import { teamRoutes } from '@floodlit/league/team';
import { expect, expectAccessible } from '../support';
import { choose, finishSheet, press, section } from '../support/console';
import { test } from './fixtures';

test('accounts, results and notes arrive in the inbox, and leave it once decided', async ({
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

  await arenaA.goal('home');
  await arenaA.whistle('fulltime');
  await expect(section(page, 'Unsigned results')).toContainText('1–0');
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
