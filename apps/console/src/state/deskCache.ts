import { createDiskCache, MATCH_PREFIX } from '@floodlit/client/reads';
import { accountRoutes } from '@floodlit/league/accounts';

/** A match has two rows, so this holds a few nights, and leaves the browser's storage free for unsent entries. */
const MAX_MATCH_ROWS = 64;

const cache = createDiskCache(
  {
    getAllKeys: async () => Object.keys(localStorage),
    multiGet: async (keys) => keys.map((key) => [key, localStorage.getItem(key)] as const),
    multiSet: async (rows) => rows.forEach(([key, text]) => localStorage.setItem(key, text)),
    multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(key)),
  },
  { namespace: 'console.floodlit.cache:' },
);

const isMatchRow = (key: string) => key.startsWith(MATCH_PREFIX) || key.startsWith('/admin/matches/');

const forget = (keys: string[]) => cache.save(Object.fromEntries(keys.map((key) => [key, undefined])));

/** What the desk needs to open with no signal. It lasts as long as the session. */
export const deskCache = {
  ...cache,
  open: () => cache.open('desk'),
  save(rows: Record<string, unknown>) {
    const { path, answer } = accountRoutes.me;
    const me = answer.safeParse(rows[path]).data;
    // Someone who has lost approval keeps nothing of the league.
    if (me && !me.league) forget(cache.keys());
    cache.save(me ? { ...rows, [path]: { ...me, member: { ...me.member, email: '' } } } : rows);
    forget(cache.keys().filter(isMatchRow).slice(0, -MAX_MATCH_ROWS));
  },
};
