import { readFileSync } from 'node:fs';
import { openPglite } from '@floodlit/dev/pglite';
import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { MIGRATIONS_FOLDER } from '@floodlit/server/platform/package';
import { readSettings } from '@floodlit/server/platform/settings';
import { createServer } from '@floodlit/server/server';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { invert, once } from 'es-toolkit';
import { test as base, inject, vi } from 'vitest';
import { createDatabase, runSql } from '../../support/postgres';
import { reusable } from '../../support/store';
import { callerAt } from '../support/caller';
import { IS_PGLITE } from '../support/engine';
import { ENVIRONMENT } from '../support/environment';

const recorded = (file: string) => readFileSync(new URL(`0.1.0/${file}`, import.meta.url), 'utf8').trim();

const { now, env, sessions, ids } = JSON.parse(recorded('league.json'));
export { sessions };

/** What 0.1.0 answered: `{ path, as, answer }`, with `<Name>` in place of each known id. */
export const answersIn = (file: string) =>
  recorded(file)
    .split('\n')
    .map((line) => JSON.parse(line));

const names = invert(ids);
const withIds = (text?: string) => text?.replace(/<([\w-]+)>/g, (_, name) => ids[name]);
const withNames = (text: string) =>
  text.replace(/[\da-f-]{36}/g, (id) => (names[id] ? `<${names[id]}>` : id));

const openOwnPglite = once(async () => reusable(await openPglite()));

async function onPglite() {
  const store = await openOwnPglite();
  await store.runScript('drop schema if exists drizzle, pgboss, public cascade; create schema public');
  return {
    run: async (statements: string) => (await store.runScript(statements)).rows,
    async upgrade() {
      await migrate(store.db, { migrationsFolder: MIGRATIONS_FOLDER });
      return store;
    },
    close: store.reset,
  };
}

async function onPostgres() {
  const url = await createDatabase(inject('clusterUrl'));
  let store;
  return {
    run: async (statements: string) => (await runSql(url, statements)).rows,
    upgrade: async () => (store = await openPostgres(url)),
    close: async () => store?.close(),
  };
}

/** Calls with the caller's token from 0.1.0. A refusal gives its status and code. */
const askingAt =
  (url: string) => async (caller: string | null, method: string, path: string, input?: object) => {
    const { status, body } = await callerAt(url, sessions[caller]?.accessToken).send(
      { method, path: withIds(path) },
      { body: withIds(JSON.stringify(input)) },
    );
    return status === 200 ? JSON.parse(withNames(JSON.stringify(body))) : `${status} ${body.code}`;
  };

/** Each test gets the database as 0.1.0 left it, with this process's clock stopped at that moment. */
export const test = base
  .extend('database', async ({}, { onCleanup }) => {
    // Before PGlite starts, whose timers overflow if the clock goes back.
    vi.setSystemTime(now);
    const database = await (IS_PGLITE ? onPglite() : onPostgres());
    onCleanup(() => database.close().finally(() => vi.useRealTimers()));
    await database.run(`${recorded('dump.sql')} reset all`);
    return database;
  })
  .extend('upgradeAndServe', ({ database }, { onCleanup }) => {
    let app;
    onCleanup(() => app?.close());
    return async () => {
      const settings = readSettings({ ...ENVIRONMENT, ...env, LOG_LEVEL: 'error' });
      app = await createServer({ store: await database.upgrade(), settings });
      return askingAt(await app.listen({ host: '127.0.0.1', port: 0 }));
    };
  })
  .skipIf(!inject('engine'));
