import { createChance } from '@floodlit/dev/sample/chance';
import { deskRoutes } from '@floodlit/league/desk';
import { FantasyChip, fantasyRoutes } from '@floodlit/league/fantasy';
import { playerRoutes } from '@floodlit/league/players';
import { addHours } from 'date-fns/addHours';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { openDesk, test } from '../support';
import { seedsFor } from '../support/engine';
import { countOf, leaderOf, pointsIn, rankOf, sum, weekPointsOf } from './recount';

const WEEKS = range(1, 7);

const idOf = ({ id }) => id;

async function addFixtures({ clubs, matchA, matchB, addMatch, addLineup }) {
  const fixtures = [];
  for (const week of WEEKS) {
    for (const [arena, first, home, away] of [
      ['A', matchA, ...clubs],
      ['B', matchB, ...clubs.slice(2)],
    ]) {
      const stored = week === 1 ? first : await addMatch({ week, arena, homeId: home.id, awayId: away.id });
      for (const club of [home, away]) await addLineup(stored, club);
      // `week` is the one that it scores in, and null while it is postponed.
      fixtures.push({ ...stored, clubs: [home, away], events: [] });
    }
  }
  return fixtures;
}

/** A manager who acts at random, and remembers the team that each week locked with. */
function createManager(owner, caller, { chance, everyone, seen }) {
  const manager = { owner, caller, entries: new Map(), teamId: null };
  let owned = null;

  function withArmbands(players) {
    const [captain, vice] = chance.shuffle(players);
    return { players, captain, vice: chance.percent(80) ? vice : null };
  }
  const armbandIds = ({ captain, vice }) => ({ captainId: captain.id, viceCaptainId: vice?.id ?? null });

  async function enter() {
    // No forwards leaves money for most transfers.
    const squad = withArmbands(
      chance.shuffle(everyone.filter(({ position }) => position !== 'FWD')).slice(0, 11),
    );
    const body = { name: `${owner.name} XI`, players: squad.players.map(idOf), ...armbandIds(squad) };
    manager.teamId = (await caller.call(fantasyRoutes.enter, { body })).id;
    return { ...squad, isFirst: true };
  }

  async function change(entry) {
    const sold = chance.shuffle(entry.players).slice(0, chance.between(0, 2));
    const bought = chance.shuffle(everyone.filter((player) => !entry.players.includes(player)));
    const squad = withArmbands(entry.players.map((player) => bought[sold.indexOf(player)] ?? player));
    const transfers = sold.map(({ id }, index) => ({ outId: id, inId: bought[index].id }));
    const chip = chance.percent(40) ? chance.pick(FantasyChip.options) : undefined;
    const { week, version } = (await caller.call(fantasyRoutes.summary)).team;
    const body = { week, version, transfers, chip, ...armbandIds(squad) };
    const { status } = await caller.send(fantasyRoutes.change, { body });
    expect([200, 409]).toContain(status);
    if (status === 409) return entry;
    seen.add(chip);
    return { ...entry, ...squad, chip: chip ?? entry.chip, transfers: entry.transfers + sold.length };
  }

  async function prepareFor(week) {
    let entry = { ...(owned ?? (await enter())), chip: null, transfers: 0 };
    for (let changes = chance.between(0, 2); changes > 0; changes--) entry = await change(entry);
    manager.entries.set(week, entry);
    if (entry.chip !== 'free_hit') owned = { ...entry, isFirst: false };
  }
  return Object.assign(manager, { prepareFor });
}

/** Asks every read that holds points, as a manager and about a week and a player picked at random. */
async function expectRecountToAgree({ chance, everyone, fixtures, managers, locked, seen }) {
  const teams = managers.filter(({ teamId }) => teamId);
  const [own, week, player, latest] = [
    chance.pick(teams),
    chance.pick(locked),
    chance.pick(everyone),
    locked.at(-1),
  ];
  const { call } = own.caller;
  const matchesIn = (number) => fixtures.filter((match) => match.week === number);
  const playing = (number) => teams.filter(({ entries }) => entries.has(number));
  const inWeek =
    (number) =>
    ({ entries }) =>
      entries.has(number) ? weekPointsOf(entries.get(number), matchesIn(number)) : 0;
  const upTo = (last) => (team) =>
    sum(locked.filter((number) => number <= last).map((number) => inWeek(number)(team)));
  const averageIn = (number) => Math.round(sum(playing(number).map(inWeek(number))) / playing(number).length);
  const totalOf = upTo(latest);
  for (const { entries } of playing(latest)) {
    if (leaderOf(entries.get(latest), matchesIn(latest)) === entries.get(latest).vice)
      seen.add('vice-captain');
  }

  const clubmates = teams.filter(({ owner }) => owner.clubId === own.owner.clubId);
  for (const [query, among, scoreOf] of [
    [{}, teams, totalOf],
    [{ club: own.owner.clubId }, clubmates, totalOf],
    [{ week }, playing(week), inWeek(week)],
  ]) {
    const { rows } = await call(fantasyRoutes.standings, { query });
    const rowOf = (team) => [rankOf(team, among, scoreOf), inWeek(query.week ?? latest)(team), totalOf(team)];
    expect(new Map(rows.map((row) => [row.teamId, [row.rank, row.weekPoints, row.total]]))).toEqual(
      new Map(among.map((team) => [team.teamId, rowOf(team)])),
    );
    expect(rows).toEqual(rows.toSorted((a, b) => a.rank - b.rank));
  }

  const place = { total: totalOf(own), rank: rankOf(own, teams, totalOf) };
  const weeks = locked
    .filter((number) => own.entries.has(number))
    .map((number) => ({
      week: number,
      points: inWeek(number)(own),
      rank: rankOf(own, playing(number), upTo(number)),
      average: averageIn(number),
    }));
  expect(await call(fantasyRoutes.season, { params: { id: own.teamId } })).toMatchObject({ ...place, weeks });
  expect((await call(fantasyRoutes.summary)).team).toMatchObject({
    ...place,
    latest: { points: inWeek(latest)(own) },
  });

  const scored = everyone.map((one) => sum(matchesIn(week).map((match) => pointsIn(one, match))));
  expect(await call(fantasyRoutes.review, { params: { week } })).toMatchObject({
    average: averageIn(week),
    highest: Math.max(...playing(week).map(inWeek(week))),
    bestPlayers: scored
      .sort((a, b) => b - a)
      .slice(0, 11)
      .map((points) => ({ points })),
  });

  const signed = fixtures.filter(({ isSigned }) => isSigned);
  const goalsOf = (one) => sum(signed.map((match) => countOf('goal', one, match)));
  const { players } = await call(fantasyRoutes.market);
  expect(new Map(players.map(({ memberId, points }) => [memberId, points]))).toEqual(
    new Map(everyone.map((one) => [one.id, sum(signed.map((match) => pointsIn(one, match)))])),
  );
  const { M, F } = await call(playerRoutes.leaderboards);
  expect(new Map([...M.goals, ...F.goals].map(({ id, total }) => [id, total]))).toEqual(
    new Map(everyone.filter(goalsOf).map((one) => [one.id, goalsOf(one)])),
  );
  expect((await call(playerRoutes.one, { params: player })).totals.goals).toBe(goalsOf(player));
}

test.for(seedsFor('FANTASY_SEASONS'))(
  'random season %i agrees with a plain recount throughout',
  async (seed, { league, server, admin }) => {
    const chance = createChance(`fantasy season ${seed}`);
    const [fixtures, everyone] = [await addFixtures(league), league.clubs.flatMap(({ squad }) => squad)];
    const [managers, locked, seen] = [[], [], new Set()];
    const season = { chance, everyone, fixtures, managers, locked, seen };
    for (const owner of [...league.home.squad.slice(0, 3), ...league.away.squad.slice(0, 2)]) {
      managers.push(createManager(owner, await server.as(owner), season));
    }

    function inventEvent(type, club) {
      const [player, mate] = chance.shuffle<{ id: string }>(club.squad);
      const assist = type === 'goal' && chance.percent(50) ? mate : null;
      return { type, club, player, assist, ids: { playerId: player.id, assistId: assist?.id ?? null } };
    }

    async function kickOff(match) {
      match.desk = await openDesk(admin.call, match.id);
      await match.desk.whistle('live');
      match.hasBegun = true;
    }

    async function playOut(match) {
      for (const type of ['goal', 'goal', 'yellow'].filter(() => chance.percent(55))) {
        const event = inventEvent(type, chance.pick(match.clubs));
        match.events.push({
          ...event,
          id: await match.desk.record({ type, clubId: event.club.id, ...event.ids }),
        });
      }
      await expectRecountToAgree(season);
      const { homeGoals, awayGoals } = await match.desk.whistle('fulltime');
      [match.isOver, match.isSigned] = [true, chance.percent(75)];
      if (match.isSigned)
        await admin.call(deskRoutes.award, {
          params: match,
          body: { homeGoals, awayGoals, reason: 'Agreed' },
        });
    }

    async function correctAnyEvent() {
      const all = fixtures.flatMap(({ desk, events }) => events.map((event) => ({ desk, event })));
      for (const { desk, event } of chance.shuffle(all).slice(0, 1)) {
        Object.assign(event, inventEvent(event.type, event.club));
        await desk.correct(event.id, event.ids);
      }
    }

    for (const week of WEEKS) {
      const waiting = fixtures.filter((match) => match.week === null);
      for (const match of fixtures.filter((due) => due.week === week && chance.percent(25))) {
        await admin.call(deskRoutes.callOff, { params: match, body: { kind: 'postponed', reason: 'Snow' } });
        match.week = null;
      }
      const [first, ...others] = fixtures.filter((match) => match.week === week);
      if (!first) continue;
      // One more manager joins each week.
      for (const manager of managers.slice(0, week + 2)) await manager.prepareFor(week);

      await kickOff(first);
      locked.push(week);
      for (const match of waiting.filter(() => chance.percent(70))) {
        const scheduledKickoff = addHours(first.scheduledKickoff, others.push(match)).toISOString();
        await admin.call(deskRoutes.move, { params: match, body: { scheduledKickoff } });
        match.week = week;
        if (fixtures.filter((due) => due.week === week && due.homeId === match.homeId).length > 1)
          seen.add('double week');
      }
      await playOut(first);
      for (const match of others) {
        await kickOff(match);
        await playOut(match);
      }
      await correctAnyEvent();
      await expectRecountToAgree(season);
    }

    // Keeps a change to the dice from quietly leaving these untried.
    if (seed === 0)
      expect([...seen]).toEqual(
        expect.arrayContaining([...FantasyChip.options, 'double week', 'vice-captain']),
      );
  },
);
