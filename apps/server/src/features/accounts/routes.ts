import { accountRoutes, permissionsOf } from '@floodlit/league/accounts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { rulesOf } from '../../records/seasons/reading';
import { sessions } from '../../records/members/loginTables';
import { editMember } from '../../records/members/editing';
import { endSessions } from './sessions';
import { serveSignIn } from './signIn';
import { createSignInTurns } from './signInTurns';

export function serveAccounts(context: Context) {
  const { serve, write, writeInTurn, seasonSeenBy, tokens, settings } = context;
  const inTurn = createSignInTurns();
  serveSignIn(context, inTurn);

  serve(accountRoutes.about, () => ({ websiteUrl: settings.WEBSITE_URL ?? null }));

  serve(accountRoutes.signOut, async ({ body, request: { ip } }) => {
    const { sessionId } = await tokens.verify('refresh', body.refreshToken);
    await inTurn({ ip, knownAs: sessionId }, () =>
      write((writing) => endSessions(writing, eq(sessions.id, sessionId))),
    );
    return { ok: true } as const;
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
