import { useAction } from '@floodlit/hooks/writes';
import type { Match } from '@floodlit/league/matches';
import {
  isOnMatchDay,
  replyEntryOf,
  replyRoutes,
  standingReply,
  type ReplyAnswer,
} from '@floodlit/league/replies';
import { queueWrite, serverNow, useLeague, useMember, useQueuedWrites, useRead } from '@/state';

/** Where the member stands for their club's match, counting a reply that is still unsent. */
export function useOwnReply(match: Match) {
  const { id, week } = match;
  const { timeZone } = useLeague();
  const { clubId } = useMember();
  const own = useRead(replyRoutes.own).data;
  const stored = own?.replies.find((reply) => reply.matchId === id && reply.clubId === clubId);
  const replying = { match, stored, isBanned: own?.bannedFrom.includes(id) ?? false, timeZone };
  const unsent = useQueuedWrites(replyRoutes.save).findLast(
    ({ params, body }) => params.id === id && body.kickoff && isOnMatchDay(body.kickoff, match, timeZone),
  );
  const answer = (unsent?.body ?? standingReply(replying))?.answer;

  const sending = useAction(async (tapped: ReplyAnswer) => {
    // Only a repeat of an unsent answer is skipped. A saved one goes again, to outrank one waiting on another phone.
    if (unsent?.state !== 'saved' && tapped === unsent?.body.answer) return;
    const entry = replyEntryOf(replying, unsent?.body, tapped, serverNow());
    await queueWrite(
      replyRoutes.save,
      // A phone that has never read the replies can't say which one it saw.
      { params: { id }, body: { ...entry, seen: own && entry.seen } },
      { label: `Reply for week ${week}`, refreshes: ['team'], replaces: true, form: `/match/${id}` },
    );
  });

  return {
    answer,
    /** The kick-off that their last reply was for, if the match has since moved to another day. */
    movedFrom: answer ? undefined : stored?.kickoff,
    place: own?.places.find(({ matchId }) => matchId === id)?.place,
    isBanned: replying.isBanned,
    progress: unsent?.progress,
    failure: sending.failure,
    send: sending.run,
  };
}
