import type { Access, ParsedInput, Route, RouteAnswer } from '@floodlit/league/api';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteHandlerMethod,
  RouteShorthandOptions,
} from 'fastify';
import type { Derive } from '../changes/derived';
import { bearerToken } from '../sessions/identify';
import { prepareAnswer, sendPrepared, type PreparedAnswer } from './prepared';
import { createRightOfWay } from './rightOfWay';
import { createMemberTurns } from './turns';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

interface SignedIn {
  member: { id: string };
}

export type SharedRoute = Route & Required<Pick<Route, 'follows'>>;

/** Equal for two calls that get the same answer from a shared read. */
export const keyOf = ({ request: { params, query } }: { request: FastifyRequest }) =>
  JSON.stringify({ params, query });

export const prepareFor = (route: Route, answer: unknown) => prepareAnswer(route.answer.parse(answer));

type Call<R extends Route, Caller> = ParsedInput<R> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (R['access'] extends 'public' ? unknown : Caller);

const logWrite: RouteShorthandOptions['onResponse'] = (request, { statusCode }, done) => {
  const memberId = request.getDecorator<SignedIn | null>('caller')?.member.id;
  const { method, routeOptions } = request;
  const params = { ...(request.params as object), secret: undefined };
  request.log.info({ method, route: routeOptions.url, params, statusCode, memberId }, 'Write');
  done();
};

/** Binds handlers to the contract's routes, so that each gets its route's access check and validation. */
export function createRouting<Caller extends SignedIn>(
  app: FastifyInstance,
  admit: (accessToken: string | undefined, access: Access) => Promise<Caller>,
  derive: Derive,
) {
  app.decorateRequest('caller', null);
  // Apart, so that a goal never waits behind its own author's reads.
  const [readTurns, writeTurns] = [createMemberTurns(), createMemberTurns()];
  const rightOfWay = createRightOfWay();

  function inTurn({ method, access }: Route, memberId: string, work: () => unknown) {
    if (method === 'GET') return readTurns(memberId, () => rightOfWay.give(work));
    const saved = writeTurns(memberId, work);
    return access === 'scorer' ? rightOfWay.take(saved) : saved;
  }

  function register(route: Route, handler: RouteHandlerMethod, options?: RouteShorthandOptions) {
    const { method, path, access, summary, params, query, body, fileType, answer, answerType } = route;
    const checkAccess = async (request: FastifyRequest) => {
      request.setDecorator('caller', await admit(bearerToken(request), access));
    };
    const handleInTurn: RouteHandlerMethod = (request, reply) =>
      inTurn(route, request.getDecorator<Caller>('caller').member.id, () =>
        handler.call(app, request, reply),
      );
    app.route({
      ...options,
      method,
      url: path,
      config: { access },
      schema: {
        summary,
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(fileType && { consumes: [fileType] }),
        ...(answerType && { produces: [answerType] }),
        response: { 200: answer },
      },
      onRequest: access === 'public' ? undefined : checkAccess,
      onResponse: method === 'GET' ? undefined : logWrite,
      handler: access === 'public' ? handler : handleInTurn,
    });
  }

  function callOf<R extends Route>(request: FastifyRequest, reply: FastifyReply) {
    const { params, query, body } = request;
    const caller = request.getDecorator<Caller | null>('caller');
    // V8 is many times slower with the spread first.
    return { params, query, body, request, reply, ...caller } as unknown as Call<R, Caller>;
  }

  /** For a read whose answer is kept as bytes. */
  function servePrepared<R extends Route>(
    route: R,
    answer: (call: Call<R, Caller>) => Promise<PreparedAnswer>,
  ) {
    const handler: RouteHandlerMethod = async (request, reply) =>
      sendPrepared(await answer(callOf<R>(request, reply)), request, reply);
    register(route, handler, { compress: false });
  }

  return {
    servePrepared,
    afterScores: rightOfWay.give,

    serve<R extends Route>(
      route: R,
      answer: (call: Call<R, Caller>) => Promise<RouteAnswer<R>> | RouteAnswer<R>,
      options?: RouteShorthandOptions,
    ) {
      const handler: RouteHandlerMethod = async (request, reply) => {
        reply.header('cache-control', 'no-store');
        return answer(callOf<R>(request, reply));
      };
      register(route, handler, { compress: { encodings: ['br', 'gzip'] }, ...options });
    },

    /** For a read that is the same for every caller: its bytes are kept until a topic that it follows changes. */
    serveShared<R extends SharedRoute>(route: R, answer: (input: ParsedInput<R>) => Promise<RouteAnswer<R>>) {
      const kept = derive<PreparedAnswer>(route.follows);
      servePrepared(route, (call) => kept(keyOf(call), async () => prepareFor(route, await answer(call))));
    },
  };
}

export type Routing<Caller extends SignedIn> = ReturnType<typeof createRouting<Caller>>;
