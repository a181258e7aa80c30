import { Tokens } from '@floodlit/league/accounts';
import { BEARER_PROTOCOL } from '@floodlit/league/live';
import { parseJson, type TokenStore } from '../http';
import type { OpenSocket } from '../live';
import { logger } from '../log';

/** Adds to the log what no code caught. */
export function logUncaught() {
  addEventListener('error', ({ error }) => logger.error('Uncaught error', error));
  addEventListener('unhandledrejection', ({ reason }) => logger.error('Unhandled rejection', reason));
}

export const openBrowserSocket: OpenSocket = (url, accessToken) =>
  new WebSocket(url, [BEARER_PROTOCOL, accessToken]);

const store = async (key: string, text: string | null) =>
  text ? localStorage.setItem(key, text) : localStorage.removeItem(key);

/** Tokens in local storage, shared by every tab. */
export function browserTokens(key: string): TokenStore {
  const tokensIn = (text: string | null) => parseJson(Tokens, text) ?? null;
  return {
    read: async () => tokensIn(localStorage.getItem(key)),
    write: (tokens) => store(key, tokens && JSON.stringify(tokens)),
    signedOut: {
      read: async () => localStorage.getItem(`${key}.signedOut`),
      write: (text) => store(`${key}.signedOut`, text),
    },
    watch(listener) {
      addEventListener('storage', (change) => {
        const wasAllCleared = change.key === null;
        if (change.key === key || wasAllCleared) listener(tokensIn(change.newValue));
      });
    },
  };
}
