import { decimalLabel, type MarketFilters } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { Text } from '@/shared/ui';
import { Stepper } from '../parts/Stepper';

const STEP = 0.5;
const TALLEST = 32;

const stepBelow = (price: number) => Math.floor(price / STEP) * STEP;

interface BoundProps {
  name: string;
  value: number;
  least: number;
  most: number;
  onChange: (value: number) => void;
}

function Bound({ name, value, least, most, onChange }: BoundProps) {
  return (
    <View className="grow">
      <Stepper
        numeric
        down={{ label: `${name} price down`, onPress: value > least && (() => onChange(value - STEP)) }}
        up={{ label: `${name} price up`, onPress: value < most && (() => onChange(value + STEP)) }}
      >
        <Text weight="bold" aria-live="polite">
          {decimalLabel(value)}
        </Text>
        <Text variant="caption" tone="secondary">
          {name}
        </Text>
      </Stepper>
    </View>
  );
}

type Range = Pick<MarketFilters, 'minPrice' | 'maxPrice'>;

/** The two ends of a price range, under a chart of how many players cost what. */
export function PriceRange({
  prices,
  range,
  onChange,
}: {
  prices: number[];
  range: Range;
  onChange: (range: Range) => void;
}) {
  const floor = stepBelow(Math.min(...prices));
  const ceiling = -stepBelow(-Math.max(...prices));
  const { minPrice = floor, maxPrice = ceiling } = range;
  const bars = Array.from({ length: (ceiling - floor) / STEP + 1 }, (_, index) =>
    prices.filter((price) => stepBelow(price) === floor + index * STEP),
  );
  const fullest = Math.max(...bars.map((bar) => bar.length));
  return (
    <View role="group" aria-label="Price range" className="gap-2">
      <Text aria-hidden variant="label" weight="semibold">
        Price range
      </Text>
      <View aria-hidden className="flex-row items-end gap-0.5">
        {bars.map((bar, index) => (
          <View
            key={index}
            className={`flex-1 rounded-sm ${bar.some((price) => price >= minPrice && price <= maxPrice) ? 'bg-lime' : 'bg-muted'}`}
            style={{ height: 2 + (TALLEST * bar.length) / fullest }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <Bound
          name="Lowest"
          value={minPrice}
          least={floor}
          most={maxPrice}
          onChange={(price) => onChange({ minPrice: price > floor ? price : undefined })}
        />
        <Bound
          name="Highest"
          value={maxPrice}
          least={minPrice}
          most={ceiling}
          onChange={(price) => onChange({ maxPrice: price < ceiling ? price : undefined })}
        />
      </View>
    </View>
  );
}
