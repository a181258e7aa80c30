import { useSyncExternalStore } from 'react';

const wide = () => matchMedia('(min-width: 1024px)');

function subscribe(onChange: () => void) {
  const query = wide();
  query.addEventListener('change', onChange);
  return () => query.removeEventListener('change', onChange);
}

/** Whether the window is as wide as Tailwind's `lg`. */
export const useIsWide = () => useSyncExternalStore(subscribe, () => wide().matches);
