import type { Database } from '@floodlit/server/database/store';
import {
  fantasySquads,
  fantasyTeams,
  fantasyTransfers,
  startingPrices,
} from '@floodlit/server/fantasy/tables';
import { createChance } from '../chance';
import { inventPrices, inventTeams } from '../fantasy';
import { insertRows } from '../insert';
import type { SampleLeague } from '../league';

const MANAGERS = 60;

export async function insertTeams(db: Database, teams: ReturnType<typeof inventTeams>) {
  await insertRows(
    db,
    fantasyTeams,
    teams.map(({ squads, deals, ...team }) => team),
  );
  await insertRows(
    db,
    fantasySquads,
    teams.flatMap(({ id, squads }) => squads.map((squad) => ({ ...squad, teamId: id }))),
  );
  await insertRows(
    db,
    fantasyTransfers,
    teams.flatMap(({ id, deals }) => deals.map((deal, ordinal) => ({ ...deal, ordinal, teamId: id }))),
  );
}

/** Of the test logins, only `member` has a team. */
export default async function seedFantasy(db: Database, league: SampleLeague) {
  const loginIds = Object.values(league.accounts).map(({ id }) => id);
  const others = createChance('fantasy managers').shuffle(
    league.players.filter(({ id }) => !loginIds.includes(id)),
  );
  await insertRows(db, startingPrices, inventPrices(league));
  await insertTeams(db, inventTeams(league, [league.accounts.member, ...others.slice(0, MANAGERS - 1)]));
}
