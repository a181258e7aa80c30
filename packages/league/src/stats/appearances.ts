import { z } from 'zod';
import { Id } from '../api';
import { byKickoff, opponentOf, Week, type Match } from '../matches';
import { Outcome, resultFor } from '../table';
import { Part } from './parts';

/** A player's part in a signed match, with the result as that player's club saw it. */
export const Appearance = Part.extend({
  matchId: Id,
  week: Week,
  opponentId: Id,
  scored: z.int(),
  conceded: z.int(),
  outcome: Outcome,
});
export type Appearance = z.infer<typeof Appearance>;

/** The official record, by player id and newest first. Only signed matches count. */
export function appearancesIn(played: readonly { match: Match; parts: ReadonlyMap<string, Part> }[]) {
  const byPlayer = new Map<string, Appearance[]>();
  const signed = played.filter(({ match }) => match.status === 'signed');
  for (const { match, parts } of signed.sort((a, b) => byKickoff(b.match, a.match))) {
    for (const part of parts.values()) {
      if (!part.appeared) continue;
      const record = byPlayer.get(part.playerId) ?? [];
      byPlayer.set(part.playerId, record);
      record.push({
        matchId: match.id,
        week: match.week,
        opponentId: opponentOf(match, part.clubId),
        ...resultFor(match, part.clubId),
        ...part,
      });
    }
  }
  return byPlayer;
}
