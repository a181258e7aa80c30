import { ago, expect, expectAccessible } from '../support';
import { blowWhistle, finishSheet, press, recordGoal, section, sheet } from '../support/console';
import { test } from './fixtures';

test('goals and cards are recorded, completed, corrected and deleted', async ({
  openConsole,
  arenaA,
  arenaB,
}) => {
  const { home, away } = arenaA;
  const [scorer, provider] = home.starters;
  const events = async () => (await arenaA.snapshot()).events;
  const [visitor] = away.starters;
  await arenaB.kickedOff(ago({ minutes: 12 }));
  const page = await openConsole();
  const [deskA, deskB] = [section(page, 'Arena A'), section(page, 'Arena B')];
  await expect(deskB.getByRole('timer')).toHaveText("13'");
  await arenaB.goal('away');
  await expect(deskB.getByTestId('match-score')).toHaveText('0–1');
  await expectAccessible(page);

  await recordGoal(deskA, home.shortName);
  await expect.poll(events).toMatchObject([{ type: 'goal', clubId: home.id, playerId: null }]);
  await press(deskA, 'Add scorer');
  await finishSheet(page, scorer.name);
  await press(deskA, 'Add assist');
  await finishSheet(page, provider.name);

  for (const [club, tile, player] of [
    [away, 'Own goal', visitor],
    [home, 'Yellow card', scorer],
  ]) {
    await press(deskA, 'Add event');
    if (club === away) await expectAccessible(page);
    await press(sheet(page).getByRole('group', { name: club.name }), tile);
    if (club === away) await expectAccessible(page);
    await finishSheet(page, player.name);
  }
  await expect.poll(events).toMatchObject([
    { type: 'goal', playerId: scorer.id, assistId: provider.id },
    { type: 'own_goal', clubId: home.id, playerId: visitor.id },
    { type: 'yellow', clubId: home.id, playerId: scorer.id },
  ]);

  await press(deskA, 'Undo');
  await expect(sheet(page)).toContainText('Delete this yellow card?');
  await finishSheet(page, 'Delete');

  await deskA.getByRole('link').click();
  const timeline = section(page, 'Goals and cards');
  await expect(timeline.getByRole('listitem')).toHaveCount(2);
  await expectAccessible(page);
  await press(timeline, visitor.name);
  await press(sheet(page), 'Delete');
  await finishSheet(page, 'Delete');
  await press(timeline, scorer.name);
  await sheet(page).getByLabel('Counts for').selectOption(away.name);
  await sheet(page).getByLabel('Player').selectOption(visitor.name);
  await finishSheet(page, 'Save', { Minute: '7' });
  await expect(page.getByTestId('match-score')).toHaveText('0–1');
  await expect
    .poll(events)
    .toMatchObject([{ clubId: away.id, playerId: visitor.id, assistId: null, minute: 7 }]);
});

test('the whistles take an arena from one match to the next', async ({ openConsole, arenaA }) => {
  const page = await openConsole();
  const desk = section(page, 'Arena A');
  await blowWhistle(desk, 'Half-time');
  await blowWhistle(desk, 'Second half');
  await press(desk, 'Undo');
  await finishSheet(page, 'Undo');
  await expect(desk.getByRole('timer')).toHaveText('HT');

  await blowWhistle(desk, 'Second half');
  await blowWhistle(desk, 'Full time');
  await expect(section(page, 'Also in Arena A').getByRole('link', { name: 'Unsigned' })).toContainText(
    arenaA.home.name,
  );
  await blowWhistle(desk, 'Kick-off');
  await expect(desk.getByRole('timer')).toHaveText("1'");
  await expect.poll(arenaA.snapshot).toMatchObject({ status: 'fulltime' });
});
