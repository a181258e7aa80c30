import type { Player } from '@floodlit/league/accounts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ShirtNumber } from '@/shared/football/ShirtNumber';
import { Avatar, Text } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { PositionTag } from './PositionTag';

interface Props {
  player: Player;
  isBanned: boolean;
  children: ReactNode;
}

/** A player at the start of a row. `children` follow the position, under the name. */
export function PlayerLine({ player, isBanned, children }: Props) {
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Avatar name={player.name} photoUrl={player.photoUrl} />
      <View className="flex-1">
        <Name variant="label" weight="semibold" numberOfLines={2}>
          {player.name}
        </Name>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <ShirtNumber player={player} />
          <PositionTag position={player.position} />
          {isBanned && (
            <Text variant="caption" weight="semibold" tone="yellow">
              Banned
            </Text>
          )}
          {children}
        </View>
      </View>
    </View>
  );
}
