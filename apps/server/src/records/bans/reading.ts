import { incurredBans, withMatchesServed, type Absence, type Conduct } from '@floodlit/league/bans';
import { inMatchOrder, involves, isComing, isOver, type Match } from '@floodlit/league/matches';
import { and, eq, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { groupBy, keyBy, memoize, sortBy, uniq, uniqBy } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { NOT_IN_DRAFT, selectMatches } from '../matches/reading';
import { matches, matchEvents, matchPlayers } from '../matches/tables';
import { members, registrations } from '../members/tables';
import { banRulings, matchBanRules } from './tables';

async function readConduct(db: Database, filter?: SQL): Promise<Conduct[]> {
  const { id, type, playerId, matchId, minute, recordedAt, deletedAt } = matchEvents;
  const { seasonId, actualKickoff, scheduledKickoff } = matches;
  const isWanted = and(isNull(members.erasedAt), filter);
  const cards = await db
    .select({
      ...{ id, type, playerId, minute, recordedAt, memberId: members.id },
      ...{ seasonId, actualKickoff, scheduledKickoff, rules: matchBanRules },
    })
    .from(matchEvents)
    .innerJoin(matchBanRules, eq(matchBanRules.matchId, matchId))
    .innerJoin(matches, eq(matches.id, matchId))
    .innerJoin(members, eq(members.id, playerId))
    .where(and(inArray(type, ['yellow', 'red']), isNull(deletedAt), isWanted));
  const ruled = await db
    .select({ ruling: banRulings })
    .from(banRulings)
    .innerJoin(members, eq(members.id, banRulings.memberId))
    .where(isWanted)
    .orderBy(banRulings.id);
  const cardsOf = groupBy(inMatchOrder(cards), ({ memberId }) => memberId);
  const rulingsOf = groupBy(
    ruled.map(({ ruling }) => ruling),
    ({ memberId }) => memberId,
  );

  return Object.keys({ ...cardsOf, ...rulingsOf }).map((memberId) => {
    const own = cardsOf[memberId] ?? [];
    const bookings = uniqBy(own, ({ rules }) => rules.matchId).map((first) => ({
      ...first.rules,
      seasonId: first.seasonId,
      kickoff: first.actualKickoff ?? first.scheduledKickoff,
      cards: own.filter(({ rules }) => rules.matchId === first.rules.matchId),
    }));
    return { memberId, bookings: sortBy(bookings, ['kickoff']), rulings: rulingsOf[memberId] ?? [] };
  });
}

/** The matches that have kicked off, then those to come. The first are many, so only what a ban needs is read. */
async function readInOrderOfPlay(db: Database, filter: SQL | undefined) {
  const { id, seasonId, homeId, awayId, status, actualKickoff } = matches;
  const isOn = and(isNull(matches.calledOff), filter);
  const started = await db
    .select({ id, seasonId, homeId, awayId, status, actualKickoff })
    .from(matches)
    .where(and(isOn, isNotNull(actualKickoff)))
    .orderBy(actualKickoff, matches.scheduledKickoff, matches.arena, id);
  const scheduled = await selectMatches(db, and(isOn, NOT_IN_DRAFT, eq(status, 'scheduled')));
  return [...started, ...scheduled.filter((match) => isComing(match, Date.now()))];
}

/** Gives each player's absences, from whichever club was theirs at the time. */
async function readAbsences(db: Database, memberIds: string[], kickingOffId?: string) {
  const spells = await db
    .select()
    .from(registrations)
    .where(and(isAmong(registrations.memberId, memberIds), isNotNull(registrations.startedAt)));
  const clubIds = uniq(spells.map(({ clubId }) => clubId));
  const programme = await readInOrderOfPlay(
    db,
    and(
      isAmong(matches.seasonId, uniq(spells.map(({ seasonId }) => seasonId))),
      or(isAmong(matches.homeId, clubIds), isAmong(matches.awayId, clubIds)),
    ),
  );
  const matchesOf = memoize(
    (ids: string[]) => programme.filter((match) => ids.some((id) => involves(match, id))),
    { getCacheKey: String },
  );
  const parts = await db
    .select({ memberId: matchPlayers.memberId, matchIds: sql<string[]>`json_agg(${matchPlayers.matchId})` })
    .from(matchPlayers)
    .where(isAmong(matchPlayers.memberId, memberIds))
    .groupBy(matchPlayers.memberId);
  const partsOf = keyBy(parts, ({ memberId }) => memberId);
  const spellsOf = groupBy(spells, ({ memberId }) => memberId);

  return (memberId: string) => {
    const [own, namedIn] = [spellsOf[memberId] ?? [], new Set(partsOf[memberId]?.matchIds)];
    return matchesOf(uniq(own.map(({ clubId }) => clubId))).flatMap((match): Absence[] => {
      const { id: matchId, actualKickoff: kickoff } = match;
      const isAtClub = own.some(
        ({ seasonId, clubId, startedAt, endedAt }) =>
          seasonId === match.seasonId &&
          involves(match, clubId) &&
          (kickoff ? startedAt && startedAt <= kickoff && (!endedAt || endedAt > kickoff) : !endedAt),
      );
      const tookPart = kickoff && matchId !== kickingOffId && namedIn.has(matchId);
      return isAtClub && !tookPart ? [{ matchId, kickoff, isOver: isOver(match) }] : [];
    });
  };
}

/**
 * The bans of the members who pass `filter`, served or not. The lineups of the match `kickingOffId` have yet to lose
 * their banned players, so being named in them isn't taken for playing.
 */
export async function readBans(db: Database, filter?: SQL, kickingOffId?: string) {
  const incurred = groupBy((await readConduct(db, filter)).flatMap(incurredBans), ({ memberId }) => memberId);
  const memberIds = Object.keys(incurred);
  if (memberIds.length === 0) return [];
  const absencesOf = await readAbsences(db, memberIds, kickingOffId);
  return Object.entries(incurred).flatMap(([memberId, own]) => withMatchesServed(own, absencesOf(memberId)));
}

/** Those of these players who must miss a match. One that needs a new date may be the next, so any standing ban covers it. */
export async function readBannedIds(
  db: Database,
  match: Match,
  among: string[],
  { isKickingOff = false } = {},
) {
  const needsDate =
    match.status === 'scheduled' && match.calledOff?.kind !== 'cancelled' && !isComing(match, Date.now());
  const bans = await readBans(db, isAmong(members.id, among), isKickingOff ? match.id : undefined);
  const covering = bans.filter((ban) => (needsDate ? ban.matchesLeft > 0 : ban.matchIds.includes(match.id)));
  return uniq(covering.map(({ memberId }) => memberId));
}
