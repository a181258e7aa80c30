import { tableOf } from '@floodlit/league/table';
import { eq } from 'drizzle-orm';
import { readTogether, type Database } from '../../platform/database/store';
import { readAdjustments } from '../clubs/adjustments';
import { readClubs } from '../clubs/reading';
import { selectMatches } from './reading';
import { matches } from './tables';

/** A season's league table, with the clubs and adjustments that it was made from. */
export const readLeagueTable = (db: Database, seasonId: string) =>
  readTogether(db, async (moment) => {
    const clubs = await readClubs(moment, seasonId);
    const adjustments = await readAdjustments(moment, seasonId);
    const rows = tableOf(clubs, await selectMatches(moment, eq(matches.seasonId, seasonId)), adjustments);
    return { clubs, adjustments, rows };
  });
