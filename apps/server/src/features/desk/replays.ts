import { randomUUID } from 'node:crypto';
import { isAbandoned } from '@floodlit/league/matches';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { conflict } from '../../platform/http/refusal';
import type { MatchEdit } from '../../records/matches/editing';
import { deleteFixtures, newFixture, saveFixtures } from '../../records/matches/fixtures';
import { lockMatches, type StoredMatch } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import type { SeasonRow } from '../../records/seasons/tables';
import type { LeagueWriting } from '../../records/writing';
import { applyWithdrawals } from '../../records/matches/withdrawals';

const newReplay = (season: SeasonRow, abandoned: StoredMatch): StoredMatch => ({
  ...newFixture(
    season,
    randomUUID(),
    pick(abandoned, ['week', 'scheduledKickoff', 'arena', 'homeId', 'awayId']),
  ),
  calledOff: { kind: 'postponed', reason: 'The replay of an abandoned match. It needs a date.' },
  replayOfId: abandoned.id,
});

/** Saves a change to a match. Abandoning it adds its replay, and whatever ends the abandonment deletes that. */
export async function saveWithReplay(writing: LeagueWriting, season: SeasonRow, edit: MatchEdit) {
  const { before, patch } = edit;
  if (patch.abandonedAt) {
    const replay = newReplay(season, before);
    const edits = [{ ...edit, patch: { ...patch, replayId: replay.id } }];
    await saveFixtures(writing, season, { added: [replay], edits });
    return applyWithdrawals(writing, season, eq(matches.id, replay.id));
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
