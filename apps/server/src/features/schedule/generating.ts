import { hash } from 'node:crypto';
import type { PlannedMatch, Schedule, ScheduleEntry } from '@floodlit/league/schedule';
import { eq } from 'drizzle-orm';
import { differenceBy, pick, xor } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import { conflict, invalid } from '../../platform/http/refusal';
import { readClubs } from '../../records/clubs/reading';
import { deleteFixtures, newFixture, saveFixtures } from '../../records/matches/fixtures';
import { lockMatches, selectMatches } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { readOpenSeason } from '../../records/seasons/reading';
import type { LeagueWriting } from '../../records/writing';
import { inWorker } from '../../worker/inWorker';

const asPlanned = (match: PlannedMatch) =>
  pick(match, ['id', 'week', 'scheduledKickoff', 'arena', 'homeId', 'awayId']);

const keyOf = (match: PlannedMatch) => Object.values(asPlanned(match)).join();

const readPlayingClubIds = async (db: Database, seasonId: string) =>
  (await readClubs(db, seasonId)).filter(({ withdrawal }) => !withdrawal).map(({ id }) => id);

const changedMeanwhile = () =>
  conflict('changed_meanwhile', "The season's clubs or fixtures have changed. Preview the fixtures again.");

export async function planSeason(
  db: Database,
  id: string | undefined,
  entry: ScheduleEntry,
  timeZone: string,
) {
  const { id: seasonId, periodMinutes } = await readOpenSeason(db, id);
  const clubIds = await readPlayingClubIds(db, seasonId);
  const result = await inWorker('generateSchedule', { ...entry, seasonId, clubIds, periodMinutes, timeZone });
  if ('problem' in result) throw invalid(result.problem);
  return { seasonId, clubIds, planned: result.matches };
}

/** Makes the plan the season's whole programme. A match that is already as planned is left alone. */
export async function replaceProgramme(
  writing: LeagueWriting,
  { seasonId, clubIds, planned }: Awaited<ReturnType<typeof planSeason>>,
  { preview, seen }: { preview: boolean; seen?: string },
): Promise<Schedule> {
  const { db } = writing;
  const season = await readOpenSeason(db, seasonId);
  if (xor(clubIds, await readPlayingClubIds(db, seasonId)).length > 0) throw changedMeanwhile();

  const stored = await (preview ? selectMatches : lockMatches)(db, eq(matches.seasonId, seasonId));
  const played = stored.find(({ status }) => status !== 'scheduled');
  if (played) {
    throw conflict(
      'wrong_status',
      `A match of week ${played.week} has been played, so the fixtures can't be replaced. Change them one by one.`,
    );
  }

  const replaced = differenceBy(stored, planned, keyOf);
  const added = differenceBy(planned, stored, keyOf).map((match) => newFixture(season, match.id, match));
  const digest = hash('sha256', [...planned, ...replaced].map(keyOf).sort().join());
  if (!preview && added.length + replaced.length > 0) {
    if (seen && seen !== digest) throw changedMeanwhile();
    await deleteFixtures(writing, season, replaced);
    await saveFixtures(writing, season, { added });
  }
  return { matches: planned, replaced: replaced.map(asPlanned), digest };
}
