import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { noticeRoutes } from '@floodlit/league/notices';
import { addDays } from 'date-fns/addDays';
import { minBy, sortBy } from 'es-toolkit';
import { shirts, tap } from './fantasySteps';
import { banner, button, expect, expectAccessible, field, sheet, socketIsLive, test } from './support';

const card = (page) => page.getByTestId('fantasy-card');
const rows = (page) => page.getByTestId('manager-row');

test("Home's card has live points, then the deadline and what needs attention, offline too", async ({
  open,
  api,
  link,
  standIn,
  arenaA,
  arenaB,
}) => {
  const [call, admin] = [api('member'), api('admin')];
  const { team } = await call(fantasyRoutes.summary);
  const { id: playerId, clubId } = standIn.league.accounts.member;
  const page = await open('member', '/app/', {
    link,
    shortWaits: true,
    viewport: { width: 320, height: 568 },
  });
  await expect(card(page)).toContainText(`${team.weekPoints} pts`);
  await expect(card(page)).toContainText(`of ${team.managers}`);
  await expect(card(page)).not.toContainText('deadline');
  await socketIsLive(page);

  await arenaA.goal('home', { playerId });
  await expect(card(page)).toContainText(`${team.weekPoints + 8} pts`);

  const { id, scheduledKickoff } = standIn.league.matches.find(
    ({ week, homeId, awayId }) => week === 9 && [homeId, awayId].includes(clubId),
  );
  await admin(deskRoutes.move, {
    params: { id },
    body: { scheduledKickoff: addDays(scheduledKickoff, 16).toISOString() },
  });
  for (const desk of [arenaA, arenaB]) await desk.whistle('fulltime');
  await expect(card(page)).toContainText('Week 9 deadline');

  await card(page).click();
  await page.getByRole('switch', { name: /^Remind me/ }).click();
  await expect.poll(async () => (await call(noticeRoutes.emailPrefs)).fantasyDeadline).toBe(true);
  const { players } = await call(fantasyRoutes.market);
  const owned = (await call(fantasyRoutes.mine)).team.players;
  const bought = minBy(
    players.filter(
      (player) => !owned.includes(player.memberId) && player.clubId !== clubId && player.recent.played > 0,
    ),
    ({ price }) => price,
  );
  await shirts(page).and(page.getByLabel('Theo Marsh')).click();
  await tap(sheet(page), 'Transfer out');
  await page.getByRole('searchbox').fill(bought.name);
  await tap(page, `Add ${bought.name}`);
  await expect(button(page, 'Review 1 transfer')).toBeVisible();
  await page.goto('/app/');
  await expect(card(page)).toContainText('1 transfer waiting');
  await expect(card(page)).toHaveAccessibleName(/Captain .*Marsh is a doubt: No match this week/);
  await expectAccessible(page);

  link.cut();
  await expect(banner(page)).toBeVisible();
  await expect(card(page)).toContainText('1 transfer waiting');
  link.restore();
  await socketIsLive(page);
  await card(page).click();
  await tap(page, /^Transfers/);
  await tap(page, 'Review 1 transfer');
  await tap(sheet(page), /^Confirm/);
  await expect(page).toHaveURL(/fantasy$/);
  await tap(page, 'Standings', 'tab');
  await tap(page, 'Show my place');
  await expect(rows(page).filter({ hasText: team.name }).nth(1)).toBeInViewport({ ratio: 1 });
  await tap(page, 'Back');
  await expect(card(page)).not.toContainText(/waiting|Marsh/);

  const newcomer = await open('vice', '/app/');
  await card(newcomer).click();
  await expect(button(newcomer, 'Pick your team')).toBeVisible();
});

test('standings show my place, a week, its best and my club, and follow new teams and names', async ({
  open,
  api,
}) => {
  const [call, rival] = [api('member'), api('captain')];
  const { players } = await call(fantasyRoutes.market);
  const picks = sortBy(players, ['price'])
    .slice(0, 11)
    .map(({ memberId }) => memberId);
  const pick = { players: picks, captainId: picks[0] };
  await api('vice')(fantasyRoutes.enter, { body: { ...pick, name: 'Late Starters' } });
  const page = await open('vice', '/app/fantasy');
  await tap(page, 'Standings', 'tab');
  await tap(page, 'Show my place');
  await expect(page.getByText('Page 2 of 2')).toBeVisible();
  await expect(rows(page).filter({ hasText: 'Late Starters' }).nth(1)).toBeInViewport({ ratio: 1 });

  await socketIsLive(page);
  const { week, version } = await rival(fantasyRoutes.enter, { body: { ...pick, name: 'Newcomers' } });
  await expect(rows(page).filter({ hasText: 'Newcomers' })).toBeVisible();
  await rival(fantasyRoutes.change, { body: { week, version, name: 'Second Thoughts' } });
  await expect(rows(page).filter({ hasText: 'Second Thoughts' })).toBeVisible();

  const { ownClubId } = await api('vice')(fantasyRoutes.standings, { query: {} });
  const club = await call(fantasyRoutes.standings, { query: { club: ownClubId } });
  await tap(page, 'My club', 'radio');
  await expect(page.getByText(`${club.managers} managers`, { exact: true })).toBeVisible();
  await expect(rows(page).and(page.getByLabel(/^1st/)).first()).toContainText(club.rows[0].name);

  const review = await call(fantasyRoutes.review, { params: { week: 7 } });
  const winner = review.winners[0].name;
  await tap(page, 'By week', 'radio');
  await tap(page, 'Previous week');
  await expect(rows(page).first()).toHaveAccessibleName(
    new RegExp(`^1st: .* ${review.highest} points in week 7`),
  );
  await tap(page, 'Best of week 7');
  await expect(page.getByRole('group', { name: `Average: ${review.average}` })).toBeVisible();
  await expect(shirts(page)).toHaveCount(11);
  await expect(shirts(page).and(page.getByLabel(review.bestPlayers[0].name))).toContainText(
    `${review.bestPlayers[0].points} pts`,
  );
  await expectAccessible(page);
  await tap(page, winner);
  await expect(page.getByTestId('fantasy-points')).toHaveText(`${review.highest} pts`);
  const { weeks } = await call(fantasyRoutes.season, { params: { id: review.winners[0].teamId } });
  await expect(page.getByRole('img', { name: /^Rank by week/ })).toHaveAccessibleName(
    new RegExp(weeks.map((score) => `Week ${score.week}: ${score.rank}[a-z]{2}`).join('. ')),
  );
  for (const path of [/week\/7$/, /fantasy$/]) {
    await page.goBack();
    await expect(page).toHaveURL(path);
  }

  await tap(page, 'Squad', 'tab');
  await tap(page, 'Rename team');
  for (const [name, refusal] of [
    ['\u200b', 'a character that can be seen'],
    ['second  THOUGHTS', 'Another team has that name'],
  ]) {
    await field(page, 'Team name').fill(name);
    await tap(page, 'Save name');
    await expect(sheet(page)).toContainText(refusal);
  }
  await tap(sheet(page), 'Close');
  await expect(sheet(page)).toBeHidden();
  await tap(page, 'Rename team');
  await expect(field(page, 'Team name')).toHaveValue('Late Starters');
  await expect(sheet(page)).not.toContainText('Another team');
});
