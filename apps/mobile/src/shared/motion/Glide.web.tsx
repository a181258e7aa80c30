import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { animate } from './Motion.web';
import { GLIDE, type GlideProps } from './moves';

export function Glide({ place, children }: GlideProps) {
  const view = useRef<View>(null);
  const last = useRef({ place, top: 0 });
  useLayoutEffect(() => {
    const row: unknown = view.current;
    if (!(row instanceof HTMLElement)) return;
    const from = last.current;
    last.current = { place, top: row.offsetTop };
    if (from.place === place) return;
    const transform = [`translateY(${from.top - row.offsetTop}px)`, 'none'];
    animate(row, { transform }, { duration: GLIDE.ms, easing: 'ease-in-out' });
  });
  return <View ref={view}>{children}</View>;
}
