import { matchRoutes } from '@floodlit/league/matches';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { expect, expectAccessible, field, loseAnswer } from '../support';
import { finishSheet, lineupRow, press, section, sheet } from '../support/console';
import { test } from './fixtures';

test("a fixture is moved, streamed, awarded, lined up and back-dated, in the league's time", async ({
  openConsole,
  api,
  deskFor,
  arenaB,
}) => {
  await arenaB.whistle('fulltime');
  const { matches } = await api('admin')(matchRoutes.list, { query: { week: 20 } });
  const { id, home, snapshot } = await deskFor(matches.find(({ arena }) => arena === 'A').id);
  const page = await openConsole('matches');
  await expect(section(page, 'Arena A')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('combobox', { name: 'Week' }).selectOption('20');
  await page.getByRole('link', { name: home.name }).click();

  await press(page, 'Move this match');
  await sheet(page).getByRole('radio', { name: 'Arena B' }).check();
  await finishSheet(page, 'Move', { 'Kick-off': '2040-07-05T19:30', Week: '21' });
  await press(page, 'Stream link');
  await field(page, 'Link').fill('our stream');
  await press(sheet(page), 'Save');
  await expect(field(page, 'Link')).toHaveAccessibleDescription(/starts with http/);
  await expectAccessible(page);
  await finishSheet(page, 'Save', { Link: 'https://example.com/live' });
  expect(await snapshot()).toMatchObject({
    scheduledKickoff: '2040-07-05T18:30:00.000Z',
    arena: 'B',
    week: 21,
    streamUrl: 'https://example.com/live',
  });

  await press(page, 'Award a score');
  await finishSheet(page, 'Award and sign', { [`${home.shortName} goals`]: '3', Reason: 'Walkover' });
  expect(await snapshot()).toMatchObject({ status: 'signed', homeGoals: 3, awardReason: 'Walkover' });
  await press(page, 'Take back the award');
  await finishSheet(page, 'Take back');

  await press(page, 'Kick-off');
  await expect(sheet(page)).toContainText('not for today');
  await press(sheet(page), 'It was earlier');
  await finishSheet(page, 'Record at this time', { 'When the whistle went': '2025-01-09T19:00' });
  await expect.poll(snapshot).toMatchObject({ status: 'live', actualKickoff: '2025-01-09T19:00:00.000Z' });
  await press(section(page, 'Whistles'), 'Kick-off');
  await finishSheet(page, 'Save', { 'When the whistle went': '2025-01-09T19:04' });
  await expect.poll(snapshot).toMatchObject({ actualKickoff: '2025-01-09T19:04:00.000Z' });

  const [women, men] = ['F', 'M'].map((wanted) => home.squad.filter(({ gender }) => gender === wanted));
  const toggle = ({ name }) => lineupRow(page, name).getByLabel('Start').click();
  await press(section(page, 'Lineups'), home.name);
  for (const player of [women[0], ...men.slice(0, 6)]) await toggle(player);
  await press(sheet(page), 'Save lineup');
  await expect(sheet(page).getByRole('alert')).toContainText('At least 2 women');
  await expectAccessible(page);
  for (const player of [men[5], women[1]]) await toggle(player);
  await page.route('**/lineups/*', loseAnswer, { times: 1 });
  await finishSheet(page, 'Save lineup');
  await expect(section(page, 'Lineups')).toContainText('7 starters');
  const { lineups } = await api('member')(matchRoutes.lineups, { params: { id } });
  expect(new Set(lineups[0].starters)).toEqual(
    new Set([...women.slice(0, 2), ...men.slice(0, 5)].map((player) => player.id)),
  );
});

test('a played lineup is corrected beside another admin, and the history tells both', async ({
  openConsole,
  api,
  arenaA,
}) => {
  const { id, home } = arenaA;
  const sheets = () => api('admin')(matchRoutes.lineups, { params: { id } });
  const homeLineup = async () => (await sheets()).lineups.find(({ clubId }) => clubId === home.id);
  const lineup = await homeLineup();
  const [keeper, ...outfield] = lineup.starters.map((starter) =>
    home.squad.find((player) => player.id === starter),
  );
  const [wrong, other] = outfield.filter(({ gender }) => gender === 'M');
  const right = home.squad.find((player) => player.id === lineup.bench[0]);
  await api('captain')(teamRoutes.swap, {
    params: { id, subId: crypto.randomUUID() },
    body: { offId: wrong.id, onId: right.id, minute: 1 },
  });
  await arenaA.whistle('fulltime');

  const page = await openConsole(`matches/${id}`);
  await press(section(page, 'Lineups'), home.name);
  await lineupRow(page, wrong.name).getByLabel('Start').uncheck();
  await lineupRow(page, right.name).getByLabel('Start').check();
  await lineupRow(page, other.name).getByLabel('Position').selectOption('GK');
  await expect(sheet(page)).toContainText(`Deletes the swap at 1', ${right.name} on for ${wrong.name}.`);
  await expectAccessible(page);

  await api('admin')(inboxRoutes.enterLineup, {
    params: { id, clubId: home.id },
    body: { ...lineup, positions: { [keeper.id]: 'FWD' } },
  });
  await press(sheet(page), 'Save lineup');
  await expect(sheet(page).getByRole('alert')).toContainText(
    `${keeper.name}’s position changed from GK to FWD.`,
  );
  await finishSheet(page, 'Save lineup');
  expect((await homeLineup()).starters).toEqual(
    lineup.starters.map((each) => (each === wrong.id ? right.id : each)),
  );
  const { players, substitutions } = await sheets();
  expect(substitutions).toEqual([]);
  expect([keeper, other].map((moved) => players.find((player) => player.id === moved.id).position)).toEqual([
    'FWD',
    'GK',
  ]);

  await press(page, 'History');
  await expect(sheet(page).getByRole('listitem')).toContainText([
    `corrected the lineup of ${home.name} in this match.Now starting: ${right.name}.Taken out: ${wrong.name}.`,
    'deleted a swap',
    'from GK to FWD',
    'recorded full time',
    'recorded a swap',
  ]);
  await expectAccessible(page);
});
