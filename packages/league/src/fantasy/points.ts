import { z } from 'zod';
import type { Position } from '../accounts';
import { kickoffOf, type Match } from '../matches';
import type { Scoring } from '../seasons';
import type { PlayerStats } from '../stats';

export const ScoringAction = z.enum([
  'appearance',
  'goal',
  'assist',
  'cleanSheet',
  'yellow',
  'red',
  'ownGoal',
]);
export type ScoringAction = z.infer<typeof ScoringAction>;

export const PointsLine = z.object({ deed: ScoringAction, count: z.int(), points: z.int() });
export type PointsLine = z.infer<typeof PointsLine>;

/** With the position held at kick-off. */
type MatchStats = PlayerStats & { position: Position };

const pointsFor = (action: ScoringAction, position: Position, scoring: Scoring) =>
  scoring[action === 'goal' ? (`goal${position}` as const) : action];

/** A player's points in a match, with a line for each thing that earned or lost some. */
export function pointsLines(stats: MatchStats, scoring: Scoring): PointsLine[] {
  const counts: Record<ScoringAction, number> = {
    appearance: Number(stats.appeared),
    goal: stats.goals,
    assist: stats.assists,
    cleanSheet: Number(stats.cleanSheet),
    yellow: stats.red ? 0 : stats.yellows,
    red: Number(stats.red),
    ownGoal: stats.ownGoals,
  };
  return ScoringAction.options
    .filter((action) => counts[action] > 0)
    .map((action) => ({
      deed: action,
      count: counts[action],
      points: counts[action] * pointsFor(action, stats.position, scoring),
    }));
}

export const totalPoints = (scored: readonly { points: number }[]) =>
  scored.reduce((sum, { points }) => sum + points, 0);

/** One player's points from one match. */
interface MatchPoints {
  clubId: string;
  appeared: boolean;
  lines: PointsLine[];
  points: number;
}

export interface ScoredMatch {
  match: Match;
  /** Actual, or else scheduled, in milliseconds. */
  kickoff: number;
  /** By id, everyone whom the match names. */
  players: Map<string, MatchPoints>;
  /** The clubs that kicked off with a lineup. */
  lineupClubIds: Set<string>;
}

export function scoreMatch(match: Match, statsByPlayer: Map<string, MatchStats>, scoring: Scoring) {
  const kickoff = Date.parse(kickoffOf(match));
  const scored: ScoredMatch = { match, kickoff, players: new Map(), lineupClubIds: new Set() };
  for (const [id, stats] of statsByPlayer) {
    const { clubId, appeared, started } = stats;
    const lines = pointsLines(stats, scoring);
    scored.players.set(id, { clubId, appeared, lines, points: totalPoints(lines) });
    if (started) scored.lineupClubIds.add(clubId);
  }
  return scored;
}
