import { z } from 'zod';
import { FORM_MATCHES } from './prices';

/** Why a player may score nothing in a week, surest first. */
export const Doubt = z.enum(['left', 'banned', 'no_match', 'not_playing']);
export type Doubt = z.infer<typeof Doubt>;

export const DOUBT_LABELS: Record<Doubt, string> = {
  left: 'Left the league',
  banned: 'Banned',
  no_match: 'No match this week',
  not_playing: `Played 0 of the last ${FORM_MATCHES}`,
};

interface PlayerFacts {
  memberId: string;
  clubId: string;
  hasLeft?: boolean;
  recent: { played: number; of: number };
}

interface WeekFacts {
  opponents: Record<string, readonly unknown[]>;
  bannedIds: readonly string[];
}

/** From public facts only: availability and replies are a club's own business. */
export function doubtOf(player: PlayerFacts, { opponents, bannedIds }: WeekFacts): Doubt | null {
  if (player.hasLeft) return 'left';
  // Before there are fixtures, and after the last deadline, there is no week to be in doubt for.
  if (Object.keys(opponents).length === 0) return null;
  if (bannedIds.includes(player.memberId)) return 'banned';
  if (!opponents[player.clubId]) return 'no_match';
  return player.recent.played === 0 && player.recent.of === FORM_MATCHES ? 'not_playing' : null;
}
