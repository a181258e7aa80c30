import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';
import { Id } from '../api';
import { byKickoff, opponentOf, Week } from '../matches';
import { Outcome, resultFor } from '../table';
import { minutesPlayed } from './minutes';
import { PlayerStats, type MatchFacts } from './playerStats';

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
  /** Null unless the club's lineup and swaps put the player on the pitch. */
  minutes: z.int().nullable().default(null),
});
export type Appearance = z.infer<typeof Appearance>;

const minutesOfBothClubs = ({ match, players, substitutions }: MatchFacts) =>
  new Map(
    [match.homeId, match.awayId].flatMap((id) => [
      ...minutesPlayed(
        match,
        players
          .filter(({ clubId, place }) => clubId === id && place === 'starter')
          .map(({ memberId }) => memberId),
        substitutions.filter(({ clubId }) => clubId === id),
      ),
    ]),
  );

/** The official record, by player id and newest first. Only signed matches count. */
export function appearancesIn(
  played: readonly (MatchFacts & { statsByPlayer: ReadonlyMap<string, PlayerStats> })[],
) {
  const byPlayer = new Map<string, Appearance[]>();
  const signed = played.filter(({ match }) => match.status === 'signed');
  for (const facts of signed.sort((a, b) => byKickoff(b.match, a.match))) {
    const { match, statsByPlayer } = facts;
    const minutes = minutesOfBothClubs(facts);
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
        minutes: minutes.get(stats.playerId) ?? null,
        ...stats,
      });
    }
  }
  return byPlayer;
}

/** Adds up the appearances whose minutes are known, if any are. */
export function playingTimeOf(appearances: readonly Appearance[]) {
  const timed = appearances.filter(({ minutes }) => minutes !== null);
  if (timed.length === 0) return undefined;
  const minutes = sumBy(timed, (appearance) => appearance.minutes ?? 0);
  return {
    minutes,
    average: Math.round(minutes / timed.length),
    timed: timed.length,
    starts: timed.filter(({ started }) => started).length,
  };
}
