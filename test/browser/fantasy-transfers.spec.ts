import { fantasyRoutes } from '@floodlit/league/fantasy';
import { officeRoutes } from '@floodlit/league/office';
import { button, expect, expectAccessible, loseAnswer, says, sheet, socketIsLive, test } from './support';
import {
  confirm,
  figure,
  lockWeek,
  onEachChange,
  rows,
  shirtOf,
  stage,
  tap,
  tradeLists,
} from './fantasySteps';

async function changeElsewhere(call, change) {
  const { week, version } = (await call(fantasyRoutes.mine)).team;
  await call(fantasyRoutes.change, { body: { week, version, ...change } });
}

test('a transfer takes six taps from Home, even of the captain', async ({ open, api }) => {
  const { team, owned, cheap } = await tradeLists(api('member'));
  const [sold] = owned;
  await changeElsewhere(api('member'), { captainId: sold.memberId });
  const page = await open('member', '/app/');
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(`addEventListener('pointerdown', () => countTap(), true)`);

  await page.getByTestId('fantasy-card').click();
  await expect(shirtOf(page, sold)).toHaveAccessibleName(/plays .+, difficulty \d of 5/);
  await shirtOf(page, sold).click();
  await confirm(page, 'Transfer out');
  const budget = team.bank + team.sellingPrices[sold.memberId];
  const affordable = cheap.filter(({ price }) => price < budget + 0.05);
  const topForm = Math.max(...affordable.map(({ form }) => form));
  await expect(rows(page).first()).toHaveAccessibleName(/Points \d+, .*plays .+, difficulty \d of 5/);
  await tap(page, /^Add /);
  await tap(page, 'Review 1 transfer');
  await expect(sheet(page)).toContainText('becomes your captain');
  await confirm(page, 'Confirm');

  expect(taps).toBe(6);
  const { captainId, players } = (await api('member')(fantasyRoutes.mine)).team;
  expect(players).not.toContain(sold.memberId);
  expect(affordable.find(({ memberId }) => memberId === captainId).form).toBe(topForm);
});

test('a draft yields to a saved captain, the budget, a player who leaves and another phone', async ({
  open,
  api,
  standIn,
}) => {
  const { team, owned, cheap } = await tradeLists(api('member'));
  const page = await open('member', '/app/fantasy');
  await socketIsLive(page);
  await stage(page, owned[0], cheap[0]);
  await shirtOf(page, owned[1]).click();
  await confirm(page, 'Make captain');
  await tap(page, 'Back');
  await shirtOf(page, owned[2]).click();
  await confirm(page, 'Make captain');
  await expect(shirtOf(page, owned[2])).toHaveAccessibleName(/, captain/);
  await tap(page, '1 transfer to confirm');

  await tap(page, 'Review 1 transfer');
  const leaver = standIn.league.members.find(({ id }) => id === cheap[0].memberId);
  await api('admin')(officeRoutes.saveMember, { params: leaver, body: { ...leaver, status: 'rejected' } });
  await expect(sheet(page).getByRole('alert')).toContainText(`${leaver.name} has left the league`);
  await expect(sheet(page).getByRole('button', { name: 'Confirm' })).toBeHidden();
  await confirm(page, 'Close');

  const dearest = cheap.at(-1);
  const short = (dearest.price - team.bank - team.sellingPrices[owned[0].memberId]).toFixed(1);
  await tap(page, 'Add 1 player');
  await page.getByRole('searchbox').fill(dearest.name);
  await expect(rows(page)).toContainText([`${short} short`]);
  await expectAccessible(page);
  await tap(page, `Add ${dearest.name}`);
  await expect(page.getByRole('alert')).toContainText(`${short} over budget`);
  await expect(button(page, 'Review transfers')).toBeDisabled();
  await shirtOf(page, dearest).click();
  await confirm(page, 'Remove');
  await tap(page, 'Auto-pick');

  await tap(page, 'Review 1 transfer');
  await changeElsewhere(api('member'), { viceCaptainId: owned[3].memberId });
  await expect(sheet(page).getByRole('alert')).toContainText('Your team has just changed');
  await confirm(page, 'Close');
  await tap(page, 'Review 1 transfer');
  await confirm(page, 'Confirm');
  expect((await api('member')(fantasyRoutes.mine)).team).toMatchObject({
    captainId: owned[2].memberId,
    viceCaptainId: owned[3].memberId,
    freeTransfers: 0,
  });
});

test('nothing that was meant for one week is saved for the next', async ({
  open,
  api,
  standIn,
  deskFor,
  arenaA,
}) => {
  const { team, owned, cheap } = await tradeLists(api('member'));
  const page = await open('member', '/app/fantasy');
  await socketIsLive(page);
  let inPlay = arenaA;
  const lock = async (week) => (inPlay = await lockWeek({ standIn, deskFor }, inPlay, week));

  await stage(page, owned[0], cheap[0]);
  await tap(page, 'Back');
  await says(page, `In: ${cheap[0].name}`).click();
  await shirtOf(page, cheap[0]).click();
  await lock(9);
  await expect(button(page, 'Remove')).toBeHidden();
  await expect(sheet(page)).not.toContainText('Transfer out');
  await confirm(page, 'Close');
  await tap(page, 'Back');
  await expect(says(page, 'transfers for week 9 have lapsed')).toBeVisible();
  await stage(page, owned[1], cheap[1]);
  await expect(figure(page, 'Points cost: 0')).toBeVisible();

  for (const [week, opener, action] of [
    [10, 'Review 1 transfer', 'Confirm'],
    [11, 'Wildcard', 'Play Wildcard'],
    [12, 'Change captain', 'Save captains'],
  ]) {
    await tap(page, opener);
    await expect(button(page, action)).toBeVisible();
    await lock(week);
    await expect(sheet(page)).toContainText(`The week ${week} deadline has passed`);
    await expect(button(page, action)).toBeHidden();
    await confirm(page, 'Close');
    if (week === 10) await tap(page, 'Back');
  }

  await shirtOf(page, owned[0]).click();
  await lock(13);
  await expect(page.getByText('Week 14 deadline').last()).toBeVisible();
  await confirm(page, 'Make captain');
  await expect(page.getByRole('alert')).toContainText("Week 13 isn't open any more");
  expect((await api('member')(fantasyRoutes.mine)).team.version).toBe(team.version);
  await tap(page, 'Dismiss');
  await expect(page.getByText('have lapsed')).toBeHidden();
});

test('Free Hit transfers whose answer never came leave a clean screen next week, as does a new season', async ({
  open,
  api,
  standIn,
  deskFor,
  arenaA,
  arenaB,
}) => {
  const { owned, cheap } = await tradeLists(api('member'));
  await changeElsewhere(api('member'), { chip: 'free_hit' });
  const page = await open('member', '/app/fantasy');
  for (const index of [0, 1]) await stage(page, owned[index], cheap[index]);
  await tap(page, 'Review 2 transfers');
  await onEachChange(page, loseAnswer);
  await page.route('**/me/receipts', (route) => route.abort());
  await tap(sheet(page), 'Confirm');
  await expect(sheet(page)).toContainText('Checking whether it was saved');
  await expect(sheet(page)).toContainText(cheap[1].name);

  await page.goto('about:blank');
  await page.unrouteAll();
  const weekNine = await lockWeek({ standIn, deskFor }, arenaA, 9);
  await page.goto('/app/fantasy');
  await expect(button(page, 'Free Hit, played in week 9')).toBeVisible();
  await expect(shirtOf(page, owned[1])).toBeVisible();
  await expect(page.getByText(/to confirm|lapsed|not saved/)).toHaveCount(0);

  await stage(page, owned[0], cheap[0]);
  await tap(page, 'Review 1 transfer');
  for (const desk of [arenaA, arenaB, weekNine]) await desk.award(3, 0);
  const [clubIds, memberIds] = [standIn.league.clubs, standIn.league.players].map((all) =>
    all.map(({ id }) => id),
  );
  await api('admin')(officeRoutes.startSeason, { body: { season: 'Summer', clubIds, memberIds } });
  await expect(page.getByText('0/11')).toBeVisible();
  await expect(page.getByRole('button', { name: /Confirm|Enter team/ })).toBeHidden();
});
