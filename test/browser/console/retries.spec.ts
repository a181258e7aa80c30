import { ago, button, expect, expectAccessible, loseAnswer, socketIsLive } from '../support';
import { blowWhistle, finishSheet, press, recordGoal, section, sheet } from '../support/console';
import { test } from './fixtures';

const EVENT = '**/admin/matches/*/events/*';

test('a double tap or a lost answer records once, and a refusal says why', async ({
  openConsole,
  arenaA,
}) => {
  const { home } = arenaA;
  const [scorer, dismissed] = home.starters;
  await arenaA.record({ type: 'red', clubId: home.id, playerId: dismissed.id, minute: 1 });
  const page = await openConsole();
  const desk = section(page, 'Arena A');
  await socketIsLive(page);

  await press(desk, `Goal ${home.shortName}`);
  await sheet(page).getByRole('button', { name: scorer.name }).dblclick();
  await expect(desk.getByTestId('match-score')).toHaveText('1–0');
  await page.keyboard.press('Escape');

  await page.route(EVENT, loseAnswer, { times: 1 });
  await recordGoal(desk, home.shortName);
  await expect(desk.getByTestId('match-score')).toHaveText('2–0');
  await expect(page.getByRole('alert')).toBeHidden();

  await press(desk, `Goal ${home.shortName}`);
  await sheet(page).getByLabel('Minute').fill('30');
  await press(sheet(page), dismissed.name);
  await expect(page.getByRole('alert')).toContainText(`${dismissed.name} is sent off`);
  expect(await arenaA.snapshot()).toMatchObject({ homeGoals: 2 });
});

test('entries that failed outlive their tab, and send themselves in order, at their own time', async ({
  openConsole,
  arenaA,
}) => {
  const { home, away } = arenaA;
  const page = await openConsole();
  const desk = section(page, 'Arena A');
  await socketIsLive(page);
  await page.route(/\/admin\/matches\/.*\/(events|status)/, (route) => route.abort());
  await page.route(EVENT, loseAnswer, { times: 1 });
  await recordGoal(desk, home.shortName);
  await recordGoal(desk, away.shortName, away.starters[0].name);
  await blowWhistle(desk, 'Half-time');
  await expect(page.getByTestId('unsaved')).toHaveText('3 entries waiting to send');
  await expectAccessible(page);
  const [closedAt, url, nextTab] = [Date.now(), page.url(), await page.context().newPage()];
  await page.close();
  await nextTab.goto(url);
  await expect(button(section(nextTab, 'Arena A'), 'Second half')).toBeVisible();
  await expect(nextTab.getByTestId('unsaved')).toHaveCount(0);
  await expect.poll(arenaA.snapshot).toMatchObject({ status: 'halftime', homeGoals: 1, awayGoals: 1 });
  expect(Date.parse((await arenaA.snapshot()).halftimeAt)).toBeLessThanOrEqual(closedAt);
});

test('a refused entry holds up no other, and a goal that two people recorded is asked about', async ({
  openConsole,
  arenaA,
  link,
}) => {
  const { home, away } = arenaA;
  const [dismissed, scorer] = away.starters;
  await arenaA.kickedOff(ago({ minutes: 10 }));
  const page = await openConsole('', { link });
  const desk = section(page, 'Arena A');
  await press(desk, `Goal ${away.shortName}`);
  await expect(sheet(page)).toContainText(dismissed.name);
  link.cut();
  await finishSheet(page, dismissed.name);
  await recordGoal(desk, home.shortName);
  await press(desk, 'Add scorer');
  await finishSheet(page, home.starters[1].name);
  await blowWhistle(desk, 'Half-time');
  await arenaA.record({ type: 'red', clubId: away.id, playerId: dismissed.id, minute: 1 });
  await arenaA.goal('home');

  link.restore();
  await page.reload();
  await expect.poll(arenaA.snapshot).toMatchObject({ status: 'halftime', homeGoals: 1, awayGoals: 0 });
  await expect(page.getByText(`Someone else recorded a goal by ${home.starters[0].name}`)).toBeVisible();
  await press(page, 'Keep both');
  await press(page, 'Review');
  await press(sheet(page), 'Choose another player');
  await press(sheet(page), scorer.name);
  await expect(sheet(page)).toContainText('Nothing is left to send');
  await press(sheet(page), 'Close');
  const scorers = (await arenaA.snapshot()).events.slice(1).map(({ playerId }) => playerId);
  expect(scorers.sort()).toEqual([scorer.id, home.starters[0].id, home.starters[1].id].sort());

  await arenaA.goal('away', { playerId: scorer.id, minute: 4 });
  await expect(desk.getByTestId('match-score')).toHaveText('2–2');
  await press(desk, `Goal ${away.shortName}`);
  await sheet(page).getByLabel('Minute').fill('5');
  await press(sheet(page), scorer.name);
  await finishSheet(page, 'Discard mine');
  await expect(desk.getByTestId('match-score')).toHaveText('2–2');
});
