import { StackActions, useNavigation } from '@react-navigation/native';
import { usePastSeason } from '@/state';

/** Opens a club's, a player's, a manager's, a fantasy week's or a match's own screen, in the season on show. */
export function useOpen() {
  const navigation = useNavigation();
  const past = usePastSeason();
  const season = past && { season: past.id };
  return {
    club: (id: string) => navigation.navigate('Club', { id, ...season }),
    player: (id: string) => navigation.navigate('Player', { id, ...season }),
    manager: (id: string, week?: number) =>
      navigation.navigate('FantasyManager', { id, ...(week && { week: String(week) }), ...season }),
    fantasyWeek: (week: number) => navigation.navigate('FantasyWeek', { week: String(week), ...season }),
    // Pushed, so that Back returns to the match from which it was opened.
    match: (id: string) => navigation.dispatch(StackActions.push('Match', { id })),
  };
}
