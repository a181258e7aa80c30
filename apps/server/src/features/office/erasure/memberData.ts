import { eq, getTableColumns, or } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';
import { isAmong } from '../../../platform/database/columns';
import type { Database } from '../../../platform/database/store';
import { readBans } from '../../../records/bans/reading';
import { auditEntries } from '../../../records/history/tables';
import { matchEvents, matchPlayers, substitutions, lineups } from '../../../records/matches/tables';
import { sessions } from '../../../records/members/loginTables';
import { readMember } from '../../../records/members/reading';
import { registrations } from '../../../records/members/tables';
import { emailPrefs, noticeRecipients, notices } from '../../../records/notices/tables';
import { invitations } from '../../accounts/tables';
import { alertPrefs } from '../../alerts/tables';
import { calendarFeeds } from '../../calendar/tables';
import { rsvps } from '../../events/tables';
import { fantasySquads, fantasyTeams, fantasyTransfers } from '../../fantasy/tables';
import { readNamesIn } from '../history';
import { photos } from '../../pictures/tables';
import { availability, checkIns, notes, replies, signoffs } from '../../team/tables';
import { erasureRequests } from './tables';

const BY_MEMBER = {
  registrations,
  matches: matchPlayers,
  availability,
  replies,
  checkIns,
  rsvps,
  alertPrefs,
  emailPrefs,
  invitations,
  erasureRequests,
};

async function readRecords(db: Database, id: string) {
  const records: Record<string, Record<string, unknown>[]> = {};
  for (const [name, table] of Object.entries(BY_MEMBER))
    records[name] = await db.select().from(table).where(eq(table.memberId, id));
  const teams = await db.select().from(fantasyTeams).where(eq(fantasyTeams.ownerId, id));
  const teamIds = teams.map((team) => team.id);
  return {
    ...records,
    goalsAndCards: await db
      .select()
      .from(matchEvents)
      .where(or(eq(matchEvents.playerId, id), eq(matchEvents.assistId, id))),
    substitutions: await db
      .select({ ...getTableColumns(substitutions), matchId: lineups.matchId })
      .from(substitutions)
      .innerJoin(lineups, eq(lineups.id, substitutions.lineupId))
      .where(or(eq(substitutions.onId, id), eq(substitutions.offId, id))),
    bans: await readBans(db, [id]),
    notes: await db
      .select()
      .from(notes)
      .where(or(eq(notes.memberId, id), eq(notes.notedBy, id))),
    notices: await db
      .select({
        ...pick(getTableColumns(notices), ['kind', 'title', 'body', 'createdAt']),
        ...pick(getTableColumns(noticeRecipients), ['isRead', 'email']),
      })
      .from(noticeRecipients)
      .innerJoin(notices, eq(notices.id, noticeRecipients.noticeId))
      .where(eq(noticeRecipients.memberId, id))
      .orderBy(notices.position),
    signoffs: await db.select().from(signoffs).where(eq(signoffs.signedBy, id)),
    fantasyTeams: teams.map((team) => omit(team, ['lastChange', 'version'])),
    fantasySquads: await db.select().from(fantasySquads).where(isAmong(fantasySquads.teamId, teamIds)),
    fantasyTransfers: await db
      .select()
      .from(fantasyTransfers)
      .where(isAmong(fantasyTransfers.teamId, teamIds)),
    sessions: await db
      .select({ createdAt: sessions.createdAt, refreshedAt: sessions.refreshedAt })
      .from(sessions)
      .where(eq(sessions.memberId, id)),
    calendarFeeds: await db
      .select({ createdAt: calendarFeeds.createdAt })
      .from(calendarFeeds)
      .where(eq(calendarFeeds.memberId, id)),
    history: await db
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.subjectId, id))
      .orderBy(auditEntries.id),
  };
}

/** What the league holds about one member, without any hash, code or token. */
export async function readMemberData(db: Database, id: string) {
  const member = await readMember(db, id);
  const [photo] = await db.select().from(photos).where(eq(photos.memberId, id));
  const records = await readRecords(db, id);
  return {
    member,
    photo: photo ? `data:${photo.contentType};base64,${photo.bytes.toString('base64')}` : null,
    records,
    names: await readNamesIn(db, records),
  };
}
