import { randomUUID } from 'node:crypto';
import { Position } from '@floodlit/league/accounts';
import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { matchRoutes } from '@floodlit/league/matches';
import { playerRoutes } from '@floodlit/league/players';
import { DEFAULT_SCORING } from '@floodlit/league/seasons';
import { tableRoutes } from '@floodlit/league/table';
import { inboxRoutes } from '@floodlit/league/team';
import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { seedsFor } from '../support/engine';
import { inSeason, test } from './fixtures';

const SEEDS = seedsFor('PAST_RUNS').map((seed) => 2026 + seed);
const KINDS = ['transfer', 'position', 'rejection', 'departure', 'comeback', 'rules', 'season', 'match'];
const ROUNDS = 2;

/** A league that plays matches, and remembers how to read everything that they have settled. */
function leagueInPlay({ admin: { call }, office, league }, choose) {
  const { home, away } = league;
  const reads = new Map();
  let { season } = league;
  let team = null;
  let week = 0;

  const remember = (route, input, settled = (answer) => answer) =>
    reads.set(JSON.stringify([route.path, input]), async () => settled(await call(route, input)));

  async function pickTeam() {
    const scoring = { ...DEFAULT_SCORING, appearance: choose([1, 2, 3]), goalDEF: choose([6, 9]) };
    await office.changeRules({ squadSize: 6, startersCount: 4, minWomenOnPitch: 0, scoring });
    const squads = [await office.squadOf(home), await office.squadOf(away)];
    const players = idsOf(squads.flatMap((squad) => squad.slice(0, 3)));
    return call(fantasyRoutes.enter, { body: { players, captainId: players[0] } });
  }

  async function playMatch() {
    team ??= await pickTeam();
    const { startersCount } = await office.changeRules({ minWomenOnPitch: 0 });
    const { id } = await office.addMatch(home, away, ++week);
    const sides = [];
    for (const club of [home, away]) {
      const starters = (await office.squadOf(club)).slice(0, startersCount);
      await call(inboxRoutes.enterLineup, {
        params: { id, clubId: club.id },
        body: { starters: idsOf(starters), bench: [] },
      });
      sides.push(starters);
    }
    await call(deskRoutes.setStatus, { params: { id }, body: { status: 'live' } });
    const [scorer, booked] = [choose(choose(sides)), choose(choose(sides))];
    const record = (type, { id: playerId, clubId }) =>
      call(deskRoutes.recordEvent, {
        params: { id, eventId: randomUUID() },
        body: { type, playerId, clubId },
      });
    await record('yellow', booked);
    const { homeGoals, awayGoals } = await record('goal', scorer);
    await office.award({ id }, homeGoals, awayGoals);

    remember(tableRoutes.table, inSeason(season));
    remember(fantasyRoutes.season, { params: { id: team.id } }, ({ total, rank, weeks }) => [
      total,
      rank,
      weeks.map(({ points }) => points),
    ]);
    remember(matchRoutes.lineups, { params: { id } }, ({ lineups, players }) => [
      lineups,
      players.map((player) => pick(player, ['id', 'clubId', 'position'])),
    ]);
    for (const player of sides.flat()) {
      remember(
        playerRoutes.one,
        { params: { id: player.id }, ...inSeason(season) },
        ({ totals, gameweeks }) => [totals, gameweeks],
      );
    }
    const { weeks } = await call(fantasyRoutes.season, { params: team });
    expect(weeks.filter(({ state }) => state === 'final')).toHaveLength(week);
    expect(weeks.find((score) => score.week === 1).points).toBeGreaterThan(0);
    return sides.flat();
  }

  return {
    playMatch,
    readPast: () => Promise.all([...reads].map(async ([name, read]) => [name, await read()])),
    async startSeason() {
      season = await office.startSeason({ season: `${season.name}+`, clubIds: idsOf([home, away]) });
      [team, week] = [null, 0];
    },
  };
}

test.for(SEEDS)(
  'no change to members, rules or seasons moves what has been played (seed %i)',
  async (seed, { admin, office, league }) => {
    const { home, away } = league;
    const dice = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 200 });
    const choose = (options) => options[dice.pop() % options.length];
    const { playMatch, readPast, startSeason } = leagueInPlay({ admin, office, league }, choose);
    const gone = [league.rejected];
    const leave = (player, how) => gone.push(player) && office.edit(player, how);
    const changes = {
      transfer: (player) => office.edit(player, { clubId: player.clubId === home.id ? away.id : home.id }),
      position: (player) =>
        office.edit(player, {
          position: choose(Position.options.filter((other) => other !== player.position)),
        }),
      rejection: (player) => leave(player, { status: 'rejected' }),
      departure: (player) => leave(player, { clubId: null }),
      comeback: () => office.edit(choose(gone), { status: 'approved', clubId: choose([home, away]).id }),
      rules: () =>
        office.changeRules({
          startersCount: choose([3, 5]),
          minWomenOnPitch: choose([1, 3]),
          periodMinutes: choose([10, 45]),
        }),
      season: startSeason,
    };
    for (const params of [league.matchA, league.matchB]) await admin.call(deskRoutes.delete, { params });
    // Enough that both clubs can field a side, whoever leaves.
    await league.addMembers(...[home, away].flatMap(({ id }) => Array(ROUNDS).fill({ clubId: id })));

    let played, past;
    for (const kinds of fc.sample(fc.shuffledSubarray(KINDS, { minLength: KINDS.length }), {
      seed,
      numRuns: ROUNDS,
    })) {
      for (const kind of ['match', ...kinds]) {
        if (kind === 'match') {
          played = await playMatch();
          past = await readPast();
        } else {
          await changes[kind](choose(played));
          expect(await readPast(), kind).toEqual(past);
        }
      }
    }
  },
);
