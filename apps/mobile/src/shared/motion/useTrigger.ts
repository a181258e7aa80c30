import { useEffect, useRef } from 'react';
import type { PopProps } from './moves';

/** Calls `play` once for each new value of `trigger` after mounting. */
export function useTrigger(trigger: PopProps['trigger'], play: () => void) {
  const played = useRef(trigger);
  useEffect(() => {
    if (trigger === null || trigger === undefined || trigger === played.current) return;
    played.current = trigger;
    play();
  });
}
