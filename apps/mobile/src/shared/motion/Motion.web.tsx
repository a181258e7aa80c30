import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { POP, PULSE, RISE, type MotionProps, type PopProps } from './moves';
import { useTrigger } from './useTrigger';

// The browser runs these itself, which keeps Reanimated out of the first download.

export function animate(view: unknown, frames: PropertyIndexedKeyframes, timing: KeyframeAnimationOptions) {
  const still = matchMedia('(prefers-reduced-motion: reduce)').matches;
  return view instanceof Element && !still ? view.animate(frames, timing) : undefined;
}

const playedOnMount = (frames: PropertyIndexedKeyframes, timing: KeyframeAnimationOptions) =>
  function Motion(props: MotionProps) {
    const view = useRef<View>(null);
    useLayoutEffect(() => {
      const animation = animate(view.current, frames, timing);
      return () => animation?.cancel();
    }, []);
    return <View ref={view} {...props} />;
  };

export const Rise = playedOnMount(
  { opacity: [0, 1], transform: [`translateY(${RISE.distance}px)`, 'none'] },
  { duration: RISE.ms, easing: 'ease-out' },
);

export const Pulse = playedOnMount(
  { opacity: [1, PULSE.opacity] },
  { duration: PULSE.ms, easing: 'ease-in-out', direction: 'alternate', iterations: Infinity },
);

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
