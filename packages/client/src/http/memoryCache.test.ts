import { afterEach, expect, test, vi } from 'vitest';
import { createMemoryCache } from './memoryCache';

afterEach(() => vi.unstubAllGlobals());

function start() {
  const server = { version: 'a', downloads: 0, refusal: 0 };
  vi.stubGlobal('fetch', async (url, { headers }) => {
    if (server.refusal) return Response.json('refused', { status: server.refusal });
    if (headers['if-none-match'] === server.version) return new Response(null, { status: 304 });
    server.downloads++;
    return Response.json(url + server.version, { headers: { etag: server.version } });
  });
  const cache = createMemoryCache();
  const read = async (url = '/') => (await cache.fetch(url, { method: 'GET' })).json();
  return { server, cache, read };
}

test('only a changed answer is downloaded again, and a refusal beats the held one', async () => {
  const { server, read } = start();
  expect([await read(), await read(), server.downloads]).toEqual(['/a', '/a', 1]);
  server.version = 'b';
  expect([await read(), await read(), server.downloads]).toEqual(['/b', '/b', 2]);
  server.refusal = 403;
  expect(await read()).toBe('refused');
});

test('clearing forgets every answer, even one on its way', async () => {
  const { server, cache, read } = start();
  await read('/early');
  const late = read('/late');
  cache.clear();
  await late;
  await Promise.all([read('/early'), read('/late')]);
  expect(server.downloads).toBe(4);
});

test('past 100 answers, the least recently read goes', async () => {
  const { server, read } = start();
  for (let page = 0; page < 100; page++) await read(`/${page}`);
  for (const url of ['/0', '/100', '/0']) await read(url);
  expect(server.downloads).toBe(101);
  await read('/1');
  expect(server.downloads).toBe(102);
});
