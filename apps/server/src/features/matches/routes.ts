import { matchRoutes, pickMatchday } from '@floodlit/league/matches';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { readTogether } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import { readSnapshots, selectMatches, THIS_SEASON, withEvents } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';

export function serveMatches({ serve, serveShared, db }: Context) {
  serveShared(matchRoutes.matchday, () =>
    readTogether(db, async (moment) => {
      const matchday = pickMatchday(await selectMatches(moment, THIS_SEASON));
      return { ...matchday, live: await withEvents(moment, matchday.live) };
    }),
  );

  serveShared(matchRoutes.list, async ({ query: { week } }) => ({
    matches: await selectMatches(db, and(THIS_SEASON, week ? eq(matches.week, week) : undefined)),
  }));

  serve(matchRoutes.one, async ({ params }) =>
    found(await readSnapshots(db, eq(matches.id, params.id)), 'match'),
  );
}
