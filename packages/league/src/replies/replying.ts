import { answeredMeanwhile, savedAtAfter, weighLateAnswer, type Problem } from '../api';
import { dayLabel, daysUntil } from '../calendar';
import { isComing, type Match } from '../matches';
import { REPLY_NAMES, type Reply, type ReplyAnswer, type ReplyEntry } from './contract';

/** One player's position on one match. `stored` is their last reply, whichever day it was for. */
export interface Replying {
  match: Match;
  stored: Reply | undefined;
  isBanned: boolean;
  timeZone: string;
}

export const isOnMatchDay = (moment: string, { scheduledKickoff }: Match, timeZone: string) =>
  daysUntil(moment, timeZone, Date.parse(scheduledKickoff)) === 0;

export const standingReply = ({ match, stored, timeZone }: Replying) =>
  stored && isOnMatchDay(stored.kickoff, match, timeZone) ? stored : undefined;

/** Why a match takes no replies, or null. */
export function repliesClosed(match: Match, now: number): Problem | null {
  if (match.calledOff) return { code: 'called_off', message: `This match is ${match.calledOff.kind}.` };
  return isComing(match, now)
    ? null
    : { code: 'wrong_status', message: 'Replies for this match have closed.' };
}

function replyProblem({ match, isBanned, timeZone }: Replying, { kickoff }: ReplyEntry, now: number) {
  const closed = repliesClosed(match, now);
  if (closed) return closed;
  if (kickoff && !isOnMatchDay(kickoff, match, timeZone)) {
    const day = dayLabel(match.scheduledKickoff, timeZone);
    return { code: 'match_moved', message: `This match has moved to ${day}. Reply again for that day.` };
  }
  return isBanned ? { code: 'banned', message: 'You are banned for this match.' } : null;
}

/** What to send for a tap. `queued` is the last answer that this phone has on its way. */
export function replyEntryOf(
  replying: Replying,
  queued: ReplyEntry | undefined,
  answer: ReplyAnswer,
  now: number,
): ReplyEntry {
  const standing = standingReply(replying);
  return {
    answer,
    seen: (queued ?? standing)?.answer ?? null,
    kickoff: replying.match.scheduledKickoff,
    savedAt: savedAtAfter([standing?.answeredAt ?? null, queued?.savedAt ?? null], now),
  };
}

/** The time to store with a reply that may have waited on a phone, or why it is refused. */
export function planReply(replying: Replying, entry: ReplyEntry, now: number) {
  const standing = standingReply(replying);
  const { at, isOlder, overtakenBy } = weighLateAnswer(
    standing ?? { answer: null, answeredAt: null },
    entry,
    now,
  );
  return {
    answeredAt: standing && isOlder ? standing.answeredAt : at,
    problem:
      replyProblem(replying, entry, now) ?? (overtakenBy && answeredMeanwhile(REPLY_NAMES[overtakenBy])),
  };
}
