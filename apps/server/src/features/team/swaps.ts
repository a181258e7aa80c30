import { defaultMinute, isInPlay, type Substitution } from '@floodlit/league/matches';
import { reversalOf, swapMinuteProblem, swapProblem, type Dugout, type Swap } from '@floodlit/league/team';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { conflict, notFound, refuseIf } from '../../platform/http/refusal';
import { audit } from '../../records/history/audit';
import { aboutMatch } from '../../records/matches/auditing';
import type { LeagueWriting } from '../../records/writing';
import { namePlayer } from '../../records/matches/players';
import type { StoredMatch, StoredSnapshot } from '../../records/matches/reading';
import { lineups, substitutions } from '../../records/matches/tables';
import type { MatchChange } from '../../records/matches/editing';
import { tellCaptainsAndAdmins } from './sides';

async function wasMade(db: Database, { lineup }: Dugout, id: string) {
  if (!lineup) return false;
  return (
    (await db.$count(substitutions, and(eq(substitutions.id, id), eq(substitutions.lineupId, lineup.id)))) > 0
  );
}

/** Gives the lineup in which the swap may be made. */
function checkSwap(match: StoredSnapshot, dugout: Dugout, swap: Swap) {
  if (!isInPlay(match))
    throw conflict('wrong_status', 'Substitutions can be changed only while the match is in play.');
  if (!dugout.lineup)
    throw conflict('no_lineup', 'Your club has no lineup. Ask the league admin to enter it.');
  refuseIf(swapProblem(dugout, match.events, swap));
  return dugout.lineup;
}

async function tellOfSwaps(writing: Writing, matchId: string, clubIds: string[]) {
  await tellCaptainsAndAdmins(writing, clubIds);
  writing.announce('stale', { topics: ['lineups'], news: { about: 'match', id: matchId } });
}

export function auditSwap(
  writing: LeagueWriting,
  match: StoredMatch,
  clubId: string,
  { before, after }: { before?: Substitution; after?: Substitution },
) {
  const fieldsOf = (swap?: Substitution) => swap && { clubId, ...pick(swap, ['offId', 'onId', 'minute']) };
  const fields = {
    before: fieldsOf(before),
    after: fieldsOf(after),
    identifiedBy: ['clubId', 'offId', 'onId', 'minute'],
  };
  return audit(writing, [{ ...aboutMatch(match), item: 'substitution', ...fields }]);
}

const markUndone = (db: Database, filter: SQL) =>
  db
    .update(substitutions)
    .set({ undoneAt: new Date().toISOString() })
    .where(and(filter, isNull(substitutions.undoneAt)));

export async function makeSwap(
  writing: LeagueWriting,
  match: StoredSnapshot,
  dugout: Dugout,
  id: string,
  swap: Swap,
): Promise<Dugout> {
  const { db } = writing;
  if (await wasMade(db, dugout, id)) return dugout;
  const lineupId = checkSwap(match, dugout, swap).id;
  const clock = defaultMinute(match, Date.now());
  const made = { ...swap, id, lineupId, minute: swap.minute ?? clock };
  refuseIf(swapMinuteProblem(dugout, made.minute, clock));
  const added = await db.insert(substitutions).values(made).onConflictDoNothing().returning();
  if (added.length === 0) throw conflict('id_taken', "This id is another lineup's substitution.");
  await namePlayer(db, match, dugout.clubId, swap.onId);
  await auditSwap(writing, match, dugout.clubId, { after: made });
  await tellOfSwaps(writing, match.id, [dugout.clubId]);
  return { ...dugout, substitutions: [...dugout.substitutions, made] };
}

export async function undoSwap(
  writing: LeagueWriting,
  match: StoredSnapshot,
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
  await auditSwap(writing, match, dugout.clubId, { before: swap });
  await tellOfSwaps(writing, match.id, [dugout.clubId]);
  return { ...dugout, substitutions: dugout.substitutions.slice(0, -1) };
}

/** Undoing a kick-off unlocks the lineups, so the swaps that were made in them go too. */
export async function undoSwapsWithKickoff({ before, after }: MatchChange, writing: Writing) {
  if (!before.actualKickoff || after.actualKickoff) return;
  const { db } = writing;
  const both = db.select({ id: lineups.id }).from(lineups).where(eq(lineups.matchId, after.id));
  const undone = await markUndone(db, inArray(substitutions.lineupId, both)).returning();
  if (undone.length > 0) await tellOfSwaps(writing, after.id, [after.homeId, after.awayId]);
}
