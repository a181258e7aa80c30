import { isInPlay, isProvisional, involves } from '../matches';
import type { FantasyChip } from './chips';
import { storedSquadIn, type Squad, type TeamHistory } from './history';
import type { ScoredMatch } from './points';
import type { WeekScore } from './records';

export interface ScoredWeek {
  week: number;
  state: WeekScore['state'];
  /** By id, the points of everyone who has appeared in it. */
  points: Map<string, number>;
  canStillPlay: (playerId: string) => boolean;
}

interface LockedWeek {
  week: number;
  matches: readonly ScoredMatch[];
  /** An earlier week no longer waits for a match that hasn't kicked off. */
  isLatest: boolean;
}

export function scoreWeek(
  { week, matches, isLatest }: LockedWeek,
  clubIdOf: (playerId: string) => string | null,
): ScoredWeek {
  const points = new Map<string, number>();
  for (const { players } of matches) {
    for (const [id, player] of players) {
      if (player.appeared) points.set(id, (points.get(id) ?? 0) + player.points);
    }
  }
  const all = matches.map(({ match }) => match);
  const unfinished = all.filter((match) => isInPlay(match) || (isLatest && match.status === 'scheduled'));
  const canChange = unfinished.length > 0 || all.some(isProvisional);
  return {
    week,
    points,
    state: all.some(isInPlay) ? 'live' : canChange ? 'provisional' : 'final',
    canStillPlay: (id) => unfinished.some((match) => involves(match, clubIdOf(id))),
  };
}

export const captainMultiplier = (chip: FantasyChip | null) => (chip === 'triple_captain' ? 3 : 2);

/** Whose points are multiplied: the vice-captain's once it is certain that the captain makes no appearance. */
export const actingCaptainId = ({ captainId, viceCaptainId }: Squad, { points, canStillPlay }: ScoredWeek) =>
  !viceCaptainId || points.has(captainId) || canStillPlay(captainId) ? captainId : viceCaptainId;

/** A team's points in each week since it joined, with the cost of its transfers taken off. */
export function weekScores(history: TeamHistory, weeks: readonly ScoredWeek[]) {
  const costs = new Map<number, number>();
  for (const { week, cost } of history.transfers)
    if (cost > 0) costs.set(week, (costs.get(week) ?? 0) + cost);
  const scores: WeekScore[] = [];
  for (const scored of weeks) {
    const { week, state } = scored;
    const squad = storedSquadIn(history, week);
    if (!squad) continue;
    const chip = squad.week === week ? squad.chip : null;
    const cost = costs.get(week) ?? 0;
    const captainPoints = scored.points.get(actingCaptainId(squad, scored)) ?? 0;
    let points = captainPoints * (captainMultiplier(chip) - 1) - cost;
    for (const id of squad.players) points += scored.points.get(id) ?? 0;
    scores.push({ week, points, cost, chip, state });
  }
  return scores;
}

/** The rank that each total holds. Equal totals share one. */
export function ranksOf(totals: readonly number[]) {
  const ranks = new Map<number, number>();
  for (const [index, total] of [...totals].sort((a, b) => b - a).entries()) {
    if (!ranks.has(total)) ranks.set(total, index + 1);
  }
  return ranks;
}
