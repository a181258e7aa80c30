import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import { ago } from '../../support/desk';
import { expect, expectAccessible } from '../support';
import { choose, finishSheet, follow, goTo, press, section, sheet } from '../support/console';
import { test } from './fixtures';

test('a night is rained off and moved, and then one match is cancelled and one is a walkover', async ({
  openConsole,
  api,
  deskFor,
}) => {
  const night = async () => (await api('admin')(matchRoutes.list, { query: { week: 20 } })).matches;
  const page = await openConsole('matches?week=20');
  await press(page, 'Postpone all');
  await expectAccessible(page);
  await finishSheet(page, 'Postpone', { Reason: 'Waterlogged pitches' });
  await expect(page.getByText('Postponed', { exact: true })).toHaveCount(8);
  await goTo(page, 'Inbox');
  await expect(section(page, 'Waiting for a date').getByRole('link')).toHaveCount(8);
  await page.goBack();
  await press(page, 'Move all');
  await finishSheet(page, 'Move', { 'New date': '2040-07-05' });
  await expect(section(page, 'Arena A')).toContainText('Thu 5 Jul');
  expect((await night()).filter(({ calledOff }) => calledOff)).toEqual([]);

  const { home, away, snapshot } = await deskFor((await night())[0].id);
  await page.getByRole('link', { name: home.name }).click();
  await press(page, 'Cancel this match');
  await finishSheet(page, 'Cancel the match', { Reason: 'No referee' });
  await expect(page.getByText('No referee')).toBeVisible();
  await press(page, 'Put back on');
  await finishSheet(page, 'Put back on');
  await press(page, 'Walkover');
  await finishSheet(page, `3–0 to ${away.name}`);
  expect(await snapshot()).toMatchObject({
    status: 'signed',
    calledOff: null,
    homeGoals: 0,
    awayGoals: 3,
    awardReason: 'Walkover',
  });
});

test('the morning after, the inbox leads to every match left unfinished', async ({
  openConsole,
  api,
  arenaA,
  arenaB,
}) => {
  const { matches } = await api('admin')(matchRoutes.list, { query: { week: 20 } });
  await api('admin')(deskRoutes.move, { params: matches[0], body: { scheduledKickoff: ago({ hours: 14 }) } });
  await arenaB.kickedOff(ago({ hours: 12 }));
  await arenaA.goal('home');
  await api('admin')(deskRoutes.callOff, {
    params: arenaA,
    body: { kind: 'abandoned', reason: 'The lights failed' },
  });

  const page = await openConsole('inbox');
  await expect(section(page, 'Awaiting result')).toContainText(arenaB.home.name);
  await expectAccessible(page);
  await press(section(page, 'Not played'), 'Postpone');
  await finishSheet(page, 'Postpone', { Reason: 'Fog' });
  await expect(section(page, 'Not played')).toBeHidden();
  await arenaB.whistle('fulltime', ago({ hours: 11 }));
  await press(section(page, 'Unsigned results'), 'Accept the recorded score');
  await finishSheet(page, 'Accept and sign');
  expect(await arenaB.snapshot()).toMatchObject({ status: 'signed', awardReason: null });

  await section(page, 'Waiting for a date').getByRole('link', { name: 'Replay' }).click();
  await press(page, 'Give it a date');
  await finishSheet(page, 'Put back on', { 'Kick-off': '2040-07-05T19:30' });
  await follow(page, 'The abandoned match');
  await expect(page.getByRole('link', { name: 'The replay' })).toContainText('Thu 5 Jul, 19:30');

  await press(page, 'Award a score');
  await sheet(page).getByLabel('Reason').fill('The visitors walked off');
  await press(sheet(page), 'Award and sign');
  await expect(sheet(page)).toContainText('Say whether the recorded goals stand.');
  await choose(page, 'Take them away');
  await finishSheet(page, 'Award and sign', { [`${arenaA.home.shortName} goals`]: '3' });
  expect(await arenaA.snapshot()).toMatchObject({ homeGoals: 3, goalsStand: false, replayId: null });
});
