import type { Player } from '@floodlit/league/accounts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { POSITIONS, useOpen } from '@/shared/football';
import { LetterBadge } from '@/shared/football/LetterBadge';
import { PositionTag } from '@/shared/football/PositionTag';
import { ShirtNumber } from '@/shared/football/ShirtNumber';
import { Avatar, Text, Touchable } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';

interface Props {
  player: Player;
  isBanned: boolean;
  /** What a screen reader says for the children. */
  spoken?: string;
  children?: ReactNode;
}

/** A player at the start of a row, which opens their own screen. `children` follow the position, under the name. */
export function PlayerLine({ player, isBanned, spoken, children }: Props) {
  const open = useOpen();
  const isWoman = player.gender === 'F';
  const label = [
    `Profile of ${player.name}`,
    POSITIONS[player.position].name,
    isWoman && 'woman',
    isBanned ? 'banned' : spoken,
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => open.player(player.id)}
      className="flex-1 flex-row items-center gap-3"
    >
      <View>
        <Avatar name={player.name} photoUrl={player.photoUrl} />
        {isWoman && <LetterBadge label="W" className="absolute -right-2 -top-1.5" />}
      </View>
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
    </Touchable>
  );
}
