import { alertRoutes } from '@floodlit/league/alerts';
import { playerRoutes } from '@floodlit/league/players';
import { touchlineAt } from '../support/touchline';
import {
  banner,
  button,
  clock,
  expect,
  expectAccessible,
  headings,
  liveCard,
  relaunchOffline,
  score,
  test,
  timeline,
} from './support';

const QUIET_DAY = [
  'Next fixture',
  'Your club',
  'Fantasy',
  'Last result',
  'Your season',
  'Next event',
  'Other results',
  'Coming up',
];

test('Home leads with both arenas and their scorers, keeps them offline, and opens a match', async ({
  open,
  link,
  arenaA,
  arenaB,
  standIn,
}) => {
  const page = await open('member', '/app/', { link });
  await expect(headings(page)).toHaveText(['Live now', 'Next fixture', 'Your club']);
  await expect(page.getByRole('button', { name: '. Live' })).toContainText(['Arena A', 'Arena B']);
  await expect(page.getByText(/^Last synced \d\d:\d\d$/)).toBeVisible();

  await arenaA.goal('home', { playerId: standIn.league.accounts.captain.id, minute: 1 });
  await expect(liveCard(page, arenaA, '1–0')).toContainText("Brooks 1'");
  await arenaB.whistle('halftime');
  await expect(page.getByRole('button', { name: 'Half-time, Arena B' })).toContainText('HT');
  await expectAccessible(page);

  await liveCard(page, arenaA, '1–0').click();
  await expect(score(page)).toHaveText('1–0');
  await expect(page).toHaveURL(arenaA.path);
  await arenaA.record({ type: 'red', clubId: arenaA.away.id, playerId: arenaA.away.starters[1].id });
  await expect(timeline(page)).toHaveCount(2);

  link.cut();
  await expect(banner(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByText(/^Scores as of \d\d:\d\d$/)).toBeVisible();
  await expect(liveCard(page, arenaA, '1–0')).toBeVisible();
});

test("once nothing is live, Home leads with the club's next fixture and keeps the results", async ({
  open,
  arenaA,
  arenaB,
}) => {
  const page = await open('rival');
  await arenaA.goal('home');
  await arenaA.whistle('fulltime');
  await expect(headings(page)).toHaveText(['Live now', 'Next fixture', 'Your club', 'Latest results']);
  await expect(page.getByRole('button', { name: `${arenaA.away.name} 0. Full time` })).toBeVisible();

  await arenaB.whistle('fulltime');
  await expect(headings(page)).toHaveText(QUIET_DAY);
  await expect(page.getByRole('button', { name: 'Full time' })).toHaveText([/Provisional/, /Provisional/]);

  const hero = page.getByRole('button', { name: / v / }).first();
  await expect(hero).toContainText(arenaA.away.name);
  await hero.click();
  await expect(clock(page)).toHaveText(/^\d\d:\d\d$/);
});

test("a quiet day's Home follows a sign-off and a correction, leads on, and opens offline", async ({
  open,
  api,
  arenaA,
  arenaB,
  standIn,
}) => {
  const { id } = standIn.league.accounts.captain;
  const { totals } = await api('captain')(playerRoutes.one, { params: { id } });
  const page = await open('captain');
  const lastResult = page.getByTestId('last-result');
  const ownSeason = (apps, goals) =>
    page.getByRole('button', {
      name: `Your season: ${totals.appearances + apps} apps, ${totals.goals + goals} goal`,
    });
  const goal = await arenaA.goal('home', { playerId: id, minute: 1 });
  for (const desk of [arenaA, arenaB]) await desk.whistle('fulltime');
  await expect(lastResult).toContainText(/^Won.*Provisional.*Brooks 1'/);
  await expect(ownSeason(0, 0)).toBeVisible();

  for (const login of ['captain', 'rival']) await touchlineAt(api(login), arenaA.id).confirm();
  await expect(ownSeason(1, 1)).toBeVisible();
  await arenaA.correct(goal, { playerId: null });
  await expect(lastResult).toContainText("Goal 1'");

  const scrolling = await page.locator('[tabindex="0"]', { has: lastResult }).boundingBox();
  const raised = await page.getByRole('tab', { name: 'Pass' }).boundingBox();
  expect(scrolling.y + scrolling.height, 'nothing rests under the Pass button').toBeLessThanOrEqual(raised.y);

  await button(page, 'Turn on all six').click();
  await expect.poll(() => api('captain')(alertRoutes.prefs)).toMatchObject({ t10: true, fullTime: true });
  await page.getByRole('button', { name: /Are you going|You answered/ }).click();
  await page.getByRole('radio', { name: 'Maybe' }).first().click();
  await button(page, 'Back').click();
  await expect(page.getByText('You answered Maybe', { exact: true })).toBeVisible();

  // The fixtures are saved in the background. The club's week 8, below, shows that the signed result joins them.
  const savedKeys = () => page.evaluate(() => Object.keys(localStorage));
  await expect.poll(savedKeys).toContainEqual(expect.stringMatching(/:\/matches$/));
  await relaunchOffline(page, '/app/');
  await expect(headings(page)).toHaveText(QUIET_DAY);
  await expect(lastResult).toContainText("Goal 1'");
  const position = await page.getByText(/^\d+(st|nd|rd|th)$/).textContent();
  await ownSeason(1, 0).click();
  await expect(page.getByTestId('minutes-played')).toHaveText(/^[1-9]\d+$/);
  await page.getByRole('button', { name: `${arenaA.home.name}, ${position}` }).click();
  await expect(page.getByRole('img', { name: `Week 8: ${position}` })).toBeVisible();
});

test("an admin with no club sees the league's next matches", async ({ open }) => {
  await expect(headings(await open('admin'))).toHaveText(['Live now', 'Coming up']);
});
