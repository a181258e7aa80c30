import type { AdjustmentEntry } from '@floodlit/league/office';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import { conflict, refuseIfChanged } from '../../platform/http/refusal';
import { audit } from '../history/audit';
import { readOpenSeason } from '../seasons/reading';
import type { LeagueWriting } from '../writing';
import { readClub } from './reading';
import { adjustments } from './tables';

type Row = typeof adjustments.$inferSelect;

export const readAdjustments = (db: Database, seasonId: string) =>
  db
    .select()
    .from(adjustments)
    .where(eq(adjustments.seasonId, seasonId))
    .orderBy(adjustments.createdAt, adjustments.id);

async function recordChange(writing: LeagueWriting, { clubId, seasonId }: Row, before?: Row, after?: Row) {
  const fieldsOf = (row?: Row) => row && pick(row, ['clubId', 'points', 'reason']);
  const fields = { before: fieldsOf(before), after: fieldsOf(after) };
  await audit(writing, [{ subject: 'club', subjectId: clubId, seasonId, item: 'adjustment', ...fields }]);
  writing.announce('stale', { topics: ['table'] });
}

/** A known adjustment stays in its own season, whichever is asked for. */
export async function saveAdjustment(
  writing: LeagueWriting,
  id: string,
  entry: AdjustmentEntry,
  seasonId?: string,
) {
  const { db } = writing;
  const [before] = await db.select().from(adjustments).where(eq(adjustments.id, id));
  const season = await readOpenSeason(db, before?.seasonId ?? seasonId);
  if (before) refuseIfChanged(before, entry);
  else if (entry.seen)
    throw conflict('changed_meanwhile', 'This adjustment was deleted while you had it open.');
  await readClub(db, season.id, entry.clubId);
  const row = {
    ...(before ?? { id, seasonId: season.id, createdAt: new Date().toISOString() }),
    ...pick(entry, ['clubId', 'points', 'reason']),
  };
  await db.insert(adjustments).values(row).onConflictDoUpdate({ target: adjustments.id, set: row });
  await recordChange(writing, row, before, row);
  return row;
}

export async function deleteAdjustment(writing: LeagueWriting, id: string) {
  const [deleted] = await writing.db.delete(adjustments).where(eq(adjustments.id, id)).returning();
  if (!deleted) return;
  await readOpenSeason(writing.db, deleted.seasonId);
  await recordChange(writing, deleted, deleted);
}
