import type { Database } from '@floodlit/server/platform/database/store';
import { sql } from 'drizzle-orm';
import { emptyDatabase } from '../../support/database';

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

/** Copies every table, and gives the function that puts the copies back. */
export async function backUp(db: Database) {
  await db.execute(sql`drop schema if exists backup cascade`);
  await db.execute(sql`create schema backup`);
  await forEachTable(db, 'create table backup.%1$I as table %1$I');
  return async () => {
    await emptyDatabase(db);
    await forEachTable(db, 'insert into %1$I overriding system value table backup.%1$I');
  };
}
