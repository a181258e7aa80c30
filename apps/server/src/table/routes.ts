import { tableOf, tableRoutes } from '@floodlit/league/table';
import { eq } from 'drizzle-orm';
import { clubs } from '../clubs/tables';
import type { Context } from '../context';
import { readTogether } from '../database/store';
import { selectMatches } from '../matches/reading';
import { matches } from '../matches/tables';
import { CURRENT_SEASON } from '../seasons/current';

export function serveTable({ serveShared, db }: Context) {
  serveShared(tableRoutes.table, () =>
    readTogether(db, async (moment) => ({
      rows: tableOf(
        await moment.select().from(clubs),
        await selectMatches(moment, eq(matches.season, CURRENT_SEASON)),
      ),
    })),
  );
}
