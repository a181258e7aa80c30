import { clubs } from '@floodlit/server/records/clubs/tables';
import type { Database } from '@floodlit/server/platform/database/store';
import { lineups } from '@floodlit/server/records/matches/lineupTables';
import { matches, matchEvents } from '@floodlit/server/records/matches/tables';
import { insertMembers, insertRows } from '../insert';
import type { SampleLeague } from '../league';

export default async function seedClubsAndMatches(db: Database, league: SampleLeague) {
  await insertRows(db, clubs, league.clubs);
  await insertMembers(db, league.members);
  await insertRows(db, matches, league.matches);
  await insertRows(db, lineups, league.lineups);
  await insertRows(db, matchEvents, league.events);
}
