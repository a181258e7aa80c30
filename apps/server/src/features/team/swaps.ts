import { defaultMinute, isInPlay, type Snapshot } from '@floodlit/league/matches';
import { reversalOf, swapProblem, type Dugout, type Swap } from '@floodlit/league/team';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { conflict, notFound } from '../../platform/http/refusal';
import { lineups } from '../../records/matches/lineupTables';
import type { MatchChange } from '../../records/matches/editing';
import { refuseIf } from './sides';
import { substitutions } from './tables';

async function wasMade(db: Database, { lineup }: Dugout, id: string) {
  if (!lineup) return false;
  return (
    (await db.$count(substitutions, and(eq(substitutions.id, id), eq(substitutions.lineupId, lineup.id)))) > 0
  );
}

/** Gives the lineup in which the swap may be made. */
function checkSwap(match: Snapshot, dugout: Dugout, swap: Swap) {
  if (!isInPlay(match))
    throw conflict('wrong_status', 'Substitutions can be changed only while the match is in play.');
  if (!dugout.lineup)
    throw conflict('no_lineup', 'Your club has no lineup. Ask the league admin to enter it.');
  refuseIf(swapProblem(dugout, match.events, swap));
  return dugout.lineup;
}

function tellOfSwaps({ announce }: Writing, clubIds: string[]) {
  announce('stale', { topics: ['team'], clubIds });
  announce('stale', { topics: ['lineups'] });
}

const markUndone = (db: Database, filter: SQL) =>
  db
    .update(substitutions)
    .set({ undoneAt: new Date().toISOString() })
    .where(and(filter, isNull(substitutions.undoneAt)));

export async function makeSwap(
  writing: Writing,
  match: Snapshot,
  dugout: Dugout,
  id: string,
  swap: Swap,
): Promise<Dugout> {
  const { db } = writing;
  if (await wasMade(db, dugout, id)) return dugout;
  const lineupId = checkSwap(match, dugout, swap).id;
  const made = { ...swap, id, lineupId, minute: swap.minute ?? defaultMinute(match, Date.now()) };
  const added = await db.insert(substitutions).values(made).onConflictDoNothing().returning();
  if (added.length === 0) throw conflict('id_taken', "This id is another lineup's substitution.");
  tellOfSwaps(writing, [dugout.clubId]);
  return { ...dugout, substitutions: [...dugout.substitutions, made] };
}

export async function undoSwap(
  writing: Writing,
  match: Snapshot,
  dugout: Dugout,
  id: string,
): Promise<Dugout> {
  const swap = dugout.substitutions.find((made) => made.id === id);
  if (!swap) {
    if (await wasMade(writing.db, dugout, id)) return dugout;
    throw notFound('substitution');
  }
  if (swap !== dugout.substitutions.at(-1))
    throw conflict('not_last', 'Only the last substitution can be undone.');
  checkSwap(match, dugout, reversalOf(swap));
  await markUndone(writing.db, eq(substitutions.id, id));
  tellOfSwaps(writing, [dugout.clubId]);
  return { ...dugout, substitutions: dugout.substitutions.slice(0, -1) };
}

/** Undoing a kick-off unlocks the lineups, so the swaps that were made in them go too. */
export async function undoSwapsWithKickoff({ before, after }: MatchChange, writing: Writing) {
  if (!before.actualKickoff || after.actualKickoff) return;
  const { db } = writing;
  const both = db.select({ id: lineups.id }).from(lineups).where(eq(lineups.matchId, after.id));
  const undone = await markUndone(db, inArray(substitutions.lineupId, both)).returning();
  if (undone.length > 0) tellOfSwaps(writing, [after.homeId, after.awayId]);
}
