import { accountRoutes } from '@floodlit/league/accounts';
import { matchRoutes } from '@floodlit/league/matches';
import { expect, expectAccessible } from '../support';
import {
  applyPreview,
  choose,
  chooseFile,
  finishSheet,
  follow,
  goTo,
  press,
  pressInTurn,
  section,
  sheet,
} from '../support/console';
import { test } from './fixtures';

test('a draft is prepared while the season runs, then opened, and the old season stays as it was', async ({
  openConsole,
  api,
  arenaA,
  arenaB,
}) => {
  const { home, away } = arenaA;
  const me = (login) => api(login)(accountRoutes.me);
  const today = await me('member');
  const { season } = today.league;
  const page = await openConsole('league/seasons');
  async function inDraft(row) {
    await follow(page, 'Back to Next');
    await follow(page, row);
  }

  await press(page, 'Prepare the next season');
  await finishSheet(page, 'Make the draft', { 'New season’s name': 'A slip' });
  await press(page, 'Discard the draft');
  await finishSheet(page, 'Discard');
  await press(page, 'Prepare the next season');
  await choose(page, 'Nobody');
  await finishSheet(page, 'Make the draft', { 'New season’s name': 'Next' });
  await press(page, 'Rules');
  await finishSheet(page, 'Save rules', { Women: '3' });

  await follow(page, 'Who returns');
  await press(page, home.name);
  await sheet(page).getByRole('checkbox', { name: today.member.name }).uncheck();
  await expectAccessible(page);
  await finishSheet(page, 'Bring this club back');
  await press(page, away.name);
  await finishSheet(page, 'Bring this club back');
  await expect(section(page, 'Returning').getByRole('button', { name: home.name })).toContainText(
    'not returning',
  );

  await inDraft('Clubs');
  await pressInTurn(page, home.name, 'Edit');
  await finishSheet(page, 'Save club', { Name: 'Phoenix' });
  await inDraft('Import');
  await expect(page.getByTestId('season-banner')).toContainText('Editing the draft Next');
  await chooseFile(
    page,
    'fixtures',
    `week,date,time,arena,home,away\n1,2040-01-05,19:00,A,Phoenix,${away.name}`,
  );
  await applyPreview(page);
  await inDraft('Matches');
  await page.getByRole('link', { name: 'Phoenix' }).click();
  await press(page, 'Move this match');
  await choose(page, 'Arena B');
  await finishSheet(page, 'Move');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Arena B');
  expect(await me('member')).toEqual(today);

  await follow(page, 'Back to Matches');
  await inDraft('Review and open');
  await expect(section(page, 'To settle first')).toContainText(`${home.name} v ${away.name}`);
  await expect(section(page, 'Matches to be cancelled')).toContainText('Week 9');
  await expect(page.getByRole('button', { name: 'Open Next' })).toBeDisabled();
  await expectAccessible(page);
  for (const desk of [arenaA, arenaB]) await desk.award(1, 0);
  await press(page, 'Open Next');
  await finishSheet(page, 'Open the season', { [`Type ${season} to end that season`]: season });
  await expect(page.getByText('Season Next')).toBeVisible();
  expect(await me('member')).toMatchObject({ member: { clubId: null }, league: null });
  expect(await me('captain')).toMatchObject({ league: { season: 'Next', minWomenOnPitch: 3 } });
  expect((await api('captain')(matchRoutes.list)).matches).toMatchObject([{ homeId: home.id, arena: 'B' }]);

  await page.goto(`/console/matches/${arenaA.id}`);
  await expect(page.getByTestId('season-banner')).toContainText(`${season} is closed`);
  await expect(section(page, 'Lineups')).toContainText(home.name);
  await expect(page.getByRole('button', { name: /award|Kick-off|Add event/i })).toHaveCount(0);
  await goTo(page, 'League', 'History');
  await expect(page.getByRole('listitem').first()).toContainText('opened the season Next.');
  await press(page, 'Show earlier changes');
  await press(page, 'Show 95 more like these');
  await expect(page.getByRole('listitem')).toHaveCount(100);
});
