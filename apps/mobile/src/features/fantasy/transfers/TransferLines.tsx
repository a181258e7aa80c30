import { decimalLabel } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/shared/ui';
import type { Footballer } from '../data/roster';
import { NameTag } from '../parts/NameTag';

interface Side {
  footballer: Footballer;
  price: number;
}

interface Openable {
  /** Makes a button of each player who is still in the league. */
  onOpen?: (id: string) => void;
}

function Move({ footballer, price, isIn, onOpen }: Side & Openable & { isIn?: boolean }) {
  const tone = isIn ? 'green' : 'redText';
  const way = isIn ? 'In' : 'Out';
  const label = `${way}: ${footballer.name}, ${decimalLabel(price)}`;
  const line = (
    <View className="grow flex-row items-center gap-2">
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
  return onOpen && footballer.listing ? (
    <Touchable label={label} onPress={() => onOpen(footballer.id)}>
      {line}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {line}
    </View>
  );
}

/** One transfer: who goes, and who comes. */
export function TransferLines({ sold, bought, onOpen }: { sold: Side; bought: Side } & Openable) {
  return (
    <View className="gap-2">
      <Move {...sold} onOpen={onOpen} />
      <Move {...bought} onOpen={onOpen} isIn />
    </View>
  );
}
