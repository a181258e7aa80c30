import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { secureSite } from './headers';
import { UNLISTED } from './openapi';
import { notFound } from './refusal';

/** Folders of built files, by the path under which each is served. */
export interface Sites {
  app?: string;
  console?: string;
}

// Vite names the files in this folder after their content.
const NAMED_BY_CONTENT = /^\/\w+\/assets\//;

export function serveSites(app: FastifyInstance, sites: Sites) {
  app.get('/', UNLISTED, (_request, reply) => reply.redirect('/app/'));
  for (const name of ['app', 'console'] as const) {
    const root = sites[name];
    if (!root) continue;
    app.get(`/${name}`, UNLISTED, (_request, reply) => reply.redirect(`/${name}/`));
    app.register(
      async (site) => {
        site.addHook('onSend', async ({ url }, reply) => {
          const isForever = NAMED_BY_CONTENT.test(url) && reply.statusCode < 400;
          reply.header('cache-control', isForever ? 'public, max-age=31536000, immutable' : 'no-cache');
        });
        await secureSite(site, name);
        // The build leaves a brotli and a gzip copy beside each file.
        await site.register(fastifyStatic, { root, cacheControl: false, preCompressed: true });
        // Any path that isn't a file is one of the site's own screens.
        site.setNotFoundHandler(({ method, url }, reply) => {
          if (method !== 'GET' || extname(url.split('?')[0] ?? '')) throw notFound('file');
          return reply.sendFile('index.html');
        });
      },
      { prefix: `/${name}` },
    );
  }
}
