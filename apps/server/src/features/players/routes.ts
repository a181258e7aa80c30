import { directoryOf, playerRoutes, STATS_TOPICS } from '@floodlit/league/players';
import { leaderboardsOf, sumOfTotals } from '@floodlit/league/stats';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { keptUntilReconnect } from '../../platform/changes/derived';
import { found } from '../../platform/http/refusal';
import { readPlayers } from '../../records/members/players';
import { registrations } from '../../records/members/tables';
import type { SeasonRow } from '../../records/seasons/tables';
import { readSeasonRecords, type SeasonRecord } from './records';
import { readHonours, summarise, type SeasonSummary } from './summaries';

/** A season's records hold every appearance, so only a few seasons' are kept in memory. */
const SEASONS_KEPT = 3;
const SUMMARIES_KEPT = 200;

export function servePlayers({
  serveShared,
  serveBySeason,
  deriveBySeason,
  allSeasons,
  changes,
  db,
}: Context) {
  const keptDirectory = deriveBySeason<ReturnType<typeof directoryOf>>(
    playerRoutes.directory.follows,
    SEASONS_KEPT,
  );
  const keptRecords = deriveBySeason<SeasonRecord[]>(STATS_TOPICS, SEASONS_KEPT);
  const currentSummary = deriveBySeason<SeasonSummary>(playerRoutes.career.follows, 1);
  const closedSummaries = keptUntilReconnect<SeasonSummary>(changes, SUMMARIES_KEPT);

  const recordsOf = (of: SeasonRow) => keptRecords(of, '', (season) => readSeasonRecords(db, season));
  const recordIn = async (season: SeasonRow, playerId: string) =>
    (await recordsOf(season)).filter(({ id }) => id === playerId);

  /** One season at a time, so that a long history leaves database connections for everything else. */
  async function summariesOf(seasons: SeasonRow[]) {
    const load = async (season: SeasonRow) => summarise(db, season, await recordsOf(season));
    const summaries = [];
    for (const season of seasons) {
      const summary =
        season.state === 'closed'
          ? closedSummaries(season.id, () => load(season))
          : currentSummary(season, '', load);
      summaries.push({ ...(await summary), season });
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
    const seasons = summaries.flatMap(({ season, players }) => {
      const own = players.get(id);
      return own ? { ...own, season } : [];
    });
    return { seasons, totals: sumOfTotals(seasons.map(({ totals }) => totals)) };
  });

  serveShared(playerRoutes.honours, async () => {
    const closed = (await allSeasons()).filter(({ state }) => state === 'closed');
    return { seasons: await readHonours(db, await summariesOf(closed)) };
  });

  serveBySeason(playerRoutes.leaderboards, async (season) => leaderboardsOf(await recordsOf(season)));
}
