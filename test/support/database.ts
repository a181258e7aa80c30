import type { Database } from '@floodlit/server/platform/database/store';
import { sql } from 'drizzle-orm';

const TRUNCATE_ALL = sql`do $$ begin execute (
  select 'truncate ' || string_agg(quote_ident(tablename), ', ') from pg_tables where schemaname = 'public'
); if to_regclass('pgboss.job') is not null then delete from pgboss.job; end if; end $$`;

/** Deletes every row and keeps the schema, which is much quicker than a new database. */
export const emptyDatabase = (db: Database) => db.execute(TRUNCATE_ALL);
