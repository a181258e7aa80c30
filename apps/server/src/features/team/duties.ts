import type { Member } from '@floodlit/league/accounts';
import { preparationOf, type Duties } from '@floodlit/league/team';
import { and, eq, inArray, or } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import { selectMatches, THIS_SEASON } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { readDugout } from './dugout';
import { asSeenBy, readOpenResults } from './signoffs';

export async function readDuties(db: Database, { clubId }: Member): Promise<Duties> {
  if (!clubId) return { fixtures: [], results: [] };
  const isOurs = or(eq(matches.homeId, clubId), eq(matches.awayId, clubId));
  const inPlay = await selectMatches(db, and(isOurs, inArray(matches.status, ['live', 'halftime'])));
  const isToCome = and(eq(matches.status, 'scheduled'), THIS_SEASON);
  const next = await selectMatches(db, and(isOurs, isToCome)).limit(1);

  const fixtures = [];
  for (const match of [...inPlay, ...next])
    fixtures.push(preparationOf(match, await readDugout(db, match, clubId)));
  const open = await readOpenResults(db, isOurs);
  return {
    fixtures,
    results: open.map(({ match, signoffs }) => ({ match, signoffs: asSeenBy(clubId, signoffs) })),
  };
}
