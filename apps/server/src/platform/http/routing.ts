import type { Access, ParsedInput, Route, RouteAnswer } from '@floodlit/league/api';
import type { FastifyInstance, FastifyRequest, RouteHandlerMethod, RouteShorthandOptions } from 'fastify';
import type { Derive } from '../changes/derived';
import { bearerToken, demandAccess } from '../../records/members/access';
import type { Caller, Identify } from '../sessions/callers';
import { prepareAnswer, sendPrepared, type PreparedAnswer } from './prepared';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

type Call<R extends Route> = ParsedInput<R> & { request: FastifyRequest } & (R['access'] extends 'public'
    ? unknown
    : Caller);

const logWrite: RouteShorthandOptions['onResponse'] = (request, { statusCode }, done) => {
  const memberId = request.getDecorator<Caller | null>('caller')?.member.id;
  const { method, routeOptions, params } = request;
  request.log.info({ method, route: routeOptions.url, params, statusCode, memberId }, 'Write');
  done();
};

/** Binds handlers to the contract's routes, so that each gets its route's access check and validation. */
export function createRouting(app: FastifyInstance, identify: Identify, derive: Derive) {
  app.decorateRequest('caller', null);

  function register(route: Route, handler: RouteHandlerMethod, options?: RouteShorthandOptions) {
    const { method, path, access, summary, params, query, body, fileType, answer } = route;
    const checkAccess = async (request: FastifyRequest) => {
      const caller = await identify(bearerToken(request));
      demandAccess(caller.member, access);
      request.setDecorator('caller', caller);
    };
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
        response: { 200: answer },
      },
      onRequest: access === 'public' ? undefined : checkAccess,
      onResponse: method === 'GET' ? undefined : logWrite,
      handler,
    });
  }

  return {
    serve<R extends Route>(
      route: R,
      answer: (call: Call<R>) => Promise<RouteAnswer<R>> | RouteAnswer<R>,
      options?: RouteShorthandOptions,
    ) {
      const handler: RouteHandlerMethod = async (request, reply) => {
        const { params, query, body } = request;
        reply.header('cache-control', 'no-store');
        return answer({
          ...request.getDecorator<Caller | null>('caller'),
          params,
          query,
          body,
          request,
        } as unknown as Call<R>);
      };
      register(route, handler, { compress: { encodings: ['br', 'gzip'] }, ...options });
    },

    /** For a read that is the same for every caller: its bytes are kept until a topic that it follows changes. */
    serveShared<R extends Route & Required<Pick<Route, 'follows'>>>(
      route: R,
      answer: (input: ParsedInput<R>) => Promise<RouteAnswer<R>>,
    ) {
      const prepared = derive<PreparedAnswer>(route.follows);
      const prepare = async (input: ParsedInput<R>) =>
        prepareAnswer(route.answer.parse(await answer(input)), route.access);
      const handler: RouteHandlerMethod = async (request, reply) => {
        const input = { params: request.params, query: request.query } as unknown as ParsedInput<R>;
        return sendPrepared(await prepared(JSON.stringify(input), () => prepare(input)), request, reply);
      };
      register(route, handler, { compress: false });
    },
  };
}
