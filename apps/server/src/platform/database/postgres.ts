import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../package';
import { keepListening } from './listener';
import { DRIZZLE_OPTIONS, type Store } from './store';

// A broken connection also fails its query, which is where it is reported. With no listener, the process would end.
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

function openPool(config: pg.PoolConfig) {
  const readOnly = new WeakSet<pg.ClientBase>();

  async function prepare(client: pg.ClientBase) {
    client.on('error', leaveToQuery);
    // The timeout frees the rows that an instance had locked when it froze or was cut off.
    // PgBouncer refuses it as a startup parameter.
    const { rows } = await client.query<{ read_only: string }>(
      `select set_config('idle_in_transaction_session_timeout', '5s', false),
        current_setting('transaction_read_only') as read_only`,
    );
    if (rows[0]?.read_only === 'on') readOnly.add(client);
  }

  const pool = new pg.Pool({
    ...config,
    // No client waits longer, and a silently dead connection must not keep its place in the pool.
    query_timeout: 10_000,
    // The pool awaits it, though its types don't say so.
    onConnect: prepare,
  });
  // A connection that began read-only may stay so after the database is mended, so it is used only once.
  pool.on('release', (_error, client) => {
    if (client instanceof pg.Client && readOnly.has(client)) void client.end();
  });
  return pool.on('error', leaveToQuery);
}

const hasRoom = ({ options, totalCount, idleCount, waitingCount }: pg.Pool) =>
  totalCount - idleCount + waitingCount < options.max;

const TOO_MANY_CONNECTIONS = '53300';

/** A write doesn't queue behind a crowd's reads, unless other writes hold the connections that are kept for them. */
function connectToWrite(pool: pg.Pool, keptForWrites: pg.Pool) {
  if (!hasRoom(keptForWrites)) return pool.connect();
  return keptForWrites.connect().catch((error: pg.DatabaseError) => {
    if (error.code !== TOO_MANY_CONNECTIONS) throw error;
    return pool.connect();
  });
}

/** Drizzle's own pooled transaction never returns a connection whose BEGIN fails, so restarts would drain the pool. */
function databaseOn(pool: pg.Pool, keptForWrites: pg.Pool) {
  const db = drizzle(pool, DRIZZLE_OPTIONS);
  // Each Drizzle instance works out every column's name again, so a connection keeps its own.
  const instances = new WeakMap<pg.PoolClient, NodePgDatabase>();
  db.transaction = async (work, config) => {
    const connecting =
      config?.accessMode === 'read only' ? pool.connect() : connectToWrite(pool, keptForWrites);
    const client = await connecting.catch((cause: Error) => {
      throw new DrizzleQueryError('begin', [], cause);
    });
    const own = instances.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    instances.set(client, own);
    let isSuspect = false;
    try {
      return await own.transaction(work, config);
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
  const config = {
    connectionString,
    connectionTimeoutMillis: 8_000,
    // A firewall drops a connection that is silent for minutes, and the system's own first probe takes two hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
  await migrateOnce(config);
  const pool = openPool({ ...config, min: 2, max: 8 });
  const keptForWrites = openPool({ ...config, min: 1, max: 2 });
  const closing = new AbortController();
  return {
    db: databaseOn(pool, keptForWrites),
    runScript: async (statements) => [await pool.query(statements)].flat().at(-1) ?? { rows: [] },
    listen: (channel, onNotify, onResume, onLost) =>
      keepListening({ config, channel, onNotify, onResume, onLost, signal: closing.signal }),
    async close() {
      closing.abort();
      await Promise.all([pool.end(), keptForWrites.end()]);
    },
  };
}
