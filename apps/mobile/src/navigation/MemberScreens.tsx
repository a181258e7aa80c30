import { useIsFetching } from '@tanstack/react-query';
import { clearInitialURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Banners } from '../features/alerts/Banners';
import { preloadLazyParts } from '../shared/lazily';
import { later } from './later';
import { STACKED } from './screens';
import { Stack } from './Stack';
import { tabsScreen } from './Tabs';

const QUIET_MS = 500;

const PassKeeper = later('PassKeeper');
const PushTokenKeeper = later('PushTokenKeeper');

/** Downloads the other screens and what they need once the network is quiet, so that they never hold up a score. */
function Preloader() {
  const quiet = useIsFetching() === 0;
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    if (!quiet) return;
    const timer = setTimeout(() => preloadLazyParts().then(() => setIsLoaded(true)), QUIET_MS);
    return () => clearTimeout(timer);
  }, [quiet]);
  return (
    isLoaded && (
      <View className="hidden">
        <PassKeeper />
        <PushTokenKeeper />
      </View>
    )
  );
}

export function MemberScreens() {
  // The next member to sign in starts on Home, not on this one's last link.
  useEffect(() => clearInitialURL, []);
  return (
    <>
      <Stack screens={[tabsScreen, ...STACKED]} />
      <Banners />
      <Preloader />
    </>
  );
}
