import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fromRoot } from '@floodlit/dev/paths';
import { MANIFEST } from '@floodlit/server/platform/package';
import { SETTING_NAMES } from '@floodlit/server/platform/settings';
import { expect } from '@playwright/test';
import { runSql } from '../support/postgres';
import { test } from './fixtures';

test('the installed command gives its version and help, and names each missing setting', async ({
  installed: { floodlit },
}) => {
  expect(await floodlit('--version')).toMatchObject({ exitCode: 0, all: MANIFEST.version });
  expect((await floodlit('--help')).stdout).toMatch(/serve .*admin \[options\] <email>/s);

  const { exitCode, stderr } = await floodlit('serve');
  expect(exitCode).toBe(1);
  expect(stderr.match(/^\w+(?= is missing)/gm)).toEqual([
    'DATABASE_URL',
    'TOKEN_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'TIME_ZONE',
  ]);
});

test("it installs only what can't be bundled, and its manual lists every setting", async ({
  installed: { root },
}) => {
  const { dependencies } = JSON.parse(await readFile(fromRoot('apps/server/package.json'), 'utf8'));
  const installed = Object.keys(dependencies).filter((name) => existsSync(join(root, 'node_modules', name)));
  expect(installed).toEqual(['@node-rs/argon2', 'piscina', 'sharp']);
  const manual = await readFile(join(root, 'docs/running-a-league.md'), 'utf8');
  expect(manual.match(/(?<=^\| `)[A-Z_]+/gm)).toEqual(SETTING_NAMES);
});

test('the app and the console are sent compressed', async ({ host }) => {
  await host.start();
  for (const site of ['/app/', '/console/']) {
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(host.url + site)).text());
    for (const encoding of ['br', 'gzip']) {
      const response = await fetch(host.url + script, { headers: { 'accept-encoding': encoding } });
      expect(response.headers.get('content-encoding')).toBe(encoding);
      expect((await response.text()).length).toBeGreaterThan(Number(response.headers.get('content-length')));
    }
  }
});

test('a restore drops the tables of a later version, and changes nothing if the dump is cut short', async ({
  installed: { folder, followManual },
  host,
}) => {
  await host.command('admin', 'secretary@league.test');
  const backedUp = await host.everyRow();
  // The second round dumps a database that was itself restored.
  for (const table of ['added_later', 'added_later_still']) {
    await followManual('Back up');
    await runSql(host.settings.DATABASE_URL, `create table ${table} (id uuid references members)`);
    await followManual('Restore');
    expect(await host.everyRow()).toEqual(backedUp);
  }

  const dump = join(folder, 'floodlit.dump');
  await writeFile(dump, (await readFile(dump)).subarray(0, -100));
  await expect(followManual('Restore')).rejects.toThrow('pg_restore: error');
  expect(await host.everyRow()).toEqual(backedUp);
});
