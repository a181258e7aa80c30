import { directoryOf, playerRoutes } from '@floodlit/league/players';
import { leaderboardsOf, sumOfTotals } from '@floodlit/league/stats';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { found } from '../../platform/http/refusal';
import { readPlayers } from '../../records/members/players';
import { registrations } from '../../records/members/tables';
import type { SeasonRow } from '../../records/seasons/tables';
import { playerRecordOf, readPlayersWithClubs, seasonRecordsOf } from '../../records/matches/seasonRecords';
import { readHonours, summarise, summariseClosedSeasons } from './summaries';
import { seasonTotals } from './tables';

export async function servePlayers({
  serveShared,
  serveBySeason,
  derive,
  keepBySeason,
  seasonMatches,
  allSeasons,
  db,
}: Context) {
  const directoryIn = keepBySeason(playerRoutes.directory.follows, async (season) =>
    directoryOf(await readPlayers(db, season.id)),
  );
  const playersIn = keepBySeason(['members', 'rules'], (season) => readPlayersWithClubs(db, season));
  const recordsOf = async (season: SeasonRow) =>
    seasonRecordsOf(...(await Promise.all([playersIn(season), seasonMatches(season)])));
  const summaryOf = keepBySeason(playerRoutes.career.follows, async (season) =>
    summarise(db, season, await recordsOf(season)),
  );
  const summarised = derive<void>(['seasons'], 1);
  const summariseClosed = () => summarised('', () => summariseClosedSeasons(db));
  await summariseClosed();

  async function recordIn(season: SeasonRow, playerId: string) {
    const [players, matches] = await Promise.all([playersIn(season), seasonMatches(season)]);
    return players
      .filter(({ id }) => id === playerId)
      .map((player) => playerRecordOf(player, season, matches));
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

  serveBySeason(playerRoutes.directory, async (season, { query }) => (await directoryIn(season))(query));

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
      const { players } = await summaryOf(latest);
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
