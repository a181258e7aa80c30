import { View } from 'react-native';
import { POSITIONS } from '@/shared/football';
import { Text } from '@/shared/ui';
import type { Footballer } from '../data/roster';
import { Shirt } from './Shirt';

/** A shirt, a name, and "MID · Larkhill Rovers". `short` gives the club's three letters. It fills its row. */
export function NameTag({
  footballer: { name, listing, club, hasLeft },
  short,
}: {
  footballer: Footballer;
  short?: boolean;
}) {
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Shirt kit={club?.kit} size={30} />
      <View className="flex-1">
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {listing && !hasLeft && (
            <Text variant="caption" weight="bold" tone={POSITIONS[listing.position].tone}>
              {listing.position}
            </Text>
          )}
          {club && !hasLeft ? ` · ${short ? club.shortName : club.name}` : 'Has left the league'}
        </Text>
      </View>
    </View>
  );
}
