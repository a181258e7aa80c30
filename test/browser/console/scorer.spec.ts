import { deskRoutes } from '@floodlit/league/desk';
import { button, expect, expectAccessible, logins, typeLogin } from '../support';
import { blowWhistle, goTo, press, section, sheet } from '../support/console';
import { test } from './fixtures';

test('a scorer has only the desk, picks a player by shirt, and loses a match once it is signed', async ({
  open,
  api,
  arenaA,
}) => {
  const page = await open(null, '/console/league/members');
  const refused: string[] = [];
  page.on('response', (answer) => answer.status() === 403 && refused.push(answer.url()));
  await typeLogin(page, logins.scorer);
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['Desk', 'Matches', 'Account']);

  const desk = section(page, 'Arena A');
  await press(desk, `Goal ${arenaA.home.shortName}`);
  await sheet(page).getByRole('button', { name: '#9' }).click();
  await blowWhistle(desk, 'Full time');
  await expect
    .poll(arenaA.snapshot)
    .toMatchObject({ status: 'fulltime', events: [{ playerName: 'Theo Marsh' }] });

  await goTo(page, 'Matches');
  await page.getByRole('link', { name: arenaA.home.name }).click();
  await expect(button(page, 'Add event')).toBeVisible();
  await expect(section(page, 'Manage')).toBeHidden();
  await api('admin')(deskRoutes.acceptScore, { params: arenaA, body: {} });
  await expect(page.getByText('only the league admin can change it')).toBeVisible();
  await expect(page.getByRole('main').getByRole('button')).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Account' }).click();
  await press(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(refused).toEqual([]);
});
