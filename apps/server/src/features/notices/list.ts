import { permissionsOf, type Member } from '@floodlit/league/accounts';
import { MAX_NOTICES_LISTED, type NoticeList, type PinnedAnnouncement } from '@floodlit/league/notices';
import { and, desc, eq, gt, isNull, not, or } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import type { MemberChange } from '../../records/members/planning';
import { noticeRecipients, notices } from '../../records/notices/tables';
import { announcements } from './tables';

function readPinned(db: Database, member: Member) {
  const { id, title, body, createdAt, pinnedUntil, audience, clubId, isWithdrawn } = announcements;
  const isForMember = or(
    eq(audience, 'everyone'),
    permissionsOf(member).leadClub ? eq(audience, 'captains') : undefined,
    member.clubId ? eq(clubId, member.clubId) : undefined,
  );
  return db
    .select({ id, title, body, createdAt, pinnedUntil })
    .from(announcements)
    .where(and(gt(pinnedUntil, new Date().toISOString()), not(isWithdrawn), isForMember))
    .orderBy(desc(createdAt)) as Promise<PinnedAnnouncement[]>;
}

export async function readNoticeList(db: Database, member: Member): Promise<NoticeList> {
  const { id, kind, title, body, link, createdAt } = notices;
  const { noticeId, memberId, isRead, key } = noticeRecipients;
  const listed = await db
    .select({ id, kind, title, body, link, createdAt, isRead, isOutdated: isNull(key).mapWith(Boolean) })
    .from(noticeRecipients)
    .innerJoin(notices, eq(id, noticeId))
    .where(eq(memberId, member.id))
    .orderBy(desc(createdAt), desc(notices.position))
    .limit(MAX_NOTICES_LISTED);
  const unread = listed.filter((notice) => !notice.isRead).length;
  return { notices: listed, unread, pinned: await readPinned(db, member) };
}

export async function markRead({ db, announce }: Writing, readerId: string, ids: string[]) {
  const { noticeId, memberId, isRead } = noticeRecipients;
  const marked = await db
    .update(noticeRecipients)
    .set({ isRead: true })
    .where(and(eq(memberId, readerId), isAmong(noticeId, ids), not(isRead)))
    .returning({ noticeId });
  if (marked.length > 0) announce('stale', { topics: ['notices'], memberIds: [readerId] });
}

/** A member's club and role decide which announcements are pinned for them. */
export async function announceMovedPins(changes: MemberChange[], { announce }: Writing) {
  const moved = changes.filter(
    ({ before, after }) => before && (before.clubId !== after.clubId || before.role !== after.role),
  );
  announce('stale', { topics: ['notices'], memberIds: moved.map(({ after }) => after.id) });
}
