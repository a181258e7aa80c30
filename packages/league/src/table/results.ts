import { byKickoff, isOver, kickoffOf, type Match } from '../matches';
import { isInRoundOf, type SeasonWeek } from './weeks';

/** Every past match, newest first, in runs of one week. A match played out of turn gets a run of its own. */
export function resultsOf(season: readonly Match[]) {
  const runs: SeasonWeek[] = [];
  for (const match of season.filter(isOver).sort(byKickoff).reverse()) {
    const run = runs.findLast(({ week }) => week === match.week);
    if (run && isInRoundOf(run.date, match)) run.matches.push(match);
    else runs.push({ week: match.week, date: kickoffOf(match), matches: [match] });
  }
  return runs;
}
