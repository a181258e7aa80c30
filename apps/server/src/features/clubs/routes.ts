import { clubRoutes } from '@floodlit/league/clubs';
import type { Context } from '../../context';
import { readClub, readClubs } from '../../records/clubs/reading';
import { readSquad } from '../../records/members/players';

export function serveClubs({ serveBySeason, db }: Context) {
  serveBySeason(clubRoutes.list, async (season) => ({ clubs: await readClubs(db, season.id) }));

  serveBySeason(clubRoutes.one, async (season, { params: { id } }) => ({
    ...(await readClub(db, season.id, id)),
    squad: await readSquad(db, season.id, id),
  }));
}
