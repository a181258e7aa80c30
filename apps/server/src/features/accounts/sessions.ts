import { and, eq, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { found, signedOut } from '../../platform/http/refusal';
import type { Caller } from '../../records/members/access';
import { sessions } from '../../records/members/loginTables';
import { SESSION_DAYS } from '../../platform/sessions/tokens';
import { readMember } from '../../records/members/reading';

/** A session, and the generation that its next tokens carry. */
export interface Grant extends Caller {
  generation: number;
}

/** Their tokens stop working and their sockets close, on every instance. */
export async function endSessions({ db, announce }: Writing, filter: SQL) {
  const ended = await db.delete(sessions).where(filter).returning({ memberId: sessions.memberId });
  for (const memberId of new Set(ended.map((session) => session.memberId))) announce('account', { memberId });
}

export async function openSession(db: Database, memberId: string): Promise<Grant> {
  const isExpired = lt(sessions.refreshedAt, sql`now() - make_interval(days => ${SESSION_DAYS})`);
  await db.delete(sessions).where(and(eq(sessions.memberId, memberId), isExpired));
  const opened = await db
    .insert(sessions)
    .values({ memberId })
    .returning({ sessionId: sessions.id, generation: sessions.generation });
  return { ...found(opened, 'session'), member: await readMember(db, memberId) };
}

/**
 * A refresh token is good until a later one has been presented. So an app whose answer was lost
 * can ask again, and one that is ahead of a restored backup stays signed in.
 */
export async function renewSession(db: Database, { sessionId, generation }: Omit<Grant, 'member'>) {
  const [renewed] = await db
    .update(sessions)
    .set({ generation, refreshedAt: sql`now()` })
    .where(and(eq(sessions.id, sessionId), lte(sessions.generation, generation)))
    .returning();
  if (!renewed) throw signedOut();
  return { sessionId, generation: generation + 1, member: await readMember(db, renewed.memberId) };
}
