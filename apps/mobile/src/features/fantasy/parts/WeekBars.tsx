import { counted, figureOf } from '@floodlit/client/wording';
import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useTextScale } from '@/shared/textScale';
import { Text, Touchable } from '@/shared/ui';

const TALLEST = 64;
const SHORTEST = 3;
const COLUMN = 44;
const MOST_IN_VIEW = 12;

interface WeekPoints {
  week: number;
  points: number;
}

interface Props {
  weeks: WeekPoints[];
  selected: number;
  onSelect: (week: number) => void;
}

/** Points by week as bars, each of which picks its week. It starts at the latest, and draws only those near the view. */
export function WeekBars({ weeks, selected, onSelect }: Props) {
  const list = useRef<FlatList<WeekPoints>>(null);
  const [room, setRoom] = useState(0);
  const narrowest = Math.ceil(COLUMN * Math.max(1, useTextScale()));
  // Only whole columns are in view, since half of 48 would read as 8.
  const width = room > narrowest ? room / Math.floor(room / narrowest) : narrowest;
  const best = Math.max(1, ...weeks.map(({ points }) => points));

  function bar({ week, points }: WeekPoints) {
    const isSelected = week === selected;
    const height = Math.max(SHORTEST, Math.round((TALLEST * points) / best));
    return (
      <Touchable
        role="radio"
        label={`Week ${week}: ${counted(points, 'point')}`}
        aria-checked={isSelected}
        onPress={() => onSelect(week)}
        className="items-center gap-1 py-3"
        style={{ width }}
      >
        <Text
          variant="caption"
          weight="bold"
          tone={points < 0 ? 'redText' : 'white'}
          style={{ marginTop: TALLEST - height }}
        >
          {figureOf(points)}
        </Text>
        <View className={clsx('w-6 rounded', isSelected ? 'bg-lime' : 'bg-muted')} style={{ height }} />
        <Text
          variant="caption"
          weight={isSelected ? 'bold' : 'regular'}
          tone={isSelected ? 'lime' : 'secondary'}
        >
          W{week}
        </Text>
      </Touchable>
    );
  }

  return (
    <FlatList
      ref={list}
      role="radiogroup"
      aria-label="Points by week"
      horizontal
      showsHorizontalScrollIndicator={false}
      data={weeks}
      keyExtractor={({ week }) => String(week)}
      renderItem={({ item }) => bar(item)}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      initialNumToRender={MOST_IN_VIEW}
      initialScrollIndex={Math.max(0, weeks.length - MOST_IN_VIEW)}
      windowSize={5}
      // A screen that another covers has no width.
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      onContentSizeChange={(offset) => list.current?.scrollToOffset({ offset, animated: false })}
    />
  );
}
