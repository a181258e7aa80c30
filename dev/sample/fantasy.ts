import type { Member } from '@floodlit/league/accounts';
import {
  applyChange,
  FantasyChip,
  lockedWeeks,
  makesTransfersFree,
  pickTeam,
  squadIn,
  type ChangeContext,
  type TeamHistory,
} from '@floodlit/league/fantasy';
import { surnameOf } from '@floodlit/league/timeline';
import { readWeeks } from '@floodlit/server/features/fantasy/deadlines';
import { playersOf, pricesOf } from '@floodlit/server/features/fantasy/players';
import { programmeOf } from '@floodlit/server/features/fantasy/programme';
import { fantasyTeams } from '@floodlit/server/features/fantasy/tables';
import { insertHistories } from '@floodlit/server/features/fantasy/teams';
import { insertMany } from '@floodlit/server/platform/database/bulk';
import type { Database } from '@floodlit/server/platform/database/store';
import { readSeasonMatches } from '@floodlit/server/records/matches/seasonMatches';
import { readRegistrations, registrationAt } from '@floodlit/server/records/members/players';
import type { SeasonRow } from '@floodlit/server/records/seasons/tables';
import { groupBy } from 'es-toolkit';
import { createChance, sampleId, type Chance } from './chance';
import type { SampleLeague } from './league';

const BUSY_WEEKS = 30;
const SHAPE = ['FWD', 'FWD', 'FWD', 'MID', 'MID', 'MID', 'MID', 'DEF', 'DEF', 'DEF', 'GK'] as const;
const NICKNAMES =
  'Beamers Allstars Athletic Wanderers Dynamo Galácticos Nutmegs Casuals Invincibles Albion'.split(' ');

/** A season's players, and for each locked week the market as it stood at the deadline. */
async function readMarkets(db: Database, season: SeasonRow) {
  const players = playersOf(season, await readRegistrations(db, season.id));
  const { weeks, matches } = programmeOf(
    await readWeeks(db, season.id),
    await readSeasonMatches(db, season.id),
    season.scoring,
  );
  const markets = lockedWeeks(weeks, Date.now()).map(({ week, deadline }): ChangeContext => {
    const earlier = matches.filter(({ kickoff }) => kickoff < deadline);
    const at = new Date(deadline).toISOString();
    return {
      ...{ week, squadSize: season.squadSize, budgetTenths: season.fantasyBudgetTenths },
      priceOf: pricesOf(players, earlier).priceOf,
      isForSale: (id) => registrationAt(players.get(id)?.registrations ?? [], at) !== undefined,
    };
  });
  return { players, markets };
}

/** Stores a team for each owner, played through the game's own rules up to the latest deadline. */
export async function addTeams(
  db: Database,
  league: SampleLeague,
  season: SeasonRow,
  owners: Pick<Member, 'id' | 'name'>[],
) {
  const { players, markets } = await readMarkets(db, season);
  const byPosition = groupBy([...players.values()], ({ position }) => position);
  const { member } = league.accounts;
  const anyoneFor = (chance: Chance, place: number) => chance.pick(byPosition[SHAPE[place] ?? 'MID']).id;

  function pick(chance: Chance, market: ChangeContext, chosenId?: string): TeamHistory {
    for (;;) {
      const captainId = chosenId ?? anyoneFor(chance, 0);
      const squad = SHAPE.map((_, place) => (place === 0 ? captainId : anyoneFor(chance, place)));
      const result = pickTeam({ players: squad, captainId }, market);
      if (!result.problem) return result.history;
    }
  }

  /** Never sells the captain. A change that the rules refuse is dropped. */
  function change(chance: Chance, history: TeamHistory, market: ChangeContext, chip?: FantasyChip) {
    // A scaled-up league's managers wake for its last weeks only, or inventing them would take seconds.
    if (market.week <= markets.length - BUSY_WEEKS / league.scale) return history;
    const count = makesTransfersFree(chip) ? 4 : chance.pick([0, 0, 1, 1, 1, 2]);
    if (count === 0 && !chip) return history;
    const first = chance.between(1, SHAPE.length - 1);
    const transfers = [...(squadIn(history, market.week)?.players.entries() ?? [])]
      .slice(first, first + count)
      .map(([place, outId]) => ({ outId, inId: anyoneFor(chance, place) }));
    const result = applyChange(history, { transfers, chip }, market);
    return result.problem ? history : result.history;
  }

  const teams = owners.map((owner) => {
    const key = season.state === 'current' ? owner.id : `${owner.id} in ${season.id}`;
    const chance = createChance(`fantasy team of ${key}`);
    // The `member` login captains himself, so tonight's match moves his points, and has every chip left to try.
    const isLogin = owner.id === member.id;
    const joined = !isLogin && chance.percent(10) ? chance.between(0, markets.length - 1) : 0;
    let history: TeamHistory = { squads: [], transfers: [] };
    for (const market of markets.slice(joined)) {
      const chip = !isLogin && chance.percent(12) ? chance.pick(FantasyChip.options) : undefined;
      history =
        history.squads.length > 0
          ? change(chance, history, market, chip)
          : pick(chance, market, isLogin ? member.id : undefined);
    }
    const name = `${surnameOf(owner.name).slice(0, 18)} ${chance.pick(NICKNAMES)}`;
    return { id: sampleId('fantasy team', key), seasonId: season.id, ownerId: owner.id, name, ...history };
  });
  await insertMany(
    db,
    fantasyTeams,
    teams.map(({ squads, transfers, ...team }) => team),
  );
  await insertHistories(db, teams);
}
