import { clubs } from '@floodlit/server/clubs/tables';
import type { Database } from '@floodlit/server/database/store';
import { lineups } from '@floodlit/server/lineups/tables';
import { matches, matchEvents } from '@floodlit/server/matches/tables';
import { insertMembers, insertRows } from '../insert';
import type { SampleLeague } from '../league';

export default async function seedClubsAndMatches(db: Database, league: SampleLeague) {
  await insertRows(db, clubs, league.clubs);
  await insertMembers(db, league.members);
  await insertRows(db, matches, league.matches);
  await insertRows(db, lineups, league.lineups);
  await insertRows(db, matchEvents, league.events);
}
