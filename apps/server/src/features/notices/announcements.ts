import type { AnnouncementDetails } from '@floodlit/league/notices';
import { desc, eq, not, sql } from 'drizzle-orm';
import { compact, countBy, isEqual, pick } from 'es-toolkit';
import type { z } from 'zod';
import type { Database } from '../../platform/database/store';
import { conflict, found, invalid, refuseIfChanged } from '../../platform/http/refusal';
import { readClub } from '../../records/clubs/reading';
import { audit } from '../../records/history/audit';
import { members, registrations } from '../../records/members/tables';
import { notify } from '../../records/notices/notifying';
import { LEADS_CLUB, readRecipients, SEES_LEAGUE } from '../../records/notices/recipients';
import { noticeRecipients, notices } from '../../records/notices/tables';
import { CURRENT_SEASON } from '../../records/seasons/reading';
import type { LeagueWriting } from '../../records/writing';
import { announcements } from './tables';

declare module '../../platform/changes/changes' {
  interface ChangeKinds {
    /** An announcement to everyone was made, changed or withdrawn. */
    announcement: { id: string; isNew: boolean; topics: ['announcements'] };
  }
}

type Row = typeof announcements.$inferSelect;

const ENTERED = ['title', 'body', 'audience', 'clubId', 'pinnedUntil'] as const;
type Entered = Pick<Row, (typeof ENTERED)[number]>;

async function readAudience(db: Database, { audience, clubId }: Entered): Promise<{ id: string }[]> {
  if (audience === 'everyone') return db.select({ id: members.id }).from(members).where(SEES_LEAGUE);
  return readRecipients(db, clubId ? eq(registrations.clubId, clubId) : LEADS_CLUB);
}

export async function readAnnouncements(db: Database) {
  const everyone = await readRecipients(db);
  return {
    announcements: await db
      .select()
      .from(announcements)
      .where(not(announcements.isWithdrawn))
      .orderBy(desc(announcements.createdAt)),
    audiences: {
      everyone: everyone.length,
      captains: (await readRecipients(db, LEADS_CLUB)).length,
      clubs: countBy(compact(everyone.map(({ clubId }) => clubId)), (id) => id),
    },
  };
}

/** The id is locked, and not the row, since a double tap's two requests both find none. */
async function lockAnnouncement(db: Database, id: string) {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${id}))`);
  return db.select().from(announcements).where(eq(announcements.id, id));
}

/** Tells everyone who got it or would see its pin today, and the admins. */
async function tellApps({ db, announce }: LeagueWriting, row: Row, isNew: boolean) {
  if (row.audience === 'everyone')
    return announce('announcement', { id: row.id, isNew, topics: ['announcements'] });
  const { memberId, noticeId } = noticeRecipients;
  const concerned = [
    ...(await db.select({ id: memberId }).from(noticeRecipients).where(eq(noticeId, row.id))),
    ...(await readAudience(db, row)),
    ...(await readRecipients(db, eq(members.isAdmin, true))),
  ];
  announce('stale', { topics: ['notices'], memberIds: concerned.map(({ id }) => id) });
}

async function store(writing: LeagueWriting, before: Row | undefined, after: Row) {
  if (isEqual(before, after)) return after;
  await writing.db
    .insert(announcements)
    .values(after)
    .onConflictDoUpdate({ target: announcements.id, set: after });
  const [was, is] = [before, after].map((row) => (row && !row.isWithdrawn ? pick(row, ENTERED) : undefined));
  await audit(writing, [
    { subject: 'announcement', subjectId: after.id, seasonId: null, before: was, after: is },
  ]);
  await tellApps(writing, after, !before);
  return after;
}

async function publish(writing: LeagueWriting, id: string, entered: Entered) {
  const { db } = writing;
  const { title, body, clubId } = entered;
  if (clubId) await readClub(db, CURRENT_SEASON, clubId);
  const memberIds = (await readAudience(db, entered)).map((member) => member.id);
  const reached = await notify(writing, [
    { id, memberIds, key: `announcement:${id}`, kind: 'announcement', title, body, link: `/notices/${id}` },
  ]);
  const [notice] = await db.select().from(notices).where(eq(notices.id, id));
  const createdAt = notice?.createdAt ?? new Date().toISOString();
  return store(writing, undefined, { ...entered, id, createdAt, reach: reached.length, isWithdrawn: false });
}

export async function saveAnnouncement(
  writing: LeagueWriting,
  id: string,
  { seen, clubId = null, pinnedUntil: pin, ...details }: z.infer<typeof AnnouncementDetails>,
) {
  const { db } = writing;
  const entered = { ...details, clubId, pinnedUntil: pin ? new Date(pin).toISOString() : null };
  const [before] = await lockAnnouncement(db, id);
  if (pin && Date.parse(pin) <= Date.now() && entered.pinnedUntil !== before?.pinnedUntil)
    throw invalid('Pin it until a date that is still to come.');
  if (!before) {
    if (await db.$count(notices, eq(notices.id, id)))
      throw conflict('already_taken', 'Another notice has this id.');
    return publish(writing, id, entered);
  }
  if (before.isWithdrawn) throw conflict('withdrawn', 'This announcement was withdrawn. Write a new one.');
  if (before.audience !== entered.audience || before.clubId !== clubId)
    throw conflict(
      'already_sent',
      "This announcement has gone out, so its audience can't change. Write a new one.",
    );
  refuseIfChanged(before, { ...entered, seen });
  await db
    .update(notices)
    .set(pick(entered, ['title', 'body']))
    .where(eq(notices.id, id));
  return store(writing, before, { ...before, ...entered });
}

export async function withdrawAnnouncement(writing: LeagueWriting, id: string) {
  const before = found(await lockAnnouncement(writing.db, id), 'announcement');
  await store(writing, before, { ...before, isWithdrawn: true });
  await writing.db.delete(notices).where(eq(notices.id, id));
}
