import { createHmac, randomInt } from 'node:crypto';
import type { Member } from '@floodlit/league/accounts';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import type { Writing } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import { resetCodes } from '../../records/members/loginTables';
import type { MemberChange } from '../../records/members/planning';
import { members } from '../../records/members/tables';

export const CODE_MINUTES = 15;
const CODE_DIGITS = 8;
const TRIES = 5;
const CODES_AN_HOUR = 3;

const minutesAgo = (minutes: number) => sql`now() - make_interval(mins => ${minutes})`;

// Keyed, because anyone who read a plain hash of eight digits could try them all.
const digest = (secret: string, code: string) =>
  createHmac('sha256', secret).update(`reset code ${code}`).digest('base64url');

/** Makes a code that voids the member's last, or gives null when they have had this hour's share. */
export const issueCode = (
  db: Database,
  secret: string,
  { id: memberId, email }: Pick<Member, 'id' | 'email'>,
) =>
  db.transaction(async (tx) => {
    const ofMember = eq(resetCodes.memberId, memberId);
    // Requests that arrive together take turns, so each counts the codes of those before it.
    const [current] = await tx.select().from(members).where(eq(members.id, memberId)).for('no key update');
    // The admin may have just changed the address that the code would go to.
    if (current?.email !== email) return null;
    await tx.delete(resetCodes).where(and(ofMember, lt(resetCodes.createdAt, minutesAgo(60))));
    if ((await tx.$count(resetCodes, ofMember)) >= CODES_AN_HOUR) return null;

    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    await tx.update(resetCodes).set({ triesLeft: 0 }).where(ofMember);
    await tx
      .insert(resetCodes)
      .values({ memberId, hash: digest(secret, code), triesLeft: TRIES, createdAt: sql`now()` });
    return code;
  });

/**
 * Gives the id of the address's code if this is it. Otherwise it spends one of that code's tries.
 * It is one statement, so that guesses sent together can't share a try.
 */
export async function tryCode(db: Database, secret: string, email: string, code: string) {
  const isRight = sql<boolean>`${resetCodes.hash} = ${digest(secret, code)}`;
  const [tried] = await db
    .update(resetCodes)
    .set({ triesLeft: sql`${resetCodes.triesLeft} - case when ${isRight} then 0 else 1 end` })
    .from(members)
    .where(
      and(
        eq(members.id, resetCodes.memberId),
        eq(members.email, email),
        gt(resetCodes.triesLeft, 0),
        gt(resetCodes.createdAt, minutesAgo(CODE_MINUTES)),
      ),
    )
    .returning({ id: resetCodes.id, isRight });
  return tried?.isRight ? tried.id : undefined;
}

/** Uses a code up and gives its member's id, unless another request got there first. */
export async function redeemCode(db: Database, id: string) {
  const [redeemed] = await db
    .update(resetCodes)
    .set({ triesLeft: 0 })
    .where(and(eq(resetCodes.id, id), gt(resetCodes.triesLeft, 0)))
    .returning({ memberId: resetCodes.memberId });
  return redeemed?.memberId;
}

export async function voidCodesToOldAddresses(changes: MemberChange[], { db }: Writing) {
  const ids = changes.flatMap(({ before, after }) =>
    before && before.email !== after.email ? after.id : [],
  );
  if (ids.length > 0)
    await db.update(resetCodes).set({ triesLeft: 0 }).where(isAmong(resetCodes.memberId, ids));
}
