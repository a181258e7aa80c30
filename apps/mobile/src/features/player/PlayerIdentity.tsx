import type { Member } from '@floodlit/league/accounts';
import { View } from 'react-native';
import { POSITIONS } from '../../shared/football';
import { OFFICES } from '../../shared/football/offices';
import { Avatar, Pill, Text } from '../../shared/ui';

interface Props {
  player: Pick<Member, 'name' | 'photoUrl' | 'position' | 'role'>;
  large?: boolean;
}

export function PlayerIdentity({ player: { name, photoUrl, position, role }, large }: Props) {
  return (
    <View className="shrink grow flex-row items-center gap-4">
      <Avatar
        name={name}
        photoUrl={photoUrl}
        size={large ? 80 : 64}
        ring={position ? POSITIONS[position].tone : 'lime'}
      />
      <View className="flex-1 gap-1.5">
        <Text variant={large && name.length <= 20 ? 'title' : 'figure'} numberOfLines={3}>
          {name}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {position && <Pill label={POSITIONS[position].name} tone={POSITIONS[position].tone} />}
          {role !== 'member' && <Pill label={OFFICES[role] ?? 'League admin'} />}
        </View>
      </View>
    </View>
  );
}
