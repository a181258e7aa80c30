import type { NotedAvailability, PrivateNote } from '@floodlit/league/team';
import { and, desc, eq, isNotNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { members } from '../../records/members/tables';
import { byName } from '../../platform/database/sorting';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { selectMatches, THIS_SEASON, type StoredMatch } from '../../records/matches/reading';
import { readMatchSquads } from '../../records/matches/players';
import { WITHOUT_NOTE } from './availability';
import { availability } from './tables';

// The only reads of a note's text. They are for the admin's routes alone.

const { clubId, note, notedAt } = availability;
const authors = alias(members, 'authors');

const selectNoted = (db: Database, filter?: SQL): Promise<NotedAvailability[]> =>
  db
    .select({ ...WITHOUT_NOTE, clubId, note, notedAt, name: members.name, notedByName: authors.name })
    .from(availability)
    .innerJoin(members, eq(members.id, availability.memberId))
    .leftJoin(authors, eq(authors.id, availability.notedBy))
    .where(filter)
    .orderBy(desc(notedAt), availability.memberId);

/** Without those who left their club before the match. Their notes stay among the season's. */
export async function readNotedAvailability(db: Database, match: StoredMatch) {
  const squads = (await readMatchSquads(db, match)).filter(({ mayBeNamed }) => mayBeNamed);
  return (await selectNoted(db, eq(availability.matchId, match.id)))
    .filter((row) => squads.some((player) => player.id === row.memberId && player.clubId === row.clubId))
    .sort(byName);
}

export async function readSeasonNotes(db: Database): Promise<PrivateNote[]> {
  const season = await selectMatches(db, THIS_SEASON);
  const byId = new Map(season.map((match) => [match.id, match]));
  const rows = await selectNoted(db, and(isNotNull(note), isAmong(availability.matchId, [...byId.keys()])));
  return rows.flatMap((row) => {
    const match = byId.get(row.matchId);
    return match && row.note && row.notedAt ? [{ ...row, note: row.note, notedAt: row.notedAt, match }] : [];
  });
}
