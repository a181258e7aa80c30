import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { preloadLazyParts } from '@/shared/lazily';
import { keepAppOffline } from '@/shared/offlineApp';

const QUIET_MS = 250;

/** Downloads the rest of the app once the network is quiet, so that it never holds up a score. Then mounts its children. */
export function Preloader({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasLoaded = false;
    async function preload() {
      hasLoaded ||= await preloadLazyParts();
      if (!hasLoaded) return;
      setLoaded(true);
      await keepAppOffline();
    }
    function waitForQuiet() {
      clearTimeout(timer);
      if (queryClient.isFetching() === 0) timer = setTimeout(preload, QUIET_MS);
    }
    waitForQuiet();
    // `useIsFetching` would render at each request, and each render restarts a tab that is being drawn ahead.
    const stop = queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && waitForQuiet());
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [queryClient]);
  return isLoaded && children;
}
