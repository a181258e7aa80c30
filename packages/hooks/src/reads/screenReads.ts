import { hashKey, type QueryKey } from '@tanstack/react-query';
import { createNanoEvents } from 'nanoevents';
import { createContext, createElement, use, useLayoutEffect, useState, type ReactNode } from 'react';

function createShown() {
  const events = createNanoEvents<{ change(): void }>();
  // Every row of a list may use the same read.
  const users = new Map<string, number>();

  return {
    queryKeys: () => [...users.keys()].map((hash) => JSON.parse(hash) as QueryKey),
    subscribe: (listener: () => void) => events.on('change', listener),
    count(hash: string, change: 1 | -1) {
      const before = users.get(hash) ?? 0;
      if (before + change > 0) users.set(hash, before + change);
      else users.delete(hash);
      if (before === 0 || before + change === 0) events.emit('change');
    },
  };
}

export const ShownContext = createContext(createShown());

/** Gathers the reads of one screen, apart from those of the screens that stay mounted behind it. */
export function ScreenReads({ children }: { children: ReactNode }) {
  const [shown] = useState(createShown);
  return createElement(ShownContext, { value: shown }, children);
}

/** Counts a read towards its screen's "last synced". */
export function useShown(queryKey: QueryKey | undefined) {
  const shown = use(ShownContext);
  const hash = queryKey && hashKey(queryKey);
  useLayoutEffect(() => {
    if (!hash) return;
    shown.count(hash, 1);
    return () => shown.count(hash, -1);
  }, [shown, hash]);
}
