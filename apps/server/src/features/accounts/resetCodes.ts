import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import type { Member } from '@floodlit/league/accounts';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { digest } from '../../platform/digest';
import type { RunningJob } from '../../platform/jobs/workers';
import { resetCodes } from '../../records/members/loginTables';
import type { MemberChange } from '../../records/members/planning';
import { members } from '../../records/members/tables';
import { linkCodes } from './tables';

// A code is short enough to guess, so it has limits, which a stranger can use up. A link's code is too long to
// guess, so it needs none, and neither wrong tries nor later requests void it.
export const CODE_MINUTES = 15;
export const LINK_MINUTES = 60;
const INVITATION_MINUTES = 7 * 24 * 60;
const CODE_DIGITS = 8;
const TRIES = 5;
const CODES_AN_HOUR = 3;
/** Once the hour's codes are spent, a link alone is sent, but no more often than this. */
const LINK_GAP_MINUTES = 10;

const minutesAgo = (minutes: number) => sql`now() - make_interval(mins => ${minutes})`;
const hashOf = (secret: string, code: string) => digest(secret, `reset code ${code}`);
const LINK_IS_GOOD = gt(linkCodes.expiresAt, sql`now()`);

/** Work on one member's codes takes turns, so that each sees what the last did. */
async function lockAccount(db: Database, filter: SQL) {
  const [member] = await db.select().from(members).where(filter).for('no key update');
  return member;
}

type Recipient = Pick<Member, 'id' | 'email'>;

/** Locks the member and drops the link of the job's last try. False if the admin has just changed their address. */
async function startIssuing(db: Database, { id, email }: Recipient, job: RunningJob) {
  const current = await lockAccount(db, eq(members.id, id));
  await dropLink(db, job);
  return current?.email === email;
}

async function dropLink(db: Database, job: RunningJob) {
  await db.delete(linkCodes).where(eq(linkCodes.id, job.id));
}

async function addLink(
  db: Database,
  secret: string,
  link: { id: string; memberId: string; isInvitation: boolean },
) {
  const code = randomBytes(16).toString('hex');
  const expiresAt = minutesAgo(link.isInvitation ? -INVITATION_MINUTES : -LINK_MINUTES);
  await db
    .insert(linkCodes)
    .values({ ...link, hash: hashOf(secret, code), createdAt: sql`now()`, expiresAt });
  return code;
}

/** Makes the code of a link that lasts a week. */
export const issueInvitation = (db: Database, secret: string, member: Recipient, job: RunningJob) =>
  db.transaction(async (tx) => {
    if (!(await startIssuing(tx, member, job))) return null;
    const code = await addLink(tx, secret, { id: job.id, memberId: member.id, isInvitation: true });
    return { code, withdraw: () => dropLink(db, job) };
  });

/** Makes a link's code, and a code that voids the last if the hour allows one. Gives null if no e-mail is due. */
export const issueCodes = (db: Database, secret: string, member: Recipient, job: RunningJob) =>
  db.transaction(async (tx) => {
    if (!(await startIssuing(tx, member, job))) return null;
    const memberId = member.id;
    const wasAskedFor = and(eq(linkCodes.memberId, memberId), eq(linkCodes.isInvitation, false));
    const hasLink = async (...filters: SQL[]) =>
      (await tx.$count(linkCodes, and(wasAskedFor, ...filters))) > 0;
    // A later request has been answered, and its code must stay good.
    if (await hasLink(gt(linkCodes.createdAt, job.queuedAt))) return null;

    const ofMember = eq(resetCodes.memberId, memberId);
    const isSpent =
      (await tx.$count(resetCodes, and(ofMember, gt(resetCodes.createdAt, minutesAgo(60))))) >= CODES_AN_HOUR;
    if (isSpent && (await hasLink(LINK_IS_GOOD, gt(linkCodes.createdAt, minutesAgo(LINK_GAP_MINUTES)))))
      return null;

    const linkCode = await addLink(tx, secret, { id: job.id, memberId, isInvitation: false });
    const codeId = randomUUID();
    const code = isSpent ? undefined : String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    if (code) {
      await tx.update(resetCodes).set({ triesLeft: 0 }).where(ofMember);
      await tx.insert(resetCodes).values({
        id: codeId,
        memberId,
        createdAt: sql`now()`,
        hash: hashOf(secret, code),
        triesLeft: TRIES,
      });
    }

    /** For codes that were never sent. One that has been guessed at still counts toward the hour's. */
    async function withdraw() {
      await dropLink(db, job);
      await db.delete(resetCodes).where(and(eq(resetCodes.id, codeId), eq(resetCodes.triesLeft, TRIES)));
      await db.update(resetCodes).set({ triesLeft: 0 }).where(eq(resetCodes.id, codeId));
    }
    return { code, linkCode, withdraw };
  });

/** Spends one of the code's tries unless this is it. It is one statement, so that guesses can't share a try. */
async function isRightCode(db: Database, email: string, hash: string) {
  const isRight = sql<boolean>`${resetCodes.hash} = ${hash}`;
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
    .returning({ isRight });
  return tried?.isRight ?? false;
}

async function isRightLinkCode(db: Database, email: string, hash: string) {
  const links = await db
    .select({ id: linkCodes.id })
    .from(linkCodes)
    .innerJoin(members, eq(members.id, linkCodes.memberId))
    .where(and(eq(members.email, email), eq(linkCodes.hash, hash), LINK_IS_GOOD));
  return links.length > 0;
}

export const isLinkCode = (code: string) => code.length > CODE_DIGITS;

/** Whether a code, of either length, is good for the address. */
export const tryCode = (db: Database, secret: string, email: string, code: string) =>
  (isLinkCode(code) ? isRightLinkCode : isRightCode)(db, email, hashOf(secret, code));

async function voidCodes(db: Database, memberIds: string[]) {
  await db.update(resetCodes).set({ triesLeft: 0 }).where(isAmong(resetCodes.memberId, memberIds));
  await db
    .update(linkCodes)
    .set({ expiresAt: linkCodes.createdAt })
    .where(isAmong(linkCodes.memberId, memberIds));
}

/** Voids all of the member's codes and gives their id, unless another request used this one first. */
export async function redeemCode({ db }: Writing, secret: string, email: string, code: string) {
  const member = await lockAccount(db, eq(members.email, email));
  if (!member || !(await tryCode(db, secret, email, code))) return undefined;
  await voidCodes(db, [member.id]);
  return member.id;
}

/** The ids of the members whose e-mail address these change. */
export const withNewAddress = (changes: MemberChange[]) =>
  changes.flatMap(({ before, after }) => (before && before.email !== after.email ? after.id : []));

export async function voidCodesToOldAddresses(changes: MemberChange[], { db }: Writing) {
  const ids = withNewAddress(changes);
  if (ids.length > 0) await voidCodes(db, ids);
}
