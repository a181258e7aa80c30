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

/** Tokens in local storage, shared by every tab. */
export function browserTokens(key: string): TokenStore {
  const tokensIn = (text: string | null) => parseJson(Tokens, text) ?? null;
  return {
    read: async () => tokensIn(localStorage.getItem(key)),
    async write(tokens) {
      if (tokens) localStorage.setItem(key, JSON.stringify(tokens));
      else localStorage.removeItem(key);
    },
    signedOut: {
      read: async () => localStorage.getItem(`${key}.signedOut`),
      write: async (text) => localStorage.setItem(`${key}.signedOut`, text),
    },
    watch(listener) {
      addEventListener('storage', (change) => {
        const wasAllCleared = change.key === null;
        if (change.key === key || wasAllCleared) listener(tokensIn(change.newValue));
      });
    },
  };
}
