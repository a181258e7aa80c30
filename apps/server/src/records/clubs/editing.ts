import type { Club } from '@floodlit/league/clubs';
import { and, eq, notExists } from 'drizzle-orm';
import { keyBy, omit } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import { conflict } from '../../platform/http/refusal';
import { audit, type AuditedChange } from '../history/audit';
import { alreadyTaken, type LeagueWriting } from '../writing';
import { nameKey } from './names';
import { readClubs } from './reading';
import { clubs, seasonClubs } from './tables';

const changeOf = (seasonId: string, id: string, before?: Club, after?: Club): AuditedChange => ({
  subject: 'club',
  subjectId: id,
  seasonId,
  before: before && omit(before, ['id']),
  after: after && omit(after, ['id']),
});

/** The one way to add clubs to a season or change them. */
export async function saveClubs(writing: LeagueWriting, seasonId: string, saved: Club[]) {
  const { db, announce } = writing;
  const before = keyBy(await readClubs(db, seasonId), ({ id }) => id);
  const after = Object.values({ ...before, ...keyBy(saved, ({ id }) => id) });
  if (new Set(after.map(({ name }) => nameKey(name))).size < after.length) {
    throw alreadyTaken('club_name_in_season');
  }
  // Only a short name that changes is checked, and no index holds the rule: an upgraded league may have two alike.
  for (const { id, shortName } of saved.filter((club) => club.shortName !== before[club.id]?.shortName)) {
    const holder = after.find((other) => other.id !== id && other.shortName === shortName);
    if (holder) throw conflict('already_taken', `${holder.name} has the short name ${shortName}.`);
  }
  for (const { id, ...details } of saved) {
    await db.insert(clubs).values({ id }).onConflictDoNothing();
    await db
      .insert(seasonClubs)
      .values({ ...details, seasonId, clubId: id })
      .onConflictDoUpdate({ target: [seasonClubs.seasonId, seasonClubs.clubId], set: details });
  }
  await audit(
    writing,
    saved.map((club) => changeOf(seasonId, club.id, before[club.id], club)),
  );
  announce('stale', { topics: ['clubs'] });
}

/** Takes clubs that have no matches or registrations left in the season. */
export async function deleteClubs(writing: LeagueWriting, seasonId: string, deleted: Club[]) {
  const { db, announce } = writing;
  const ids = deleted.map(({ id }) => id);
  await db
    .delete(seasonClubs)
    .where(and(eq(seasonClubs.seasonId, seasonId), isAmong(seasonClubs.clubId, ids)));
  const itsSeasons = db.select().from(seasonClubs).where(eq(seasonClubs.clubId, clubs.id));
  await db.delete(clubs).where(and(isAmong(clubs.id, ids), notExists(itsSeasons)));
  await audit(
    writing,
    deleted.map((club) => changeOf(seasonId, club.id, club)),
  );
  announce('stale', { topics: ['clubs'] });
}
