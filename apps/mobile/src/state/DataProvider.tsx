import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { catchUp, restoreAccount } from './account';
import { feed, reads } from './client';
import { onLinkInDoubt } from './hints';

/** Runs the session, the cache and the socket for as long as it is mounted. */
export function DataProvider({ children }: PropsWithChildren) {
  useEffect(() => {
    void restoreAccount();
    return feed.stop;
  }, []);
  useEffect(() => onLinkInDoubt(catchUp), []);

  return <QueryClientProvider client={reads.queryClient}>{children}</QueryClientProvider>;
}
