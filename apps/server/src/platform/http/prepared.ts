import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import etag from 'etag';
import type { FastifyReply, FastifyRequest } from 'fastify';
import fresh from 'fresh';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';

const compress = promisify(gzip);

/** Serialises, compresses and tags an answer once, for all who ask. */
export async function prepareAnswer(answer: unknown) {
  const plain = Buffer.from(JSON.stringify(answer));
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    // A device's HTTP cache would outlast sign-out. Clients hold the answer and its ETag in memory.
    'cache-control': 'no-store',
    vary: 'accept-encoding',
    etag: etag(plain, { weak: true }),
  };
  return { plain, gzipped: await compress(plain), headers };
}

export type PreparedAnswer = Awaited<ReturnType<typeof prepareAnswer>>;

// Clients send only a few different Accept-Encoding headers, and parsing one is a twentieth of a read.
const acceptsGzip = new LRUCache<string, boolean>({
  max: 50,
  memoMethod: (header) =>
    new Negotiator({ headers: { 'accept-encoding': header } }).encoding(['gzip']) === 'gzip',
});

export function sendPrepared(answer: PreparedAnswer, request: FastifyRequest, reply: FastifyReply) {
  reply.headers(answer.headers);
  if (fresh(request.headers, answer.headers)) return reply.code(304).send();
  if (!acceptsGzip.memo(request.headers['accept-encoding'] ?? '')) return reply.send(answer.plain);
  return reply.header('content-encoding', 'gzip').send(answer.gzipped);
}
