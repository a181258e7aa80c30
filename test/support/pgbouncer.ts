import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import pRetry from 'p-retry';
import { runSql, unprivilegedOwnerOf } from './postgres';

/** Debian keeps it off an ordinary user's PATH. */
export const findPgBouncer = () =>
  ['/usr/sbin', ...(process.env.PATH ?? '').split(delimiter)]
    .map((folder) => join(folder, 'pgbouncer'))
    .find(existsSync);

/** Puts PgBouncer, in session mode and otherwise as it comes, in front of a database. */
export async function startPgBouncer(databaseUrl: string) {
  const program = findPgBouncer();
  if (!program) throw new Error('PgBouncer is not installed.');
  const database = new URL(databaseUrl);
  const port = await getPort({ host: '127.0.0.1' });
  const folder = await mkdtemp(join(tmpdir(), 'floodlit-pgbouncer-'));
  const settings = [
    '[databases]',
    `* = host=${database.hostname} port=${database.port}`,
    '[pgbouncer]',
    'pool_mode = session',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_file = users.txt',
  ];
  await writeFile(join(folder, 'pgbouncer.ini'), settings.join('\n'));
  await writeFile(join(folder, 'users.txt'), `"${database.username}" "${database.password}"\n`);
  const owner = await unprivilegedOwnerOf(folder);
  const pooler = execa(program, ['pgbouncer.ini'], { cwd: folder, reject: false, ...owner });

  const url = Object.assign(new URL(databaseUrl), { port }).href;
  await pRetry(() => runSql(url, 'select 1'), { retries: 400, minTimeout: 25, factor: 1 });
  return {
    url,
    async stop() {
      pooler.kill('SIGKILL');
      await pooler;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
