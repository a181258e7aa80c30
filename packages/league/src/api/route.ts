import type { z } from 'zod';
import type { Topic } from './topics';

/**
 * Who may call a route. `account` is anyone signed in, approved or not. `captain` is an approved
 * captain or vice-captain; the handler then checks that the match is their club's. `scorer` is a
 * scorer or an admin; the handler then checks that the match is one that they may score.
 */
export type Access = 'public' | 'account' | 'member' | 'captain' | 'scorer' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter named `:secret` is never logged. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Set when the body is a file's bytes, sent with this content type, and not JSON. */
  fileType?: string;
  answer: z.ZodType;
  /** Set when the answer is a file's bytes, of this content type, and not JSON. */
  answerType?: string;
  /** The changes that make this read stale, in the server's cache and in every client's. */
  follows?: readonly Topic[];
  /** What also makes it stale in a match in play, which no topic announces: goals and cards, or any change. */
  followsPlay?: 'events' | 'all';
  /** Those of `follows` after which, as after play, a client waits a few seconds to refetch. */
  unhurried?: readonly Topic[];
}

export const defineRoutes = <const Routes extends Record<string, Route>>(routes: Routes) => routes;

type RequestPart = 'params' | 'query' | 'body';

/** A query whose fields are all optional may itself be left out. */
type Omissible<R> = R extends { query: infer Query }
  ? object extends z.input<Query>
    ? 'query'
    : never
  : never;

/** What a caller passes. */
export type RouteInput<R extends Route> = {
  [P in Exclude<RequestPart & keyof R, Omissible<R>>]: z.input<R[P]>;
} & { [P in Omissible<R> & keyof R]?: z.input<R[P]> };

/** The same, once validated. */
export type ParsedInput<R extends Route> = { [P in RequestPart & keyof R]: z.output<R[P]> };

export type RouteAnswer<R extends Route> = z.output<R['answer']>;
