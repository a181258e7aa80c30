import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren } from 'react';
import { catchUp, restoreAccount } from './account';
import { feed } from './client';
import { onLinkInDoubt } from './hints';
import { queryClient } from './reads';

/** Runs the session, the cache and the socket for as long as it is mounted. */
export function DataProvider({ children }: PropsWithChildren) {
  useEffect(() => {
    void restoreAccount();
    return feed.stop;
  }, []);
  useEffect(() => onLinkInDoubt(catchUp), []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
