import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { preloadLazyParts } from '@/shared/lazily';
import { keepAppOffline } from '@/shared/offlineApp';

const QUIET_MS = 500;

/** Downloads the rest of the app once the network is quiet, so that it never holds up a score. Then mounts its children. */
export function Preloader({ children }: { children: ReactNode }) {
  const quiet = useIsFetching() === 0;
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    if (!quiet) return;
    const timer = setTimeout(async () => {
      if (!(await preloadLazyParts())) return;
      setLoaded(true);
      await keepAppOffline();
    }, QUIET_MS);
    return () => clearTimeout(timer);
  }, [quiet]);
  return isLoaded && children;
}
