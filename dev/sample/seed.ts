import { members } from '@floodlit/server/records/members/tables';
import type { Database } from '@floodlit/server/platform/database/store';
import { seasons } from '@floodlit/server/records/seasons/tables';
import { sql } from 'drizzle-orm';
import { modulesIn } from '../discover';
import { fromRoot } from '../paths';
import { insertMembers } from './insert';
import { inventLeague, seasonsOf, type LeagueOptions, type SampleLeague } from './league';
import type { SampleSeason } from './season';

/** Each file in `seeds/` stores one feature's sample data. They run in the order of their names. */
const SEEDS = modulesIn<(db: Database, league: SampleLeague) => Promise<void>>(fromRoot('dev/sample/seeds'));

export interface SeedOptions extends Omit<LeagueOptions, 'mode'> {
  /** `empty` stores nothing of the league but its season and the admin's account. */
  mode?: LeagueOptions['mode'] | 'empty';
}

const seasonRow = ({ seasonId, season, closedAt }: SampleSeason) =>
  ({ id: seasonId, name: season, state: closedAt ? 'closed' : 'current', amendedAt: closedAt }) as const;

/** Stores the sample league in a migrated database, unless that already has members, and gives its rows. */
export async function seedLeague(database: Database, { mode, ...options }: SeedOptions = {}) {
  const league = inventLeague({ ...options, mode: mode === 'empty' ? 'still' : mode });
  await database.transaction(async (db) => {
    if ((await db.$count(members)) > 0) return;
    // Inventing a large league's rows can take longer than a server's transaction may sit idle.
    await db.execute(sql`set local idle_in_transaction_session_timeout = 0`);
    // A server that has run on this database has made a season of its own.
    await db.delete(seasons);
    await db.insert(seasons).values((mode === 'empty' ? [league] : seasonsOf(league)).map(seasonRow));
    if (mode === 'empty') return insertMembers(db, [league.accounts.admin]);
    for (const { load } of SEEDS) {
      const seed = await load();
      await seed(db, league);
    }
  });
  return league;
}
