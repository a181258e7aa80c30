import { Email } from '@floodlit/league/accounts';
import { timeLabel } from '@floodlit/league/calendar';
import { entryProblem, findClashes } from '@floodlit/league/desk';
import { blownWhistles, isInPlay, playerClubOf, scoreOf, sentOffProblem } from '@floodlit/league/matches';
import { countBy, difference, groupBy, keyBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inventLeague, seasonsOf } from './league';

const league = inventLeague();
const memberById = keyBy(league.members, ({ id }) => id);
const clubName = (id) => league.clubs.find((club) => club.id === id).name;

test('every club plays once a week, and each other club once at home', () => {
  expect(league.matches).toHaveLength(240);
  expect(uniq(league.matches.map(({ homeId, awayId }) => homeId + awayId))).toHaveLength(240);
  for (const week of Object.values(groupBy(league.matches, (match) => match.week))) {
    expect(uniq(week.flatMap(({ homeId, awayId }) => [homeId, awayId]))).toHaveLength(16);
  }
  expect(countBy(league.matches, ({ status }) => status)).toEqual({ signed: 56, live: 2, scheduled: 182 });
});

test("the test logins belong to the clubs of Arena A's live match", () => {
  const { homeId, awayId, week } = league.live.A;
  expect([clubName(homeId), clubName(awayId), week]).toEqual(['Larkhill Rovers', 'Ferry Road', 8]);
  expect(league.accounts).toMatchObject({
    admin: { role: 'admin' },
    scorer: { clubId: null, grants: { admin: false, scorer: true } },
    member: { role: 'member', clubId: homeId },
    captain: { role: 'captain', clubId: homeId, name: 'Nadia Brooks' },
    vice: { role: 'vice', clubId: homeId },
    rival: { role: 'captain', clubId: awayId },
    pending: { status: 'pending' },
    rejected: { status: 'rejected' },
  });
  expect(countBy(league.players, ({ role }) => role)).toEqual({ captain: 16, vice: 16, member: 192 });
});

test.for(seasonsOf(inventLeague({ playedWeeks: 29 })))(
  "all of $season obeys the league's rules",
  (season) => {
    const registrationsOf = groupBy(season.registrations, ({ memberId }) => memberId);
    for (const match of season.matches) {
      const isInMatch = ({ matchId }) => matchId === match.id;
      const clubOf = (id) =>
        registrationsOf[id].find(
          ({ startedAt, endedAt }) =>
            startedAt < match.actualKickoff && (!endedAt || endedAt > match.actualKickoff),
        ).clubId;
      for (const { starters, bench, clubId } of season.lineups.filter(isInMatch)) {
        expect(countBy(starters, (id) => memberById[id].gender)).toEqual({ M: 5, F: 2 });
        expect(uniq([...starters, ...bench]).filter((id) => clubOf(id) === clubId)).toHaveLength(11);
      }
      const events = season.events.filter(isInMatch);
      expect(match).toMatchObject(scoreOf(match, events));
      expect(sentOffProblem(events)).toBeNull();
      for (const event of events) {
        expect(entryProblem(match, event)).toBeNull();
        expect(clubOf(event.playerId)).toBe(playerClubOf(match, event));
      }
    }
    expect(uniq(season.events.map(({ type }) => type)).sort()).toEqual(['goal', 'own_goal', 'red', 'yellow']);
  },
);

test('the leaver has started for one club this season, and the transferred player for two', () => {
  const startedFor = ({ id }) =>
    uniq(
      league.matchPlayers
        .filter(({ memberId, place }) => memberId === id && place === 'starter')
        .map(({ clubId }) => clubName(clubId)),
    );
  expect(startedFor(league.leaver)).toEqual(['Saltmarsh']);
  expect(startedFor(league.transfer.player)).toEqual(['Northbank', 'Saltmarsh']);
});

test('the closed season was played out, and one of its clubs has left with its players', () => {
  const [{ clubs, matches, players }] = league.past;
  expect(countBy(matches, ({ status }) => status)).toEqual({ signed: 28 });
  expect(uniq(matches.map(({ homeId, awayId }) => [homeId, awayId].sort().join()))).toHaveLength(28);
  expect(difference(clubs, league.clubs)).toMatchObject([{ name: 'Tannery Row' }]);
  expect(players.filter(({ id }) => !memberById[id].clubId)).toHaveLength(14);
});

test('it is the same on every run', () => {
  expect(inventLeague({ now: league.now })).toEqual(league);
});

test('ten times the data still gives everyone an address of their own', () => {
  const { members, matches } = inventLeague({ scale: 10 });
  expect(matches).toHaveLength(2_400);
  expect(uniq(members.map(({ email }) => Email.parse(email)))).toHaveLength(2_385);
});

test('at any hour, anywhere, two matches are in play, the past is played and the rest is to come, with no clash', () => {
  const moments = fc.record({
    now: fc.date({ min: new Date('2026-01-01'), max: new Date('2036-01-01'), noInvalidDate: true }),
    timeZone: fc.constantFrom('Europe/London', 'America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Auckland'),
    mode: fc.constantFrom('still', 'playing'),
  });
  const holds = fc.property(moments, (options) => {
    const sample = inventLeague(options);
    const { matches, events } = sample;
    const isPast = (at) => Date.parse(at) <= options.now.getTime();
    expect(matches.filter(isInPlay).map(({ id }) => id)).toEqual([league.live.A.id, league.live.B.id]);
    expect(matches.flatMap(blownWhistles).every(({ at }) => isPast(at))).toBe(true);
    expect(events.every(({ recordedAt }) => isPast(recordedAt))).toBe(true);
    expect(matches.some((match) => match.status === 'scheduled' && isPast(match.scheduledKickoff))).toBe(
      false,
    );
    expect(findClashes(matches, new Set(matches.map(({ id }) => id)))).toEqual([]);
    expect(new Set(seasonsOf(sample).map(({ season }) => season)).size).toBe(2);
    expect(timeLabel(matches.at(-1).scheduledKickoff, options.timeZone)).toBe('21:15');
  });
  fc.assert(holds, { seed: 8, numRuns: 25 });
});
