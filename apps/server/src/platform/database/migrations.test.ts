import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, test } from 'vitest';
import { DRIZZLE_OPTIONS } from './store';

const resources = import.meta.glob('../../**/*[tT]ables.ts', { eager: true });
const snapshots = import.meta.glob('../../../migrations/meta/*_snapshot.json', {
  eager: true,
  import: 'default',
});

// Each side is built from nothing: asked for their difference, drizzle-kit may stop to ask about renames.
const statementsOf = async (schema) => (await generateMigration(generateDrizzleJson({}), schema)).sort();

test('the migrations end at the tables as declared (if not: npm run migration -w apps/server)', async () => {
  const declared = { ...Object.values(resources).flatMap(Object.values) };
  const tables = generateDrizzleJson(declared, undefined, undefined, DRIZZLE_OPTIONS.casing);
  const migrated = snapshots[Object.keys(snapshots).sort().at(-1)];
  expect(await statementsOf(migrated)).toEqual(await statementsOf(tables));
});
