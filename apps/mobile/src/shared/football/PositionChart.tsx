import { colors, withAlpha } from '@floodlit/client/theme';
import type { WeekPosition } from '@floodlit/league/stats';
import { useState } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from '../svg';
import { useTextScale } from '../textScale';
import { Card, Text } from '../ui';
import { ordinal } from './standing';

const PLOT_HEIGHT = 52;
const DOT = 4;
/** The room for a caption of two digits, and for each further digit, at the usual text size. */
const LABEL = 22;
const DIGIT = 10;
/** The plot spans at least this many places, so that a move of one looks small. */
const LEAST_SPAN = 5;

interface Props {
  title: string;
  positions: readonly WeekPosition[];
}

/** A line with first place at the top. Where weeks crowd, only some are labelled, counting back from the last. */
function Plot({ title, positions }: Props) {
  const [width, setWidth] = useState(0);
  const textScale = useTextScale();
  const places = positions.map(({ position }) => position);
  const digits = String(Math.max(...places, ...positions.map(({ week }) => week))).length;
  const labelHeight = LABEL * textScale;
  const labelWidth = (LABEL + DIGIT * Math.max(0, digits - 2)) * textScale;
  const best = Math.min(...places);
  const span = Math.max(Math.max(...places) - best, LEAST_SPAN);
  const last = positions.length - 1;
  const step = (width - labelWidth) / last;
  const floor = labelHeight + PLOT_HEIGHT + 2 * DOT;
  const points = positions.map((point, index) => ({
    ...point,
    x: labelWidth / 2 + index * step,
    y: labelHeight + ((point.position - best) / span) * PLOT_HEIGHT,
    isLast: index === last,
  }));
  const labelled = points.filter((_, index) => (last - index) % Math.ceil(labelWidth / step) === 0);
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${positions.map(({ week, position }) => `Week ${week}: ${ordinal(position)}`).join('. ')}`}
      style={{ height: floor + labelHeight }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={floor}>
            <Path d={`${line}V${floor}H${labelWidth / 2}Z`} fill={withAlpha(colors.lime, 0.07)} />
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
              style={{ left: x - labelWidth / 2, top: y - labelHeight, width: labelWidth }}
            >
              {/* Its background hides the line where a steep stretch would cross the digits. */}
              <Text
                variant="caption"
                weight="bold"
                tone={isLast ? 'lime' : 'white'}
                className="rounded bg-card px-px"
              >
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

/** A club's or a fantasy team's place week by week, once there are two to join. */
export function PositionChart({ title, positions }: Props) {
  if (positions.length < 2) return null;
  return (
    <Card className="gap-1 px-3 pb-2 pt-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          Best: {ordinal(Math.min(...positions.map(({ position }) => position)))}
        </Text>
      </View>
      <Plot title={title} positions={positions} />
    </Card>
  );
}
