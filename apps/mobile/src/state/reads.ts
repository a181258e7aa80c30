import type { InputArgs } from '@floodlit/client/http';
import { isMadeStale } from '@floodlit/client/live';
import { isWithdrawn } from '@floodlit/client/reads';
import type { Route, RouteAnswer } from '@floodlit/league/api';
import { noop, useQuery, type Query, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { feed, reads } from './client';

/** Show `data` if there is any, else `error` if there is one, else a skeleton. */
export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Never rejects. */
  refetch: () => Promise<void>;
}

export function useAnswer<Data>(options: UseQueryOptions<Data>): Read<Data> {
  const { data, error, refetch } = useQuery(options);
  return {
    data: isWithdrawn(error) ? undefined : data,
    error,
    refetch: useCallback(() => refetch().then(noop), [refetch]),
  };
}

/** A route's answer: from the disk at once, then from the server, and again whenever it goes stale. */
export const useRead = <R extends Route>(route: R, ...input: InputArgs<R>) =>
  useAnswer<RouteAnswer<R>>(reads.options(route, ...input));

/** Fetches and saves a read before any screen asks for it. */
export function prefetchRead<R extends Route>(route: R, ...input: InputArgs<R>) {
  reads.queryClient.query(reads.options(route, ...input)).catch(noop);
}

/** For pull to refresh, which also cuts short a wait to reconnect. */
export function refetchOpenReads() {
  if (feed.status() === 'offline') feed.wake();
  return reads.refetch();
}

/** Resolves once the reads that follow these topics have been fetched anew, or have failed to be. */
export async function renewReads(topics: readonly string[]) {
  const follows = ({ meta }: Query) => meta !== undefined && isMadeStale(meta.route, topics);
  await reads.refetch({ predicate: follows });
  // That leaves out closed screens, and the server's own word of the change may have cut it short.
  await reads.queryClient.refetchQueries(
    { predicate: (query) => follows(query) && query.state.isInvalidated },
    { cancelRefetch: false },
  );
}
