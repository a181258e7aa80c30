import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { keepListening } from './listener';
import { DRIZZLE_OPTIONS, MIGRATIONS_FOLDER, type Store } from './store';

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

export async function openPostgres(connectionString: string): Promise<Store> {
  const config = { connectionString, connectionTimeoutMillis: 8_000, keepAlive: true };
  await migrateOnce(config);
  const pool = new pg.Pool({ ...config, min: 2 })
    .on('error', leaveToQuery)
    .on('connect', (client) => client.on('error', leaveToQuery));
  const closing = new AbortController();
  return {
    db: drizzle(pool, DRIZZLE_OPTIONS),
    listen: (channel, onNotice, onResume, onLost) =>
      keepListening({ config, channel, onNotice, onResume, onLost, signal: closing.signal }),
    async close() {
      closing.abort();
      await pool.end();
    },
  };
}
