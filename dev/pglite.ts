import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { DRIZZLE_OPTIONS, type Store } from '@floodlit/server/platform/database/store';
import { MIGRATIONS_FOLDER } from '@floodlit/server/platform/package';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { fromRoot } from './paths';

const DUMPS = fromRoot('.cache/pglite');
const MIGRATIONS = { migrationsFolder: MIGRATIONS_FOLDER };

/** A dump suits one set of migrations and one version of PGlite, which the lockfile names. */
const dumpName = async () =>
  createHash('sha256')
    .update(JSON.stringify(readMigrationFiles(MIGRATIONS)))
    .update(await readFile(fromRoot('package-lock.json')))
    .digest('hex');

async function saveDump(client: PGlite, name: string) {
  await mkdir(DUMPS, { recursive: true });
  // Several stand-ins may start at once, and none may read half a file.
  const draft = join(DUMPS, `${name}.${randomUUID()}`);
  const dump = await client.dumpDataDir('none');
  await writeFile(draft, Buffer.from(await dump.arrayBuffer()));
  await rename(draft, join(DUMPS, name));
  const outdated = (await readdir(DUMPS)).filter((file) => !file.startsWith(name));
  await Promise.all(outdated.map((file) => rm(join(DUMPS, file), { force: true })));
}

/** Loading a dump is several times quicker than creating and migrating a database. */
async function migratedClient() {
  const name = await dumpName();
  const dump = join(DUMPS, name);
  if (existsSync(dump)) return PGlite.create({ loadDataDir: new Blob([await readFile(dump)]) });
  const client = await PGlite.create();
  await migrate(drizzle(client), MIGRATIONS);
  await saveDump(client, name);
  return client;
}

/** An empty, migrated database in memory. */
export async function openPglite(): Promise<Store> {
  const client = await migratedClient();
  return {
    db: drizzle(client, DRIZZLE_OPTIONS),
    runScript: async (statements) => (await client.exec(statements)).at(-1) ?? { rows: [] },
    async listen(channel, onNotify) {
      await client.listen(channel, onNotify);
    },
    close: () => client.close(),
  };
}
