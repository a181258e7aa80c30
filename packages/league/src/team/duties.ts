import type { Due } from '../due';
import { isInPlay, type Match } from '../matches';
import type { Dugout, Duties, Preparation } from './records';
import { droppedOutIds, lapsedMarkIds, marksFromReplies } from './replies';
import { availabilityOf, checkInOf, currentSquad, eligiblePlayers, lineupProblem } from './selection';
import { signoffOf } from './signing';

function lineupStanding(match: Match, dugout: Dugout): Preparation['lineup'] {
  if (!dugout.lineup) return 'missing';
  // A substitute who drops out calls for no new lineup.
  const problem = lineupProblem({ ...dugout.lineup, bench: [] }, eligiblePlayers(dugout), dugout.rules);
  const needsChange = problem || droppedOutIds(dugout).length > 0;
  return needsChange && match.status === 'scheduled' ? 'outdated' : 'submitted';
}

export function preparationOf(match: Match, dugout: Dugout): Preparation {
  const eligible = eligiblePlayers(dugout);
  const available = eligible.length;
  const women = eligible.filter(({ gender }) => gender === 'F').length;
  return {
    match,
    available,
    unmarked: currentSquad(dugout).filter(({ id }) => !availabilityOf(dugout, id) && !checkInOf(dugout, id))
      .length,
    womenShort: Math.max(0, dugout.rules.minWomenOnPitch - women),
    newReplies: marksFromReplies(dugout).length,
    lapsedMarks: lapsedMarkIds(dugout).length,
    hasEnoughPlayers: available >= dugout.rules.startersCount,
    lineup: lineupStanding(match, dugout),
    gaps: dugout.lineup?.gaps.length || undefined,
    dropouts: droppedOutIds(dugout).length,
    swaps: dugout.substitutions.length,
  };
}

/** A match in play comes first, then a result that waits for the club, then getting ready for the next. */
export function dueNow({ fixtures, results }: Duties, clubId: string | null): Due | null {
  const [first] = fixtures;
  if (first && isInPlay(first.match)) return { task: 'bench', match: first.match };
  const unsigned = results.find(
    ({ match, signoffs }) => match.status === 'fulltime' && !signoffOf(signoffs, clubId),
  );
  if (unsigned) return { task: 'signoff', match: unsigned.match };
  if (!first || first.lineup === 'submitted') return null;
  return { task: first.hasEnoughPlayers ? 'lineup' : 'availability', match: first.match, gaps: first.gaps };
}
