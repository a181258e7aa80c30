import { isUploaded } from '@floodlit/league/api';
import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import { RSVP_NAMES, RsvpAnswer } from '@floodlit/league/events';
import { fromTenths } from '@floodlit/league/fantasy';
import { isOver } from '@floodlit/league/matches';
import { and, eq, isNull } from 'drizzle-orm';
import { keyBy, sortBy, sumBy } from 'es-toolkit';
import type { Context } from '../../context';
import { isAmong } from '../../platform/database/columns';
import { byName } from '../../platform/database/sorting';
import type { Database } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import { readClubNames, readClubs } from '../../records/clubs/reading';
import { readLeagueTable } from '../../records/matches/leagueTable';
import { selectMatches } from '../../records/matches/reading';
import { readPlayersWithClubs, seasonRecordsOf } from '../../records/matches/seasonRecords';
import { matches } from '../../records/matches/tables';
import { readMembers } from '../../records/members/reading';
import { members } from '../../records/members/tables';
import { CURRENT_SEASON } from '../../records/seasons/reading';
import type { SeasonRow } from '../../records/seasons/tables';
import { events, rsvps } from '../events/tables';
import { csvOf } from './csv';

/** An uploaded picture has no link that works elsewhere, and an empty cell keeps it. */
const linkTo = (url: string | null) => (url && !isUploaded(url) ? url : null);

export async function membersFile({ db }: Context, season: SeasonRow) {
  const nameOf = await readClubNames(db, season.id);
  const isCurrent = season.state === 'current';
  const listed = (await readMembers(db, season.id)).filter(
    (member) => member.clubId || (isCurrent && (member.grants.admin || member.season === season.name)),
  );
  return csvOf(listed.sort(byName), {
    name: ({ name }) => name,
    email: ({ email }) => email,
    gender: ({ gender }) => gender,
    club: ({ clubId }) => clubId && nameOf(clubId),
    position: ({ position }) => position,
    role: ({ role }) => role,
    status: ({ status }) => status,
    member_no: ({ memberNo }) => memberNo,
    photo_url: ({ photoUrl }) => linkTo(photoUrl),
    price: ({ startingTenths }) => startingTenths && fromTenths(startingTenths),
    shirt_no: ({ shirtNumber }) => shirtNumber,
  });
}

export const clubsFile = async ({ db }: Context, season: SeasonRow) =>
  csvOf(await readClubs(db, season.id), {
    name: ({ name }) => name,
    short_name: ({ shortName }) => shortName,
    crest_url: ({ crestUrl }) => linkTo(crestUrl),
  });

export async function fixturesFile({ db, settings: { TIME_ZONE: timeZone } }: Context, season: SeasonRow) {
  const nameOf = await readClubNames(db, season.id);
  // An abandoned match's replay stands for it.
  const programme = await selectMatches(
    db,
    and(eq(matches.seasonId, season.id), isNull(matches.abandonedAt)),
  );
  return csvOf(sortBy(programme, ['week', 'scheduledKickoff', 'arena']), {
    week: ({ week }) => week,
    date: ({ scheduledKickoff }) => ({ asItStands: dayLabel(scheduledKickoff, timeZone, 'yyyy-MM-dd') }),
    time: ({ scheduledKickoff }) => ({ asItStands: timeLabel(scheduledKickoff, timeZone) }),
    arena: ({ arena }) => arena,
    home: ({ homeId }) => nameOf(homeId),
    away: ({ awayId }) => nameOf(awayId),
    home_goals: (match) => (isOver(match) ? match.homeGoals : null),
    away_goals: (match) => (isOver(match) ? match.awayGoals : null),
    status: ({ calledOff, awardReason, status }) => calledOff?.kind ?? (awardReason ? 'awarded' : status),
  });
}

export async function tableFile({ db }: Context, season: SeasonRow) {
  const { clubs, adjustments, rows } = await readLeagueTable(db, season.id);
  const clubOf = keyBy(clubs, ({ id }) => id);
  return csvOf(rows, {
    position: ({ position }) => position,
    club: ({ clubId }) => clubOf[clubId]?.name,
    played: ({ played }) => played,
    won: ({ won }) => won,
    drawn: ({ drawn }) => drawn,
    lost: ({ lost }) => lost,
    goals_for: ({ goalsFor }) => goalsFor,
    goals_against: ({ goalsAgainst }) => goalsAgainst,
    goal_difference: ({ goalsFor, goalsAgainst }) => goalsFor - goalsAgainst,
    adjustment: ({ clubId }) => sumBy(adjustments, (each) => (each.clubId === clubId ? each.points : 0)),
    points: ({ points }) => points,
    note: ({ clubId }) => clubOf[clubId]?.withdrawal && 'Withdrawn',
  });
}

export async function statsFile({ db, seasonMatches }: Context, season: SeasonRow) {
  const nameOf = await readClubNames(db, season.id);
  return csvOf(seasonRecordsOf(await readPlayersWithClubs(db, season), await seasonMatches(season)), {
    name: ({ name }) => name,
    club: ({ clubIds }) => clubIds.map(nameOf).join(', '),
    gender: ({ gender }) => gender,
    position: ({ position }) => position,
    appearances: ({ totals }) => totals.appearances,
    goals: ({ totals }) => totals.goals,
    assists: ({ totals }) => totals.assists,
    clean_sheets: ({ totals }) => totals.cleanSheets,
    yellow_cards: ({ totals }) => totals.yellows,
    red_cards: ({ totals }) => totals.reds,
  });
}

export async function guestsFile(db: Database, eventId: string) {
  found(await db.select({ id: events.id }).from(events).where(eq(events.id, eventId)), 'event');
  const replies = keyBy(
    await db.select().from(rsvps).where(eq(rsvps.eventId, eventId)),
    ({ memberId }) => memberId,
  );
  const repliers = (await readMembers(db, CURRENT_SEASON, isAmong(members.id, Object.keys(replies)))).sort(
    byName,
  );
  const nameOf = await readClubNames(db, CURRENT_SEASON);
  const guests = RsvpAnswer.options.flatMap((answer) =>
    repliers.filter(({ id }) => replies[id]?.answer === answer).map((member) => ({ ...member, answer })),
  );
  return csvOf(guests, {
    name: ({ name }) => name,
    email: ({ email }) => email,
    club: ({ clubId }) => clubId && nameOf(clubId),
    member_no: ({ memberNo }) => memberNo,
    answer: ({ answer }) => RSVP_NAMES[answer],
  });
}
