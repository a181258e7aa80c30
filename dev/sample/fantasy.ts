import type { Member } from '@floodlit/league/accounts';
import {
  changeEntry,
  enterGame,
  FantasyChip,
  haulsOf,
  makesTransfersFree,
  outingsOf,
  roundsOf,
  squadIn,
  STARTING_TENTHS,
  valuationOf,
  type Entry,
  type Terms,
} from '@floodlit/league/fantasy';
import { playerStatsIn } from '@floodlit/league/stats';
import { surnameOf } from '@floodlit/league/timeline';
import { groupBy, keyBy, memoize } from 'es-toolkit';
import { createChance, sampleId, type Chance } from './chance';
import type { SampleLeague } from './league';

const BUSY_WEEKS = 30;
const SHAPE = ['FWD', 'FWD', 'FWD', 'MID', 'MID', 'MID', 'MID', 'DEF', 'DEF', 'DEF', 'GK'] as const;
const NICKNAMES =
  'Beamers Allstars Athletic Wanderers Dynamo Galácticos Nutmegs Casuals Invincibles Albion'.split(' ');

/** Spread around each position's usual price, as a league's own list would be. */
export function inventPrices({ players }: SampleLeague) {
  const chance = createChance('starting prices');
  return players.map(({ id, position }) => ({
    memberId: id,
    tenths: STARTING_TENTHS[position] + 5 * chance.between(-4, 3),
  }));
}

/** For each week so far, the market as it stood at that week's deadline. */
function termsByWeek(league: SampleLeague): Terms[] {
  const players = keyBy(league.players, ({ id }) => id);
  const lineups = groupBy(league.lineups, ({ matchId }) => matchId);
  const events = groupBy(
    league.events.map((event) => ({ ...event, playerName: null, assistName: null })),
    ({ matchId }) => matchId,
  );
  const positionOf = (id: string) => players[id]?.position;
  const signed = league.matches
    .filter(({ status }) => status === 'signed')
    .map((row) => {
      const match = { ...row, rev: 0, events: events[row.id] ?? [] };
      const statsByPlayer = playerStatsIn(
        { match, lineups: lineups[row.id] ?? [], substitutions: [] },
        positionOf,
      );
      return { match, hauls: haulsOf(statsByPlayer, positionOf) };
    });
  const outings = memoize((id: string) => outingsOf(players[id] ?? { id, clubId: null }, signed));
  const starting = keyBy(inventPrices(league), ({ memberId }) => memberId);

  return roundsOf(league.matches, [])
    .slice(0, league.thisWeek)
    .map((round) => ({
      round,
      squadSize: SHAPE.length,
      budgetTenths: 1000,
      isForSale: () => true,
      priceOf: memoize((id: string) => {
        const earlier =
          round.week > 1 ? outings(id).filter(({ played }) => played.match.week < round.week) : [];
        return valuationOf(starting[id]?.tenths ?? 0, earlier).tenths;
      }),
    }));
}

/** A team for each owner, played through the game's own rules up to this week's deadline. */
export function inventTeams(league: SampleLeague, owners: Pick<Member, 'id' | 'name'>[]) {
  const weeks = termsByWeek(league);
  const byPosition = groupBy(league.players, ({ position }) => position);
  const { member } = league.accounts;
  const anyoneFor = (chance: Chance, place: number) => chance.pick(byPosition[SHAPE[place] ?? 'MID']).id;

  function enter(chance: Chance, terms: Terms, captainId = anyoneFor(chance, 0)): Entry {
    for (;;) {
      const players = SHAPE.map((_, place) => (place === 0 ? captainId : anyoneFor(chance, place)));
      const ruling = enterGame({ players, captainId }, terms);
      if (!ruling.problem) return ruling.entry;
    }
  }

  /** Never sells the captain. A change that the rules refuse is dropped. */
  function tinker(chance: Chance, entry: Entry, terms: Terms, chip?: FantasyChip) {
    // A scaled-up league's managers wake for its last weeks only, or inventing them would take seconds.
    if (terms.round.week <= league.thisWeek - BUSY_WEEKS / league.scale) return entry;
    const count = makesTransfersFree(chip) ? 4 : chance.pick([0, 0, 1, 1, 1, 2]);
    if (count === 0 && !chip) return entry;
    const first = chance.between(1, SHAPE.length - 1);
    const transfers = [...(squadIn(entry, terms.round)?.players.entries() ?? [])]
      .slice(first, first + count)
      .map(([place, outId]) => ({ outId, inId: anyoneFor(chance, place) }));
    const ruling = changeEntry(entry, { transfers, chip }, terms);
    return ruling.problem ? entry : ruling.entry;
  }

  return owners.map((owner) => {
    const chance = createChance(`fantasy team of ${owner.id}`);
    // The `member` login captains himself, so tonight's match moves his points, and has every chip left to try.
    const isLogin = owner.id === member.id;
    let entry: Entry = { squads: [], deals: [] };
    for (const terms of weeks.slice(
      !isLogin && chance.percent(10) ? chance.between(0, weeks.length - 1) : 0,
    )) {
      const chip = !isLogin && chance.percent(12) ? chance.pick(FantasyChip.options) : undefined;
      entry =
        entry.squads.length > 0
          ? tinker(chance, entry, terms, chip)
          : enter(chance, terms, isLogin ? member.id : undefined);
    }
    const name = `${surnameOf(owner.name).slice(0, 18)} ${chance.pick(NICKNAMES)}`;
    return {
      id: sampleId('fantasy team', owner.id),
      season: league.season,
      ownerId: owner.id,
      name,
      ...entry,
    };
  });
}
