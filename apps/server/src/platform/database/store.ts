import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** A connection pool or a transaction. */
export type Database = PgDatabase<PgQueryResultHKT>;

export interface Store {
  db: Database;
  /** Runs SQL that has no parameters and may be several statements. Gives the last one's rows. */
  runScript(statements: string): Promise<{ rows: unknown[] }>;
  /** Hears NOTIFY on a channel. Notices sent between an `onLost` and its `onResume` are missed. */
  listen(
    channel: string,
    onNotify: (payload: string) => void,
    onResume: () => void,
    onLost: () => void,
  ): Promise<void>;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Runs several reads against one moment of the database. */
export const readTogether = <Result>(db: Database, read: (db: Database) => Promise<Result>) =>
  db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
