import { useNavigation } from '@react-navigation/native';

/** Opens a club's or a player's own screen. */
export function useOpen() {
  const navigation = useNavigation();
  return {
    club: (id: string) => navigation.navigate('Club', { id }),
    player: (id: string) => navigation.navigate('Player', { id }),
  };
}
