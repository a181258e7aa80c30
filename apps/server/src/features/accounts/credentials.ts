import type { PasswordChange } from '@floodlit/league/accounts';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Writing } from '../../platform/changes/changes';
import type { Context } from '../../context';
import type { Database } from '../../platform/database/store';
import { passwords, sessions } from '../../records/members/loginTables';
import { hashPassword, matchesHash } from './passwords';
import { redeemCode, tryCode } from './resetCodes';
import { endSessions, openSession } from './sessions';
import { members } from '../../records/members/tables';

/** Gives the account if the address and the password belong together. */
export async function checkPassword(db: Database, email: string, password: string) {
  const [account] = await db
    .select({ id: members.id, hash: passwords.hash })
    .from(members)
    .innerJoin(passwords, eq(passwords.memberId, members.id))
    .where(eq(members.email, email));
  const isRight = await matchesHash(account?.hash, password);
  return isRight ? account : undefined;
}

/** Opens a session for an account that `checkPassword` gave. */
export function admitByPassword(db: Database, account: { id: string; hash: string }) {
  return db.transaction(async (tx) => {
    // A reset made during the check must not leave the old password a session.
    const [unchanged] = await tx
      .select({ memberId: passwords.memberId })
      .from(passwords)
      .where(and(eq(passwords.memberId, account.id), eq(passwords.hash, account.hash)))
      .for('share');
    return unchanged && openSession(tx, account.id);
  });
}

async function replacePassword(writing: Writing, memberId: string, hash: string) {
  const { db, announce } = writing;
  const isFirst = (await db.$count(passwords, eq(passwords.memberId, memberId))) === 0;
  if (isFirst) announce('stale', { topics: ['invitations'] });
  await db
    .insert(passwords)
    .values({ memberId, hash })
    .onConflictDoUpdate({ target: passwords.memberId, set: { hash } });
  await endSessions(writing, eq(sessions.memberId, memberId));
  return openSession(db, memberId);
}

/** If the code is right: sets the password, ends all the member's sessions and opens a new one. */
export async function admitByCode({ db, write, settings }: Context, change: z.infer<typeof PasswordChange>) {
  // Hashed whatever the outcome: that hides the time spent on counting a known address's try.
  const [hash, isRight] = await Promise.all([
    hashPassword(change.password),
    tryCode(db, settings.TOKEN_SECRET, change.email, change.code),
  ]);
  if (!isRight) return undefined;
  return write(async (writing) => {
    const memberId = await redeemCode(writing, settings.TOKEN_SECRET, change.email, change.code);
    return memberId ? replacePassword(writing, memberId, hash) : undefined;
  });
}
