import { accountRoutes } from '@floodlit/league/accounts';
import { z } from 'zod';
import { logFailure } from '../log';
import { isTransient } from './errors';
import { parseJson } from './json';
import { request, type Transport } from './request';
import { retrying } from './retrying';
import type { TokenStore } from './tokens';

const RefreshTokens = z.array(z.string());

/** Ends sessions on the server, which may not be reachable until long after they ended on this device. */
export function createSignOuts(transport: Transport, store: TokenStore['signedOut']) {
  const owed = new Set<string>();
  const stored = async () => parseJson(RefreshTokens, await store?.read()) ?? [];
  const updateStored = (change: (tokens: string[]) => string[]) =>
    stored()
      .then(change)
      .then((tokens) => store?.write(tokens.length > 0 ? JSON.stringify(tokens) : null))
      .catch(logFailure('Storing a sign-out'));

  async function sendAll() {
    const earlier = await stored().catch(logFailure('Reading sign-outs'));
    for (const refreshToken of new Set([...owed, ...(earlier ?? [])])) {
      await request(transport, accountRoutes.signOut, { body: { refreshToken } }).catch((error: unknown) => {
        if (isTransient(error)) throw error;
      });
      owed.delete(refreshToken);
      await updateStored((tokens) => tokens.filter((token) => token !== refreshToken));
    }
  }
  const retry = retrying(sendAll);

  return {
    retry,
    remember(refreshToken: string) {
      owed.add(refreshToken);
      return updateStored((tokens) => [...tokens, refreshToken]);
    },
  };
}
