import { kickoffOf, resultDateOf, type Match } from '../matches';
import { hasResults, startTable, weeksOf, type Adjustment } from '../table';

export interface WeekPosition {
  week: number;
  position: number;
}

/** A walkover that was awarded ahead of its day doesn't begin that week. */
const beginsWeek = (match: Match) => match.status === 'signed' && resultDateOf(match) === kickoffOf(match);

/**
 * Where a club stood after each week that has a signed result, in the order played. A result or an adjustment
 * counts from the week last begun on its date, so the last position is the table's.
 */
export function positionsByWeek(
  clubId: string,
  clubs: Parameters<typeof startTable>[0],
  season: readonly Match[],
  adjustments: readonly Adjustment[] = [],
): WeekPosition[] {
  const begun = weeksOf(season)
    .flatMap(({ week, matches }) => {
      const first = matches.find(beginsWeek);
      return first ? { week, at: Date.parse(kickoffOf(first)) } : [];
    })
    .sort((a, b) => a.at - b.at);
  const results = season
    .filter(({ status }) => status === 'signed')
    .map((match) => ({ match, at: Date.parse(resultDateOf(match)) }))
    .sort((a, b) => a.at - b.at);

  const table = startTable(clubs);
  let counted = 0;
  return begun.flatMap(({ week }, index) => {
    const end = begun[index + 1]?.at ?? Infinity;
    for (let next = results[counted]; next && next.at < end; next = results[++counted])
      table.addResult(next.match);
    const rows = table.rows(adjustments.filter(({ createdAt }) => !createdAt || Date.parse(createdAt) < end));
    const row = rows.find((ranked) => ranked.clubId === clubId);
    return row && hasResults(rows) ? { week, position: row.position } : [];
  });
}
