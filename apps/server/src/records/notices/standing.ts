import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import { updateMany } from '../../platform/database/bulk';
import type { Database } from '../../platform/database/store';
import { noticeRecipients, notices } from './tables';

/** Whether a member has read their notice, or been e-mailed it. */
export const IS_KNOWN = sql<boolean>`(${noticeRecipients.isRead} or ${noticeRecipients.email} = 'sent') is true`;

export const hasKeyAmong = (keys: string[]) => sql`${notices.key} = any(${sql.param(keys)}::text[])`;

/** What members have been told that still holds, with a row for each member and notice. */
export const readStandingNotices = (db: Database, filter: SQL | undefined) =>
  db
    .select({
      memberId: noticeRecipients.memberId,
      key: notices.key,
      changedFrom: noticeRecipients.changedFrom,
      changedTo: notices.changedTo,
      isKnown: IS_KNOWN,
    })
    .from(noticeRecipients)
    .innerJoin(notices, eq(notices.id, noticeRecipients.noticeId))
    .where(and(isNotNull(noticeRecipients.key), filter));

type NoticeRow = typeof notices.$inferSelect;

/** Corrects the notices that still hold, in place. Nobody is notified again. */
export async function rewordStandingNotices(
  { db, announce }: Writing,
  filter: SQL | undefined,
  reword: (notice: NoticeRow) => Pick<NoticeRow, 'body' | 'emailUntil'>,
) {
  const copies = await db
    .select({ notice: notices, memberId: noticeRecipients.memberId })
    .from(noticeRecipients)
    .innerJoin(notices, eq(notices.id, noticeRecipients.noticeId))
    .where(and(isNotNull(noticeRecipients.key), filter));
  const reworded = uniqBy(copies, ({ notice }) => notice.id).map(({ notice }) => {
    const { body, emailUntil } = reword(notice);
    return { id: notice.id, body, emailUntil };
  });
  await updateMany(db, notices, reworded);
  announce('stale', { topics: ['notices'], memberIds: copies.map(({ memberId }) => memberId) });
}
