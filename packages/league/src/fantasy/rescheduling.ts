import { transfersIn, type Squad, type StoredTransfer, type TeamHistory } from './history';
import { openWeek, type FantasyWeek } from './weeks';

/**
 * After the programme has changed, gives the week in which the changes made for a week now count:
 * the next one if theirs has gone, or an earlier one that has reopened.
 */
export function newWeekFor(before: readonly FantasyWeek[], after: readonly FantasyWeek[], now: number) {
  const [wasOpen = Infinity, open = Infinity] = [before, after].map((weeks) => openWeek(weeks, now)?.week);
  // Managers saw the lineups at a kick-off that was then undone, so what they did since stays in the next week.
  const wasUndone = before.some(({ week, matchIds }) => week >= open && matchIds.length > 0);
  const latest = open < wasOpen && !wasUndone ? open : Infinity;
  return (week: number) => Math.min(after.find((next) => next.week >= week)?.week ?? week, latest);
}

/** A week takes one chip, and a Free Hit's squad must stay apart from the one that returns after it. */
const canMerge = (a: Squad, b: Squad) =>
  !(a.chip && b.chip) && a.chip !== 'free_hit' && b.chip !== 'free_hit';

/** Moves a team's changes to their new weeks. No transfer costs more for it. */
export function moveChanges(history: TeamHistory, weekFor: (week: number) => number): TeamHistory {
  const squads: Squad[] = [];
  let transfers: StoredTransfer[] = [];
  let previousWeek = 0;
  for (const squad of history.squads) {
    const previous = squads.at(-1);
    const moved = { ...squad, week: Math.max(weekFor(squad.week), previous?.week ?? 0) };
    if (previous?.week === moved.week) {
      if (canMerge(previous, squad)) {
        squads.pop();
        moved.chip ??= previous.chip;
      } else if (squad.week > moved.week) {
        moved.week = squad.week;
      } else if (previous.chip === 'free_hit') {
        // Its week was never played, so the chip is given back.
        squads.pop();
        transfers = transfers.filter(({ week }) => week !== moved.week);
      } else {
        // It stays as the squad that the team owned. One of the two chips makes its transfers free.
        transfers = transfers.map((made) =>
          made.week === moved.week ? { ...made, week: previousWeek, cost: 0 } : made,
        );
        previous.week = previousWeek;
        if (previous.chip === 'triple_captain') previous.chip = null;
      }
    }
    squads.push(moved);
    transfers.push(...transfersIn(history, squad.week).map((made) => ({ ...made, week: moved.week })));
    previousWeek = squad.week;
  }
  return { squads, transfers };
}
