import { ScrollView, View } from 'react-native';
import { useIsNarrow } from '../useIsNarrow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Key> {
  tabs: readonly { key: Key; label: string }[];
  selected: Key;
  onSelect: (key: Key) => void;
}

/** Spans the screen, gutters included, and scrolls sideways when its labels don't fit. */
export function UnderlineTabs<Key extends string>({ tabs, selected, onSelect }: Props<Key>) {
  const isTight = useIsNarrow() && tabs.length > 3;
  return (
    <View className="border-b border-raised">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName={isTight ? 'grow px-1' : 'grow px-4'}
      >
        <View role="tablist" className="grow flex-row">
          {tabs.map(({ key, label }) => (
            <Touchable
              key={key}
              role="tab"
              label={label}
              aria-selected={key === selected}
              onPress={() => onSelect(key)}
              className={`grow items-center justify-center ${isTight ? 'px-1' : 'px-2'}`}
              style={tabs.length === 2 ? { flexBasis: 0 } : undefined}
            >
              <Text variant="label" weight="semibold" tone={key === selected ? 'lime' : 'secondary'}>
                {label}
              </Text>
              {key === selected && (
                <View className="absolute inset-x-0 bottom-0 h-[3px] rounded-t-full bg-lime" />
              )}
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
