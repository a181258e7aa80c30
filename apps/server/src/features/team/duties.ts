import type { Member } from '@floodlit/league/accounts';
import { preparationOf, type Duties } from '@floodlit/league/team';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import { selectMatches, THIS_SEASON } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { readRegistrations } from '../../records/members/players';
import { registrations } from '../../records/members/tables';
import { CURRENT_SEASON } from '../../records/seasons/reading';
import { readDugout } from './dugout';
import { asSeenBy, readOpenResults } from './signoffs';

const DEPARTURE_SHOWN_DAYS = 14;

async function readDepartures(db: Database, clubId: string) {
  const since = subDays(Date.now(), DEPARTURE_SHOWN_DAYS).toISOString();
  const atClub = await readRegistrations(db, CURRENT_SEASON, eq(registrations.clubId, clubId));
  return Object.values(keyBy(atClub, ({ id }) => id))
    .flatMap(({ id, name, endedAt }) =>
      endedAt && endedAt > since ? { memberId: id, name, at: endedAt } : [],
    )
    .sort((a, b) => b.at.localeCompare(a.at));
}

export async function readDuties(db: Database, { clubId }: Member): Promise<Duties> {
  if (!clubId) return { fixtures: [], results: [], departures: [] };
  const isOurs = and(THIS_SEASON, or(eq(matches.homeId, clubId), eq(matches.awayId, clubId)));
  const inPlay = await selectMatches(db, and(isOurs, inArray(matches.status, ['live', 'halftime'])));
  const isToCome = and(eq(matches.status, 'scheduled'), isNull(matches.calledOff));
  const next = await selectMatches(db, and(isOurs, isToCome)).limit(1);

  const fixtures = [];
  for (const match of [...inPlay, ...next])
    fixtures.push(preparationOf(match, await readDugout(db, match, clubId)));
  const open = await readOpenResults(db, isOurs);
  return {
    fixtures,
    results: open.map(({ match, signoffs }) => ({ match, signoffs: asSeenBy(clubId, signoffs) })),
    departures: await readDepartures(db, clubId),
  };
}
