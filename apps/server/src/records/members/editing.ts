import { and, eq } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import type { Database } from '../../platform/database/store';
import { conflict, found } from '../../platform/http/refusal';
import { members } from './tables';

const CAN_ADMINISTER = and(eq(members.role, 'admin'), eq(members.status, 'approved'));

/** Two admins who remove each other at once take turns. */
export const lockAdmins = (db: Database) =>
  db.select({ id: members.id }).from(members).where(CAN_ADMINISTER).orderBy(members.id).for('no key update');

/** Changes a member's record and tells every instance. Refuses a change that would leave no admin. */
export async function editMember(
  { db, announce }: Writing,
  id: string,
  patch: Partial<Omit<typeof members.$inferInsert, 'id'>>,
) {
  await lockAdmins(db);
  const member = found(await db.update(members).set(patch).where(eq(members.id, id)).returning(), 'member');
  if ((await db.$count(members, CAN_ADMINISTER)) === 0) {
    throw conflict('last_admin', 'The league needs an admin. Approve another admin first.');
  }
  announce('account', { memberId: id });
  announce('stale', { topics: ['members'] });
  return member;
}
