import type { MarketOrder } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { ChoiceChip } from '@/shared/ui/ChoiceChip';
import { MEASURE_NAMES, MEASURES } from '../parts/figures';

/** A second tap on the chosen measure reverses it. Equal widths wouldn't fit a small phone. */
export function SortBar({ order, onChange }: { order: MarketOrder; onChange: (order: MarketOrder) => void }) {
  const direction = {
    spoken: `${MEASURE_NAMES[order.by]}, ${order.descending ? 'highest' : 'lowest'} first`,
    icon: order.descending ? 'arrow-down-outline' : 'arrow-up-outline',
  } as const;
  return (
    <View role="radiogroup" aria-label="Sort by" className="flex-row flex-wrap gap-1.5">
      {MEASURES.map((by) => (
        <ChoiceChip
          key={by}
          label={MEASURE_NAMES[by]}
          {...(by === order.by && direction)}
          selected={by === order.by}
          onPress={() => onChange({ by, descending: by !== order.by || !order.descending })}
          className="grow"
        />
      ))}
    </View>
  );
}
