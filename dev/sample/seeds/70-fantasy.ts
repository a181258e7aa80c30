import type { Database } from '@floodlit/server/platform/database/store';
import {
  fantasySquads,
  fantasyTeams,
  fantasyTransfers,
  startingPrices,
} from '@floodlit/server/features/fantasy/tables';
import { sql, type Table } from 'drizzle-orm';
import { mapKeys, memoize, snakeCase } from 'es-toolkit';
import { createChance } from '../chance';
import { inventPrices, inventTeams } from '../fantasy';
import type { SampleLeague } from '../league';

const MANAGERS = 60;

const columnOf = memoize(snakeCase);

/** Takes rows with no need of a default. As one parameter they go in several times faster than by `insertRows`. */
async function insertWhole(db: Database, table: Table, rows: Record<string, unknown>[]) {
  const json = JSON.stringify(rows.map((row) => mapKeys(row, (_, key) => columnOf(key))));
  await db.execute(
    sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${json}::text::json)`,
  );
}

export async function insertTeams(db: Database, teams: ReturnType<typeof inventTeams>) {
  await insertWhole(
    db,
    fantasyTeams,
    teams.map(({ squads, deals, ...team }) => ({ ...team, version: 1 })),
  );
  await insertWhole(
    db,
    fantasySquads,
    teams.flatMap(({ id, squads }) => squads.map((squad) => ({ ...squad, teamId: id }))),
  );
  await insertWhole(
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
  await insertWhole(db, startingPrices, inventPrices(league));
  await insertTeams(db, inventTeams(league, [league.accounts.member, ...others.slice(0, MANAGERS - 1)]));
}
