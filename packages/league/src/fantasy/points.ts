import { z } from 'zod';
import type { Position } from '../accounts';
import type { PlayerStats } from '../stats';

export const Deed = z.enum(['appearance', 'goal', 'assist', 'cleanSheet', 'yellow', 'red', 'ownGoal']);
export type Deed = z.infer<typeof Deed>;

export const PointsLine = z.object({ deed: Deed, count: z.int(), points: z.int() });
export type PointsLine = z.infer<typeof PointsLine>;

export const GOAL_POINTS: Record<Position, number> = { GK: 6, DEF: 6, MID: 5, FWD: 4 };

export const DEED_POINTS = { appearance: 2, assist: 3, cleanSheet: 4, yellow: -1, red: -3, ownGoal: -2 };

/** What a player's part in a match earns, deed by deed. */
export function pointsLines(stats: PlayerStats, position: Position): PointsLine[] {
  const counts: Record<Deed, number> = {
    appearance: Number(stats.appeared),
    goal: stats.goals,
    assist: stats.assists,
    cleanSheet: Number(stats.cleanSheet),
    yellow: stats.red ? 0 : stats.yellows,
    red: Number(stats.red),
    ownGoal: stats.ownGoals,
  };
  const worth = (deed: Deed) => (deed === 'goal' ? GOAL_POINTS[position] : DEED_POINTS[deed]);
  return Deed.options
    .filter((deed) => counts[deed] > 0)
    .map((deed) => ({ deed, count: counts[deed], points: counts[deed] * worth(deed) }));
}

export const totalPoints = (scored: readonly { points: number }[]) =>
  scored.reduce((sum, { points }) => sum + points, 0);

/** One player's points from one match. */
export interface Haul {
  clubId: string;
  lines: PointsLine[];
  points: number;
}

/** By player id. */
export function haulsOf(
  statsByPlayer: Map<string, PlayerStats>,
  positionOf: (id: string) => Position | null | undefined,
) {
  const hauls = new Map<string, Haul>();
  for (const [id, stats] of statsByPlayer) {
    // A player who has since become a non-playing admin has no position.
    const lines = pointsLines(stats, positionOf(id) ?? 'MID');
    hauls.set(id, { clubId: stats.clubId, lines, points: totalPoints(lines) });
  }
  return hauls;
}
