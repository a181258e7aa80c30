import { halfOf, isComing, matchRoutes } from '@floodlit/league/matches';
import { ago, button, expect, expectAccessible } from '../support';
import { choose, finishSheet, press, section, sheet } from '../support/console';
import { test } from './fixtures';

test('forgotten whistles are offered, and a goal goes in the half that the desk says', async ({
  openConsole,
  arenaA,
}) => {
  const { home, away } = arenaA;
  await arenaA.kickedOff(ago({ minutes: 36 }));
  const page = await openConsole(`matches/${arenaA.id}`);
  await expect(page.getByText('Half-time was due at')).toBeVisible();
  await press(page, 'Half-time');
  await sheet(page)
    .getByRole('button', { name: /^Half-time at/ })
    .click();

  async function goal(club, minute, half) {
    await press(page, `Goal ${club.shortName}`);
    await sheet(page).getByLabel('Minute').fill(minute);
    await press(sheet(page), club.starters[0].name);
    await finishSheet(page, half);
  }
  await goal(home, '29', 'Second half');
  await expect(page.getByRole('timer')).toHaveText("29'");
  await goal(away, '26', 'First half');
  const timeline = section(page, 'Goals and cards');
  await expect(timeline).toContainText('Half-time 0–1');

  await press(timeline, away.starters[0].name);
  await choose(page, 'Second half');
  await finishSheet(page, 'Save');
  await expect(timeline).toContainText('Half-time 0–0');
  const halves = (match) => match.events.map((event) => halfOf(match, event));
  await expect.poll(() => arenaA.snapshot().then(halves)).toEqual([2, 2]);
});

test('play is stopped, resumed and abandoned, and a kick-off ends the match that nobody ended', async ({
  openConsole,
  api,
  arenaA,
  arenaB,
}) => {
  await arenaB.kickedOff(ago({ hours: 11 }));
  const { halftimeAt } = await arenaB.whistle('halftime', ago({ hours: 10 }));
  const page = await openConsole();
  const desk = section(page, 'Arena A');
  for (const reason of ['Injury', 'Weather']) {
    await press(desk, 'Stop play');
    await choose(page, reason);
    await finishSheet(page, 'Stop the clock');
    await expect(desk).toContainText(`Play stopped: ${reason}`);
    if (reason === 'Weather') break;
    await expectAccessible(page);
    await press(desk, 'Resume play');
    await finishSheet(page, 'Resume play now');
  }
  await press(desk, 'Abandon');
  await finishSheet(page, 'Abandon');
  await expect.poll(arenaA.snapshot).toMatchObject({
    calledOff: { kind: 'abandoned', reason: 'Weather' },
    stoppages: [{ reason: 'Injury', resumedAt: expect.any(String) }, { resumedAt: null }],
  });

  await page.addInitScript(() => {
    navigator.wakeLock.request = async () => void (window.isKeptAwake = true);
  });
  await page.goto(`/console/matches/${arenaB.id}`);
  await expect(page.getByText('Awaiting result').first()).toBeVisible();
  await expect(button(page, `Goal ${arenaB.home.shortName}`)).toBeHidden();

  const { matches } = await api('admin')(matchRoutes.list);
  const { id } = matches.find((match) => match.arena === 'B' && isComing(match, Date.now()));
  await page.goto(`/console/matches/${id}`);
  await press(page, 'Kick-off');
  await expect(sheet(page)).toContainText(`${arenaB.away.name} is still in play`);
  await finishSheet(page, 'End it and kick off');
  await expect
    .poll(() => api('admin')(matchRoutes.one, { params: { id } }))
    .toMatchObject({ status: 'live' });
  expect(await arenaB.snapshot()).toMatchObject({ status: 'fulltime', fulltimeAt: halftimeAt });
  expect(await page.evaluate(() => window.isKeptAwake)).toBe(true);
});
