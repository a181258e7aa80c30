import { leaderboardsOf } from '@floodlit/league/stats';
import { hasResults } from '@floodlit/league/table';
import { keyBy, orderBy } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import { byName } from '../../platform/database/sorting';
import type { Database } from '../../platform/database/store';
import { readLeagueTable } from '../../records/matches/leagueTable';
import { members } from '../../records/members/tables';
import type { SeasonRow } from '../../records/seasons/tables';
import type { SeasonRecord } from './records';

/**
 * What careers and honours need of a season, which is small enough to keep for every one. It has no member's name
 * or photo, so a closed season's never changes.
 */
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
    players: new Map(
      records.map(({ id, totals, clubIds }) => [
        id,
        { totals, clubs: clubIds.flatMap((clubId) => clubOf(clubId) ?? []) },
      ]),
    ),
  };
}

export type SeasonSummary = Awaited<ReturnType<typeof summarise>>;

/** Gives the top scorers today's names and photos. They stand as on the leaderboards, the men first. */
export async function readHonours(db: Database, summaries: (SeasonSummary & { season: SeasonRow })[]) {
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
