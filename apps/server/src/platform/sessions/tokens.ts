import { randomUUID, subtle } from 'node:crypto';
import type { Tokens } from '@floodlit/league/accounts';
import { errors, jwtVerify, SignJWT } from 'jose';
import { signedOut } from '../http/refusal';
import type { Settings } from '../settings';

/** A session that is never refreshed ends after this long: a whole off-season fits in it. */
export const SESSION_DAYS = 365;

const HS256 = { name: 'HMAC', hash: 'SHA-256' };

interface Claims {
  sessionId: string;
  generation: number;
}

export function createTokens({ TOKEN_SECRET, ACCESS_TOKEN_SECONDS }: Settings) {
  // Given any other form of key, jose would import it again for each token.
  const key = subtle.importKey('raw', Buffer.from(TOKEN_SECRET), HS256, false, ['sign', 'verify']);

  const sign = async (audience: string, claims: Claims, seconds: number) =>
    new SignJWT({ ...claims })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(audience)
      .setJti(randomUUID())
      .setExpirationTime(Math.ceil(Date.now() / 1000) + seconds)
      .sign(await key);

  return {
    issue: async (claims: Claims): Promise<Tokens> => ({
      accessToken: await sign('access', claims, ACCESS_TOKEN_SECONDS),
      refreshToken: await sign('refresh', claims, SESSION_DAYS * 86_400),
    }),

    /** The token's claims. Refuses with a 401 one that is forged, expired or of the other kind. */
    async verify(audience: 'access' | 'refresh', token: string) {
      try {
        const options = { audience, algorithms: ['HS256'] };
        return (await jwtVerify<Claims & { exp: number }>(token, await key, options)).payload;
      } catch (error) {
        throw error instanceof errors.JOSEError ? signedOut() : error;
      }
    },
  };
}

export type TokenSigner = ReturnType<typeof createTokens>;
