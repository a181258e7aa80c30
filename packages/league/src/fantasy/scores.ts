import type { FantasyChip } from './chips';
import { squadIn, tradingIn, type Entry } from './entry';
import type { ScoredMatch } from './prices';
import type { Round } from './rounds';

export interface ScoredRound extends Round {
  /** By player id, over all the matches that score in it. */
  points: Map<string, number>;
}

export function scoreRound(round: Round, matches: readonly ScoredMatch[]): ScoredRound {
  const points = new Map<string, number>();
  for (const { hauls } of matches) {
    for (const [id, haul] of hauls) points.set(id, (points.get(id) ?? 0) + haul.points);
  }
  return { ...round, points };
}

export const captainMultiplier = (chip: FantasyChip | null) => (chip === 'triple_captain' ? 3 : 2);

/** A team's points in each round since it joined, with the cost of its transfers taken off. */
export const weekScores = (entry: Entry, rounds: readonly ScoredRound[]) =>
  rounds.flatMap((round) => {
    const squad = squadIn(entry, round);
    if (!squad) return [];
    const { players, captainId, chip } = squad;
    const pointsOf = (id: string) => round.points.get(id) ?? 0;
    const cost = tradingIn(entry, round).deals.reduce((sum, deal) => sum + deal.cost, 0);
    const armband = pointsOf(captainId) * (captainMultiplier(chip) - 1);
    const points = players.reduce((sum, id) => sum + pointsOf(id), armband - cost);
    return [{ week: round.week, points, cost, chip }];
  });

/** The rank that each total holds. Equal totals share one. */
export function ranksOf(totals: readonly number[]) {
  const ranks = new Map<number, number>();
  for (const [index, total] of [...totals].sort((a, b) => b - a).entries()) {
    if (!ranks.has(total)) ranks.set(total, index + 1);
  }
  return ranks;
}
