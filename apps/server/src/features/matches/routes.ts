import { permissionsOf } from '@floodlit/league/accounts';
import { centreRoutes } from '@floodlit/league/centre';
import { matchRoutes, pickMatchday } from '@floodlit/league/matches';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { readTogether } from '../../platform/database/store';
import type { PreparedAnswer } from '../../platform/http/prepared';
import { found } from '../../platform/http/refusal';
import { prepareFor } from '../../platform/http/routing';
import { readLineups, readSubstitutions } from '../../records/matches/lineups';
import { readMatchSquads } from '../../records/matches/players';
import {
  NOT_IN_DRAFT,
  readMatch,
  readSnapshots,
  selectMatches,
  THIS_SEASON,
  withEvents,
} from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { readSeason } from '../../records/seasons/reading';
import { readPreview, readReport } from './centre';
import { announceWhenOverdue } from './overdue';

export function serveMatches(context: Context) {
  const { servePrepared, serveShared, serveBySeason, db, derive, changes } = context;
  const watchForOverdue = announceWhenOverdue(context);
  // Phones that are sent a match's row don't ask for the matchday.
  changes.on('stale', ({ news }) => {
    if (news?.about === 'match' && news.row) watchForOverdue([news.row], Date.now());
  });

  serveShared(matchRoutes.matchday, () =>
    readTogether(db, async (moment) => {
      const season = await selectMatches(moment, THIS_SEASON);
      const now = Date.now();
      watchForOverdue(season, now);
      const matchday = pickMatchday(season, now);
      return { ...matchday, live: await withEvents(moment, matchday.live) };
    }),
  );

  serveBySeason(matchRoutes.list, async (season, { query: { week } }) => ({
    matches: await selectMatches(
      db,
      and(eq(matches.seasonId, season.id), week ? eq(matches.week, week) : undefined),
    ),
  }));

  // Every phone on Match asks for this when it reconnects.
  const snapshots = derive<PreparedAnswer>(['fixtures', 'members', 'rules', 'seasons']);
  servePrepared(matchRoutes.one, ({ member, params: { id } }) => {
    const { runLeague } = permissionsOf(member);
    return snapshots(`${id} ${runLeague}`, async () => {
      const seen = await readSnapshots(db, and(eq(matches.id, id), runLeague ? undefined : NOT_IN_DRAFT));
      return prepareFor(matchRoutes.one, found(seen, 'match'));
    });
  });

  serveShared(centreRoutes.preview, async ({ params }) => {
    const match = await readMatch(db, params.id, NOT_IN_DRAFT);
    return readPreview(db, match, await context.seasonMatches(await readSeason(db, match.seasonId)));
  });

  serveShared(centreRoutes.report, ({ params }) =>
    readTogether(db, async (moment) => readReport(moment, await readMatch(moment, params.id, NOT_IN_DRAFT))),
  );

  serveShared(matchRoutes.lineups, ({ params }) =>
    readTogether(db, async (moment) => {
      const match = await readMatch(moment, params.id, NOT_IN_DRAFT);
      const lineups = await readLineups(moment, match);
      const substitutions = await readSubstitutions(moment, lineups);
      const listed = new Set([
        ...lineups.flatMap(({ starters, bench }) => [...starters, ...bench]),
        ...substitutions.map(({ onId }) => onId),
      ]);
      const players = (await readMatchSquads(moment, match)).filter(
        ({ id, isNamed }) => isNamed && listed.has(id),
      );
      return { lineups, players, substitutions };
    }),
  );
}
