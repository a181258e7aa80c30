import type { Note, NotedAvailability, PrivateNote } from '@floodlit/league/team';
import { and, desc, eq, getTableColumns, inArray } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isAmong } from '../../platform/database/columns';
import { byName } from '../../platform/database/sorting';
import type { Database } from '../../platform/database/store';
import { readMatchSquads } from '../../records/matches/players';
import { selectMatches, THIS_SEASON, type StoredMatch } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { members } from '../../records/members/tables';
import { readReplies } from './replies/reading';
import { availability, notes } from './tables';

// The only reads that give out a note's text. They are for the admin's routes alone.

const authors = alias(members, 'authors');

/** Newest first, each with its player's mark if there is one. */
const selectNotes = (db: Database, matchIds: string[]) =>
  db
    .select({
      ...getTableColumns(notes),
      state: availability.state,
      updatedBy: availability.updatedBy,
      updatedAt: availability.updatedAt,
      noteId: notes.id,
      name: members.name,
      notedByName: authors.name,
    })
    .from(notes)
    .leftJoin(members, eq(members.id, notes.memberId))
    .innerJoin(authors, eq(authors.id, notes.notedBy))
    .leftJoin(
      availability,
      and(
        eq(availability.matchId, notes.matchId),
        eq(availability.clubId, notes.clubId),
        eq(availability.memberId, notes.memberId),
      ),
    )
    .where(isAmong(notes.matchId, matchIds))
    .orderBy(desc(notes.notedAt), notes.memberId, notes.id);

/** Those who left their club before the match have no row, but their notes stay. */
export async function readNotedAvailability(db: Database, match: StoredMatch) {
  const squads = (await readMatchSquads(db, match)).filter(({ mayBeNamed }) => mayBeNamed);
  const written: Note[] = (await selectNotes(db, [match.id])).reverse();
  const marks = await db
    .select()
    .from(availability)
    .where(eq(availability.matchId, match.id))
    .orderBy(availability.memberId);
  const players = marks.flatMap((mark): NotedAvailability[] => {
    const player = squads.find(({ id, clubId }) => id === mark.memberId && clubId === mark.clubId);
    if (!player) return [];
    const own = written.filter(({ memberId, clubId }) => memberId === player.id && clubId === mark.clubId);
    const { notedAt = null, notedByName = null } = own.at(-1) ?? {};
    const note = own.map((each) => each.note).join('\n\n') || null;
    return [{ ...mark, name: player.name, hasNote: note !== null, note, notedAt, notedByName }];
  });
  const { replies } = await readReplies(db, match, squads);
  return { players: players.sort(byName), notes: written, replies };
}

export async function readSeasonNotes(db: Database): Promise<PrivateNote[]> {
  const hasNotes = inArray(matches.id, db.select({ id: notes.matchId }).from(notes));
  const noted = await selectMatches(db, and(THIS_SEASON, hasNotes));
  const byId = new Map(noted.map((match) => [match.id, match]));
  return (await selectNotes(db, [...byId.keys()])).flatMap((row) => {
    const match = byId.get(row.matchId);
    return match ? { ...row, hasNote: true, match } : [];
  });
}
