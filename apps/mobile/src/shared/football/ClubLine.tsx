import type { Club } from '@floodlit/league/clubs';
import { View } from 'react-native';
import { Text } from '../ui';
import { Crest } from './Crest';

/** A player's club, under the name. */
export function ClubLine({ club, large }: { club: Club; large?: boolean }) {
  return (
    <View className="flex-row items-center gap-1">
      <Crest club={club} size={large ? 18 : 14} />
      <Text variant={large ? 'label' : 'caption'} tone="secondary" numberOfLines={1} className="shrink">
        {club.name}
      </Text>
    </View>
  );
}
