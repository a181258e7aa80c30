import { accountRoutes } from '@floodlit/league/accounts';
import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { DEFAULT_SCORING } from '@floodlit/league/seasons';
import { expect } from 'vitest';
import { SEASON, together } from '../support';
import { test } from './fixtures';

const { saveRules, startSeason } = officeRoutes;
const NEXT = { body: { season: '2027/28' } };
const changing = async (admin, rules) => ({ body: { ...(await admin.call(officeRoutes.rules)), ...rules } });
const kickOff = ({ id }) => ({ params: { id }, body: { status: 'live' } });

test('new rules reach members, and the length of a half only matches still to come', async ({
  admin,
  member,
  live,
  scheduled,
}) => {
  const socket = await member.watch(live.id, scheduled.id);
  const rules = { season: 'Winter 2026', minWomenOnPitch: 3, fantasyBudget: 95.3 };
  await admin.call(saveRules, await changing(admin, { ...rules, periodMinutes: 20 }));
  expect((await socket.next('league.changed')).stale).toContain('rules');
  expect(await member.call(accountRoutes.me)).toMatchObject({
    member: { season: rules.season },
    league: rules,
  });
  await expect
    .poll(() => socket.latest(scheduled.id))
    .toMatchObject({ season: rules.season, periodMinutes: 20 });
  await expect.poll(() => socket.latest(live.id)).toMatchObject({ season: rules.season, periodMinutes: 25 });
});

test("rules that can't be met, or that fantasy teams were picked under, are refused", async ({
  admin,
  pickTeam,
}) => {
  await pickTeam();
  for (const [rules, code] of [
    [{ minWomenOnPitch: 8 }, 'invalid'],
    [{ fantasyBudget: 90 }, 'fantasy_started'],
    [{ squadSize: 7 }, 'fantasy_started'],
    [{ scoring: { ...DEFAULT_SCORING, assist: 4 } }, 'fantasy_started'],
  ]) {
    expect(await admin.refusal(saveRules, await changing(admin, rules))).toMatchObject({ code });
  }
});

test('a new season renews passes, empties the programme and keeps the old one, closed', async ({
  admin,
  member,
  league,
  live,
}) => {
  expect((await admin.refusal(startSeason, NEXT)).message).toContain('in play');
  await live.whistle('fulltime');
  expect((await admin.refusal(startSeason, NEXT)).message).toContain('week 1 is unsigned');
  await admin.call(deskRoutes.award, {
    params: { id: live.id },
    body: { homeGoals: 2, awayGoals: 1, reason: 'Settled' },
  });
  await admin.call(saveRules, await changing(admin, { minWomenOnPitch: 3 }));
  const programme = async () => (await member.call(matchRoutes.list, { query: {} })).matches;
  expect(await programme()).toHaveLength(2);

  const socket = await member.watch();
  await together(3, () => admin.call(startSeason, NEXT));
  expect((await socket.next('league.changed')).stale).toEqual(
    expect.arrayContaining(['fixtures', 'table', 'fantasy']),
  );
  expect(await programme()).toEqual([]);
  expect(await member.call(accountRoutes.me)).toMatchObject({
    member: { ...league.member, ...NEXT.body },
    league: { ...NEXT.body, minWomenOnPitch: 3 },
  });
  expect(await member.call(matchRoutes.one, { params: { id: live.id } })).toMatchObject({
    season: SEASON,
    homeGoals: 2,
  });
  expect(await member.call(matchRoutes.one, { params: league.matchB })).toMatchObject({
    calledOff: { kind: 'cancelled' },
  });
  expect(await admin.refusal(deskRoutes.setStatus, kickOff(league.matchB))).toMatchObject({
    code: 'season_over',
  });
  expect(await admin.refusal(startSeason, { body: { season: SEASON } })).toMatchObject({
    code: 'already_taken',
  });
  expect(await admin.refusal(saveRules, await changing(admin, { season: SEASON }))).toMatchObject({
    code: 'already_taken',
  });
});
