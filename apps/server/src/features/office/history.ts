import { HISTORY_PAGE } from '@floodlit/league/office';
import { and, desc, eq, lt } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { readAllClubs } from '../../records/clubs/reading';
import { auditEntries } from '../../records/history/tables';
import { selectMatches } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { members } from '../../records/members/tables';
import { seasons } from '../../records/seasons/tables';
import { events } from '../events/tables';
import { announcements } from '../notices/tables';

const ANY_ID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** By id, today's name of everything that these records mention. */
export async function readNamesIn(db: Database, records: unknown) {
  const ids: string[] = uniq(JSON.stringify(records).match(ANY_ID) ?? []);
  const clubs = await readAllClubs(db);
  const clubName = (clubId: string) => clubs.find(({ id }) => id === clubId)?.name;
  const named = [
    ...clubs.filter(({ id }) => ids.includes(id)),
    ...(await db
      .select({ id: members.id, name: members.name })
      .from(members)
      .where(isAmong(members.id, ids))),
    ...(await db
      .select({ id: seasons.id, name: seasons.name })
      .from(seasons)
      .where(isAmong(seasons.id, ids))),
    ...(await db.select({ id: events.id, name: events.title }).from(events).where(isAmong(events.id, ids))),
    ...(await db
      .select({ id: announcements.id, name: announcements.title })
      .from(announcements)
      .where(isAmong(announcements.id, ids))),
    ...(await selectMatches(db, isAmong(matches.id, ids))).map(({ id, week, homeId, awayId }) => ({
      id,
      name: `Week ${week}: ${clubName(homeId)} v ${clubName(awayId)}`,
    })),
  ];
  return Object.fromEntries(named.map(({ id, name }) => [id, name]));
}

export async function readHistory(
  db: Database,
  { subjectId, before }: { subjectId?: string; before?: number },
) {
  const rows = await db
    .select()
    .from(auditEntries)
    .where(
      and(
        subjectId ? eq(auditEntries.subjectId, subjectId) : undefined,
        before ? lt(auditEntries.id, before) : undefined,
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(HISTORY_PAGE + 1);
  const entries = rows.slice(0, HISTORY_PAGE);
  return {
    entries,
    names: await readNamesIn(db, entries),
    next: rows.length > HISTORY_PAGE ? (entries.at(-1)?.id ?? null) : null,
  };
}
