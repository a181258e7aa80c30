import { matchRoutes, pickMatchday } from '@floodlit/league/matches';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { readTogether } from '../database/store';
import { found } from '../http/refusal';
import { readSnapshots, selectMatches, THIS_SEASON, withEvents } from './reading';
import { matches } from './tables';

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
