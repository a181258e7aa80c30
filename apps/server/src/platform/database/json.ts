import { sql, type Column, type InferColumnsDataTypes, type SQLWrapper } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import { prepared, type Build } from './prepared';
import type { Database } from './store';

/** An `instant` is given in the same form as when it is selected by itself. */
const asRead = (column: Column) =>
  column.getSQLType().startsWith('timestamp')
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;

/** Selects columns as one value, so that thousands of rows are decoded as they arrive and not in one long stall. */
export function asObject<Columns extends Record<string, Column>>(columns: Columns) {
  const pairs = Object.entries(columns).map(([key, column]) => sql`'${sql.raw(key)}', ${asRead(column)}`);
  return sql<InferColumnsDataTypes<Columns>>`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Starts a query whose rows are each one such value, as `preparedAtOnce` needs. */
export const selectRows = <Columns extends Record<string, Column>>(db: Database, columns: Columns) =>
  db.select({ row: asObject(columns) });

type RowsQuery = SQLWrapper & PromiseLike<{ row: unknown }[]>;

/** As `prepared`, for several queries in one round trip, which costs more than a small query does. */
export function preparedAtOnce<Values extends unknown[], Queries extends Record<string, RowsQuery>>(
  build: Build<Values, Queries>,
) {
  const read = prepared<Values, unknown[]>((db, ...given) => {
    const queries: Record<string, RowsQuery> = build(db, ...given);
    return db.select(mapValues(queries, (query) => sql`to_json(array${query})`)).from(sql`(select) as once`);
  });
  return async (db: Database, ...values: Values) =>
    (await read(db, ...values))[0] as { [Name in keyof Queries]: Awaited<Queries[Name]>[number]['row'][] };
}
