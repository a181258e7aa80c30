import { kickoffOf, type Match } from '../matches';
import { ROUND_MS } from '../table';

export type Timing = Pick<Match, 'id' | 'week' | 'scheduledKickoff' | 'actualKickoff'>;

export interface Lock {
  week: number;
  /** In milliseconds. */
  at: number;
  /** The match whose early kick-off this is, if it isn't a scheduled time. */
  whistledIn: string | null;
}

/** A week of the game. What managers did for the weeks from `firstWeek` on counts in it. */
export interface Round extends Lock {
  /** Less than `week` when the weeks between were postponed whole, or have no match. */
  firstWeek: number;
}

/** Lets teams be picked before there are fixtures. */
const UNSCHEDULED: Round = { week: 1, firstWeek: 1, at: Infinity, whistledIn: null };

function lockBy({ id, week, scheduledKickoff, actualKickoff }: Timing): Lock {
  const scheduled = Date.parse(scheduledKickoff);
  const actual = actualKickoff ? Date.parse(actualKickoff) : Infinity;
  return { week, at: Math.min(scheduled, actual), whistledIn: actual < scheduled ? id : null };
}

const lowestWeek = (kickoffs: Lock[]) => kickoffs.reduce((low, { week }) => Math.min(low, week), Infinity);

/**
 * The first kick-off of the lowest week. Where later weeks' matches come before it, the fewer matches
 * are the ones out of place: either those were brought forward, or the weeks below them were postponed.
 */
function nextLock(kickoffs: Lock[]): Lock | undefined {
  const lowest = lowestWeek(kickoffs);
  const ahead = kickoffs.findIndex(({ week }) => week === lowest);
  if (ahead <= 0) return kickoffs[0];
  const overtaking = lowestWeek(kickoffs.slice(0, ahead));
  const rest = kickoffs.filter(({ week }) => week >= overtaking);
  return kickoffs.length - rest.length <= ahead ? nextLock(rest) : kickoffs[ahead];
}

/** The season's weeks in the order in which they lock. `kept` are locks known to have happened, in order. */
export function roundsOf(programme: readonly Timing[], kept: readonly Lock[]): Round[] {
  const rounds: Round[] = [];
  let kickoffs = programme.map(lockBy).sort((a, b) => a.at - b.at || a.week - b.week);
  function add(lock: Lock) {
    rounds.push({ ...lock, firstWeek: (rounds.at(-1)?.week ?? 0) + 1 });
    kickoffs = kickoffs.filter(({ week, at }) => week > lock.week && at > lock.at);
  }

  for (const lock of kept) {
    // A whistle may since have been back-dated.
    const first = kickoffs.find(({ week }) => week === lock.week);
    add({ ...lock, at: Math.min(lock.at, first?.at ?? Infinity) });
  }
  for (let lock = nextLock(kickoffs); lock; lock = nextLock(kickoffs)) add(lock);
  return rounds.length > 0 ? rounds : [UNSCHEDULED];
}

export const lockedRounds = <Kind extends Round>(rounds: readonly Kind[], now: number) =>
  rounds.filter(({ at }) => at <= now);

/** The locks that outlive a change to the programme: all so far, unless it undoes the kick-off behind the last. */
export function lastingLocks(rounds: readonly Round[], now: number, undoneMatchId?: string) {
  const locked = lockedRounds(rounds, now);
  return locked.at(-1)?.whistledIn === undoneMatchId ? locked.slice(0, -1) : locked;
}

/** A match's own week, or for one that was moved the week last locked when it kicks off, if any was. */
export function scoringWeek(match: Timing & { movedByAdmin: boolean }, rounds: readonly Round[]) {
  const kickoff = Date.parse(kickoffOf(match));
  const locked = lockedRounds(rounds, kickoff);
  // An import moves matches too, and leaves no mark on them.
  const isInPlace = locked.some(({ week, at }) => week === match.week && kickoff - at < ROUND_MS);
  return isInPlace && !match.movedByAdmin ? match.week : (locked.at(-1)?.week ?? null);
}
