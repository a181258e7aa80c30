import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Icon, Touchable } from '@/shared/ui';
import { useHasPainted } from '@/shared/useHasPainted';

export interface BellProps {
  unreadBadge: (onCount: (unread: number) => void) => ReactNode;
}

export function Bell({ unreadBadge }: BellProps) {
  const navigation = useNavigation();
  const hasPainted = useHasPainted();
  const [unread, setUnread] = useState(0);
  return (
    <Touchable
      label={unread > 0 ? `Notices, ${unread} unread` : 'Notices'}
      className="items-center justify-center rounded-full"
      onPress={() => navigation.navigate('Notices')}
    >
      <Icon name="notifications-outline" size={24} />
      {hasPainted && unreadBadge(setUnread)}
    </Touchable>
  );
}
