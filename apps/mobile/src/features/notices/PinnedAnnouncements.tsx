import { noticeRoutes } from '@floodlit/league/notices';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useLastPassed } from '@/shared/football/ticking';
import { Card, Icon, Text, Touchable } from '@/shared/ui';
import { IconTile } from '@/shared/ui/IconTile';
import { useRead } from '@/state';
import { NOTICE_LOOKS } from './looks';

/** Two lines on Home for each announcement that is still pinned. */
export function PinnedAnnouncements() {
  const navigation = useNavigation();
  const pinned = useRead(noticeRoutes.list).data?.pinned;
  const ends = useMemo(() => pinned?.map(({ pinnedUntil }) => Date.parse(pinnedUntil)) ?? [], [pinned]);
  const lastEnd = useLastPassed(ends);
  const shown = pinned?.filter(({ pinnedUntil }) => Date.parse(pinnedUntil) > lastEnd);
  if (!shown?.length) return null;
  return (
    <Card>
      {shown.map(({ id, title, body }, place) => (
        <Touchable
          key={id}
          label={`Pinned announcement: ${title}`}
          onPress={() => navigation.navigate('Notice', { id })}
          className={clsx(
            'flex-row items-center gap-3 py-2.5 pl-3 pr-2',
            place > 0 && 'border-t border-raised',
          )}
        >
          <IconTile {...NOTICE_LOOKS.announcement} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {body.replace(/\s+/g, ' ')}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} tone="quiet" />
        </Touchable>
      ))}
    </Card>
  );
}
