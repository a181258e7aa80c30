import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import etag from 'etag';
import type { FastifyReply, FastifyRequest } from 'fastify';
import fresh from 'fresh';
import Negotiator from 'negotiator';

const compress = promisify(gzip);

/** Serialises, compresses and tags an answer once, for all who ask. */
export async function prepareAnswer(answer: unknown) {
  const plain = Buffer.from(JSON.stringify(answer));
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    'cache-control': 'private, no-cache',
    vary: 'accept-encoding',
    etag: etag(plain, { weak: true }),
  };
  return { plain, gzipped: await compress(plain), headers };
}

export type PreparedAnswer = Awaited<ReturnType<typeof prepareAnswer>>;

const acceptsGzip = ({ headers }: FastifyRequest) =>
  headers['accept-encoding'] !== undefined && new Negotiator({ headers }).encoding(['gzip']) === 'gzip';

export function sendPrepared(answer: PreparedAnswer, request: FastifyRequest, reply: FastifyReply) {
  reply.headers(answer.headers);
  if (fresh(request.headers, answer.headers)) return reply.code(304).send();
  if (acceptsGzip(request)) return reply.header('content-encoding', 'gzip').send(answer.gzipped);
  return reply.send(answer.plain);
}
