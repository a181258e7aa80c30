import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { catchUp } from './account';
import { reads } from './client';
import { onLinkInDoubt } from './hints';
import { startData, stopData } from './running';

/** Runs the session, the cache and the socket for as long as it is mounted. */
export function DataProvider({ children }: PropsWithChildren) {
  useEffect(() => {
    startData();
    return stopData;
  }, []);
  useEffect(() => onLinkInDoubt(catchUp), []);

  return <QueryClientProvider client={reads.queryClient}>{children}</QueryClientProvider>;
}
