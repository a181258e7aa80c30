import { tableRoutes } from '@floodlit/league/table';
import type { Context } from '../../context';
import { readLeagueTable } from '../../records/matches/leagueTable';

export function serveTable({ serveBySeason, db }: Context) {
  serveBySeason(tableRoutes.table, (season) => readLeagueTable(db, season.id));
}
