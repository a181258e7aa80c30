import { incurredBans, withMatchesServed, type Absence, type Conduct } from '@floodlit/league/bans';
import {
  isOutstanding,
  inMatchOrder,
  involves,
  isComing,
  isOver,
  type Match,
} from '@floodlit/league/matches';
import { and, eq, getTableColumns, inArray, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { groupBy, memoize, pick, sortBy, uniq, uniqBy } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import { readAtOnce, selectRows } from '../../platform/database/json';
import type { Database } from '../../platform/database/store';
import { NOT_IN_DRAFT, selectMatches } from '../matches/reading';
import { matches, matchEvents, matchPlayers } from '../matches/tables';
import { members, registrations } from '../members/tables';
import { BAN_RULES } from '../seasons/reading';
import { banRulings, matchBanRules } from './tables';

const SPELL = pick(getTableColumns(registrations), [
  'memberId',
  'seasonId',
  'clubId',
  'startedAt',
  'endedAt',
]);
const STARTED_MATCH = pick(getTableColumns(matches), [
  'id',
  'seasonId',
  'homeId',
  'awayId',
  'status',
  'actualKickoff',
]);
const PART = pick(getTableColumns(matchPlayers), ['matchId', 'memberId']);

async function readConduct(db: Database, filter?: SQL): Promise<Conduct[]> {
  const { id, type, playerId, matchId, minute, recordedAt, deletedAt } = matchEvents;
  const { seasonId, actualKickoff, scheduledKickoff } = matches;
  const isWanted = and(isNull(members.erasedAt), filter);
  const card = { id, type, playerId, minute, recordedAt, memberId: members.id };
  const { cards, rulings } = await readAtOnce(db, {
    cards: selectRows(db, {
      ...card,
      ...getTableColumns(matchBanRules),
      seasonId,
      actualKickoff,
      scheduledKickoff,
    })
      .from(matchEvents)
      .innerJoin(matchBanRules, eq(matchBanRules.matchId, matchId))
      .innerJoin(matches, eq(matches.id, matchId))
      .innerJoin(members, eq(members.id, playerId))
      .where(and(inArray(type, ['yellow', 'red']), isNull(deletedAt), isWanted)),
    rulings: selectRows(db, getTableColumns(banRulings))
      .from(banRulings)
      .innerJoin(members, eq(members.id, banRulings.memberId))
      .where(isWanted)
      .orderBy(banRulings.id),
  });
  const cardsOf = groupBy(cards, ({ memberId }) => memberId);
  const rulingsOf = groupBy(rulings, ({ memberId }) => memberId);

  return Object.keys({ ...cardsOf, ...rulingsOf })
    .sort()
    .map((memberId) => {
      const own = inMatchOrder(cardsOf[memberId] ?? []);
      const bookings = uniqBy(own, (shown) => shown.matchId).map((first) => ({
        ...pick(first, ['matchId', 'seasonId', ...BAN_RULES]),
        kickoff: first.actualKickoff ?? first.scheduledKickoff,
        cards: own.filter((shown) => shown.matchId === first.matchId),
      }));
      return { memberId, bookings: sortBy(bookings, ['kickoff']), rulings: rulingsOf[memberId] ?? [] };
    });
}

/** Gives each player's absences, from whichever club was theirs at the time. */
async function readAbsences(db: Database, memberIds: string[], kickingOffId?: string) {
  const isTheirSpell = and(isAmong(registrations.memberId, memberIds), isNotNull(registrations.startedAt));
  const theirs = (column: PgColumn) => db.select({ column }).from(registrations).where(isTheirSpell);
  const isTheirMatch = and(
    isNull(matches.calledOff),
    inArray(matches.seasonId, theirs(registrations.seasonId)),
    or(...[matches.homeId, matches.awayId].map((side) => inArray(side, theirs(registrations.clubId)))),
  );
  const { spells, started, parts } = await readAtOnce(db, {
    spells: selectRows(db, SPELL).from(registrations).where(isTheirSpell),
    started: selectRows(db, STARTED_MATCH)
      .from(matches)
      .where(and(isNotNull(matches.actualKickoff), isTheirMatch))
      .orderBy(matches.actualKickoff, matches.scheduledKickoff, matches.arena, matches.id),
    parts: selectRows(db, PART).from(matchPlayers).where(isAmong(matchPlayers.memberId, memberIds)),
  });
  const scheduled = await selectMatches(db, and(NOT_IN_DRAFT, eq(matches.status, 'scheduled'), isTheirMatch));
  const inOrderOfPlay = [...started, ...scheduled.filter((match) => isComing(match, Date.now()))];
  const matchesOf = memoize(
    (clubIds: string[]) => inOrderOfPlay.filter((match) => clubIds.some((id) => involves(match, id))),
    { getCacheKey: String },
  );
  const partsOf = groupBy(parts, ({ memberId }) => memberId);
  const spellsOf = groupBy(spells, ({ memberId }) => memberId);

  return (memberId: string) => {
    const [own, namedIn] = [
      spellsOf[memberId] ?? [],
      new Set(partsOf[memberId]?.map(({ matchId }) => matchId)),
    ];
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
  const needsDate = isOutstanding(match) && !isComing(match, Date.now());
  const bans = await readBans(db, isAmong(members.id, among), isKickingOff ? match.id : undefined);
  const covering = bans.filter((ban) => (needsDate ? ban.matchesLeft > 0 : ban.matchIds.includes(match.id)));
  return uniq(covering.map(({ memberId }) => memberId));
}
