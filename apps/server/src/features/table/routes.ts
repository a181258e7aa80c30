import { tableOf, tableRoutes } from '@floodlit/league/table';
import { clubs } from '../../records/clubs/tables';
import type { Context } from '../../context';
import { readTogether } from '../../platform/database/store';
import { selectMatches, THIS_SEASON } from '../../records/matches/reading';

export function serveTable({ serveShared, db }: Context) {
  serveShared(tableRoutes.table, () =>
    readTogether(db, async (moment) => ({
      rows: tableOf(await moment.select().from(clubs), await selectMatches(moment, THIS_SEASON)),
    })),
  );
}
