import { groupBy } from 'es-toolkit/array/groupBy';
import { kickoffOf, type Match } from '../matches';
import { ROUND_MS } from '../table';

export type MatchTiming = Pick<Match, 'id' | 'week' | 'scheduledKickoff' | 'actualKickoff'> & {
  movedByAdmin: boolean;
};

export interface FantasyWeek {
  week: number;
  /** In milliseconds. */
  deadline: number;
  /** True once a match has kicked off in it, or in a later week. */
  isFinal: boolean;
  /** The matches that have kicked off and score in it. */
  matchIds: string[];
}

/** Lets teams be picked before there are fixtures. */
const UNSCHEDULED: FantasyWeek = { week: 1, deadline: Infinity, isFinal: false, matchIds: [] };

export const lockedWeeks = (weeks: readonly FantasyWeek[], now: number) =>
  weeks.filter(({ deadline, isFinal }) => isFinal || deadline <= now);

/** The first week from `earliest` on that can still be changed. */
export const openWeek = (weeks: readonly FantasyWeek[], now: number, earliest = 1) =>
  weeks.length === 0
    ? { ...UNSCHEDULED, week: earliest }
    : weeks.slice(lockedWeeks(weeks, now).length).find(({ week }) => week >= earliest);

/** Gives a match's own week, or for one that was moved, the week last locked when it kicks off, if any was. */
export function scoringWeekAmong(weeks: readonly FantasyWeek[]) {
  const settled = new Map(weeks.flatMap(({ week, matchIds }) => matchIds.map((id) => [id, week] as const)));
  const deadlines = new Map(weeks.map(({ week, deadline }) => [week, deadline]));
  function byDate(match: MatchTiming) {
    const kickoff = Date.parse(kickoffOf(match));
    const sinceDeadline = kickoff - (deadlines.get(match.week) ?? Infinity);
    // An import moves matches too, and leaves no mark on them.
    if (!match.movedByAdmin && sinceDeadline >= 0 && sinceDeadline < ROUND_MS) return match.week;
    return weeks.findLast(({ deadline }) => deadline <= kickoff)?.week ?? null;
  }
  return (match: MatchTiming) => settled.get(match.id) ?? byDate(match);
}

interface Kickoff {
  id: string;
  week: number;
  /** The earlier of the scheduled and the actual time. */
  at: number;
  /** Infinity until it happens. */
  actual: number;
}

function timesOf({ id, week, scheduledKickoff, actualKickoff }: MatchTiming): Kickoff {
  const actual = actualKickoff ? Date.parse(actualKickoff) : Infinity;
  return { id, week, actual, at: Math.min(Date.parse(scheduledKickoff), actual) };
}

const least = (kickoffs: Kickoff[], field: 'week' | 'actual') =>
  kickoffs.reduce((low, kickoff) => Math.min(low, kickoff[field]), Infinity);

/**
 * The first kick-off of the lowest week. Where later weeks' matches come before it, the fewer matches
 * are the ones out of place: either those were brought forward, or the weeks below them were postponed.
 */
function firstOfNextWeek(kickoffs: Kickoff[]): Kickoff | undefined {
  const lowest = least(kickoffs, 'week');
  const ahead = kickoffs.findIndex(({ week }) => week === lowest);
  if (ahead <= 0) return kickoffs[0];
  const overtaking = least(kickoffs.slice(0, ahead), 'week');
  const rest = kickoffs.filter(({ week }) => week >= overtaking);
  return kickoffs.length - rest.length <= ahead ? firstOfNextWeek(rest) : kickoffs[ahead];
}

/** The final weeks, and after them those that the programme gives. */
function withLaterWeeks(final: readonly FantasyWeek[], programme: readonly MatchTiming[]) {
  const weeks: FantasyWeek[] = [];
  const all = programme.map(timesOf).sort((a, b) => a.at - b.at || a.week - b.week);
  const byWeek = groupBy(all, ({ week }) => week);
  // How far the weeks added so far reach, and the matches that already score in them.
  const passed = { week: -Infinity, deadline: -Infinity, matchIds: new Set<string>() };
  const isLater = ({ week, at }: Kickoff) => week > passed.week && at > passed.deadline;
  const isAhead = (kickoff: Kickoff) => isLater(kickoff) && !passed.matchIds.has(kickoff.id);
  const firstWhistleOf = (week: number) => least(byWeek[week]?.filter(isAhead) ?? [], 'actual');
  function add({ week, matchIds }: Pick<FantasyWeek, 'week' | 'matchIds'>, deadline: number) {
    weeks.push({ week, deadline, matchIds, isFinal: false });
    passed.week = week;
    passed.deadline = Math.max(passed.deadline, deadline);
    for (const id of matchIds) passed.matchIds.add(id);
  }

  // A whistle may have been back-dated to before the deadline.
  for (const stored of final) add(stored, Math.min(stored.deadline, firstWhistleOf(stored.week)));
  let kickoffs = all.filter(isAhead);
  const started = kickoffs.filter(({ actual }) => actual < Infinity).sort((a, b) => a.actual - b.actual);
  for (let first = firstOfNextWeek(kickoffs); first; first = firstOfNextWeek(kickoffs)) {
    const { week, at } = first;
    const begun = started.find(isLater);
    // Otherwise one kick-off in a programme with last year's dates would make every week final.
    const hasWrongDate = begun?.week === week && begun.actual - begun.at > ROUND_MS;
    add({ week, matchIds: [] }, hasWrongDate ? begun.actual : at);
    kickoffs = kickoffs.filter(isLater);
  }
  return weeks;
}

/** A season's weeks in the order in which they lock. Takes the matches that aren't called off. */
export function fantasyWeeksOf(
  programme: readonly MatchTiming[],
  stored: readonly FantasyWeek[],
): FantasyWeek[] {
  const started = programme.filter(({ actualKickoff }) => actualKickoff);
  function withStartedMatches(weeks: readonly FantasyWeek[]) {
    const scoringWeekOf = scoringWeekAmong(weeks);
    const idsByWeek = new Map(weeks.map(({ week }): [number | null, string[]] => [week, []]));
    for (const match of started) idsByWeek.get(scoringWeekOf(match))?.push(match.id);
    const filled = weeks.map((week) => ({ ...week, matchIds: idsByWeek.get(week.week) ?? [] }));
    const lastStarted = filled.findLastIndex(({ matchIds }) => matchIds.length > 0);
    return filled.map((week, index) => ({ ...week, isFinal: index <= lastStarted }));
  }
  const isFinal = (week: FantasyWeek) => week.isFinal;
  // Checked again, since the kick-off that made a week final may have been undone.
  const stillFinal = withStartedMatches(stored.filter(isFinal)).filter(isFinal);
  return withStartedMatches(withLaterWeeks(stored.slice(0, stillFinal.length), programme));
}
