import { isOnMatchDay } from '@floodlit/league/replies';
import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Writing } from '../../../platform/changes/changes';
import { isAmong } from '../../../platform/database/columns';
import type { Settings } from '../../../platform/settings';
import type { MatchChange } from '../../../records/matches/editing';
import { tellClubsAndAdmins } from '../sides';
import { replies, replyReminders } from '../tables';

/** Replies and reminders follow their match to another time on the same day, and stay behind if the day changes. */
export const keepRepliesToTheirDay =
  ({ TIME_ZONE }: Settings) =>
  async (changes: MatchChange[], writing: Writing) => {
    const moved = changes.flatMap(({ before, after }) =>
      before.scheduledKickoff === after.scheduledKickoff ? [] : after,
    );
    if (moved.length === 0) return;
    const { db } = writing;
    const movedIds = moved.map(({ id }) => id);
    const clubIds = new Set<string>();
    for (const table of [replies, replyReminders]) {
      const { matchId, kickoff } = table;
      const held = await db
        .selectDistinct({ matchId, kickoff })
        .from(table)
        .where(isAmong(matchId, movedIds));
      const heldFor = groupBy(held, (row) => row.matchId);
      for (const match of moved.filter(({ id }) => id in heldFor)) {
        clubIds.add(match.homeId).add(match.awayId);
        const sameDay = heldFor[match.id]?.find((row) => isOnMatchDay(row.kickoff, match, TIME_ZONE));
        if (!sameDay) continue;
        await db
          .update(table)
          .set({ kickoff: match.scheduledKickoff })
          .where(and(eq(matchId, match.id), eq(kickoff, sameDay.kickoff)));
      }
    }
    if (clubIds.size > 0) await tellClubsAndAdmins(writing, [...clubIds]);
  };
