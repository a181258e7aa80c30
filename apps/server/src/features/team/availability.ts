import type { Member } from '@floodlit/league/accounts';
import type { Availability, AvailabilitySave } from '@floodlit/league/team';
import { and, sql } from 'drizzle-orm';
import { isAmong } from '../../platform/database/columns';
import type { StoredMatch } from '../../records/matches/reading';
import type { Writing } from '../../platform/changes/changes';
import { readMatchSquads } from '../../records/matches/players';
import type { Database } from '../../platform/database/store';
import { conflict, invalid } from '../../platform/http/refusal';
import { isRepeat } from '../../records/members/receipts';
import { ofSide, ownClubIn, tellClubsAndAdmins } from './sides';
import { availability } from './tables';

const { matchId, clubId, memberId, state, updatedBy, updatedAt, note, notedAt } = availability;
const ONE_ROW = [matchId, clubId, memberId];

export const WITHOUT_NOTE = {
  matchId,
  memberId,
  state,
  updatedBy,
  updatedAt,
  hasNote: sql<boolean>`${note} is not null`,
};

/** A leaver's row is not read, but stays stored, since it may hold a note to the admin. */
export const readAvailability = (
  db: Database,
  side: { matchId: string; clubId: string },
  players: { id: string }[],
): Promise<Availability[]> =>
  db
    .select(WITHOUT_NOTE)
    .from(availability)
    .where(
      and(
        ofSide(availability, side),
        isAmong(
          memberId,
          players.map(({ id }) => id),
        ),
      ),
    )
    .orderBy(memberId);

/** A state and a note each give way only to one that was saved later, in whatever order they arrive. */
async function keepLatest(db: Database, rows: (typeof availability.$inferInsert)[]) {
  await db
    .insert(availability)
    .values(rows)
    .onConflictDoUpdate({
      target: ONE_ROW,
      set: {
        state: sql`excluded.state`,
        updatedBy: sql`excluded.updated_by`,
        updatedAt: sql`excluded.updated_at`,
      },
      // One member's saves arrive in order, even if their phone's clock has been put back between them.
      setWhere: sql`${updatedAt} <= excluded.updated_at or ${updatedBy} = excluded.updated_by`,
    });
  const noted = rows.filter((row) => row.note);
  if (noted.length === 0) return;
  await db
    .insert(availability)
    .values(noted)
    .onConflictDoUpdate({
      target: ONE_ROW,
      set: { note: sql`excluded.note`, notedBy: sql`excluded.noted_by`, notedAt: sql`excluded.noted_at` },
      setWhere: sql`${notedAt} is null or ${notedAt} <= excluded.noted_at or ${availability.notedBy} = excluded.noted_by`,
    });
}

export async function saveAvailability(
  writing: Writing,
  match: StoredMatch,
  author: Member,
  { players, writeId, savedAt }: AvailabilitySave,
) {
  const { db } = writing;
  const side = { matchId: match.id, clubId: ownClubIn(match, author) };
  if (players.length === 0 || (await isRepeat(db, author.id, writeId))) return;
  if (match.status === 'signed')
    throw conflict('wrong_status', 'This match is signed, so its availability is closed.');
  // With those who have left, since a save made offline may arrive after they did.
  const squad = (await readMatchSquads(db, match)).filter((player) => player.clubId === side.clubId);
  if (!players.every((row) => squad.some(({ id }) => id === row.memberId))) {
    throw invalid("Availability can name only your own club's players.");
  }

  const at = new Date(Math.min(Date.now(), savedAt ? Date.parse(savedAt) : Infinity)).toISOString();
  await keepLatest(
    db,
    players.map((row) => ({
      ...side,
      ...row,
      updatedBy: author.id,
      updatedAt: at,
      ...(row.note && { notedBy: author.id, notedAt: at }),
    })),
  );
  await tellClubsAndAdmins(writing, [side.clubId]);
}
