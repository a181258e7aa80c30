import { View } from 'react-native';
import { PositionTag } from '@/shared/football/PositionTag';
import { Text } from '@/shared/ui';
import type { Footballer } from '../data/roster';
import { Shirt } from './Shirt';

/** A shirt, a name, and "MID · Larkhill Rovers". `short` gives the club's three letters. It fills its row. */
export function NameTag({
  footballer: { name, listing, club, hasLeft },
  short,
  isDimmed,
  hasShirt = true,
}: {
  footballer: Footballer;
  short?: boolean;
  isDimmed?: boolean;
  hasShirt?: boolean;
}) {
  return (
    <View className="flex-1 flex-row items-center gap-2">
      {hasShirt && (
        <View className={isDimmed ? 'opacity-30' : undefined}>
          <Shirt kit={club?.kit} size={30} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="label" weight="semibold" tone={isDimmed ? 'quiet' : undefined} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {listing && !hasLeft && <PositionTag position={listing.position} />}
          {club && !hasLeft ? ` · ${short ? club.shortName : club.name}` : 'Has left the league'}
        </Text>
      </View>
    </View>
  );
}
