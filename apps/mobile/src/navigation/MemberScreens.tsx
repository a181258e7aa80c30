import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { Banners } from '@/features/alerts/Banners';
import { later } from './later';
import { STACKED } from './screens';
import { Stack } from './Stack';
import { tabsScreen } from './Tabs';

const MarkEmailedAsRead = later('MarkEmailedAsRead', { isOptional: true });

export function MemberScreens() {
  const [noticeId] = useState(() => new URLSearchParams(getLinkingURL()?.split('?')[1]).get('notice'));
  // The next member to sign in starts on Home, not on this one's last link.
  useEffect(() => clearInitialURL, []);
  return (
    <>
      <Stack screens={[tabsScreen, ...STACKED]} />
      <Banners />
      {noticeId ? <MarkEmailedAsRead noticeId={noticeId} /> : null}
    </>
  );
}
