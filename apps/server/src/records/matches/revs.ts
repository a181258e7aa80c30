import { inArray, sql } from 'drizzle-orm';
import type { Changes, Writing } from '../../platform/changes/changes';
import { DATABASE_TIME_MS, matches } from './tables';

export const NEXT_REV = sql`greatest(${matches.rev} + 1, ${DATABASE_TIME_MS})`;

/** Gives every match a new `rev`, so that each client takes the database's copy over its own. */
export async function restampMatches({ db, announce }: Writing) {
  // Locked in one order, so that two instances doing this at once can't deadlock.
  const all = db.select({ id: matches.id }).from(matches).orderBy(matches.id).for('no key update');
  await db.update(matches).set({ rev: NEXT_REV }).where(inArray(matches.id, all));
  announce('everything', null);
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
