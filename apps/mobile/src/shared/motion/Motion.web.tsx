import './pulsing.css';
import { clsx } from 'clsx';
import { useLayoutEffect, useRef } from 'react';
import { View, type ViewStyle } from 'react-native';
import { POP, PULSE, RISE, type MotionProps, type PopProps } from './moves';
import { useTrigger } from './useTrigger';

// The browser runs these itself, which keeps Reanimated out of the first download.

export function animate(view: unknown, frames: PropertyIndexedKeyframes, timing: KeyframeAnimationOptions) {
  const still = matchMedia('(prefers-reduced-motion: reduce)').matches;
  return view instanceof Element && !still ? view.animate(frames, timing) : undefined;
}

export function Rise(props: MotionProps) {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    animate(
      view.current,
      { opacity: [0, 1], transform: [`translateY(${RISE.distance}px)`, 'none'] },
      { duration: RISE.ms, easing: 'ease-out' },
    );
  }, []);
  return <View ref={view} {...props} />;
}

const PULSING = { '--pulse-time': `${PULSE.ms}ms`, '--pulse-opacity': `${PULSE.opacity}` } as ViewStyle;

/** Uses CSS, which stops on a hidden screen. A script's endless animation would go on costing every frame. */
export function Pulse({ className, children }: MotionProps) {
  return (
    <View className={clsx('pulsing', className)} style={PULSING}>
      {children}
    </View>
  );
}

export function Pop({ trigger, ...props }: PopProps) {
  const view = useRef<View>(null);
  useTrigger(trigger, () =>
    animate(
      view.current,
      { transform: ['none', `scale(${POP.scale})`, 'none'] },
      { duration: POP.ms, easing: 'ease-out' },
    ),
  );
  return <View ref={view} {...props} />;
}
