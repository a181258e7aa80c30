import { accountRoutes, permissionsOf } from '@floodlit/league/accounts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { Refusal } from '../../platform/http/refusal';
import { rulesOf } from '../../records/seasons/reading';
import { sessions } from '../../records/members/loginTables';
import { createCodeSender } from './codeEmails';
import { admitByCode, admitByPassword } from './credentials';
import { editMember } from '../../records/members/editing';
import { createGuessLimit } from './guessLimit';
import { endSessions, renewSession, type Grant } from './sessions';

const DONE = { ok: true } as const;
const WRONG_CODE = 'This code is wrong or has expired. Check it, or ask for a new one.';

export function serveAccounts(context: Context) {
  const { serve, db, write, writeInTurn, seasonSeenBy, tokens, settings } = context;
  const guesses = createGuessLimit();
  const sendCode = createCodeSender(context);
  const signedIn = async ({ member, ...claims }: Grant) => ({ ...(await tokens.issue(claims)), member });

  serve(accountRoutes.about, () => ({ websiteUrl: settings.WEBSITE_URL ?? null }));

  serve(accountRoutes.signIn, async ({ body: { email, password }, request: { ip } }) => {
    const grant = await guesses.attempt({ email, ip }, () => admitByPassword(db, email, password));
    if (!grant) throw new Refusal(401, 'wrong_credentials', 'Wrong e-mail address or password.');
    return signedIn(grant);
  });

  serve(accountRoutes.refresh, async ({ body }) =>
    signedIn(await renewSession(db, await tokens.verify('refresh', body.refreshToken))),
  );

  serve(accountRoutes.signOut, async ({ body }) => {
    const { sessionId } = await tokens.verify('refresh', body.refreshToken);
    await write((writing) => endSessions(writing, eq(sessions.id, sessionId)));
    return DONE;
  });

  serve(accountRoutes.requestCode, async ({ body }) => {
    await sendCode(body.email);
    return DONE;
  });

  serve(accountRoutes.setPassword, async ({ body, request: { ip } }) => {
    const grant = await admitByCode(context, body);
    if (!grant) throw new Refusal(400, 'wrong_code', WRONG_CODE);
    await guesses.forgive({ email: body.email, ip });
    return signedIn(grant);
  });

  serve(accountRoutes.me, async ({ member }) => {
    if (!permissionsOf(member).seeLeague) return { member, league: null };
    const season = await seasonSeenBy(member);
    return { member, league: { ...rulesOf(season), seasonId: season.id, timeZone: settings.TIME_ZONE } };
  });

  serve(accountRoutes.setStatus, ({ member, params, body }) =>
    writeInTurn(member, (writing) => editMember(writing, { ...body, ...params })),
  );
}
