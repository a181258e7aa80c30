import { hashKey, useQueryClient, type QueryFilters, type QueryKey } from '@tanstack/react-query';
import { createNanoEvents } from 'nanoevents';
import {
  createContext,
  createElement,
  startTransition,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useReducer,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

/** Changed or failed since it was fetched, or known only from the disk. */
const OUTDATED: QueryFilters = {
  type: 'active',
  predicate: ({ state }) => state.isInvalidated || state.dataUpdatedAt === 0,
};

// Not React state, which would redraw every row of both screens at each move between them.
function createView(isInView: boolean) {
  const events = createNanoEvents<{ shown(): void; loaded(): void }>();
  return {
    isInView: () => isInView,
    onShown: (listener: () => void) => events.on('shown', listener),
    onLoaded: (listener: () => void) => events.on('loaded', listener),
    drawLoaded: () => startTransition(() => events.emit('loaded')),
    notifyOnChangeProps: () => (isInView ? undefined : []),
    hide: () => void (isInView = false),
    show() {
      isInView = true;
      events.emit('shown');
    },
  };
}

const ViewContext = createContext(createView(true));

/**
 * A screen that stays mounted out of view neither redraws nor refetches. It catches up as it is shown.
 * One that is drawn ahead does take the answers that others fetch, so that its first showing has less to draw.
 */
export function InView({ isInView, children }: { isInView: boolean; children: ReactNode }) {
  const queryClient = useQueryClient();
  const [view] = useState(() => createView(isInView));
  useLayoutEffect(() => {
    if (!isInView) return;
    if (!view.isInView()) {
      view.show();
      void queryClient.refetchQueries(OUTDATED, { cancelRefetch: false });
    }
    // As a cleanup, so that one screen is hidden before the next is shown.
    return view.hide;
  }, [isInView, view, queryClient]);
  useEffect(() => {
    if (view.isInView()) return;
    const stop = queryClient.getQueryCache().subscribe((change) => {
      if (change.type === 'updated' && change.action.type === 'success') view.drawLoaded();
    });
    view.onShown(stop);
    return stop;
  }, [view, queryClient]);
  return createElement(ViewContext, { value: view }, children);
}

/** `useSyncExternalStore` that waits while its screen is out of view. */
export function useStoreInView<Value>(subscribe: (listener: () => void) => () => void, get: () => Value) {
  const view = use(ViewContext);
  const subscribeInView = useCallback(
    (listener: () => void) => {
      const stops = [subscribe(() => view.isInView() && listener()), view.onShown(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [subscribe, view],
  );
  return useSyncExternalStore(subscribeInView, get);
}

/** The options that make a query wait while its screen is out of view. Its result goes to `useCatchUp`. */
export function useInViewOptions() {
  const { isInView, notifyOnChangeProps } = use(ViewContext);
  return { enabled: isInView, notifyOnChangeProps };
}

/** Redraws the caller as its screen is shown, if the query has moved on from what was drawn. */
export function useCatchUp(queryKey: QueryKey, { data, error }: { data: unknown; error: unknown }) {
  const view = use(ViewContext);
  const queryClient = useQueryClient();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useLayoutEffect(() => {
    function catchUp() {
      const state = queryClient.getQueryCache().get(hashKey(queryKey))?.state;
      if (!state || state.data !== data || state.error !== error) redraw();
    }
    const stops = [view.onShown(catchUp), view.onLoaded(catchUp)];
    return () => stops.forEach((stop) => stop());
  });
}
