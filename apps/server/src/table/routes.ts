import { tableOf, tableRoutes } from '@floodlit/league/table';
import { clubs } from '../clubs/tables';
import type { Context } from '../context';
import { readTogether } from '../database/store';
import { selectMatches, THIS_SEASON } from '../matches/reading';

export function serveTable({ serveShared, db }: Context) {
  serveShared(tableRoutes.table, () =>
    readTogether(db, async (moment) => ({
      rows: tableOf(await moment.select().from(clubs), await selectMatches(moment, THIS_SEASON)),
    })),
  );
}
