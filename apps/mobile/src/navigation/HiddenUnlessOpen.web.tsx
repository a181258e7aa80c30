import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';

/**
 * A browser stacks closed tabs behind the open one, where it would paint them and let a keyboard into them.
 * Unlike `display` or `visibility`, `content-visibility` keeps their styles and layout ready.
 */
export function HiddenUnlessOpen({ children }: { children: ReactNode }) {
  const tab = useRef<HTMLDivElement>(null);
  // Measuring lays out a tab that is drawn ahead now, and not at its first tap.
  useEffect(() => void tab.current?.firstElementChild?.getBoundingClientRect(), []);
  return (
    // The navigator switches `pointer-events`, which would restyle everything that inherited it.
    <div
      ref={tab}
      className="pointer-events-auto absolute inset-0 flex flex-col"
      style={{ contentVisibility: useIsFocused() ? 'visible' : 'hidden', contain: 'strict' }}
    >
      {children}
    </div>
  );
}
