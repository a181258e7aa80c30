import { isGoal, type Snapshot } from '@floodlit/league/matches';
import { and, eq } from 'drizzle-orm';
import { compact, isEqual, pick, uniq } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import { insertMany } from '../../platform/database/bulk';
import { isAmong } from '../../platform/database/columns';
import { readBannedIds } from '../../records/bans/reading';
import { matchBanRules } from '../../records/bans/tables';
import type { MatchChange } from '../../records/matches/editing';
import { matchPlayers } from '../../records/matches/tables';
import { BAN_RULES, readSeason } from '../../records/seasons/reading';
import type { LeagueWriting } from '../../records/writing';

declare module '../../records/writing' {
  interface FollowedChanges {
    /** The ids of the members whose bans may have changed. */
    bans: string[];
  }
}

/** Home follows `team` and not `bans`, so only these players' Homes refetch. */
export function announceBans({ announce }: Writing, playerIds: string[]) {
  announce('stale', { topics: ['bans'] });
  announce('stale', { topics: ['team'], memberIds: playerIds });
}

export async function storeBanRulesAtKickoff(changes: MatchChange[], { db }: Writing) {
  const started = changes.filter(
    ({ before, after }) => before.status === 'scheduled' && after.status !== 'scheduled',
  );
  if (!started[0]) return;
  const rules = pick(await readSeason(db, started[0].after.seasonId), BAN_RULES);
  const ids = started.map(({ after }) => after.id);
  await db.delete(matchBanRules).where(isAmong(matchBanRules.matchId, ids));
  await insertMany(
    db,
    matchBanRules,
    ids.map((matchId) => ({ ...rules, matchId })),
  );
}

/** Until kick-off a banned player is only hidden from the lineup, so that lifting the ban gives their place back. */
export async function dropBannedAtKickoff({ before, after }: MatchChange, writing: Writing) {
  if (before.actualKickoff || !after.actualKickoff) return;
  const { db } = writing;
  const inMatch = eq(matchPlayers.matchId, after.id);
  const namedIds = (await db.select().from(matchPlayers).where(inMatch)).map(({ memberId }) => memberId);
  const bannedIds = await readBannedIds(db, after, namedIds, { isKickingOff: true });
  if (bannedIds.length === 0) return;
  await db.delete(matchPlayers).where(and(inMatch, isAmong(matchPlayers.memberId, bannedIds)));
  announceBans(writing, bannedIds);
}

const cardsIn = ({ events }: Snapshot) =>
  events.flatMap((event) => (isGoal(event) ? [] : pick(event, ['id', 'type', 'playerId'])));

function playersWithChangedCards({ before, after }: MatchChange) {
  const cardsOf = (match: Snapshot, id: string) => cardsIn(match).filter(({ playerId }) => playerId === id);
  const booked = uniq(compact([...cardsIn(before), ...cardsIn(after)].map(({ playerId }) => playerId)));
  return booked.filter((id) => !isEqual(cardsOf(before, id), cardsOf(after, id)));
}

export async function announceBansOfCards(change: MatchChange, writing: LeagueWriting) {
  const playerIds = playersWithChangedCards(change);
  if (playerIds.length === 0) return;
  const { after } = change;
  const { db } = writing;
  const startedUnder = await db.select().from(matchBanRules).where(eq(matchBanRules.matchId, after.id));
  const rules = [...startedUnder, await readSeason(db, after.seasonId)];
  if (!rules.some(({ sendingOffBan, yellowsPerBan }) => sendingOffBan || yellowsPerBan)) return;
  announceBans(writing, playerIds);
  await writing.followUp('bans', playerIds);
}
