import type { FastifyRequest } from 'fastify';
import { keyBy } from 'es-toolkit';
import { batched } from '../batching';
import type { Changes } from '../changes/changes';
import { keptByVersion } from '../changes/derived';
import { signedOut } from '../http/refusal';
import type { TokenSigner } from './tokens';

/** Well above the phones of a match night, which would otherwise push each other out. */
const MAX_KNOWN_TOKENS = 20_000;

export const bearerToken = ({ headers }: FastifyRequest) =>
  /^bearer /i.test(headers.authorization ?? '') ? headers.authorization?.slice('bearer '.length) : undefined;

/** Gives `identify(accessToken)`. A known token costs no query until some account changes. */
export function identifyCallers<Caller extends { sessionId: string }>(
  changes: Changes,
  tokens: TokenSigner,
  readCallers: (sessionIds: string[]) => Promise<Caller[]>,
) {
  let accountChanges = 0;
  changes.on('account', () => accountChanges++);
  changes.on('everything', () => accountChanges++);
  const known = keptByVersion<{ caller: Caller; exp: number }>(
    changes,
    MAX_KNOWN_TOKENS,
    () => accountChanges,
  );
  const readBySession = batched(async (ids: string[]) =>
    keyBy(await readCallers(ids), ({ sessionId }) => sessionId),
  );

  return async function identify(accessToken: string | undefined): Promise<Caller> {
    if (!accessToken) throw signedOut();
    const changesBefore = accountChanges;
    const { caller, exp } = await known(accessToken, async () => {
      const claims = await tokens.verify('access', accessToken);
      const current = (await readBySession(claims.sessionId))[claims.sessionId];
      if (!current) throw signedOut();
      return { caller: current, exp: claims.exp };
    });
    if (exp * 1000 <= Date.now()) throw signedOut();
    // A session that ended during the query must not go on to open a socket.
    return accountChanges === changesBefore ? caller : identify(accessToken);
  };
}
