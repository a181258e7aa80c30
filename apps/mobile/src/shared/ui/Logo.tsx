import { useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Svg } from '../svg';
import { beamStops, LAMP, LOGO } from '@floodlit/client/drawing';
import { colors } from '@floodlit/client/theme';
import { Text } from './Text';

/** The floodlight's head, 112 by 80, for use inside an Svg. */
export function Lamp({ x, y }: { x: number; y: number }) {
  return (
    <G transform={`translate(${x} ${y})`} fill={colors.lime}>
      <Rect {...LAMP.frame} fill="none" stroke={colors.lime} />
      {LAMP.bulbs.map((bulb, index) => (
        <Circle key={index} {...bulb} />
      ))}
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
          {beamStops(strength).map((stop) => (
            <Stop key={stop.offset} stopColor={colors.lime} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={outline} fill={`url(#${id})`} />
    </>
  );
}

function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={LOGO.viewBox}>
      <Lamp {...LOGO.lamp} />
      <Beam {...LOGO.beam} />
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
