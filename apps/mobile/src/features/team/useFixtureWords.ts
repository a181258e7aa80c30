import { dayAndTime } from '@floodlit/league/calendar';
import { kickoffOf, type Match } from '@floodlit/league/matches';
import { useOpponents } from '@/shared/football';
import { useLeague, useMember } from '@/state';

/** A match as the member's club speaks of it: "at Kiln Street", "Thu 29 Oct, 20:15". */
export function useFixtureWords(match: Match, naming: 'name' | 'shortName' = 'name') {
  const { timeZone } = useLeague();
  const isAtHome = useMember().clubId === match.homeId;
  const opponent = useOpponents(match)[isAtHome ? 'away' : 'home'];
  const kickoff = kickoffOf(match);
  return {
    opponent,
    versus: `${isAtHome ? 'v' : 'at'} ${opponent[naming]}`,
    when: dayAndTime(kickoff, timeZone),
  };
}
