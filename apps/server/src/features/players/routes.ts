import { directoryOf, playerRoutes, STATS_TOPICS } from '@floodlit/league/players';
import { leaderboardsOf, sumOfTotals } from '@floodlit/league/stats';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../platform/http/refusal';
import { readPlayers } from '../../records/members/players';
import { registrations } from '../../records/members/tables';
import type { SeasonRow } from '../../records/seasons/tables';
import { readSeasonRecords, type SeasonRecord } from '../../records/matches/seasonRecords';
import { readHonours, summarise, summariseClosedSeasons, type SeasonSummary } from './summaries';
import { seasonTotals } from './tables';

/** A season's records hold every appearance, so only a few seasons' are kept in memory. */
const SEASONS_KEPT = 3;

export async function servePlayers({
  serveShared,
  serveBySeason,
  derive,
  deriveBySeason,
  allSeasons,
  db,
}: Context) {
  const keptDirectory = deriveBySeason<ReturnType<typeof directoryOf>>(
    playerRoutes.directory.follows,
    SEASONS_KEPT,
  );
  const keptRecords = deriveBySeason<SeasonRecord[]>(STATS_TOPICS, SEASONS_KEPT);
  const currentSummary = deriveBySeason<SeasonSummary>(playerRoutes.career.follows, 1);
  const summarised = derive<void>(['seasons'], 1);
  const summariseClosed = () => summarised('', () => summariseClosedSeasons(db));
  await summariseClosed();

  const recordsOf = (of: SeasonRow) => keptRecords(of, '', (season) => readSeasonRecords(db, season));
  const recordIn = async (season: SeasonRow, playerId: string) =>
    (await recordsOf(season)).filter(({ id }) => id === playerId);

  /** Newest first. Refuses someone who has never been in a squad. */
  async function seasonsOf(playerId: string) {
    const own = await db
      .select({ id: registrations.seasonId })
      .from(registrations)
      .where(and(eq(registrations.memberId, playerId), isNotNull(registrations.startedAt)));
    const seasons = (await allSeasons()).filter(
      ({ id, state }) => state !== 'draft' && own.some((row) => row.id === id),
    );
    return { latest: found(seasons, 'player'), seasons };
  }

  serveBySeason(playerRoutes.directory, async (season, { query }) => {
    const pageOf = await keptDirectory(season, '', async () => directoryOf(await readPlayers(db, season.id)));
    return pageOf(query);
  });

  serveBySeason(playerRoutes.one, async (season, { params: { id }, query }) => {
    const record = await recordIn(season, id);
    if (record.length > 0 || query.season) return found(record, 'player');
    return found(await recordIn((await seasonsOf(id)).latest, id), 'player');
  });

  serveShared(playerRoutes.career, async ({ params: { id } }) => {
    const { latest, seasons: played } = await seasonsOf(id);
    await summariseClosed();
    const rows = await db.select().from(seasonTotals).where(eq(seasonTotals.memberId, id));
    if (latest.state === 'current') {
      const { players } = await currentSummary(latest, '', async (season) =>
        summarise(db, season, await recordsOf(season)),
      );
      rows.push(...players.filter(({ memberId }) => memberId === id));
    }
    const seasons = played.flatMap((season) =>
      rows.filter(({ seasonId }) => seasonId === season.id).map((row) => ({ ...row, season })),
    );
    return { seasons, totals: sumOfTotals(seasons.map(({ totals }) => totals)) };
  });

  serveShared(playerRoutes.honours, async () => {
    await summariseClosed();
    return { seasons: await readHonours(db) };
  });

  serveBySeason(playerRoutes.leaderboards, async (season) => leaderboardsOf(await recordsOf(season)));
}
