import { setTimeout as sleep } from 'node:timers/promises';
import { accountRoutes } from '@floodlit/league/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { Refusal } from '../../platform/http/refusal';
import { composeCodeEmails, queueCodeEmail } from './codeEmails';
import { admitByCode, admitByPassword, checkPassword } from './credentials';
import { knownDevice, rememberDevice } from './devices';
import { createGuessLimit } from './guessLimit';
import { isLinkCode } from './resetCodes';
import { renewSession, type Grant } from './sessions';
import type { SignInTurns } from './signInTurns';

/** Longer than queuing an e-mail takes, so that timing doesn't tell whether there was one to queue. */
const CODE_ANSWER_MS = 100;

const WRONG_CODE =
  'This code is wrong or has expired. Check the newest e-mail, which has another way in, or ask again.';
const WRONG_LINK = 'This link has been used or has expired. Ask for a new one from the sign-in screen.';

/** The routes that lead to tokens. */
export function serveSignIn(context: Context, inTurn: SignInTurns) {
  const { serve, db, tokens, settings } = context;
  const guesses = createGuessLimit(context);
  composeCodeEmails(context);

  const guesserOf = (request: FastifyRequest, email: string) => ({
    email,
    ip: request.ip,
    device: knownDevice(settings.TOKEN_SECRET, request, email),
  });

  function originOf(request: FastifyRequest, email: string) {
    const { ip, device } = guesserOf(request, email);
    return { ip, knownAs: device && email };
  }

  async function signedIn({ member, ...claims }: Grant, reply: FastifyReply) {
    rememberDevice(settings.TOKEN_SECRET, reply, member.email);
    return { ...(await tokens.issue(claims)), member };
  }

  serve(accountRoutes.signIn, async ({ body: { email, password }, request, reply }) => {
    const grant = await inTurn(originOf(request, email), async () => {
      const account = await guesses.attempt(guesserOf(request, email), () =>
        checkPassword(db, email, password),
      );
      return account && admitByPassword(db, account);
    });
    if (!grant) throw new Refusal(401, 'wrong_credentials', 'Wrong e-mail address or password.');
    return signedIn(grant, reply);
  });

  serve(accountRoutes.refresh, async ({ body, request: { ip }, reply }) => {
    const claims = await tokens.verify('refresh', body.refreshToken);
    return signedIn(await inTurn({ ip, knownAs: claims.sessionId }, () => renewSession(db, claims)), reply);
  });

  serve(accountRoutes.requestCode, async ({ body, request }) => {
    // The pause starts inside the turn and is awaited outside it, so that it delays nobody else.
    const { pause } = await inTurn(originOf(request, body.email), async () => {
      const started = { pause: sleep(CODE_ANSWER_MS) };
      await queueCodeEmail(context, body);
      return started;
    });
    await pause;
    return { ok: true } as const;
  });

  serve(accountRoutes.setPassword, async ({ body, request, reply }) => {
    const grant = await inTurn(originOf(request, body.email), () => admitByCode(context, body));
    if (!grant) throw new Refusal(400, 'wrong_code', isLinkCode(body.code) ? WRONG_LINK : WRONG_CODE);
    await guesses.forgive(guesserOf(request, body.email));
    return signedIn(grant, reply);
  });
}
