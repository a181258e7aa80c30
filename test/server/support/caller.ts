import { pathOf, type InputArgs } from '@floodlit/client/http';
import { accountRoutes } from '@floodlit/league/accounts';
import { ErrorAnswer, type Route, type RouteAnswer } from '@floodlit/league/api';
import { PASSWORD } from './league';
import { openSocket } from './socket';

type AnyInput = { params?: unknown; query?: unknown; body?: unknown };

/** Someone who talks to the server at `url`. Unlike the app's client, it never retries or refreshes. */
export function callerAt(url: string, accessToken?: string, extraHeaders: Record<string, string> = {}) {
  const headers = { ...extraHeaders, ...(accessToken && { authorization: `Bearer ${accessToken}` }) };

  /** Gives the status and body of any answer. A body of text or bytes is sent as it stands. */
  async function send(route: Route, input: AnyInput = {}) {
    const file = input.body instanceof Uint8Array ? Uint8Array.from(input.body) : undefined;
    const body = file ?? (typeof input.body === 'string' ? input.body : JSON.stringify(input.body));
    const response = await fetch(url + pathOf(route, input), {
      method: route.method,
      headers: {
        ...(body !== undefined && { 'content-type': route.fileType ?? 'application/json' }),
        ...headers,
      },
      body,
    });
    if (route.answerType && response.ok)
      return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  return {
    headers,
    send,

    /** Gives the answer, checked against the contract, and throws on a refusal. */
    async call<R extends Route>(route: R, ...[input]: InputArgs<R>) {
      const { status, body } = await send(route, input);
      if (status !== 200) throw new Error(`${route.method} ${route.path} gave ${status}: ${body.message}`);
      return route.answer.parse(body) as RouteAnswer<R>;
    },

    /** Gives `{ status, code, message }`, and throws on a success. */
    async refusal(route: Route, input?: AnyInput) {
      const { status, body } = await send(route, input);
      if (status < 400) throw new Error(`${route.method} ${route.path} was not refused.`);
      return { status, ...ErrorAnswer.parse(body) };
    },

    /** Opens a socket and subscribes. What the subscription itself brings is left out of its messages. */
    async watch(...matchIds: string[]) {
      const socket = await openSocket(url, { headers });
      socket.send({ type: 'subscribe', matchIds });
      await socket.drain();
      return socket;
    },
  };
}

export const serverAt = (url: string) => ({
  url,
  anyone: callerAt(url),

  /** Signs in, and gives that session's caller with its tokens. */
  async as({ email }: { email: string }, password = PASSWORD) {
    const session = await callerAt(url).call(accountRoutes.signIn, { body: { email, password } });
    return { ...session, ...callerAt(url, session.accessToken) };
  },
});
