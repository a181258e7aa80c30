import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { builtSites } from '@floodlit/dev/environment';
import type { StandIn } from '@floodlit/dev/stand-in';
import { createServer } from '@floodlit/server/server';
import { startLink } from '../../support/link';
import { test as base } from './fixtures';

/** As a build would: every script has a new name, and the page a new revision in the worker's list. */
const renewed = (text: string) =>
  text
    .replace(/-([\w-]{8}\.js)/g, '-next$1')
    .replaceAll('revision:"', 'revision:"next')
    .replace('<html ', '<html data-release="next" ');

/** A second server on the stand-in's data, with a copy of the web build that `publish` replaces. */
async function serveReleases({ store, settings }: StandIn) {
  const app = await mkdtemp(join(tmpdir(), 'floodlit-release-'));
  async function replaceWith(build: string) {
    await rm(app, { recursive: true });
    await cp(build, app, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  }
  await replaceWith(String(builtSites().app));
  const server = await createServer({ store, settings, sites: { app } });
  return {
    url: await server.listen({ host: settings.HOST, port: 0 }),
    replaceWith,
    async publish() {
      for (const name of await readdir(app, { recursive: true })) {
        if (!/\.(js|html)$/.test(name)) continue;
        const text = await readFile(join(app, name), 'utf8');
        await rm(join(app, name));
        await writeFile(join(app, renewed(name)), renewed(text));
      }
    },
    async close() {
      await server.close();
      await rm(app, { recursive: true });
    },
  };
}

/** Its `link` leads to that second server. */
export const test = base.extend<{ releases: Awaited<ReturnType<typeof serveReleases>> }>({
  async releases({ standIn }, use) {
    const releases = await serveReleases(standIn);
    await use(releases);
    await releases.close();
  },
  async link({ releases }, use) {
    const link = await startLink(releases.url);
    await use(link);
    await link.close();
  },
});
