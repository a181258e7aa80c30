import { cssInterop } from 'nativewind';
import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { POP, PULSE, RISE, type MotionProps, type PopProps } from './moves';
import { useTrigger } from './useTrigger';

// Under reduced motion, Reanimated jumps to each animation's end.

type Styled<Props> = Props & Pick<ViewProps, 'style'>;

export function Rise({ style, children }: Styled<MotionProps>) {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: RISE.ms })), [shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * RISE.distance }],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}

export function Pulse({ style, children }: Styled<MotionProps>) {
  const still = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!still) opacity.set(withRepeat(withTiming(PULSE.opacity, { duration: PULSE.ms }), -1, true));
  }, [opacity, still]);
  const motion = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}

export function Pop({ trigger, style, children }: Styled<PopProps>) {
  const scale = useSharedValue(1);
  useTrigger(trigger, () => {
    const half = { duration: POP.ms / 2 };
    scale.set(withSequence(withTiming(POP.scale, half), withTiming(1, half)));
  });
  const motion = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}

// Classes become a plain style first, so that NativeWind never handles an animated one.
cssInterop(Rise, { className: 'style' });
cssInterop(Pulse, { className: 'style' });
cssInterop(Pop, { className: 'style' });
