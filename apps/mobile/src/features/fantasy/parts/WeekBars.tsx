import { figureOf } from '@floodlit/client/wording';
import { clsx } from 'clsx';
import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Text, Touchable } from '@/shared/ui';
import { counted } from '../wording';

const TALLEST = 64;
const SHORTEST = 3;

interface Props {
  weeks: { week: number; points: number }[];
  selected: number;
  onSelect: (week: number) => void;
}

/** Points by week as bars, each of which picks its week. It starts at the latest. */
export function WeekBars({ weeks, selected, onSelect }: Props) {
  const scroller = useRef<ScrollView>(null);
  const best = Math.max(1, ...weeks.map(({ points }) => points));
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      <View role="radiogroup" aria-label="Points by week" className="flex-row px-0.5">
        {weeks.map(({ week, points }) => {
          const isSelected = week === selected;
          return (
            <Touchable
              key={week}
              role="radio"
              label={`Week ${week}: ${counted(points, 'point')}`}
              aria-checked={isSelected}
              onPress={() => onSelect(week)}
              className="items-center justify-end gap-1 py-3"
            >
              <Text variant="caption" weight="bold" tone={points < 0 ? 'redText' : 'white'}>
                {figureOf(points)}
              </Text>
              <View
                className={clsx('w-6 rounded', isSelected ? 'bg-lime' : 'bg-muted')}
                style={{ height: Math.max(SHORTEST, (TALLEST * points) / best) }}
              />
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'regular'}
                tone={isSelected ? 'lime' : 'secondary'}
              >
                W{week}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
