import { ErrorAnswer, type Route, type RouteAnswer, type RouteInput } from '@floodlit/league/api';
import { WRITE_ID_HEADER } from '@floodlit/league/receipts';
import { logFailure, logger } from '../log';
import { NoAnswer, Refused, troubleOf } from './errors';
import { parseKnown } from './parseKnown';
import { serverIsNewer } from './serverIsNewer';

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;

type Answered = Pick<Response, 'ok' | 'status' | 'json'> & Partial<Pick<Response, 'arrayBuffer'>>;

export interface Transport {
  baseUrl: string;
  fetch?: (url: string, init: RequestInit) => Promise<Answered>;
  timeoutMs?: number;
}

/** A route's input as trailing arguments, so that it can be left out where the route takes none. */
export type InputArgs<R extends Route> = keyof RouteInput<R> extends never
  ? [input?: undefined]
  : object extends RouteInput<R>
    ? [input?: RouteInput<R>]
    : [input: RouteInput<R>];

export interface RequestParts {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  writeId?: string;
}

const textEntries = (values: unknown) =>
  Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]): [string, string] => [name, String(value)]);

/** The path and query of a call. Equal inputs give equal text, so it also serves as a cache key. */
export function pathOf(route: Route, { params, query }: RequestParts = {}) {
  if (!params && !query) return route.path;
  const values = new Map(textEntries(params));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values.get(name) ?? ''));
  const search = new URLSearchParams(textEntries(query).sort()).toString();
  return search ? `${path}?${search}` : path;
}

async function bodyOf({ answerType }: Route, response: Answered): Promise<unknown> {
  if (answerType && response.ok) return response.arrayBuffer?.().then((bytes) => new Uint8Array(bytes));
  return response.json().catch(logFailure(`Status ${response.status} without JSON`, 'info'));
}

function answerOf<R extends Route>(route: R, { ok, status }: Pick<Response, 'ok' | 'status'>, body: unknown) {
  // How a later server can turn this release away.
  if (status === 426) throw new NoAnswer(undefined, 'app_too_old');
  if (!ok) {
    const { data: refusal } = ErrorAnswer.safeParse(body);
    if (refusal) throw new Refused(status, refusal);
  }
  // A page from a proxy or a Wi-Fi portal is not the server's word. 511 is a portal's own status.
  if (!ok || body === undefined)
    throw new NoAnswer(undefined, status >= 500 && status !== 511 ? 'server_trouble' : 'no_connection');
  const { data, error, hasUnknown } = parseKnown(route.answer, body);
  if (hasUnknown) serverIsNewer.note(`${route.method} ${route.path}`);
  if (error) throw new NoAnswer(error, hasUnknown ? 'app_too_old' : 'bad_answer');
  return data as RouteAnswer<R>;
}

/** One exchange with the server: it gives a validated answer, or throws `Refused` or `NoAnswer`. */
export async function request<R extends Route>(
  { baseUrl, fetch = globalThis.fetch, ...transport }: Transport,
  route: R,
  input: RequestParts = {},
  accessToken?: string,
): Promise<RouteAnswer<R>> {
  const { timeoutMs = route.fileType ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS } = transport;
  const hasBody = input.body !== undefined;
  const deadline = Date.now() + timeoutMs;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const response = await fetch(baseUrl + pathOf(route, input), {
      method: route.method,
      headers: {
        ...(hasBody && { 'content-type': route.fileType ?? 'application/json' }),
        ...(input.writeId && { [WRITE_ID_HEADER]: input.writeId }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: route.fileType ? (input.body as RequestInit['body']) : JSON.stringify(input.body),
      signal: abort.signal,
    });
    const body = await bodyOf(route, response);
    // A pocketed phone runs no timers, and may wake to an answer whose tokens have long expired.
    if (Date.now() > deadline) throw new Error('The answer came too late.');
    return answerOf(route, response, body);
  } catch (error) {
    const failure = error instanceof Refused || error instanceof NoAnswer ? error : new NoAnswer(error);
    const isRoutine = (troubleOf(failure) ?? 'no_connection') === 'no_connection';
    logger[isRoutine ? 'info' : 'warn'](`${route.method} ${route.path}`, failure);
    throw failure;
  } finally {
    clearTimeout(timer);
  }
}
