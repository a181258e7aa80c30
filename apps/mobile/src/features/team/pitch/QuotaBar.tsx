import { colors, tintOf } from '@floodlit/client/theme';
import { countWomen, quotaLabel, type Dugout, type Slots } from '@floodlit/league/team';
import { View } from 'react-native';
import { Icon, Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';

export function QuotaBar({ onPitch, dugout: { players, rules } }: { onPitch: Slots; dugout: Dugout }) {
  const isNarrow = useIsNarrow();
  const women = countWomen(onPitch, players);
  const isMet = women >= rules.minWomenOnPitch;
  const tone = isMet ? 'green' : 'redText';
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2 rounded-xl px-3 py-2"
      style={{ backgroundColor: tintOf(colors[tone]) }}
    >
      <Icon name={isMet ? 'checkmark-circle' : 'alert-circle'} tone={tone} />
      <Text variant="label" weight="semibold" tone={tone} className="flex-1">
        {quotaLabel(women, rules)}
      </Text>
      {!isNarrow && (
        <View className="max-w-[25%] flex-row flex-wrap">
          {Array.from({ length: rules.minWomenOnPitch }, (_, place) => (
            <Icon
              key={place}
              name={place < women ? 'woman' : 'woman-outline'}
              size={16}
              tone={place < women ? tone : 'secondary'}
            />
          ))}
        </View>
      )}
    </View>
  );
}
