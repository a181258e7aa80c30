import { lastingLocks, roundsOf } from '@floodlit/league/fantasy';
import type { Match } from '@floodlit/league/matches';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import type { MatchChange } from '../../records/matches/editing';
import { THIS_SEASON } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { CURRENT_SEASON } from '../../records/seasons/reading';
import { fantasyLocks } from './tables';

declare module '../../platform/changes/changes' {
  interface ChangeKinds {
    /** A match's week or kick-off changed. */
    rescheduled: null;
  }
}

const DEADLINES = sql`hashtext('fantasy deadlines')`;
const CURRENT_LOCKS = eq(fantasyLocks.season, CURRENT_SEASON);

/** This season's rounds. With `earlier`, as they were while that match stood so. */
export async function readRounds(db: Database, earlier?: Match) {
  const { id, week, scheduledKickoff, actualKickoff } = matches;
  const programme = await db
    .select({ id, week, scheduledKickoff, actualKickoff })
    .from(matches)
    .where(THIS_SEASON)
    .orderBy(id);
  const kept = await db.select().from(fantasyLocks).where(CURRENT_LOCKS).orderBy(fantasyLocks.week);
  return roundsOf(
    programme.map((match) => (match.id === earlier?.id ? earlier : match)),
    kept.map((lock) => ({ week: lock.week, at: Date.parse(lock.at), whistledIn: lock.whistledIn })),
  );
}

/** Waits for any kick-off or move under way, and holds off the next until the transaction ends. */
export const holdDeadlines = (db: Database) =>
  db.execute(sql`select pg_advisory_xact_lock_shared(${DEADLINES})`);

/**
 * Locks are read off the programme, so no timer has to fire. Whatever is about to move or delete a
 * match first calls this, to write down those that have happened.
 */
export async function keepLocks(db: Database, change?: MatchChange) {
  await db.execute(sql`select pg_advisory_xact_lock(${DEADLINES})`);
  const isUndone = change?.before.actualKickoff && !change.after.actualKickoff;
  const rounds = await readRounds(db, change?.before);
  const locks = lastingLocks(rounds, Date.now(), isUndone ? change.before.id : undefined);
  if (isUndone) {
    await db.delete(fantasyLocks).where(and(CURRENT_LOCKS, gt(fantasyLocks.week, locks.at(-1)?.week ?? 0)));
  }
  if (locks.length === 0) return;
  const rows = locks.map(({ week, at, whistledIn }) => ({
    season: CURRENT_SEASON,
    week,
    at: new Date(at).toISOString(),
    whistledIn,
  }));
  await db.insert(fantasyLocks).values(rows).onConflictDoNothing();
}

/** Does nothing for a goal, a card or a later whistle. */
export async function keepLocksThrough(change: MatchChange, { db, announce }: Writing) {
  const timings = ['week', 'scheduledKickoff', 'actualKickoff'] as const;
  if (timings.every((field) => change.before[field] === change.after[field])) return;
  await keepLocks(db, change);
  announce('rescheduled', null);
}
