import { clearInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Banners } from '../features/alerts/Banners';
import { useHasPainted } from '../shared/useHasPainted';
import { Errands } from './Errands';
import { STACKED } from './screens';
import { Stack } from './Stack';
import { tabsScreen } from './Tabs';

function AfterPaint() {
  return <View className="hidden">{useHasPainted() && <Errands />}</View>;
}

export function MemberScreens() {
  // The next member to sign in starts on Home, not on this one's last link.
  useEffect(() => clearInitialURL, []);
  return (
    <>
      <Stack screens={[tabsScreen, ...STACKED]} />
      <Banners />
      <AfterPaint />
    </>
  );
}
