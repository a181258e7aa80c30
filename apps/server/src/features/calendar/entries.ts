import type { Arenas } from '@floodlit/league/identity';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { subYears } from 'date-fns/subYears';
import { and, between, eq, exists, getTableColumns, gt, inArray, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { capitalize, compact, pick } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import { seasonClubs } from '../../records/clubs/tables';
import { NOT_IN_DRAFT } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { registrations } from '../../records/members/tables';
import { seasons } from '../../records/seasons/tables';
import { alertPrefs } from '../alerts/tables';
import { events, rsvps } from '../events/tables';

// Neither is recorded, but a calendar needs an end.
const HALF_TIME_MINUTES = 5;
const EVENT_HOURS = 2;

/** A match or an event, as a calendar shows it. */
export interface Entry {
  id: string;
  title: string;
  startsAt: Date;
  endsAt: Date;
  place: string;
  details: string[];
  /** Its screen in the app. */
  path: string;
  isOff: boolean;
  hasAlarm: boolean;
}

const [home, away] = [alias(seasonClubs, 'home'), alias(seasonClubs, 'away')];

/** This season's matches of the member's club, and those that kicked off while they were at an earlier one. */
function selectOwnMatches(db: Database, memberId: string, since: string) {
  const { seasonId, clubId, startedAt, endedAt } = registrations;
  const isAtClubNow = and(isNull(endedAt), eq(seasons.state, 'current'));
  const wasAtClubThen = between(matches.actualKickoff, startedAt, sql`coalesce(${endedAt}, 'infinity')`);
  const registration = db
    .select({ clubId })
    .from(registrations)
    .where(
      and(
        eq(registrations.memberId, memberId),
        eq(seasonId, matches.seasonId),
        inArray(clubId, sql`(${matches.homeId}, ${matches.awayId})`),
        or(isAtClubNow, wasAtClubThen),
      ),
    );
  const columns = getTableColumns(matches);
  return db
    .select({
      ...pick(columns, ['id', 'week', 'arena', 'scheduledKickoff', 'actualKickoff', 'periodMinutes']),
      ...pick(columns, ['calledOff', 'awardReason']),
      homeName: home.name,
      awayName: away.name,
    })
    .from(matches)
    .innerJoin(seasons, eq(seasons.id, matches.seasonId))
    .innerJoin(home, and(eq(home.seasonId, matches.seasonId), eq(home.clubId, matches.homeId)))
    .innerJoin(away, and(eq(away.seasonId, matches.seasonId), eq(away.clubId, matches.awayId)))
    .where(and(NOT_IN_DRAFT, gt(matches.scheduledKickoff, since), exists(registration)))
    .orderBy(matches.scheduledKickoff, matches.id);
}

/** It holds no score, so that a goal changes nobody's calendar. */
function matchEntry(match: Awaited<ReturnType<typeof selectOwnMatches>>[number], arenas: Arenas) {
  const walkover =
    match.awardReason && !match.actualKickoff ? { kind: 'walkover', reason: match.awardReason } : null;
  const off = match.calledOff ?? walkover;
  const { name, address } = arenas[match.arena];
  return {
    id: match.id,
    title: `${off ? `${capitalize(off.kind)}: ` : ''}${match.homeName} v ${match.awayName}`,
    startsAt: new Date(match.scheduledKickoff),
    endsAt: addMinutes(match.scheduledKickoff, 2 * match.periodMinutes + HALF_TIME_MINUTES),
    place: compact([name, address]).join(', '),
    details: compact([`Week ${match.week}`, off?.reason]),
    path: `/match/${match.id}`,
    isOff: off !== null,
  };
}

const selectOwnEvents = (db: Database, memberId: string, since: string) =>
  db
    .select({ event: events })
    .from(events)
    .innerJoin(rsvps, eq(rsvps.eventId, events.id))
    .where(and(eq(rsvps.memberId, memberId), eq(rsvps.answer, 'going'), gt(events.startsAt, since)))
    .orderBy(events.startsAt, events.id);

const eventEntry = ({ id, title, startsAt, venue, isCancelled }: typeof events.$inferSelect) => ({
  id,
  title: isCancelled ? `Cancelled: ${title}` : title,
  startsAt: new Date(startsAt),
  endsAt: addHours(startsAt, EVENT_HOURS),
  place: venue,
  details: [],
  path: '/events',
  isOff: isCancelled,
});

/** A member's matches and events, from a year ago on. */
export async function readEntries(db: Database, memberId: string, arenas: Arenas): Promise<Entry[]> {
  const since = subYears(Date.now(), 1).toISOString();
  const [prefs] = await db.select().from(alertPrefs).where(eq(alertPrefs.memberId, memberId));
  return [
    ...(await selectOwnMatches(db, memberId, since)).map((match) => matchEntry(match, arenas)),
    ...(await selectOwnEvents(db, memberId, since)).map(({ event }) => eventEntry(event)),
  ].map((entry) => ({ ...entry, hasAlarm: prefs?.t10 === true && !entry.isOff }));
}
