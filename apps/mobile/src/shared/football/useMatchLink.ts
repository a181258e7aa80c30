import type { Match } from '@floodlit/league/matches';
import { useNavigation } from '@react-navigation/native';
import { useLeague } from '../../state';
import type { Opponents } from './clubs';
import { spokenMatch } from './spoken';

/** The props of a card or a row that opens Match. */
export function useMatchLink(match: Match, clubs: Opponents) {
  const navigation = useNavigation();
  const { timeZone } = useLeague();
  return {
    label: spokenMatch(match, clubs, timeZone),
    onPress: () => navigation.navigate('Match', { id: match.id }),
  };
}
