import type { Database } from '@floodlit/server/platform/database/store';
import { sql } from 'drizzle-orm';

// Truncating makes a file for every table and index, so a few rows are deleted instead, with foreign keys off.
const EMPTY_ALL = sql`do $$
declare
  tables regclass[] := array(select oid from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace);
begin
  tables := array_remove(tables || to_regclass('pgboss.job'), null);
  if (select sum(pg_relation_size(name)) from unnest(tables) name) > 1000000 then
    execute 'truncate ' || array_to_string(tables, ', ');
  else
    set local session_replication_role = replica;
    execute 'delete from ' || array_to_string(tables, '; delete from ');
    set local session_replication_role = origin;
  end if;
end $$`;

/** Deletes every row and keeps the schema, which is much quicker than a new database. */
export const emptyDatabase = (db: Database) => db.execute(EMPTY_ALL);

/** Runs a statement for each table, whose name stands in it as `%1$I`, with foreign keys unchecked. */
const forEachTable = (db: Database, statement: string) =>
  db.execute(
    sql.raw(`do $$ declare name text; begin
      set local session_replication_role = replica;
      for name in select tablename from pg_tables where schemaname = 'public' loop
        execute format('${statement}', name);
      end loop;
    end $$`),
  );

/** Copies every table into a schema, and gives the function that puts the copies back. */
export async function backUpTables(db: Database, schema = 'backup') {
  await db.execute(`drop schema if exists ${schema} cascade`);
  await db.execute(`create schema ${schema}`);
  await forEachTable(db, `create table ${schema}.%1$I as table %1$I`);
  return async () => {
    await emptyDatabase(db);
    await forEachTable(db, `insert into %1$I overriding system value table ${schema}.%1$I`);
  };
}
