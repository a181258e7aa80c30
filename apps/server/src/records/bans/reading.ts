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
import { preparedAtOnce, selectRows } from '../../platform/database/json';
import { prepared, type Given } from '../../platform/database/prepared';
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

function selectConduct(db: Database, filter?: SQL) {
  const { id, type, playerId, matchId, minute, recordedAt, deletedAt } = matchEvents;
  const { seasonId, actualKickoff, scheduledKickoff } = matches;
  const isWanted = and(isNull(members.erasedAt), filter);
  const card = { id, type, playerId, minute, recordedAt, memberId: members.id };
  return {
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
  };
}

const findAllConduct = preparedAtOnce((db) => selectConduct(db));
const findConductOf = preparedAtOnce((db, memberIds: Given<string[]>) =>
  selectConduct(db, isAmong(members.id, memberIds)),
);

async function readConduct(db: Database, memberIds?: string[]): Promise<Conduct[]> {
  const { cards, rulings } = await (memberIds ? findConductOf(db, memberIds) : findAllConduct(db));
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

const isSpellOf = (memberIds: Given<string[]>) =>
  and(isAmong(registrations.memberId, memberIds), isNotNull(registrations.startedAt));

function isMatchOf(db: Database, memberIds: Given<string[]>) {
  const theirs = (column: PgColumn) => db.select({ column }).from(registrations).where(isSpellOf(memberIds));
  return and(
    isNull(matches.calledOff),
    inArray(matches.seasonId, theirs(registrations.seasonId)),
    or(...[matches.homeId, matches.awayId].map((side) => inArray(side, theirs(registrations.clubId)))),
  );
}

const findPastOf = preparedAtOnce((db, memberIds: Given<string[]>) => ({
  spells: selectRows(db, SPELL).from(registrations).where(isSpellOf(memberIds)),
  started: selectRows(db, STARTED_MATCH)
    .from(matches)
    .where(and(isNotNull(matches.actualKickoff), isMatchOf(db, memberIds)))
    .orderBy(matches.actualKickoff, matches.scheduledKickoff, matches.arena, matches.id),
  parts: selectRows(db, PART).from(matchPlayers).where(isAmong(matchPlayers.memberId, memberIds)),
}));

const findScheduledOf = prepared((db, memberIds: Given<string[]>) =>
  selectMatches(db, and(NOT_IN_DRAFT, eq(matches.status, 'scheduled'), isMatchOf(db, memberIds))),
);

/** Gives each player's absences, from whichever club was theirs at the time. */
async function readAbsences(db: Database, memberIds: string[], kickingOffId?: string) {
  const { spells, started, parts } = await findPastOf(db, memberIds);
  const scheduled = await findScheduledOf(db, memberIds);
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
 * The bans of these members, or else of all, served or not. The lineups of the match `kickingOffId` have yet to lose
 * their banned players, so being named in them isn't taken for playing.
 */
export async function readBans(db: Database, among?: string[], kickingOffId?: string) {
  const incurred = groupBy((await readConduct(db, among)).flatMap(incurredBans), ({ memberId }) => memberId);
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
  const bans = await readBans(db, among, isKickingOff ? match.id : undefined);
  const covering = bans.filter((ban) => (needsDate ? ban.matchesLeft > 0 : ban.matchIds.includes(match.id)));
  return uniq(covering.map(({ memberId }) => memberId));
}
