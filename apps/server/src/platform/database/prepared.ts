import { sql, type Placeholder } from 'drizzle-orm';
import type { Database } from './store';

/** Stands for a value that a prepared query is given each time it runs. */
export type Given<Value> = Placeholder<string, Value>;

export type Build<Values extends unknown[], Query> = (
  db: Database,
  ...values: { [Index in keyof Values]: Given<Values[Index]> }
) => Query;

interface Statement<Rows> {
  execute(values: Record<string, unknown>): Promise<Rows>;
}

let count = 0;

/**
 * For a small query that match night makes again and again. Each PostgreSQL connection builds and parses it once,
 * and may reuse its plan. Those steps take several times as long as running it.
 */
export function prepared<Values extends unknown[], Rows>(
  build: Build<Values, { prepare(name: string): Statement<Rows> }>,
) {
  const name = `floodlit_${++count}`;
  const bySession = new WeakMap<object, Statement<Rows>>();

  function prepare(db: Database, values: Values) {
    const given = values.map((_, index) => sql.placeholder(String(index)));
    const statement = build(...([db, ...given] as Parameters<typeof build>)).prepare(name);
    bySession.set(db._.session, statement);
    return statement;
  }
  return (db: Database, ...values: Values) =>
    (bySession.get(db._.session) ?? prepare(db, values)).execute(Object.fromEntries(values.entries()));
}
