import { sql, type Column, type SQL } from 'drizzle-orm';

/** By id, a value that changes whenever the record does. Null means that the record must always be read. */
type Versions = [id: string, version: string | null][];

/** Selects them as one value, since thousands of rows take several times as long to arrive. */
export const versionsBy = (id: Column, version: SQL) => ({
  versions: sql<Versions | null>`json_agg(json_build_array(${id}, ${version}) order by ${id})`,
});

/** A copy of many records in memory, brought up to date by reading only those whose version has changed. */
export function versionedCopy<Row extends { id: string }>() {
  let latest = new Map<string, { version: string | null; row: Row | undefined }>();

  return async ([selected]: { versions: Versions | null }[], read: (ids: string[]) => Promise<Row[]>) => {
    // Another call may replace `latest` while this one waits.
    const held = latest;
    const versions = selected?.versions ?? [];
    const changedIds = versions
      .filter(([id, version]) => version === null || held.get(id)?.version !== version)
      .map(([id]) => id);
    const changed = new Map(
      (changedIds.length > 0 ? await read(changedIds) : []).map((row) => [row.id, row]),
    );
    latest = new Map(
      versions.map(([id, version]) => [id, { version, row: changed.get(id) ?? held.get(id)?.row }]),
    );
    return [...latest.values()].map(({ row }) => row).filter((row) => row !== undefined);
  };
}
