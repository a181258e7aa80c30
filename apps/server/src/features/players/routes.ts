import { directoryOf, playerRoutes, STATS_TOPICS } from '@floodlit/league/players';
import { leaderboardsOf, sumOfTotals } from '@floodlit/league/stats';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../platform/http/refusal';
import { readPlayers } from '../../records/members/players';
import { registrations } from '../../records/members/tables';
import type { SeasonRow } from '../../records/seasons/tables';
import { readSeasonRecords, summarise, type SeasonRecord, type SeasonSummary } from './records';

/** A season's records hold every appearance, so only a few seasons' are kept in memory. */
const SEASONS_KEPT = 3;

export function servePlayers({ serveShared, serveBySeason, deriveBySeason, allSeasons, db }: Context) {
  const keptDirectory = deriveBySeason<ReturnType<typeof directoryOf>>(
    playerRoutes.directory.follows,
    SEASONS_KEPT,
  );
  const keptRecords = deriveBySeason<SeasonRecord[]>(STATS_TOPICS, SEASONS_KEPT);
  const keptSummaries = deriveBySeason<SeasonSummary>(playerRoutes.career.follows);

  const recordsOf = (of: SeasonRow) => keptRecords(of, '', (season) => readSeasonRecords(db, season));
  const recordIn = async (season: SeasonRow, playerId: string) =>
    (await recordsOf(season)).filter(({ id }) => id === playerId);

  /** One season at a time, so that a long history leaves database connections for everything else. */
  async function summariesOf(seasons: SeasonRow[]) {
    const summaries = [];
    for (const of of seasons) {
      summaries.push(
        await keptSummaries(of, '', async (season) => summarise(db, season, await recordsOf(season))),
      );
    }
    return summaries;
  }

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
    const summaries = await summariesOf((await seasonsOf(id)).seasons);
    const seasons = summaries.flatMap(({ players }) => players.get(id) ?? []);
    return { seasons, totals: sumOfTotals(seasons.map(({ totals }) => totals)) };
  });

  serveShared(playerRoutes.honours, async () => ({
    seasons: await summariesOf((await allSeasons()).filter(({ state }) => state === 'closed')),
  }));

  serveBySeason(playerRoutes.leaderboards, async (season) => leaderboardsOf(await recordsOf(season)));
}
