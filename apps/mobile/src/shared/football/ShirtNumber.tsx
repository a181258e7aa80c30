import type { Player } from '@floodlit/league/accounts';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '../ui';

type Wearer = Pick<Player, 'shirtNumber'>;

export const spokenShirt = ({ shirtNumber }: Wearer) => (shirtNumber ? [`number ${shirtNumber}`] : []);

/** Nothing for a player who has no number. */
export function ShirtNumber({ player, className }: { player: Wearer; className?: string }) {
  if (!player.shirtNumber) return null;
  return (
    <View className={clsx('h-5 min-w-5 items-center justify-center rounded-md bg-page px-0.5', className)}>
      <Text weight="heavy" allowFontScaling={false} style={{ fontSize: 11, lineHeight: 14 }}>
        {player.shirtNumber}
      </Text>
    </View>
  );
}
