import { fileURLToPath } from 'node:url';
import { INCIDENT_NAMES } from '@floodlit/client/wording';
import { castEvents } from '@floodlit/dev/replay/casting';
import { readRecordings } from '@floodlit/dev/replay/recordings';
import {
  halftimeMinute,
  isComing,
  matchRoutes,
  MINUTE_MS,
  playerClubOf,
  scoreOf,
  scoreText,
} from '@floodlit/league/matches';
import { appIsSaved, expect, expectAccessible, score, socketIsLive, stored, timeline } from '../support';
import { blowWhistle, finishSheet, goTo, press, recordGoal, section, sheet } from '../support/console';
import { withSkippedTime } from '../support/skipping';
import { test } from './fixtures';

/** The file's first match is played. */
const FILE =
  process.env.TIMELINES ?? fileURLToPath(new URL('../../../dev/replay/example.json', import.meta.url));
const PHONE_IS_SLOW_MS = 7 * MINUTE_MS;

test('a whole match is recorded offline, with the tab closed twice, and reaches a member as it was played', async ({
  open,
  openConsole,
  api,
  arenaA,
  deskFor,
  link,
}) => {
  test.slow();
  const [recording] = await readRecordings(FILE);
  await arenaA.whistle('fulltime');
  const { matches } = await api('admin')(matchRoutes.list);
  const match = matches.find((listed) => listed.arena === 'A' && isComing(listed, Date.now()));
  const { home, away, path, snapshot } = await deskFor(match.id);
  const events = await castEvents({ call: api('admin') }, match, recording);
  const member = await open('member', path);

  const slowClock = new Date(Date.now() - PHONE_IS_SLOW_MS);
  let page = await openConsole('league/members', { link, serviceWorkers: 'allow', clock: slowClock });
  const phone = page.context();
  await socketIsLive(page);
  await appIsSaved(page);
  await goTo(page, 'Inbox');
  await expect.poll(() => stored(page)).toContain(`${match.id}/squads`);
  expect(await stored(page)).not.toMatch(/@|note\\"/);
  link.cut();

  const setPhoneClock = (now) => phone.clock.setSystemTime(now - PHONE_IS_SLOW_MS);
  const desk = () => section(page, 'Arena A');
  async function reopenTab() {
    await page.close();
    page = await phone.newPage();
    await page.goto('/console/');
    await setPhoneClock(Date.now());
  }

  await withSkippedTime(setPhoneClock, async (skipTo) => {
    await goTo(page, 'Desk');
    await blowWhistle(desk(), 'Kick-off');
    const kickedOffAt = Date.now();
    let breakMs = 0;
    async function playUntil(minute) {
      await skipTo(kickedOffAt + breakMs + (minute - 0.75) * MINUTE_MS);
      await expect(desk().getByRole('timer')).toHaveText(`${minute}'`);
    }

    async function playHalf(half) {
      for (const { entry } of events.filter((event) => event.half === half)) {
        await playUntil(entry.minute);
        const club = playerClubOf(match, entry) === home.id ? home : away;
        const { name } = club.squad.find(({ id }) => id === entry.playerId);
        if (entry.type === 'goal') {
          await recordGoal(desk(), club.shortName);
          await press(desk(), 'Add scorer');
        } else {
          await press(desk(), 'Add event');
          await press(sheet(page).getByRole('group', { name: club.name }), INCIDENT_NAMES[entry.type]);
        }
        await finishSheet(page, name);
      }
    }

    await playHalf(1);
    await reopenTab();
    await playUntil(recording.halftimeMinute);
    await blowWhistle(desk(), 'Half-time');
    const pausedAt = Date.now();
    await skipTo(pausedAt + 15 * MINUTE_MS);
    await blowWhistle(desk(), 'Second half');
    breakMs = Date.now() - pausedAt;
    await playHalf(2);

    await recordGoal(desk(), away.shortName);
    await skipTo(Date.now() + MINUTE_MS);
    await reopenTab();
    await press(desk(), 'Undo');
    await finishSheet(page, 'Delete');
    await expect(desk().getByTestId('match-score')).toHaveText(scoreText(recording));
    await blowWhistle(desk(), 'Full time');

    const scorers = events.filter(({ entry }) => entry.type === 'goal').length;
    await press(page, `${events.length + scorers + 6} entries waiting to send`);
    await expect(sheet(page).getByRole('listitem').first()).toContainText('Kick-off');
    await expectAccessible(page);
    await press(sheet(page), 'Close');
    await page.goto(`/console/matches/${match.id}`);
    await expect(section(page, 'Goals and cards')).toContainText('Goal ruled out');
    expect(await snapshot()).toMatchObject({ status: 'scheduled' });

    await skipTo(Date.now() + 5 * MINUTE_MS);
    link.restore();
    await page.evaluate(() => dispatchEvent(new Event('online')));
    await expect(page.getByTestId('unsaved')).toBeHidden();
    const atHalftime = scoreOf(
      match,
      events.flatMap(({ half, entry }) => (half === 1 ? entry : [])),
    );
    await expect(member.getByText(`Full time ${scoreText(recording)}`).first()).toBeVisible();
    await expect(member.getByText(`Half-time ${scoreText(atHalftime)}`).first()).toBeVisible();
    await expect(score(member)).toHaveText(scoreText(recording));
    const rows = timeline(member).filter({ hasNotText: 'ruled out' });
    await expect(rows).toHaveCount(events.length);
    for (const [index, { entry }] of events.toReversed().entries())
      await expect(rows.nth(index)).toHaveAccessibleName(new RegExp(`^Minute ${entry.minute}\\.`));

    const played = await snapshot();
    expect(played.events).toMatchObject(events.map(({ entry }) => entry));
    expect(played.ruledOut).toHaveLength(1);
    expect(halftimeMinute(played)).toBe(recording.halftimeMinute);
    expect(Math.abs(Date.parse(played.actualKickoff) - kickedOffAt)).toBeLessThan(MINUTE_MS);

    await goTo(page, 'League');
    await press(page, 'Sign out');
    await expect.poll(() => stored(page)).not.toContain('console.floodlit');
  });
});
