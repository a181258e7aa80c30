import type { InputArgs } from '@floodlit/client/http';
import { isWithdrawn, type Reads } from '@floodlit/client/reads';
import type { Route, RouteAnswer } from '@floodlit/league/api';
import { noop, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { use, useCallback } from 'react';
import { useCatchUp, useInViewOptions, useStoreInView } from './inView';
import { ShownContext, useShown } from './screenReads';

/** Show `data` if there is any, else `error` if there is one, else a skeleton. */
export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Never rejects. */
  refetch: () => Promise<void>;
}

export function createReadHooks(reads: Reads) {
  function useReadWith<Data>(options: Omit<UseQueryOptions<Data>, 'enabled' | 'select'>): Read<Data> {
    const { data, error, refetch } = useQuery({ ...options, ...useInViewOptions() });
    useCatchUp(options.queryKey, { data, error });
    useShown(options.queryKey);
    return {
      data: isWithdrawn(error) ? undefined : data,
      error,
      refetch: useCallback(() => refetch().then(noop), [refetch]),
    };
  }

  /** A route's answer: at once if one is held, then from the server, and again whenever it goes stale. */
  const useRead = <R extends Route>(route: R, ...input: InputArgs<R>) =>
    useReadWith<RouteAnswer<R>>(reads.options(route, ...input));

  /** The server's time, to the minute, at which the oldest read on this screen was last known to be right. */
  function useLastSynced() {
    const shown = use(ShownContext);
    const subscribe = useCallback(
      (listener: () => void) => {
        const stops = [shown.subscribe(listener), reads.onSynced(listener)];
        return () => stops.forEach((stop) => stop());
      },
      [shown],
    );
    return useStoreInView(subscribe, () => reads.lastSynced(shown.queryKeys()));
  }

  return { useRead, useReadWith, useLastSynced };
}
