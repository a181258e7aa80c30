import type { Member, Player } from '@floodlit/league/accounts';
import type { Match } from '@floodlit/league/matches';
import type { OwnReplies } from '@floodlit/league/replies';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, inArray, isNull, or } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { prepared, type Given } from '../../../platform/database/prepared';
import type { Database } from '../../../platform/database/store';
import { readBans } from '../../../records/bans/reading';
import { THIS_SEASON } from '../../../records/matches/reading';
import { matches, matchPlayers } from '../../../records/matches/tables';
import { ofSide } from '../sides';
import { replies, replyReminders } from '../tables';

const findReplies = prepared((db, matchId: Given<string>) =>
  db.select().from(replies).where(eq(replies.matchId, matchId)),
);

const findReminders = prepared((db, matchId: Given<string>, clubId: Given<string>) =>
  db.select().from(replyReminders).where(ofSide(replyReminders, { matchId, clubId })),
);

/** These players' replies, each with its player's name. One given at a former club stays stored, but is not read. */
export async function readReplies(db: Database, match: Match, players: Player[]) {
  const rows = await findReplies(db, match.id);
  const given = players.flatMap(({ id, clubId, name }) =>
    rows.filter((row) => row.memberId === id && row.clubId === clubId).map((row) => ({ ...row, name })),
  );
  const [standing, lapsed] = partition(given, ({ kickoff }) => kickoff === match.scheduledKickoff);
  return { replies: standing, lapsedReplies: lapsed.length };
}

export async function readRemindedAt(db: Database, match: Match, clubId: string) {
  const sent = await findReminders(db, match.id, clubId);
  return sent.find(({ kickoff }) => kickoff === match.scheduledKickoff)?.remindedAt ?? null;
}

export async function readOwnReplies(db: Database, { id, clubId }: Member): Promise<OwnReplies> {
  if (!clubId) return { replies: [], places: [], bannedFrom: [] };
  // A match stays listed for a day after it ends, so that undoing full time or a walkover needs no refetch.
  const hasJustEnded = gt(matches.fulltimeAt, subDays(Date.now(), 1).toISOString());
  const current = db
    .select({ id: matches.id })
    .from(matches)
    .where(and(THIS_SEASON, or(isNull(matches.fulltimeAt), hasJustEnded)));
  const isOwn = (table: typeof replies | typeof matchPlayers) =>
    and(eq(table.memberId, id), eq(table.clubId, clubId), inArray(table.matchId, current));
  const named = await db.select().from(matchPlayers).where(isOwn(matchPlayers)).orderBy(matchPlayers.matchId);
  return {
    replies: await db.select().from(replies).where(isOwn(replies)).orderBy(replies.kickoff),
    places: named.flatMap(({ matchId, place }) => (place ? { matchId, place } : [])),
    bannedFrom: (await readBans(db, [id])).flatMap((ban) => (ban.matchesLeft > 0 ? ban.matchIds : [])),
  };
}
