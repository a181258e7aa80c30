import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { preloadLazyParts } from '../shared/lazily';
import { keepAppOffline } from '../shared/offlineApp';

const QUIET_MS = 500;

async function preload() {
  if (await preloadLazyParts()) await keepAppOffline();
}

/** Downloads the rest of the app once the network is quiet, so that it never holds up a score. */
export function Preloader() {
  const quiet = useIsFetching() === 0;
  useEffect(() => {
    if (!quiet) return;
    const timer = setTimeout(preload, QUIET_MS);
    return () => clearTimeout(timer);
  }, [quiet]);
  return null;
}
