import { lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { changeJournal } from '../../platform/changes/tables';
import { SESSION_DAYS } from '../../platform/sessions/tokens';
import { receipts, resetCodes, sessions } from '../../records/members/loginTables';
import { notices } from '../../records/notices/tables';
import { failedSignIns, linkCodes } from '../accounts/tables';
import { alerts } from '../alerts/tables';

/** A row is deleted so many days after the time in its column. */
const KEPT = [
  { after: alerts.createdAt, days: 90 },
  { after: notices.createdAt, days: 180 },
  { after: sessions.refreshedAt, days: SESSION_DAYS },
  // A phone keeps its unsent writes even after its session has expired.
  { after: receipts.createdAt, days: 2 * SESSION_DAYS },
  { after: resetCodes.createdAt, days: 1 },
  { after: linkCodes.expiresAt, days: 1 },
  { after: failedSignIns.expiresAt, days: 0 },
  { after: changeJournal.expiresAt, days: 0 },
];

export function pruneHourly({ db, workers }: Context) {
  workers.hourly('prune', async () => {
    for (const { after, days } of KEPT) {
      await db.delete(after.table).where(lt(after, sql`now() - make_interval(days => ${days})`));
    }
  });
}
