import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import { noticeRecipients, notices } from './tables';

/** What members have been told that still holds, with a row for each member and notice. */
export const readStandingNotices = (db: Database, filter: SQL | undefined) =>
  db
    .select({ memberId: noticeRecipients.memberId, key: notices.key, changedTo: notices.changedTo })
    .from(noticeRecipients)
    .innerJoin(notices, eq(notices.id, noticeRecipients.noticeId))
    .where(and(isNotNull(noticeRecipients.key), filter));
