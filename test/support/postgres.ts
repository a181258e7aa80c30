import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { execa, execaSync } from 'execa';
import getPort from 'get-port';
import pRetry from 'p-retry';
import pg from 'pg';

/** The folder of this machine's PostgreSQL programs, if it has them. Debian keeps them off the PATH. */
export function findPostgres() {
  const { stdout: configured } = execaSync('pg_config', ['--bindir'], { reject: false });
  return [configured, ...(process.env.PATH ?? '').split(delimiter)].find(
    (folder) => folder && ['initdb', 'postgres'].every((program) => existsSync(join(folder, program))),
  );
}

/** Runs one statement on a connection of its own. */
export async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

const databaseName = (url: string) => new URL(url).pathname.slice(1);

/** Gives the URL of a new database: an empty one, or a copy of one that nobody is connected to. */
export async function createDatabase(clusterUrl: string, copyOf?: string) {
  const name = `floodlit_${randomUUID().replaceAll('-', '')}`;
  await runSql(clusterUrl, `create database ${name} template ${copyOf ? databaseName(copyOf) : 'template0'}`);
  return new URL(`/${name}`, clusterUrl).href;
}

/** Dumps a database, and gives a function that drops it, with its connections, and restores the dump. */
export async function backUp(url: string) {
  const dump = await dumpOf(url);
  return async () => {
    const clusterUrl = new URL('/postgres', url).href;
    const restored = await createDatabase(clusterUrl);
    await execa(program('psql'), ['--no-psqlrc', '--set=ON_ERROR_STOP=1', restored], { input: dump });
    await runSql(clusterUrl, `drop database ${databaseName(url)} with (force)`);
    await runSql(clusterUrl, `alter database ${databaseName(restored)} rename to ${databaseName(url)}`);
  };
}

const program = (name: string) => join(findPostgres() ?? '', name);

export const dumpOf = async (url: string) => (await execa(program('pg_dump'), [url])).stdout;

/** PostgreSQL and PgBouncer refuse to run as root. */
export async function unprivilegedOwnerOf(folder: string) {
  if (process.getuid?.() !== 0) return {};
  const idOfNobody = async (flag: string) => Number((await execa('id', [flag, 'nobody'])).stdout);
  const owner = { uid: await idOfNobody('-u'), gid: await idOfNobody('-g') };
  await chown(folder, owner.uid, owner.gid);
  return owner;
}

/** Settings for a cluster that is never crashed, and whose tables are emptied every second. */
export const QUICK_CLUSTER = { fsync: 'off', full_page_writes: 'off', autovacuum: 'off', jit: 'off' };

/**
 * Starts a throwaway cluster on a free loopback port. `settings` are PostgreSQL's own, such as
 * `{ fsync: 'off' }`. `halt` and `resume` keep the data and the port; `stop` deletes everything.
 */
export async function startPostgres(settings: Record<string, string> = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL 15 or later is not installed: no initdb was found.');
  const folder = await mkdtemp(join(tmpdir(), 'floodlit-postgres-'));
  const run = execa({ cwd: folder, killSignal: 'SIGINT', ...(await unprivilegedOwnerOf(folder)) });
  const password = randomUUID();
  await writeFile(join(folder, 'password'), password);
  await run`${join(programs, 'initdb')} --pgdata=data --username=floodlit --auth=password --pwfile=password
    --encoding=UTF8 --no-locale --no-sync`;

  const port = await getPort({ host: '127.0.0.1' });
  const url = `postgres://floodlit:${password}@127.0.0.1:${port}/postgres`;
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);

  const launch = async () => {
    const server = run(join(programs, 'postgres'), ['-D', 'data', ...options], { reject: false });
    try {
      await pRetry(() => runSql(url, 'select 1'), {
        retries: 1200,
        minTimeout: 25,
        factor: 1,
        shouldRetry: () => server.exitCode === null,
      });
    } catch (cause) {
      server.kill();
      throw new Error(`PostgreSQL did not start:\n${(await server).stderr}`, { cause });
    }
    return async (signal: NodeJS.Signals) => {
      server.kill(signal);
      await server;
    };
  };
  let signalAndWait = await launch();

  return {
    url,
    /** A `crash` skips the checkpoint, so that the next start recovers from the write-ahead log. */
    halt: (how: 'clean' | 'crash' = 'clean') => signalAndWait(how === 'crash' ? 'SIGQUIT' : 'SIGINT'),
    async resume() {
      signalAndWait = await launch();
    },
    async stop() {
      await signalAndWait('SIGQUIT');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
