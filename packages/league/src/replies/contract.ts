import { z } from 'zod';
import { defineRoutes, Id, IdParams, Instant } from '../api';

export const ReplyAnswer = z.enum(['in', 'maybe', 'out'], 'Answer in, maybe or out.');
export type ReplyAnswer = z.infer<typeof ReplyAnswer>;

export const REPLY_NAMES: Record<ReplyAnswer, string> = { in: 'In', maybe: 'Maybe', out: 'Out' };

/** A player's own answer to "Can you play?". */
export const Reply = z.object({
  matchId: Id,
  clubId: Id,
  memberId: Id,
  answer: ReplyAnswer,
  answeredAt: Instant,
  /** It counts only while the match is on this kick-off's day. */
  kickoff: Instant,
});
export type Reply = z.infer<typeof Reply>;

export const ReplyEntry = z.object({
  answer: ReplyAnswer,
  /** The answer that the player saw, or null for none. If that has changed, the newer one stays. */
  seen: ReplyAnswer.nullish(),
  /** The kick-off that they saw. If the match has moved to another day, the reply is refused. */
  kickoff: Instant.optional(),
  /** When it was tapped. One that arrives late leaves alone an answer given after this. */
  savedAt: Instant.optional(),
});
export type ReplyEntry = z.infer<typeof ReplyEntry>;

export const OwnReplies = z.object({
  replies: z.array(Reply),
  places: z.array(z.object({ matchId: Id, place: z.enum(['starter', 'bench']) })),
  /** The ids of the matches that the player must miss. */
  bannedFrom: z.array(Id),
});
export type OwnReplies = z.infer<typeof OwnReplies>;

export const replyRoutes = defineRoutes({
  own: {
    method: 'GET',
    path: '/me/replies',
    summary: "The caller's replies, lineup places and bans for their club's matches, until a day after each",
    access: 'member',
    answer: OwnReplies,
    // Every Home reads this, so it follows neither `lineups` nor `bans`, which the whole league hears.
    follows: ['team', 'members'],
  },
  save: {
    method: 'PUT',
    path: '/matches/:id/reply',
    summary: "Say whether the caller can play in their club's match, until kick-off",
    access: 'member',
    params: IdParams,
    body: ReplyEntry,
    answer: Reply,
  },
});
