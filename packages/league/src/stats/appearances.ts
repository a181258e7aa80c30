import { z } from 'zod';
import { Id } from '../api';
import { byKickoff, opponentOf, Week, type Match } from '../matches';
import { Outcome, resultFor } from '../table';
import { PlayerStats } from './playerStats';

/** A player's stats in a signed match, with the result as that player's club saw it. */
export const Appearance = PlayerStats.extend({
  matchId: Id,
  week: Week,
  opponentId: Id,
  scored: z.int(),
  conceded: z.int(),
  outcome: Outcome,
  /** The result isn't the one played, so the player's goals needn't agree with it. */
  awarded: z.boolean().default(false),
});
export type Appearance = z.infer<typeof Appearance>;

/** The official record, by player id and newest first. Only signed matches count. */
export function appearancesIn(
  played: readonly { match: Match; statsByPlayer: ReadonlyMap<string, PlayerStats> }[],
) {
  const byPlayer = new Map<string, Appearance[]>();
  const signed = played.filter(({ match }) => match.status === 'signed');
  for (const { match, statsByPlayer } of signed.sort((a, b) => byKickoff(b.match, a.match))) {
    for (const stats of statsByPlayer.values()) {
      if (!stats.appeared) continue;
      const record = byPlayer.get(stats.playerId) ?? [];
      byPlayer.set(stats.playerId, record);
      record.push({
        matchId: match.id,
        week: match.week,
        opponentId: opponentOf(match, stats.clubId),
        ...resultFor(match, stats.clubId),
        awarded: match.awardReason !== null,
        ...stats,
      });
    }
  }
  return byPlayer;
}
