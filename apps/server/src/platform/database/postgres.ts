import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../package';
import { keepListening } from './listener';
import { DRIZZLE_OPTIONS, type Store } from './store';

const POOL_LIMITS = {
  min: 2,
  // No client waits longer, and a silently dead connection must not keep its place in the pool.
  query_timeout: 10_000,
  // Frees the rows that an instance had locked when it froze or was cut off.
  idle_in_transaction_session_timeout: 5_000,
};

// A broken connection also fails its query, which is where it is reported. Unheard, it would end the process.
const leaveToQuery = () => {};

async function migrateOnce(config: pg.ClientConfig) {
  const client = new pg.Client(config).on('error', leaveToQuery);
  await client.connect();
  try {
    // Instances that start together take turns.
    await client.query("select pg_advisory_lock(hashtext('floodlit migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
}

/** Drizzle's own pooled transaction never returns a connection whose BEGIN fails, so restarts would drain the pool. */
function databaseOn(pool: pg.Pool) {
  const db = drizzle(pool, DRIZZLE_OPTIONS);
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    let isSuspect = false;
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(work, config);
    } catch (error) {
      // After a query times out, the connection may still be inside its transaction.
      isSuspect = error instanceof DrizzleQueryError;
      throw error;
    } finally {
      client.release(isSuspect);
    }
  };
  return db;
}

export async function openPostgres(connectionString: string): Promise<Store> {
  const config = { connectionString, connectionTimeoutMillis: 8_000, keepAlive: true };
  await migrateOnce(config);
  const pool = new pg.Pool({ ...config, ...POOL_LIMITS })
    .on('error', leaveToQuery)
    .on('connect', (client) => client.on('error', leaveToQuery));
  const closing = new AbortController();
  return {
    db: databaseOn(pool),
    listen: (channel, onNotice, onResume, onLost) =>
      keepListening({ config, channel, onNotice, onResume, onLost, signal: closing.signal }),
    async close() {
      closing.abort();
      await pool.end();
    },
  };
}
