import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '@floodlit/client/theme';
import { Text } from './Text';

/** The floodlight's head, 112 by 80, for use inside an Svg. */
export function Lamp({ x, y }: { x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y})`} fill={colors.lime}>
      <Rect x={4} y={4} width={104} height={72} rx={19} fill="none" stroke={colors.lime} strokeWidth={7} />
      {[27, 53].flatMap((cy) =>
        [29, 56, 83].map((cx) => <Circle key={`${cx} ${cy}`} cx={cx} cy={cy} r={10} />),
      )}
    </G>
  );
}

/** Light that fades down the shape `outline`, for use inside an Svg. */
export function Beam({ outline, strength }: { outline: string; strength: number }) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.lime} stopOpacity={strength} />
          <Stop offset={0.5} stopColor={colors.lime} stopOpacity={strength * 0.36} />
          <Stop offset={1} stopColor={colors.lime} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={outline} fill={`url(#${id})`} />
    </>
  );
}

function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 170 170">
      <Lamp x={29} y={0} />
      <Beam outline="M42 88h86l42 82H0z" strength={0.85} />
    </Svg>
  );
}

export function Wordmark() {
  return (
    <View className="flex-row items-center gap-2">
      <Logo size={34} />
      <Text role="heading" variant="title">
        Floodlit
      </Text>
    </View>
  );
}
