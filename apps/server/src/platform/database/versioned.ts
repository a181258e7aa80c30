import { sql, type Column, type SQL } from 'drizzle-orm';

/** By id, a value that changes whenever the record does. Null means that the record must always be read. */
type Versions = [id: string, version: string | null][];

export type Versioned<Row> = Row & { readAtVersion: string | null };

/** Selects them as one value, since thousands of rows take several times as long to arrive. */
export const versionsBy = (id: Column, version: SQL) => ({
  versions: sql<Versions | null>`json_agg(json_build_array(${id}, ${version}) order by ${id})`,
});

/** Brings many records up to date by reading only those that have changed. The others stay the same objects. */
export async function readChanged<Row extends { id: string }>(
  outdated: readonly Versioned<Row>[],
  [selected]: { versions: Versions | null }[],
  read: (ids: string[]) => Promise<Row[]>,
): Promise<Versioned<Row>[]> {
  const versions = new Map(selected?.versions);
  const rows = new Map<string, Versioned<Row>>();
  for (const row of outdated) {
    if (row.readAtVersion !== null && row.readAtVersion === versions.get(row.id)) rows.set(row.id, row);
  }
  const ids = [...versions.keys()];
  const changedIds = ids.filter((id) => !rows.has(id));
  for (const row of changedIds.length > 0 ? await read(changedIds) : []) {
    rows.set(row.id, { readAtVersion: versions.get(row.id) ?? null, ...row });
  }
  return ids.map((id) => rows.get(id)).filter((row) => row !== undefined);
}
