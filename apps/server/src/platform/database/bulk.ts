import { getTableColumns, sql, type SQLChunk } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';
import type { Database } from './store';

/** A larger statement would stall the server while it is sent, and could outlast the time that a query is given. */
const ROWS_PER_STATEMENT = 2_000;

/** Rows with the same keys as one parameter: a statement takes 65,535 at most, and each is slow to build. */
function asRecordSet(table: PgTable, rows: object[]) {
  const fields = Object.entries(getTableColumns(table)).filter(([key]) => key in (rows[0] ?? {}));
  const list = (item: (key: string, column: PgColumn) => SQLChunk) =>
    sql.join(
      fields.map((field) => item(...field)),
      sql`, `,
    );
  const types = list((key, column) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`);
  return {
    columns: list((key) => sql.identifier(toSnakeCase(key))),
    values: list((key) => sql`given.${sql.identifier(key)}`),
    given: sql`json_to_recordset(${JSON.stringify(rows)}::text::json) given (${types})`,
  };
}

export async function insertMany<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
) {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const { columns, values, given } = asRecordSet(table, batch);
    await db.execute(sql`insert into ${table} (${columns}) select ${values} from ${given}`);
  }
}

export async function updateMany<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: (Partial<Table['$inferInsert']> & { id: string })[],
) {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const { columns, values, given } = asRecordSet(table, batch);
    await db.execute(
      sql`update ${table} set (${columns}) = row(${values}) from ${given} where ${table}.id = given.id`,
    );
  }
}
