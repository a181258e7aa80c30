import type { Match } from '@floodlit/league/matches';
import { useLeague } from '@/state';
import type { Opponents } from './clubs';
import { spokenMatch } from './spoken';
import { useMatchState } from './useMatchState';
import { useOpen } from './useOpen';

/** The props of a card or a row that opens Match. */
export function useMatchLink(match: Match, clubs: Opponents) {
  const open = useOpen();
  const league = useLeague();
  const state = useMatchState(match, clubs);
  return {
    label: spokenMatch(match, state, clubs, league),
    onPress: () => open.match(match.id),
  };
}
