import type { Database } from '@floodlit/server/database/store';
import { sql } from 'drizzle-orm';
import pRetry from 'p-retry';

const TRUNCATE_ALL = sql`do $$ begin execute (
  select 'truncate ' || string_agg(quote_ident(tablename), ', ') from pg_tables where schemaname = 'public'
); end $$`;

/**
 * Deletes every row and keeps the schema, which is much quicker than a new database. It may lose a
 * deadlock to the last background read of a server that has just closed, and then tries again.
 */
export const emptyDatabase = (db: Database) =>
  pRetry(() => db.execute(TRUNCATE_ALL), { retries: 2, minTimeout: 0 });
