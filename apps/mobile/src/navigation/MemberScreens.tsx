import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { Banners } from '@/features/alerts/Banners';
import { STACKED } from './screens';
import { Stack } from './Stack';
import { tabsScreen } from './Tabs';

export function MemberScreens() {
  // The next member to sign in starts on Home, not on this one's last link.
  useEffect(() => clearInitialURL, []);
  return (
    <>
      <Stack screens={[tabsScreen, ...STACKED]} />
      <Banners />
    </>
  );
}
