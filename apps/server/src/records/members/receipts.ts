import type { Database } from '../../platform/database/store';
import { receipts } from './loginTables';

/**
 * Whether a queued write was applied before. Call it in the write's transaction. An app that lost the
 * answer sends the write again, perhaps days later, and that must not undo what has been changed since.
 */
export async function isRepeat(db: Database, memberId: string, writeId: string | undefined) {
  if (!writeId) return false;
  const added = await db.insert(receipts).values({ memberId, writeId }).onConflictDoNothing().returning();
  return added.length === 0;
}
