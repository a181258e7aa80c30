import { deskRoutes } from '@floodlit/league/desk';
import { tableRoutes } from '@floodlit/league/table';
import { matches } from '@floodlit/server/records/matches/tables';
import { button, expect, expectAccessible, ownTableRow, says, score } from '../support';
import { choice, onBench, onPitch, sentOff, tapSwap, test, touchlineAt } from './support';

const startingWith = (page, words) => page.getByRole('button', { name: new RegExp(`^${words}`) });

test('two captains and a watching member go from availability to the changed table', async ({
  open,
  api,
  deskFor,
  live,
  arenaA,
  standIn,
}) => {
  // Today's match is settled, and the same clubs meet again with nothing yet prepared.
  await arenaA.award(0, 0);
  const { seasonId, week, arena, homeId, awayId, periodMinutes } = standIn.league.live.A;
  const id = crypto.randomUUID();
  const fixture = {
    id,
    seasonId,
    week,
    arena,
    homeId,
    awayId,
    periodMinutes,
    scheduledKickoff: new Date().toISOString(),
  };
  await standIn.store.db.insert(matches).values(fixture);
  // Any edit makes the running server aware of a match.
  await api('admin')(deskRoutes.move, { params: { id }, body: { week } });
  const desk = await deskFor(id);
  const { points, played } = (await api('member')(tableRoutes.table)).rows.find(
    ({ clubId }) => clubId === homeId,
  );

  const captain = await open('captain', '/app/team', { permissions: ['clipboard-read', 'clipboard-write'] });
  const vice = touchlineAt(api('vice'), id);
  const rival = await open('rival', '/app/');
  const member = await open('member', desk.path);

  await test.step('availability', async () => {
    await expect(startingWith(captain, 'Availability. To do')).toBeVisible();
    await expectAccessible(captain);
    for (const page of [captain, rival]) {
      await button(page, 'Mark who can play').click();
      await button(page, 'Confirm everyone').click();
    }
    await choice(captain, live.man, 'Not coming').click();
    for (const page of [captain, rival]) {
      await button(page, 'Save availability').click();
      await button(page, 'Pick your lineup').click();
    }
  });

  await test.step('lineups, each starting from the last', async () => {
    await button(captain, 'Submit lineup').click();
    await expect(says(captain, 'A lineup needs exactly 7 starters. This one has 6.')).toBeVisible();
    await onBench(captain, live.benchMan).click();
    for (const page of [captain, rival]) {
      await button(page, 'Submit lineup').click();
      await expect(says(page, 'Lineup submitted')).toBeVisible();
    }
    await member.getByRole('tab', { name: 'Lineups' }).click();
    await expect(
      member.getByRole('group', { name: `${desk.home.name} starters` }).getByLabel(live.benchMan.name),
    ).toBeVisible();
  });

  await test.step('a checked-in starter who is then injured is flagged, and the lineup is shared', async () => {
    await vice.checkIn(live.woman);
    await vice.mark([live.woman], 'injured');
    await expect(says(captain, `${live.woman.name} can no longer start`)).toBeVisible();
    await expect(says(captain, 'Women on pitch 1/2 required')).toBeVisible();
    await button(captain, `Check in ${live.woman.name}`).click();
    await button(captain, 'Share the lineup').click();
    await expect(says(captain, 'Copied')).toBeVisible();
    const shared = await captain.evaluate(() => navigator.clipboard.readText());
    expect(shared).toContain(`${desk.home.name} v ${desk.away.name}`);
    expect(shared).toMatch(new RegExp(`GK: .*${live.woman.name}.*Bench: .*${live.benchWoman.name}`, 's'));
    expect(shared).not.toContain(live.man.name);
  });

  await test.step('kick-off ends an edit, and says so; a late arrival comes on and scores', async () => {
    await tapSwap(captain, live.woman, live.benchWoman);
    await startingWith(captain, `Profile of ${live.man.name}`).click();
    await expect(captain).toHaveURL(new RegExp(`player/${live.man.id}`));
    await button(captain, 'Back').click();
    await expect(onPitch(captain, live.benchWoman)).toBeVisible();
    await desk.whistle('live');
    await expect(says(captain, 'The match kicked off before your changes were submitted.')).toBeVisible();
    await onPitch(captain, live.woman).click();
    await expect(captain).toHaveURL(new RegExp(`player/${live.woman.id}`));
    await button(captain, 'Back').click();
    await button(captain, 'Run the bench').click();
    await button(captain, 'Check in').click();
    await button(captain, `Check in ${live.man.name}`).click();
    await button(captain, 'Done').click();
    await onBench(captain, live.man).click();
    await onPitch(captain, live.benchMan).click();
    await expect(onPitch(captain, live.man)).toBeVisible();
    await desk.goal('home', { playerId: live.man.id });
    await expect(score(member)).toHaveText('1–0');

    await desk.record({ type: 'red', clubId: homeId, playerId: live.woman.id });
    await expect(sentOff(captain, live.woman)).toBeDisabled();
    await expect(says(captain, 'Women on pitch 1/2 required')).toBeVisible();
    await tapSwap(captain, live.man, live.benchMan);
    await expect(captain.getByTestId('substitution')).toHaveCount(2);
  });

  await test.step('both sign, and the table changes', async () => {
    await desk.whistle('fulltime');
    await expect(says(member, /^Provisional$/)).toBeVisible();
    await button(member, 'Back').click();
    await member.getByRole('tab', { name: 'Table' }).click();
    await button(captain, 'Sign the result').click();
    await button(captain, 'Confirm 1–0').click();
    await expect(captain.getByTestId('our-signature')).toContainText('Confirmed');
    await expect(captain.getByTestId('their-signature')).toContainText('Waiting');
    await expect(ownTableRow(member)).toHaveAccessibleName(
      new RegExp(` ${points} points. Played ${played},`),
    );

    await button(rival, 'Sign the result').click();
    await button(rival, 'Confirm 1–0').click();
    await expect(captain.getByTestId('their-signature')).toContainText('Confirmed');
    await expect(ownTableRow(member)).toHaveAccessibleName(
      new RegExp(` ${points + 3} points. Played ${played + 1},`),
    );
  });
});
