import { z } from 'zod';
import type { Position } from '../accounts';
import { Id } from '../api';
import { isGoal, scoreOf, sendingsOff, type Snapshot, type Substitution } from '../matches';

/** Someone whom a match names, as they were at its kick-off. */
export interface MatchPlayer {
  memberId: string;
  clubId: string;
  position: Position;
  /** Null for someone named only by a swap or an event. */
  place: 'starter' | 'bench' | null;
}

/** All that is recorded of one match. */
export interface MatchFacts {
  match: Snapshot;
  players: readonly MatchPlayer[];
  /** In the order made, without those that were undone. */
  substitutions: readonly (Pick<Substitution, 'offId' | 'onId' | 'minute'> & { clubId: string })[];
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

const NO_EVENTS = { goals: 0, assists: 0, ownGoals: 0, yellows: 0, red: false };

/** By player id, the stats of everyone named in a match, so far. One that never kicked off has none. */
export function playerStatsIn({ match, players, substitutions }: MatchFacts) {
  const statsByPlayer = new Map<string, PlayerStats & { position: Position }>();
  if (!match.actualKickoff) return statsByPlayer;

  const tookPart = new Set([
    ...substitutions.map(({ onId }) => onId),
    ...match.events.flatMap(({ playerId, assistId }) => [playerId, assistId]),
  ]);
  const recorded = scoreOf(match, match.events);
  for (const { memberId: playerId, clubId, position, place } of players) {
    const started = place === 'starter';
    const appeared = started || tookPart.has(playerId);
    const against = clubId === match.homeId ? 'awayGoals' : 'homeGoals';
    // After an award, the score and the recorded goals differ. A goal in either spoils a clean sheet.
    const conceded = Math.max(match[against], recorded[against]);
    const cleanSheet = started && conceded === 0 && (position === 'GK' || position === 'DEF');
    if (appeared || place) {
      statsByPlayer.set(playerId, {
        playerId,
        clubId,
        position,
        started,
        appeared,
        cleanSheet,
        ...NO_EVENTS,
      });
    }
  }

  const sentOff = sendingsOff(match.events);
  for (const event of match.events) {
    if (isGoal(event) && !match.goalsStand) continue;
    const assistant = statsByPlayer.get(event.assistId ?? '');
    if (assistant) assistant.assists += 1;
    const stats = statsByPlayer.get(event.playerId ?? '');
    if (!stats) continue;
    if (event.type === 'goal') stats.goals += 1;
    else if (event.type === 'own_goal') stats.ownGoals += 1;
    else if (sentOff.get(stats.playerId) === event) stats.red = true;
    else if (event.type === 'yellow') stats.yellows += 1;
  }
  return statsByPlayer;
}
