import type { InputArgs } from '@floodlit/client/http';
import { logFailure } from '@floodlit/client/log';
import { createReadHooks } from '@floodlit/hooks/reads';
import type { Route } from '@floodlit/league/api';
import { feed, reads } from './client';

export type { Read } from '@floodlit/hooks/reads';

export const { useRead, useReadWith, useLastSynced } = createReadHooks(reads);

/** Fetches and saves a read before any screen asks for it. */
export function prefetchRead<R extends Route>(route: R, ...input: InputArgs<R>) {
  reads.queryClient.query(reads.options(route, ...input)).catch(logFailure('Reading ahead', 'info'));
}

/** For pull to refresh, which also cuts short a wait to reconnect. */
export function refetchOpenReads() {
  if (feed.status() === 'offline') feed.wake();
  return reads.refetch();
}

/** What the phone already holds of a read, with no request. */
export const heldRead = reads.held;
