import { randomBytes } from 'node:crypto';
import { permissionsOf } from '@floodlit/league/accounts';
import { and, eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { found, notFound } from '../../platform/http/refusal';
import { demandAccess } from '../../records/members/access';
import { lockMember, readMembers } from '../../records/members/reading';
import { members } from '../../records/members/tables';
import { CURRENT_SEASON } from '../../records/seasons/reading';
import { readLeagueSettings } from '../../records/settings/leagueSettings';
import { readEntries } from './entries';
import { withSequences, type FeedState } from './sequences';
import { calendarFeeds, type FeedRow } from './tables';

export const selectOwnFeed = (db: Database, memberId: string) =>
  db.select({ secret: calendarFeeds.secret }).from(calendarFeeds).where(eq(calendarFeeds.memberId, memberId));

export async function turnOnFeed({ db, announce }: Writing, memberId: string) {
  // A member who is being erased must not get a feed just after theirs was deleted.
  demandAccess(await lockMember(db, memberId), 'member');
  await db
    .insert(calendarFeeds)
    .values({ memberId, secret: randomBytes(24).toString('base64url'), createdAt: new Date().toISOString() })
    .onConflictDoNothing();
  announce('stale', { topics: ['calendar'], memberIds: [memberId] });
  return found(await selectOwnFeed(db, memberId), 'calendar');
}

export async function turnOffFeed({ db, announce }: Writing, memberId: string) {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.memberId, memberId));
  announce('stale', { topics: ['calendar'], memberIds: [memberId] });
}

/** False if another fetch has stored a change meanwhile, since two versions must not share a SEQUENCE. */
async function storeServed(db: Database, { secret, sequence, served }: FeedRow, state: FeedState) {
  if (isEqual(state.served, served)) return true;
  const stored = await db
    .update(calendarFeeds)
    .set(state)
    .where(and(eq(calendarFeeds.secret, secret), eq(calendarFeeds.sequence, sequence)))
    .returning({ sequence: calendarFeeds.sequence });
  return stored.length > 0;
}

/** What the feed holds now, which it stores as served. */
export async function readFeed(db: Database, secret: string) {
  const hasSecret = eq(calendarFeeds.secret, secret);
  for (;;) {
    const feed = found(await db.select().from(calendarFeeds).where(hasSecret), 'calendar');
    const [member] = await readMembers(db, CURRENT_SEASON, eq(members.id, feed.memberId));
    if (!member || !permissionsOf(member).seeLeague) throw notFound('calendar');
    const { name, address, arenas } = await readLeagueSettings(db);
    // The address is in every link, so a new one changes every entry.
    const listed = (await readEntries(db, member.id, arenas)).map((entry) => ({ ...entry, address }));
    const { entries, state } = withSequences(listed, feed, Date.now());
    if (await storeServed(db, feed, state)) return { name, address, entries };
  }
}
