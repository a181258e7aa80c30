import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { LIT_PITCH } from '@floodlit/client/drawing';
import { colors } from '@floodlit/client/theme';
import { Rise } from '@/shared/motion';
import { Beam, Lamp, Text, Wordmark } from '@/shared/ui';

const WIDTH = 390;
const HEIGHT = 380;
/** How far the beam runs past each side of the scene. */
const SPILL = 30;
const SMALLEST_SCALE = 0.45;

function Scene({ scale }: { scale: number }) {
  return (
    <Rise className="absolute inset-x-0 items-center">
      <Svg
        aria-hidden
        width={(WIDTH + 2 * SPILL) * scale}
        height={HEIGHT * scale}
        viewBox={`${-SPILL} 0 ${WIDTH + 2 * SPILL} ${HEIGHT}`}
      >
        <Lamp {...LIT_PITCH.lamp} />
        <Beam {...LIT_PITCH.beam} />
        <G fill="none" stroke={colors.lime} strokeOpacity={0.4} strokeWidth={1.5} strokeLinejoin="round">
          <Path d={LIT_PITCH.lines} />
          <Ellipse {...LIT_PITCH.centreCircle} />
        </G>
      </Svg>
      <View className="absolute items-center" style={{ top: 178 * scale }}>
        <Text
          role="heading"
          weight="heavy"
          allowFontScaling={false}
          style={{ fontSize: 44 * scale, lineHeight: 56 * scale, letterSpacing: -1.4 * scale }}
        >
          Floodlit
        </Text>
        {scale > 0.56 && (
          <Text variant={scale < 0.9 ? 'caption' : 'label'} weight="medium" maxFontSizeMultiplier={1.3}>
            Your league, live from both arenas
          </Text>
        )}
      </View>
    </Rise>
  );
}

/** Takes the room that the form leaves, down to a wordmark when the keyboard is open. */
export function FloodlightArt() {
  const [scale, setScale] = useState<number>();
  return (
    <View
      className="min-h-14 grow items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another measures nothing on the web.
        if (layout.width > 0) setScale(Math.min(layout.width / WIDTH, layout.height / HEIGHT));
      }}
    >
      {scale !== undefined && (scale < SMALLEST_SCALE ? <Wordmark /> : <Scene scale={scale} />)}
    </View>
  );
}
