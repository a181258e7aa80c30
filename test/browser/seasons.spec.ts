import { involves } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { playerRoutes } from '@floodlit/league/players';
import { idsOf, touchlineAt } from '../support/touchline';
import {
  banner,
  button,
  clock,
  expect,
  expectAccessible,
  recordTexts,
  relaunchOffline,
  setVisibility,
  sheet,
  socketIsLive,
  tab,
  test,
} from './support';

const named = (page, name) => page.getByRole('button', { name }).first();
const rows = (page) => page.getByTestId('table-row');

async function pickSeason(page, name) {
  await named(page, /^Season .*, choose another/).click();
  await sheet(page).getByRole('radio', { name }).click();
  await expect(sheet(page)).toBeHidden();
}

test('an old table leads to a club that has left, its match and its player, as direct links do', async ({
  open,
  api,
  standIn,
}) => {
  const {
    past: [old],
    clubs,
    season,
  } = standIn.league;
  const former = old.clubs.find(({ id }) => !idsOf(clubs).includes(id));
  const page = await open('member', '/app/table');
  await pickSeason(page, old.season);
  await expect(rows(page)).toHaveCount(old.clubs.length);
  await expect(page.getByTestId('table-note')).toContainText(`3 points deducted${old.adjustments[0].reason}`);
  await expectAccessible(page);

  await rows(page).filter({ hasText: former.name }).click();
  await tab(page, 'Results').click();
  await named(page, 'Full time').click();
  await expect(page).toHaveURL(/match/);
  const stranger = await open('captain', page.url());
  await tab(stranger, 'Lineups').click();
  await stranger
    .getByRole('group', { name: `${former.name} starters` })
    .getByRole('button')
    .first()
    .click();
  await expect(stranger.getByText(`Their last season was ${old.season}.`)).toBeVisible();
  await expect(named(stranger, former.name)).toBeVisible();
  await expectAccessible(stranger);

  await stranger.goto(`/app/club/${former.id}`);
  await expect(stranger.getByRole('heading', { name: former.name })).toBeVisible();
  await pickSeason(stranger, season);
  await expect(stranger.getByText('Not in this season')).toBeVisible();

  const { id } = standIn.league.accounts.member;
  const { totals } = await api('member')(playerRoutes.career, { params: { id } });
  await page.goto(`/app/player/${id}`);
  await expect(
    page.getByRole('group', { name: `Career: ${totals.appearances} appearances, ${totals.goals} goals` }),
  ).toBeVisible();
  await named(page, `Season ${old.season}`).click();
  await expect(page.getByTestId('gameweek-row').filter({ hasText: former.name })).toHaveCount(1);

  await page.goto('/app/fantasy');
  await tab(page, 'Standings').click();
  await pickSeason(page, old.season);
  await page.getByTestId('manager-row').first().click();
  await expect(page.getByTestId('fantasy-shirt')).toHaveCount(11);
  await expect(page.getByRole('button', { name: 'Unknown player' })).toHaveCount(0);
  await page.getByTestId('fantasy-shirt').first().click();
  await button(page, 'Player profile').click();
  await expect(page).toHaveURL(new RegExp(`/app/player/.+season=${old.seasonId}`));
});

test('a closed season is fetched once, and again only when a name in it is corrected', async ({
  open,
  api,
  editMember,
  standIn,
}) => {
  const {
    seasons: [{ season, topScorers }],
  } = await api('member')(playerRoutes.honours);
  const scorer = topScorers.find(({ gender }) => gender === standIn.league.accounts.member.gender);
  const page = await open('member', '/app/leaderboards');
  const fetched = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'fetch' && request.url().includes(season.id)) fetched.push(request.url());
  });
  const leader = page.getByTestId('leader').first();
  await pickSeason(page, season.name);
  await expect(leader).toHaveAccessibleName(new RegExp(`${scorer.name}.* ${scorer.total} goals`));
  expect(fetched).toHaveLength(2);

  await Promise.all([page.waitForResponse(/\/seasons$/), page.reload()]);
  await socketIsLive(page);
  await setVisibility(page, 'hidden');
  await Promise.all([page.waitForResponse(/\/seasons$/), setVisibility(page, 'visible')]);
  await socketIsLive(page);
  await Promise.all([
    page.waitForResponse(/\/me$/),
    editMember(standIn.league.accounts.vice.id, { role: 'member' }),
  ]);
  expect(fetched).toHaveLength(2);

  await editMember(scorer.id, { name: 'Robin Corrected' });
  await expect(leader).toContainText('Robin Corrected');
  await relaunchOffline(page, page.url());
  await expect(banner(page).last()).toBeVisible();
  await expect(leader).toContainText('Robin Corrected');
});

test('a new season moves an open app over, and one that was off, and asks a member who was left out to renew', async ({
  open,
  api,
  standIn,
  arenaA,
  arenaB,
}) => {
  const { clubs, players, accounts, season, thisWeek } = standIn.league;
  const [awake, asleep, leftOut] = await Promise.all([
    open('captain', '/app/table'),
    open('vice'),
    open('member', '/app/pass'),
  ]);
  await expect(rows(awake)).toHaveCount(16);
  await expect(asleep.getByText('of 16')).toBeVisible();
  await expect(leftOut.getByTestId('pass-holder')).toBeVisible();
  await asleep.goto('about:blank');

  for (const desk of [arenaA, arenaB]) await desk.award(3, 0);
  const clubIds = idsOf(clubs).filter((id) => id !== arenaA.away.id);
  const memberIds = idsOf(
    players.filter(({ id, clubId }) => id !== accounts.member.id && clubIds.includes(clubId)),
  );
  await api('admin')(officeRoutes.startSeason, { body: { season: 'Summer', clubIds, memberIds } });

  await expect(leftOut.getByText('Time to renew')).toBeVisible();
  await expect(named(awake, 'Season Summer')).toBeVisible();
  await expect(awake.getByRole('button', { name: 'Played 0' })).toHaveCount(15);
  await tab(awake, 'Fixtures').click();
  await pickSeason(awake, season);
  await named(awake, `Week ${thisWeek + 1}`).click();
  await named(awake, 'Cancelled').click();
  await expect(clock(awake)).toHaveText('Cancelled');

  await asleep.goto('/app/more');
  await expect(asleep.getByText('Season Summer')).toBeVisible();
  const shown = await recordTexts(asleep, 'table-row');
  await tab(asleep, 'Table').click();
  await expect(asleep.getByRole('button', { name: 'Played 0' })).toHaveCount(15);
  expect(await shown()).toHaveLength(1);
});

test('a captain hears that a starter has left, sees the gap, and fills it', async ({
  open,
  api,
  editMember,
  standIn,
  arenaA,
}) => {
  const { matches, thisWeek } = standIn.league;
  const { id: clubId, squad, starters } = arenaA.home;
  const next = matches.find((match) => match.week === thisWeek + 1 && involves(match, clubId));
  const leaver = starters.find(({ role, gender }) => role === 'member' && gender === 'M');
  const touchline = touchlineAt(api('captain'), next.id);
  await touchline.mark(squad, 'confirmed');
  await touchline.submit(starters);
  await arenaA.whistle('fulltime');
  await touchlineAt(api('captain'), arenaA.id).confirm();
  await editMember(leaver.id, { clubId: arenaA.away.id });

  const page = await open('captain', '/app/team');
  await expect(named(page, `${leaver.name}, left on`)).toBeVisible();
  await named(page, / v .*, Arena/).click();
  await tab(page, 'Lineups').click();
  await expect(page.getByRole('img', { name: 'Empty slot' })).toBeVisible();

  await page.goto('/app/');
  await expect(button(page, 'Complete your lineup')).toContainText('You are a starter short');
  await button(page, 'Complete your lineup').click();
  await expect(named(page, 'Empty slot')).toBeVisible();
  await named(page, 'on the bench').click();
  await button(page, 'Submit lineup').click();
  await expect(page.getByText('Lineup submitted.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Your club' })).toBeVisible();
  await expect(page.getByText('You are a starter short')).toHaveCount(0);
});
