import { useNavigation } from '@react-navigation/native';

/** Opens a club's, a player's or a match's own screen. */
export function useOpen() {
  const navigation = useNavigation();
  return {
    club: (id: string) => navigation.navigate('Club', { id }),
    player: (id: string) => navigation.navigate('Player', { id }),
    match: (id: string) => navigation.navigate('Match', { id }),
  };
}
