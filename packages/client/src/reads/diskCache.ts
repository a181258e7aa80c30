import { z } from 'zod';
import { parseJson } from '../http';
import { createAlarm } from '../live/alarm';
import { logFailure } from '../log';

/** Android reads no row over 2 MiB and stores 6 MB in all; Safari stores 2.5 million characters. */
const MAX_ROW_BYTES = 2_000_000;
const BUDGET_BYTES = 2_300_000;

/** Keeps the disk out of the way of a goal's or a launch's painting, and writes a row once for several changes. */
const GATHER_MS = 5_000;

const NAMES_AN_ID = /[\da-f]{8}-[\da-f]{4}-/;

export const MATCH_PREFIX = 'match:';

const Row = z.object({ savedAt: z.number(), bytes: z.number(), data: z.unknown() });
type Row = z.infer<typeof Row>;

/** As much of AsyncStorage as the cache uses. */
interface CacheStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(rows: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

interface CacheOptions {
  namespace?: string;
  /** Whether a saved row may wait for others. Whoever says so calls `flush` before the app can be killed. */
  mayWait?: () => boolean;
}

/**
 * One account's data, a row for each read or match, so that a goal rewrites only its own match.
 * Rows never expire. An older release may have written them, so whoever reads one validates it.
 */
export function createDiskCache(
  storage: CacheStorage,
  { namespace = 'floodlit.cache:', mayWait }: CacheOptions = {},
) {
  /** Least recently saved first. */
  let rows = new Map<string, Row>();
  let owner: { prefix: string } | undefined;
  /** The keys that differ between the memory and the disk. */
  const unwritten = new Set<string>();
  const gathering = createAlarm(flush);

  /** Also measures the row, and drops one that is too large. */
  function textOf(key: string) {
    const row = rows.get(key);
    if (!row) return '';
    const json = JSON.stringify(row.data);
    row.bytes = new TextEncoder().encode(json).length;
    if (row.bytes > MAX_ROW_BYTES) rows.delete(key);
    return `{"savedAt":${row.savedAt},"bytes":${row.bytes},"data":${json}}`;
  }

  // A full or broken disk costs the offline copy, never what is on screen.
  function flush() {
    gathering.cancel();
    if (!owner) return;
    const { prefix } = owner;
    const texts = [...unwritten].map((key) => [key, textOf(key)] as const);
    const removed = [...unwritten, ...evictOverBudget()]
      .filter((key) => !rows.has(key))
      .map((key) => prefix + key);
    const written = texts
      .filter(([key]) => rows.has(key))
      .map(([key, text]): [string, string] => [prefix + key, text]);
    unwritten.clear();
    if (removed.length > 0) storage.multiRemove(removed).catch(logFailure('Removing cached rows'));
    if (written.length > 0) storage.multiSet(written).catch(logFailure('Saving cached rows'));
  }

  /** Single players and matches go first, so that no amount of browsing costs Home, the table or the Pass. */
  function evictOverBudget() {
    if ([...rows.values()].reduce((sum, { bytes }) => sum + bytes, 0) <= BUDGET_BYTES) return [];
    let total = 0;
    const newestFirst = [...rows].reverse();
    const lists = newestFirst.filter(([key]) => !NAMES_AN_ID.test(key));
    const records = newestFirst.filter(([key]) => NAMES_AN_ID.test(key));
    const evicted = [...lists, ...records].flatMap(([key, { bytes }]) =>
      (total += bytes) > BUDGET_BYTES ? [key] : [],
    );
    for (const key of evicted) rows.delete(key);
    return evicted;
  }

  /** Deletes every cache but the owner's, and gives the keys of that one. */
  async function eraseOthers() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(namespace));
    const isOwn = (key: string) => owner !== undefined && key.startsWith(owner.prefix);
    const others = keys.filter((key) => !isOwn(key));
    if (others.length > 0) await storage.multiRemove(others);
    return keys.filter(isOwn);
  }

  async function load(prefix: string) {
    const texts = await storage.multiGet(await eraseOthers());
    return texts
      .flatMap(([key, text]): [string, Row][] => {
        const row = parseJson(Row, text);
        return row ? [[key.slice(prefix.length), row]] : [];
      })
      .sort(([, a], [, b]) => a.savedAt - b.savedAt);
  }

  return {
    get: (key: string) => rows.get(key)?.data,

    savedAt: (key: string) => rows.get(key)?.savedAt,

    keys: () => [...rows.keys()],

    all: () => [...rows.values()].map(({ data }) => data),

    /** Saves each key's data, or deletes the row where that is undefined. A deletion never waits. */
    save(entries: Record<string, unknown>) {
      let isUrgent = !mayWait?.();
      for (const [key, data] of Object.entries(entries)) {
        const wasHeld = rows.delete(key);
        if (data === undefined) isUrgent ||= wasHeld;
        else rows.set(key, { savedAt: Date.now(), bytes: 0, data });
        unwritten.add(key);
      }
      if (isUrgent) flush();
      else gathering.set(GATHER_MS);
    },

    flush,

    async open(memberId: string) {
      const opening = (owner = { prefix: `${namespace}${memberId}:` });
      flush();
      const stored = (await load(opening.prefix).catch(logFailure('Loading the cache'))) ?? [];
      if (owner === opening) rows = new Map([...stored.filter(([key]) => !rows.has(key)), ...rows]);
    },

    async erase() {
      owner = undefined;
      rows.clear();
      unwritten.clear();
      await eraseOthers().catch(logFailure('Erasing the cache'));
    },
  };
}

export type DiskCache = ReturnType<typeof createDiskCache>;
