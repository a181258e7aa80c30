import { involves, isInPlay, matchRoutes } from '@floodlit/league/matches';
import { sumBy } from 'es-toolkit';
import { beforeEach, expect, test, vi } from 'vitest';
import { signInAs } from '../sign-in';
import { startStandIn } from '../stand-in';
import { blowWhistle } from './programme';
import { createScript } from './script';

let admin, script, league;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  const standIn = await startStandIn({ mode: 'playing', env: { ACCESS_TOKEN_SECONDS: '86400' } });
  league = standIn.league;
  admin = await signInAs('admin', standIn.url);
  script = createScript(admin);
  return async () => {
    vi.useRealTimers();
    await standIn.close();
  };
});

async function play(seconds, secondsAStep = 10) {
  for (let played = 0; played < seconds; played += secondsAStep) {
    vi.advanceTimersByTime(secondsAStep * 1_000);
    await script.step();
  }
}

const today = async () => (await admin.call(matchRoutes.list, { query: { week: 8 } })).matches;
const goalsToday = async () => sumBy(await today(), ({ homeGoals, awayGoals }) => homeGoals + awayGoals);
const arenasInPlay = async () =>
  (await today())
    .filter(isInPlay)
    .map(({ arena }) => arena)
    .sort();

test('both arenas play on past full time, and a newcomer always sees a goal within a minute', async () => {
  const expectGoalWithinAMinute = async () => {
    const before = await goalsToday();
    await play(60);
    expect(await goalsToday()).toBeGreaterThan(before);
  };
  await expectGoalWithinAMinute();

  for (let minutes = 0; minutes < 60; minutes += 3) {
    await play(180, 90);
    expect(await arenasInPlay()).toEqual(['A', 'B']);
  }
  for (const { id } of Object.values(league.live)) {
    const ended = { id, status: 'fulltime', resumedAt: expect.any(String) };
    expect(await today()).toContainEqual(expect.objectContaining(ended));
  }
  const lineupsOf = async ({ id }) => (await admin.call(matchRoutes.lineups, { params: { id } })).lineups;
  for (const match of (await today()).filter(isInPlay)) expect(await lineupsOf(match)).toHaveLength(2);
  const { upcoming } = await admin.call(matchRoutes.matchday);
  const captainsNext = upcoming.find((match) => involves(match, league.accounts.captain.clubId));
  expect(captainsNext.week).toBe(9);
  expect(await lineupsOf(captainsNext)).toEqual([]);

  script.welcomeNewcomer();
  await expectGoalWithinAMinute();
});

test('it gives way to a person at the desk for a minute, then carries on', async () => {
  await play(10);
  await blowWhistle(admin, league.live.A, 'fulltime');
  await play(50);
  expect(await arenasInPlay()).toEqual(['B']);
  await play(30);
  expect(await arenasInPlay()).toEqual(['A', 'B']);
});
