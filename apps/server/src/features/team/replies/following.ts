import { isOnMatchDay } from '@floodlit/league/replies';
import { and, eq } from 'drizzle-orm';
import type { Writing } from '../../../platform/changes/changes';
import type { Settings } from '../../../platform/settings';
import type { MatchChange } from '../../../records/matches/editing';
import type { StoredMatch } from '../../../records/matches/reading';
import { tellClubsAndAdmins } from '../sides';
import { replies, replyReminders } from '../tables';

/** Replies and reminders follow their match to another time on the same day, and stay behind if the day changes. */
async function moveWithinDay(writing: Writing, match: StoredMatch, timeZone: string) {
  const { db } = writing;
  let hasAny = false;
  for (const table of [replies, replyReminders]) {
    const ofMatch = eq(table.matchId, match.id);
    const held = await db.selectDistinct({ kickoff: table.kickoff }).from(table).where(ofMatch);
    hasAny ||= held.length > 0;
    const sameDay = held.find(({ kickoff }) => isOnMatchDay(kickoff, match, timeZone));
    if (!sameDay) continue;
    await db
      .update(table)
      .set({ kickoff: match.scheduledKickoff })
      .where(and(ofMatch, eq(table.kickoff, sameDay.kickoff)));
  }
  if (hasAny) await tellClubsAndAdmins(writing, [match.homeId, match.awayId]);
}

export const keepRepliesToTheirDay =
  ({ TIME_ZONE }: Settings) =>
  async ({ before, after }: MatchChange, writing: Writing) => {
    if (before.scheduledKickoff !== after.scheduledKickoff) await moveWithinDay(writing, after, TIME_ZONE);
  };
