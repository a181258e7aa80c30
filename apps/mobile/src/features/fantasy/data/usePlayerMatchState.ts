import { matchStateOf, type MatchState } from '@floodlit/client/wording';
import type { PlayerMatch } from '@floodlit/league/fantasy';
import type { Match } from '@floodlit/league/matches';
import { useOverdueTime } from '@/shared/football';
import { useMatchday } from '@/state';

const NONE: Match[] = [];

/** A player's match has only a status, which can't tell stopped play or a missing result. */
export function usePlayerMatchState() {
  const inPlay = useMatchday().data?.live ?? NONE;
  const now = useOverdueTime(inPlay);
  return ({ matchId, status }: PlayerMatch): MatchState => {
    const match = inPlay.find(({ id }) => id === matchId);
    return match ? matchStateOf(match, [], now) : status;
  };
}
