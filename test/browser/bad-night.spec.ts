import { alertRoutes } from '@floodlit/league/alerts';
import { dayLabel } from '@floodlit/league/calendar';
import { deskRoutes } from '@floodlit/league/desk';
import { involves } from '@floodlit/league/matches';
import { visit } from '../gallery/driving';
import { lateIn } from '../support/desk';
import {
  ago,
  banner,
  button,
  clock,
  expect,
  expectAccessible,
  liveCard,
  saysExactly,
  score,
  socketIsLive,
  test,
  timeline,
} from './support';
import { alertBanners } from './support/membership';

const ownMatch = ({ league }, week) =>
  league.matches.find((match) => match.week === week && involves(match, league.live.A.homeId));
const named = (page, name) => page.getByRole('button', { name });
const rows = (page) => page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');

test('a goal is ruled out, play stops, and the match is abandoned for a replay', async ({
  open,
  api,
  arenaA,
  deskFor,
  standIn,
}) => {
  await api('member')(alertRoutes.setPrefs, { body: { goalFor: true } });
  await arenaA.kickedOff(ago({ minutes: 35 }));
  await arenaA.whistle('halftime', ago({ minutes: 10, seconds: 30 }));
  await arenaA.whistle('live', ago({ minutes: 5, seconds: 31 }));
  await arenaA.goal('away', { minute: 25, half: 1 });
  const page = await open('member', arenaA.path, { permissions: ['notifications'] });
  const spoken = page.getByRole('log');
  await socketIsLive(page);
  await expect(rows(page).first()).toContainText('Half-time 0–1');

  const goal = await arenaA.goal('home', { tappedAt: ago({ seconds: 40 }) });
  await expect(alertBanners(page)).toHaveText([/Goal scored/]);
  await arenaA.remove(goal);
  await expect(spoken).toContainText('Goal ruled out');
  await expect(alertBanners(page)).toHaveText([/Goal ruled out.* 0–1 /]);
  await expect(timeline(page).first()).toHaveAccessibleName(/Goal ruled out for/);
  await expect(score(page)).toHaveText('0–1');

  await arenaA.stopPlay('Lightning');
  await expect(spoken).toContainText('Play stopped: Lightning');
  await expect(rows(page).first()).toContainText("Play stopped 31'Lightning");
  await expect(clock(page)).toHaveText("31'");
  await expectAccessible(page);

  const { replayId } = await arenaA.callOff('abandoned', 'The storm stayed');
  await expect(clock(page)).toHaveText('Abandoned');
  await expect(rows(page).first()).toContainText("Abandoned 31' at 0–1");
  await expect(score(page)).toBeHidden();
  await button(page, 'See the replay').click();
  await expect(clock(page)).toHaveText('Postponed');
  await (await deskFor(replayId)).move(lateIn(standIn.league.matches, 9));
  await expect(clock(page)).toHaveText(/^\d\d:\d\d$/);

  await visit(page, '/app/fixtures');
  const fixture = named(page, `${arenaA.home.name} v ${arenaA.away.name}`);
  await expect(fixture).toHaveText([/Abandoned/, /Moved to \d+ \w+/]);
  await button(page, 'Next week').click();
  await expect(fixture).toHaveAccessibleName(/From week 8$/);
});

test('with no signal, a stopped clock stays frozen, and time alone ends a live match and a fixture', async ({
  open,
  link,
  arenaA,
  arenaB,
  deskFor,
  standIn,
}) => {
  await arenaA.kickedOff(ago({ minutes: 12 }));
  await arenaA.stopPlay('An injury');
  await (await deskFor(ownMatch(standIn, 10).id)).callOff('postponed', 'Rain');
  const page = await open('member', '/app/fixtures', { link, clock: new Date() });
  await expect(liveCard(page, arenaB, '0–0')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(saysExactly(page, 'An injury')).toBeVisible();
  await socketIsLive(page);
  link.cut();
  await expect(banner(page).first()).toBeVisible();

  await page.clock.fastForward('20:00');
  await expect(named(page, 'Play stopped: An injury')).toContainText("13'");
  await page.clock.fastForward('11:00:00');
  await expect(named(page, 'Awaiting result')).toHaveCount(2);
  await expect(page.getByRole('heading', { name: 'Live now' })).toBeHidden();

  await page.clock.fastForward(8 * 86_400_000);
  await expect(page.getByRole('heading', { name: 'Next fixture' }).locator('../..')).toContainText('Week 11');
  await named(page, 'Awaiting result').first().click();
  await expect(clock(page)).toHaveText('Awaiting result');
  await visit(page, `/app/match/${ownMatch(standIn, 9).id}`);
  await expect(clock(page)).toHaveText('Not played');
});

test('an award agrees with its timeline and its scorer, a walkover is dated today, and a captain opens a later match', async ({
  open,
  api,
  arenaA,
  standIn,
}) => {
  const award = ({ id }, body) => api('admin')(deskRoutes.award, { params: { id }, body });
  await arenaA.goal('home');
  await arenaA.whistle('fulltime');
  await award(arenaA, { homeGoals: 0, awayGoals: 0, reason: 'Goal disallowed', goalsStand: false });
  const { awardedAt } = await award(ownMatch(standIn, 13), { homeGoals: 3, awayGoals: 0, reason: 'No team' });
  const page = await open('captain', arenaA.path);
  await expect(rows(page)).toHaveText([/Awarded 0–0$/, /Full time$/, /Goal ruled out$/, /Kick-off/]);
  // The note is in a later download, and moves the timeline down.
  await expect(saysExactly(page, 'The league set this score: Goal disallowed')).toBeVisible();
  await timeline(page).click();
  await expect(named(page, /^Week 8 against/)).toHaveAccessibleName(/ 0–0\. \d+ min, Awarded$/);

  await visit(page, '/app/fixtures');
  await page.getByRole('tab', { name: 'Results' }).click();
  const today = dayLabel(awardedAt, standIn.settings.TIME_ZONE, 'd MMM');
  await expect(named(page, /, Arena [AB]$/).first()).toHaveText(new RegExp(`^${today}.*Awarded30$`));

  await visit(page, '/app/team');
  await named(page, /Week 11 ·/).click();
  await button(page.getByRole('dialog'), 'Pick your lineup').click();
  await expect(page).toHaveURL(`/app/team/${ownMatch(standIn, 11).id}/lineup`);
});
