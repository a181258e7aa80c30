import { createApi, memoryTokens } from '@floodlit/client/http';
import logins from './logins.json' with { type: 'json' };

export type Login = keyof typeof logins;

/** A client of a stand-in, signed in with one of the test logins. */
export async function signInAs(login: Login, baseUrl: string) {
  const api = createApi({ baseUrl, tokens: memoryTokens() });
  await api.signIn(logins[login]);
  return api;
}
