import { randomUUID } from 'node:crypto';
import { involves, isAbandoned, type CalledOff } from '@floodlit/league/matches';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { conflict } from '../../platform/http/refusal';
import { readClubs } from '../../records/clubs/reading';
import type { MatchEdit } from '../../records/matches/editing';
import { deleteFixtures, newFixture, saveFixtures } from '../../records/matches/fixtures';
import { lockMatches, type StoredMatch } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import type { SeasonRow } from '../../records/seasons/tables';
import type { LeagueWriting } from '../../records/writing';

async function newReplay({ db }: LeagueWriting, season: SeasonRow, abandoned: StoredMatch) {
  const gone = (await readClubs(db, season.id)).find(
    ({ id, withdrawal }) => withdrawal && involves(abandoned, id),
  );
  const calledOff: CalledOff = gone
    ? { kind: 'cancelled', reason: `${gone.name} withdrew` }
    : { kind: 'postponed', reason: 'The replay of an abandoned match. It needs a date.' };
  const fixture = pick(abandoned, ['week', 'scheduledKickoff', 'arena', 'homeId', 'awayId']);
  return { ...newFixture(season, randomUUID(), fixture), calledOff, replayOfId: abandoned.id };
}

/** Saves a change to a match. Abandoning it adds its replay, and whatever ends the abandonment deletes that. */
export async function saveWithReplay(writing: LeagueWriting, season: SeasonRow, edit: MatchEdit) {
  const { before, patch } = edit;
  if (patch.abandonedAt) {
    const replay = await newReplay(writing, season, before);
    return saveFixtures(writing, season, {
      added: [replay],
      edits: [{ ...edit, patch: { ...patch, replayId: replay.id } }],
    });
  }
  const isRevived = before.replayId && !isAbandoned({ ...before, ...patch });
  const unwanted = isRevived ? await lockMatches(writing.db, eq(matches.replayOfId, before.id)) : [];
  if (unwanted.some(({ status }) => status !== 'scheduled'))
    throw conflict(
      'replayed',
      "This match's replay has started or has a result, so this one stays abandoned.",
    );
  await saveFixtures(writing, season, { edits: [edit] });
  await deleteFixtures(writing, season, unwanted);
}
