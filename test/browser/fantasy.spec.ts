import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import {
  banner,
  button,
  expect,
  expectAccessible,
  field,
  loseAnswer,
  sheet,
  socketIsLive,
  test,
} from './support';
import {
  confirm,
  figure,
  lockWeek,
  onEachChange,
  rows,
  shirtOf,
  shirts,
  stage,
  tap,
  tradeLists,
} from './fantasySteps';

test('a newcomer picks a team, and an unfinished pick survives a restart', async ({ open, api }) => {
  const page = await open('vice', '/app/fantasy');
  await expect(button(page, 'Pick your team')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Pick your team');
  await tap(page, 'Add 11 players');
  for (let count = 0; count < 4; count++) await tap(page, /^Add /);
  await expectAccessible(page);
  await tap(page, 'Back');
  await expect(page).toHaveURL(/fantasy$/);
  await page.reload();
  await tap(page, 'Continue picking · 4/11');
  await tap(page, 'Auto-pick');
  await expect(shirts(page)).toHaveCount(11);
  for (const name of [', captain', 'vice-captain']) await expect(shirtOf(page, { name })).toHaveCount(1);
  await expect(button(page, 'Review team')).toBeEnabled();

  await tap(page, 'Reset');
  await confirm(page, 'Drop changes');
  await expect(figure(page, 'Bank: 100.0')).toBeVisible();
  await tap(page, 'Add a player');
  await tap(page, 'Price, highest first', 'radio');
  const picks = (await tradeLists(api('vice'))).cheap.slice(0, 11);
  for (const { name } of picks) await button(page, `Add ${name}`).click();
  await tap(page, 'Choose a captain');
  await tap(page, picks[3].name, 'radio');
  await tap(page, picks[4].name, 'checkbox');
  await confirm(page, 'Save captains');
  await tap(page, 'Review team');
  await field(page, 'Team name').fill('Bargain Bin');
  await confirm(page, 'Enter team');

  const bank = picks.reduce((left, { price }) => left - price, 100).toFixed(1);
  await expect(page).toHaveURL(/fantasy$/);
  await expect(figure(page, `Bank: ${bank}`)).toBeVisible();
  await expect(shirts(page)).toHaveCount(11);
  expect((await api('vice')(fantasyRoutes.mine)).team).toMatchObject({
    name: 'Bargain Bin',
    captainId: picks[3].memberId,
    viceCaptainId: picks[4].memberId,
  });
});

test('a free transfer, then a paid one that waits out a lost connection', async ({ open, api, link }) => {
  const { team, owned, cheap } = await tradeLists(api('member'));
  const page = await open('member', '/app/fantasy', { link });
  await expect(figure(page, 'Free transfer: 1')).toBeVisible();
  await expectAccessible(page);
  await stage(page, owned[0], cheap[0]);
  await tap(page, 'Review 1 transfer');
  const bank = (team.bank + team.sellingPrices[owned[0].memberId] - cheap[0].price).toFixed(1);
  await expect(figure(sheet(page), `New bank: ${bank}`)).toBeVisible();
  await expect(figure(sheet(page), 'Points cost: 0')).toBeVisible();
  await confirm(page, 'Confirm');
  await expect(figure(page, 'Free transfers: 0')).toBeVisible();
  await expect(figure(page, `Bank: ${bank}`)).toBeVisible();

  link.cut();
  await expect(banner(page)).toBeVisible();
  await stage(page, owned[1], cheap[1]);
  await tap(page, 'Review 1 transfer');
  await tap(page, 'Confirm, −4 pts');
  await expect(sheet(page).getByRole('alert')).toContainText('No connection — not saved');
  link.restore();
  await confirm(page, 'Confirm, −4 pts');
  await expect(page.getByText('−4 pts in week 9, for 2 transfers made.')).toBeVisible();

  await tap(page, 'Transfer history');
  const history = page.getByTestId('fantasy-transfer').filter({ hasText: 'Week 9' });
  await expect(history).toContainText([
    new RegExp(`−4 pts.*${owned[1].name}.*${cheap[1].name}`),
    new RegExp(`Free.*${cheap[0].name}`),
  ]);
});

test('a Wildcard whose answer is lost is checked, and an error goes once its change is saved', async ({
  open,
  api,
}) => {
  const { owned } = await tradeLists(api('member'));
  const page = await open('member', '/app/fantasy');
  await onEachChange(page, (route) => route.abort());
  await shirtOf(page, owned[0]).click();
  await tap(sheet(page), 'Make captain');
  await expect(page.getByRole('alert')).toContainText('No connection — not saved');
  await page.unrouteAll();
  await tap(page, 'Change captain');
  await tap(sheet(page), owned[0].name, 'radio');
  await confirm(page, 'Save captains');
  await expect(page.getByRole('alert')).toBeHidden();

  await onEachChange(page, loseAnswer);
  await page.route('**/me/receipts', (route) => route.abort());
  await tap(page, 'Wildcard');
  await tap(sheet(page), 'Play Wildcard');
  await expect(sheet(page)).toContainText('Checking whether it was saved');
  await page.unrouteAll();
  await expect(sheet(page)).toBeHidden();
  await expect(page.getByRole('button', { name: /Wildcard.*active/i })).toBeVisible();
  await expect(page.getByText('not saved')).toBeHidden();
});

test('each chip is confirmed in a sheet, does what it says, and then shows its week', async ({
  open,
  api,
  standIn,
  deskFor,
  arenaA,
}) => {
  const { team, owned, cheap } = await tradeLists(api('member'));
  const page = await open('member', '/app/fantasy');

  async function playAndTrade(chip, promise) {
    await button(page, chip).click();
    await expect(sheet(page)).toContainText(promise);
    await confirm(page, `Play ${chip}`);
    for (const index of [0, 1]) await stage(page, owned[index], cheap[index]);
    await expect(figure(page, 'Points cost: 0')).toBeVisible();
    await tap(page, 'Review 2 transfers');
    await confirm(page, 'Confirm');
    await expect(shirtOf(page, cheap[1])).toBeVisible();
  }

  await playAndTrade('Free Hit', 'squad and bank then return');
  await button(page, 'Wildcard').click();
  await expect(sheet(page)).toContainText('One chip a week');
  await confirm(page, 'Close');
  const weekNine = await lockWeek({ standIn, deskFor }, arenaA, 9);
  await expect(button(page, 'Free Hit, played in week 9')).toContainText('Week 9');
  await expect(shirtOf(page, owned[1])).toBeVisible();
  await expect(figure(page, `Bank: ${team.bank.toFixed(1)}`)).toBeVisible();

  await playAndTrade('Wildcard', 'You keep the new squad');
  await lockWeek({ standIn, deskFor }, weekNine, 10);
  await expect(button(page, 'Wildcard, played in week 10')).toBeVisible();
  await expect(shirtOf(page, cheap[1])).toBeVisible();

  await button(page, 'Triple Captain').click();
  await expect(sheet(page)).toContainText('triple instead of double');
  await confirm(page, 'Play Triple Captain');
  await tap(page, 'Change captain');
  await tap(page, cheap[0].name, 'radio');
  await confirm(page, 'Save captains');
  await expect(shirtOf(page, cheap[0])).toHaveAccessibleName(/triple captain/);
});

test('the market sorts each way, filters, and opens a profile', async ({ open, api }) => {
  const { players } = await api('member')(fantasyRoutes.market);
  const page = await open('member', '/app/fantasy');
  await tap(page, 'Market', 'tab');
  const shown = async (label) => {
    const labels = await rows(page).evaluateAll((all) => all.slice(0, 8).map((row) => row.ariaLabel));
    return labels.map((text) => parseFloat(text.split(`${label} `)[1].replace('−', '-')));
  };

  for (const [label, measure] of [
    ['Form', 'form'],
    ['Selected', 'selectedPct'],
    ['Price', 'price'],
  ]) {
    const rising = players.map((player) => player[measure]).sort((a, b) => a - b);
    for (const expected of [rising.toReversed(), rising]) {
      await tap(page, label, 'radio');
      await expect.poll(() => shown(label)).toEqual(expected.slice(0, 8));
    }
  }

  await tap(page, 'Filters');
  for (const step of ['Lowest price up', 'Highest price down'])
    await button(page, step).click({ clickCount: 5 });
  const [lowest, highest] = (await figure(page, 'Price range').innerText()).match(/\d+\.\d/g).map(Number);
  const within = players.filter(({ price }) => price >= lowest && price <= highest);
  expect(within.length).toBeLessThan(players.length - 10);
  await confirm(page, `Show ${within.length} players`);
  await expect
    .poll(async () => (await shown('Price'))[0])
    .toBe(Math.min(...within.map(({ price }) => price)));
  await tap(page, 'Price', 'radio');
  await expect
    .poll(async () => (await shown('Price'))[0])
    .toBe(Math.max(...within.map(({ price }) => price)));

  await tap(page, 'Filters, 1 on');
  await tap(page, 'Defender', 'radio');
  await tap(page, 'Larkhill Rovers', 'radio');
  await confirm(page, /^Show \d players?/);
  await expect(rows(page).filter({ hasNotText: 'DEF · LAR' })).toHaveCount(0);
  await page.getByRole('searchbox').fill('theo marsh');
  await tap(page, 'Show everyone');
  await page.getByRole('searchbox').fill('theo marsh');
  await rows(page).click();

  await expect(page.getByRole('img', { name: /difficulty \d of 5/ })).toHaveCount(5);
  await expect(page.getByRole('radio', { name: /^Week \d/ })).toHaveCount(8);
  await expectAccessible(page);
});

test('points and standings follow a goal and its deletion, and the deadline passes on screen', async ({
  open,
  api,
  arenaA,
  standIn,
}) => {
  const { own } = await api('member')(fantasyRoutes.standings, { query: {} });
  const page = await open('member', '/app/fantasy');
  const points = page.getByTestId('fantasy-points').filter({ visible: true });
  await tap(page, /^Week 8, live/);
  await expect(points).toHaveText(`${own.weekPoints} pts`);
  await socketIsLive(page);

  const goal = await arenaA.goal('home', { playerId: standIn.league.accounts.member.id });
  await expect(points).toHaveText(`${own.weekPoints + 8} pts`);
  await expectAccessible(page);
  await tap(page, 'Theo Marsh, Forward, captain, 12 points');
  await expect(figure(page, 'Goal: 4 points')).toBeVisible();
  await confirm(page, 'Close');
  await tap(page, 'Previous week');
  await expect(page.getByRole('heading', { name: 'Week 7' })).toBeVisible();

  await tap(page, 'Standings', 'tab');
  const ownRow = page.getByRole('button', { name: /your team/ }).first();
  await expect(ownRow).toContainText(String(own.total + 8));
  await arenaA.remove(goal);
  await expect(ownRow).toContainText(String(own.total));
  await expectAccessible(page);
  await tap(page, 'Next page');
  await expect(page.getByText('Page 2 of 2')).toBeVisible();
  await page.getByTestId('manager-row').last().click();
  await expect(shirts(page)).toHaveCount(11);
  await tap(page, 'Back');

  await tap(page, 'Squad', 'tab');
  const { id } = standIn.league.matches.find(({ week }) => week === 9);
  await api('admin')(deskRoutes.move, {
    params: { id },
    body: { scheduledKickoff: new Date(Date.now() + 1_500).toISOString() },
  });
  await expect(page.getByText('Week 10 deadline')).toBeVisible();
  for (const title of ['How to play', 'Transfer history']) {
    await tap(page, title);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await expectAccessible(page);
    await tap(page, 'Back');
  }
});
