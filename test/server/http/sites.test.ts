import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { createServer } from '@floodlit/server/server';
import { readSettings } from '@floodlit/server/platform/settings';
import { expect } from 'vitest';
import { test as base } from '../support';
import { ENVIRONMENT } from '../support/environment';

// Each copy says which it is, so a test can tell a stored one from one compressed on the way out.
const FILES = {
  'index.html': 'page',
  'index.html.br': brotliCompressSync('brotli page'),
  'assets/code.js': 'plain',
  'assets/code.js.br': brotliCompressSync('brotli'),
  'assets/code.js.gz': gzipSync('gzip'),
};

const test = base.extend('get', async ({ store }, { onCleanup }) => {
  const folder = await mkdtemp(join(tmpdir(), 'floodlit-site-'));
  await mkdir(join(folder, 'assets'));
  for (const [name, content] of Object.entries(FILES)) await writeFile(join(folder, name), content);
  const settings = readSettings({ ...ENVIRONMENT, LOG_LEVEL: 'error' });
  const app = await createServer({ store, settings, sites: { app: folder, console: folder } });
  onCleanup(() => app.close().then(() => rm(folder, { recursive: true })));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return (path: string, encoding = 'identity') =>
    fetch(url + path, { headers: { 'accept-encoding': encoding } });
});

const policyOf = ({ headers }) =>
  Object.fromEntries(
    headers
      .get('content-security-policy')
      .split(';')
      .map((directive) => directive.trim().split(/ (.*)/, 2)),
  );

test('a built file is sent as the best stored copy that the browser takes', async ({ get }) => {
  const copies = { 'gzip, deflate, br, zstd': 'brotli', 'gzip, deflate': 'gzip', identity: 'plain' };
  for (const [accepted, text] of Object.entries(copies)) {
    const response = await get('/app/assets/code.js', accepted);
    expect(await response.text()).toBe(text);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': expect.stringContaining('immutable'),
      'content-type': expect.stringContaining('javascript'),
      vary: 'accept-encoding',
    });
  }
});

test("a screen's address gives the page, which is never cached unchecked, and a missing file a 404", async ({
  get,
}) => {
  for (const path of ['/app/', '/app/match/1', '/console', '/console/league']) {
    const response = await get(path, 'br');
    expect(await response.text(), path).toBe('brotli page');
    expect(response.headers.get('content-type')).toContain('text/html');
    expect(response.headers.get('cache-control')).toBe('no-cache');
  }
  const missing = await get('/app/assets/gone.js', 'br');
  expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-cache']);
});

test("the app and the console run only the server's own scripts, and show any https picture", async ({
  get,
}) => {
  for (const path of ['/app/', '/app/match/1', '/console/']) {
    const policy = policyOf(await get(path));
    expect(policy).toMatchObject({
      'default-src': "'self'",
      'script-src': "'self'",
      'img-src': expect.stringContaining('http: https:'),
    });
  }
});

test('no answer can be framed or sniffed, and each asks for HTTPS', async ({ get }) => {
  for (const path of ['/health', '/me', '/nowhere', '/app/', '/console/assets/code.js']) {
    const response = await get(path);
    expect(policyOf(response), path).toMatchObject({ 'frame-ancestors': "'none'" });
    expect(Object.fromEntries(response.headers), path).toMatchObject({
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  }
});
