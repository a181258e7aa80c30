import { useEffect } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/ui';
import { useSpokenChange } from '@/shared/useSpokenChange';
import { useNotices } from './useNotices';

/** The count on Home's bell. The bell is drawn before this is loaded, and learns what to say from `onCount`. */
export function UnreadBadge({ onCount }: { onCount: (unread: number) => void }) {
  const { unread = 0, notices: [newest] = [] } = useNotices().data ?? {};
  useEffect(() => onCount(unread), [onCount, unread]);
  useSpokenChange(newest?.id ?? '', newest && !newest.isRead ? `Unread notice: ${newest.title}` : undefined);
  if (unread === 0) return null;
  return (
    <View className="absolute right-0 top-0.5 min-w-5 items-center rounded-full border-2 border-page bg-lime px-1">
      <Text variant="caption" weight="bold" tone="page" maxFontSizeMultiplier={1.3}>
        {unread > 9 ? '9+' : unread}
      </Text>
    </View>
  );
}
