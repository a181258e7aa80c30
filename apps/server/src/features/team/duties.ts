import type { Member } from '@floodlit/league/accounts';
import { isComing, isLive } from '@floodlit/league/matches';
import { preparationOf, type Duties } from '@floodlit/league/team';
import { subDays } from 'date-fns/subDays';
import { and, eq } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import { playedBy, selectMatches, THIS_SEASON } from '../../records/matches/reading';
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
  if (!clubId) return { clubId, fixtures: [], later: [], results: [], departures: [] };
  const isOurs = and(THIS_SEASON, playedBy([clubId]));
  const ours = await selectMatches(db, isOurs);
  const now = Date.now();
  const live = ours.filter((match) => isLive(match, now));
  const coming = ours.filter((match) => isComing(match, now));

  const fixtures = [];
  for (const match of [...live, ...coming.slice(0, 1)])
    fixtures.push(preparationOf(match, await readDugout(db, match, clubId)));
  const open = await readOpenResults(db, isOurs);
  return {
    clubId,
    fixtures,
    later: coming.slice(1),
    results: open.map(({ match, signoffs }) => ({ match, signoffs: asSeenBy(clubId, signoffs) })),
    departures: await readDepartures(db, clubId),
  };
}
