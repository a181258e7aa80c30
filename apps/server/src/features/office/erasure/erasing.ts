import { FORMER_MEMBER } from '@floodlit/league/accounts';
import { and, eq, notExists, or, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../../platform/database/store';
import { found } from '../../../platform/http/refusal';
import { jobs } from '../../../platform/jobs/queue';
import { banRulings } from '../../../records/bans/tables';
import { audit } from '../../../records/history/audit';
import { auditEntries } from '../../../records/history/tables';
import { restampMatches } from '../../../records/matches/revs';
import { patchMembers } from '../../../records/members/editing';
import { passwords, receipts, resetCodes, sessions } from '../../../records/members/loginTables';
import { readMember } from '../../../records/members/reading';
import { members } from '../../../records/members/tables';
import { emailPrefs, noticeRecipients, notices } from '../../../records/notices/tables';
import { readOpenSeasons, readSeason } from '../../../records/seasons/reading';
import type { LeagueWriting } from '../../../records/writing';
import { invitations, linkCodes } from '../../accounts/tables';
import { alertPrefs } from '../../alerts/tables';
import { calendarFeeds } from '../../calendar/tables';
import { rsvps } from '../../events/tables';
import { fantasyTeams } from '../../fantasy/tables';
import { availability, checkIns, notes, replies } from '../../team/tables';
import { eraseMentions } from './mentions';
import { erasureRequests } from './tables';

/** A member's rows in these tables are deleted, since no score, table or rank depends on them. */
const PERSONAL_TABLES = [
  ...[sessions, passwords, resetCodes, linkCodes, invitations, receipts, erasureRequests, calendarFeeds],
  ...[alertPrefs, rsvps, availability, replies, checkIns, banRulings, noticeRecipients, emailPrefs],
];

async function deletePersonalRows(db: Database, id: string) {
  for (const table of PERSONAL_TABLES) await db.delete(table).where(eq(table.memberId, id));
  await db.delete(notes).where(or(eq(notes.memberId, id), eq(notes.notedBy, id)));
  await db
    .delete(notices)
    .where(notExists(db.select().from(noticeRecipients).where(eq(noticeRecipients.noticeId, notices.id))));
  // A mail server's refusal, which a job keeps, may quote the address.
  for (const table of [jobs, sql`pgboss.archive`]) {
    await db.execute(sql`delete from ${table} where data -> 'data' ->> 'memberId' = ${id}`);
    const memberIds = sql`(data #> '{data,memberIds}')`;
    await db.execute(sql`
      update ${table} set data = jsonb_set(data, '{data,memberIds}', ${memberIds} - ${id}::text)
      where ${memberIds} ? ${id}`);
  }
  await db
    .update(fantasyTeams)
    .set({ name: `${FORMER_MEMBER}'s team`, lastChange: null, version: sql`${fantasyTeams.version} + 1` })
    .where(eq(fantasyTeams.ownerId, id));
}

function blankHistory(db: Database, id: string) {
  const blanked = (fields: PgColumn) => sql`${fields} - '{name,email,memberNo,photoUrl,reason}'::text[]`;
  return db
    .update(auditEntries)
    .set({ before: blanked(auditEntries.before), after: blanked(auditEntries.after) })
    .where(and(eq(auditEntries.subject, 'member'), eq(auditEntries.subjectId, id)));
}

/** Leaves a nameless row for the matches and fantasy teams that count the member. A repeat changes nothing. */
export async function eraseMember(writing: LeagueWriting, id: string) {
  const { db } = writing;
  if (found(await db.select().from(members).where(eq(members.id, id)), 'member').erasedAt) return;
  const member = await readMember(db, id);
  const season = await readSeason(db);
  // Both columns are unique. This is no address, so nobody can sign in with it or ask for a code.
  const nothing = `erased ${id}`;
  await patchMembers(writing, season, [
    {
      ...{ id, name: FORMER_MEMBER, email: nothing, memberNo: nothing, photoUrl: null, clubId: null },
      ...{ status: 'rejected', grants: { admin: false, scorer: false } },
    },
  ]);
  const draft = (await readOpenSeasons(db)).find(({ state }) => state === 'draft');
  if (draft) await patchMembers(writing, draft, [{ id, clubId: null }]);

  // Any match's notes may mention them.
  await restampMatches(writing);
  await deletePersonalRows(db, id);
  await eraseMentions(db, member);
  await blankHistory(db, id);
  await db.update(members).set({ erasedAt: new Date().toISOString() }).where(eq(members.id, id));
  await audit(writing, [
    { subject: 'member', subjectId: id, seasonId: season.id, before: {}, after: { isErased: true } },
  ]);
}
