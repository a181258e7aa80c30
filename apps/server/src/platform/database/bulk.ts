import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';
import { mapPaced } from '../pacing';
import type { Database } from './store';

/** A larger statement would stall the server while it is sent, and could outlast the time that a query is given. */
const ROWS_PER_STATEMENT = 2_000;

/** Rows with the same keys as one parameter: a statement takes 65,535 at most, and each is slow to build. */
async function asRecordSet(table: PgTable, rows: object[]) {
  const names = new Map(Object.keys(rows[0] ?? {}).map((key) => [key, toSnakeCase(key)]));
  const renamed = (row: object) =>
    Object.fromEntries([...names].map(([key, name]): [string, unknown] => [name, Reflect.get(row, key)]));
  const json = `[${(await mapPaced(rows, (row) => JSON.stringify(renamed(row)))).join()}]`;
  const identifiers = [...names.values()].map((name) => sql.identifier(name));
  return {
    columns: sql.join(identifiers, sql`, `),
    values: sql.join(
      identifiers.map((name) => sql`given.${name}`),
      sql`, `,
    ),
    given: sql`json_populate_recordset(null::${table}, ${json}::text::json) given`,
  };
}

export async function insertMany<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
) {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const { columns, values, given } = await asRecordSet(table, batch);
    await db.execute(sql`insert into ${table} (${columns}) select ${values} from ${given}`);
  }
}

export async function updateMany<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: (Partial<Table['$inferInsert']> & { id: string })[],
) {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const { columns, values, given } = await asRecordSet(table, batch);
    await db.execute(
      sql`update ${table} set (${columns}) = row(${values}) from ${given} where ${table}.id = given.id`,
    );
  }
}
