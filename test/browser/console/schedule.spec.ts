import { clubRoutes } from '@floodlit/league/clubs';
import { matchRoutes } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { expect, expectAccessible } from '../support';
import { fillSchedule, finishSheet, follow, press, saveSchedule, section, sheet } from '../support/console';
import { test } from './fixtures';

test('a season is generated as previewed, and then put right by hand', async ({ openConsole, api }) => {
  const admin = api('admin');
  const draft = await admin(officeRoutes.startSeason, { body: { season: 'Next', draft: true } });
  const query = { season: draft.id };
  const { clubs } = await admin(clubRoutes.list, { query });
  const nameOf = (clubId) => clubs.find(({ id }) => id === clubId).name;
  const weekOne = async () => (await admin(matchRoutes.list, { query: { ...query, week: 1 } })).matches;
  const page = await openConsole(`seasons/${draft.id}/league`);

  await fillSchedule(page, { firstDate: '2090-03-02', times: ['18:00', '19:00', '20:00'], legs: 1 });
  await press(page, 'Preview fixtures');
  await expect(page.getByText('takes 4 kick-off times')).toBeVisible();
  await press(page, 'Add a time');
  await page.getByLabel('Kick-off 4').fill('21:00');
  await press(page, 'Add a week off');
  await page.getByLabel('Week off 1', { exact: true }).fill('2090-03-09');
  await press(page, 'Add a wish');
  await page.getByLabel('Club', { exact: true }).selectOption(clubs[0].id);
  await page.getByLabel('Avoids').selectOption('21:00');
  await follow(page, 'Back to Matches');
  await follow(page, 'Generate fixtures');
  await expectAccessible(page);
  await press(page, 'Preview fixtures');

  const programme = section(page, 'Programme');
  await expect(programme.getByRole('button', { name: 'Week 2 ' })).toContainText('Thu 16 Mar');
  await expect(page.getByRole('row', { name: clubs[0].name }).getByRole('cell').nth(3)).toHaveText('0');
  await expectAccessible(page);
  const unshuffled = await programme.textContent();
  await press(page, 'Shuffle');
  await expect(programme).not.toHaveText(unshuffled);
  const previewed = await programme.locator('ul > li').allTextContents();
  await saveSchedule(page);
  const saved = await weekOne();
  expect(previewed).toEqual(
    saved.map(({ homeId, awayId, arena }) =>
      expect.stringContaining(`${nameOf(homeId)}${nameOf(awayId)}Arena ${arena}`),
    ),
  );

  const [first, last] = [saved[0], saved.at(-1)];
  await page.getByRole('link', { name: nameOf(first.homeId) }).click();
  await press(page, 'Swap home and away');
  await finishSheet(page, 'Swap');
  await press(page, 'Swap slots');
  await sheet(page)
    .getByRole('radio', { name: nameOf(last.homeId) })
    .check();
  await finishSheet(page, 'Swap');
  expect((await weekOne()).at(-1)).toMatchObject({ id: first.id, homeId: first.awayId });
  await press(page, 'Delete this match');
  await finishSheet(page, 'Delete');
  await expect(section(page, 'Arena B').getByRole('link')).toHaveCount(3);

  await press(page, 'Add a match');
  await sheet(page).getByLabel('Home').selectOption(first.homeId);
  await sheet(page).getByLabel('Away').selectOption(first.awayId);
  await sheet(page).getByLabel('Kick-off').fill('2090-03-02T17:30');
  await press(sheet(page), 'Add match');
  await expect(sheet(page)).toContainText(`clashes with ${nameOf(last.homeId)} v ${nameOf(last.awayId)}`);
  await finishSheet(page, 'Add match', { 'Kick-off': '2090-03-02T17:00' });
  await expect(section(page, 'Arena A').getByRole('link')).toHaveCount(5);

  await follow(page, 'Back to Next');
  await press(page, 'Rules');
  await sheet(page).getByLabel('Minutes in a half').fill('35');
  await expect(sheet(page)).toContainText('from Thu 2 Mar, 18:00 to 18:10');
  await finishSheet(page, 'Save rules');
  await follow(page, 'Matches');
  await expect(page.getByRole('link', { name: nameOf(last.homeId) })).toContainText('18:10');
});
