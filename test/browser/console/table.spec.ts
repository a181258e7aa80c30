import { matchRoutes } from '@floodlit/league/matches';
import { tableRoutes } from '@floodlit/league/table';
import { expect, expectAccessible } from '../support';
import { finishSheet, goTo, press, section, sheet } from '../support/console';
import { test } from './fixtures';

test('a club loses points and withdraws, and undoing both restores the table', async ({
  openConsole,
  api,
  arenaA: { home },
}) => {
  const table = () => api('member')(tableRoutes.table);
  const before = await table();
  const { points } = before.rows.find(({ clubId }) => clubId === home.id);
  const page = await openConsole('league/table');
  const row = page.getByRole('row', { name: home.name });
  const notes = section(page, 'Adjustments and withdrawals');
  async function fromMenu(action) {
    await press(row, home.name);
    await press(sheet(page), action);
  }

  await fromMenu('Adjust points');
  await finishSheet(page, 'Save adjustment', { Points: '3', Reason: 'Late fees' });
  await expect(row.getByRole('cell').last()).toHaveText(String(points - 3));
  await press(notes, 'Late fees');
  await finishSheet(page, 'Save adjustment', { Points: '-1' });
  await expect(row.getByRole('cell').last()).toHaveText(String(points - 1));

  await fromMenu('Withdraw');
  await expect(sheet(page)).toContainText(/Cancels its \d+ unplayed matches/);
  await finishSheet(page, 'Withdraw');
  await expect(page.getByRole('row').last()).toContainText(`${home.name}Withdrawn`);
  await expectAccessible(page);
  const { week } = (await api('member')(matchRoutes.list)).matches.findLast(({ calledOff }) => calledOff);
  await goTo(page, 'Matches');
  await page.getByRole('combobox', { name: 'Week' }).selectOption(String(week));
  await page.getByRole('link', { name: 'Cancelled' }).click();
  await expect(page.getByText(`${home.name} withdrew`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Kick-off' })).toBeHidden();

  await goTo(page, 'League', 'Table');
  await fromMenu('Undo the withdrawal');
  await finishSheet(page, 'Undo');
  await press(notes, 'Late fees');
  await press(sheet(page), 'Delete');
  await finishSheet(page, 'Delete');
  expect(await table()).toEqual(before);
});
