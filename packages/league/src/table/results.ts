import { minBy } from 'es-toolkit/array/minBy';
import { byResultDate, isOver, resultDateOf, type Match } from '../matches';
import { isSameRound, type SeasonWeek } from './weeks';

/** Every past match, newest first, in runs of one week. A match played out of turn gets a run of its own. */
export function resultsOf(season: readonly Match[]) {
  const runs: SeasonWeek[] = [];
  for (const match of season.filter(isOver).sort(byResultDate).reverse()) {
    const run = runs.findLast(({ week }) => week === match.week);
    if (run && isSameRound(run.date, resultDateOf(match))) run.matches.push(match);
    else runs.push({ week: match.week, date: resultDateOf(match), matches: [match], movedAway: [] });
  }
  return runs;
}

/** The date over some of a week's matches: that of the one nearest the week's own, which a moved match isn't. */
export const headingDateOf = (matches: readonly Match[], weekDate: string) =>
  minBy(matches.map(resultDateOf), (date) => Math.abs(Date.parse(date) - Date.parse(weekDate)));
