import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startMailCatcher } from '@floodlit/dev/mail-catcher';
import { fromRoot } from '@floodlit/dev/paths';
import { MANIFEST } from '@floodlit/server/platform/package';
import { test as base, expect } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import { runSql, startPostgres } from '../support/postgres';
import { SHIFTED_CLOCK } from '../support/time';

/** Installs the file that `npm pack` left, outside the checkout. */
async function installPackage() {
  const folder = await mkdtemp(join(tmpdir(), 'floodlit-installed-'));
  const file = fromRoot(`floodlit-${MANIFEST.version}.tgz`);
  await execa({ cwd: folder })`npm install --global --prefix ${folder} --prefer-offline --no-audit ${file}`;
  const run = execa({
    cwd: folder,
    env: { ...SHIFTED_CLOCK, PATH: process.env.PATH },
    extendEnv: false,
    all: true,
  });
  const root = join(folder, 'lib/node_modules/floodlit');
  return {
    folder,
    root,
    floodlit: (...args: string[]) => run(join(folder, 'bin/floodlit'), args, { reject: false }),
    /** Runs the first commands under a heading of the package's manual, after reading the settings. */
    async followManual(heading: string) {
      const manual = await readFile(join(root, 'docs/running-a-league.md'), 'utf8');
      const [, commands] = /```sh\n(.*?)```/s.exec(manual.split(`\n## ${heading}\n`)[1]);
      await run('sh', ['-c', `. ./floodlit.env\n${commands}`]);
    },
  };
}

/** An empty database whose owner has no other rights, a mail server, and a settings file that names them. */
async function prepareHost({ folder, floodlit }: Installed) {
  const [cluster, mail, port] = await Promise.all([startPostgres(), startMailCatcher(), getPort()]);
  const password = randomBytes(12).toString('hex');
  await runSql(cluster.url, `create role league login password '${password}'`);
  await runSql(cluster.url, 'create database league owner league');
  const settings = {
    DATABASE_URL: `postgres://league:${password}@${new URL(cluster.url).host}/league`,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mail.url,
    MAIL_FROM: 'Our League <league@league.test>',
    TIME_ZONE: 'UTC',
    PORT: port,
  };
  const lines = Object.entries(settings).map(([name, value]) => `${name}='${value}'\n`);
  await writeFile(join(folder, 'floodlit.env'), lines);

  const url = `http://127.0.0.1:${port}`;
  const command = (...args: string[]) => floodlit(...args, '--settings', 'floodlit.env');
  let server: ReturnType<typeof command> | undefined;
  function stop() {
    server?.kill();
    return server;
  }
  return {
    ...{ url, settings, mail, command, stop },
    async start() {
      server = command('serve');
      const isReady = async () => expect((await fetch(`${url}/health`)).status).toBe(200);
      const ended = await Promise.race([expect(isReady).toPass({ intervals: [100] }), server]);
      if (ended) throw new Error(`The server stopped:\n${ended.all}`);
    },
    /** Each table's rows, as text. */
    async everyRow() {
      const select = async (query: string) =>
        (await runSql(settings.DATABASE_URL, query)).rows.map(({ text }) => text);
      const tables = await select(
        "select format('%I.%I', schemaname, tablename) as text from pg_tables where tableowner = user",
      );
      const rowsOf = (table: string) => select(`select whole::text as text from ${table} whole order by 1`);
      return Object.fromEntries(await Promise.all(tables.map(async (table) => [table, await rowsOf(table)])));
    },
    async close() {
      await stop();
      await Promise.all([mail.close(), cluster.stop()]);
    },
  };
}

type Installed = Awaited<ReturnType<typeof installPackage>>;

export const test = base.extend<{ host: Awaited<ReturnType<typeof prepareHost>> }, { installed: Installed }>({
  installed: [
    async ({}, use) => {
      const installed = await installPackage();
      await use(installed);
      await rm(installed.folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  async host({ installed }, use) {
    const host = await prepareHost(installed);
    await use(host);
    await host.close();
  },
});
