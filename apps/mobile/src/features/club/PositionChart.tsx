import { colors, withAlpha } from '@floodlit/client/theme';
import type { WeekPosition } from '@floodlit/league/stats';
import { useState } from 'react';
import { View } from 'react-native';
import { ordinal } from '@/shared/football';
import { Circle, Path, Svg } from '@/shared/svg';
import { useTextScale } from '@/shared/textScale';
import { Text } from '@/shared/ui';

const PLOT_HEIGHT = 52;
const DOT = 4;
/** The room for a caption of two digits, at the usual text size. */
const LABEL = 22;
/** The plot spans at least this many places, so that a move of one looks small. */
const LEAST_SPAN = 5;

/** A line with first place at the top. Where weeks crowd, only some are labelled, counting back from the last. */
export function PositionChart({ positions }: { positions: readonly WeekPosition[] }) {
  const [width, setWidth] = useState(0);
  const label = LABEL * useTextScale();
  const places = positions.map(({ position }) => position);
  const best = Math.min(...places);
  const span = Math.max(Math.max(...places) - best, LEAST_SPAN);
  const last = positions.length - 1;
  const step = (width - label) / last;
  const floor = label + PLOT_HEIGHT + 2 * DOT;
  const points = positions.map((point, index) => ({
    ...point,
    x: label / 2 + index * step,
    y: label + ((point.position - best) / span) * PLOT_HEIGHT,
    isLast: index === last,
  }));
  const labelled = points.filter((_, index) => (last - index) % Math.ceil(label / step) === 0);
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Position by week. ${positions.map(({ week, position }) => `Week ${week}: ${ordinal(position)}`).join('. ')}`}
      style={{ height: floor + label }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={floor}>
            <Path d={`${line}V${floor}H${label / 2}Z`} fill={withAlpha(colors.lime, 0.07)} />
            <Path d={line} fill="none" stroke={colors.lime} strokeWidth={2} strokeLinejoin="round" />
            {labelled.map(({ week, x, y, isLast }) => (
              <Circle
                key={week}
                cx={x}
                cy={y}
                r={isLast ? DOT : DOT - 1}
                fill={isLast ? colors.lime : colors.card}
                stroke={colors.lime}
                strokeWidth={1.5}
              />
            ))}
          </Svg>
          {labelled.map(({ week, position, x, y, isLast }) => (
            <View
              key={week}
              className="absolute bottom-0 items-center justify-between"
              style={{ left: x - label / 2, top: y - label, width: label }}
            >
              <Text variant="caption" weight="bold" tone={isLast ? 'lime' : 'white'}>
                {position}
              </Text>
              <Text variant="caption" tone="quiet">
                {week}
              </Text>
            </View>
          ))}
        </>
      )}
    </View>
  );
}
