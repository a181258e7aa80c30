import type { MarketOrder } from '@floodlit/league/fantasy';
import { Segmented } from '@/shared/ui/Segmented';
import { MEASURE_NAMES, MEASURES } from '../parts/figures';

/** A second tap on the chosen measure reverses it. */
export function SortBar({ order, onChange }: { order: MarketOrder; onChange: (order: MarketOrder) => void }) {
  const options = MEASURES.map((key) => {
    const label = MEASURE_NAMES[key];
    if (key !== order.by) return { key, label };
    const spoken = `${label}, ${order.descending ? 'highest' : 'lowest'} first`;
    return {
      key,
      label,
      spoken,
      icon: order.descending ? ('arrow-down-outline' as const) : ('arrow-up-outline' as const),
    };
  });
  return (
    <Segmented
      label="Sort by"
      options={options}
      selected={order.by}
      onSelect={(by) => onChange({ by, descending: by !== order.by || !order.descending })}
    />
  );
}
