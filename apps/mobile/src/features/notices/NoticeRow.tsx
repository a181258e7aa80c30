import { timeLabel } from '@floodlit/league/calendar';
import type { Notice } from '@floodlit/league/notices';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text, Touchable } from '@/shared/ui';
import { IconTile } from '@/shared/ui/IconTile';
import { Name } from '@/shared/ui/Name';
import { useLeague } from '@/state';
import { NOTICE_LOOKS } from './looks';

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }) {
  const { kind, title, body, createdAt, isRead, isOutdated } = notice;
  const { icon, tone } = NOTICE_LOOKS[kind];
  const time = timeLabel(createdAt, useLeague().timeZone);
  // Only an announcement has a screen of its own, so the other kinds show their whole text here.
  const opensInFull = kind === 'announcement';
  const spoken = [!isRead && 'Unread', isOutdated && 'Out of date', title, time, !opensInFull && body];
  return (
    <Touchable
      testID="notice"
      label={spoken.filter(Boolean).join('. ')}
      onPress={onPress}
      className="flex-row items-start gap-3 p-3"
    >
      <IconTile icon={icon} tone={isOutdated ? 'quiet' : tone} />
      <View className="flex-1 gap-0.5">
        <Name
          weight={isRead ? 'medium' : 'bold'}
          tone={isOutdated ? 'quiet' : 'white'}
          className={clsx('mr-4', isOutdated && 'line-through')}
        >
          {title}
        </Name>
        <Text variant="label" tone="secondary" numberOfLines={opensInFull ? 2 : undefined}>
          {opensInFull ? body.replace(/\s+/g, ' ') : body}
        </Text>
        <Text variant="caption" tone="quiet" className="mt-0.5">
          {isOutdated ? `${time} · Out of date` : time}
        </Text>
      </View>
      {!isRead && <View className="absolute right-3 top-[1.125rem] size-2.5 rounded-full bg-lime" />}
    </Touchable>
  );
}
