import { z } from 'zod';
import type { Position } from '../accounts';
import { Id } from '../api';
import { playerClubOf, sendingsOff, type Lineup, type Snapshot } from '../matches';

/** All that is recorded of one match. */
export interface MatchFacts {
  match: Snapshot;
  lineups: readonly Pick<Lineup, 'clubId' | 'starters' | 'bench'>[];
  /** Without those that were undone. */
  substitutions: readonly { clubId: string; onId: string }[];
}

/** What one player did in one match. */
export const PlayerStats = z.object({
  playerId: Id,
  /** The club played for, which a later transfer doesn't change. */
  clubId: Id,
  started: z.boolean(),
  /** Started, came on, or is named in an event. */
  appeared: z.boolean(),
  goals: z.int(),
  assists: z.int(),
  ownGoals: z.int(),
  /** A second yellow is not among them: it counts as the red. */
  yellows: z.int(),
  red: z.boolean(),
  cleanSheet: z.boolean(),
});
export type PlayerStats = z.infer<typeof PlayerStats>;

type PositionOf = (playerId: string) => Position | null | undefined;

const ON_THE_BENCH = {
  started: false,
  appeared: false,
  goals: 0,
  assists: 0,
  ownGoals: 0,
  yellows: 0,
  red: false,
  cleanSheet: false,
};

/** By player id, the stats of everyone named in a match, so far. One that never kicked off has none. */
export function playerStatsIn({ match, lineups, substitutions }: MatchFacts, positionOf: PositionOf) {
  const statsByPlayer = new Map<string, PlayerStats>();
  if (!match.actualKickoff) return statsByPlayer;

  function named(playerId: string, clubId: string) {
    const stats = statsByPlayer.get(playerId) ?? { playerId, clubId, ...ON_THE_BENCH };
    statsByPlayer.set(playerId, stats);
    return stats;
  }
  const playing = (playerId: string, clubId: string) =>
    Object.assign(named(playerId, clubId), { appeared: true });

  for (const { clubId, starters, bench } of lineups) {
    const conceded = clubId === match.homeId ? match.awayGoals : match.homeGoals;
    for (const id of starters) {
      const defends = positionOf(id) === 'GK' || positionOf(id) === 'DEF';
      Object.assign(playing(id, clubId), { started: true, cleanSheet: defends && conceded === 0 });
    }
    for (const id of bench) named(id, clubId);
  }
  for (const { onId, clubId } of substitutions) playing(onId, clubId);

  const sentOff = sendingsOff(match.events);
  for (const event of match.events) {
    if (event.assistId) playing(event.assistId, event.clubId).assists += 1;
    if (!event.playerId) continue;
    const stats = playing(event.playerId, playerClubOf(match, event));
    if (event.type === 'goal') stats.goals += 1;
    else if (event.type === 'own_goal') stats.ownGoals += 1;
    else if (sentOff.get(event.playerId) === event) stats.red = true;
    else if (event.type === 'yellow') stats.yellows += 1;
  }
  return statsByPlayer;
}
