import type { Player } from '@floodlit/league/accounts';
import { replyWantedNotice } from '@floodlit/league/notice-causes';
import { repliesClosed } from '@floodlit/league/replies';
import { isReminderDue, isTimeToRemind, silentPlayers, wasRemindedToday } from '@floodlit/league/team';
import { and, gt } from 'drizzle-orm';
import type { Context } from '../../../context';
import { conflict, refuseIf } from '../../../platform/http/refusal';
import { lockMatch, selectMatches, THIS_SEASON, type StoredMatch } from '../../../records/matches/reading';
import { matches } from '../../../records/matches/tables';
import { readNaming } from '../../../records/notices/naming';
import { notify } from '../../../records/notices/notifying';
import type { LeagueWriting } from '../../../records/writing';
import { readDugout } from '../dugout';
import { replyReminders } from '../tables';
import { readRemindedAt } from './reading';

/** A player has one reminder for a match: the next replaces it, and their reply withdraws it. */
export const reminderKey = ({ id }: StoredMatch) => `reply:${id}`;

/** Takes the match locked. */
async function remind(
  writing: LeagueWriting,
  match: StoredMatch,
  clubId: string,
  players: Player[],
  timeZone: string,
) {
  const { db, announce } = writing;
  const { id: matchId, scheduledKickoff: kickoff } = match;
  const remindedAt = new Date().toISOString();
  await db
    .insert(replyReminders)
    .values({ matchId, clubId, kickoff, remindedAt })
    .onConflictDoUpdate({
      target: [replyReminders.matchId, replyReminders.clubId, replyReminders.kickoff],
      set: { remindedAt },
    });
  announce('stale', { topics: ['team'], clubIds: [clubId] });
  await notify(writing, [
    {
      ...replyWantedNotice(match, await readNaming(db, timeZone)),
      memberIds: players.map(({ id }) => id),
      key: reminderKey(match),
      change: { from: '', to: remindedAt },
      emailUntil: kickoff,
    },
  ]);
}

/** A captain's reminder, to each clubmate who hasn't replied. Gives how many were reminded. */
export async function remindSilent(
  writing: LeagueWriting,
  match: StoredMatch,
  clubId: string,
  timeZone: string,
) {
  refuseIf(repliesClosed(match, Date.now()));
  const dugout = await readDugout(writing.db, match, clubId);
  if (wasRemindedToday(dugout, timeZone, Date.now()))
    throw conflict('already_reminded', 'They have been reminded today. You can remind them again tomorrow.');
  const silent = silentPlayers(dugout).filter(({ id }) => id !== writing.authorId);
  if (silent.length > 0) await remind(writing, match, clubId, silent, timeZone);
  return silent.length;
}

/** The server's own reminder, two days before. The match's lock keeps two instances from both sending it. */
export async function remindOfComingMatches({ db, writeAs, settings: { TIME_ZONE } }: Context) {
  const coming = await selectMatches(
    db,
    and(THIS_SEASON, gt(matches.scheduledKickoff, new Date().toISOString())),
  );
  for (const { id } of coming.filter((match) => isTimeToRemind(match, Date.now()))) {
    await writeAs(null, async (writing) => {
      const match = await lockMatch(writing.db, id);
      for (const clubId of [match.homeId, match.awayId]) {
        const remindedAt = await readRemindedAt(writing.db, match, clubId);
        if (!isReminderDue(match, { remindedAt }, TIME_ZONE, Date.now())) continue;
        await remind(
          writing,
          match,
          clubId,
          silentPlayers(await readDugout(writing.db, match, clubId)),
          TIME_ZONE,
        );
      }
    });
  }
}
