import { useEffect, useEffectEvent } from 'react';

let turnBack: ((move: PopStateEvent) => void) | undefined;

// Added on import, so that it hears of a move before the router does.
addEventListener('popstate', (move) => turnBack?.(move));

/**
 * While on, the browser asks before a reload or leaving the site. Back or Forward within the console
 * is undone and calls `onBlocked`; `history.back()` then goes where that move was heading.
 */
export function useLeaveGuard(isOn: boolean, onBlocked: () => void) {
  const blocked = useEffectEvent(onBlocked);
  useEffect(() => {
    if (!isOn) return;
    const { href } = location;
    const warn = (leaving: Event) => leaving.preventDefault();
    addEventListener('beforeunload', warn);
    turnBack = (move) => {
      move.stopImmediatePropagation();
      history.pushState(null, '', href);
      blocked();
    };
    return () => {
      removeEventListener('beforeunload', warn);
      turnBack = undefined;
    };
  }, [isOn]);
}
