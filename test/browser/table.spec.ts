import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { involves } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { tableRoutes } from '@floodlit/league/table';
import { lateIn } from '../support/desk';
import {
  banner,
  button,
  expect,
  expectAccessible,
  ownTableRow,
  score,
  socketIsLive,
  tab,
  test,
  WITH_MOTION,
} from './support';

test('on a small phone, an open table follows a signed result, and leads to difficulty and a club', async ({
  open,
  api,
  arenaA,
  standIn,
}) => {
  const { rows } = await api('member')(tableRoutes.table);
  const { points } = rows.find(({ clubId }) => clubId === arenaA.home.id);
  const page = await open('member', '/app/table', { viewport: { width: 320, height: 640 } });
  const names = rows.map(({ clubId }) => standIn.league.clubs.find(({ id }) => id === clubId).name);
  await expect(page.getByTestId('table-row')).toContainText(names);
  await expect(page.getByText('Pts', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(ownTableRow(page)).toHaveAccessibleName(new RegExp(` ${points} points. Played 7,`));
  await socketIsLive(page);
  await arenaA.award(3, 0, 'Abandoned');
  await expect(ownTableRow(page)).toHaveAccessibleName(
    new RegExp(` ${points + 3} points. Played 8,.*, won$`),
  );
  await expectAccessible(page);

  const next = standIn.league.matches.find((match) => match.week === 9 && involves(match, arenaA.home.id));
  await api('admin')(deskRoutes.move, {
    params: { id: next.id },
    body: { scheduledKickoff: lateIn(standIn.league.matches, 10) },
  });
  await tab(page, 'Difficulty').click();
  await expect(page.getByTestId('difficulty-row')).toHaveCount(16);
  await expect(ownTableRow(page)).toHaveAccessibleName(
    /club. Week 8: under way or played. Week 9: no match. Week 10: .+ of 5 and .+ Week 12: [^.]+$/,
  );
  await expectAccessible(page);

  await ownTableRow(page).click();
  await expect(page).toHaveURL(`/app/club/${arenaA.home.id}`);
  await expect(page.getByRole('group', { name: 'Played: 8' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Goalkeepers' })).toBeVisible();
  await expectAccessible(page);
  await tab(page, 'Fixtures').click();
  await expect(page.getByText('22 to play')).toBeVisible();
  await tab(page, 'Results').click();
  await page.getByRole('button').filter({ hasText: 'Awarded' }).click();
  await expect(score(page)).toHaveText('3–0');
  await expect(page.getByText('The league set this score: Abandoned')).toBeVisible();
});

test('Home and Match open their bells, and the clubs and players that they name', async ({
  open,
  arenaA,
}) => {
  const [scorer, provider] = arenaA.home.starters;
  await arenaA.goal('home', { playerId: scorer.id, assistId: provider.id });
  const page = await open('member', '/app/', WITH_MOTION);
  const visit = async (control, path) => {
    await control.click();
    await expect(page).toHaveURL(path);
    await button(page, 'Back').click();
  };

  const ownClub = page.getByRole('button', { name: /^Larkhill Rovers\. \d+\w\w, \d+ points\. Form/ });
  await expect(ownClub).toContainText('of 16');
  await visit(page.getByRole('button', { name: 'Notices' }), '/app/notices');
  await ownClub.click();
  const keeper = arenaA.home.squad.find(({ position }) => position === 'GK');
  await visit(page.getByRole('button', { name: keeper.name }), `/app/player/${keeper.id}`);
  await tab(page, 'Fixtures').click();
  await page.getByRole('button', { name: 'Live, Arena A' }).click();

  await visit(button(page, 'Alerts'), '/app/settings');
  await visit(button(page, arenaA.away.name), `/app/club/${arenaA.away.id}`);
  await page.getByTestId('timeline-event').click();
  await visit(button(page, `${provider.name}, Assist`), `/app/player/${provider.id}`);
  await tab(page, 'Lineups').click();
  await visit(page.getByRole('button', { name: scorer.name }), `/app/player/${scorer.id}`);
});

test('neither a 5xx nor a timeout costs the table, on screen or on disk', async ({ open, api, arenaA }) => {
  const page = await open('member', '/app/table', { clock: new Date() });
  await expect(ownTableRow(page)).toHaveAccessibleName(/Played 7/);
  await socketIsLive(page);
  const isTable = ({ pathname }) => pathname === tableRoutes.table.path;
  const nextTable = (event) => page.waitForEvent(event, (request) => isTable(new URL(request.url())));

  await page.route(isTable, (route) =>
    route.fulfill({ status: 503, json: { code: 'down', message: 'Down.' } }),
  );
  // The phone works a result into the table itself, but has to ask after a deduction.
  await api('admin')(officeRoutes.saveAdjustment, {
    params: { id: randomUUID() },
    body: { clubId: arenaA.away.id, points: -1, reason: 'Unpaid fees' },
  });
  await arenaA.award(3, 0, 'Abandoned');
  await expect(banner(page)).toBeVisible();
  await expect(ownTableRow(page)).toHaveAccessibleName(/Played 7/);

  let isSilent = true;
  await page.route(isTable, (route) => (isSilent ? undefined : route.continue()));
  await Promise.all([nextTable('request'), page.reload()]);
  await expect(ownTableRow(page)).toHaveAccessibleName(/Played 7/);
  await Promise.all([nextTable('requestfailed'), page.clock.fastForward(10_000)]);
  await expect(page.getByTestId('table-row')).toHaveCount(16);

  isSilent = false;
  await page.clock.fastForward(10_000);
  await expect(ownTableRow(page)).toHaveAccessibleName(/Played 8/);
  await expect(banner(page)).toBeHidden();
});
