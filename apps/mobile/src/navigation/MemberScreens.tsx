import { useIsFetching } from '@tanstack/react-query';
import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { preloadLazyParts } from '../shared/lazily';
import { STACKED } from './screens';
import { Stack } from './Stack';
import { tabsScreen } from './Tabs';

const QUIET_MS = 500;

/** Downloads the other screens once the network is quiet, so that they never hold up a score. */
function Preloader() {
  const quiet = useIsFetching() === 0;
  useEffect(() => {
    if (!quiet) return;
    const timer = setTimeout(preloadLazyParts, QUIET_MS);
    return () => clearTimeout(timer);
  }, [quiet]);
  return null;
}

export function MemberScreens() {
  // The next member to sign in starts on Home, not on this one's last link.
  useEffect(() => clearInitialURL, []);
  return (
    <>
      <Stack screens={[tabsScreen, ...STACKED]} />
      <Preloader />
    </>
  );
}
