import { openPglite } from '@floodlit/dev/pglite';
import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { memoize, once, range } from 'es-toolkit';
import { inject } from 'vitest';
import { createDatabase } from '../../support/postgres';
import { reusable } from '../../support/store';

export const IS_PGLITE = inject('engine') === 'pglite';

/** One seed, or as many as an environment variable asks for. The two engines get different seeds. */
export const seedsFor = (variable: string) =>
  range(Number(process.env[variable] ?? 1)).map((index) => 2 * index + Number(IS_PGLITE));

const templateIn = memoize(async (clusterUrl: string) => {
  const url = await createDatabase(clusterUrl);
  await (await openPostgres(url)).close();
  return url;
});

/** Gives the URL of a new PostgreSQL database with every table and no row. */
export const migratedDatabase = async (clusterUrl = inject('clusterUrl')) =>
  createDatabase(clusterUrl, await templateIn(clusterUrl));

/** This worker's database. As a worker's fixture, it would be opened again for each `test.extend`. */
export const workerStore = once(async () =>
  reusable(await (IS_PGLITE ? openPglite() : openPostgres(await migratedDatabase()))),
);
