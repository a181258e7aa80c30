import type { Club } from '@floodlit/league/clubs';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { byName } from '../../platform/database/sorting';
import type { Database } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import type { SeasonId } from '../seasons/reading';
import { seasons } from '../seasons/tables';
import { seasonClubs } from './tables';

const { seasonId, clubId, ...details } = getTableColumns(seasonClubs);
const CLUB_COLUMNS = { id: clubId, ...details };

/** A season's clubs, by name. */
export const readClubs = async (db: Database, season: SeasonId, filter?: SQL): Promise<Club[]> =>
  (
    await db
      .select(CLUB_COLUMNS)
      .from(seasonClubs)
      .where(and(eq(seasonId, season), filter))
  ).sort(byName);

export const readClub = async (db: Database, season: SeasonId, id: string) =>
  found(await readClubs(db, season, eq(clubId, id)), 'club');

/** Gives a club's name in this season, from its id. */
export async function readClubNames(db: Database, season: SeasonId) {
  const names = new Map((await readClubs(db, season)).map(({ id, name }) => [id, name]));
  return (id: string) => names.get(id) ?? '';
}

/** Every club that the league has had, each as in its latest season and not withdrawn. */
export async function readAllClubs(db: Database): Promise<Club[]> {
  const latest = await db
    .selectDistinctOn([clubId], CLUB_COLUMNS)
    .from(seasonClubs)
    .innerJoin(seasons, eq(seasons.id, seasonId))
    .orderBy(clubId, desc(seasons.sequence));
  return latest.map((club) => ({ ...club, withdrawal: null }));
}
