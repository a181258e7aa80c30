import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect } from 'vitest';
import { test } from './fixtures';

const snapshots = import.meta.glob('../../../apps/server/migrations/meta/*_snapshot.json', {
  eager: true,
  import: 'default',
});

const SCHEMA = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default, identity_generation)
    from information_schema.columns where table_schema = 'public'
  union select concat_ws(' ', conname, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace and contype <> 'n'
  union select indexdef from pg_indexes where schemaname = 'public'
  order by 1`;

async function contentsOf({ run }) {
  const tables = await run(
    `select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'drizzle')`,
  );
  const rows = tables.map(({ name }) => `select '${name} ' || r::text from ${name} r`);
  return [await run(SCHEMA), await run(`${rows.join(' union all ')} order by 1`)];
}

test('a migration that fails near its end changes nothing, and can be run again', async ({ database }) => {
  await database.run('create view in_the_way as select * from starting_prices');
  const before = await contentsOf(database);
  await expect(database.upgrade()).rejects.toThrow('DROP TABLE');
  expect(await contentsOf(database)).toEqual(before);

  await database.run('drop view in_the_way');
  await database.upgrade();
  expect(await database.run('select name from seasons order by sequence')).toEqual([
    { name: 'Winter 25' },
    { name: 'Spring 26' },
  ]);
});

test('the migrations, as written, build the tables of the last snapshot', async ({ database }) => {
  await database.upgrade();
  const upgraded = await database.run(SCHEMA);
  const snapshot = snapshots[Object.keys(snapshots).sort().at(-1)];
  const statements = await generateMigration(generateDrizzleJson({}), snapshot);
  await database.run(`drop schema public cascade; create schema public; ${statements.join('\n')}`);
  expect(upgraded).toEqual(await database.run(SCHEMA));
});
