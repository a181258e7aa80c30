import type { Database } from '@floodlit/server/platform/database/store';
import { sql } from 'drizzle-orm';

// A function, so that its long query is planned once. The journal is left out: its rows change after their write.
const CREATE_FINGERPRINT = sql`do $$ begin execute format(
  'create or replace function fingerprint() returns json language plpgsql stable as %L',
  (select format('begin return json_object(array[%s]); end', string_agg(
    format('%1$L, (select sum(hashtext(r::text))::text from %1$I r)', tablename), ', '
  )) from pg_tables where schemaname = 'public' and tablename <> 'change_journal')
); end $$`;

/** Gives a function that digests each table's rows, to show that something changed none of them. */
export async function fingerprinter(db: Database) {
  await db.execute(CREATE_FINGERPRINT);
  const digests = sql<Record<string, string | null>>`digests`;
  return async () => (await db.select({ digests }).from(sql`fingerprint() digests`))[0].digests;
}
