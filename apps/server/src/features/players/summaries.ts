import { leaderboardsOf } from '@floodlit/league/stats';
import { hasResults } from '@floodlit/league/table';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { keyBy, orderBy } from 'es-toolkit';
import { insertMany } from '../../platform/database/bulk';
import { isAmong } from '../../platform/database/columns';
import { byName } from '../../platform/database/sorting';
import type { Database } from '../../platform/database/store';
import { readLeagueTable } from '../../records/matches/leagueTable';
import { members } from '../../records/members/tables';
import { seasons, type SeasonRow } from '../../records/seasons/tables';
import { readSeasonRecords, type SeasonRecord } from '../../records/matches/seasonRecords';
import { seasonHonours, seasonTotals } from './tables';

/** What careers and honours need of a season. */
export async function summarise(db: Database, season: SeasonRow, records: SeasonRecord[]) {
  const { clubs, rows } = await readLeagueTable(db, season.id);
  const clubOf = (clubId?: string) => clubs.find(({ id }) => id === clubId);
  const top = hasResults(rows) ? rows.find(({ withdrawn }) => !withdrawn) : undefined;
  const champion = clubOf(top?.clubId);
  return {
    champion: top && champion ? { ...champion, points: top.points } : null,
    topScorers: Object.values(leaderboardsOf(records))
      .flatMap(({ goals }) => goals.filter(({ rank }) => rank === 1))
      .map(({ name, photoUrl, ...scorer }) => scorer),
    players: records.map(({ id, totals, clubIds }) => ({
      memberId: id,
      seasonId: season.id,
      totals,
      clubs: clubIds.flatMap((clubId) => clubOf(clubId) ?? []),
    })),
  };
}

/** Stores the summary of each closed season that has none yet. */
export async function summariseClosedSeasons(db: Database) {
  const lacking = await db
    .select({ season: seasons })
    .from(seasons)
    .leftJoin(seasonHonours, eq(seasonHonours.seasonId, seasons.id))
    .where(and(eq(seasons.state, 'closed'), isNull(seasonHonours.seasonId)));
  for (const { season } of lacking) {
    const { players, ...honours } = await summarise(db, season, await readSeasonRecords(db, season));
    await db.transaction(async (tx) => {
      // Another instance may have got there first.
      const added = await tx
        .insert(seasonHonours)
        .values({ ...honours, seasonId: season.id })
        .onConflictDoNothing()
        .returning();
      if (added.length > 0) await insertMany(tx, seasonTotals, players);
    });
  }
}

/** Newest first. The top scorers have today's names and photos, and stand as on the leaderboards, the men first. */
export async function readHonours(db: Database) {
  const summaries = await db
    .select({ season: seasons, champion: seasonHonours.champion, topScorers: seasonHonours.topScorers })
    .from(seasonHonours)
    .innerJoin(seasons, eq(seasons.id, seasonHonours.seasonId))
    .orderBy(desc(seasons.sequence));
  const { id, name, photoUrl } = members;
  const ids = summaries.flatMap(({ topScorers }) => topScorers.map((scorer) => scorer.id));
  const people = keyBy(
    await db.select({ id, name, photoUrl }).from(members).where(isAmong(id, ids)),
    (person) => person.id,
  );
  return summaries.map(({ season, champion, topScorers }) => {
    const named = topScorers.flatMap((scorer) => {
      const person = people[scorer.id];
      return person ? { ...scorer, ...person } : [];
    });
    return {
      season,
      champion,
      topScorers: orderBy(named.sort(byName), ['gender', 'appearances'], ['desc', 'asc']),
    };
  });
}
