import { accountRoutes, Tokens } from '@floodlit/league/accounts';
import type { Route, RouteAnswer, RouteInput } from '@floodlit/league/api';
import { createNanoEvents } from 'nanoevents';
import { logFailure } from '../log';
import { isRefusedWith, isTransient, Refused } from './errors';
import { createMemoryCache } from './memoryCache';
import { request, type InputArgs, type RequestParts, type Transport } from './request';
import { createSignOuts } from './signOuts';
import { holdTokens, type TokenStore } from './tokens';

type BodyOf<R extends Route> = RouteInput<R> extends { body: infer Body } ? Body : never;

interface ApiEvents {
  /** A signed-in call was answered. */
  answer(answer: unknown): void;
  ended(reason: 'signedOut' | 'expired'): void;
  /** Another browser tab signed in or out. */
  switched(): void;
  notApproved(): void;
}

type Entrance = typeof accountRoutes.signIn | typeof accountRoutes.setPassword;

const signedOut = () => new Refused(401, { code: 'signed_out', message: 'Sign in to continue.' });

export function createApi({ tokens: store, ...options }: Transport & { tokens: TokenStore }) {
  const cache = createMemoryCache();
  const transport = { fetch: cache.fetch, ...options, baseUrl: options.baseUrl.replace(/\/$/, '') };
  const signOuts = createSignOuts(transport, store.signedOut);
  const events = createNanoEvents<ApiEvents>();
  // Replaced at each sign-in and sign-out, so that nothing begun in one session lands in the next.
  let session: { refreshing?: Promise<Tokens> } = {};
  const tokens = holdTokens(store, () => {
    session = {};
    cache.clear();
    events.emit('switched');
  });

  async function end(reason: 'signedOut' | 'expired') {
    session = {};
    cache.clear();
    const erased = tokens.replace(null);
    events.emit('ended', reason);
    await erased;
  }

  /** Gives a step's outcome only if its session is still the current one. */
  function inSession<Result>(step: Promise<Result>) {
    const began = session;
    return step.finally(() => {
      if (session !== began) throw signedOut();
    });
  }

  async function rotate() {
    const held = await inSession(tokens.reread());
    if (!held) throw signedOut();
    const body = { refreshToken: held.refreshToken };
    const fresh = Tokens.parse(await inSession(request(transport, accountRoutes.refresh, { body })));
    await inSession(tokens.replace(fresh));
    return fresh;
  }

  async function callSignedIn<R extends Route>(route: R, input?: RequestParts): Promise<RouteAnswer<R>> {
    const began = session;
    const send = ({ accessToken }: Tokens) => inSession(request(transport, route, input, accessToken));
    const used = await inSession(tokens.current());
    if (!used) throw signedOut();
    try {
      return await send(used);
    } catch (error) {
      if (session !== began || !isRefusedWith(error, 401)) throw error;
    }

    const latest = await inSession(tokens.current());
    if (latest?.accessToken !== used.accessToken) return callSignedIn(route, input);
    const expireIf = (isFinal: (error: unknown) => boolean) => async (error: unknown) => {
      if (session === began && isFinal(error)) await end('expired');
      throw error;
    };
    began.refreshing ??= rotate().finally(() => delete began.refreshing);
    const fresh = await began.refreshing.catch(expireIf((error) => !isTransient(error)));
    return send(fresh).catch(expireIf((error) => isRefusedWith(error, 401)));
  }

  async function call<R extends Route>(route: R, input?: RequestParts): Promise<RouteAnswer<R>> {
    if (route.access === 'public') return request(transport, route, input);
    try {
      const answer = await callSignedIn(route, input);
      events.emit('answer', answer);
      return answer;
    } catch (error) {
      if (error instanceof Refused && error.code === 'not_approved') events.emit('notApproved');
      throw error;
    }
  }

  const enterBy =
    <R extends Entrance>(route: R) =>
    async (body: BodyOf<R>) => {
      const { member, ...fresh } = await request<Entrance>(transport, route, { body });
      session = {};
      await tokens.replace(fresh);
      void signOuts.retry();
      return member;
    };

  /** Ends the session on this device at once, and on the server as soon as that can be reached. */
  async function signOut() {
    const held = await tokens.reread().catch(logFailure('Reading tokens'));
    if (held) await signOuts.remember(held.refreshToken);
    await end('signedOut');
    await signOuts.retry();
  }

  return {
    baseUrl: transport.baseUrl,
    call: <R extends Route>(route: R, ...[input]: InputArgs<R>) => call(route, input),
    /** For the write layer, which screens use. */
    write: <R extends Route>(writeId: string, route: R, { params, query, body }: RequestParts) =>
      call(route, { params, query, body, writeId }),
    signIn: enterBy(accountRoutes.signIn),
    setPassword: enterBy(accountRoutes.setPassword),
    signOut,
    /** For a launch or a new connection: sends any sign-out that the server hasn't had. */
    finishSignOuts: signOuts.retry,
    /** Null when signed out. Rejects while the token store can't be read. */
    accessToken: async () => (await tokens.current())?.accessToken ?? null,
    on: <Name extends keyof ApiEvents>(name: Name, listener: ApiEvents[Name]) => events.on(name, listener),
  };
}

export type Api = ReturnType<typeof createApi>;
