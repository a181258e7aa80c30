import type { Transport } from './request';

const MAX_ANSWERS = 100;

/**
 * A fetch for which an unchanged read costs a 304. The server forbids the device's own HTTP cache, which
 * sign-out couldn't empty, so answers are held here with their ETags.
 */
export function createMemoryCache() {
  let answers = new Map<string, { etag: string; text: string }>();

  const cachingFetch: Transport['fetch'] = async (url, init) => {
    if (init.method !== 'GET') return fetch(url, init);
    // An answer that arrives after `clear` goes into the discarded map.
    const held = answers;
    let answer = held.get(url);
    // Without a cache-control, a browser adds "no-cache", which asks for the whole answer.
    const condition = answer && { 'if-none-match': answer.etag, 'cache-control': 'max-age=0' };
    const response = await fetch(url, { ...init, headers: { ...init.headers, ...condition } });
    if (!answer || response.status !== 304) {
      const etag = response.ok && response.headers.get('etag');
      if (!etag) return response;
      answer = { etag, text: await response.text() };
    }
    held.delete(url);
    held.set(url, answer);
    const [leastRecent = url] = held.keys();
    if (held.size > MAX_ANSWERS) held.delete(leastRecent);
    const { text } = answer;
    return { ok: true, status: 200, json: async (): Promise<unknown> => JSON.parse(text) };
  };

  return { fetch: cachingFetch, clear: () => void (answers = new Map()) };
}
