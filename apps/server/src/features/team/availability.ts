import type { Member } from '@floodlit/league/accounts';
import { planMarks, type AvailabilitySave, type Dugout } from '@floodlit/league/team';
import { sql } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import { conflict, invalid } from '../../platform/http/refusal';
import { readMatchSquads } from '../../records/matches/players';
import type { StoredMatch } from '../../records/matches/reading';
import { isRepeat } from '../../records/members/receipts';
import { addNotes } from './notes';
import { tellClubsAndAdmins } from './sides';
import { availability } from './tables';

/** Takes the match locked. Gives the marks that were skipped. */
export async function saveAvailability(
  writing: Writing,
  match: StoredMatch,
  dugout: Dugout,
  author: Member,
  save: AvailabilitySave,
) {
  const { db } = writing;
  const { clubId } = dugout;
  if (save.players.length === 0) return [];
  const namesOnly = (players: Dugout['players']) =>
    save.players.every((row) => players.some(({ id }) => id === row.memberId));
  // A save made offline may name a player who has since left. Only then are the leavers read.
  const squad = namesOnly(dugout.players)
    ? dugout.players
    : (await readMatchSquads(db, match)).filter((player) => player.clubId === clubId);
  const { marks, skipped } = planMarks(dugout, save, {
    authorId: author.id,
    now: Date.now(),
    leavers: squad,
  });
  if (await isRepeat(db, author.id, save.writeId)) return skipped;
  if (match.status === 'signed')
    throw conflict('wrong_status', 'This match is signed, so its availability is closed.');
  if (!namesOnly(squad)) {
    throw invalid("Availability can name only your own club's players.");
  }

  if (marks.length > 0) {
    await db
      .insert(availability)
      .values(marks.map((mark) => ({ ...mark, clubId })))
      .onConflictDoUpdate({
        target: [availability.matchId, availability.clubId, availability.memberId],
        set: {
          state: sql`excluded.state`,
          isFromReply: sql`excluded.is_from_reply`,
          updatedBy: sql`excluded.updated_by`,
          updatedAt: sql`excluded.updated_at`,
        },
      });
  }
  await addNotes(db, dugout, author, save.players, save.savedAt);
  await tellClubsAndAdmins(writing, [clubId]);
  return skipped;
}
