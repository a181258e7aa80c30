import { eq, inArray, sql } from 'drizzle-orm';
import type { Changes, Writing } from '../../platform/changes/changes';
import { DATABASE_TIME_MS, isAmong } from '../../platform/database/columns';
import type { MemberChange } from '../members/planning';
import { readOpenSeasons } from '../seasons/reading';
import { seasons } from '../seasons/tables';
import { matches } from './tables';

export const NEXT_REV = sql`greatest(${matches.rev} + 1, ${DATABASE_TIME_MS})`;

/**
 * Gives every match a new `rev`, so that each client takes the database's copy over its own. It locks the open
 * seasons' matches. A closed season takes one row, however many matches it has.
 */
export async function restampMatches({ db, announce }: Writing) {
  const isOpen = isAmong(
    matches.seasonId,
    (await readOpenSeasons(db)).map(({ id }) => id),
  );
  // Locked in one order, so that two instances doing this at once can't deadlock.
  const open = db.select({ id: matches.id }).from(matches).where(isOpen).orderBy(matches.id);
  await db
    .update(matches)
    .set({ rev: NEXT_REV })
    .where(sql`${matches.id} = any(array${open.for('no key update')})`);
  const closed = db
    .select({ id: seasons.id })
    .from(seasons)
    .where(eq(seasons.state, 'closed'))
    .orderBy(seasons.id);
  await db
    .update(seasons)
    .set({ leastRev: sql`greatest(${seasons.leastRev} + 1, ${DATABASE_TIME_MS})` })
    .where(inArray(seasons.id, closed.for('no key update')));
  announce('everything', null);
}

/** Timelines carry players' names. */
export async function restampAfterRename(changes: MemberChange[], writing: Writing) {
  if (changes.some(({ before, after }) => before && before.name !== after.name))
    await restampMatches(writing);
}

interface Keeper {
  changes: Changes;
  inBackground: (work: () => Promise<void>) => void;
}

/** Whenever the server meets its database anew, that may be a restored backup, older than what phones hold. */
export async function keepRevsAhead({ changes, inBackground }: Keeper) {
  const restamp = () => changes.write(restampMatches);
  changes.onResumed(() => inBackground(restamp));
  await restamp();
}
