import type { Naming } from '@floodlit/league/notice-causes';
import type { Database } from '../../platform/database/store';
import { readClubNames } from '../clubs/reading';
import { CURRENT_SEASON } from '../seasons/reading';
import { readArenaNames } from '../settings/leagueSettings';

/** What a notice needs to describe a match of the current season. */
export async function readNaming(db: Database, timeZone: string): Promise<Naming> {
  const nameOf = await readClubNames(db, CURRENT_SEASON);
  return {
    // A club's matches are deleted in the same write as the club.
    clubName: (id) => nameOf(id) || 'Former club',
    arenaName: await readArenaNames(db),
    timeZone,
  };
}
