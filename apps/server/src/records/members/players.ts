import type { Player } from '@floodlit/league/accounts';
import { and, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { isAmong } from '../../platform/database/columns';
import { selectRows } from '../../platform/database/json';
import { byName } from '../../platform/database/sorting';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Database } from '../../platform/database/store';
import type { SeasonId } from '../seasons/reading';
import { members, registrations } from './tables';

const { id, name, photoUrl } = members;
const { gender, clubId, position, shirtNumber, role, startedAt, endedAt, startingTenths } = registrations;

/** Only the fields that other members may see. */
const PLAYER = { id, name, photoUrl, gender, clubId, position, shirtNumber, role };

/** A player as they were from one time to another. `id` is the member's. */
export type Registration = Player & {
  startedAt: string;
  endedAt: string | null;
  startingTenths: number | null;
};

const hasStartedIn = (seasonId: SeasonId | Given<string>) =>
  and(eq(registrations.seasonId, seasonId), isNotNull(startedAt));

/** Picks the registrations of those who are in a squad, or were when the season closed. */
export const isInSquad = (seasonId: SeasonId) => and(hasStartedIn(seasonId), isNull(endedAt));

/** The squads' players, by name. */
export async function readPlayers(db: Database, seasonId: SeasonId, filter?: SQL): Promise<Player[]> {
  const rows = await db
    .select(PLAYER)
    .from(registrations)
    .innerJoin(members, eq(id, registrations.memberId))
    .where(and(isInSquad(seasonId), filter))
    .orderBy(id);
  return rows.sort(byName);
}

export const readSquad = (db: Database, seasonId: SeasonId, ofClub: string) =>
  readPlayers(db, seasonId, eq(clubId, ofClub));

/** A season's registrations, ended ones too, earliest first. */
export const readRegistrations = (db: Database, seasonId: SeasonId | Given<string>, filter?: SQL) =>
  db
    .select({ ...PLAYER, startedAt: sql`${startedAt}`.mapWith(startedAt), endedAt, startingTenths })
    .from(registrations)
    .innerJoin(members, eq(id, registrations.memberId))
    .where(and(hasStartedIn(seasonId), filter))
    .orderBy(endedAt, startedAt, id);

/** The registrations at these clubs, earliest first, with only the fields that tell namesakes apart. */
export const readShirtsAt = prepared((db, seasonId: Given<string>, clubIds: Given<string[]>) =>
  selectRows(db, { id, name, clubId, position, shirtNumber, endedAt })
    .from(registrations)
    .innerJoin(members, eq(id, registrations.memberId))
    .where(and(hasStartedIn(seasonId), isAmong(clubId, clubIds)))
    .orderBy(endedAt, startedAt),
);

/** All the registrations of the players who have been at one of these clubs. */
export const readRegistrationsThrough = prepared((db, seasonId: Given<string>, clubIds: Given<string[]>) => {
  const { memberId } = registrations;
  const players = db
    .select({ memberId })
    .from(registrations)
    .where(and(eq(registrations.seasonId, seasonId), isAmong(clubId, clubIds)));
  return readRegistrations(db, seasonId, inArray(memberId, players));
});

/** Of one player's registrations, the one that held at this time, or else the next to start. */
export const registrationAt = <Held extends Pick<Registration, 'endedAt'>>(
  own: readonly Held[],
  time: string,
) => own.find((registration) => !registration.endedAt || registration.endedAt > time);

export const asPlayer = ({ startedAt, endedAt, startingTenths, ...player }: Registration): Player =>
  endedAt ? { ...player, role: 'member', hasLeft: true } : player;

/** Each player as their latest registration has them, by name. */
export const latestOf = (all: readonly Registration[]) =>
  [...new Map(all.map((registration) => [registration.id, registration])).values()]
    .map(asPlayer)
    .sort((a, b) => byName(a, b) || a.id.localeCompare(b.id));
