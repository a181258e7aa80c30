import type { Database } from '@floodlit/server/platform/database/store';
import { sql } from 'drizzle-orm';

/** Gives a function that digests each table's rows, to show that something changed none of them. */
export async function fingerprinter(db: Database) {
  const tables = await db
    .select({ name: sql<string>`tablename` })
    .from(sql`pg_tables`)
    // The journal's rows are stamped some time after their write.
    .where(sql`schemaname = 'public' and tablename <> 'change_journal'`);
  const digests = tables.map(({ name }) => [
    name,
    sql`(select sum(hashtext(r::text))::text from ${sql.identifier(name)} r)`,
  ]);
  return async () => (await db.select(Object.fromEntries(digests)).from(sql`(select) once`))[0];
}
