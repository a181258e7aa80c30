import { decimalLabel } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';
import type { Footballer } from '../data/roster';
import { NameTag } from '../parts/NameTag';

interface Side {
  footballer: Footballer;
  price: number;
}

function Move({ footballer, price, isIn }: Side & { isIn?: boolean }) {
  const tone = isIn ? 'green' : 'redText';
  const way = isIn ? 'In' : 'Out';
  return (
    <View
      accessible
      role="group"
      aria-label={`${way}: ${footballer.name}, ${decimalLabel(price)}`}
      className="flex-row items-center gap-2"
    >
      <View className="min-w-8 items-center">
        <Icon name={isIn ? 'arrow-forward' : 'arrow-back'} size={16} tone={tone} />
        <Text variant="caption" weight="semibold" tone={tone}>
          {way}
        </Text>
      </View>
      <NameTag footballer={footballer} />
      <Text variant="label" weight="bold">
        {decimalLabel(price)}
      </Text>
    </View>
  );
}

/** One transfer: who goes, and who comes. */
export function Swap({ sold, bought }: { sold: Side; bought: Side }) {
  return (
    <View className="gap-2">
      <Move {...sold} />
      <Move {...bought} isIn />
    </View>
  );
}
