import { accountRoutes, permissionsOf } from '@floodlit/league/accounts';
import type { LeagueIdentity } from '@floodlit/league/identity';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { rulesOf } from '../../records/seasons/reading';
import { sessions } from '../../records/members/loginTables';
import { editMember } from '../../records/members/editing';
import { readLeagueSettings } from '../../records/settings/leagueSettings';
import { serveInvitations } from './invitations';
import { endSessions } from './sessions';
import { serveSignIn } from './signIn';
import { createSignInTurns } from './signInTurns';

export function serveAccounts(context: Context) {
  const { serve, db, derive, write, writeInTurn, seasonSeenBy, tokens, settings } = context;
  const inTurn = createSignInTurns();
  serveSignIn(context, inTurn);
  serveInvitations(context);

  const kept = derive<LeagueIdentity>(['settings']);
  const identity = () => kept('identity', () => readLeagueSettings(db));

  serve(accountRoutes.about, async () => ({
    ...(await identity()),
    websiteUrl: settings.WEBSITE_URL ?? null,
  }));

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
    return {
      member,
      league: {
        ...(await identity()),
        ...rulesOf(season),
        seasonId: season.id,
        timeZone: settings.TIME_ZONE,
      },
    };
  });

  serve(accountRoutes.setStatus, ({ member, params, body }) =>
    writeInTurn(member, (writing) => editMember(writing, { ...body, ...params })),
  );
}
