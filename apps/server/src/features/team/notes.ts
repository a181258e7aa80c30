import type { Member } from '@floodlit/league/accounts';
import { madeAt } from '@floodlit/league/api';
import type { Dugout } from '@floodlit/league/team';
import { and, eq, isNull } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { forbidden } from '../../platform/http/refusal';
import { ofSide, tellClubsAndAdmins } from './sides';
import { notes } from './tables';

/** Adds notes about players or, with no `memberId`, the result, but for any that their author has already sent. */
export async function addNotes(
  db: Database,
  { matchId, clubId }: Pick<Dugout, 'matchId' | 'clubId'>,
  author: Member,
  written: { memberId: string | null; note?: string }[],
  savedAt?: string,
) {
  if (!written.some(({ note }) => note)) return;
  const about = { matchId, clubId, notedBy: author.id, notedAt: madeAt(savedAt, Date.now()) };
  const sent = await db
    .select()
    .from(notes)
    .where(and(ofSide(notes, about), eq(notes.notedBy, author.id)));
  const added = written.flatMap(({ memberId, note }) =>
    note && !sent.some((old) => old.memberId === memberId && old.note === note)
      ? { ...about, memberId, note }
      : [],
  );
  if (added.length > 0) await db.insert(notes).values(added);
}

export async function markNotesRead(writing: Writing, noteIds: string[]) {
  await writing.db
    .update(notes)
    .set({ readAt: new Date().toISOString() })
    .where(and(isAmong(notes.id, noteIds), isNull(notes.readAt)));
  await tellClubsAndAdmins(writing, []);
}

/** A note that is already gone counts as withdrawn, so a retry is safe. */
export async function withdrawNote(writing: Writing, dugout: Dugout, member: Member, noteId: string) {
  const note = dugout.notes.find((sent) => sent.noteId === noteId);
  if (!note) return;
  if (note.notedBy !== member.id) throw forbidden('Only its writer can withdraw a note.');
  await writing.db.delete(notes).where(eq(notes.id, noteId));
  await tellClubsAndAdmins(writing, [dugout.clubId]);
}
