import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { ErrorAnswer, type Access } from '@floodlit/league/api';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MANIFEST } from '../package';
import { prepareAnswer, sendPrepared, type PreparedAnswer } from './prepared';

const WHO_MAY_CALL: Record<Access, string> = {
  public: 'Anyone.',
  account: 'Anyone signed in, approved or not.',
  member: 'An approved member.',
  captain: 'An approved captain or vice-captain, for their own club.',
  scorer: 'An approved league admin, or a scorer for an unsigned match within a day of its kick-off.',
  admin: 'An approved league admin.',
};

/** Options for a public route that is no part of the API. */
export const UNLISTED = { config: { access: 'public' }, schema: { hide: true } } as const;

const REFUSAL = ErrorAnswer.describe('A refusal or a failure. Its message is fit to show a member.');

const FILE_OR_REFUSAL = { 200: z.file(), default: { content: { 'application/json': { schema: REFUSAL } } } };

const describeRoute: SwaggerTransform = ({ schema, ...operation }) => {
  const access = operation.route.config?.access;
  if (!access) return { schema: { hide: true }, url: operation.url };
  return jsonSchemaTransform({
    ...operation,
    schema: {
      ...schema,
      ...(schema.consumes && { body: z.file() }),
      tags: [access],
      security: access === 'public' ? [] : [{ accessToken: [] }],
      response: schema.produces ? FILE_OR_REFUSAL : { ...(schema.response as object), default: REFUSAL },
    },
  });
};

/** Describes the routes that are added after it, at /openapi.json. Each route's tag is its access. */
export async function serveOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Floodlit', ...MANIFEST },
      tags: Object.entries(WHO_MAY_CALL).map(([name, who]) => ({ name, description: who })),
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  let document: Promise<PreparedAnswer> | undefined;
  app.get('/openapi.json', { ...UNLISTED, compress: false }, async (request, reply) =>
    sendPrepared(await (document ??= prepareAnswer(app.swagger())), request, reply),
  );
}
