import type { Member } from '@floodlit/league/accounts';
import {
  planReply,
  standingReply,
  type Reply,
  type ReplyAnswer,
  type ReplyEntry,
} from '@floodlit/league/replies';
import { and, eq } from 'drizzle-orm';
import { refuseIf } from '../../../platform/http/refusal';
import { readBannedIds } from '../../../records/bans/reading';
import { lockMatch, type StoredSnapshot } from '../../../records/matches/reading';
import { demandAccess } from '../../../records/members/access';
import { lockMember } from '../../../records/members/reading';
import { withdrawNotices } from '../../../records/notices/notifying';
import type { LeagueWriting } from '../../../records/writing';
import { ofSide, ownClubIn, tellCaptainsAndAdmins } from '../sides';
import { replies } from '../tables';
import { reminderKey } from './reminders';

declare module '../../../records/writing' {
  interface FollowedChanges {
    reply: ReplyChange;
  }
}

/** A player's first answer for the match's day, or a different one. The match is locked. */
export interface ReplyChange {
  match: StoredSnapshot;
  clubId: string;
  member: Member;
  before: ReplyAnswer | null;
  after: ReplyAnswer;
}

export async function saveReply(
  writing: LeagueWriting,
  { id: memberId }: Member,
  matchId: string,
  entry: ReplyEntry,
  timeZone: string,
): Promise<Reply> {
  const { db } = writing;
  // Locked, so that no reply is stored just after a transfer or an erasure.
  const member = await lockMember(db, memberId);
  demandAccess(member, 'member');
  const match = await lockMatch(db, matchId);
  const side = { matchId: match.id, clubId: ownClubIn(match, member) };
  const [stored] = await db
    .select()
    .from(replies)
    .where(and(ofSide(replies, side), eq(replies.memberId, memberId)));
  const isBanned = (await readBannedIds(db, match, [memberId])).length > 0;
  const replying = { match, stored, isBanned, timeZone };
  const { answeredAt, problem } = planReply(replying, entry, Date.now());
  refuseIf(problem);

  const reply = { ...side, memberId, answer: entry.answer, answeredAt, kickoff: match.scheduledKickoff };
  await db
    .insert(replies)
    .values(reply)
    .onConflictDoUpdate({ target: [replies.matchId, replies.clubId, replies.memberId], set: reply });
  const before = standingReply(replying)?.answer ?? null;
  if (!before) await withdrawNotices(writing, [{ key: reminderKey(match), memberIds: [memberId] }]);
  if (before !== reply.answer) {
    await tellCaptainsAndAdmins(writing, [side.clubId], memberId);
    await writing.followUp('reply', { match, clubId: side.clubId, member, before, after: reply.answer });
  }
  return reply;
}
