import { involves } from '@floodlit/league/matches';
import { touchlineOf } from '@floodlit/league/team';
import { ago } from '../support/desk';
import { touchlineAt } from '../support/touchline';
import {
  button,
  expect,
  expectAccessible,
  headings,
  ownTableRow,
  relaunchOffline,
  score,
  socketIsLive,
  tab,
  test,
} from './support';

test('a match night: the other arena, swaps, a red card, the table as it stands, then the report', async ({
  open,
  api,
  arenaA,
  arenaB,
  standIn,
}) => {
  await arenaA.kickedOff(ago({ minutes: 10 }));
  const captain = touchlineAt(api('captain'), arenaA.id);
  const [substitute] = touchlineOf(await captain.dugout(), []).bench;
  const replaced = arenaA.home.starters.find(({ gender }) => gender === 'M');
  const playerId = standIn.league.accounts.captain.id;
  const page = await open('member', '/app/table', { shortWaits: true });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await expect(ownTableRow(page)).toHaveAccessibleName(/Played 7/);
  await page.getByRole('switch', { name: 'As it stands' }).click();
  await expect(ownTableRow(page)).toHaveAccessibleName(/Drawing 0–0. Played 8/);
  await socketIsLive(page);

  await expect
    .poll(
      () => page.evaluate(() => performance.getEntriesByName(`${origin}/matches`).length),
      'the offline copy has the fixtures',
    )
    .toBeGreaterThan(0);
  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url()).pathname));
  await arenaA.goal('home', { playerId, minute: 2 });
  await expect(ownTableRow(page)).toHaveAccessibleName(/Winning 1–0. Played 8/);
  expect(requests.filter((path) => ['/table', '/matches', `/matches/${arenaA.id}`].includes(path))).toEqual(
    [],
  );
  await expectAccessible(page);

  await page.goto(arenaB.path);
  await page.getByRole('button', { name: `Also playing: ${arenaA.home.name} 1,` }).click();
  await expect(score(page)).toHaveText('1–0');
  await arenaA.goal('home', { playerId, assistId: replaced.id, minute: 3 });
  await arenaA.record({ type: 'red', clubId: arenaA.away.id, playerId: arenaA.away.starters[0].id });
  await captain.swap(replaced, substitute, undefined, 5);
  await expect(page.getByRole('img', { name: `${arenaA.away.name}: 1 sent off` })).toBeVisible();
  await button(page, "1 substitution · 5'").click();
  await expect(page.getByRole('button', { name: `${substitute.name} on for` })).toBeVisible();
  await expectAccessible(page);

  await tab(page, 'Lineups').click();
  await expect(page.getByRole('button', { name: 'On now' })).toContainText(substitute.name);
  await arenaA.whistle('fulltime');
  await expect(page.getByRole('button', { name: '1 assist, 5 minutes played' })).toBeVisible();
  await tab(page, 'Table').click();
  await expect(ownTableRow(page)).toHaveAccessibleName(/Won, provisionally, 2–0/);

  await tab(page, 'Timeline').click();
  await expect(page.getByRole('button', { name: /^Nadia Brooks, .* fantasy points/ })).toBeVisible();
  await captain.confirm();
  await expect(page.getByTestId('signature')).toContainText([
    'Confirmed by Nadia Brooks',
    'Has not confirmed',
  ]);
  await button(page, 'Share the score').click();
  await expect(page.getByText('Copied.')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    `${arenaA.home.name} 2–0 ${arenaA.away.name} (Provisional)`,
    `${arenaA.home.name}: Brooks 2', 3'`,
    standIn.url + arenaA.path,
  ]);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(arenaB.path);
  await expect(score(page)).toHaveText('0–0');
  await expect(button(page, 'Alerts')).toHaveCount(0);
});

test('a preview counts down, leads a captain to their duties, and opens offline', async ({
  open,
  arenaA,
  standIn,
}) => {
  const { id } = standIn.league.matches.find((match) => match.week === 9 && involves(match, arenaA.home.id));
  const page = await open('captain', `/app/match/${id}`);
  const sections = ['Form', 'Past meetings', 'Top scorers'];
  await expect(headings(page)).toHaveText(sections);
  await expect(page.getByTestId('countdown')).toContainText(/Kick-off in \d days/);
  await expect(page.getByRole('img', { name: /^Goals for: .* \d+, .* \d+$/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Your lineup').click();
  await expect(page).toHaveURL(`/app/team/${id}/lineup`);

  await relaunchOffline(page, `/app/match/${id}`);
  await expect(headings(page)).toHaveText(sections);
});
