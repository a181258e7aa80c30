import { randomUUID } from 'node:crypto';
import { OPT_IN_KINDS, type NoticeKind, type NoticeLink } from '@floodlit/league/notices';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { partition, uniq } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import { insertMany } from '../../platform/database/bulk';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { queueJobs, type JobKind } from '../../platform/jobs/queue';
import { readOutsiders } from './recipients';
import { hasKeyAmong, IS_KNOWN } from './standing';
import { emailPrefs, noticeRecipients, notices } from './tables';

/** How long a notice's e-mail waits for further notices to join it. */
const GATHER_MS = 60_000;

/** Ends that wait for the notices up to `position`. */
export const GATHERING: JobKind<{ memberIds: string[]; position: number }> = { name: 'gather notices' };

interface NewNotice {
  /** Any who can't see the league are left out. */
  memberIds: readonly string[];
  /** What it is about, such as `ban:ID`. A member who has a notice with this key gets no second one. */
  key: string;
  /**
   * For something that can change again, such as a kick-off time. A new `to` replaces the member's notice with
   * this key, and one who never learned of that notice hears nothing of a change back.
   */
  change?: { from: string; to: string };
  kind: NoticeKind;
  title: string;
  /** Goes out by e-mail, so it must hold no private note. */
  body: string;
  link: NoticeLink;
  /** An e-mail held up past this time isn't sent. */
  emailUntil?: string;
  id?: string;
}

/** The notices with these keys that members have and that still hold. */
const lockStanding = (db: Database, about: { key: string }[]) =>
  db
    .select({
      noticeId: notices.id,
      key: notices.key,
      memberId: noticeRecipients.memberId,
      changedFrom: noticeRecipients.changedFrom,
      changedTo: notices.changedTo,
      isKnown: IS_KNOWN,
    })
    .from(noticeRecipients)
    .innerJoin(notices, eq(notices.id, noticeRecipients.noticeId))
    .where(and(hasKeyAmong(about.map(({ key }) => key)), isNotNull(noticeRecipients.key)))
    .orderBy(noticeRecipients.noticeId, noticeRecipients.memberId)
    .for('update', { of: noticeRecipients });

type Standing = Awaited<ReturnType<typeof lockStanding>>[number];

/** One field of all the rows, as a single parameter. */
const each = <Row>(rows: Row[], field: keyof Row) => sql.param(rows.map((row) => row[field]));

const isOneOf = (rows: Standing[]) =>
  sql`(notice_id, member_id) in (select * from unnest(${each(rows, 'noticeId')}::uuid[], ${each(rows, 'memberId')}::uuid[]))`;

/** A notice that was neither read nor e-mailed goes without trace. Any other stays in the list, as outdated. */
async function retire({ db, announce }: Writing, rows: Standing[]) {
  const [known, unknown] = partition(rows, ({ isKnown }) => isKnown);
  if (unknown.length > 0) await db.delete(noticeRecipients).where(isOneOf(unknown));
  if (known.length > 0)
    await db
      .update(noticeRecipients)
      .set({ key: null, isRead: true, email: sql`nullif(email, 'due')` })
      .where(isOneOf(known));
  announce('stale', { topics: ['notices'], memberIds: rows.map(({ memberId }) => memberId) });
}

/** After a change back, the last notice that each member knew of holds again. */
async function reinstate(db: Database, undone: Standing[]) {
  if (undone.length === 0) return;
  await db.execute(sql`
    update ${noticeRecipients} own set key = last.key
    from unnest(${each(undone, 'memberId')}::uuid[], ${each(undone, 'key')}::text[], ${each(undone, 'changedFrom')}::text[])
        as undone (member_id, key, value),
      lateral (
        select notices.* from ${notices} join ${noticeRecipients} on notice_id = id
        where member_id = undone.member_id and notices.key = undone.key
        order by position desc limit 1
      ) last
    where own.notice_id = last.id and own.member_id = undone.member_id and last.changed_to = undone.value`);
}

async function readWhoWantsEmail(db: Database, memberIds: string[], kinds: NoticeKind[]) {
  const rows = await db
    .select()
    .from(emailPrefs)
    .where(and(isAmong(emailPrefs.memberId, memberIds), inArray(emailPrefs.kind, kinds)));
  const chosen = new Map(rows.map(({ memberId, kind, isOn }) => [`${memberId} ${kind}`, isOn]));
  return (memberId: string, kind: NoticeKind) =>
    chosen.get(`${memberId} ${kind}`) ?? !OPT_IN_KINDS.includes(kind);
}

/** Works out who gets each notice, and which of their earlier ones it replaces. */
async function planDelivery(db: Database, wanted: (NewNotice & { id: string })[], memberIds: string[]) {
  const outsiders = await readOutsiders(db, memberIds);
  const wantsEmail = await readWhoWantsEmail(db, memberIds, uniq(wanted.map(({ kind }) => kind)));
  const standing = new Map(
    (await lockStanding(db, wanted)).map((row) => [`${row.memberId} ${row.key}`, row]),
  );
  const replaced: Standing[] = [];
  const undone: Standing[] = [];
  const added = wanted.flatMap(({ id, key, kind, change, memberIds }) =>
    memberIds.flatMap((memberId) => {
      const isEmailed = wantsEmail(memberId, kind);
      if (outsiders.has(memberId) || (OPT_IN_KINDS.includes(kind) && !isEmailed)) return [];
      const earlier = standing.get(`${memberId} ${key}`);
      if (earlier && (!change || change.to === earlier.changedTo)) return [];
      if (earlier) replaced.push(earlier);
      const changedFrom = earlier && !earlier.isKnown ? earlier.changedFrom : (change?.from ?? null);
      if (changedFrom === change?.to) {
        if (earlier) undone.push(earlier);
        return [];
      }
      return [{ noticeId: id, memberId, key, changedFrom, email: isEmailed ? 'due' : null }];
    }),
  );
  return { replaced, undone, added };
}

/** Notifies members in the write's transaction, and queues their e-mails. Gives the ids of those who got a notice. */
export async function notify(writing: Writing, newNotices: NewNotice[]) {
  const { db, announce } = writing;
  const addressed = uniq(newNotices.flatMap(({ memberIds }) => memberIds));
  if (addressed.length === 0) return [];
  const wanted = newNotices.map((notice) => ({ ...notice, id: notice.id ?? randomUUID() }));
  const { replaced, undone, added } = await planDelivery(db, wanted, addressed);
  await retire(writing, replaced);
  await reinstate(db, undone);
  if (added.length === 0) return [];

  const delivered = new Set(added.map(({ noticeId }) => noticeId));
  const createdAt = new Date().toISOString();
  await insertMany(
    db,
    notices,
    wanted
      .filter(({ id }) => delivered.has(id))
      .map(({ id, key, kind, title, body, link, change, emailUntil = null }) => ({
        ...{ id, key, kind, title, body, link, createdAt, emailUntil },
        changedTo: change?.to ?? null,
      })),
  );
  // Another instance may be giving the same notice at this moment.
  const { rows } = (await db.execute(sql`
    with stored as (
      insert into ${noticeRecipients} (notice_id, member_id, key, changed_from, email)
      select * from unnest(
        ${each(added, 'noticeId')}::uuid[], ${each(added, 'memberId')}::uuid[],
        ${each(added, 'key')}::text[], ${each(added, 'changedFrom')}::text[], ${each(added, 'email')}::text[]
      ) order by 2, 3
      on conflict do nothing
      returning member_id
    )
    select
      coalesce(json_agg(distinct member_id), '[]') as "memberIds",
      currval(pg_get_serial_sequence('notices', 'position'))::float8 as position
    from stored`)) as { rows: [{ memberIds: string[]; position: number }] };
  const [{ memberIds }] = rows;
  await queueJobs(writing, GATHERING, rows, new Date(Date.now() + GATHER_MS));
  // An announcement has its own way to the apps, which spares 3,000 of them a read each.
  if (wanted.some(({ kind }) => kind !== 'announcement'))
    announce('stale', { topics: ['notices'], memberIds });
  return memberIds;
}

/** Takes back notices that are no longer true, from these members or else from all, and frees their keys. */
export async function withdrawNotices(
  writing: Writing,
  untrue: { key: string; memberIds?: readonly string[] }[],
) {
  if (untrue.length === 0) return;
  const isUntrue = (row: Standing) =>
    untrue.some(({ key, memberIds }) => key === row.key && (memberIds?.includes(row.memberId) ?? true));
  await retire(writing, (await lockStanding(writing.db, untrue)).filter(isUntrue));
}
